import type {Chart, SubAccount} from '../chart/account';
import {accountKey} from '../chart/accountSearch';
import {memo} from '../memo';
import {MAX_AMOUNT} from '../money';
import {fold} from '../search/match';
import {wordPattern} from '../search/pattern';
import {parseAmount} from '../typing/amount';

const LONGEST_QUERY = 120;
const MOST_WORDS = 8;
const TO = '(?:[-~〜‐–—―−ー]|\\.\\.|から)';
const MONEY = '[¥\\\\]?\\d[\\d,万千]*(?:\\.\\d+[万千])?円?';
const RANGE = new RegExp(`^(${MONEY})?${TO}(${MONEY})?(?:まで)?$`);
const BOUND = new RegExp(
  `^(?:([<>]=?|[≤≦≥≧])(${MONEY})|(${MONEY})(以上|超|以下|まで|未満))$`,
);
const AMOUNT = new RegExp(`^${MONEY}-?$`);
const SLIP_NUMBER = /^(?:no\.?|#)?(\d+)番?$/;
/** Spaces that people put inside one term: "3000 - 5000", "3000 to 5000", "No. 12", "> 500". */
const LOOSE_RANGE = new RegExp(
  `([\\d万千円])(?: ${TO} ?|${TO} | to )(?=[¥\\\\]?\\d)`,
  'g',
);
const LOOSE_SIGN = /(^| )(no\.?|#|[<>]=?|¥) (?=¥?\d)/g;

/** One word of a query. A slip matches it in any of these ways. */
export interface Term {
  /** Finds it in folded descriptions. */
  text: RegExp;
  /** The accounts and sub-accounts that it names. */
  postings: string[];
  amount?: {least: number; most: number};
  number?: number;
}

const subKey = memo((sub: SubAccount) => fold(sub.name));

const yenIn = (typed: string): number =>
  /^¥?0+円?$/.test(typed) ? 0 : (parseAmount(typed).value ?? NaN);

function amountsIn(word: string): Term['amount'] {
  const [, from, to] = RANGE.exec(word) ?? [];
  // A closing dash is how a price is written, not an open range.
  if (AMOUNT.test(word)) {
    return {least: yenIn(word), most: yenIn(word)};
  }
  if (from || to) {
    const ends = [from ? yenIn(from) : 0, to ? yenIn(to) : MAX_AMOUNT];
    return {least: Math.min(...ends), most: Math.max(...ends)};
  }
  const [bound, before, first, second, after] = BOUND.exec(word) ?? [];
  if (!bound) {
    return undefined;
  }
  const [sign, limit] = [before ?? after, yenIn(first ?? second)];
  const margin = /^[<>超未]満?$/.test(sign) ? 1 : 0;
  return /[>≥≧上超]/.test(sign)
    ? {least: limit + margin, most: MAX_AMOUNT}
    : {least: 0, most: limit - margin};
}

function termOf(chart: Chart, word: string): Term {
  const source = wordPattern(word);
  // A number is an account's code only in full.
  const names = new RegExp(/^\d+$/.test(word) ? `\\n${word}\\n` : source);
  const inName = new RegExp(source);
  const number = SLIP_NUMBER.exec(word)?.[1];
  return {
    text: new RegExp(source, 'g'),
    postings: [
      ...chart.accounts.filter(account => names.test(accountKey(account))),
      ...chart.subAccounts.filter(sub => inName.test(subKey(sub))),
    ].map(({id}) => id),
    amount: amountsIn(word),
    number: number ? +number : undefined,
  };
}

/** A slip must match every term. A query with no words has none, and finds everything. */
export const termsOf = (chart: Chart, query: string): Term[] =>
  fold(query.slice(0, LONGEST_QUERY))
    .replace(/\s+/g, ' ')
    .replace(LOOSE_RANGE, '$1-')
    .replace(LOOSE_SIGN, '$1$2')
    .split(' ')
    .filter(Boolean)
    .slice(0, MOST_WORDS)
    .map(word => termOf(chart, word));
