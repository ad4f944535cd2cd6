import {MonthsNotLoaded, type Books, type Change} from '@/domain/books';
import type {Month} from '@/domain/calendar';
import {readablePart, type DamagedMonths} from '@/domain/sending/readable';
import {nullIfDamaged} from '@/services/storage/values';
import {commit, loadMonths} from '../commit';
import {firmChanged} from '../firmSlice';
import type {Thunk} from '../state';

/** Loads what it can, and notes the months that are damaged. */
export const loadReadable =
  (months: readonly Month[]): Thunk =>
  async (dispatch, getState) => {
    for (const month of months) {
      if ((await dispatch(loadMonths([month])).catch(nullIfDamaged)) === null) {
        const damaged = new Set(getState().firm.damagedMonths).add(month);
        dispatch(firmChanged({damagedMonths: [...damaged].sort()}));
      }
    }
  };

export type ReadableRecipe = (books: Books, damaged: DamagedMonths) => Change;

/** `commit` on the books without their damaged months, so that one of those stops nothing else. */
export const commitReadable =
  (recipe: ReadableRecipe): Thunk<Promise<Books>> =>
  async (dispatch, getState) => {
    let missing: readonly Month[] = [];
    const after = await dispatch(
      commit(books => {
        const {readable, damaged} = readablePart(
          books,
          getState().firm.damagedMonths,
        );
        try {
          return recipe(readable, damaged);
        } catch (error) {
          if (!(error instanceof MonthsNotLoaded)) {
            throw error;
          }
          missing = error.months;
          return {};
        }
      }),
    );
    if (missing.length === 0) {
      return after;
    }
    await dispatch(loadReadable(missing));
    return dispatch(commitReadable(recipe));
  };
