import {createHash} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Refusal} from '../../src/domain/problem';

const FONTS = join(__dirname, '../../src/assets/fonts');

/**
 * A `Device` in memory. `device.fake` sets what the user and the hardware do
 * next, and holds what the app handed over.
 */
export function fakeDevice() {
  const listeners = new Set();
  const fake = {
    /** Path to Buffer. */
    disk: new Map(),
    /** A write past this many bytes in all is refused with `device.full`. */
    capacity: Infinity,
    /** Called as ('files.write', path, …) before every call; throw from it to fail that call. */
    before: (_call, ..._args) => {},
    /** One list of {name, bytes, size?} for each coming pick; none left means cancel. */
    picks: [],
    /** For each coming capture, the photo's bytes or 'denied' or 'unavailable'; none left means cancel. */
    captures: [],
    /** What `images.toJpeg` writes; null means that decoding fails. */
    jpeg: Buffer.from('ffd8ffe000104a464946', 'hex'),
    /** What `images.measure` answers. */
    imageSize: {width: 600, height: 800},
    /** How saving and sharing end. */
    outcome: 'done',
    /** {name, mime, bytes} */
    saved: [],
    shared: [],
    sharedTexts: [],
    printed: [],
    settingsOpened: 0,
    token: null,
    connected: true,
    setConnected(connected) {
      fake.connected = connected;
      listeners.forEach(listener => listener(connected));
    },
    /** Fails the next call of that name, such as 'files.move'. */
    failNext(name, error = new Error(`${name} failed`)) {
      const {before} = fake;
      fake.before = (call, ...args) => {
        before(call, ...args);
        if (call === name) {
          fake.before = before;
          throw error;
        }
      };
    },
  };
  const {disk} = fake;

  function stored(path) {
    if (!disk.has(path)) {
      throw new Refusal('device.missing', {path});
    }
    return disk.get(path);
  }

  function store(path, bytes) {
    if (fake.capacity < Infinity) {
      const others = [...disk].filter(([other]) => other !== path);
      const used = others.reduce((sum, [, file]) => sum + file.length, 0);
      if (used + bytes.length > fake.capacity) {
        throw new Refusal('device.full');
      }
    }
    disk.set(path, Buffer.from(bytes));
  }

  const under = folder =>
    [...disk.keys()].filter(path => path.startsWith(`${folder}/`));

  const picked = ({name, bytes, size = bytes.length}) => ({
    name,
    size,
    copyTo: guarded('picked.copyTo', path => store(path, bytes)),
  });
  const nextPick = () => (fake.picks.shift() ?? []).map(picked);

  const handOver =
    list =>
    ({path, name, mime}) => {
      const bytes = stored(path);
      if (fake.outcome === 'done') {
        fake[list].push({name, mime, bytes});
      }
      return fake.outcome;
    };

  const guarded =
    (name, call) =>
    async (...args) => {
      await fake.before(name, ...args);
      return call(...args);
    };
  const part = (name, calls) =>
    Object.fromEntries(
      Object.entries(calls).map(([key, call]) => [
        key,
        guarded(`${name}.${key}`, call),
      ]),
    );

  return {
    fake,
    files: part('files', {
      size: path => disk.get(path)?.length ?? null,
      read: (path, offset, length) =>
        new Uint8Array(stored(path).subarray(offset, offset + length)),
      write: store,
      append: (path, bytes) =>
        store(path, Buffer.concat([disk.get(path) ?? Buffer.alloc(0), bytes])),
      move(from, to) {
        const bytes = stored(from);
        disk.delete(from);
        disk.set(to, bytes);
      },
      remove: path => [path, ...under(path)].forEach(each => disk.delete(each)),
      list: folder =>
        under(folder)
          .map(path => ({
            name: path.slice(folder.length + 1),
            size: disk.get(path).length,
          }))
          .filter(({name}) => !name.includes('/')),
      sha256: path => createHash('sha256').update(stored(path)).digest('hex'),
      uri: path => stored(path) && `fake:///${path}`,
      uploadBody: stored,
    }),
    documents: part('documents', {
      pickScans: nextPick,
      pickFile: () => nextPick()[0] ?? null,
      save: handOver('saved'),
      share: handOver('shared'),
      shareText(text) {
        fake.sharedTexts.push(text);
        return fake.outcome;
      },
    }),
    camera: part('camera', {
      capture() {
        const next = fake.captures.shift() ?? 'cancelled';
        if (typeof next === 'string') {
          return {status: next};
        }
        const photo = picked({name: 'photo.jpg', bytes: next});
        return {status: 'taken', photo, confirmed: false};
      },
    }),
    images: part('images', {
      measure: path => stored(path) && fake.imageSize,
      toJpeg(from, to) {
        stored(from);
        if (!fake.jpeg) {
          throw new Error('cannot decode');
        }
        store(to, fake.jpeg);
      },
    }),
    printer: part('printer', {
      print(job) {
        fake.printed.push(job);
      },
    }),
    fonts: part('fonts', {
      async read(weight) {
        const style = weight === 'bold' ? 'Bold' : 'Regular';
        const file = await readFile(join(FONTS, `NotoSansJP-${style}.ttf`));
        return new Uint8Array(file);
      },
    }),
    keychain: part('keychain', {
      get: () => fake.token,
      set(token) {
        fake.token = token;
      },
      clear() {
        fake.token = null;
      },
    }),
    network: {
      ...part('network', {isConnected: () => fake.connected}),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    settings: {
      canOpen: true,
      ...part('settings', {
        open() {
          fake.settingsOpened++;
        },
      }),
    },
  };
}
