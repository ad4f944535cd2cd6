import type {Profile} from '@/domain/api/auth';
import type {State} from './state';

/** Null when signed out. */
export const selectProfile = (state: State): Profile | null =>
  state.session.profile;

export const selectIsStaff = (state: State): boolean =>
  selectProfile(state)?.role === 'firmStaff';
