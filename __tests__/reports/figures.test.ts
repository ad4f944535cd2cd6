import fc from 'fast-check';
import {addDays, dayIn, daysIn, monthOf, monthPeriod} from '@/domain/calendar';
import {
  daily,
  expenseComposition,
  monthlySales,
} from '@/domain/reports/graphFigures';
import {journal} from '@/domain/reports/journal';
import {ledger, ledgerAccounts} from '@/domain/reports/ledger';
import {revenueAndExpense} from '@/domain/reports/revenueAndExpense';
import {SLIP_TYPES} from '@/domain/slips/slip';
import {readBooks} from '@/store/reports';
import {account, line, seedWith, slip} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

const EXPENSES = [612, 712, 722, 724, 725, 726, 727, 728, 732, 737];
const CODES = [111, 111, 111, 112, 121, 151, 511, 511, ...EXPENSES];
const ORDER = ['receipt', 'sales', 'transfer', 'purchase', 'payment'];

// Start-up on the tests' day reads from April 2025, so the first of these months are on disk.
const day = fc.integer({min: 0, max: 150}).map(n => addDays('2025-01-01', n));
const edge = fc.oneof(
  day,
  day.map(d => dayIn(monthOf(d), 1)),
  day.map(d => dayIn(monthOf(d), 31)),
);
const period = fc
  .tuple(edge, edge)
  .map(ends => ({from: ends.sort()[0], to: ends[1]}));
const code = fc.constantFrom(...CODES);
const amount = fc.oneof(
  fc.constantFrom(100, 9_999_999_999),
  fc.integer({min: 1, max: 50_000}),
);
const anyLine = fc.tuple(code, code, amount).map(parts => line(...parts));
const anySlips = fc
  .array(
    fc.tuple(
      fc.constantFrom(...SLIP_TYPES),
      edge,
      fc.array(anyLine, {minLength: 1, maxLength: 4}),
    ),
    {maxLength: 60, size: 'max'},
  )
  .map(all => all.map(parts => slip(...parts)));

/** `lines` is every line with its slip's date, sorted without the app's help. */
const forAnyBooks = check =>
  fc.assert(
    fc.asyncProperty(anySlips, period, async (slips, chosen) => {
      const app = await startApp({seed: seedWith(slips)});
      const key = s =>
        `${s.date}${String(s.number).padStart(5)}${ORDER.indexOf(s.type)}`;
      const lines = [...slips]
        .sort((a, b) => (key(a) < key(b) ? -1 : 1))
        .flatMap(each => each.lines.map(l => ({...l, date: each.date})));
      const inside = lines.filter(
        l => l.date >= chosen.from && l.date <= chosen.to,
      );
      await check({
        read: job => app.dispatch(readBooks(job)),
        lines,
        inside,
        chosen,
      });
    }),
    {seed: 6, numRuns: 30},
  );

const total = lines => lines.reduce((n, l) => n + l.amount, 0);
const debits = (lines, ...codes) =>
  lines.filter(l => codes.map(account).includes(l.debitAccountId));
const credits = (lines, ...codes) =>
  lines.filter(l => codes.map(account).includes(l.creditAccountId));
const net = (lines, ...codes) =>
  total(debits(lines, ...codes)) - total(credits(lines, ...codes));

test('the journal holds each line of the period once, in order', () =>
  forAnyBooks(async ({read, inside, chosen}) => {
    const {entries} = await read(books => journal(books, chosen));
    expect(entries.map(entry => entry.line.id)).toEqual(inside.map(l => l.id));
  }));

test("a ledger's every balance is the opening balance plus all that came before", () =>
  forAnyBooks(async ({read, lines, inside, chosen}) => {
    const book = await read(books =>
      ledger(books, {accountId: account(111)}, chosen),
    );
    const touching = inside.filter(
      l => debits([l], 111).length || credits([l], 111).length,
    );
    expect({
      ...book,
      entries: book.entries.map(entry => entry.balance),
    }).toEqual({
      broughtForward:
        100_000 +
        net(
          lines.filter(l => l.date < chosen.from),
          111,
        ),
      entries: touching.map(
        l => 100_000 + net(lines.slice(0, lines.indexOf(l) + 1), 111),
      ),
      debits: total(debits(inside, 111)),
      credits: total(credits(inside, 111)),
      closing:
        100_000 +
        net(
          lines.filter(l => l.date <= chosen.to),
          111,
        ),
    });
  }));

test('revenue and expenses are net sums', () =>
  forAnyBooks(async ({read, inside, chosen}) => {
    const [revenue, expenses] = [
      0 - net(inside, 511),
      net(inside, ...EXPENSES),
    ];
    expect(await read(books => revenueAndExpense(books, chosen))).toMatchObject(
      {revenue, expenses, profit: revenue - expenses},
    );
  }));

test('the sales graphs add credits, and cash spending leaves out top-ups', () =>
  forAnyBooks(async ({read, lines, chosen}) => {
    const month = monthOf(chosen.from);
    const days = Array.from({length: daysIn(month)}, (_, n) =>
      lines.filter(l => l.date === dayIn(month, n + 1)),
    );
    expect(await read(books => daily(books, month))).toEqual({
      sales: days.map(own => total(credits(own, 511))),
      cashSpending: days
        .map(own => credits(own, 111, 112))
        .map(out => total(out) - total(debits(out, 111, 112))),
    });
    const year = await read(books => monthlySales(books, '2024-04'));
    expect([year.length, year[11].month]).toEqual([12, '2025-03']);
    for (const each of year) {
      expect(each.sales).toBe(
        total(
          credits(
            lines.filter(l => l.date.startsWith(each.month)),
            511,
          ),
        ),
      );
    }
  }));

test('the pie has the seven largest net expenses, and the rest as Other', () =>
  forAnyBooks(async ({read, inside, chosen}) => {
    const ranked = EXPENSES.map(each => ({
      code: each,
      amount: net(inside, each),
    }))
      .filter(row => row.amount > 0)
      .sort((a, b) => b.amount - a.amount || a.code - b.code);
    const {top, other} = await read(books => expenseComposition(books, chosen));
    expect(
      top.map(row => ({code: +row.account.code, amount: row.amount})),
    ).toEqual(ranked.slice(0, 7));
    expect(other).toBe(total(ranked.slice(7)));
  }));

test('whole months are read from their summaries, and only a cut month is loaded', async () => {
  const app = await startApp({
    seed: seedWith(
      ['01', '02', '03'].map(month =>
        slip('sales', `2020-${month}-10`, [line(111, 511, 500)]),
      ),
    ),
  });
  const revenue = async (from, to) =>
    (
      await app.dispatch(
        readBooks(books => revenueAndExpense(books, {from, to})),
      )
    ).revenue;
  expect(await revenue('2020-01-01', '2020-12-31')).toBe(1500);
  expect(
    ledger(app.books(), {accountId: account(111)}, monthPeriod('2027-01'))
      .closing,
  ).toBe(101_500);
  expect(app.books().months).toEqual({});
  expect(await revenue('2020-01-11', '2020-12-31')).toBe(1000);
  expect(Object.keys(app.books().months)).toEqual(['2020-01']);
});

test('a hidden account keeps its book, after the visible ones', () => {
  const {documents} = seedWith();
  const accounts = documents.accounts.map(each => ({
    ...each,
    hidden: each.code === '121',
  }));
  expect(
    ledgerAccounts({...documents, accounts}, 'bank').map(each => each.code),
  ).toEqual(['131', '121']);
});
