import type {Books, Change} from '@/domain/books';
import {editNoted} from './backupSlice';
import {commit} from './commit';
import type {Thunk} from './state';

export const noteEdit =
  (): Thunk<unknown> =>
  (dispatch, _getState, {now}) =>
    dispatch(editNoted(now().toISOString()));

/** `commit` for the user's changes that carry no time, which the backup reminder would miss. */
export const edit =
  (recipe: (books: Books) => Change): Thunk<Promise<Books>> =>
  async dispatch => {
    const books = await dispatch(commit(recipe));
    dispatch(noteEdit());
    return books;
  };
