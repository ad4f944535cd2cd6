import * as z from 'zod';
import type {Day} from './calendar';
import {TAX_TABLE, type TaxRow} from './taxTable';
import type {Language} from './text';

export type TaxCategory = keyof typeof TAX_TABLE;
export const TAX_CATEGORIES = Object.keys(TAX_TABLE) as TaxCategory[];
export const taxCategorySchema = z.enum(TAX_CATEGORIES);

const ROWS: Record<TaxCategory, TaxRow> = TAX_TABLE;

const byCategory = <Value>(valueOf: (row: TaxRow) => Value) =>
  Object.fromEntries(
    TAX_CATEGORIES.map(category => [category, valueOf(ROWS[category])]),
  ) as Record<TaxCategory, Value>;

/** Per cent. */
export const TAX_RATES = byCategory(row => row.rate);

export const taxNames = (language: Language): Record<TaxCategory, string> =>
  byCategory(row => row.name[language]);

export const isReducedRate = (category: TaxCategory): boolean =>
  ROWS[category].reduced === true;

/** Those offered for a slip of this date. A line may keep any other, as a late refund must. */
export const categoriesOn = (date: Day): TaxCategory[] =>
  TAX_CATEGORIES.filter(category => {
    const {from = date, until = date} = ROWS[category];
    return from <= date && date <= until;
  });

export const taxedCategoriesOn = (date: Day): TaxCategory[] =>
  categoriesOn(date).filter(category => TAX_RATES[category] > 0);

const divideDown = (a: number, b: number): number => (a - (a % b)) / b;

export function includedTax(amount: number, category: TaxCategory): number {
  const rate = TAX_RATES[category];
  return divideDown(amount * rate, 100 + rate);
}

/** A price before tax with its tax added, the fraction of a yen dropped. */
export const withTax = (price: number, category: TaxCategory): number =>
  price + divideDown(price * TAX_RATES[category], 100);

type TaxedLines = readonly {amount: number; taxCategory: TaxCategory}[];

/** A slip's included tax for each taxed category in use, rounded once on that category's total. */
export function taxByCategory(lines: TaxedLines): Map<TaxCategory, number> {
  const totals = new Map<TaxCategory, number>();
  for (const {amount, taxCategory} of lines) {
    if (TAX_RATES[taxCategory] > 0) {
      totals.set(taxCategory, (totals.get(taxCategory) ?? 0) + amount);
    }
  }
  totals.forEach((total, category) =>
    totals.set(category, includedTax(total, category)),
  );
  return totals;
}

/** Each line's share of the slip's tax: within a yen of its own, and adding up to `taxByCategory`. */
export function taxByLine(lines: TaxedLines): number[] {
  const totals: Partial<Record<TaxCategory, number>> = {};
  return lines.map(({amount, taxCategory}) => {
    const before = totals[taxCategory] ?? 0;
    totals[taxCategory] = before + amount;
    return (
      includedTax(before + amount, taxCategory) -
      includedTax(before, taxCategory)
    );
  });
}
