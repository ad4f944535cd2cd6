import {memo} from './memo';
import {isUnsent, type Slip} from './slips/slip';

/**
 * A month's totals, stored with its slips in the same transaction. Balances
 * and year tables come from these, so they need no old month in memory.
 */
export interface MonthSummary {
  slips: number;
  unsent: number;
  /** By account id. */
  debits: Record<string, number>;
  credits: Record<string, number>;
}

export const summarise = memo((slips: readonly Slip[]): MonthSummary => {
  const debits: Record<string, number> = {};
  const credits: Record<string, number> = {};
  let unsent = 0;
  for (const slip of slips) {
    unsent += isUnsent(slip) ? 1 : 0;
    for (const {debitAccountId, creditAccountId, amount} of slip.lines) {
      debits[debitAccountId] = (debits[debitAccountId] ?? 0) + amount;
      credits[creditAccountId] = (credits[creditAccountId] ?? 0) + amount;
    }
  }
  return {slips: slips.length, unsent, debits, credits};
});

const isTotals = (totals: object | undefined): boolean =>
  !!totals && Object.values(totals).every(Number.isInteger);

export function isSummary(value: unknown): value is MonthSummary {
  const summary = value as MonthSummary | null;
  return (
    !!summary &&
    Number.isInteger(summary.slips) &&
    Number.isInteger(summary.unsent) &&
    isTotals(summary.debits) &&
    isTotals(summary.credits)
  );
}
