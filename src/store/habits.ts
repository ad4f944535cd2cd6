import {NO_SLIPS, prepareLookup, recent, storedMonths} from '@/domain/books';
import type {Steps} from '@/domain/copying/steps';
import {prepareLists, preparePastLines} from '@/domain/entry/preparing';
import {withOldSlips} from '@/domain/oldBooks/withOldSlips';
import {HabitIndex} from '@/domain/suggestions/habitIndex';
import {runInSlices} from './inSlices';
import {loadPastMonths} from './oldBooks';
import {selectBooks, type Thunk} from './state';

/** About two milliseconds' work on Hermes. It is also what a cell waits for when learning is behind. */
const SLIPS_A_STEP = 15;

export const currentHabits =
  (): Thunk<HabitIndex> =>
  (_dispatch, getState, {habitIndex}) => {
    habitIndex.follow(withOldSlips(selectBooks(getState())), SLIPS_A_STEP);
    return habitIndex;
  };

/**
 * Reads the recent months that start-up left on disk and learns them, newest
 * first, leaving the frames between to the user. Returns the way to stop it.
 */
export const learnHabits =
  (done = () => {}): Thunk<() => void> =>
  (dispatch, getState, context) => {
    const books = () => withOldSlips(selectBooks(getState()));
    // After a restore, starting again is quicker than forgetting.
    const habitIndex = (context.habitIndex = new HabitIndex());
    function* steps(): Steps {
      // The first screen is drawn first.
      yield Promise.resolve();
      if (!getState().books) {
        return;
      }
      yield* prepareLists(books());
      for (const month of recent(storedMonths(books()))) {
        // A month that cannot be read says so where it is asked for.
        yield dispatch(loadPastMonths([month])).catch(() => {});
        // The first Save looks for its slip in every recent month.
        prepareLookup(selectBooks(getState()).months[month] ?? NO_SLIPS);
        while (!habitIndex.follow(books(), SLIPS_A_STEP)) {
          yield;
        }
      }
      yield* preparePastLines(habitIndex, books());
    }
    return runInSlices(steps(), {done, failed: done});
  };
