import {
  earlierMonths,
  shelvesOf,
  shownReceipts,
  stateOf,
} from '@/domain/receipts/gallery';
import {loadMonths} from '@/store/commit';
import {
  deleteReceipt,
  dropReceipt,
  importScans,
  keepReceipt,
  stageReceipt,
} from '@/store/receipts';
import {deleteSlip, keepDraft, saveSlip} from '@/store/slips';
import {line, seedWith, slip, TODAY, typedIn} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {SAMPLES} from './samples';

let app;
beforeEach(async () => {
  app = await startApp({seed: seedWith()});
});

async function picked(files) {
  app.device.fake.picks.push(
    Object.entries(files).map(([name, bytes]) => ({name, bytes})),
  );
  return app.device.fileDialogs.pickScans();
}
const importing = async files => app.dispatch(importScans(await picked(files)));
const one = async () => (await importing({'a.jpg': SAMPLES.jpeg})).added[0];
const payment = (date = TODAY, more = {}) =>
  slip('payment', date, [line(728, 111, 3000)], more);
const draftWith = ({id}) => ({
  ...typedIn(app.books(), payment()),
  receiptIds: [id],
});
const states = () =>
  shelvesOf(app.books()).flatMap(({items}) => items.map(stateOf));
const paths = () => [...app.device.fake.disk.keys()];

test('good files go in beside refused ones, and outlive a restart', async () => {
  const {added, refused} = await importing({
    '領収書.jpg': SAMPLES.jpeg,
    'empty\n.pdf': Buffer.alloc(0),
    'memo.txt': Buffer.from('memo'),
    'invoice.pdf': SAMPLES.pdf,
  });
  expect(added.map(({name}) => name)).toEqual(['領収書.jpg', 'invoice.pdf']);
  expect(refused).toEqual([
    {name: 'empty .pdf', problem: {code: 'receipts.empty'}},
    {name: 'memo.txt', problem: {code: 'receipts.wrongKind'}},
  ]);
  expect((await app.restart()).books().unlinkedReceipts).toEqual(added);
});

test('whichever device call fails, no record is left without its whole file', async () => {
  const outcomes = [];
  for (let failing = 1; failing <= 18; failing++) {
    const files = await picked({'a.heic': SAMPLES.heic});
    let calls = 0;
    app.device.fake.before = () => {
      if (++calls === failing) {
        throw new Error('I/O error');
      }
    };
    const {added, refused, duplicates} = await app.dispatch(importScans(files));
    app.device.fake.before = () => {};
    for (const {staged} of duplicates) {
      await app.dispatch(keepReceipt(staged));
    }
    expect(added.length + refused.length + duplicates.length).toBe(1);
    outcomes.push(added.length);
  }
  expect(new Set(outcomes)).toEqual(new Set([0, 1]));
  const {unlinkedReceipts} = (await app.restart()).books();
  expect(paths().filter(path => path.startsWith('receipts/'))).toEqual(
    unlinkedReceipts.map(({localPath}) => localPath),
  );
  for (const {localPath, sha256} of unlinkedReceipts) {
    expect(await app.device.files.sha256(localPath)).toBe(sha256);
  }
});

test('a record that cannot be written refuses its file and leaves nothing', async () => {
  jest.spyOn(app.keyValues, 'setMany').mockRejectedValueOnce(new Error('disk'));
  expect((await importing({'a.jpg': SAMPLES.jpeg})).refused).toHaveLength(1);
  expect([paths(), states()]).toEqual([[], []]);
});

test('a retaken photo leaves nothing, and one kept twice is one receipt', async () => {
  const [file] = await picked({'photo.jpg': SAMPLES.jpeg});
  await app.dispatch(
    dropReceipt(await app.dispatch(stageReceipt(file, 'camera'))),
  );
  expect([paths(), states()]).toEqual([[], []]);
  const photo = await app.dispatch(stageReceipt(file, 'camera'));
  await Promise.all(
    [photo, photo].map(each => app.dispatch(keepReceipt(each))),
  );
  expect(states()).toEqual(['unlinked']);
});

test('a linked receipt cannot be deleted; deleting its slip frees it', async () => {
  const receipt = await one();
  const draft = draftWith(receipt);
  await app.dispatch(keepDraft(draft));
  expect(states()).toEqual(['draft']);
  await app.dispatch(saveSlip(draft));
  expect(states()).toEqual(['linked']);
  await expect(app.dispatch(deleteReceipt(receipt))).rejects.toMatchObject({
    code: 'receipts.linked',
  });
  await app.dispatch(deleteSlip(draft));
  expect(states()).toEqual(['unlinked']);
  expect(paths()).toContain(receipt.localPath);
  await app.dispatch(deleteReceipt(receipt));
  expect([paths(), states()]).toEqual([[], []]);
});

test('a failed delete keeps the file', async () => {
  const receipt = await one();
  jest.spyOn(app.keyValues, 'setMany').mockRejectedValueOnce(new Error('disk'));
  await expect(app.dispatch(deleteReceipt(receipt))).rejects.toThrow();
  expect(paths()).toContain(receipt.localPath);
});

test('a draft forgets a deleted receipt and can still be saved', async () => {
  const receipt = await one();
  await app.dispatch(keepDraft(draftWith(receipt)));
  await app.dispatch(deleteReceipt(receipt));
  const [draft] = app.books().drafts;
  expect(draft.receiptIds).toEqual([]);
  expect((await app.dispatch(saveSlip(draft))).receipts).toBeUndefined();
});

test('of two drafts that name one receipt, the first saved has it', async () => {
  const receipt = await one();
  const [first, second] = [draftWith(receipt), draftWith(receipt)];
  await app.dispatch(saveSlip(first));
  expect(
    shownReceipts(second.receiptIds, [], app.books().unlinkedReceipts),
  ).toEqual([]);
  await app.dispatch(saveSlip(second));
  expect(states()).toEqual(['linked']);
});

test('earlier months come twelve at a time, newest first', async () => {
  const receipt = await one();
  const years = Array.from({length: 13}, (_, index) => 2010 + index);
  const slips = years.map(year =>
    payment(`${year}-05-10`, {receipts: [receipt]}),
  );
  app = await startApp({seed: seedWith(slips)});
  expect(states()).toEqual([]);
  await app.dispatch(loadMonths(earlierMonths(app.books())));
  const months = shelvesOf(app.books()).map(({month}) => month);
  expect([months[0], months.at(-1)]).toEqual(['2022-05', '2011-05']);
  expect(earlierMonths(app.books())).toEqual(['2010-05']);
});
