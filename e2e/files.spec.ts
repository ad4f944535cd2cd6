import {buildSync} from 'esbuild';
import fc from 'fast-check';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {fileCalls, outcomesOf} from '~/support/standIns/fileCalls';
import {expect, test} from './support/app';

test('the browser’s files behave as the tablet’s do', async ({openApp}) => {
  const page = await openApp();
  const {outputFiles} = buildSync({
    stdin: {
      contents: `export {files} from '@/services/device/files.web'`,
      resolveDir: __dirname,
    },
    bundle: true,
    write: false,
    globalName: 'adapter',
  });
  await page.addScriptTag({content: outputFiles[0].text});
  const run = await page.evaluateHandle(
    `calls => (${outcomesOf})(adapter.files, calls)`,
  );
  await fc.assert(
    fc.asyncProperty(fileCalls, async calls => {
      const outcomes = await run.evaluate(
        (inPage: any, given) => inPage(given),
        calls,
      );
      expect(outcomes).toEqual(await outcomesOf(fakeDevice().files, calls));
    }),
    {seed: 6, numRuns: 60},
  );
});
