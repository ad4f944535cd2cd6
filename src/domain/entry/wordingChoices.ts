import {matcher, matching} from '../search/match';
import type {Situation} from '../suggestions/accounts';
import {
  accountIdOf,
  isCurrent,
  textOf,
  type Wording,
  type Wordings,
} from '../suggestions/descriptions';
import {CHIPS, LISTED, type PickItem, type Group} from './choices';

const FEW_CHIPS = 6;
const LISTED_UNSEARCHED = 300;

/** No text twice for one account: the first list that has it wins. */
function wordingChoices(
  situation: Situation,
  lists: [Group, readonly Wording[]][],
): PickItem[] {
  const {books} = situation;
  const seen = new Set<string>();
  const choices: PickItem[] = [];
  for (const [group, wordings] of lists) {
    for (const wording of wordings) {
      const name = `${accountIdOf(books, wording)}${textOf(wording)}`;
      if (!seen.has(name) && isCurrent(books, wording)) {
        seen.add(name);
        choices.push({kind: 'wording', wording, group});
      }
    }
  }
  return choices;
}

export function searchWordings(
  situation: Situation,
  wordings: Wordings,
  typed: string,
  order: (keyof Wordings)[],
): PickItem[] {
  const found = matcher(typed);
  return wordingChoices(
    situation,
    order.map(group => [
      group,
      matching(wordings[group], found, found ? LISTED : LISTED_UNSEARCHED),
    ]),
  );
}

/** Phrases only make up a short row, so that they do not push the accounts out of sight. */
export const usualWordings = (
  situation: Situation,
  {past, accountPhrases}: Wordings,
): PickItem[] =>
  wordingChoices(situation, [
    ['usual', past.slice(0, CHIPS * 3)],
    ['usual', accountPhrases.slice(0, Math.max(0, FEW_CHIPS - past.length))],
  ]).slice(0, CHIPS);
