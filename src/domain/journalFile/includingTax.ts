import {sum} from '../money';
import {withTax} from '../tax';
import {imbalanceOf, type Posting} from './entry';

const TAX_ACCOUNT = /^仮[払受]消費税等?$/;

const withTaxAmount = (posting: Posting): Posting => ({
  ...posting,
  amount: posting.amount + posting.taxAmount,
});

/** Adds the tax column to the amounts that are marked as before tax. */
export const withTaxAmounts = (postings: readonly Posting[]): Posting[] =>
  postings.map(posting => (posting.tax.net ? withTaxAmount(posting) : posting));

/**
 * The first reading of the amounts that balances. The marks are not always right:
 * a file may mark an amount as before tax and write it with its tax, or the reverse.
 */
export function balancedWithTax(written: Posting[]): Posting[] | undefined {
  const readings = [
    () => withTaxAmounts(written),
    () => written,
    () => written.map(withTaxAmount),
  ];
  return readings.find(reading => imbalanceOf(reading()) === 0)?.();
}

const isTaxRow = ({names}: Posting): boolean => TAX_ACCOUNT.test(names.account);
const taxOn = ({amount, tax}: Posting): number =>
  withTax(amount, tax.category) - amount;

/** The postings that a tax row is the tax of: the one that it fits, or else all that it could be. */
function basesOf(taxRow: Posting, untaxed: readonly Posting[]): Posting[] {
  const {side, amount, tax} = taxRow;
  const possible = untaxed.filter(
    base =>
      base.side === side &&
      (tax.category === 'outOfScope' || tax.category === base.tax.category),
  );
  const fitting = possible.find(base => Math.abs(taxOn(base) - amount) <= 1);
  if (fitting) {
    return [fitting];
  }
  // Each base may have been rounded up.
  const most = sum(possible.map(taxOn)) + possible.length;
  return amount <= most ? possible : [];
}

/**
 * Books kept without tax have it on rows of its own. Each goes into the amounts
 * that it is the tax of; one that is nobody's, as at a year's end, stays.
 */
export function withTaxRowsIncluded(postings: Posting[]): Posting[] {
  const taxRows = postings.filter(isTaxRow);
  if (!taxRows.length) {
    return postings;
  }
  let untaxed = postings.filter(base => !isTaxRow(base) && taxOn(base) > 0);
  const amounts = new Map<Posting, number>();
  for (const taxRow of taxRows) {
    const bases = basesOf(taxRow, untaxed);
    let left = taxRow.amount;
    bases.forEach((base, at) => {
      const share =
        at === bases.length - 1 ? left : Math.min(left, taxOn(base));
      amounts.set(base, base.amount + share);
      left -= share;
    });
    amounts.set(taxRow, left);
    untaxed = untaxed.filter(base => !amounts.has(base));
  }
  return postings
    .map(posting => ({
      ...posting,
      amount: amounts.get(posting) ?? posting.amount,
    }))
    .filter(posting => posting.amount > 0);
}
