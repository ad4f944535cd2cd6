import {
  NO_SLIPS,
  prepareLookup,
  recent,
  storedMonths,
  type Books,
} from '@/domain/books';
import {
  accountKey,
  searchableSub,
  searchableWords,
} from '@/domain/chart/accountSearch';
import {SLIPS_A_STEP, type Steps} from '@/domain/copying/steps';
import {everydayWords} from '@/domain/everydayWords/dictionary';
import {readingFinder} from '@/domain/everydayWords/knownReading';
import {spellingFinder} from '@/domain/everydayWords/wordsInText';
import {memo} from '@/domain/memo';
import {withOldSlips} from '@/domain/oldBooks/withOldSlips';
import {searchablePhrase} from '@/domain/phrases';
import {matcher} from '@/domain/search/match';
import {withShortCode} from '@/domain/search/shortCodes';
import {phraseWordings} from '@/domain/suggestions/descriptions';
import {History} from '@/domain/suggestions/history';
import {phraseFinder} from '@/domain/suggestions/phraseIndex';
import {runInSlices} from './inSlices';
import {loadPastMonths} from './oldBooks';
import {selectBooks, type Context, type Thunk} from './state';

/** What a cell waits for when the history is behind. */
const SLIPS_AT_ONCE = 100;

const slotOf = memo((_context: Context) => ({history: new History()}));

export const currentHistory =
  (): Thunk<History> => (_dispatch, getState, context) => {
    const {history} = slotOf(context);
    history.follow(withOldSlips(selectBooks(getState())), SLIPS_AT_ONCE);
    return history;
  };

function* eachInSteps<Item>(
  items: readonly Item[],
  prepare: (item: Item) => unknown,
): Steps {
  for (const item of items) {
    prepare(item);
    yield;
  }
}

/** Works out ahead what the first keystroke would otherwise wait for. */
function* prepareSearch({accounts, subAccounts, phrases}: Books): Steps {
  for (const prepare of [
    everydayWords,
    readingFinder,
    spellingFinder,
    searchableWords,
  ]) {
    prepare();
    yield;
  }
  yield* eachInSteps(accounts, accountKey);
  yield* eachInSteps(subAccounts, searchableSub);
  yield* eachInSteps(phrases, searchablePhrase);
  phraseWordings(phrases);
  yield;
  phraseFinder(phrases);
  yield;
  withShortCode(phrases, '');
  // wanakana builds its tables on first use.
  matcher('a');
}

/**
 * Reads the recent months that start-up left on disk and learns them, newest
 * first, leaving the frames between to the user. Returns the way to stop it.
 */
export const learnHistory =
  (done = () => {}): Thunk<() => void> =>
  (dispatch, getState, context) => {
    const books = () => withOldSlips(selectBooks(getState()));
    // After a restore, starting again is quicker than forgetting.
    const history = (slotOf(context).history = new History());
    function* steps(): Steps {
      // The first screen is drawn first.
      yield Promise.resolve();
      if (!getState().books) {
        return;
      }
      yield* prepareSearch(books());
      for (const month of recent(storedMonths(books()))) {
        // A month that cannot be read says so where it is asked for.
        yield dispatch(loadPastMonths([month])).catch(() => {});
        // The first Save looks for its slip in every recent month.
        prepareLookup(selectBooks(getState()).months[month] ?? NO_SLIPS);
        while (!history.follow(books(), SLIPS_A_STEP)) {
          yield;
          history.likeliest();
          yield;
        }
      }
    }
    return runInSlices(steps(), {done, failed: done});
  };
