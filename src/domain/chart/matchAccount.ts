import {everydayWords} from '../everydayWords/dictionary';
import {accountsOfWord} from '../everydayWords/wordAccounts';
import {once} from '../memo';
import type {Account, Chart} from './account';
import {isCalled, nameKey} from './editing';

const wordsByName = once(
  () => new Map(everydayWords().map(word => [nameKey(word.word), word])),
);

/**
 * The account that another program's name surely means: one of that name, or
 * the only one that it is an everyday word for. Undefined when in doubt.
 */
export function matchAccount(
  {accounts}: Pick<Chart, 'accounts'>,
  name: string,
): Account | undefined {
  const key = nameKey(name);
  const named = key ? accounts.find(each => isCalled(each, key)) : undefined;
  const word = wordsByName().get(key);
  const meant = word ? accountsOfWord(accounts, word) : [];
  return named ?? (meant.length === 1 ? meant[0] : undefined);
}
