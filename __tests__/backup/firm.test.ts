import {syncWithFirm} from '@/store/firmSync';
import {signIn} from '@/store/session';
import {saveSlip} from '@/store/slips';
import {ADDRESS, linkedApp, payment} from '../sending/support';
import {save} from '../storage/support';
import {backUp, restore} from '~/support/standIns/backups';
import {seedWith, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

test('a new tablet gets what was sent after the backup from the firm, and can back that up', async () => {
  const lost = await linkedApp(seedWith([payment('before')]));
  const file = await backUp({...lost, device: {fake: lost.fake}});
  expect(file.includes(lost.fake.token.split(' ').at(-1))).toBe(false);
  const photo = await lost.photograph();
  await lost.dispatch(
    saveSlip({
      ...typedIn(lost.books(), payment('after')),
      receiptIds: [photo.id],
    }),
  );
  await lost.send();

  const app = await startApp({
    createFirmApi: options => lost.server.api(options),
  });
  await restore(app, file);
  await app.dispatch(signIn(ADDRESS, lost.login));
  await app.dispatch(syncWithFirm());
  expect((await save(app, payment('new'))).number).toBe(3);

  const third = await startApp();
  await restore(third, await backUp(app));
  const slips = third.books().months['2027-01'];
  expect(slips.map(slip => slip.status)).toEqual(['sent', 'sent', 'saved']);
  expect(third.device.fake.disk.get(slips[1].receipts[0].localPath)).toEqual(
    photo.body,
  );
});
