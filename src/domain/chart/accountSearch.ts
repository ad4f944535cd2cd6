import {memo} from '../memo';
import {search, searchKey} from '../search/match';
import type {Account} from './account';
import rows from './defaultAccounts.json';

type Searchable = Pick<Account, 'code' | 'name' | 'reading' | 'englishName'>;

/** For an account given no reading: that of the default account within its name, as 買掛金 in 買掛金(海外). */
function borrowedReading(name: string): string {
  const known =
    rows.find(row => row.name === name) ??
    rows.find(row => name.includes(row.name));
  return known ? name.replace(known.name, known.reading) : '';
}

export const accountKey = memo((account: Searchable) =>
  searchKey(
    account.code,
    account.name,
    account.reading || borrowedReading(account.name),
    account.englishName,
  ),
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
