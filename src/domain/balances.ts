import {slipsOf, storedMonths, type Books} from './books';
import {
  addDays,
  dayNumberOf,
  daysIn,
  monthEnd,
  monthOf,
  type Day,
  type Month,
} from './calendar';
import type {Chart, Role} from './chart/account';
import {byId} from './memo';
import type {Slip, SlipLine} from './slips/slip';

/** What a line adds to an account: its debit less its credit. */
export const movementOf = (
  line: Pick<SlipLine, 'amount'> & {
    debitAccountId: string | null;
    creditAccountId: string | null;
  },
  accountId: string,
): number =>
  (line.debitAccountId === accountId ? line.amount : 0) -
  (line.creditAccountId === accountId ? line.amount : 0);

/** At the close of a day. Needs that day's month, unless the day ends it. */
export function balanceAfter(
  books: Books,
  accountId: string,
  day: Day,
): number {
  const current = monthOf(day);
  const whole = day === monthEnd(current);
  let balance = 0;
  for (const opening of books.openingBalances) {
    balance += opening.accountId === accountId ? opening.amount : 0;
  }
  for (const month of storedMonths(books)) {
    if (month < current || (whole && month === current)) {
      const {debits, credits} = books.summaries[month];
      balance += (debits[accountId] ?? 0) - (credits[accountId] ?? 0);
    }
  }
  for (const slip of whole ? [] : slipsOf(books, current)) {
    if (slip.date <= day) {
      for (const line of slip.lines) {
        balance += movementOf(line, accountId);
      }
    }
  }
  return balance;
}

export const broughtForward = (
  books: Books,
  accountId: string,
  from: Day,
): number => balanceAfter(books, accountId, addDays(from, -1));

export const isCashRole = (role: Role | undefined): boolean =>
  role === 'cash' || role === 'pettyCash';

export interface DayTotals {
  cashIn: number;
  /** Also the graphs' cash spending. */
  cashOut: number;
  sales: number;
  purchases: number;
}

/** Money moved between cash and petty cash is neither in nor out. */
function totalsOf(chart: Chart, slips: readonly Slip[]): DayTotals {
  const accounts = byId(chart.accounts);
  const totals = {cashIn: 0, cashOut: 0, sales: 0, purchases: 0};
  for (const slip of slips) {
    for (const line of slip.lines) {
      const debit = accounts.get(line.debitAccountId)?.role;
      const credit = accounts.get(line.creditAccountId)?.role;
      if (isCashRole(debit) !== isCashRole(credit)) {
        totals[isCashRole(debit) ? 'cashIn' : 'cashOut'] += line.amount;
      }
      totals.sales += credit === 'sales' ? line.amount : 0;
      totals.purchases += debit === 'purchase' ? line.amount : 0;
    }
  }
  return totals;
}

export const totalsOn = (books: Books, day: Day): DayTotals =>
  totalsOf(
    books,
    slipsOf(books, monthOf(day)).filter(slip => slip.date === day),
  );

/** One for each day of the month, from the 1st. */
export function totalsByDay(books: Books, month: Month): DayTotals[] {
  const days = Array.from({length: daysIn(month)}, (): Slip[] => []);
  for (const slip of slipsOf(books, month)) {
    days[dayNumberOf(slip.date) - 1].push(slip);
  }
  return days.map(slips => totalsOf(books, slips));
}
