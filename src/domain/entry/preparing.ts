import type {Books} from '../books';
import {accountBlocks, wordBlocks} from '../chart/accountSearch';
import type {Steps} from '../copying/steps';
import {everydayWords} from '../everydayWords/dictionary';
import {readingFinder} from '../everydayWords/knownReading';
import {spellingFinder} from '../everydayWords/wordsInText';
import type {Block} from '../search/blocks';
import {matcher} from '../search/match';
import {withShortCode} from '../search/shortCodes';
import {SLIP_TYPES} from '../slips/slip';
import {MOST_PAST, sortedPhrases} from '../suggestions/descriptionLists';
import type {HabitIndex} from '../suggestions/habitIndex';
import {phraseFinder} from '../suggestions/phraseIndex';
import {subAccountBlocks, subAccountsByAccount} from './subAccountItems';

function* prepareBlocks<Item>(blocks: readonly Block<Item>[]): Steps {
  for (const block of blocks) {
    block.prepare();
    yield;
  }
}

/** Works out ahead what the first keystroke would otherwise wait for. */
export function* prepareLists({accounts, subAccounts, phrases}: Books): Steps {
  for (const prepare of [everydayWords, readingFinder, spellingFinder]) {
    prepare();
    yield;
  }
  yield* prepareBlocks(wordBlocks());
  yield* prepareBlocks(accountBlocks(accounts));
  for (const subs of subAccountsByAccount(subAccounts).values()) {
    yield* prepareBlocks(subAccountBlocks(subs));
  }
  const phraseBlocks = sortedPhrases(phrases)(accounts);
  yield;
  yield* prepareBlocks(
    phraseBlocks('general', 'expenses', 'others', 'unusable'),
  );
  phraseFinder(phrases);
  yield;
  withShortCode(phrases, '');
  // wanakana builds its tables on first use.
  matcher('a');
}

/** The same for earlier lines, once they have been learned. */
export function* preparePastLines(
  habitIndex: HabitIndex,
  {accounts}: Books,
): Steps {
  for (const name of [...SLIP_TYPES, ...accounts.map(({id}) => id)]) {
    yield* prepareBlocks(habitIndex.likeliest(name, MOST_PAST));
  }
}
