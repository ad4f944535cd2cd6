import {sampleBooks} from '~/support/books/sampleBooks';
import {replayDue, totalsOf} from '~/support/books/dueScore';
import {addDays, addMonths, dayIn, monthNumberOf} from '@/domain/calendar';
import {repeatKey} from '@/domain/copying/repeatKey';
import {line, seedWith, slip} from '~/support/books/seeds';
import {
  AUTUMN,
  bank,
  booksWith,
  monthly,
  offers,
  rent,
  rents,
  takings,
} from './support';

test('a monthly slip is proposed on its usual day with this month’s words', () => {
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
    bank('2026-11-02', 737, 120_000, '10月分 家賃'),
    rent('2026-11', 31),
    bank('2027-01-04', 737, 120_000, '12月分 家賃'),
  ];
  expect(offers([...slips, ...takings(AUTUMN)])).toEqual([
    '2027-02-01 1月分 家賃',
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
    bank('2026-12-15', 732, 2900, '水道代'),
  ];
  expect(offers(water)).toEqual(['2027-01-15 水道代']);
  expect(
    offers([rent('2026-11'), rent('2026-12'), ...takings(AUTUMN)]),
  ).toHaveLength(1);
});

test('a bookkeeper who is behind with last month is still offered this one', () => {
  const slips = ['2026-09', '2026-10', '2026-11'].map(month => rent(month));
  expect(offers([...slips, bank('2026-12-08', 728, 500, '電池')])).toEqual([
    '2026-12-25 12月分 家賃 late',
    '2027-01-25 1月分 家賃',
  ]);
});

test.each([
  ['every second month', ['2026-07', '2026-09', '2026-11'], 1],
  ['every quarter', ['2026-04', '2026-07', '2026-10'], 1],
  ['every half-year', ['2025-07', '2026-01', '2026-07'], 1],
  ['every half-year, after two of one amount', ['2026-01', '2026-07'], 0],
  ['every year', ['2025-01', '2026-01'], 1],
])('it learns %s, and offers nothing in between', (_, months, rise) => {
  const slips = months.map((month, at) =>
    bank(`${month}-18`, 732, 7000 + rise * 350 * at, '水道代'),
  );
  const books = booksWith(slips);
  expect(books.cards()).toEqual(['2027-01-18 水道代']);
  books.save(books.proposal(books.dues()[0]));
  expect(books.on('2027-02-01').cards()).toEqual([]);
});

test.each([
  [
    ['借入返済 第10回', '借入返済 第11回', '借入返済 第12回'],
    '借入返済 第13回',
  ],
  [['リース 10/60', 'リース 11/60', 'リース 12/60'], 'リース 13/60'],
  [['リース 11/24', 'リース 12/24', 'リース 13/24'], 'リース 14/24'],
  [['住民税 第１期', '住民税 第２期', '住民税 第３期'], '住民税 第４期'],
  [['Loan 07 of 36', 'Loan 08 of 36', 'Loan 09 of 36'], 'Loan 10 of 36'],
  [
    [
      '10月分 第2駐車場 第4回',
      '11月分 第2駐車場 第5回',
      '12月分 第2駐車場 第6回',
    ],
    '1月分 第2駐車場 第7回',
  ],
  [['リース 10', 'リース 11', 'リース 12'], 'リース 1'],
  [['リース 20', 'リース 21', 'リース 22'], 'リース 23'],
  [['第2駐車場', '第2駐車場', '第2駐車場'], '第2駐車場'],
  [
    ['第12回 理事会費', '第12回 理事会費', '第12回 理事会費'],
    '第12回 理事会費',
  ],
  [['10/20 締め分', '11/20 締め分', '12/20 締め分'], '1/20 締め分'],
])('after %j comes %s', (texts, next) => {
  const slips = AUTUMN.map((month, at) =>
    bank(`${month}-22`, 738, 9000, texts[at]),
  );
  expect(offers(slips)).toEqual([`2027-01-22 ${next}`]);
});

test.each(['N/60', '第N回/全60回', '第N回（全60回）', 'N of 60'])(
  'リース %s ends at 60',
  pattern => {
    const text = n => `リース ${pattern.replace('N', n)}`;
    const books = booksWith(
      AUTUMN.map((month, at) => bank(`${month}-22`, 738, 9000, text(57 + at))),
    );
    expect(books.cards()).toEqual([`2027-01-22 ${text(60)}`]);
    expect(books.on('2027-02-01').cards()).toEqual([
      `2027-01-22 ${text(60)} late`,
    ]);
    books.save(books.proposal(books.dues()[0]));
    expect(books.cards()).toEqual([]);
  },
);

