import type {Account} from '../chart/account';
import {defaultAccountId} from '../chart/defaultChart';
import {memo} from '../memo';
import type {TaxCategory} from '../tax';
import type {EverydayWord} from './dictionary';
import type {WordGroup} from './wordGroup';
import {wordsInText} from './wordsInText';

export interface WordMatch {
  account: Account;
  /** The everyday word that led to it. */
  word: string;
  /** No word says more than where, who or why. */
  weak: boolean;
  strong: boolean;
}

/** A weak word tips a word's second account over its first, and loses to any other word's first. */
const WEIGHT = {first: 1, other: 0.6, weak: 0.45, strong: 1.1};
/** In プリンター インク, the last word says what was paid for. */
const LATER = 0.01;

const strengthOf = ({weak, strong}: WordGroup): number =>
  weak ? WEIGHT.weak : strong ? WEIGHT.strong : 1;

const lookUp = memo((accounts: readonly Account[]) => {
  const byId = new Map(accounts.map(account => [account.id, account]));
  const banks = accounts.filter(account => account.role === 'bank');
  const firstOf = (codes: string): Account[] =>
    codes
      .split('|')
      .flatMap(code => byId.get(defaultAccountId(code)) ?? [])
      .slice(0, 1);
  return memo((group: WordGroup) => {
    const names = group.addedAs?.split(' ');
    return [
      ...new Set([
        ...(names ? accounts.filter(({name}) => names.includes(name)) : []),
        ...group.accounts
          .split(' ')
          .flatMap(codes => (codes === 'bank' ? banks : firstOf(codes))),
      ]),
    ];
  });
});

/** Those of these accounts that a word points to, likeliest first. */
export const accountsOfWord = (
  accounts: readonly Account[],
  {group}: EverydayWord,
): Account[] => lookUp(accounts)(group);

/** The accounts that the words within a text point to, best first. */
export function accountsInText(
  accounts: readonly Account[],
  text: string,
  allowed: (account: Account) => boolean = () => true,
): WordMatch[] {
  const scores = new Map<
    Account,
    {word: string; best: number; total: number}
  >();
  const counted = new Set<WordGroup>();
  wordsInText(text).forEach((found, place) => {
    const {word, group} = found;
    // Two shops of one kind say no more than one.
    if (counted.has(group)) {
      return;
    }
    counted.add(group);
    accountsOfWord(accounts, found)
      .filter(allowed)
      .forEach((account, rank) => {
        const weight =
          (rank ? WEIGHT.other : WEIGHT.first) * strengthOf(group) +
          place * LATER;
        const before = scores.get(account) ?? {word, best: 0, total: 0};
        scores.set(account, {
          word: weight > before.best ? word : before.word,
          best: Math.max(weight, before.best),
          total: before.total + weight,
        });
      });
  });
  return [...scores]
    .sort(([, a], [, b]) => b.total - a.total)
    .map(([account, {word, best}]) => ({
      account,
      word,
      weak: best < WEIGHT.other,
      strong: best >= WEIGHT.strong,
    }));
}

/** The tax that a word within the text settles for this account. Of several, the last: 新聞 電子版. */
export const taxInText = (
  accounts: readonly Account[],
  text: string,
  accountId: string,
): TaxCategory | undefined =>
  wordsInText(text)
    .reverse()
    .find(
      word =>
        word.group.tax &&
        accountsOfWord(accounts, word).some(({id}) => id === accountId),
    )?.group.tax;
