import {MonthsNotLoaded, type Books} from '@/domain/books';
import type {Month} from '@/domain/calendar';
import {loadMonths} from './commit';
import {selectBooks, type Thunk} from './state';

export type Reading<Result> =
  | {result: Result; missing?: undefined}
  | {result?: undefined; missing: readonly Month[]};

/** The result, or the months that must come from disk before there can be one. */
export function tryReading<Result>(
  books: Books,
  read: (books: Books) => Result,
): Reading<Result> {
  try {
    return {result: read(books)};
  } catch (error) {
    if (error instanceof MonthsNotLoaded) {
      return {missing: error.months};
    }
    throw error;
  }
}

/** Works something out from the books, loading only the months that it turns out to need. */
export const readBooks =
  <Result>(read: (books: Books) => Result): Thunk<Promise<Result>> =>
  async (dispatch, getState) => {
    const reading = tryReading(selectBooks(getState()), read);
    if (!reading.missing) {
      return reading.result;
    }
    await dispatch(loadMonths(reading.missing));
    return dispatch(readBooks(read));
  };
