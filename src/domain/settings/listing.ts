import type {Account} from '../chart/account';
import {
  accountSearchable,
  findAccounts,
  type AccountMatch,
} from '../chart/accountSearch';
import {byId} from '../memo';
import {matcher} from '../search/match';
import {Searcher, type Searchable} from '../search/searcher';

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
    const withAccount = (item: Item) => {
      const {key, outline} = searchableOf(item);
      const account = byId(accounts).get(item.accountId ?? '');
      const more = account
        ? accountSearchable(account)
        : {key: '', outline: ''};
      return {item, key: key + more.key, outline: outline + more.outline};
    };
    let searcher: Searcher<Searchable & {item: Item}> | undefined;
    return query => {
      const found = matcher(query);
      if (!found) {
        return newestFirst;
      }
      searcher ??= new Searcher(newestFirst.map(withAccount));
      return searcher.find(found).map(({item}) => item);
    };
  };
}
