import {rowsOf} from '@/domain/reports/report';
import {findRow} from '@/domain/reports/rowSource';
import {ROWS_ON_SCREEN, screenHtml} from '@/services/reports/screenHtml';
import {darkTheme} from '@/theme/theme';
import {account, line, slip} from '~/support/books/seeds';
import {CASH_BOOK, JANUARY, reportOn} from './support';

const slips = () => [
  slip('payment', '2026-12-31', [line(728, 111, 1000)]),
  slip('payment', '2027-01-05', [
    line(728, 111, 3000, 'Paper'),
    line(725, 111, 1080, 'Lunch', {taxCategory: 'reduced8'}),
  ]),
  slip('sales', '2027-01-05', [line(111, 511, 50_000, 'Counter')]),
  slip('transfer', '2027-01-06', [line(737, 121, 70_000, 'Rent')]),
];
const cellsOf = report => rowsOf(report.table).map(row => row.cells.join('|'));

test('the cash book', async () => {
  const {report} = await reportOn(slips(), CASH_BOOK);
  expect(report).toMatchObject({
    title: 'Cash book (Cash)',
    period: '1 Jan 2027 – 31 Jan 2027',
    notes: ['※ Reduced tax rate'],
  });
  expect(cellsOf(report)).toEqual([
    '|||Brought forward|||99,000',
    '2027/01/05|Sales 1|Sales|Counter|50,000||149,000',
    '2027/01/05|Payment 2|Supplies|Paper||3,000|146,000',
    '2027/01/05|Payment 2|Meeting Expenses|※ Lunch||1,080|144,920',
    '|||Total|50,000|4,080|',
    '|||Closing balance|||144,920',
  ]);
});

test('the journal list shows tax, and the journal book an amount on each side', async () => {
  const list = await reportOn(
    slips(),
    {kind: 'journalList', period: JANUARY},
    'ja',
  );
  expect(cellsOf(list.report)[2]).toBe(
    '2027/01/05|出金 2|会議費|現金|※ Lunch|軽減8%|80|1,080',
  );
  expect(list.report.headline.map(each => each.value)).toEqual([
    '3',
    '¥124,080',
  ]);
  const book = await reportOn(
    slips(),
    {kind: 'journalBook', period: JANUARY},
    'ja',
  );
  expect(cellsOf(book.report).slice(3)).toEqual([
    '2027/01/06|振替 1|地代家賃|70,000|普通預金|70,000|Rent',
    '合計|||124,080||124,080|',
  ]);
});

test('the revenue-and-expense table is labelled approximate', async () => {
  const {report} = await reportOn(
    slips(),
    {kind: 'revenueAndExpense', period: JANUARY},
    'ja',
  );
  expect(report.title).toBe('収支表（概算）');
  expect(cellsOf(report)).toEqual([
    '511|売上高|50,000',
    '|収益合計|50,000',
    '725|会議費|1,080',
    '728|消耗品費|3,000',
    '737|地代家賃|70,000',
    '|費用合計|74,080',
    '|概算利益|-24,080',
  ]);
});

test('the pie has Other only when an eighth account has an amount', async () => {
  const spent = [612, 712, 722, 724, 725, 726, 727, 728].map(code =>
    slip('payment', '2027-01-05', [line(code, 111, 100)]),
  );
  const pie = async count =>
    cellsOf(
      (
        await reportOn(spent.slice(0, count), {
          kind: 'expenseComposition',
          period: JANUARY,
        })
      ).report,
    );
  expect((await pie(8)).slice(7)).toEqual(['8. Other|100|12.5%', 'Total|800|']);
  expect((await pie(7)).slice(7)).toEqual(['Total|700|']);
});

test('a long book reaches the screen in stretches that miss no row, with text kept as text', async () => {
  const many = Array.from({length: ROWS_ON_SCREEN + 20}, () =>
    slip('payment', '2027-01-05', [line(728, 111, 1, '<b>A&B</b>')]),
  );
  const {report} = await reportOn(many, CASH_BOOK);
  const pages = [0, ROWS_ON_SCREEN].map(from =>
    screenHtml(report, darkTheme.colors, {from}),
  );
  expect(
    pages.map(html => html.split('<td>&#60;b>A&#38;B&#60;/b></td>').length - 1),
  ).toEqual([ROWS_ON_SCREEN - 1, 21]);
  expect(pages[1]).toContain('Closing balance');
});

