import {ENGLISH_MONTHS} from '../calendar';
import {defaultAccountId} from '../chart/defaultChart';
import {memo} from '../memo';
import {fold} from '../search/match';
import type {Sides} from '../slips/rules';
import type {Slip, SlipContent} from '../slips/slip';
import {CODES, PAY_CODES} from './accounts';

// Pay is entered as a ready-made slip, from the due list or by hand, each in
// its own words. The person's name is what they share.

type Worded = {lines: readonly (Sides & {description: string})[]};

const PAY_ACCOUNTS = new Set(PAY_CODES.map(defaultAccountId));
const WITHHOLDINGS_ACCOUNT = defaultAccountId(CODES.withholdings);

const PERIOD = /(?:(?:令和|r)?\d+年)?\d+月[分度]?|\d+\/\d+分?|\b20\d\d\b/g;
const MONTH_FIRST = new RegExp(
  `^(?:${ENGLISH_MONTHS.map(name => `${name.slice(0, 3)}(?:${name.slice(3)})?`).join('|')})\\b(?= (?:pay|salary|wages|income|social|resident|employment|\\d))`,
  'i',
);
const PAY_WORDS = new RegExp(
  fold(
    [
      '給与|給料|賃金|役員報酬|専従者|アルバイト代?|パート代?|支給|支払い?|さん|様',
      '(?:源泉)?所得税|社会保険料?|住民税|雇用保険料?',
      '\\b(?:pay|salary|wages|for|(?:income|resident).tax|(?:social|employment).insurance)\\b',
    ].join('|'),
  ),
  'g',
);
const SEPARATORS = /[\s!-/:-@・、]/g;

/** A name, or what is left of a description without its period and its words for pay. */
export const payeeKey = (text: string): string =>
  fold(text.replace(MONTH_FIRST, ''))
    .replace(PERIOD, ' ')
    .replace(PAY_WORDS, '')
    .replace(SEPARATORS, '');

const isPay = (line: Sides) => PAY_ACCOUNTS.has(line.debitAccountId ?? '');

/** The keys of the people whom a slip or a draft pays, sorted. */
export const payeesOf = memo(({lines}: Worded): string[] => {
  const keys = lines.filter(isPay).map(line => payeeKey(line.description));
  return [...new Set(keys)].filter(Boolean).sort();
});

export const paySlipsIn = memo((slips: readonly Slip[]) =>
  slips.filter(slip => slip.lines.some(isPay)),
);

export const shareAPayee = (a: Worded, b: Worded): boolean =>
  payeesOf(a).some(payee => payeesOf(b).includes(payee));

export const haveSamePayees = (a: Worded, b: Worded): boolean =>
  payeesOf(a).length > 0 && `${payeesOf(a)}` === `${payeesOf(b)}`;

/** Tax that is handed back with one month's pay is no part of the next month's. */
export function withoutRefund(slip: SlipContent): SlipContent {
  const isRefund = (line: Sides) =>
    line.debitAccountId === WITHHOLDINGS_ACCOUNT;
  return slip.lines.some(isPay) && slip.lines.some(isRefund)
    ? {...slip, lines: slip.lines.filter(line => !isRefund(line))}
    : slip;
}
