import {memo} from '../memo';
import {search, searchKey} from '../search/match';
import type {Account} from './account';

type Searchable = Pick<Account, 'code' | 'name' | 'reading' | 'englishName'>;

export const accountKey = memo((account: Searchable) =>
  searchKey(account.code, account.name, account.reading, account.englishName),
);

/** By code, name, reading or English name. Equally close matches keep their order. */
export const searchAccounts = <Item extends Searchable>(
  accounts: readonly Item[],
  query: string,
): Item[] =>
  search(
    accounts.map(account => ({account, key: accountKey(account)})),
    query,
  ).map(found => found.account);
