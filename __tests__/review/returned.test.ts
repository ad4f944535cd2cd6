import {
  reviewedSlips,
  SLIP_FILTERS,
  totalsByAccount,
} from '@/domain/review/batchReview';
import {returnedSlips} from '@/domain/review/returnedSlips';
import {lockOf} from '@/domain/slips/slip';
import {deleteSlip} from '@/store/slips';
import {asking, meeting} from '~/support/books/guidedSamples';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {linkedApp, payment} from '../sending/support';

const descriptionsOf = slips => slips.map(({lines}) => lines[0].description);

test('a return frees every slip, and leads to those with notes until they are saved and sent', async () => {
  const app = await linkedApp(
    seedWith([payment('a', '2026-11-30'), payment('b'), payment('c')]),
  );
  const {id} = await app.send();
  await app.staff.returnBatch(id, 'See the note', [
    {slipId: app.find('c').id, note: 'Which shop?'},
  ]);
  await app.sync();
  await app.restart();
  expect(app.slips().map(lockOf)).toEqual([null, null, null]);
  const returned = returnedSlips(app.books());
  expect(returned).toMatchObject({withNotes: 1, batchNotes: ['See the note']});
  expect(returned.slips.map(each => each.slipNote)).toEqual([
    'Which shop?',
    undefined,
    undefined,
  ]);

  await app.edit('c', 'c, at the station');
  expect(returnedSlips(app.books()).withNotes).toBe(0);
  expect(descriptionsOf(returnedSlips(app.books()).slips)).toEqual(['a', 'b']);
  await app.dispatch(deleteSlip(app.find('b')));
  await app.add('d');
  const resend = await app.staff.resend((await app.send()).id);
  expect(returnedSlips(app.books()).slips).toEqual([]);
  expect([
    descriptionsOf(resend.changed),
    resend.added,
    descriptionsOf(resend.deleted),
  ]).toEqual([['c'], [app.find('d').id], ['b']]);
});

test('the filter leaves each kind of slip that needs a look, and the totals are the batch’s', async () => {
  const template = meeting({
    questions: [asking('How many?', 'number')],
    pattern: '{1}',
    checks: [{per: 1, limit: 10_000, message: 'Too much'}],
    requiredFrom: 5000,
  });
  const dinner = (amount, description, answers) =>
    slip('payment', TODAY, [
      line(
        725,
        111,
        amount,
        description,
        answers && {guided: {template, answers}},
      ),
    ]);
  const app = await linkedApp(
    seedWith([
      dinner(40_000, 'at the limit', ['4']),
      dinner(40_001, 'above it', ['4']),
      dinner(4999, 'not required'),
      dinner(5000, 'required'),
      slip('payment', TODAY, [
        line(728, 111, 100, 'market', {noInvoice: true}),
      ]),
      payment('tomorrow', '2027-01-07'),
    ]),
  );
  const {id} = await app.send();
  const batch = {
    ...(await app.staff.batch(id)),
    submittedAt: new Date(`${TODAY}T23:00`).toISOString(),
  };
  const flagged = reviewedSlips(batch, await app.staff.resend(id), [
    template,
  ]).filter(SLIP_FILTERS.flagged);
  expect(
    flagged.map(each => [each.slip.lines[0].description, ...each.flags]),
  ).toEqual([
    ['above it', 'checkExceeded'],
    ['required', 'answersMissing'],
    ['market', 'noInvoice'],
    ['tomorrow', 'futureDate'],
  ]);
  expect(
    totalsByAccount(batch).map(row => [
      row.account.code,
      row.debit,
      row.credit,
    ]),
  ).toEqual([
    ['111', 0, 91_100],
    ['725', 90_000, 0],
    ['728', 1100, 0],
  ]);
});
