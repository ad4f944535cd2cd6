import {clearScratch} from '@/store/scratch';
import {startApp} from '~/support/standIns/testApp';

async function leftAfterStart(services = {}) {
  const {dispatch, device} = await startApp(services);
  const write = path => device.files.write(path, Uint8Array.of(1));
  await write('tmp/earlier/backup.tar');
  await write('receipts/kept.jpg');
  await dispatch(clearScratch());
  await write('tmp/running');
  await dispatch(clearScratch());
  return [...device.fake.disk.keys()];
}

test('start-up clears an earlier run’s scratch files, and only those', async () => {
  expect(await leftAfterStart()).toEqual(['receipts/kept.jpg', 'tmp/running']);
});

test('a second tab leaves the first one’s alone', async () => {
  expect(await leftAfterStart({claimBooks: async () => false})).toContain(
    'tmp/earlier/backup.tar',
  );
});
