import {newAccount, newSubAccount} from '@/domain/chart/editing';
import {copyOf, draftOf, draftTotal} from '@/domain/slips/draft';
import {draftProblems} from '@/domain/slips/draftCheck';
import {taxCategoryOf} from '@/domain/slips/lineTax';
import {waysToPay} from '@/domain/slips/paidFrom';
import {account, line, seedWith, slip, TODAY} from '~/support/books/seeds';
import {form, SUPPLIES} from './support';

const [head, branch] = ['本店', '支店'].map(name =>
  newSubAccount(account(121), name),
);
const books = {
  ...seedWith([], {}, {subAccounts: [head, branch]}).documents,
  months: {},
};

const found = (draft, chart = books, saved) =>
  draftProblems(chart, draft, saved, TODAY).map(({line: at, field, code}) =>
    [at, field, code.split('.')[1]].join(' ').trim(),
  );

const hiding = (...ids) => {
  const hide = each => ({...each, hidden: ids.includes(each.id)});
  return {
    ...books,
    accounts: books.accounts.map(hide),
    subAccounts: books.subAccounts.map(hide),
  };
};

test.each([
  ['receipt', account(111), null],
  ['payment', null, account(111)],
  ['sales', account(111), account(511)],
  ['purchase', account(612), account(111)],
  ['transfer', null, null],
])(
  'a %s slip starts with the sides that its type gives it',
  (type, debitAccountId, creditAccountId) => {
    expect(form(books, type, []).preset).toMatchObject({
      debitAccountId,
      creditAccountId,
    });
  },
);

test.each([
  ['receipt', 111, 151, []],
  ['receipt', 121, 151, ['0 debitAccountId wrongFixedSide']],
  ['payment', 728, 112, ['0 creditAccountId wrongFixedSide']],
  ['sales', 151, 511, []],
  ['sales', 111, 812, ['0 creditAccountId wrongFixedSide']],
  ['purchase', 612, 311, []],
  ['purchase', 728, 111, ['0 debitAccountId wrongFixedSide']],
  ['transfer', 511, 612, []],
  ['receipt', 111, 111, ['0 creditAccountId sameAccount']],
  ['payment', 111, 111, ['0 debitAccountId sameAccount']],
  [
    'transfer',
    0,
    0,
    ['0 debitAccountId accountMissing', '0 creditAccountId accountMissing'],
  ],
  ['payment', 999, 111, ['0 debitAccountId accountMissing']],
])(
  'a %s slip with debit %i and credit %i has %j',
  (type, debit, credit, problems) => {
    expect(found(form(books, type, [{debit, credit, amount: '1'}]))).toEqual(
      problems,
    );
  },
);

test('any account with the role may stand on the fixed side, and a copy keeps it', () => {
  const till = {...newAccount(books.accounts, 'asset', 'cash'), name: 'レジ'};
  const chart = {...books, accounts: [...books.accounts, till]};
  const paid = slip('payment', TODAY, [
    line(728, 111, 1, '', {creditAccountId: till.id}),
  ]);
  const copy = copyOf(chart, paid, TODAY);
  expect(found(copy, chart)).toEqual([]);
  expect(copy.preset.creditAccountId).toBe(till.id);
});

test.each([
  [null, null, ['0 creditAccountId sameAccount']],
  [head.id, head.id, ['0 creditAccountId sameAccount']],
  [head.id, branch.id, []],
  [head.id, null, []],
])(
  'one account on both sides needs two sub-accounts (%#)',
  (debitSubId, creditSubId, problems) => {
    const row = {debit: 121, credit: 121, debitSubId, creditSubId, amount: '1'};
    expect(found(form(books, 'transfer', [row]))).toEqual(problems);
  },
);

test('a sub-account goes only with its own account', () => {
  expect(
    found(form(books, 'payment', [{...SUPPLIES, debitSubId: head.id}])),
  ).toEqual(['0 debitSubId foreignSubAccount']);
});

test('empty lines are passed over, and a line that was begun is not', () => {
  const blank = {amount: '　', description: ' \n'};
  expect(found(form(books, 'sales', [{}, blank]))).toEqual([
    '0 amount noLines',
  ]);
  const draft = form(books, 'payment', [
    blank,
    SUPPLIES,
    {debit: 726},
    {description: '電車'},
  ]);
  expect(found(draft)).toEqual([
    '2 amount amountTooSmall',
    '3 debitAccountId accountMissing',
    '3 amount amountTooSmall',
  ]);
  expect(draftTotal(draft)).toBe(3000);
});

test.each(['あ', '𠮷', 'か\u3099'])(
  'a description holds 60 of %s',
  character => {
    const withMany = n =>
      found(
        form(books, 'payment', [
          {...SUPPLIES, description: ` ${character.repeat(n)} `},
        ]),
      );
    expect([withMany(60), withMany(61)]).toEqual([
      [],
      ['0 description descriptionTooLong'],
    ]);
  },
);

test.each([
  ['2025-03-31', ['date dateOutsideYears']],
  ['2025-04-01', []],
  ['2027-03-31', []],
  ['2027-04-01', ['date dateOutsideYears']],
])('a new slip dated %s has %j', (date, problems) => {
  expect(found(form(books, 'payment', [SUPPLIES], date))).toEqual(problems);
});

test('text in the date cell blocks Save with its own cause', () => {
  const draft = {...form(books, 'payment', [SUPPLIES]), typedDate: '2/30'};
  expect(found(draft)).toEqual(['date dateImpossible']);
});

test('what is hidden may stay on its saved slip, and goes on no copy', () => {
  const saved = slip('transfer', TODAY, [
    line(728, 121, 1, '', {creditSubId: head.id}),
  ]);
  const chart = hiding(account(728), head.id);
  expect(found(draftOf(chart, saved), chart, saved)).toEqual([]);
  expect(found(copyOf(chart, saved, TODAY), chart)).toEqual([
    '0 debitAccountId hiddenAccount',
    '0 creditSubId hiddenAccount',
  ]);
});

test.each([
  ['supplies', 728, 111, 'taxable10'],
  ['a sale', 111, 511, 'taxable10'],
  ['insurance', 739, 121, 'exempt'],
  ['interest received', 121, 811, 'exempt'],
  ['a deposit', 121, 111, 'outOfScope'],
  ['equipment bought', 213, 312, 'taxable10'],
  ['equipment depreciated', 743, 213, 'outOfScope'],
  ['a vehicle scrapped', 822, 212, 'outOfScope'],
])(
  '%s (%i / %i) is %s unless the user chooses',
  (_what, debit, credit, category) => {
    const [row] = form(books, 'transfer', [{debit, credit}]).lines;
    expect(taxCategoryOf(books, row)).toBe(category);
    expect(taxCategoryOf(books, {...row, taxCategory: 'reduced8'})).toBe(
      'reduced8',
    );
  },
);

test('the ways to pay follow the chart, and leave out what is hidden', () => {
  const ways = chart =>
    waysToPay(chart).map(each => `${each.way} ${each.account.code}`);
  expect(ways(hiding(account(131), account(312)))).toEqual([
    'pettyCash 112',
    'bank 121',
    'owner 323',
  ]);
  expect(ways(seedWith([], {entityType: 'sole'}).documents)).toEqual([
    'pettyCash 112',
    'bank 121',
    'card 312',
    'owner 391',
  ]);
});
