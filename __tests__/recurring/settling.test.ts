import fc from 'fast-check';
import {addMonths} from '@/domain/calendar';
import {reversalOf} from '@/domain/copying/copies';
import {
  accepting,
  endingFrom,
  rejecting,
  skipping,
} from '@/domain/recurring/editing';
import {draftFor} from '@/domain/recurring/schedule';
import {line, slip, TODAY} from '~/support/books/seeds';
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

const RENT = '2027-01-25 1月分 家賃';

test.each([
  ['as proposed', rent('2027-01', 5)],
  ['at another amount', bank('2027-01-05', 737, 130_000, '１月分　家賃')],
  [
    'in cash',
    slip('payment', '2027-01-05', [line(737, 111, 120_000, '1月分 家賃')]),
  ],
  ['in December', bank('2026-12-28', 737, 120_000, '1月分 家賃')],
  ['in February', bank('2027-02-01', 737, 120_000, '1月分 家賃')],
])('typed by hand %s, it is entered', (_, typed) => {
  expect(booksWith(rents()).add(typed).periods()).toMatchObject([
    {state: 'entered', slip: typed},
  ]);
});

test('next month’s, paid early, is not this month’s even before it has been learned', () => {
  expect(
    offers([...rents(), bank('2026-12-28', 737, 120_000, '1月分 家賃')]),
  ).toEqual([]);
});

test.each([
  ['in fewer words', bank('2027-01-05', 737, 120_000, '家賃')],
  ['in other words', bank('2027-01-05', 737, 120_000, '店舗賃料')],
  ['with last month’s words', bank('2027-01-05', 737, 120_000, '12月分 家賃')],
])('typed by hand %s, the card asks, and either answer stands', (_, typed) => {
  const [yes, no] = [accepting, rejecting].map(answer => {
    const books = booksWith(rents()).add(typed);
    expect(books.cards()).toEqual([`${RENT} ?`]);
    const [due] = books.dues();
    return books.decide(due, answer(due, typed));
  });
  expect(yes.periods()).toMatchObject([{state: 'entered', slip: typed}]);
  expect(no.cards()).toEqual([RENT]);
});

describe('an unpaid bill stays on the list', () => {
  test.each([
    ['第1駐車場', '第2駐車場'],
    ['電話 03-1111-2222', '電話 03-2222-1111'],
    ['101号室', '102号室'],
    ['契約#77', '契約#78'],
  ])('%s, when %s is saved from its card or typed', (first, second) => {
    const slips = [first, second].flatMap(text =>
      monthly(27, 737, 11_000, text),
    );
    const books = booksWith(slips);
    books.save(
      books.proposal(
        books
          .dues()
          .find(due => due.example.slip.lines[0].description === second),
      ),
    );
    expect(books.cards()).toEqual([`2027-01-27 ${first}`]);
    expect(offers([...slips, bank(TODAY, 737, 11_000, second)])).toEqual([
      `2027-01-27 ${first}`,
    ]);
  });

  test.each([
    ['stamps', 5500, '切手', ''],
    ['stamps for the same amount', 6200, '切手', ' ?'],
    ['a correction of last month’s bill', 300, '12月分 電話代 訂正', ''],
    ['last month’s bill again', 6100, '12月分 電話代', ' ?'],
  ])('the phone bill, beside %s', (_, amount, text, asks) => {
    const bills = AUTUMN.map((month, at) =>
      bank(`${month}-22`, 727, 6000 + at * 100, `${month.slice(5)}月分 電話代`),
    );
    expect(offers([...bills, bank('2027-01-05', 727, amount, text)])).toEqual([
      `2027-01-22 1月分 電話代${asks}`,
    ]);
  });

  test('one employee’s pay, beside a new one’s', () => {
    const slips = [
      ...monthly(22, 712, 200_000, '給与 山田'),
      bank(TODAY, 712, 190_000, '給与 佐藤'),
    ];
    expect(offers(slips)).toEqual(['2027-01-22 給与 山田']);
  });

  test('look-alikes, told apart by day or amount', () => {
    const slips = [
      ...monthly(8, 738, 9000, 'リース料'),
      ...monthly(22, 738, 15_000, 'リース料'),
      ...[1, 2, 3, 4, 5, 6].flatMap(n => monthly(27, 712, 200_000 + n, '給与')),
    ];
    const books = booksWith(slips).add(
      bank(TODAY, 738, 9000, 'リース料'),
      bank(TODAY, 712, 200_003, '給与'),
    );
    expect(books.cards()).toEqual([
      '2027-01-22 リース料',
      ...Array(5).fill('2027-01-27 給与'),
    ]);
    expect(books.add(bank(TODAY, 712, 180_000, '給与')).dues()).toHaveLength(6);
  });

  test('into later months, marked late', () => {
    expect(booksWith(rents()).on('2027-03-02').cards()).toEqual([
      `${RENT} late`,
      '2027-02-25 2月分 家賃 late',
      '2027-03-25 3月分 家賃',
    ]);
  });
});

