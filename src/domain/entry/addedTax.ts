import * as z from 'zod';
import {grouped} from '../money';
import type {Draft, DraftLine} from '../slips/draft';
import {withCells} from '../slips/origins';
import {taxCategorySchema, withTax, type TaxCategory} from '../tax';
import {parseBalance} from '../typing/amount';

/** How a tax key made a line's amount. It holds only while the line still has that amount. */
export const addedTaxSchema = z.object({
  /** Before tax. */
  price: z.int(),
  category: taxCategorySchema,
  amount: z.string(),
});
type AddedTax = z.infer<typeof addedTaxSchema>;

const addedTaxOf = ({addedTax, amount}: DraftLine): AddedTax | undefined =>
  addedTax?.amount === amount ? addedTax : undefined;

/**
 * A till rounds the tax once on each rate's total. So each line that a tax key
 * made gets what it adds to that total: 198 and 298 at 8% are 213 and 322.
 */
export function withTaxShared(draft: Draft): Draft {
  const prices: Partial<Record<TaxCategory, number>> = {};
  const lines = draft.lines.map(line => {
    const added = addedTaxOf(line);
    if (!added) {
      return line.addedTax ? {...line, addedTax: undefined} : line;
    }
    const {price, category} = added;
    const before = prices[category] ?? 0;
    prices[category] = before + price;
    const amount = grouped(
      withTax(before + price, category) - withTax(before, category),
    );
    return amount === line.amount
      ? line
      : {...line, amount, addedTax: {...added, amount}};
  });
  return lines.every((line, at) => line === draft.lines[at])
    ? draft
    : {...draft, lines};
}

/** What a tax key adds to: after another tax key, still the price that was typed. */
const priceOf = (line: DraftLine): number | undefined =>
  addedTaxOf(line)?.price ?? (parseBalance(line.amount).value || undefined);

export function withTaxAdded(
  draft: Draft,
  at: number,
  category: TaxCategory,
): Draft {
  const lines = draft.lines.map((line, index) => {
    const price = index === at && priceOf(line);
    return price
      ? {
          ...withCells(line, {taxCategory: category}, 'user'),
          addedTax: {price, category, amount: line.amount},
        }
      : line;
  });
  return withTaxShared({...draft, lines});
}
