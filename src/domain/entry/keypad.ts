import {grouped} from '../money';
import {parseAmount} from '../typing/amount';
import {narrow} from '../typing/width';

const OPERATOR = /[-+−×÷*/]$/;

/** A valid amount in its usual spelling; anything else as it was typed. */
export function settledAmount(typed: string): string {
  const {value} = parseAmount(typed);
  return value ? grouped(value) : typed;
}

/** The keypad may go on from what a Japanese keyboard typed. */
const plain = (typed: string): string => narrow(typed).replace(/円$/, '');

/** `replacing` is the moment after entering the cell, when a digit starts afresh. */
export function afterKey(
  typed: string,
  key: string,
  replacing: boolean,
): string {
  if (OPERATOR.test(key)) {
    const before = plain(typed).replace(OPERATOR, '');
    // Only a minus can come first: it starts a discount.
    return before || key === '−' ? before + key : '';
  }
  if (key === '%') {
    return /\d$/.test(plain(typed)) ? plain(typed) + key : typed;
  }
  const before = replacing ? '' : plain(typed);
  if (before.endsWith('%') || (key === '.' && /\.\d*$/.test(before))) {
    return before;
  }
  return regrouped(before + (key === '.' && !/\d$/.test(before) ? '0.' : key));
}

export const afterBackspace = (typed: string): string =>
  regrouped(narrow(typed).slice(0, -1));

/** Keeps the number being keyed in groups of three. Decimals are left alone. */
const regrouped = (typed: string): string =>
  typed.replace(
    /(^|[^\d,.])([\d,]+)$/,
    (_all, before: string, digits: string) =>
      before + grouped(digits.replace(/,/g, '').replace(/^0+(?=\d)/, '')),
  );