test.each([
  ['2027-01-01', '2027-01-31', '前月繰越', '次月繰越'],
  ['2026-04-01', '2026-04-30', '前月繰越', '次月繰越'],
  ['2026-04-01', '2026-09-30', '前期繰越', '次月繰越'],
  ['2026-04-01', '2027-03-31', '前期繰越', '次期繰越'],
  ['2026-12-21', '2027-01-20', '前日繰越', '翌日繰越'],
])('a ledger from %s to %s runs from %s to %s', async (from, to, ...terms) => {
  const {report} = await reportOn([], {...CASH_BOOK, period: {from, to}}, 'ja');
  const [first, , last] = rowsOf(report.table);
  expect([first.cells[3], last.cells[3]]).toEqual(terms);
});

test('the journal list’s tax adds up to the slip’s, rounded once', async () => {
  const lines = [1, 2, 3].map(() => line(728, 111, 505));
  const {report} = await reportOn([slip('payment', '2027-01-05', lines)], {
    kind: 'journalList',
    period: JANUARY,
  });
  expect(rowsOf(report.table, 0, 3).map(row => row.cells[6])).toEqual([
    '45',
    '46',
    '46',
  ]);
});

test.each([CASH_BOOK, {kind: 'journalList'}, {kind: 'journalBook'}])(
  'the $kind marks a line without an invoice with the share of its date',
  async request => {
    const bought = (date, more) =>
      slip('payment', date, [
        line(728, 111, 1100, 'Eggs', {noInvoice: true, ...more}),
      ]);
    const {report} = await reportOn(
      [bought('2026-09-30'), bought('2026-10-01', {taxCategory: 'reduced8'})],
      {...request, period: {from: '2026-09-01', to: '2026-10-31'}},
    );
    expect(cellsOf(report).join()).toMatch(/\|☆80% Eggs.*\|※ ☆70% Eggs/);
    expect(report.notes).toEqual([
      '※ Reduced tax rate',
      expect.stringMatching(/^☆80% No qualified invoice.* 80% of the tax/),
      expect.stringMatching(/^☆70% No qualified invoice.* 70% of the tax/),
    ]);
  },
);

test.each([
  [400_000, [], '¥100 + stock-taking ¥0 + accounts below zero ¥0 = ¥100,'],
  [
    300_000,
    [line(111, 725, 30)],
    '¥100 + stock-taking ¥100,000 + accounts below zero -¥30 = ¥100,070,',
  ],
])(
  'stock-taking stays out of the pie, and a line ties it to the table',
  async (closing, more, tie) => {
    const {report} = await reportOn(
      [
        slip('transfer', '2027-01-05', [
          line(611, 161, 400_000),
          line(161, 613, closing),
          line(728, 111, 100),
          ...more,
        ]),
      ],
      {kind: 'expenseComposition', period: JANUARY},
    );
    expect(cellsOf(report)).toEqual(['1. Supplies|100|100.0%', 'Total|100|']);
    expect(report.notes[1]).toContain(tie);
  },
);

test('a row is found again after its slip has moved, lost the line or gone', async () => {
  const [, payment, ...others] = slips();
  const opened = {slip: payment, line: payment.lines[1]};
  const rowIn = async all =>
    findRow((await reportOn(all, CASH_BOOK)).report.table, opened);
  expect(await rowIn([{...payment, date: '2027-01-01'}, ...others])).toBe(2);
  expect(await rowIn([{...payment, date: '2027-01-09'}, ...others])).toBe(3);
  expect(await rowIn([{...payment, lines: [payment.lines[0]]}])).toBe(1);
  expect(await rowIn(others)).toBeUndefined();
});

test('what is owed reads as a positive balance', async () => {
  const {report} = await reportOn(
    [
      slip('purchase', '2027-01-05', [line(612, 311, 5000, 'Beans')]),
      slip('transfer', '2027-01-06', [line(311, 121, 2000)]),
    ],
    {kind: 'ledger', accountId: account(311), period: JANUARY},
  );
  expect(report.title).toBe('Ledger (Accounts Payable)');
  expect(cellsOf(report).slice(1, 3)).toEqual([
    '2027/01/05|Purchase 1|Purchases|Beans||5,000|5,000',
    '2027/01/06|Transfer 1|Ordinary Deposit||2,000||3,000',
  ]);
});
