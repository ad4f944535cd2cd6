import type {State} from './state';

export const selectIsStaff = (_state: State): boolean => false;
