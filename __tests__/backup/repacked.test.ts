import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {zipSync} from 'fflate';
import {examineBackup} from '@/store/backupRestore';
import {backUp, pick, restore, wholeBooks} from '~/support/standIns/backups';
import {startApp} from '~/support/standIns/testApp';
import {entriesOf, plain, tarOf, workingApp} from './support';

/** Long enough to push a receipt's path past a header's 100 bytes. */
const FOLDER = '株式会社みどり珈琲焙煎所_backup_2027-01-06 のコピー';

let app, linked, unlinked, file, home, expected;
const run = (command, ...args) => execFileSync(command, args, {cwd: home});

async function restored(bytes) {
  const next = await startApp();
  await restore(next, bytes);
  return {books: plain(await wholeBooks(next)), files: next.device.fake.disk};
}

beforeAll(async () => {
  ({app, linked, unlinked} = await workingApp());
  file = await backUp(app);
  expected = await restored(file);
  home = mkdtempSync(join(tmpdir(), 'repacked-'));
  writeFileSync(join(home, 'backup.tar'), file);
  mkdirSync(join(home, FOLDER));
  run('tar', '-xf', 'backup.tar', '-C', FOLDER);
  // What a Mac leaves in a folder, and what its tar adds for each file's attributes.
  for (const name of [
    '.DS_Store',
    '._documents.json',
    'slips/._2027-01.json',
    linked.localPath.replace('/', '/._'),
  ]) {
    writeFileSync(join(home, FOLDER, name), '\0\x05\x16\x07\0\x02\0\0Mac OS X');
  }
});
afterAll(() => rmSync(home, {recursive: true}));

test.each([
  ['gzip', () => run('gzip', '-c', 'backup.tar')],
  [
    'gzip in two members',
    () =>
      Buffer.concat(
        [file.subarray(0, 4096), file.subarray(4096)].map(part =>
          gzipSync(part),
        ),
      ),
  ],
  [
    'tar, from inside the folder',
    () => run('tar', '-cf', '-', '-C', FOLDER, '.'),
  ],
  ['tar, with the folder', () => run('tar', '-cf', '-', FOLDER)],
  ['ustar', () => run('tar', '--format=ustar', '-cf', '-', FOLDER)],
  ['pax, as on a Mac', () => run('tar', '--format=pax', '-cf', '-', FOLDER)],
  ['pax and gzip', () => run('tar', '--format=pax', '-czf', '-', FOLDER)],
  [
    'tar and gzip of the file itself',
    () => run('tar', '-czf', '-', 'backup.tar'),
  ],
  [
    'gzip with the padding of a Mac’s tar',
    () => Buffer.concat([gzipSync(file)], 20_480),
  ],
  ['another order', () => tarOf(entriesOf(file).reverse())],
])('packed again by %s, it restores the same', async (_how, packed) => {
  expect(await restored(packed())).toEqual(expected);
});

test.each([
  ['a ZIP', 'backup.compressed', () => Buffer.from(zipSync({'a.tar': file}))],
  ['its label alone', 'backup.loose', () => entriesOf(file)[0][1]],
  ['its documents alone', 'backup.loose', () => entriesOf(file)[1][1]],
  ['its sums alone', 'backup.loose', () => entriesOf(file).at(-1)[1]],
  ['half a gzip', 'backup.truncated', () => gzipSync(file).subarray(0, 3000)],
  [
    'a gzip of endless zeros',
    'backup.foreign',
    () => gzipSync(Buffer.concat([file, Buffer.alloc(2e7)])),
  ],
])('%s is refused as %s', async (_what, code, bytes) => {
  await expect(restored(bytes())).rejects.toThrow(code);
});

describe.each([
  ['a changed byte', at => Buffer.from(file).fill(7, at + 600, at + 601)],
  ['a wiped header', at => Buffer.from(file).fill(0, at, at + 1024)],
  [
    'no file',
    () => tarOf(entriesOf(file).filter(([name]) => name !== linked.localPath)),
  ],
])('a receipt with %s', (_what, spoil) => {
  const spoilt = () => spoil(file.indexOf(`${linked.localPath}\0`));

  test('is named with its slip, and all the rest is restored', async () => {
    const staged = await app.dispatch(examineBackup(await pick(app, spoilt())));
    expect(staged).toMatchObject({
      receipts: 1,
      missingReceipts: 0,
      damagedReceipts: [{receipt: linked, slip: {type: 'payment', number: 2}}],
    });
    const {books, files} = await restored(spoilt());
    expect(books).toEqual(expected.books);
    expect([...files.keys()]).toEqual([unlinked.localPath]);
  });

  test('leaves the device’s own sound copy in place', async () => {
    await restore(app, spoilt());
    expect(await app.device.files.sha256(linked.localPath)).toBe(linked.sha256);
  });
});
