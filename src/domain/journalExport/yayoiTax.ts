import {isProfitAndLoss, type Account} from '../chart/account';
import type {Day} from '../calendar';
import {deductibleShare} from '../invoice';
import {SIDES, type Side, type SlipLine} from '../slips/slip';
import {TAX_RATES, isReducedRate} from '../tax';

const NONE = '対象外';

/** How surely the tax of a line is this account's. */
function claimOf({category, role, defaultTax}: Account): number {
  const usuallyTaxed = defaultTax !== 'outOfScope';
  if (isProfitAndLoss(category)) {
    return usuallyTaxed ? 4 : 3;
  }
  if (usuallyTaxed) {
    return 2;
  }
  return role === 'other' ? 1 : 0;
}

/**
 * One side, as a rule. Between two revenue or expense accounts it is both: with
 * one alone, moving a cost to another account would claim its tax twice.
 */
function sidesBearingTax(accounts: Record<Side, Account>): readonly Side[] {
  const debit = claimOf(accounts.debit);
  const credit = claimOf(accounts.credit);
  if (debit === credit && isProfitAndLoss(accounts.debit.category)) {
    return SIDES;
  }
  return credit > debit ? ['credit'] : ['debit'];
}

function invoiceWord(line: SlipLine, date: Day): string {
  const share = deductibleShare(date);
  if (!line.noInvoice || share === 100) {
    return '適格';
  }
  return share ? `区分${share}%` : '区分控不';
}

function taxWord(line: SlipLine, date: Day, account: Account, side: Side) {
  const {taxCategory} = line;
  // An asset or a liability is bought when debited, and sold when credited.
  const sales = isProfitAndLoss(account.category)
    ? account.category === 'revenue'
    : side === 'credit' && !line.noInvoice;
  if (TAX_RATES[taxCategory] === 0) {
    return sales ? '非課売上' : '非課仕入';
  }
  const reduced = isReducedRate(taxCategory) ? '軽減' : '';
  const rate = `込${reduced}${TAX_RATES[taxCategory]}%`;
  if (sales) {
    return (side === 'credit' ? '課税売上' : '課税売返') + rate;
  }
  const kind = side === 'debit' ? '課対仕入' : '課対仕返';
  return kind + rate + invoiceWord(line, date);
}

/** Yayoi's 税区分 for each side of a line. */
export function yayoiTax(
  line: SlipLine,
  date: Day,
  accounts: Record<Side, Account>,
): Record<Side, string> {
  const words = {debit: NONE, credit: NONE};
  if (line.taxCategory !== 'outOfScope') {
    for (const side of sidesBearingTax(accounts)) {
      words[side] = taxWord(line, date, accounts[side], side);
    }
  }
  return words;
}
