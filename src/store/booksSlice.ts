import {createAction, type UnknownAction} from '@reduxjs/toolkit';
import type {Books, Change, SummedChange} from '@/domain/books';

export const booksOpened = createAction<Books | null>('books/opened');
export const monthsLoaded =
  createAction<Pick<Change, 'months' | 'oldMonths'>>('books/monthsLoaded');
/** Dispatched only after the change is on disk. */
export const changeStored = createAction<SummedChange>('books/changeStored');

function withChange(books: Books, change: SummedChange): Books {
  const {months, oldMonths, summaries, ...documents} = change;
  return {
    ...books,
    ...documents,
    ...(months && {months: {...books.months, ...months}}),
    ...(oldMonths && {oldMonths: {...books.oldMonths, ...oldMonths}}),
    ...(summaries && {summaries: {...books.summaries, ...summaries}}),
  };
}

/** Not a `createSlice`: Immer would walk and freeze every slip that is loaded. */
export function booksReducer(
  books: Books | null = null,
  action: UnknownAction,
): Books | null {
  if (booksOpened.match(action)) {
    return action.payload;
  }
  if (books && (monthsLoaded.match(action) || changeStored.match(action))) {
    return withChange(books, action.payload);
  }
  return books;
}
