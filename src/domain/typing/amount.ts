import {grouped} from '../money';
import {
  Refusal,
  problem,
  problemOf,
  type Parsed,
  type Problem,
} from '../problem';
import {amountProblem} from '../slips/rules';
import {asKeyed} from './width';

const LONGEST = 200;
const NUMBER = /^(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/;
const STRAY = /[^\d,.万千円¥\\ %+*/-]/u;
/** Ends a written price, "¥12,000-" or "12,000.―". After a calculation it is a minus that lacks its number. */
const CLOSING_DASH = /^(-?[^-+*/]*[\d万千円]) ?[.,]?-+$/;
/** "1.000", unless it is a factor, has a mistyped comma sooner than thousandths of a yen. */
const POINT_FOR_COMMA = /(?:^|[-+])[ ¥\\]*[1-9]\d{0,2}\.\d{3}[ 円]*(?:$|[-+])/;
/** A date or a postal code, not a calculation: 2027-01-05. */
const PADDED = /\d[-/]0\d/;
const UNITS = [
  ['万', 10000n],
  ['千', 1000n],
] as const;

/** Numerator and denominator: 1000 × 1.08 must be 1080, not nearly 1080. */
type Fraction = readonly [bigint, bigint];

const plus = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [
  a * d + c * b,
  b * d,
];
const times = ([a, b]: Fraction, [c, d]: Fraction): Fraction => [a * c, b * d];

function faultIn(number: string): string {
  if (/^[\d,.]+ [\d,. ]+$/.test(number)) {
    return 'typing.amountSpaces';
  }
  return /^[\d,]*,[\d,.]*$/.test(number)
    ? 'typing.amountCommas'
    : 'typing.amountUnreadable';
}

function readNumber(text: string, decimalAllowed: boolean): Fraction {
  const match = NUMBER.exec(text);
  if (!match) {
    throw new Refusal(faultIn(text));
  }
  const decimals = match[1]?.length ?? 0;
  if (decimals && !decimalAllowed) {
    throw new Refusal('typing.amountDecimal');
  }
  const digits = text.replace(/[,.]/g, '');
  return [BigInt(digits), BigInt(`1${'0'.repeat(decimals)}`)];
}

/** A number that may be written with 万 and 千: 1万2千, 3千万, 1.2万. */
function readTerm(text: string, decimalAllowed: boolean, unit = 0): Fraction {
  if (unit === UNITS.length) {
    return readNumber(text, decimalAllowed);
  }
  const [sign, size] = UNITS[unit];
  const [high, low, ...more] = text.split(sign).map(part => part.trim());
  if (low === undefined) {
    return readTerm(high, decimalAllowed, unit + 1);
  }
  const value = times(readTerm(high, true, unit + 1), [size, 1n]);
  const rest: Fraction = low ? readTerm(low, false, unit + 1) : [0n, 1n];
  // People say "1万5" for 15,000, but it reads as 10,005.
  const unclear = /^\d$/.test(low) || (low && high.includes('.'));
  if (more.length || unclear || rest[0] >= size * rest[1]) {
    throw new Refusal('typing.amountUnits');
  }
  return plus(value, rest);
}

const isFactorSign = (operator?: string) =>
  operator === '*' || operator === '/';

/** Calculators disagree on 1000+10%, so a percentage must be a factor. */
function readPercentage(term: string, isFactor: boolean): Fraction {
  if (!isFactor) {
    throw new Refusal('typing.amountPercent');
  }
  return times(readNumber(term.slice(0, -1).trim(), true), [1n, 100n]);
}

function calculate(text: string): Fraction {
  const parts = text.split(/([-+*/])/);
  let total: Fraction = [0n, 1n];
  let product: Fraction = [0n, 1n];
  const first = text.startsWith('-') ? 2 : 0;
  for (let at = first; at < parts.length; at += 2) {
    const operator = parts[at - 1] ?? '+';
    if (!parts[at].trim()) {
      throw new Refusal('typing.amountUnfinished');
    }
    const term = parts[at].trim().replace(/^[¥\\] ?| ?円$/g, '');
    const isFactor = isFactorSign(operator) || isFactorSign(parts[at + 1]);
    const [top, bottom] = term.endsWith('%')
      ? readPercentage(term, isFactor)
      : readTerm(term, parts.length > first + 1);
    if (operator === '+' || operator === '-') {
      total = plus(total, product);
      product = [operator === '-' ? -top : top, bottom];
    } else if (operator === '/' && top === 0n) {
      throw new Refusal('typing.amountDivideByZero');
    } else {
      product = times(
        product,
        operator === '*' ? [top, bottom] : [bottom, top],
      );
    }
  }
  return plus(total, product);
}

function read(typed: string): Fraction {
  const keyed = asKeyed(typed);
  if (keyed.length > LONGEST) {
    throw new Refusal('typing.amountTooLong', {limit: LONGEST});
  }
  const text = keyed
    .replace(/￥/g, '¥')
    .replace(/^([¥\\]?) ?[-▲△]/, '-$1')
    .replace(/[×xX✕✖∗]/g, '*')
    .replace(/÷/g, '/')
    .replace(CLOSING_DASH, '$1');
  const [character] = STRAY.exec(text) ?? [];
  if (character) {
    throw new Refusal('typing.amountCharacter', {character});
  }
  if (POINT_FOR_COMMA.test(text)) {
    throw new Refusal('typing.amountPointForComma');
  }
  if (PADDED.test(text)) {
    throw new Refusal('typing.amountUnreadable');
  }
  return text ? calculate(text) : [0n, 1n];
}

/** A result in whole yen, with its fraction dropped and with it counted as a yen. The two are equal when it has none. */
export interface Rounded {
  down: number;
  up: number;
}

/** What was typed comes to this, whatever its sign or size. Empty is zero. */
export function evaluateAmount(typed: string): Parsed<Rounded> {
  try {
    const [top, bottom] = read(typed);
    const down = Number(top / bottom);
    return {value: {down, up: down + Math.sign(Number(top % bottom))}};
  } catch (error) {
    return {problem: problemOf(error)};
  }
}

function parse(
  typed: string,
  problemWith: (value: number) => Problem | undefined,
): Parsed<number> {
  const result = evaluateAmount(typed);
  if (result.problem) {
    return result;
  }
  const {down, up} = result.value;
  const refused =
    problemWith(up) ??
    (down === up
      ? undefined
      : problem('typing.amountFraction', {
          down: grouped(down),
          up: grouped(up),
        }));
  return refused ? {problem: refused} : {value: down};
}

/** Any whole number of yen, zero and below included. Empty is zero. */
export const parseBalance = (typed: string): Parsed<number> =>
  parse(typed, value => (value ? amountProblem(Math.abs(value)) : undefined));

/** The amount of a slip line, however it was typed. Nothing is rounded or dropped. */
export const parseAmount = (typed: string): Parsed<number> =>
  parse(typed, amountProblem);
