import type {Month} from '@/domain/calendar';
import {loadMonths, loadOldMonths} from './commit';
import type {Thunk} from './state';

/** For readers of `withOldSlips`: brings both kinds of these months' slips into memory. */
export const loadPastMonths =
  (months: readonly Month[]): Thunk =>
  async dispatch => {
    await dispatch(loadMonths(months));
    await dispatch(loadOldMonths(months));
  };
