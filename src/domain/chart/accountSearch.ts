import {everydayWords, type EverydayWord} from '../everydayWords/dictionary';
import {searchableText} from '../everydayWords/knownReading';
import {accountsInText, accountsOfWord} from '../everydayWords/wordAccounts';
import {memo, once} from '../memo';
import {
  blocksOf,
  joinedSearchable,
  searchable,
  type Searchable,
} from '../search/blocks';
import {matcher, type Matcher} from '../search/match';
import {withShortCode} from '../search/shortCodes';
import {Searcher} from '../search/searcher';
import type {Account, SubAccount} from './account';

type Names = Pick<
  Account,
  'code' | 'name' | 'reading' | 'englishName' | 'shortCode'
>;

const MOST_WORDS = 20;

export const accountSearchable = memo((account: Names): Searchable => {
  const own = account.englishName
    ? searchable(account.name, account.reading, account.shortCode ?? '')
    : searchableText(account.name, account);
  return joinedSearchable(searchable(account.code, account.englishName), own);
});

export const accountKey = (account: Names): string =>
  accountSearchable(account).key;

export const accountBlocks = memo((accounts: readonly Account[]) =>
  blocksOf(accounts, accountSearchable),
);

export const searchableSub = memo((sub: SubAccount) =>
  searchableText(sub.name, sub),
);

const searchableWord = memo(({word, reading}: EverydayWord) =>
  reading ? searchable(word, reading) : searchable(word),
);

/** Shortest first, so that a word typed in full is among the first found. */
export const wordBlocks = once(() => {
  const byLength: EverydayWord[][] = [];
  for (const word of everydayWords()) {
    (byLength[word.word.length] ??= []).push(word);
  }
  return blocksOf(byLength.flat(), searchableWord);
});

export interface AccountMatch {
  account: Account;
  /** The everyday word that matched, when its own name did not. */
  word?: string;
  /** `part` is the start or a piece of an everyday word, and `within` a word inside a longer query. */
  by: 'name' | 'word' | 'part' | 'within';
}

/** The place of each kind of match, by its closeness. A word within the query comes fifth. */
const RANKS = {name: [0, 2, 5], word: [1, 3, 6], within: 4};

/** Finds accounts by code, name, reading, English name or everyday word, keystroke after keystroke. */
export class AccountFinder {
  private readonly byName: Searcher<Account>;
  private byWord?: Searcher<EverydayWord>;

  /** Among equally close names, the `likely` come first. */
  constructor(
    private readonly accounts: readonly Account[],
    likely: readonly Account[] = [],
    private readonly offered: (account: Account) => boolean = () => true,
  ) {
    this.byName = new Searcher(
      [...blocksOf(likely, accountSearchable), ...accountBlocks(accounts)],
      offered,
    );
  }

  /** Of those that match by name, it takes the first `limit`. */
  find(query: string, found: Matcher, limit: number): AccountMatch[] {
    const {accounts} = this;
    const ranks: AccountMatch[][] = [[], [], [], [], [], [], []];
    const named = new Set<Account>();
    const coded = withShortCode(accounts, query).map(item => ({
      item,
      closeness: 0,
    }));
    for (const {item: account, closeness} of [
      ...coded,
      ...this.byName.matches(found, limit),
    ]) {
      named.add(account);
      ranks[RANKS.name[closeness]].push({account, by: 'name'});
    }
    const add = (rank: number, match: AccountMatch) =>
      ranks[rank].push(
        named.has(match.account) ? {account: match.account, by: 'name'} : match,
      );
    this.byWord ??= new Searcher(wordBlocks());
    for (const {item, closeness} of this.byWord.matches(found, MOST_WORDS)) {
      for (const account of accountsOfWord(accounts, item)) {
        add(RANKS.word[closeness], {
          account,
          word: item.word,
          by: closeness ? 'part' : 'word',
        });
      }
    }
    for (const {account, word} of accountsInText(accounts, query)) {
      add(RANKS.within, {account, word, by: 'within'});
    }
    const seen = new Set<Account>();
    return ranks
      .flat()
      .filter(
        ({account}) =>
          !seen.has(account) && seen.add(account) && this.offered(account),
      );
  }
}

/** Every account that matches, closest first. An empty query finds them all. */
export function findAccounts(
  accounts: readonly Account[],
  query: string,
): AccountMatch[] {
  const found = matcher(query);
  return found
    ? new AccountFinder(accounts).find(query, found, Infinity)
    : accounts.map(account => ({account, by: 'name'}));
}

export const searchAccounts = (
  accounts: readonly Account[],
  query: string,
): Account[] => findAccounts(accounts, query).map(({account}) => account);
