import fc from 'fast-check';
import type {Day} from '@/domain/calendar';

/** By `Date` alone, as a second opinion on the calendar module. */
export const shifted = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * 86_400_000).toISOString().slice(0, 10);

/** In the first twenty years of Reiwa. */
export const anyDay = fc.nat(7300).map(days => shifted('2019-05-01', days));
