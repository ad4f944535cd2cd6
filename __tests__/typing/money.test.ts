import fc from 'fast-check';
import {grouped, MAX_AMOUNT, sum, yen} from '@/domain/money';
import {
  TAX_CATEGORIES,
  includedTax,
  taxByCategory,
  taxByLine,
  withTax,
} from '@/domain/tax';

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

test('a slip’s tax is rounded once on each rate’s total', () => {
  const lines = [
    [505, 'taxable10'],
    [108, 'reduced8'],
    [505, 'taxable10'],
    [500, 'exempt'],
    [505, 'taxable10'],
  ].map(([amount, taxCategory]) => ({amount, taxCategory}));
  expect(Object.fromEntries(taxByCategory(lines))).toEqual({
    taxable10: 137,
    reduced8: 8,
  });
  expect(taxByLine(lines)).toEqual([45, 8, 46, 0, 46]);
});

test('the lines’ shares add up to the slip’s tax, each within a yen of its own', () => {
  const line = fc.record({
    amount: fc.integer({min: 1, max: 9_999_999_999}),
    taxCategory: fc.constantFrom(...TAX_CATEGORIES),
  });
  fc.assert(
    fc.property(fc.array(line, {maxLength: 7}), lines => {
      const shares = taxByLine(lines);
      expect(sum(shares)).toBe(sum([...taxByCategory(lines).values()]));
      lines.forEach(({amount, taxCategory}, at) =>
        expect([0, 1]).toContain(shares[at] - includedTax(amount, taxCategory)),
      );
    }),
    {seed: 1},
  );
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
