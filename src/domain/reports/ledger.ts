import {broughtForward} from '../balances';
import type {Books} from '../books';
import type {Period} from '../calendar';
import type {Account, Chart} from '../chart/account';
import {journal, type JournalEntry} from './journal';

const LEDGER_ROLES = ['cash', 'pettyCash', 'bank'] as const;
export type LedgerRole = (typeof LEDGER_ROLES)[number];

export const isLedger = (kind: string): kind is LedgerRole =>
  LEDGER_ROLES.some(role => role === kind);

/** A line between two sub-accounts of the account is both in and out. */
export interface LedgerEntry extends JournalEntry {
  moneyIn: number;
  moneyOut: number;
  balance: number;
}

export interface Ledger {
  broughtForward: number;
  entries: LedgerEntry[];
  moneyIn: number;
  moneyOut: number;
  closing: number;
}

export function ledger(
  books: Books,
  accountId: string,
  period: Period,
): Ledger {
  const lines = journal(books, period);
  const start = broughtForward(books, accountId, period.from);
  const book: Ledger = {
    broughtForward: start,
    entries: [],
    moneyIn: 0,
    moneyOut: 0,
    closing: start,
  };
  for (const {slip, line} of lines) {
    const moneyIn = line.debitAccountId === accountId ? line.amount : 0;
    const moneyOut = line.creditAccountId === accountId ? line.amount : 0;
    if (moneyIn || moneyOut) {
      book.moneyIn += moneyIn;
      book.moneyOut += moneyOut;
      book.closing += moneyIn - moneyOut;
      book.entries.push({slip, line, moneyIn, moneyOut, balance: book.closing});
    }
  }
  return book;
}

/** The accounts that this kind of book can show. A hidden one keeps its book, and comes last. */
export const ledgerAccounts = (chart: Chart, role: LedgerRole): Account[] =>
  [false, true].flatMap(hidden =>
    chart.accounts.filter(
      account => account.role === role && account.hidden === hidden,
    ),
  );
