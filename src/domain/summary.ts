import * as z from 'zod';
import {memo} from './memo';
import {compareSlips, isUnsent, type Slip} from './slips/slip';
import {changedItems} from './sorted';
import {typeCheck} from './typeCheck';

/** Yen by id. An id whose total is zero is left out. */
const totalsSchema = z.record(z.string(), z.int());
type Totals = z.infer<typeof totalsSchema>;

/**
 * A month's totals, stored with its slips in the same transaction. Balances
 * and year tables come from these, so they need no old month in memory.
 */
const summarySchema = z.object({
  slips: z.int(),
  unsent: z.int(),
  /** By account. */
  debits: totalsSchema,
  credits: totalsSchema,
  /** Debits less credits, by sub-account. */
  subAccounts: totalsSchema,
});
export type MonthSummary = z.infer<typeof summarySchema>;

export const isSummary = typeCheck(summarySchema);

export const EMPTY_SUMMARY: MonthSummary = {
  slips: 0,
  unsent: 0,
  debits: {},
  credits: {},
  subAccounts: {},
};

function addTo(totals: Totals, id: string, amount: number): void {
  const total = (totals[id] ?? 0) + amount;
  if (total === 0) {
    delete totals[id];
  } else {
    totals[id] = total;
  }
}

function count(summary: MonthSummary, slips: readonly Slip[], sign: 1 | -1) {
  for (const slip of slips) {
    summary.slips += sign;
    summary.unsent += isUnsent(slip) ? sign : 0;
    for (const line of slip.lines) {
      const amount = sign * line.amount;
      addTo(summary.debits, line.debitAccountId, amount);
      addTo(summary.credits, line.creditAccountId, amount);
      if (line.debitSubId) {
        addTo(summary.subAccounts, line.debitSubId, amount);
      }
      if (line.creditSubId) {
        addTo(summary.subAccounts, line.creditSubId, -amount);
      }
    }
  }
}

/** The summary of `after`, given that of `before`. Only the slips that differ are added up. */
export function summaryAfter(
  summary: MonthSummary,
  before: readonly Slip[],
  after: readonly Slip[],
): MonthSummary {
  const {removed, added} = changedItems(before, after, compareSlips);
  const next = {
    ...summary,
    debits: {...summary.debits},
    credits: {...summary.credits},
    subAccounts: {...summary.subAccounts},
  };
  count(next, added, 1);
  count(next, removed, -1);
  return next;
}

export const summarise = memo((slips: readonly Slip[]) =>
  summaryAfter(EMPTY_SUMMARY, [], slips),
);
