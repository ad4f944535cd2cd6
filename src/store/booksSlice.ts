import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {Books, Change, Months} from '@/domain/books';
import {summarise} from '@/domain/summary';

export const booksOpened = createAction<Books | null>('books/opened');
export const monthsLoaded = createAction<Months>('books/monthsLoaded');
/** Dispatched only after the change is on disk. */
export const changeStored = createAction<Change>('books/changeStored');

/** Not a `createSlice`: Immer would walk and freeze every slip that is loaded. */
export function booksReducer(
  books: Books | null = null,
  action: UnknownAction,
): Books | null {
  if (booksOpened.match(action)) {
    return action.payload;
  }
  if (books && monthsLoaded.match(action)) {
    return {...books, months: {...action.payload, ...books.months}};
  }
  if (books && changeStored.match(action)) {
    const {months, ...documents} = action.payload;
    const next = {...books, ...documents};
    if (months) {
      next.months = {...books.months, ...months};
      next.summaries = {...books.summaries};
      for (const [month, slips] of Object.entries(months)) {
        next.summaries[month] = summarise(slips);
      }
    }
    return next;
  }
  return books;
}
