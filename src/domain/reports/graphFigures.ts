import {totalsByDay} from '../balances';
import type {Books} from '../books';
import {addMonths, type Month, type Period} from '../calendar';
import {defaultAccountId} from '../chart/defaultChart';
import {sum} from '../money';
import {netAmounts, sumOf, type AccountAmount} from './accountTotals';

export const PIE_ACCOUNTS = 7;

/** A value for each day of the month. */
export function daily(
  books: Books,
  month: Month,
): {sales: number[]; cashSpending: number[]} {
  const days = totalsByDay(books, month);
  return {
    sales: days.map(day => day.sales),
    cashSpending: days.map(day => day.cashOut),
  };
}

/** Twelve months from `first`. Credits only, so before refunds. */
export function monthlySales(
  books: Books,
  first: Month,
): {month: Month; sales: number}[] {
  const accounts = books.accounts.filter(account => account.role === 'sales');
  return Array.from({length: 12}, (_, index) => {
    const month = addMonths(first, index);
    const credits = books.summaries[month]?.credits ?? {};
    return {month, sales: sum(accounts.map(({id}) => credits[id] ?? 0))};
  });
}

/** Opening and closing stock move a cost between years, and are no spending. */
const STOCK_TAKING = ['611', '613'].map(defaultAccountId);

/** Its four parts add up to the expenses of the revenue-and-expense table. */
export interface ExpenseComposition {
  /** Net amounts above zero, largest first, ties by account code. */
  top: AccountAmount[];
  other: number;
  /** What the pie leaves out. */
  stockTaking: number;
  belowZero: number;
}

export function expenseComposition(
  books: Books,
  period: Period,
): ExpenseComposition {
  const all = netAmounts(books, 'expense', period);
  const spending = all.filter(row => !STOCK_TAKING.includes(row.account.id));
  const ranked = spending
    .filter(row => row.amount > 0)
    .sort((a, b) => b.amount - a.amount);
  return {
    top: ranked.slice(0, PIE_ACCOUNTS),
    other: sumOf(ranked.slice(PIE_ACCOUNTS)),
    stockTaking: sumOf(all) - sumOf(spending),
    belowZero: sumOf(spending) - sumOf(ranked),
  };
}
