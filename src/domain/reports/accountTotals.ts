import {slipsOf, storedMonthsIn, type Books} from '../books';
import {
  dayIn,
  monthEnd,
  monthOf,
  within,
  type Month,
  type Period,
} from '../calendar';
import type {Account} from '../chart/account';
import {sum} from '../money';
import {summarise, type MonthSummary} from '../summary';
import {compareText} from '../text';

export interface AccountAmount {
  account: Account;
  amount: number;
}

export const sumOf = (rows: readonly AccountAmount[]): number =>
  sum(rows.map(row => row.amount));

/** Only a month that the period cuts has to be in memory. */
function summaryOf(books: Books, month: Month, period: Period): MonthSummary {
  const inner = month > monthOf(period.from) && month < monthOf(period.to);
  return inner ||
    (within(dayIn(month, 1), period) && within(monthEnd(month), period))
    ? books.summaries[month]
    : summarise(
        slipsOf(books, month).filter(slip => within(slip.date, period)),
      );
}

export const summariesIn = (books: Books, period: Period): MonthSummary[] =>
  storedMonthsIn(books, period).map(month => summaryOf(books, month, period));

/** Credits less debits for revenue, the reverse for expenses. By code, without accounts that net to nothing. */
export function netAmounts(
  books: Books,
  category: 'revenue' | 'expense',
  period: Period,
): AccountAmount[] {
  const summaries = summariesIn(books, period);
  const sign = category === 'expense' ? 1 : -1;
  return books.accounts
    .filter(account => account.category === category)
    .map(account => {
      let amount = 0;
      for (const {debits, credits} of summaries) {
        amount += (debits[account.id] ?? 0) - (credits[account.id] ?? 0);
      }
      return {account, amount: sign * amount};
    })
    .filter(row => row.amount !== 0)
    .sort((a, b) => compareText(a.account.code, b.account.code));
}
