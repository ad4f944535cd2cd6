import {newId} from '@/domain/id';
import {descriptionLists} from '@/domain/suggestions/descriptionLists';
import {
  broughtBy,
  isCurrent,
  lastAmount,
  textOf,
} from '@/domain/suggestions/descriptions';
import {account, line, slip} from '~/support/books/seeds';
import {hiding, paid, situationAfter} from './support';

const phrases = [
  [726, 'バス代'],
  [728, '洗剤'],
  [null, '立替'],
].map(([code, text]) => ({
  id: newId(),
  accountId: code && account(code),
  text,
}));

const PAST = () => [
  paid('2026-12-01', 726, '電車代', 210),
  paid('2026-12-02', 726, '電車代', 420),
  paid('2026-12-03', 726, 'タクシー代'),
  paid('2026-12-04', 728, '電池'),
  paid('2026-12-05', 728, ''),
  slip('transfer', '2026-12-06', [line(726, 121, 30_000, '新幹線')]),
  slip('receipt', '2026-12-07', [line(111, 151, 5000, '回収')]),
];

const after = (fields, type = 'payment') =>
  situationAfter(PAST(), type, fields, {phrases});

const texts = situation =>
  Object.fromEntries(
    Object.entries(descriptionLists(situation))
      .map(([name, list]) => [
        name,
        list.first(99).map(each => each.text ?? textOf(each)),
      ])
      .filter(([, list]) => list.length),
  );

test('an account brings its phrases and its past lines, the likeliest first', () => {
  expect(texts(after({debitAccountId: account(726)}))).toEqual({
    accountPhrases: ['バス代'],
    generalPhrases: ['立替'],
    past: ['電車代', 'タクシー代'],
    shared: ['新幹線'],
    otherPast: ['電池'],
    otherPhrases: ['洗剤'],
  });
});

test("with no account, this type's lines come first, then expenses paid another way", () => {
  expect(texts(after())).toMatchObject({
    past: ['電車代', '電池', 'タクシー代'],
    shared: ['新幹線'],
  });
  expect(texts(after({}, 'receipt')).past).toEqual(['回収']);
});

test('a passbook offers its bank’s lines of every type, then expenses paid otherwise', () => {
  const deposit = slip('payment', '2026-12-08', [line(121, 111, 9000, '預入')]);
  const situation = situationAfter([...PAST(), deposit], 'transfer', {
    creditAccountId: account(121),
  });
  expect(texts({...situation, bankId: account(121)})).toEqual({
    past: ['預入', '新幹線'],
    shared: ['電車代', '電池', 'タクシー代'],
  });
});

test('the firm’s phrases are listed apart, without those of accounts that the chart lacks', () => {
  const firmPhrases = [
    [726, '出張日当'],
    [728, '工具'],
    [999, '不明'],
    [null, '要確認'],
  ].map(([code, text]) => ({
    id: newId(),
    accountId: code && account(code),
    text,
  }));
  expect(
    texts({...after({debitAccountId: account(726)}), firmPhrases}),
  ).toMatchObject({
    firmPhrases: ['出張日当', '要確認'],
    otherFirmPhrases: ['工具'],
  });
});

test('a line of another type brings its expense and not its bank', () => {
  const situation = after();
  const [byBank] = descriptionLists(situation).shared.first(1);
  expect(broughtBy(situation.books, 'payment', byBank)).toEqual({
    debitAccountId: account(726),
    debitSubId: null,
  });
});

test('a line whose account is hidden is no longer current', () => {
  const {books, ...rest} = hiding(after(), account(726));
  const past = descriptionLists({books, ...rest}).past.first(99);
  expect(past.filter(each => isCurrent(books, each)).map(textOf)).toEqual([
    '電池',
  ]);
});

test('the last amount is that of the latest slip, of this account where it has one', () => {
  expect(lastAmount(after({description: ' 電車代 '}))).toBe(420);
  expect(lastAmount(after({description: '未知'}))).toBeUndefined();
  expect(lastAmount(after())).toBeUndefined();
  const sameDay = () =>
    [726, 726, 749].map((code, at) => paid('2026-12-01', code, '駐車', 1 + at));
  const amount = fields =>
    lastAmount(
      situationAfter(sameDay(), 'payment', {description: '駐車', ...fields}),
    );
  expect([amount({}), amount({debitAccountId: account(726)})]).toEqual([3, 2]);
});
