import {storedMonths} from '@/domain/books';
import type {CopyGrid} from '@/domain/copyGrid/grid';
import {SlipSearch, type Sought} from '@/domain/copying/search';
import {setFavourite} from '@/domain/copying/shortcuts';
import type {Steps} from '@/domain/copying/steps';
import {withOldSlips} from '@/domain/oldBooks/withOldSlips';
import {problemOf, type Problem} from '@/domain/problem';
import type {Draft} from '@/domain/slips/draft';
import type {Posted} from '@/domain/slips/posting';
import type {Slip} from '@/domain/slips/slip';
import {commit} from './commit';
import {runInSlices} from './inSlices';
import {loadPastMonths} from './oldBooks';
import {saveSlips, undoSaveSlips} from './slips';
import {selectBooks, type Thunk} from './state';

export const pinSlip = (slip: Slip, pinned: boolean) =>
  commit(books => setFavourite(books, slip, pinned));

export const keepGrid = (copyGrid: CopyGrid | null) =>
  commit(() => ({copyGrid}));

/** Saves the drafts and puts the grid away, in one transaction. */
export const saveGrid = (drafts: readonly Draft[]) =>
  saveSlips(drafts, () => ({copyGrid: null}));

/** Takes the slips out again and brings their grid back, unless another has been begun. */
export const undoSaveGrid = (posted: Posted, grid: CopyGrid) =>
  undoSaveSlips(posted, books => ({copyGrid: books.copyGrid ?? grid}));

/** A search so far. Its lists go on growing until it is `done`. */
export interface Found extends Pick<
  SlipSearch,
  'slips' | 'repeats' | 'hidden'
> {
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
    const books = () => withOldSlips(selectBooks(getState()));
    const search = new SlipSearch(books(), sought);
    const found = (done: boolean): Found => {
      const {slips, repeats, hidden} = search;
      return {slips, repeats, hidden, done};
    };
    function* steps(): Steps {
      for (const month of [...storedMonths(books())].reverse()) {
        if (!books().months[month]) {
          if (!sought.query.trim() && search.slips.length) {
            return;
          }
          yield dispatch(loadPastMonths([month]));
        }
        yield* search.through(books().months[month]);
      }
    }
    return runInSlices(steps(), {
      paused: () => report(found(false)),
      done: () => report(found(true)),
      failed: error => report({...found(true), problem: problemOf(error)}),
    });
  };
