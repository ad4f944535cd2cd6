import {sampleBooks} from '~/support/books/sampleBooks';
import {replayDue, totalsOf} from '~/support/books/dueScore';
import {addDays, addMonths, dayIn, monthNumberOf} from '@/domain/calendar';
import {findDue, proposalOf, stillOffered} from '@/domain/copying/due';
import {setSkip} from '@/domain/copying/shortcuts';
import {finish} from '@/domain/copying/steps';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';

const AUTUMN = ['2026-10', '2026-11', '2026-12'];
const bank = (date, debit, amount, text, more?) =>
  slip('transfer', date, [line(debit, 121, amount, text)], more);
const rent = (month, day = 25) =>
  bank(dayIn(month, day), 737, 120_000, `${monthNumberOf(month)}月分 家賃`);
const booksOf = slips => {
  const {documents, months} = seedWith(slips);
  return {...documents, months};
};
const duesIn = (books, today = TODAY) =>
  stillOffered(books, finish(findDue(books, today)));
const cards = (books, today = TODAY) =>
  duesIn(books, today)
    .map(due => proposalOf(books, due))
    .map(({date, lines}) => `${date} ${lines[0].description}`);
const offers = (slips, today = TODAY) => cards(booksOf(slips), today);
/** Keeps every month in use, to its end. */
const takings = months =>
  months.flatMap(month =>
    [3, 9, 14, 20, 24, 31].map((day, at) =>
      slip('sales', dayIn(month, day), [
        line(111, 511, 40_000 + at + 10 * monthNumberOf(month), '店頭売上'),
      ]),
    ),
  );

test('a monthly slip is proposed on its usual day with this month’s words, nearest first', () => {
  const power = AUTUMN.map((month, at) =>
    bank(
      dayIn(month, [10, 12, 10][at]),
      732,
      9000 + at,
      `Electricity ${['Sept', 'October', 'Nov'][at]}`,
    ),
  );
  expect(
    offers([...AUTUMN.map(month => rent(month)), ...power, ...takings(AUTUMN)]),
  ).toEqual(['2027-01-10 Electricity Dec', '2027-01-25 1月分 家賃']);
});

test('a month-end slip is proposed at the month’s end', () => {
  const slips = ['2026-11', '2026-12', '2027-01'].map(month => rent(month, 31));
  expect(offers(slips, '2027-02-03')).toEqual(['2027-02-28 2月分 家賃']);
});

test('a debit that the New Year holiday pushed to the 4th is December’s', () => {
  const slips = [
    rent('2026-09', 31),
    rent('2026-10', 31),
    rent('2026-11', 31),
    bank('2027-01-04', 737, 120_000, '12月分 家賃'),
  ];
  expect(offers([...slips, ...takings(AUTUMN)])).toEqual([
    '2027-01-31 1月分 家賃',
  ]);
});

test.each([
  ['as proposed', rent('2027-01', 5)],
  ['at another amount', bank('2027-01-05', 737, 130_000, '１月分　家賃')],
  ['in fewer words', bank('2027-01-05', 737, 120_000, '家賃')],
  ['in other words', bank('2027-01-05', 737, 120_000, '店舗賃料')],
  [
    'in cash',
    slip('payment', '2027-01-05', [line(737, 111, 120_000, '1月分 家賃')]),
  ],
])('once entered %s, it is not offered again', (_, entered) => {
  expect(offers([...AUTUMN.map(month => rent(month)), entered])).toEqual([]);
});

test('another bill to the same account does not pass for it', () => {
  expect(
    offers([
      ...AUTUMN.map(month => rent(month)),
      bank('2027-01-05', 737, 8000, '貸会議室'),
    ]),
  ).toHaveLength(1);
});

test('look-alikes are told apart by room, day or amount', () => {
  const slips = AUTUMN.flatMap(month => [
    bank(`${month}-27`, 737, 70_000, '101号室'),
    bank(`${month}-27`, 737, 70_000, '102号室'),
    bank(`${month}-10`, 738, 9000, 'リース料'),
    bank(`${month}-20`, 738, 15_000, 'リース料'),
    ...[1, 2, 3, 4, 5, 6].map(n =>
      bank(`${month}-28`, 712, 200_000 + n, '給与'),
    ),
  ]);
  const entered = [
    bank('2027-01-05', 737, 70_000, '101号室'),
    bank('2027-01-06', 738, 9000, 'リース料'),
    bank('2027-01-06', 712, 200_003, '給与'),
  ];
  expect(offers([...slips, ...entered])).toEqual([
    '2027-01-20 リース料',
    '2027-01-27 102号室',
    ...Array(5).fill('2027-01-28 給与'),
  ]);
});

