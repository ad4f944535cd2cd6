import {
  findAccount,
  isProfitAndLoss,
  type Account,
  type Chart,
} from '../chart/account';
import {TAX_RATES, type TaxCategory} from '../tax';
import type {GuessableCells} from './origins';
import type {Sides} from './rules';
import {ACCOUNT_FIELD, SIDES} from './slip';

export const holdsMoney = (account: Account | undefined): boolean =>
  account?.role === 'cash' ||
  account?.role === 'pettyCash' ||
  account?.role === 'bank';

/**
 * The account that a line's tax is about. Revenue or expense decides where
 * there is one: equipment is taxed when it is bought, not when it is depreciated.
 */
export function taxAccountOf(chart: Chart, line: Sides): Account | undefined {
  const accounts = SIDES.flatMap(
    side => findAccount(chart, line[ACCOUNT_FIELD[side]]) ?? [],
  );
  const earning = accounts.filter(({category}) => isProfitAndLoss(category));
  const deciding = earning.length ? earning : accounts;
  return (
    deciding.find(({defaultTax}) => defaultTax !== 'outOfScope') ??
    deciding.find(account => !holdsMoney(account))
  );
}

export const defaultTaxOf = (chart: Chart, line: Sides): TaxCategory =>
  taxAccountOf(chart, line)?.defaultTax ?? 'outOfScope';

export const taxCategoryOf = (
  chart: Chart,
  line: GuessableCells,
): TaxCategory => line.taxCategory ?? defaultTaxOf(chart, line);

/** Only here does it matter whether there is a qualified invoice. */
export const isTaxedPurchase = (chart: Chart, line: GuessableCells): boolean =>
  TAX_RATES[taxCategoryOf(chart, line)] > 0 &&
  taxAccountOf(chart, line)?.category !== 'revenue';

/** The mark stays in the draft while the line is untaxed, and counts again if that is changed back. */
export const hasNoInvoice = (chart: Chart, line: GuessableCells): boolean =>
  !!line.noInvoice && isTaxedPurchase(chart, line);
