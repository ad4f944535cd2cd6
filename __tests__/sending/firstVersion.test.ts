import {toSubmission} from '@/domain/api/batchRules';
import {newId} from '@/domain/id';
import {sendableCount} from '@/domain/sending/unsent';
import {seedWith, TODAY} from '~/support/books/seeds';
import {signIn} from '~/support/standIns/testServer';
import {linkedApp, paid, YEAR} from './support';

// Slips and batches as 0.1.0 left them: no revisions, and no word of deletions.

const changed = (slip, amount, updatedAt) => ({
  ...slip,
  updatedAt,
  lines: [{...slip.lines[0], amount}],
});

/** Books with these slips, whose later self sends by way of `sent`. */
async function restoredWith(slips) {
  const app = await linkedApp(seedWith(slips));
  const {api} = await signIn(app.server.api, stranger =>
    stranger.login(app.login),
  );
  async function sent(batchSlips, decision, period = YEAR) {
    const books = app.books();
    const {id} = await api.submitBatch(
      toSubmission({
        id: newId(),
        business: books.business,
        period,
        chart: books,
        slips: batchSlips,
      }),
    );
    await app.staff[decision](id, 'note');
  }
  return {app, sent};
}

test.each([
  [TODAY, 'books', 1000],
  [TODAY, 'other', 31_000],
  ['2026-12-01', 'books', 1000],
])(
  'a returned slip of %s that the resend went without stays out, and is asked about: %s',
  async (date, side, spent) => {
    const [a, b] = [paid('A', 1000), paid('B', 30_000, date)];
    const {app, sent} = await restoredWith([a, b]);
    await sent([a, b], 'returnBatch');
    await sent([a], 'acceptBatch', {from: TODAY, to: TODAY});
    await app.sync();
    expect([app.listed(), sendableCount(app.books())]).toEqual([
      ['1 A accepted'],
      0,
    ]);
    expect(app.books().conflicts).toMatchObject([
      {kind: 'leftOut', other: {id: b.id}},
    ]);
    await app.answer(side);
    expect([app.spent(), app.books().conflicts]).toEqual([spent, []]);
  },
);

test('a returned slip that went later, or that nothing has passed over, is not in question', async () => {
  const [a, b, c] = [paid('A', 1), paid('B', 2), paid('C', 4, '2026-05-01')];
  const {app, sent} = await restoredWith([a, b, c]);
  await sent([a, b], 'returnBatch');
  await sent([a], 'acceptBatch');
  await sent([b], 'acceptBatch');
  await sent([c], 'returnBatch');
  await app.sync();
  expect([app.spent(), app.books().conflicts]).toEqual([7, []]);
});

test('a resend replaces the returned copy, even with an earlier time stamp', async () => {
  const a = paid('A', 3300);
  const {app, sent} = await restoredWith([a]);
  await sent([a], 'returnBatch');
  await sent([changed(a, 3000, '2020-01-01T00:00:00.000Z')], 'acceptBatch');
  await app.sync();
  expect([app.spent(), app.books().conflicts]).toEqual([3000, []]);
});

test.each(['2020-01-01T00:00:00.000Z', '2030-01-01T00:00:00.000Z'])(
  'a copy that the firm never had is kept in view beside one stamped %s',
  async updatedAt => {
    const a = paid('A', 3300);
    const {app, sent} = await restoredWith([a]);
    await sent([changed(a, 3000, updatedAt)], 'acceptBatch');
    await app.sync();
    expect(app.spent()).toBe(3000);
    expect(app.books().conflicts).toMatchObject([
      {other: {lines: [{amount: 3300}]}},
    ]);
  },
);

test('a Save made now is known to follow the copy from 0.1.0', async () => {
  const a = paid('A', 3300);
  const {app, sent} = await restoredWith([a]);
  await sent([a], 'returnBatch');
  await app.edit('A', {amount: '3000'});
  await app.sync();
  expect([app.spent(), app.books().conflicts]).toEqual([3000, []]);
});
