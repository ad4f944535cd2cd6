import {turned} from '@/domain/receipts/receipt';
import {draftOf} from '@/domain/slips/draft';
import {rotatedBox} from '@/components/viewers/rotatedBox';
import {rotateReceipt} from '@/store/receipts';
import {saveSlip} from '@/store/slips';
import {seedWith, TODAY, typedIn} from '~/support/books/seeds';
import {linkedApp} from '../sending/support';
import {payment} from '../storage/support';

test('four turns come back upright', () => {
  expect([undefined, 90, 180, 270].map(turned)).toEqual([
    90,
    180,
    270,
    undefined,
  ]);
});

test('a sideways box covers its frame once it is turned', () => {
  const frame = {width: 300, height: 500};
  expect(rotatedBox(frame, frame, 90)).toMatchObject({
    width: 500,
    height: 300,
    left: -100,
    top: 100,
    transform: [{rotate: '90deg'}],
  });
});

test('a turn is kept through Save and reaches the firm with the same file; a sent slip stays as sent', async () => {
  const app = await linkedApp(seedWith());
  const photo = await app.photograph();
  const onSlip = () => app.books().months['2027-01'][0];
  await app.dispatch(rotateReceipt(photo.id, 90));
  const draft = {
    ...typedIn(app.books(), payment(TODAY)),
    receiptIds: [photo.id],
  };
  const saved = await app.dispatch(saveSlip(draft));
  expect(saved.receipts[0].rotation).toBe(90);

  const open = draftOf(app.books(), saved);
  await app.dispatch(rotateReceipt(photo.id, 180));
  await app.dispatch(saveSlip(open));
  const batch = await app.send();
  expect((await app.staff.batch(batch.id)).slips[0].receipts).toMatchObject([
    {rotation: 180, sha256: photo.sha256},
  ]);

  const sent = onSlip();
  await app.dispatch(rotateReceipt(photo.id, 270));
  expect(onSlip()).toBe(sent);
});