test.each(['2027-02-01', '2026-12-28'])(
  'saved from its card with the date %s and other words, it settles January alone',
  date => {
    const books = booksWith(monthly(25, 737, 120_000, '家賃'));
    const draft = books.proposal(books.dues()[0]);
    books.save({
      ...draft,
      date,
      lines: [{...draft.lines[0], description: '店舗賃料'}],
    });
    expect(books.cards()).toEqual([]);
    expect(books.on('2027-02-02').cards()).toEqual(['2027-02-25 店舗賃料']);
  },
);

test('a slip between a late period and the next is asked about, the late one first', () => {
  const books = booksWith(monthly(22, 737, 120_000, '家賃')).on('2027-02-05');
  const typed = bank('2027-02-05', 737, 120_000, '家賃');
  expect(books.add(typed).cards()).toEqual([
    '2027-01-22 家賃 late ?',
    '2027-02-22 家賃',
  ]);
  const [late] = books.dues();
  expect(books.decide(late, rejecting(late, typed)).cards()).toEqual([
    '2027-01-22 家賃 late',
    '2027-02-22 家賃 ?',
  ]);
});

test.each([
  ['deleted', (books, saved) => books.remove(saved)],
  [
    'reversed',
    (books, saved) => books.save(reversalOf(books.books, saved, TODAY, '取消')),
  ],
  [
    'said not to be it',
    (books, saved) =>
      books.decide(books.periods()[0], rejecting(books.periods()[0], saved)),
  ],
])(
  'when its slip is %s it is due again, and can be entered anew',
  (_, undo) => {
    const books = booksWith(rents());
    undo(books, books.save(books.proposal(books.dues()[0])));
    expect(books.cards()).toEqual([RENT]);
    books.save(books.proposal(books.dues()[0]));
    expect(books.cards()).toEqual([]);
  },
);

test('deleting a slip that it was learned from makes that month late', () => {
  const slips = rents();
  expect(booksWith(slips).remove(slips[2]).cards()).toEqual([
    '2026-12-25 12月分 家賃 late',
    RENT,
  ]);
});

test('a skip is for one period, an end for all later ones, and a draft is found from its card', () => {
  const books = booksWith(rents());
  const [due] = books.dues();
  const draft = books.proposal(due);
  expect(draftFor([{...draft, date: '2027-02-01'}], due).id).toBe(draft.id);
  expect(books.decide(due, skipping(due, true)).cards()).toEqual([]);
  expect(books.on('2027-02-01').cards()).toEqual(['2027-02-25 2月分 家賃']);
  expect(books.decide(due, endingFrom('2027-02')).cards()).toEqual([]);
  books.add(...['2027-02', '2027-03', '2027-04'].map(month => rent(month)));
  expect(books.on('2027-05-01').cards()).toEqual([]);
});

test('one that was only learned pauses after two missed periods, which stay, and wakes with its next slip', () => {
  const books = booksWith(rents()).add(...takings(['2027-01', '2027-02']));
  const late = [`${RENT} late`, '2027-02-25 2月分 家賃 late'];
  expect(books.on('2027-03-01').cards()).toEqual(late);
  expect(books.add(rent('2027-03')).on('2027-04-01').cards()).toEqual([
    ...late,
    '2027-04-25 4月分 家賃',
  ]);
});

test('whatever else is saved, a bill is on the list exactly until its own slip is', () => {
  const BILLS = [
    '第1駐車場',
    '第2駐車場',
    '電話 090-1111-2222',
    '電話 090-1111-3333',
    '給与 山田',
  ];
  const OTHERS = ['第3駐車場', '切手', '電話', '給与 佐藤', ''];
  const step = fc.record({
    kind: fc.constantFrom('card', 'card', 'other', 'delete', 'month'),
    pick: fc.nat(20),
    date: fc.constantFrom(
      '2026-12-28',
      '2027-01-06',
      '2027-01-22',
      '2027-02-01',
    ),
  });
  fc.assert(
    fc.property(fc.array(step, {maxLength: 12}), steps => {
      const books = booksWith(
        BILLS.flatMap(text => monthly(22, 737, 11_000, text)),
      );
      const nameOf = due =>
        `${due.month} ${due.example.slip.lines[0].description}`;
      const unpaid = new Set(BILLS.map(text => `2027-01 ${text}`));
      const paid = [];
      for (const {kind, pick, date} of steps) {
        const dues = books.dues();
        if (kind === 'card' && dues.length) {
          const due = dues[pick % dues.length];
          paid.push([nameOf(due), books.save({...books.proposal(due), date})]);
          unpaid.delete(nameOf(due));
        } else if (kind === 'other') {
          books.add(bank(date, 737, 11_000, OTHERS[pick % OTHERS.length]));
        } else if (kind === 'delete' && paid.length) {
          const [[name, saved]] = paid.splice(pick % paid.length, 1);
          books.remove(saved);
          unpaid.add(name);
        } else if (kind === 'month' && books.today < '2027-02') {
          const month = addMonths(books.today, 1);
          books.on(`${month}-02`);
          BILLS.forEach(text => unpaid.add(`${month} ${text}`));
        }
        const listed = books
          .dues()
          .filter(due => BILLS.includes(due.example.slip.lines[0].description));
        expect(listed.map(nameOf).sort()).toEqual([...unpaid].sort());
      }
    }),
    {seed: 16, numRuns: 60},
  );
});
