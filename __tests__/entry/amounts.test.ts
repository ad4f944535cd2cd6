import fc from 'fast-check';
import {withTaxShared} from '@/domain/entry/addedTax';
import {
  amountItem,
  amountItems,
  totalDifference,
  withAmountItem,
} from '@/domain/entry/amounts';
import {draftTotal, emptyLine, newDraft} from '@/domain/slips/draft';
import {withTax} from '@/domain/tax';
import {parseAmount} from '@/domain/typing/amount';
import {account, TODAY} from '~/support/books/seeds';
import {situationAfter} from '../suggestions/support';

const situation = situationAfter([], 'payment');

/** Each line as its amount, or as [account, amount]. */
function draftWith(lines, more = {}) {
  const draft = newDraft(situation.books, 'payment', TODAY);
  return {
    ...draft,
    ...more,
    lines: lines.map(each => {
      const [code, amount] = Array.isArray(each) ? each : [728, each];
      return {
        ...emptyLine(draft.preset),
        debitAccountId: code && account(code),
        amount,
      };
    }),
  };
}
const amounts = draft => draft.lines.map(line => line.amount);
const taxKey = (draft, at, category) =>
  withAmountItem(draft, at, amountItem({action: 'addTax', category}));
const offers = (draft, at) =>
  amountItems({...situation, line: draft.lines[at]}, draft, at);
const offered = (draft, at) =>
  offers(draft, at).chips.map(item => `${item.action} ${item.amount}`);

test.each([
  ['100000×10.21%', 10_210],
  ['１０．２１％＊１０万', 10_210],
  ['1100÷110%', 1000],
  ['1000+1000×8%', 1080],
])('%s is %i', (typed, amount) => {
  expect(parseAmount(typed).value).toBe(amount);
});

test('a second tax key replaces the first', () => {
  const once = taxKey(draftWith(['1000']), 0, 'taxable10');
  expect(amounts(once)).toEqual(['1,100']);
  expect(amounts(taxKey(once, 0, 'taxable10'))).toEqual(['1,100']);
  expect(taxKey(once, 0, 'reduced8').lines[0]).toMatchObject({
    amount: '1,080',
    taxCategory: 'reduced8',
  });
});

test('an amount typed after a tax key is a new price', () => {
  const once = taxKey(draftWith(['1000']), 0, 'taxable10');
  const retyped = {...once, lines: [{...once.lines[0], amount: '2,000'}]};
  expect(amounts(withTaxShared(retyped))).toEqual(['2,000']);
  expect(amounts(taxKey(retyped, 0, 'reduced8'))).toEqual(['2,160']);
});

test('198 and 298 with 8% each come to the till’s 535, and to 321 when the first goes', () => {
  const both = taxKey(
    taxKey(draftWith(['198', '298']), 0, 'reduced8'),
    1,
    'reduced8',
  );
  expect(amounts(both)).toEqual(['213', '322']);
  expect(amounts(withTaxShared({...both, lines: both.lines.slice(1)}))).toEqual(
    ['321'],
  );
});

test('whatever the order of the keys, each rate is rounded once', () => {
  const category = fc.constantFrom('taxable10', 'reduced8');
  const prices = fc.array(fc.integer({min: 1, max: 99_999}), {
    minLength: 7,
    maxLength: 7,
  });
  fc.assert(
    fc.property(
      prices,
      fc.array(fc.tuple(fc.nat(6), category)),
      (typed, keys) => {
        const draft = keys.reduce(
          (now, key) => taxKey(now, ...key),
          draftWith(typed.map(String)),
        );
        const lastKeys = new Map(keys);
        const net = wanted =>
          typed.reduce(
            (sum, price, at) => sum + (lastKeys.get(at) === wanted ? price : 0),
            0,
          );
        expect(draftTotal(draft)).toBe(
          net(undefined) +
            withTax(net('taxable10'), 'taxable10') +
            withTax(net('reduced8'), 'reduced8'),
        );
      },
    ),
    {seed: 1},
  );
});

test('a fraction is offered rounded down and up, within the range of an amount', () => {
  expect(offered(draftWith(['12347×0.7']), 0)).toEqual([
    'roundDown 8642',
    'roundUp 8643',
  ]);
  expect(offered(draftWith(['1÷5']), 0)).toEqual(['roundUp 1']);
  expect(offers(draftWith(['12347×0.7']), 0).preferred).toBe(-1);
});

test('Rest is what the other lines leave of the receipt’s total', () => {
  const draft = draftWith(['1,080', '330', ''], {receiptTotal: '5,400'});
  expect([totalDifference(draft), offered(draft, 2)]).toEqual([
    3990,
    ['rest 3990'],
  ]);
  expect(
    totalDifference(withAmountItem(draft, 2, offers(draft, 2).chips[0])),
  ).toBeUndefined();
  const over = {...draft, receiptTotal: '1000'};
  expect([totalDifference(over), offered(over, 2)]).toEqual([-410, []]);
});

test('a discount comes off the nearest line above with its account', () => {
  const draft = draftWith([
    [728, '900'],
    [728, '1,000'],
    [725, '500'],
    [728, '−120'],
  ]);
  const taken = withAmountItem(draft, 3, offers(draft, 3).chips[0]);
  expect(amounts(taken)).toEqual(['900', '880', '500', '']);
  expect(taken.lines[3].debitAccountId).toBeNull();
  expect(
    offered(
      draftWith([
        [725, '500'],
        [null, '▲100'],
      ]),
      1,
    ),
  ).toEqual(['takeOff 400']);
  expect(
    offered(
      draftWith([
        [725, '500'],
        [728, '-100'],
      ]),
      1,
    ),
  ).toEqual([]);
  expect(offered(draftWith(['500', '-500']), 1)).toEqual([]);
});
