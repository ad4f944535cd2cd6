import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import fc from 'fast-check';
import {files} from '@/services/device/files';
import {fonts} from '@/services/device/fonts';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {fileCalls, outcomesOf} from '~/support/standIns/fileCalls';
import {state} from './nativeFs';
import {onPlatforms} from './onPlatforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFs'));

onPlatforms(() => {
  test('any run of calls ends as it does on the fake that other tests use', () =>
    fc.assert(
      fc.asyncProperty(fileCalls, async calls => {
        expect(await outcomesOf(files, calls)).toEqual(
          await outcomesOf(fakeDevice().files, calls),
        );
      }),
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
