import type {Account} from '../chart/account';
import {
  accountSearchable,
  findAccounts,
  type AccountMatch,
} from '../chart/accountSearch';
import {byId} from '../memo';
import {matcher} from '../search/match';
import {Searcher} from '../search/searcher';
import {blocksOf, joinedSearchable, type Searchable} from '../search/blocks';

export type ListedAccount = AccountMatch & {id: string};

/** Each with the everyday word that found it, and an id for its row. */
export const findListedAccounts = (
  accounts: readonly Account[],
  query: string,
): ListedAccount[] =>
  findAccounts(accounts, query).map(match => ({
    ...match,
    id: match.account.id,
  }));

/** A search of sub-accounts or phrases stops here; more typing finds the rest. */
export const MOST_FOUND = 100;

export interface OfAccount {
  accountId: string | null;
}

export type Finder<Item> = (
  items: readonly Item[],
  accounts: readonly Account[],
) => (query: string) => readonly Item[];

/**
 * For sub-accounts or phrases: a search by their own words or by their
 * account's, newest first, so that what was just added is in view.
 */
export function finderBy<Item extends OfAccount>(
  searchableOf: (item: Item) => Searchable,
): Finder<Item> {
  return (items, accounts) => {
    const newestFirst = [...items].reverse();
    const searcher = new Searcher(
      blocksOf(newestFirst, item => {
        const account = byId(accounts).get(item.accountId ?? '');
        const own = searchableOf(item);
        return account
          ? joinedSearchable(own, accountSearchable(account))
          : own;
      }),
    );
    return query => {
      const found = matcher(query);
      return found ? searcher.find(found, MOST_FOUND) : newestFirst;
    };
  };
}
