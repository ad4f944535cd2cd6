import {followFirm} from './firmSync';
import {learnHabits} from './habits';
import {refreshToday} from './opening';
import type {Thunk} from './state';

type Stop = () => void;

/** Polled, since timers stand still while a tablet sleeps and its zone can change. */
const followClock = (): Thunk<Stop> => dispatch => {
  const timer = setInterval(() => dispatch(refreshToday()), 1000);
  return () => clearInterval(timer);
};

/** Each starts once storage is open, with or without books, and again after a restore. */
const JOBS: (() => Thunk<Stop>)[] = [followClock, learnHabits, followFirm];

export const startBackgroundWork = (): Thunk<Stop> => dispatch => {
  const stops = JOBS.map(job => dispatch(job()));
  return () => stops.forEach(stop => stop());
};
