import fc from 'fast-check';
import {grouped, MAX_AMOUNT, yen} from '@/domain/money';
import {includedTax, taxByCategory, withTax} from '@/domain/tax';

const amounts = fc.oneof(
  fc.integer({min: 1, max: 5000}),
  fc.integer({min: 1, max: MAX_AMOUNT}),
);

test.each([
  ['taxable10', 10n],
  ['reduced8', 8n],
  ['exempt', 0n],
  ['outOfScope', 0n],
])('%s tax is what whole-number arithmetic gives', (category, rate) => {
  fc.assert(
    fc.property(amounts, amount => {
      const exact = BigInt(amount);
      expect(includedTax(amount, category)).toBe(
        Number((exact * rate) / (100n + rate)),
      );
      expect(withTax(amount, category)).toBe(
        Number((exact * (100n + rate)) / 100n),
      );
    }),
    {seed: 1, numRuns: 500},
  );
});

test('a slip’s tax is the sum of its lines’, not the tax of its total', () => {
  const lines = [
    [10, 'taxable10'],
    [10, 'taxable10'],
    [108, 'reduced8'],
    [500, 'exempt'],
  ].map(([amount, taxCategory]) => ({amount, taxCategory}));
  expect(Object.fromEntries(taxByCategory(lines))).toEqual({
    taxable10: 0,
    reduced8: 8,
  });
});

test('digits are grouped as Intl groups them', () => {
  fc.assert(
    fc.property(
      fc.maxSafeInteger(),
      n => grouped(n) === n.toLocaleString('en-US'),
    ),
    {seed: 1},
  );
  expect([0, -100, -1234, 1234567].map(yen)).toEqual([
    '¥0',
    '-¥100',
    '-¥1,234',
    '¥1,234,567',
  ]);
});
