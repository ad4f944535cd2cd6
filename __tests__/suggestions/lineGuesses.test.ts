import {newId} from '@/domain/id';
import {guessNoInvoice, guessTax} from '@/domain/suggestions/lineGuesses';
import {account, line, slip} from '~/support/books/seeds';
import {paid, situationAfter} from './support';

const subOf = (code, name) => ({
  id: newId(),
  accountId: account(code),
  name,
  hidden: false,
});
const [sato, ito, card] = [
  subOf(721, '佐藤'),
  subOf(721, '伊藤'),
  subOf(312, 'JCB'),
];
const subAccounts = [sato, ito, card];
const MARKED = {noInvoice: true};

const marked = (slips, code, fields, type = 'payment') =>
  guessNoInvoice(
    situationAfter(
      slips,
      type,
      {debitAccountId: account(code), ...fields},
      {subAccounts},
    ),
  );

test('the mark is remembered for a description, whatever its month, until it is taken off', () => {
  const first = () => paid('2026-11-01', 737, '11月分 家賃', 1000, MARKED);
  const fields = {description: '1月分 家賃'};
  expect(marked([first()], 737, fields)).toBe(true);
  expect(marked([first()], 737, {description: '駐車場'})).toBe(false);
  expect(
    marked([first(), paid('2026-12-01', 737, '12月分 家賃')], 737, fields),
  ).toBe(false);
});

test('the mark is remembered for a sub-account, and not passed to another', () => {
  const slips = () => [
    paid('2026-12-01', 721, 'デザイン', 1000, {...MARKED, debitSubId: sato.id}),
  ];
  expect(marked(slips(), 721, {debitSubId: sato.id, description: '撮影'})).toBe(
    true,
  );
  expect(
    marked(slips(), 721, {debitSubId: ito.id, description: 'デザイン'}),
  ).toBe(false);
});

test('one purchase without an invoice does not mark all that a card pays', () => {
  const byCard = {creditAccountId: account(312), creditSubId: card.id};
  const slips = [
    slip('transfer', '2026-12-01', [
      line(724, 312, 1000, '小料理屋', {...MARKED, ...byCard}),
    ]),
  ];
  expect(marked(slips, 728, {...byCard, description: '電池'}, 'transfer')).toBe(
    false,
  );
});

test('the tax that a description last had on an account beats its words', () => {
  const slips = [
    paid('2026-12-01', 733, '駅売り 新聞', 200, {taxCategory: 'taxable10'}),
  ];
  const fields = {debitAccountId: account(733), description: '駅売り 新聞'};
  expect(guessTax(situationAfter(slips, 'payment', fields))).toBe('taxable10');
});
