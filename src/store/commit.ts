import {
  MonthsNotLoaded,
  unloaded,
  unloadedOld,
  withSummaries,
  type Books,
  type Change,
} from '@/domain/books';
import type {Month} from '@/domain/calendar';
import {Refusal} from '@/domain/problem';
import {nullIfDamaged} from '@/services/storage/values';
import {changeStored, monthsLoaded} from './booksSlice';
import {selectBooks, type State, type Thunk} from './state';

const readMonths =
  (months: readonly Month[]): Thunk =>
  async (dispatch, getState, {storage}) => {
    for (const month of unloaded(selectBooks(getState()), months)) {
      const slips = await storage.readMonth(selectBooks(getState()), month);
      dispatch(monthsLoaded({months: {[month]: slips}}));
    }
  };

const readOldMonths =
  (months: readonly Month[]): Thunk =>
  async (dispatch, getState, {storage}) => {
    for (const month of unloadedOld(selectBooks(getState()), months)) {
      const slips = await storage.readOldMonth(month);
      dispatch(monthsLoaded({oldMonths: {[month]: slips}}));
    }
  };

/** Brings older months into memory, one a turn, so that a Save never waits long. */
export const loadMonths =
  (months: readonly Month[]): Thunk =>
  async (dispatch, getState, {inTurn}) => {
    for (const month of unloaded(selectBooks(getState()), months)) {
      await inTurn(() => dispatch(readMonths([month])));
    }
  };

/** The same for the slips from the user's old software, which start-up never reads. */
export const loadOldMonths =
  (months: readonly Month[]): Thunk =>
  async (dispatch, getState, {inTurn}) => {
    for (const month of unloadedOld(selectBooks(getState()), months)) {
      await inTurn(() => dispatch(readOldMonths([month])));
    }
  };

/** A damaged month counts as empty here, so that it can be removed or brought in again. */
const readOldMonthsToReplace =
  (months: readonly Month[]): Thunk =>
  async (dispatch, _getState, {storage}) => {
    for (const month of months) {
      const slips = await storage.readOldMonth(month).catch(nullIfDamaged);
      dispatch(monthsLoaded({oldMonths: {[month]: slips ?? []}}));
    }
  };

const businessId = (state: State) => state.books?.business.id;

const withoutUnchanged = (books: Books, change: Change): Change =>
  Object.fromEntries(
    Object.entries(change).filter(
      ([name, value]) =>
        value !== undefined && value !== books[name as keyof Change],
    ),
  );

/**
 * The one way to change the books. `recipe` sees the latest books, and may be
 * run again after a month that it needs has been loaded. The change is written
 * in one transaction and shown only afterwards. Resolves to the books after it.
 */
export const commit =
  (recipe: (books: Books) => Change): Thunk<Promise<Books>> =>
  (dispatch, getState, {inTurn, storage}) => {
    // A restore may put another business in place while this waits for its turn.
    const meantFor = businessId(getState());
    return inTurn(async function attempt(): Promise<Books> {
      if (!getState().status.open || businessId(getState()) !== meantFor) {
        throw new Refusal('storage.notOpen');
      }
      const books = selectBooks(getState());
      try {
        const change = withoutUnchanged(books, recipe(books));
        const unread = unloadedOld(books, Object.keys(change.oldMonths ?? {}));
        if (unread.length) {
          await dispatch(readOldMonthsToReplace(unread));
          return await attempt();
        }
        if (Object.keys(change).length) {
          const summed = withSummaries(books, change);
          await storage.write(books, summed);
          dispatch(changeStored(summed));
        }
        return selectBooks(getState());
      } catch (error) {
        if (!(error instanceof MonthsNotLoaded)) {
          throw error;
        }
        await dispatch(readMonths(error.months));
        return attempt();
      }
    });
  };
