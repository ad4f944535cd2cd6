import {dropReceipt, importScans, keepReceipt} from '@/store/receipts';
import {keepDraft} from '@/store/slips';
import {seedWith, TODAY, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {payment, watch} from '../storage/support';
import {jpegOf, SAMPLES} from './samples';

async function importing(app, ...files) {
  app.device.fake.picks.push(
    files.map((bytes, at) => ({name: `scan ${at}`, bytes})),
  );
  return app.dispatch(importScans(await app.device.fileDialogs.pickScans()));
}

test('a file chosen twice is held back, to be added anyway or dropped', async () => {
  const app = await startApp({seed: seedWith()});
  const {added, duplicates} = await importing(
    app,
    SAMPLES.pdf,
    SAMPLES.pdf,
    SAMPLES.pdf,
  );
  expect(app.books().unlinkedReceipts).toEqual(added);
  expect(duplicates.map(({existing}) => existing.receipt)).toEqual([
    added[0],
    added[0],
  ]);
  await app.dispatch(keepReceipt(duplicates[0].staged));
  await app.dispatch(dropReceipt(duplicates[1].staged));
  expect([...app.device.fake.disk.keys()]).toEqual(
    app.books().unlinkedReceipts.map(({localPath}) => localPath),
  );
  expect(app.books().unlinkedReceipts).toHaveLength(2);
});

test('the draft that has it is named', async () => {
  const app = await startApp({seed: seedWith()});
  const [{id}] = (await importing(app, SAMPLES.jpeg)).added;
  const draft = {...typedIn(app.books(), payment(TODAY)), receiptIds: [id]};
  await app.dispatch(keepDraft(draft));
  expect((await importing(app, SAMPLES.jpeg)).duplicates).toMatchObject([
    {existing: {draft: {id: draft.id}}},
  ]);
});

test('a slip of years ago is named, and old months are read for no other file', async () => {
  const earlier = await startApp({seed: seedWith()});
  const {added: receipts} = await importing(earlier, SAMPLES.jpeg);
  const holder = {...payment('2020-05-01'), receipts};
  const seed = seedWith([payment('2019-05-01'), holder]);
  const app = await startApp({seed, device: earlier.device});
  const calls = watch(app.keyValues);
  const sameSize = Buffer.from(SAMPLES.jpeg).fill(1, 100);
  expect((await importing(app, jpegOf(300), sameSize)).added).toHaveLength(2);
  expect(calls.reads()).toEqual([]);
  expect((await importing(app, SAMPLES.jpeg)).duplicates).toMatchObject([
    {existing: {slip: {id: holder.id, number: 1}}},
  ]);
  expect(Object.keys(app.books().months)).toEqual(['2020-05']);
});
