import {accountName, findAccount} from '@/domain/chart/account';
import {
  MAX_ACCOUNTS,
  newAccount,
  newSubAccount,
  putAccount,
  putSubAccount,
} from '@/domain/chart/editing';
import {account, seedWith} from '~/support/books/seeds';

const chart = seedWith().documents;
const put = (to, each) => ({...to, accounts: putAccount(to, each)});
const add = (to, fields, category = 'expense', role) =>
  put(to, {...newAccount(to.accounts, category, role), ...fields});
const change = (to, code, fields) =>
  put(to, {...findAccount(to, account(code)), ...fields});

test('a new account takes the next free code of its kind, and its place in code order', () => {
  const next = add(
    add(chart, {name: '研修費'}),
    {name: 'みずほ'},
    'asset',
    'bank',
  );
  const {accounts} = add(next, {name: ' 採用費 '});
  const codes = accounts.map(({code}) => code);
  expect(codes).toEqual([...codes].sort());
  expect(accounts.filter(each => !each.englishName)).toMatchObject([
    {code: '122', name: 'みずほ', defaultTax: 'outOfScope'},
    {code: '751', name: '研修費', defaultTax: 'taxable10'},
    {code: '752', name: '採用費'},
  ]);
});

test.each([
  [{name: '　'}, 'nameMissing'],
  [{name: '\u200B'}, 'nameMissing'],
  [{name: 'あ'.repeat(61)}, 'nameTooLong'],
  [{name: '会議費'}, 'nameTaken'],
  [{name: '会 議　費\u200B'}, 'nameTaken'],
  [{name: 'ﾘｰｽ料'}, 'nameTaken'],
  [{name: 'ＳＵＰＰＬＩＥＳ'}, 'nameTaken'],
  [{name: '研修費', code: ' '}, 'codeLength'],
  [{name: '研修費', code: '7'.repeat(21)}, 'codeLength'],
  [{name: '研修費', code: '７２８'}, 'codeTaken'],
])('%j is refused: %s', (fields, cause) => {
  expect(() => add(chart, fields)).toThrow(`chart.${cause}`);
});

test('a name that a hidden account has says where that account went', () => {
  expect(() =>
    add(change(chart, 725, {hidden: true}), {name: '会議費'}),
  ).toThrow('chart.nameHidden');
});

test('a renamed account has its new name in both languages, and its kind can be corrected', () => {
  const next = change(chart, 728, {
    name: '備品費',
    category: 'asset',
    role: 'cash',
  });
  const renamed = findAccount(next, account(728));
  expect(renamed).toMatchObject({category: 'asset', role: 'cash'});
  expect(accountName(renamed, 'en')).toBe('備品費');
  expect(accountName(findAccount(chart, account(728)), 'en')).toBe('Supplies');
});

test.each([
  [111, 'asset', 'cash'],
  [511, 'revenue', 'sales'],
  [612, 'expense', 'purchase'],
])(
  '%i can be hidden only while another account has its role',
  (code, category, role) => {
    expect(() => change(chart, code, {hidden: true})).toThrow(
      'chart.lastOfRole',
    );
    const next = change(add(chart, {name: '二つ目'}, category, role), code, {
      hidden: true,
    });
    const second = next.accounts.find(({name}) => name === '二つ目');
    expect(() => put(next, {...second, hidden: true})).toThrow(
      'chart.lastOfRole',
    );
  },
);

test('a full chart takes no more accounts, and its own can still be edited', () => {
  const more = Array.from(
    {length: MAX_ACCOUNTS - chart.accounts.length},
    (_, at) => ({
      ...newAccount([], 'expense'),
      code: `X${at}`,
      name: `科目${at}`,
    }),
  );
  const full = {...chart, accounts: [...chart.accounts, ...more]};
  expect(() => add(full, {name: '研修費'})).toThrow('chart.tooManyAccounts');
  expect(change(full, 112, {hidden: true}).accounts).toHaveLength(MAX_ACCOUNTS);
});

describe('a sub-account', () => {
  const sub = newSubAccount(account(151), 'ABC 商事');
  const withSub = {...chart, subAccounts: [sub]};

  test('has a name of its own within its account', () => {
    expect(() =>
      putSubAccount(withSub, newSubAccount(account(151), 'ａｂｃ商事')),
    ).toThrow('chart.nameTaken');
    expect(
      putSubAccount(withSub, newSubAccount(account(311), sub.name)),
    ).toHaveLength(2);
  });

  test('needs an account, and never moves to another', () => {
    expect(() =>
      putSubAccount(chart, newSubAccount(account(999), '本店')),
    ).toThrow('settings.accountMissing');
    expect(
      putSubAccount(withSub, {...sub, accountId: account(311), name: ' 本店 '}),
    ).toEqual([{...sub, name: '本店'}]);
  });

  test('can be hidden even beside a twin', () => {
    const twins = {
      ...chart,
      subAccounts: [sub, newSubAccount(sub.accountId, 'ABC商事')],
    };
    expect(putSubAccount(twins, {...sub, hidden: true})[0].hidden).toBe(true);
  });
});
