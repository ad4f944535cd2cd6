import {broughtForward} from '../balances';
import type {Books} from '../books';
import {addDays, type Period} from '../calendar';
import type {Account, Chart} from '../chart/account';
import {subAccountBalance, type LedgerSubject} from './balanceList';
import {forEachLine, type JournalEntry} from './journal';

const LEDGER_ROLES = ['cash', 'pettyCash', 'bank'] as const;
export type LedgerRole = (typeof LEDGER_ROLES)[number];

export const isLedgerRole = (role: string): role is LedgerRole =>
  LEDGER_ROLES.some(each => each === role);

/** A line between two sub-accounts is both a debit and a credit of their account. */
export interface LedgerEntry extends JournalEntry {
  debit: number;
  credit: number;
  balance: number;
}

/** Its balances are debits less credits, whatever the account. */
export interface Ledger {
  broughtForward: number;
  entries: LedgerEntry[];
  debits: number;
  credits: number;
  closing: number;
}

export function ledger(
  books: Books,
  {accountId, subAccountId}: LedgerSubject,
  period: Period,
): Ledger {
  const whole = subAccountId === undefined;
  const opening = whole
    ? broughtForward(books, accountId, period.from)
    : subAccountBalance(
        books,
        accountId,
        subAccountId,
        addDays(period.from, -1),
      );
  const entries: LedgerEntry[] = [];
  let debits = 0;
  let credits = 0;
  forEachLine(books, period, (slip, line) => {
    const debited =
      line.debitAccountId === accountId &&
      (whole || line.debitSubId === subAccountId);
    const credited =
      line.creditAccountId === accountId &&
      (whole || line.creditSubId === subAccountId);
    if (debited || credited) {
      const debit = debited ? line.amount : 0;
      const credit = credited ? line.amount : 0;
      debits += debit;
      credits += credit;
      const balance = opening + debits - credits;
      entries.push({slip, line, debit, credit, balance});
    }
  });
  const closing = opening + debits - credits;
  return {broughtForward: opening, entries, debits, credits, closing};
}

/** The accounts that this kind of book can show. A hidden one keeps its book, and comes last. */
export const ledgerAccounts = (chart: Chart, role: LedgerRole): Account[] =>
  [false, true].flatMap(hidden =>
    chart.accounts.filter(
      account => account.role === role && account.hidden === hidden,
    ),
  );
