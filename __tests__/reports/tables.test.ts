import {rowsOf} from '@/domain/reports/report';
import {ROWS_ON_SCREEN, screenHtml} from '@/services/reports/screenHtml';
import {darkTheme} from '@/theme/theme';
import {line, slip} from '~/support/books/seeds';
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
    notes: ['※ Reduced tax rate (8%)'],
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
    screenHtml(report, darkTheme.colors, from),
  );
  expect(
    pages.map(
      html => html.split('<td>&#60;b&#62;A&#38;B&#60;/b&#62;</td>').length - 1,
    ),
  ).toEqual([ROWS_ON_SCREEN - 1, 21]);
  expect(pages[1]).toContain('Closing balance');
});
