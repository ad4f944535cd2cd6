import * as z from 'zod';

/** Per cent. A new category is one row here and one label in src/i18n. */
export const TAX_RATES = {
  taxable10: 10,
  reduced8: 8,
  exempt: 0,
  outOfScope: 0,
} as const;

export type TaxCategory = keyof typeof TAX_RATES;
export const TAX_CATEGORIES = Object.keys(TAX_RATES) as TaxCategory[];
export const taxCategorySchema = z.enum(TAX_CATEGORIES);

const divideDown = (a: number, b: number): number => (a - (a % b)) / b;

export function includedTax(amount: number, category: TaxCategory): number {
  const rate = TAX_RATES[category];
  return divideDown(amount * rate, 100 + rate);
}

/** A price before tax with its tax added, the fraction of a yen dropped. */
export const withTax = (price: number, category: TaxCategory): number =>
  price + divideDown(price * TAX_RATES[category], 100);

/** Included tax for each taxed category in use, worked out line by line. */
export function taxByCategory(
  lines: readonly {amount: number; taxCategory: TaxCategory}[],
): Map<TaxCategory, number> {
  const totals = new Map<TaxCategory, number>();
  for (const {amount, taxCategory} of lines) {
    if (TAX_RATES[taxCategory] > 0) {
      const tax = includedTax(amount, taxCategory);
      totals.set(taxCategory, (totals.get(taxCategory) ?? 0) + tax);
    }
  }
  return totals;
}
