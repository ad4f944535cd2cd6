import type {Account} from '../chart/account';
import {accountKey} from '../chart/accountSearch';
import {byId, memo} from '../memo';
import {search, searchKey} from '../search/match';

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
  wordsOf: (item: Item) => string,
): Finder<Item> {
  const ownKey = memo((item: Item) => searchKey(wordsOf(item)));
  return (items, accounts) => {
    const newestFirst = [...items].reverse();
    const known = byId(accounts);
    let keyed: {item: Item; key: string}[] | undefined;
    return query => {
      if (!query.trim()) {
        return newestFirst;
      }
      keyed ??= newestFirst.map(item => {
        const account = known.get(item.accountId ?? '');
        return {item, key: ownKey(item) + (account ? accountKey(account) : '')};
      });
      return search(keyed, query).map(found => found.item);
    };
  };
}
