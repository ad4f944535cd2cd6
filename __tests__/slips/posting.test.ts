import {findSlip, unsentCount} from '@/domain/books';
import {balanceAfter} from '@/domain/balances';
import {copyOf, draftOf} from '@/domain/slips/draft';
import {numberFor} from '@/domain/slips/numbering';
import {loadMonths} from '@/store/commit';
import {undoDeletions} from '@/store/deletions';
import {deleteSlip, keepDraft, saveSlip} from '@/store/slips';
import {payment} from '../storage/support';
import {addPhoto} from '~/support/standIns/backups';
import {account, seedWith, TODAY} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';
import {form, slipsOn, SUPPLIES} from './support';

let app;
const startWith = async (...slips) => {
  app = await startApp({seed: seedWith(slips)});
};
beforeEach(() => startWith());

const fresh = (rows = [SUPPLIES]) => form(app.books(), 'payment', rows);
const save = draft => app.dispatch(saveSlip(draft));
const edit = (slip, more) => save({...draftOf(app.books(), slip), ...more});
const cash = () => balanceAfter(app.books(), account(111), '2027-03-31');

test('Save stores what was typed in its clean form, without the empty lines', async () => {
  const saved = await save(
    fresh([
      {},
      {debit: 732, amount: '１万２千円', description: ' か\u3099す ㈱ '},
      {},
      {debit: 741, amount: '200×2'},
    ]),
  );
  expect(saved).toMatchObject({
    number: 1,
    status: 'saved',
    lines: [
      {
        lineNo: 1,
        amount: 12000,
        description: 'がす ㈱',
        taxCategory: 'taxable10',
      },
      {lineNo: 2, amount: 400, description: '', taxCategory: 'outOfScope'},
    ],
  });
  expect(slipsOn(await app.restart())).toEqual([saved]);
});

test('seven lines are saved; eight, or an amount of 0, change nothing', async () => {
  const before = app.books();
  await expect(save(fresh(Array(8).fill(SUPPLIES)))).rejects.toThrow(
    'slip.tooManyLines',
  );
  await expect(save(fresh([{...SUPPLIES, amount: '0'}]))).rejects.toThrow(
    'slip.amountTooSmall',
  );
  expect(app.books()).toBe(before);
  expect((await save(fresh(Array(7).fill(SUPPLIES)))).lines).toHaveLength(7);
});

test('a draft may be invalid, is in no total, and takes its number only at Save', async () => {
  const draft = fresh([{...SUPPLIES, amount: '500+'}]);
  await app.dispatch(keepDraft(draft));
  app = await app.restart();
  expect(app.books().drafts).toEqual([draft]);
  expect([cash(), unsentCount(app.books())]).toEqual([100_000, 0]);
  expect((await save(fresh())).number).toBe(1);
  expect((await save({...fresh(), id: draft.id})).number).toBe(2);
  expect(app.books().drafts).toEqual([]);
});

test('unsaved changes to a saved slip change nothing until Save', async () => {
  const saved = await save(fresh());
  const changed = {
    ...draftOf(app.books(), saved),
    lines: fresh([{...SUPPLIES, amount: '1'}]).lines,
  };
  await app.dispatch(keepDraft(changed));
  expect(cash()).toBe(97_000);
  await save(changed);
  expect([cash(), slipsOn(app).length, app.books().drafts]).toEqual([
    99_999,
    1,
    [],
  ]);
});

test.each([
  ['sent', {status: 'sent'}],
  ['accepted', {status: 'accepted'}],
  ['queued', {batchId: account(1)}],
])(
  'a %s slip cannot be changed, moved or deleted, and can be copied',
  async (lock, fields) => {
    const locked = {...payment('2026-12-01', '家賃'), ...fields};
    await startWith(locked);
    for (const attempt of [
      () => edit(locked),
      () => edit(locked, {date: TODAY, savedDate: undefined}),
      () => app.dispatch(deleteSlip(locked)),
    ]) {
      await expect(attempt()).rejects.toThrow(`slip.${lock}`);
    }
    const copy = await save(copyOf(app.books(), locked, TODAY));
    expect(copy).toMatchObject({
      date: TODAY,
      number: 2,
      status: 'saved',
      copiedFromId: locked.id,
      lines: [
        {...locked.lines[0], id: expect.not.stringMatching(locked.lines[0].id)},
      ],
    });
    expect(copy.batchId).toBeUndefined();
    expect(findSlip(app.books(), locked)).toEqual(locked);
  },
);

test('an old returned slip saves on its own date and no other old one, and loses its note', async () => {
  const old = {
    ...payment('2023-05-10'),
    status: 'returned',
    returnNote: '摘要を',
  };
  await startWith(old);
  expect(unsentCount(app.books())).toBe(1);
  await expect(edit(old, {date: '2023-05-11'})).rejects.toThrow(
    'slip.dateOutsideYears',
  );
  const saved = await edit(old);
  expect([saved.status, saved.number, saved.returnNote]).toEqual([
    'saved',
    1,
    undefined,
  ]);
});

test('a new slip cannot claim an old date as its saved one', async () => {
  await expect(
    save({...fresh(), date: '2023-05-10', savedDate: '2023-05-10'}),
  ).rejects.toThrow('slip.dateOutsideYears');
});

test('a slip moved out of a month still on disk leaves that month', async () => {
  const old = payment('2023-05-10');
  await startWith(old, payment(TODAY));
  expect((await edit(old, {date: TODAY})).number).toBe(2);
  app = await app.restart();
  await app.dispatch(loadMonths(['2023-05']));
  expect([app.books().months['2023-05'], cash()]).toEqual([[], 94_000]);
  expect(numberFor(app.books(), 'payment', '2023-05-10')).toBe(2);
});

test('a receipt is on one slip at most, outlives it, and comes back with it only if still free', async () => {
  await addPhoto(app, 'one');
  await addPhoto(app, 'two');
  const [one, two] = app.books().unlinkedReceipts.map(({id}) => id);
  const idsOn = slip => findSlip(app.books(), slip).receipts?.map(({id}) => id);
  const first = await save({...fresh(), receiptIds: [two, one]});
  const second = await save({...fresh(), receiptIds: [one]});
  expect([idsOn(first), idsOn(second)]).toEqual([[two, one], undefined]);
  const deleted = await app.dispatch(deleteSlip(first));
  expect(app.books().unlinkedReceipts).toHaveLength(2);
  await edit(second, {receiptIds: [one]});
  await app.dispatch(undoDeletions([deleted]));
  await app.dispatch(undoDeletions([deleted]));
  expect([idsOn(first), idsOn(second)]).toEqual([[two], [one]]);
  expect(slipsOn(app).map(({number}) => number)).toEqual([1, 2]);
  expect(app.books().unlinkedReceipts).toEqual([]);
});
