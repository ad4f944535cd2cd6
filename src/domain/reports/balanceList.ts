import type {Books} from '../books';
import type {Day} from '../calendar';
import type {Account, SubAccount} from '../chart/account';
import {memo} from '../memo';
import {sum} from '../money';
import {compareText} from '../text';
import {summariesIn} from './accountTotals';

/** What a ledger shows: an account, one of its sub-accounts, or with null its lines that name none. */
export type LedgerSubject = {
  accountId: string;
  subAccountId?: string | null;
};

/** Debits less credits. */
export interface Balance extends LedgerSubject {
  account: Account;
  amount: number;
}

/** Balances are kept as debits less credits. Times this, what is owed or earned reads as positive. */
export const usualSign = ({category}: Pick<Account, 'category'>): 1 | -1 =>
  category === 'asset' || category === 'expense' ? 1 : -1;

type Totals = Record<string, number>;

const BEFORE_ALL: Day = '0000-01-01';

/** By the id of an account or a sub-account. An account that has never been used has no entry. */
function amountsAfter(books: Books, day: Day): Partial<Totals> {
  const amounts: Totals = {};
  function add(totals: Totals, sign = 1) {
    for (const id in totals) {
      amounts[id] = (amounts[id] ?? 0) + sign * totals[id];
    }
  }
  for (const {accountId, subAccountId, amount} of books.openingBalances) {
    add({[accountId]: amount, ...(subAccountId && {[subAccountId]: amount})});
  }
  for (const summary of summariesIn(books, {from: BEFORE_ALL, to: day})) {
    add(summary.debits);
    add(summary.credits, -1);
    add(summary.subAccounts);
  }
  return amounts;
}

export const subAccountsByAccount = memo((all: readonly SubAccount[]) => {
  const grouped = new Map<string, SubAccount[]>();
  for (const sub of all) {
    const siblings = grouped.get(sub.accountId) ?? [];
    grouped.set(sub.accountId, siblings);
    siblings.push(sub);
  }
  return grouped;
});

/**
 * At the close of a day, each account that has been used, by code, followed by
 * its sub-accounts. What those leave of its balance has a row of its own.
 */
export function balanceList(books: Books, day: Day): Balance[] {
  const amounts = amountsAfter(books, day);
  const subsOf = subAccountsByAccount(books.subAccounts);
  return books.accounts
    .filter(({id}) => id in amounts)
    .sort((a, b) => compareText(a.code, b.code))
    .flatMap(account => {
      const row = (amount = 0, subAccountId?: string | null): Balance => ({
        account,
        accountId: account.id,
        subAccountId,
        amount,
      });
      const whole = row(amounts[account.id]);
      const parts = (subsOf.get(account.id) ?? [])
        .filter(({id, hidden}) => !hidden || amounts[id])
        .map(({id}) => row(amounts[id], id));
      const rest = whole.amount - sum(parts.map(part => part.amount));
      return parts.length > 0 && rest !== 0
        ? [whole, ...parts, row(rest, null)]
        : [whole, ...parts];
    });
}

/** At the close of a day, as debits less credits. */
export function subAccountBalance(
  books: Books,
  accountId: string,
  subAccountId: string | null,
  day: Day,
): number {
  const amounts = amountsAfter(books, day);
  const amountOf = (id: string) => amounts[id] ?? 0;
  const subs = subAccountsByAccount(books.subAccounts).get(accountId) ?? [];
  return subAccountId
    ? amountOf(subAccountId)
    : amountOf(accountId) - sum(subs.map(({id}) => amountOf(id)));
}
