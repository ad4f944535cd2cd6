import {isProfitAndLoss, type Account} from '../chart/account';
import type {Day} from '../calendar';
import {deductibleShare} from '../invoice';
import {SIDES, type Side, type SlipLine} from '../slips/slip';
import {TAX_RATES, isReducedRate, type TaxCategory} from '../tax';

const NONE = '対象外';

const isTaxed = (category: TaxCategory): boolean => TAX_RATES[category] > 0;

/** How surely the tax of a line is this account's. */
function claimOf(account: Account, lineTax: TaxCategory): number {
  const {category, role, defaultTax} = account;
  const usuallyBearsIt =
    defaultTax !== 'outOfScope' && isTaxed(defaultTax) === isTaxed(lineTax);
  if (isProfitAndLoss(category)) {
    return usuallyBearsIt ? 4 : 3;
  }
  if (usuallyBearsIt) {
    return 2;
  }
  return role === 'other' ? 1 : 0;
}

/**
 * One side, as a rule. Two revenue or expense accounts may both bear the tax: with
 * one alone, moving a cost to another account would claim its tax twice, and a
 * fee that is taken out of a sale would leave the sale untaxed.
 */
function sidesBearingTax(
  accounts: Record<Side, Account>,
  lineTax: TaxCategory,
): readonly Side[] {
  const debit = claimOf(accounts.debit, lineTax);
  const credit = claimOf(accounts.credit, lineTax);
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
  if (!isTaxed(taxCategory)) {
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
    for (const side of sidesBearingTax(accounts, line.taxCategory)) {
      words[side] = taxWord(line, date, accounts[side], side);
    }
  }
  return words;
}
