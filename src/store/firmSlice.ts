import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {Month} from '@/domain/calendar';
import type {Problem} from '@/domain/problem';
import {booksOpened} from './booksSlice';
import {sessionExpired, signedIn, signedOut} from './sessionSlice';

/** How dealings with the firm's server stand. None of it is stored. */
export interface FirmState {
  /** Rises when the books or the login change, which voids work begun before. */
  generation: number;
  /** A 401 has not been answered with the sign-in form yet. */
  asksSignIn: boolean;
  /** Batches that these books lack are being brought in, so nothing may be queued. */
  catchingUp: boolean;
  /** The months that were found damaged, which sending goes on without. */
  damagedMonths: Month[];
  /** Why the last round stopped short. */
  problem: Problem | null;
  /** That was for want of an answer, so it may mend itself. */
  waiting: boolean;
  /** Why the last invite code was refused. */
  linkProblem: Problem | null;
  /** Receipt files on their way, for a batch that goes out or comes back. */
  transfer: {batchId: string; done: number; total: number} | null;
}

const initialState: FirmState = {
  generation: 0,
  asksSignIn: false,
  catchingUp: false,
  damagedMonths: [],
  problem: null,
  waiting: false,
  linkProblem: null,
  transfer: null,
};

export const firmSlice = createSlice({
  name: 'firm',
  initialState,
  reducers: {
    firmChanged(firm, {payload}: PayloadAction<Partial<FirmState>>) {
      Object.assign(firm, payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionExpired, firm => ({...firm, asksSignIn: true}))
      .addMatcher(
        isAnyOf(booksOpened, signedIn, signedOut),
        ({generation}) => ({
          ...initialState,
          generation: generation + 1,
        }),
      ),
});

export const {firmChanged} = firmSlice.actions;
