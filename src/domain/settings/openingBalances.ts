import type {OpeningBalance} from '../business';
import {
  findAccount,
  type Account,
  type Chart,
  type SubAccount,
} from '../chart/account';
import {refuse} from '../problem';
import {subAccountsByAccount, usualSign} from '../reports/balanceList';
import {parseBalance} from '../typing/amount';

export type Place = Omit<OpeningBalance, 'amount'>;

type Source = Chart & {openingBalances: readonly OpeningBalance[]};

const idOf = ({accountId, subAccountId}: Place) => subAccountId ?? accountId;

export interface OpeningRow extends Place {
  id: string;
  account: Account;
  sub?: SubAccount;
  /** As the user types it: what is held, or for a liability what is owed. */
  amount: number;
}

/**
 * Each asset and liability, followed by its sub-accounts. Anything else, and
 * anything hidden, is listed only while it has a balance.
 */
export function openingRows(books: Source): OpeningRow[] {
  const amounts = new Map(books.openingBalances.map(b => [idOf(b), b.amount]));
  const subsOf = subAccountsByAccount(books.subAccounts);
  return books.accounts.flatMap(account => {
    const offered =
      !account.hidden &&
      (account.category === 'asset' || account.category === 'liability');
    return [undefined, ...(subsOf.get(account.id) ?? [])].flatMap(sub => {
      const place = {accountId: account.id, subAccountId: sub?.id ?? null};
      const id = idOf(place);
      const stored = amounts.get(id);
      const amount = stored ? usualSign(account) * stored : 0;
      return amount || (offered && !sub?.hidden)
        ? {...place, id, account, sub, amount}
        : [];
    });
  });
}

export function withOpeningBalance(
  books: Source,
  {accountId, subAccountId}: Place,
  typed: string,
): OpeningBalance[] {
  const {value, problem} = parseBalance(typed);
  refuse(problem);
  const place = {accountId, subAccountId};
  const account = findAccount(books, accountId);
  const others = books.openingBalances.filter(b => idOf(b) !== idOf(place));
  return value && account
    ? [...others, {...place, amount: usualSign(account) * value}]
    : others;
}
