import type {Account, Chart, SubAccount} from '../chart/account';
import {accountBlocks, searchableSub} from '../chart/accountSearch';
import {memo} from '../memo';
import {MAX_AMOUNT} from '../money';
import {blocksOf, type Block} from '../search/blocks';
import {fold} from '../search/match';
import {wordNeedles} from '../search/outline';
import {wordPattern} from '../search/pattern';
import {SLIP_TYPES, type SlipType} from '../slips/slip';
import {parseAmount} from '../typing/amount';
import {parseDate} from '../typing/date';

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

/** As the books print them, beside the English, which is the type itself. */
const JAPANESE_TYPES: Record<SlipType, string> = {
  receipt: '入金',
  payment: '出金',
  sales: '売上',
  purchase: '仕入',
  transfer: '振替',
};
const TYPE = [...SLIP_TYPES, ...Object.values(JAPANESE_TYPES)].join('|');
/** "出金2", "出金伝票 No.2" and "Payment slip 2" all become a type and a number. */
const LABEL = new RegExp(
  `(^| )(${TYPE})(?:伝票| slip)? ?(?=(?:no\\.?|#)?\\d+(?: |$))`,
  'g',
);
const DATE = /^[^/.月-]+[/.月-]\d/;
const WITH_YEAR = /年|[/.-].+[/.-]/;
/** So that 2/29 can be read without a year. */
const IN_A_LEAP_YEAR = '2024-07-01';

/** One word of a query. A slip matches it in any of these ways. */
export interface Term {
  /** Finds it in folded descriptions. */
  text?: RegExp;
  /** None of the ways below applies. */
  isTextOnly: boolean;
  /** The accounts and sub-accounts that it names. */
  postings: Set<string>;
  amount?: {least: number; most: number};
  /** A whole date, or -MM-DD for that day in any year. */
  dateEnding?: string;
  type?: SlipType;
  number?: number;
  /** The type that the word before it names, as in 出金 2. */
  typeOfNumber?: SlipType;
}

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

const typeNamed = (word = ''): SlipType | undefined =>
  SLIP_TYPES.find(type =>
    [type, JAPANESE_TYPES[type], `${JAPANESE_TYPES[type]}伝票`].includes(word),
  );

function dateEndingOf(word: string): string | undefined {
  const day = DATE.test(word)
    ? parseDate(word, IN_A_LEAP_YEAR).value
    : undefined;
  return WITH_YEAR.test(word) ? day : day?.slice(4);
}

/** Hidden ones too, since old slips have them. */
const subBlocks = memo((subs: readonly SubAccount[]) =>
  blocksOf(subs, searchableSub),
);

/** Of thousands of names, only those with one of the needles meet the pattern. */
function idsMatching<Item extends Account | SubAccount>(
  blocks: readonly Block<Item>[],
  needles: readonly string[],
  pattern: RegExp,
): string[] {
  const ids: string[] = [];
  for (const block of blocks) {
    for (const item of block.itemsWith(needles)) {
      if (pattern.test(block.searchableOf(item).key)) {
        ids.push(item.id);
      }
    }
  }
  return ids;
}

function termOf(chart: Chart, word: string, before?: string): Term {
  const source = wordPattern(word);
  const inName = new RegExp(source);
  // A number is an account's code only in full.
  const names = /^\d+$/.test(word) ? new RegExp(`\\n${word}\\n`) : inName;
  const number = Number(SLIP_NUMBER.exec(word)?.[1]) || undefined;
  const typeOfNumber = number ? typeNamed(before) : undefined;
  const needles = wordNeedles(word);
  const postings = [
    ...idsMatching(accountBlocks(chart.accounts), needles, names),
    ...idsMatching(subBlocks(chart.subAccounts), needles, inName),
  ];
  const figures = {
    amount: amountsIn(word),
    dateEnding: dateEndingOf(word),
    type: typeNamed(word),
    number,
  };
  return {
    ...figures,
    typeOfNumber,
    // The 2 of 出金 2 is not the 2 in 12月分.
    text: typeOfNumber ? undefined : new RegExp(source, 'g'),
    postings: new Set(typeOfNumber ? [] : postings),
    isTextOnly: !postings.length && !Object.values(figures).some(Boolean),
  };
}

/** A slip must match every term. A query with no words has none, and finds everything. */
export const termsOf = (chart: Chart, query: string): Term[] =>
  fold(query.slice(0, LONGEST_QUERY))
    .replace(/\s+/g, ' ')
    .replace(LOOSE_RANGE, '$1-')
    .replace(LOOSE_SIGN, '$1$2')
    .replace(LABEL, '$1$2 ')
    .split(' ')
    .filter(Boolean)
    .slice(0, MOST_WORDS)
    .map((word, at, words) => termOf(chart, word, words[at - 1]));
