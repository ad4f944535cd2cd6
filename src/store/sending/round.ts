import type {Books} from '@/domain/books';
import {problemOf, Refusal, type Problem} from '@/domain/problem';
import {FirmApiError, type FirmApi} from '@/services/firmApi/firmApi';
import {firmApi} from '../session';
import type {Thunk} from '../state';
import {commitReadable, type ReadableRecipe} from './readable';

/** One exchange with the server, for one login and one set of books. */
export interface Round {
  api: FirmApi;
  /** `commitReadable`, but refused once a restore or a sign-in has overtaken the round. */
  commit(recipe: ReadableRecipe): Promise<Books>;
  /** The books after every change that was asked for before. */
  books(): Promise<Books>;
}

export const startRound = (): Thunk<Round> => (dispatch, getState) => {
  const {generation} = getState().firm;
  const guarded: Round['commit'] = recipe =>
    dispatch(
      commitReadable((books, damaged) => {
        if (getState().firm.generation !== generation) {
          throw new Refusal('api.cancelled');
        }
        return recipe(books, damaged);
      }),
    );
  return {
    api: dispatch(firmApi()),
    commit: guarded,
    books: () => guarded(() => ({})),
  };
};

/** The reason, when the server said no and asking again will not help. Throws any other error on. */
export function refusalIn(error: unknown): Problem {
  if (error instanceof FirmApiError && error.kind === 'refused') {
    return problemOf(error);
  }
  throw error;
}

export const isUnreachable = (error: unknown): boolean =>
  error instanceof FirmApiError && error.kind === 'unreachable';
