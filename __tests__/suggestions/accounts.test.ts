import {newId} from '@/domain/id';
import {
  guessAccounts,
  likelyAccounts,
  likelySubAccounts,
} from '@/domain/suggestions/accounts';
import {account, line, slip} from '~/support/books/seeds';
import {codesOf, hiding, paid, situationAfter} from './support';

const PAST = () => [
  paid('2026-12-01', 726, 'タクシー代 新宿 12/1'),
  paid('2026-12-02', 728, 'コピー用紙 A4'),
  paid('2026-12-03', 725, '打合せ コーヒー代'),
  slip('transfer', '2026-12-25', [line(737, 121, 90_000, '12月分 家賃')]),
];

const guessed = (slips, description, type = 'payment', documents) =>
  codesOf(
    guessAccounts(
      situationAfter(slips, type, {description}, documents),
      'debit',
    ),
  );

test.each([
  ['タクシー代 渋谷', 726],
  ['ﾀｸｼｰ', 726],
  ['たくしー', 726],
  ['ｺﾋﾟｰ用紙　ａ３', 728],
  ['コーヒー 3名', 725],
  ['1月分 家賃', 737],
])('"%s", never seen before, suggests account %i', (text, code) => {
  expect(guessed(PAST(), text)[0]).toBe(code);
});

test.each(['', '　', '12', '未知'])('"%s" suggests nothing', text => {
  expect(guessed(PAST(), text)).toEqual([]);
});

test('a hidden account is not suggested', () => {
  const situation = situationAfter(PAST(), 'payment', {description: '用紙'});
  const shown = hiding(situation, account(728));
  expect(codesOf(guessAccounts(shown, 'debit'))).toEqual([729]);
  expect(codesOf(likelyAccounts(shown, 'debit'))).not.toContain(728);
});

test('one slip of the pen does not outvote a habit', () => {
  const days = ['01', '08', '15', '22'].map(day => `2026-12-${day}`);
  const slips = days.map(day => paid(day, 726, '駐車料金'));
  for (const day of ['2026-11-30', '2026-12-23']) {
    const wrong = paid(day, 728, '駐車料金');
    expect(guessed([...slips, wrong], '駐車料金')).toEqual([726, 728, 736]);
  }
});

test('a change of account takes over from an old habit', () => {
  const old = ['01', '02', '03'].map(m =>
    paid(`2026-${m}-05`, 749, '駐車料金'),
  );
  const lately = paid('2026-12-05', 726, '駐車料金');
  expect(guessed([...old, lately], '駐車料金')).toEqual([726, 749, 736]);
});

test('with no earlier slips, a phrase within the text gives its account', () => {
  const phrases = [{id: newId(), accountId: account(727), text: '私書箱'}];
  expect(guessed([], '駅前 私書箱', 'payment', {phrases})).toEqual([727]);
});

test('likely accounts go by use and recency on this type, and then the usual ones', () => {
  const slips = [
    ...['01', '02', '03'].map(day => paid(`2026-01-${day}`, 724, '')),
    ...['01', '02'].map(day => paid(`2026-12-${day}`, 736, '')),
    paid('2026-12-20', 727, ''),
    slip('transfer', '2026-12-25', [line(737, 121, 90_000)]),
  ];
  const likely = type => likelyAccounts(situationAfter(slips, type), 'debit');
  expect(codesOf(likely('payment')).slice(0, 4)).toEqual([736, 727, 724, 728]);
  expect(codesOf(likely('transfer'))[0]).toBe(737);
});

test('on a transfer, the other side brings the accounts that went with it', () => {
  const slips = [
    slip('transfer', '2026-12-01', [line(311, 121, 1), line(311, 121, 2)]),
    slip('transfer', '2026-12-01', [line(728, 312, 1)]),
  ];
  const fields = {creditAccountId: account(312)};
  const likely = likelyAccounts(
    situationAfter(slips, 'transfer', fields),
    'debit',
  );
  expect(codesOf(likely).slice(0, 2)).toEqual([728, 311]);
});

test("likely sub-accounts are the account's visible ones that have been used", () => {
  const subAccounts = [
    ['電気', 732],
    ['ガス', 732],
    ['水道', 732, true],
    ['電話', 727],
  ].map(([name, code, hidden = false]) => ({
    id: newId(),
    accountId: account(code),
    name,
    hidden,
  }));
  const slips = [1, 2].map(at =>
    paid('2026-12-01', 732, '', 1, {debitSubId: subAccounts[at].id}),
  );
  const fields = {debitAccountId: account(732)};
  const subs = likelySubAccounts(
    situationAfter(slips, 'payment', fields, {subAccounts}),
    'debit',
  );
  expect(subs.map(sub => sub.name)).toEqual(['ガス']);
});

test('the account on the other side comes last, unless it has sub-accounts to move between', () => {
  const sub = {
    id: newId(),
    accountId: account(111),
    name: '釣銭',
    hidden: false,
  };
  const slips = () => [
    paid('2026-12-02', 111, '両替', 1, {debitSubId: sub.id}),
    paid('2026-12-01', 735, '両替 手数料'),
  ];
  expect(guessed(slips(), '両替')).toEqual([735, 111]);
  expect(guessed(slips(), '両替', 'payment', {subAccounts: [sub]})).toEqual([
    111, 735,
  ]);
});
