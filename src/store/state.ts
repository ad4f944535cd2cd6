import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import * as z from 'zod';
import type {Books} from '@/domain/books';
import {Refusal} from '@/domain/problem';
import type {HabitIndex} from '@/domain/suggestions/habitIndex';
import type {Services} from '@/services/services';
import type {BookStorage} from '@/services/storage/bookStorage';
import {backupSlice, backupStateSchema} from './backupSlice';
import {booksReducer} from './booksSlice';
import {firmSlice} from './firmSlice';
import {preferencesSchema, preferencesSlice} from './preferencesSlice';
import {sessionSlice, storedSessionSchema} from './sessionSlice';
import {statusSlice} from './statusSlice';
import {cachedTemplatesSchema, templatesSlice} from './templatesSlice';

export const rootReducer = combineReducers({
  status: statusSlice.reducer,
  session: sessionSlice.reducer,
  firm: firmSlice.reducer,
  books: booksReducer,
  preferences: preferencesSlice.reducer,
  templates: templatesSlice.reducer,
  backup: backupSlice.reducer,
});

/** The small slices that redux-persist keeps, checked on their way back in. */
export const settingsSchema = z
  .object({
    session: storedSessionSchema,
    preferences: preferencesSchema,
    templates: cachedTemplatesSchema,
    backup: backupStateSchema,
  })
  .partial();
export type Settings = z.infer<typeof settingsSchema>;

export type State = ReturnType<typeof rootReducer>;

/** What thunks are given. */
export interface Context extends Services {
  storage: BookStorage;
  /** Not in a `memo`: Hermes stops the app while it marks whatever only a WeakMap holds. */
  habitIndex: HabitIndex;
  /** Runs jobs one after another, so that each sees the books that the last one left. */
  inTurn<T>(job: () => Promise<T>): Promise<T>;
  /** Hands redux-persist what was read, and lets it write from then on. */
  resumeSettings(settings: Settings | undefined): Promise<void>;
}

export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  State,
  Context,
  UnknownAction
>;
export type Dispatch = ThunkDispatch<State, Context, UnknownAction>;

export function selectBooks(state: State): Books {
  if (!state.books) {
    throw new Refusal('storage.notOpen');
  }
  return state.books;
}
