import type {Books} from '../books';
import type {Period} from '../calendar';
import {netAmounts, sumOf, type AccountAmount} from './accountTotals';

export interface RevenueAndExpense {
  revenueAccounts: AccountAmount[];
  expenseAccounts: AccountAmount[];
  revenue: number;
  expenses: number;
  /** Approximate: nothing is adjusted for stock, depreciation or accruals. */
  profit: number;
}

export function revenueAndExpense(
  books: Books,
  period: Period,
): RevenueAndExpense {
  const revenueAccounts = netAmounts(books, 'revenue', period);
  const expenseAccounts = netAmounts(books, 'expense', period);
  const revenue = sumOf(revenueAccounts);
  const expenses = sumOf(expenseAccounts);
  return {
    revenueAccounts,
    expenseAccounts,
    revenue,
    expenses,
    profit: revenue - expenses,
  };
}
