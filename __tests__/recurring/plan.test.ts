import {endingFrom} from '@/domain/recurring/editing';
import {
  nextMonthAt,
  parseDayOfMonth,
  periodsDroppedBy,
  planOf,
  seriesFrom,
  standingOf,
  withPlan,
} from '@/domain/recurring/plan';
import {bank, booksWith, rent, rents} from './support';

const plan = (books, series, part = {}) =>
  books.decide(series, () =>
    withPlan(
      books.books,
      series,
      {...planOf(series, books.today), ...part},
      books.today,
    ),
  );

function repeating(slip, partOf = _series => ({})) {
  const series = seriesFrom(slip);
  return plan(booksWith([slip]), series, partOf(series));
}

test.each([
  ['2026-12', ['2027-01-25 1月分 家賃']],
  ['2026-08', ['2027-01-25 1月分 家賃']],
  ['2027-01', []],
])(
  '“Repeat this” on the slip of %s is due from this month on, and only once',
  (month, cards) => {
    const books = repeating(rent(month));
    expect(books.cards()).toEqual(cards);
    books.add(...['2027-02', '2027-03', '2027-04'].map(each => rent(each)));
    expect(books.on('2027-05-01').series()).toHaveLength(1);
  },
);

test('a number counts up only when the user says so', () => {
  const source = bank('2026-10-15', 737, 9000, '第2駐車場 第3期');
  const quarterly = counters => series => ({
    interval: 3,
    nextMonth: nextMonthAt(series, 3, '2027-01-06'),
    counters,
  });
  expect(repeating(source, quarterly([])).cards()).toEqual([
    '2027-01-15 第2駐車場 第3期',
  ]);
  const books = repeating(source, quarterly(['第#期']));
  expect(books.cards()).toEqual(['2027-01-15 第2駐車場 第4期']);
  books.add(bank('2027-02-03', 737, 9000, '第2駐車場 第4期'));
  expect(books.on('2027-04-01').cards()).toEqual([
    '2027-04-15 第2駐車場 第5期',
  ]);
});

test('a count that looks like a date counts too, and ends', () => {
  const books = repeating(bank('2026-12-15', 738, 9000, '分割 11/12'), () => ({
    counters: ['#/'],
  }));
  expect(books.on('2027-02-01').cards()).toEqual([
    '2027-01-15 分割 12/12 late',
  ]);
});

test('new words, amount and day hold from the next period, and the entered ones stay entered', () => {
  const books = booksWith(rents()).add(rent('2027-01'));
  plan(books, books.series()[0], {
    descriptions: {0: '店舗賃料 2月分'},
    amounts: {0: '13万'},
    timing: {day: 31, onHoliday: 'earlier'},
  });
  expect(books.cards()).toEqual([]);
  expect(books.on('2027-03-01').cards()).toEqual([
    '2027-02-26 店舗賃料 2月分 late',
    '2027-03-31 店舗賃料 3月分',
  ]);
  expect(books.proposal(books.dues()[1]).lines[0].amount).toBe('130,000');
});

test('a plan names what it would take off the list, and refuses a bad amount', () => {
  const books = booksWith(rents()).on('2027-02-03');
  const [series] = books.series();
  const same = planOf(series, books.today);
  expect(periodsDroppedBy(series, same, books.today)).toEqual([]);
  expect(
    periodsDroppedBy(series, {...same, nextMonth: '2027-02'}, books.today),
  ).toMatchObject([{month: '2027-01'}]);
  expect(() => plan(books, series, {amounts: {0: '0'}})).toThrow(
    /amountTooSmall/,
  );
});

test('one that was ended is taken up again without the months between', () => {
  const books = booksWith(rents());
  books.decide(books.dues()[0], endingFrom('2027-01')).on('2027-03-02');
  const [series] = books.series();
  expect(standingOf(series, books.today)).toBe('ended');
  expect(plan(books, series).cards()).toEqual(['2027-03-25 3月分 家賃']);
});

test('a day of the month is read as people type it', () => {
  expect(
    ['２５', ' 5日', '月末', '0', '32', ''].map(
      text => parseDayOfMonth(text).value,
    ),
  ).toEqual([25, 5, 31, undefined, undefined, undefined]);
});
