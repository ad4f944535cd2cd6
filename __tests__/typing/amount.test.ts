import fc from 'fast-check';
import {MAX_AMOUNT} from '@/domain/money';
import {parseAmount, parseBalance} from '@/domain/typing/amount';
import {outcome, widen} from './support';

const amount = typed => outcome(parseAmount(typed));

describe.each([
  [
    12000,
    [
      '12000',
      '12,000',
      '１２，０００',
      '1２0０0',
      '012000',
      '12、000',
      '12､000',
    ],
  ],
  [
    12000,
    [
      '　12000　',
      '12000\r\n',
      '\t12,000\t',
      '\u202D12,000\u202C',
      '\uFEFF12\u200B000',
    ],
  ],
  [
    12000,
    [
      '¥12,000',
      '￥ 12,000',
      '\\12,000',
      '＼１２０００',
      '12,000円',
      '12,000 円',
      '¥12,000円',
    ],
  ],
  [12000, [...'-－ー―—–‐‑‒−ｰ─━﹣'].map(dash => `¥12,000${dash}`)],
  [
    12000,
    [
      '12,000.-',
      '12,000,-',
      '12、000。ー',
      '12,000円―',
      '12,000 -',
      '12,000――',
      '1万2千-',
    ],
  ],
  [
    12000,
    [
      '1万2千',
      '1万 2千円',
      '1万2000',
      '1万2,000円',
      '1.2万',
      '１。２万',
      '12千',
      '¥1.2万',
    ],
  ],
  [10050, ['1万50', '1万0050', '1.005万']],
  [12500, ['1万2千500', '1万2.5千', '12千500']],
  [12_000_000, ['1千200万', '1.2千万', '1,200万', '12,000千円']],
  [3600, [...'*＊×xXｘ✕✖'].map(sign => `1200${sign}3`)],
  [
    700,
    [
      '1000-300',
      '1000ー300',
      '1,000円 − 300円',
      '-300+1000',
      '¥400＋¥300',
      '2100÷3',
      '2100／3',
    ],
  ],
  [1080, ['1000*1.08', '1000×1.080', '1千×1。08', '1000/3*3.24', '1079.5+0.5']],
  [115, ['100*1.15', '1.15*100']],
  [1000, ['1000/3+2000/3', '2000-500-500', '8000/4/2', '100+300*3']],
  [MAX_AMOUNT, ['9,999,999,999', '999999万9999', '99999999990/10']],
])('%i', (value, spellings) => {
  test.each(spellings)('%j', typed => expect(amount(typed)).toBe(value));
});

describe.each([
  [
    'amountTooSmall',
    ['', ' ', '0', '００', '-500', '▲500', '¥-500', '300-500', '-99999999999'],
  ],
  [
    'amountTooLarge',
    ['10000000000', '1000000万', '9999999999+1', '9'.repeat(200)],
  ],
  ['amountFraction', ['1000/3', '999*1.08', '1.23456万', '1/5', '12347×0.7']],
  ['amountPercent', ['10%', '1000+10%', '1000-5％']],
  ['amountDecimal', ['12.34', '12,000.00', '１。５', '1万500.5']],
  [
    'amountPointForComma',
    ['1.000', '１２。０００', '1.000+500', '500+1。000', '¥1.200 + ¥1.800'],
  ],
  [
    'amountCommas',
    ['12,34', '1,2345', ',123', '123,', '12000、', '0,500', '1,2万'],
  ],
  ['amountSpaces', ['12 000', '12, 000', '1200\n300']],
  [
    'amountUnits',
    ['1万5', '1千5', '1万2万', '1万12000', '1万10千', '1.5万500'],
  ],
  [
    'amountUnfinished',
    ['500+', '500+300-', '500×3ー', '*3', '500++3', '500*-3', '-'],
  ],
  ['amountDivideByZero', ['5/0', '5÷0.0']],
  [
    'amountCharacter',
    ['1e3', '10²', '①', '五千', '1億', '9000・3', '(500)', '$12', '3000～5000'],
  ],
  [
    'amountUnreadable',
    ['¥', '万', '12.', '円500', '¥¥5', '2027-01-05', '100-0001'],
  ],
  ['amountTooLong', ['1+'.repeat(100) + '1', '9'.repeat(1_000_000)]],
])('%s', (cause, spellings) => {
  test('is the cause given', () =>
    expect(spellings.map(amount)).toEqual(spellings.map(() => cause)));
});

test('the character that cannot be read is named, whole', () => {
  expect(parseAmount('12𠮷').problem.values).toEqual({character: '𠮷'});
});

test.each([
  ['', 0],
  ['0', 0],
  ['-0', 0],
  ['5,000-', 5000],
  ['ー5、000', -5000],
  ['▲5,000', -5000],
  ['△ 5千円', -5000],
  ['-¥5,000', -5000],
  ['￥－5,000', -5000],
  ['-10000000000', 'amountTooLarge'],
  ['-1.5', 'amountDecimal'],
])('the balance %j is %s', (typed, value) => {
  expect(outcome(parseBalance(typed))).toBe(value);
});

test('any amount reads the same however it is dressed', () => {
  const inUnits = n =>
    n < 10000 || n % 10000 < 10
      ? `${n}`
      : `${Math.floor(n / 10000)}万${n % 10000}`;
  fc.assert(
    fc.property(
      fc.oneof(
        fc.integer({min: 1, max: 99999}),
        fc.integer({min: 1, max: MAX_AMOUNT}),
      ),
      fc.constantFrom(String, n => n.toLocaleString('en-US'), inUnits),
      fc.constantFrom('', '¥', '￥ ', '\\'),
      fc.constantFrom('', '円', 'ー', '.-', '円 ―'),
      fc.constantFrom(String, widen),
      (value, spell, before, after, width) =>
        amount(width(before + spell(value) + after)) === value,
    ),
    {seed: 1, numRuns: 1000},
  );
});

test('a calculation gives what JavaScript does, where that is a whole amount, and is refused otherwise', () => {
  const operand = fc.oneof(
    fc.integer({min: 1, max: 12}),
    fc.integer({min: 1, max: 90}).map(n => n * 100),
    fc.constantFrom(1.08, 1.1, 0.5, 0.25),
  );
  const step = fc.tuple(fc.constantFrom(...'+-*/'), operand);
  fc.assert(
    fc.property(
      operand,
      fc.array(step, {minLength: 1, maxLength: 2}),
      (first, steps) => {
        const text = first + steps.flat().join('');
        // eslint-disable-next-line no-eval
        const near = eval(text);
        const whole = Math.round(near);
        const valid =
          Math.abs(near - whole) < 1e-12 * whole &&
          whole >= 1 &&
          whole <= MAX_AMOUNT;
        const typed = text.replace(/\*/g, '×').replace(/\//g, '÷');
        expect(parseAmount(typed).value).toBe(valid ? whole : undefined);
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});

test('without an operator or a unit, an amount that is taken has the digits that were typed', () => {
  fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom(...'00112,,.、。 ¥円・e')}),
      typed => {
        const {value, problem} = parseAmount(typed);
        return problem
          ? problem.code !== 'common.unexpected'
          : value === +typed.replace(/\D/g, '') && !/[.。・e]/.test(typed);
      },
    ),
    {seed: 1, numRuns: 3000},
  );
});