test('last month’s invoice number is left out, and a contract’s number kept', () => {
  const slips = AUTUMN.map((month, at) =>
    bank(`${month}-15`, 738, 9000, `請求書No.${40 + at} 契約#77`),
  );
  expect(offers(slips)).toEqual(['2027-01-15 請求書 契約#77']);
});

test('fuel, a chance pair and a run that ended are not offered', () => {
  const fuel = Array.from({length: 13}, (_, week) =>
    slip('payment', addDays('2026-10-02', week * 7), [
      line(736, 111, 4000 + week, 'ガソリン代'),
    ]),
  );
  const pair = [
    bank('2026-11-12', 728, 800, '電池'),
    bank('2026-12-13', 728, 450, '電池'),
  ];
  const ended = ['2026-08', '2026-09', '2026-10'].map(month => rent(month));
  expect(offers([...fuel, ...pair, ...ended, ...takings(AUTUMN)])).toEqual([]);
});

test('two months are enough in new books, or for a fixed amount', () => {
  const water = [
    bank('2026-11-12', 732, 3100, '水道代'),
    bank('2026-12-14', 732, 2900, '水道代'),
  ];
  expect(offers(water)).toEqual(['2027-01-14 水道代']);
  expect(
    offers([rent('2026-11'), rent('2026-12'), ...takings(AUTUMN)]),
  ).toHaveLength(1);
});

test('a bookkeeper who is behind with last month is still offered this one', () => {
  const slips = ['2026-09', '2026-10', '2026-11'].map(month => rent(month));
  expect(offers([...slips, bank('2026-12-08', 728, 500, '電池')])).toEqual([
    '2027-01-25 1月分 家賃',
  ]);
});

test('a skip lasts a month or for good, and a draft stands in for its card', () => {
  const books = booksOf([
    ...AUTUMN.map(month => rent(month)),
    ...takings([...AUTUMN, '2027-01']),
  ]);
  const [due] = duesIn(books);
  const skipped = month => ({
    ...books,
    ...setSkip(books, {series: due.id, month, wording: ''}, true),
  });
  expect(cards(skipped('2027-01'))).toEqual([]);
  expect(cards(skipped('2027-01'), '2027-02-01')).toEqual([
    '2027-02-25 2月分 家賃',
  ]);
  expect(
    cards(
      {
        ...skipped('2027-01'),
        ...setSkip(
          skipped('2027-01'),
          {series: due.id, month: null, wording: ''},
          true,
        ),
      },
      '2027-02-01',
    ),
  ).toEqual([]);
  expect(cards({...books, drafts: [proposalOf(books, due)]})).toEqual([]);
});

test.each([
  ['a busy company', () => sampleBooks(1).months],
  [
    'a small café',
    () => {
      const year = Array.from({length: 12}, (_, at) =>
        addMonths('2026-01', at),
      );
      return seedWith([
        ...takings(year),
        ...year.flatMap((month, at) => [
          rent(month),
          bank(
            dayIn(month, 10 + (at % 3)),
            732,
            18_000 + at * 310,
            `電気代 ${monthNumberOf(addMonths(month, -1))}月分`,
          ),
          bank(
            dayIn(month, 25 - (at % 3)),
            712,
            160_000 + at * 950,
            'アルバイト給与',
          ),
          ...(at % 2 ? [bank(dayIn(month, 16), 732, 7000 + at, '水道代')] : []),
          ...(at < 7
            ? [bank(dayIn(month, 5), 738, 11_000, '製氷機リース')]
            : []),
          ...[2, 12, 21]
            .slice(at % 2)
            .map(day =>
              bank(
                dayIn(month, day + (at % 5)),
                612,
                30_000 + at * day,
                'コーヒー豆',
              ),
            ),
        ]),
      ]).months;
    },
  ],
])(
  'replaying %s, nine offers in ten are entered and nine regulars in ten offered',
  (_, months) => {
    const {offered, entered, regular, regularOffered} = totalsOf(
      replayDue(months()),
    );
    expect(entered / offered).toBeGreaterThanOrEqual(0.9);
    expect(regularOffered / regular).toBeGreaterThanOrEqual(0.9);
  },
);
