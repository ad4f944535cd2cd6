import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Day} from '@/domain/calendar';
import type {Problem} from '@/domain/problem';

export interface Status {
  today: Day;
  open: boolean;
  /** Why the books are not open; null while they are being read. */
  openProblem: Problem | null;
  /** How far the stored books have been converted to this version's format, while they are. */
  upgradePercent: number | null;
  /** Setup was left by way of Bring in past slips. */
  oldBooksNext: boolean;
  /** Set while the last write of the device's settings has failed. */
  settingsProblem: Problem | null;
}

const initialState: Status = {
  today: '',
  open: false,
  openProblem: null,
  upgradePercent: null,
  oldBooksNext: false,
  settingsProblem: null,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    statusChanged(status, {payload}: PayloadAction<Partial<Status>>) {
      Object.assign(status, payload);
    },
  },
});

export const {statusChanged} = statusSlice.actions;