describe('a debit that falls on a bank holiday', () => {
  const on = (days, today) =>
    booksWith(
      days.map(day => bank(day, 738, 9000, 'リース料')),
      today,
    ).cards();

  test('moves later if it has before', () => {
    const days = ['2026-11-27', '2026-12-28', '2027-01-27'];
    expect(on(days, '2027-02-01')).toEqual(['2027-03-01 リース料']);
  });

  test('moves earlier if it has before, past a public holiday', () => {
    const days = ['2026-10-09', '2026-11-11', '2026-12-11'];
    expect(on(days, '2027-01-06')).toEqual(['2027-01-08 リース料']);
  });

  test('moves past the New Year, and is not late until then', () => {
    const days = ['2026-08-31', '2026-09-30', '2026-11-02', '2026-11-30'];
    expect(on(days, '2026-12-10')).toEqual(['2027-01-04 リース料']);
    expect(on(days, '2027-01-02')).toEqual([
      '2027-01-04 リース料',
      '2027-02-01 リース料',
    ]);
  });

  test('is due in December when 1 January moves back', () => {
    const days = ['2026-09-01', '2026-10-01', '2026-10-30', '2026-12-01'];
    expect(on(days, '2026-12-10')).toEqual(['2026-12-30 リース料']);
  });

  test('stays where it has never moved', () => {
    expect(
      on(['2026-10-10', '2026-11-10', '2026-12-10'], '2027-01-06'),
    ).toEqual(['2027-01-10 リース料']);
  });
});

describe('the skips that 0.1.0 stored', () => {
  const skipping = (slips, ...skips) =>
    booksWith(slips, undefined, {
      shortcuts: {
        favourites: [],
        skips: skips.map(([place, month]) => ({
          series: `${place} ${repeatKey(slips[0])}`,
          month,
          wording: '',
        })),
      },
    });

  test('are filed under the key that 0.1.0 made', () => {
    const [{debitAccountId, creditAccountId}] = rent('2026-12').lines;
    expect(repeatKey(rent('2026-12'))).toBe(
      `${debitAccountId}/${creditAccountId} 月分家賃`,
    );
  });

  test('last for their month', () => {
    const books = skipping(rents(), [0, '2027-01']);
    expect(books.periods().map(due => due.state)).toEqual(['skipped']);
    expect(books.on('2027-02-01').cards()).toEqual(['2027-02-25 2月分 家賃']);
    expect(books.books.shortcuts.skips).toEqual([]);
  });

  test('or for good', () => {
    expect(skipping(rents(), [0, null]).on('2027-02-01').cards()).toEqual([]);
  });

  test('leave no month late', () => {
    const slips = [rent('2026-09'), rent('2026-10'), ...takings(AUTUMN)];
    expect(skipping(slips, [0, '2026-11'], [0, '2026-12']).cards()).toEqual([
      '2027-01-25 1月分 家賃',
    ]);
  });

  test.each([1, 15_000])('find their own among look-alikes, by %i', place => {
    const slips = [
      ...monthly(8, 738, 9000, 'リース料'),
      ...monthly(22, 738, 15_000, 'リース料'),
    ];
    expect(skipping(slips, [place, null]).cards()).toEqual([
      '2027-01-08 リース料',
    ]);
  });
});

describe('from the old books', () => {
  const old = months => months.map(month => ({...rent(month), old: true}));

  test('what came after their end is not late', () => {
    expect(offers(old(['2026-01', '2026-02', '2026-03']))).toEqual([
      '2027-01-25 1月分 家賃',
    ]);
  });

  test('nothing is left once they are removed', () => {
    const slips = old(AUTUMN);
    const books = booksWith(slips);
    expect(books.cards()).toHaveLength(1);
    expect(books.remove(...slips).series()).toEqual([]);
  });
});

test.each([
  ['a busy company', () => sampleBooks(1)],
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
      ]);
    },
  ],
])(
  'replaying %s, nine offers in ten are entered, nine regulars in ten offered, and no bill dropped',
  (_, seed) => {
    const {documents, months} = seed();
    const {offered, entered, regular, regularOffered, dropped} = totalsOf(
      replayDue(documents, months),
    );
    expect(dropped).toBe(0);
    expect(entered / offered).toBeGreaterThanOrEqual(0.9);
    expect(regularOffered / regular).toBeGreaterThanOrEqual(0.9);
  },
);

test('pay is learned although January’s was paid on 28 December', () => {
  const pay = (date, month) =>
    bank(date, 712, 200_000, `${month}月分 給与 山田`);
  const books = booksWith([
    ...AUTUMN.map((month, at) => pay(`${month}-25`, 10 + at)),
    pay('2026-12-28', 1),
  ]);
  expect(books.cards()).toEqual([]);
  expect(books.on('2027-02-01').cards()).toEqual([
    '2027-02-25 2月分 給与 山田',
  ]);
});
