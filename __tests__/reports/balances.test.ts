import fc from 'fast-check';
import {addDays, daysBetween} from '@/domain/calendar';
import {newId} from '@/domain/id';
import {balanceList} from '@/domain/reports/balanceList';
import {ledger} from '@/domain/reports/ledger';
import {stepPeriod} from '@/domain/reports/period';
import {readBooks} from '@/store/reports';
import {account, line, seedWith, slip} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

const subAccounts = [151, 151, 311, 511].map((code, at) => ({
  id: newId(),
  accountId: account(code),
  name: `Name ${at}`,
  hidden: false,
}));
const PLACES = [
  ...[111, 151, 311, 511].map(code => ({
    accountId: account(code),
    subAccountId: null,
  })),
  ...subAccounts.map(({id, accountId}) => ({accountId, subAccountId: id})),
];

const place = fc.constantFrom(...PLACES);
// Start-up on the tests' day reads from April 2025, so the first of these months are on disk.
const day = fc.integer({min: 0, max: 150}).map(n => addDays('2025-01-01', n));
const anySlip = fc
  .tuple(day, place, place, fc.integer({min: 1, max: 50_000}))
  .filter(([, debit, credit]) => debit !== credit)
  .map(([date, debit, credit, amount]) =>
    slip('transfer', date, [
      line(111, 111, amount, '', {
        debitAccountId: debit.accountId,
        debitSubId: debit.subAccountId,
        creditAccountId: credit.accountId,
        creditSubId: credit.subAccountId,
      }),
    ]),
  );
const anyOpenings = fc
  .array(fc.integer({min: -9000, max: 9000}), {
    minLength: PLACES.length,
    maxLength: PLACES.length,
  })
  .map(amounts => PLACES.map((each, at) => ({...each, amount: amounts[at]})));

test('every balance, in the list and in its ledger, is a plain sum of what came before', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(anySlip, {maxLength: 40, size: 'max'}),
      anyOpenings,
      fc.tuple(day, day).map(ends => ends.sort()),
      async (slips, openingBalances, [from, to]) => {
        const app = await startApp({
          seed: seedWith(slips, {}, {subAccounts, openingBalances}),
        });
        const postings = [
          ...openingBalances.map(each => ({...each, date: ''})),
          ...slips.flatMap(({date, lines: [l]}) => [
            {
              date,
              accountId: l.debitAccountId,
              subAccountId: l.debitSubId,
              amount: l.amount,
            },
            {
              date,
              accountId: l.creditAccountId,
              subAccountId: l.creditSubId,
              amount: -l.amount,
            },
          ]),
        ];
        const sumTo = (last, {accountId, subAccountId}) =>
          postings
            .filter(each => each.date <= last && each.accountId === accountId)
            .filter(each =>
              [undefined, each.subAccountId].includes(subAccountId),
            )
            .reduce((total, each) => total + each.amount, 0);

        const list = await app.dispatch(
          readBooks(books => balanceList(books, to)),
        );
        expect(list.filter(row => row.subAccountId !== null)).toHaveLength(8);
        for (const row of list) {
          const book = await app.dispatch(
            readBooks(books => ledger(books, row, {from, to})),
          );
          expect([row.amount, book.closing, book.broughtForward]).toEqual([
            sumTo(to, row),
            sumTo(to, row),
            sumTo(addDays(from, -1), row),
          ]);
        }
        const parts = list.filter(
          row =>
            row.accountId === account(151) && row.subAccountId !== undefined,
        );
        expect(parts.reduce((total, row) => total + row.amount, 0)).toBe(
          sumTo(to, {accountId: account(151)}),
        );
      },
    ),
    {seed: 3, numRuns: 25},
  ));

test.each([
  ['2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['2026-04-01', '2026-09-30', '2026-10-01', '2027-03-31'],
  ['2026-04-01', '2027-03-31', '2027-04-01', '2028-03-31'],
  ['2027-01-21', '2027-02-20', '2027-02-21', '2027-03-20'],
  ['2027-01-25', '2027-01-31', '2027-02-01', '2027-02-07'],
  ['2027-01-06', '2027-01-06', '2027-01-07', '2027-01-07'],
])('after %s to %s comes %s to %s', (from, to, nextFrom, nextTo) => {
  const next = {from: nextFrom, to: nextTo};
  expect(stepPeriod({from, to}, 1)).toEqual(next);
  expect(stepPeriod(next, -1)).toEqual({from, to});
});

test('stepping leaves no day out and shows none twice', () => {
  fc.assert(
    fc.property(day, fc.integer({min: 0, max: 400}), (from, days) => {
      const period = {from, to: addDays(from, days)};
      expect(daysBetween(period.to, stepPeriod(period, 1).from)).toBe(1);
      expect(daysBetween(stepPeriod(period, -1).to, from)).toBe(1);
    }),
    {seed: 3, numRuns: 200},
  );
});
