import {ENTITY_TYPES} from '@/domain/business';
import {findAccount} from '@/domain/chart/account';
import {defaultChart} from '@/domain/chart/defaultChart';
import {nameKey, ROLES_BY_CATEGORY} from '@/domain/chart/editing';
import {documentsSchema} from '@/domain/documents';
import {account, seedWith} from '~/support/books/seeds';

describe.each(ENTITY_TYPES)('a new %s', entityType => {
  const books = seedWith([], {entityType}).documents;
  const {accounts} = books;

  test('has books that can be stored, and phrases only for its own accounts', () => {
    expect(documentsSchema.parse(books)).toEqual(books);
    expect(
      books.phrases.filter(each => !findAccount(books, each.accountId)),
    ).toEqual([]);
  });

  test.each(['id', 'code', 'name', 'englishName'])('repeats no %s', field => {
    expect(new Set(accounts.map(each => nameKey(each[field]))).size).toBe(
      accounts.length,
    );
  });

  test('has every role, each in a category that allows it, and readings in kana', () => {
    expect(new Set(accounts.map(({role}) => role)).size).toBe(6);
    for (const {category, role, reading} of accounts) {
      expect(ROLES_BY_CATEGORY[category]).toContain(role);
      expect(reading).toMatch(/^[ぁ-んー]+$/);
    }
  });
});

test('an account has one id in both charts, and a sole proprietor’s has the tax return’s name', () => {
  const named = code =>
    ENTITY_TYPES.map(
      entity => defaultChart(entity).find(({id}) => id === account(code))?.name,
    );
  expect(account(724)).toBe('00000000-0000-4000-8000-000000000724');
  expect([724, 411, 291].map(named)).toEqual([
    ['交際費', '接待交際費'],
    ['資本金', undefined],
    [undefined, '事業主貸'],
  ]);
});

const opened = (...banks) => {
  const books = seedWith([], {
    cash: 0,
    banks: banks.map(([name, balance]) => ({name, balance})),
  }).documents;
  return books.openingBalances.map(({accountId, amount}) => {
    const {code, name} = findAccount(books, accountId);
    return `${code} ${name} ${amount}`;
  });
};

test.each([
  [[['', 5]], ['121 普通預金 5']],
  [
    [
      ['みずほ', 5],
      ['', 0],
      ['ゆうちょ', -7],
    ],
    ['121 みずほ 5', '122 ゆうちょ -7'],
  ],
  [
    [
      ['普通預金', 5],
      ['当座預金', 7],
    ],
    ['121 普通預金 5', '131 当座預金 7'],
  ],
  [
    [
      ['当座預金', 5],
      ['Ordinary Deposit', 7],
    ],
    ['131 当座預金 5', '121 普通預金 7'],
  ],
])('the banks %j open as %j', (banks, balances) => {
  expect(opened(...banks)).toEqual(balances);
});

test.each([
  [
    [
      ['みずほ', 5],
      ['みずほ', 7],
    ],
    'nameTaken',
  ],
  [
    [
      ['当座預金', 5],
      ['当座預金', 7],
    ],
    'nameTaken',
  ],
  [[['現金', 5]], 'nameTaken'],
  [
    [
      ['', 5],
      ['', 7],
    ],
    'nameMissing',
  ],
])('the banks %j are refused: %s', (banks, cause) => {
  expect(() => opened(...banks)).toThrow(`chart.${cause}`);
});
