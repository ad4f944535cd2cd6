import {storedMonths} from '@/domain/books';
import {keepCopies} from '@/domain/copying/copies';
import {findDue, monthsForDue, type Due} from '@/domain/copying/due';
import {SlipSearch, type Sought} from '@/domain/copying/search';
import {setFavourite, setSkip, type Skip} from '@/domain/copying/shortcuts';
import type {Steps} from '@/domain/copying/steps';
import {problemOf, type Problem} from '@/domain/problem';
import type {Draft} from '@/domain/slips/draft';
import type {Slip} from '@/domain/slips/slip';
import {commit, loadMonths} from './commit';
import {runInSlices, type Watcher} from './inSlices';
import {refreshToday} from './opening';
import {selectBooks, type Thunk} from './state';

export const pinSlip = (slip: Slip, pinned: boolean) =>
  commit(books => setFavourite(books, slip, pinned));

export const skipDue = (skip: Skip, skipped: boolean) =>
  commit(books => setSkip(books, skip, skipped));

/** All of them become drafts, or none. */
export const storeCopies =
  (copies: readonly Draft[]): Thunk<Promise<unknown>> =>
  dispatch => {
    const today = dispatch(refreshToday());
    return dispatch(commit(books => keepCopies(books, copies, today)));
  };

/** A search so far. Its lists go on growing until it is `done`. */
export interface Found extends Pick<SlipSearch, 'slips' | 'repeats'> {
  done: boolean;
  /** Why an older month could not be read. */
  problem?: Problem;
}

/**
 * Searches every month, newest first, and reports after each slice of work.
 * With no words it reads from disk only until it has something to show.
 * Returns the way to stop it.
 */
export const searchSlips =
  (sought: Sought, report: (found: Found) => void): Thunk<() => void> =>
  (dispatch, getState) => {
    const books = () => selectBooks(getState());
    const search = new SlipSearch(books(), sought);
    const {slips, repeats} = search;
    function* steps(): Steps {
      for (const month of [...storedMonths(books())].reverse()) {
        if (!books().months[month]) {
          if (!sought.query.trim() && slips.length) {
            return;
          }
          yield dispatch(loadMonths([month]));
        }
        yield* search.through(books().months[month]);
      }
    }
    return runInSlices(steps(), {
      paused: () => report({slips, repeats, done: false}),
      done: () => report({slips, repeats, done: true}),
      failed: error =>
        report({slips, repeats, done: true, problem: problemOf(error)}),
    });
  };

/** Starts only after the screen has been drawn. Returns the way to stop it. */
export const workOutDue =
  (watcher: Watcher<Due[]>): Thunk<() => void> =>
  (dispatch, getState) => {
    const {today} = getState().status;
    function* steps(): Steps<Due[]> {
      yield dispatch(loadMonths(monthsForDue(today)));
      return yield* findDue(selectBooks(getState()), today);
    }
    return runInSlices(steps(), watcher);
  };
