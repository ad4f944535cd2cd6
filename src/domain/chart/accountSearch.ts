import {everydayWords} from '../everydayWords/dictionary';
import {searchableText} from '../everydayWords/knownReading';
import {accountsInText, accountsOfWord} from '../everydayWords/wordAccounts';
import {memo, once} from '../memo';
import {matcher, type Matcher} from '../search/match';
import {withShortCode} from '../search/shortCodes';
import {Searcher, searchable, type Searchable} from '../search/searcher';
import type {Account, SubAccount} from './account';

type Names = Pick<
  Account,
  'code' | 'name' | 'reading' | 'englishName' | 'shortCode'
>;

/** More than any panel shows; further typing finds the rest. */
const MOST_BY_NAME = 100;
const MOST_WORDS = 40;

export const accountSearchable = memo((account: Names): Searchable => {
  const own = account.englishName
    ? searchable(account.name, account.reading, account.shortCode ?? '')
    : searchableText(account.name, account);
  const more = searchable(account.code, account.englishName);
  return {key: more.key + own.key, outline: more.outline + own.outline};
});

export const accountKey = (account: Names): string =>
  accountSearchable(account).key;

export const searchableSub = memo((sub: SubAccount) => {
  const {key, outline} = searchableText(sub.name, sub);
  return {key, outline, sub};
});

/** Shortest first, so that a word typed in full is among the first found. */
export const searchableWords = once(() =>
  everydayWords()
    .map(word => ({
      word,
      ...(word.reading
        ? searchable(word.word, word.reading)
        : searchable(word.word)),
    }))
    .sort((a, b) => a.word.word.length - b.word.word.length),
);
const wordSearcher = once(() => new Searcher(searchableWords()));

export interface AccountMatch<Item = Account> {
  account: Item;
  /** The everyday word that matched, when its own name did not. */
  word?: string;
  /** `part` is the start or a piece of an everyday word, and `within` a word inside a longer query. */
  by: 'name' | 'word' | 'part' | 'within';
}

/** Finds accounts by code, name, reading, English name or everyday word, keystroke after keystroke. */
export class AccountFinder<Item extends Account> {
  private byName?: Searcher<Searchable & {account: Item}>;

  /** `accounts` is the whole chart, and `offered` those to find, in their order for equally close matches. */
  constructor(
    private readonly accounts: readonly Item[],
    private readonly offered: readonly Item[] = accounts,
  ) {}

  find(
    query: string,
    found: Matcher,
    limit = MOST_BY_NAME,
  ): AccountMatch<Item>[] {
    this.byName ??= new Searcher(
      this.offered.map(account => {
        const {key, outline} = accountSearchable(account);
        return {key, outline, account};
      }),
    );
    // Whole name, whole word, start of a name, start of a word, within the query, elsewhere in a name, in a word.
    const ranks: AccountMatch<Item>[][] = [[], [], [], [], [], [], []];
    for (const account of withShortCode(this.accounts, query)) {
      ranks[0].push({account, by: 'name'});
    }
    for (const {account, key} of this.byName.find(found, limit)) {
      ranks[[0, 2, 5][found.closeness(key)]].push({account, by: 'name'});
    }
    for (const {word, key} of wordSearcher().find(found, MOST_WORDS)) {
      const closeness = found.closeness(key);
      for (const account of accountsOfWord(this.accounts, word)) {
        ranks[[1, 3, 6][closeness]].push({
          account,
          word: word.word,
          by: closeness ? 'part' : 'word',
        });
      }
    }
    ranks[4] = accountsInText(this.accounts, query).map(({account, word}) => ({
      account,
      word,
      by: 'within',
    }));
    const named = new Set(
      [0, 2, 5].flatMap(rank => ranks[rank]).map(each => each.account),
    );
    const left = new Set(this.offered);
    return ranks
      .flat()
      .filter(({account}) => left.delete(account))
      .map(match =>
        named.has(match.account) ? {account: match.account, by: 'name'} : match,
      );
  }
}

/** Every account that matches, closest first. An empty query finds them all. */
export function findAccounts<Item extends Account>(
  accounts: readonly Item[],
  query: string,
): AccountMatch<Item>[] {
  const found = matcher(query);
  return found
    ? new AccountFinder(accounts).find(query, found, Infinity)
    : accounts.map(account => ({account, by: 'name'}));
}

export const searchAccounts = <Item extends Account>(
  accounts: readonly Item[],
  query: string,
): Item[] => findAccounts(accounts, query).map(({account}) => account);
