import type {Books, Change} from '../../domain/books';
import {Refusal} from '../../domain/problem';
import {FirmApiError, type FirmApi} from '../../services/firmApi/firmApi';
import {commit} from '../commit';
import {firmApi} from '../session';
import type {Thunk} from '../state';

/** One exchange with the server, for one login and one set of books. */
export interface Round {
  api: FirmApi;
  /** `commit`, but refused once a restore or a sign-in has overtaken the round. */
  commit(recipe: (books: Books) => Change): Promise<Books>;
}

export const startRound = (): Thunk<Round> => (dispatch, getState) => {
  const {era} = getState().firm;
  return {
    api: dispatch(firmApi()),
    commit: recipe =>
      dispatch(
        commit(books => {
          if (getState().firm.era !== era) {
            throw new Refusal('api.cancelled');
          }
          return recipe(books);
        }),
      ),
  };
};

/** The server said no, and asking again will not help. */
export const isRefused = (error: unknown): error is FirmApiError =>
  error instanceof FirmApiError && error.kind === 'refused';
