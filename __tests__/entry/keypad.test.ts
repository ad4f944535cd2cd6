import fc from 'fast-check';
import {afterBackspace, afterKey, settledAmount} from '@/domain/entry/keypad';
import {parseAmount} from '@/domain/typing/amount';

const keyed = (keys, start = '') =>
  keys
    .split(' ')
    .reduce(
      (text, key, at) =>
        key === '⌫' ? afterBackspace(text) : afterKey(text, key, at === 0),
      start,
    );

test.each([
  ['1 2 000', '', '12,000'],
  ['00 000 5', '', '5'],
  ['1 000 000 ⌫', '', '100,000'],
  ['1 ⌫ ⌫', '', ''],
  ['× 5', '', '5'],
  ['1 000 + × 3', '', '1,000×3'],
  ['9 + 1 000 ⌫ ⌫ ⌫ ⌫ ⌫', '', '9'],
  ['5', '3,300', '5'],
  ['+ 2 00', '3,300', '3,300+200'],
  ['⌫', '3,300', '330'],
  ['1 00 000 × 1 0 . 2 1 %', '', '100,000×10.21%'],
  ['9 × . . 7 0 00', '', '9×0.7000'],
  ['% 5 × 8 % % 1', '', '5×8%'],
  ['− 1 2 0', '', '−120'],
])('the keys %s on “%s” give “%s”', (keys, start, text) => {
  expect(keyed(keys, start)).toBe(text);
});

test.each([
  ['１，２００', '0', 12_000],
  ['１２００', '⌫', 120],
  ['¥1,200', '0', 12_000],
  ['1200円', '0', 12_000],
  ['1万', '+ 5', 10_005],
  ['1000＋', '× 2', 2000],
])('the keypad goes on from the typed “%s” with %s', (typed, keys, amount) => {
  const text = keys
    .split(' ')
    .reduce(
      (now, key) =>
        key === '⌫' ? afterBackspace(now) : afterKey(now, key, false),
      typed,
    );
  expect(parseAmount(text).value).toBe(amount);
});

test('any digits, with any backspaces, read as the digits that are left', () => {
  const key = fc.constantFrom(...'0123456789', '00', '000', '⌫');
  fc.assert(
    fc.property(fc.array(key, {minLength: 1, maxLength: 8}), keys => {
      const left = keys.reduce(
        (digits, each) =>
          each === '⌫' ? digits.slice(0, -1) : String(BigInt(digits + each)),
        '',
      );
      expect(keyed(keys.join(' '))).toBe(
        left && BigInt(left).toLocaleString('en-US'),
      );
    }),
    {seed: 1, numRuns: 300},
  );
});

test('leaving the cell works out what can be read, and keeps the rest as typed', () => {
  expect(
    ['1万2千', '500+300', '500+', '12,34', '0'].map(settledAmount),
  ).toEqual(['12,000', '800', '500+', '12,34', '0']);
});
