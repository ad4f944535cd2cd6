import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import fc from 'fast-check';
import {files} from '../../../src/services/device/files';
import {fonts} from '../../../src/services/device/fonts';
import {fakeDevice} from '../../support/fakeDevice';
import {state} from './nativeFs';
import {onPlatforms} from './onPlatforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFs'));

const path = fc.constantFrom('a/one', 'a/two', 'a/b/three', 'ab/領収書 #1');
const folder = fc.constantFrom('a', 'a/b', 'ab', 'none');
const bytes = fc.uint8Array({maxLength: 9});
const call = (name, ...args) => fc.tuple(fc.constant(name), ...args);
const anyCall = fc.oneof(
  call('write', path, bytes),
  call('append', path, bytes),
  call('read', path, fc.nat(12), fc.nat(12)),
  call('move', path, path),
  call('remove', fc.oneof(path, folder)),
  call('list', folder),
  call('size', path),
  call('sha256', path),
);

async function outcome(target, [name, ...args]) {
  const value = await target[name](...args).catch(error => error.code ?? error);
  return name === 'list' ? value.map(JSON.stringify).sort() : value;
}

onPlatforms(() => {
  test('any run of calls ends as it does on the fake that other tests use', () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(anyCall, {maxLength: 30, size: 'max'}),
        async calls => {
          await Promise.all(['a', 'ab'].map(files.remove));
          const fake = fakeDevice().files;
          for (const each of calls) {
            expect(await outcome(files, each)).toEqual(
              await outcome(fake, each),
            );
          }
        },
      ),
      {seed: 6, numRuns: 60},
    ));

  test('a full disk is named, however the platform words it', async () => {
    state.full = true;
    for (const write of [files.write, files.append]) {
      await expect(write('a/one', Uint8Array.of(1))).rejects.toMatchObject({
        code: 'device.full',
      });
    }
  });

  test('an upload names the file by a URI that leads back to it', async () => {
    await files.write('receipts/領収書 #1.jpg', Buffer.from('photo'));
    const {uri} = await files.uploadBody('receipts/領収書 #1.jpg');
    expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe('photo');
  });

  test('the bundled font is read whole', async () => {
    const expected = await fakeDevice().fonts.read('bold');
    expect(Buffer.compare(await fonts.read('bold'), expected)).toBe(0);
  });
});
