import {withSlips} from '@/domain/books';
import {draftOf} from '@/domain/slips/draft';
import {commit} from '@/store/commit';
import {keepDraft, saveSlip, saveSlips, undoSaveSlips} from '@/store/slips';
import {seedWith, TODAY} from '~/support/books/seeds';
import {addPhoto} from '~/support/standIns/backups';
import {startApp} from '~/support/standIns/testApp';
import {payment, settled, watch} from '../storage/support';
import {form, slipsOn, SUPPLIES} from './support';

let app;
beforeEach(async () => {
  app = await startApp({seed: seedWith([payment(TODAY)])});
});

const fresh = (cells = {}, date = TODAY) =>
  form(app.books(), 'payment', [{...SUPPLIES, ...cells}], date);

test('each slip takes the next number of its own type and year', async () => {
  const sale = form(app.books(), 'sales', [{amount: '500'}]);
  const {slips} = await app.dispatch(
    saveSlips([fresh(), sale, fresh({}, '2026-03-31'), fresh()]),
  );
  expect(slips.map(slip => slip.number)).toEqual([2, 1, 1, 3]);
  expect(slipsOn(await app.restart())).toHaveLength(5);
});

test.each([
  ['slip.amountTooSmall', () => fresh({amount: '-5'})],
  ['slip.accountMissing', () => fresh({debit: 999})],
  ['slip.dateOutsideYears', () => fresh({}, '2020-01-01')],
  ['slip.repeated', first => first],
])('one slip refused with %s stops them all', async (code, bad) => {
  const before = app.books();
  const first = fresh();
  await expect(app.dispatch(saveSlips([first, bad(first)]))).rejects.toThrow(
    code,
  );
  expect(app.books()).toBe(before);
});

test('5,000 slips are one write of about their own size', async () => {
  await settled();
  const drafts = Array.from({length: 5000}, () => fresh());
  const calls = watch(app.keyValues);
  await app.dispatch(saveSlips(drafts));
  expect(calls.writes()).toHaveLength(1);
  const stored = [...app.keyValues.values.values()].join('');
  expect(stored.length).toBeLessThan(3_000_000);
  const numbers = slipsOn(await app.restart()).map(slip => slip.number);
  expect(new Set(numbers).size).toBe(5001);
});

test('one Undo puts back the slips, drafts and receipts, and reuses no number', async () => {
  const photo = await addPhoto(app, 'lunch');
  const [old] = slipsOn(app);
  const stored = {...fresh(), receiptIds: [photo.id]};
  await app.dispatch(keepDraft(stored));
  const before = app.books();
  const moved = {...draftOf(before, old), date: '2026-12-01'};
  const posted = await app.dispatch(saveSlips([stored, moved, fresh()]));
  expect(app.books()).toMatchObject({drafts: [], unlinkedReceipts: []});

  await app.dispatch(undoSaveSlips(posted));
  const after = await app.restart();
  expect(slipsOn(after)).toEqual([old]);
  expect(after.books().drafts).toEqual(before.drafts);
  expect(after.books().unlinkedReceipts).toEqual([photo]);
  expect((await app.dispatch(saveSlip(fresh()))).number).toBe(4);
});

test('Undo is refused once one of the slips has been changed or queued', async () => {
  const posted = await app.dispatch(saveSlips([fresh(), fresh()]));
  const [first, second] = posted.slips;
  await app.dispatch(saveSlip(draftOf(app.books(), second)));
  await expect(app.dispatch(undoSaveSlips(posted))).rejects.toThrow(
    'slip.changedSince',
  );
  const put = [{...first, batchId: first.id}];
  await app.dispatch(commit(books => ({months: withSlips(books, {put})})));
  await expect(app.dispatch(undoSaveSlips(posted))).rejects.toThrow(
    'slip.queued',
  );
  expect(slipsOn(app)).toHaveLength(3);
});
