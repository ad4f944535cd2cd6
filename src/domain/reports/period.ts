import {
  addDays,
  addMonths,
  dayIn,
  dayNumberOf,
  daysBetween,
  monthOf,
  monthsBetween,
  type Period,
} from '../calendar';

/** The last day of the month that every month has. */
const COMMON_DAY = 28;

/** How many months a period is, as 1 April to 30 September or the 21st to the 20th are; else 0. */
export function monthsIn({from, to}: Period): number {
  const after = addDays(to, 1);
  const start = dayNumberOf(from);
  return start <= COMMON_DAY && start === dayNumberOf(after)
    ? monthsBetween(monthOf(from), monthOf(after))
    : 0;
}

/** The period of the same length, in months or else in days, that many lengths later. */
export function stepPeriod(period: Period, by: number): Period {
  const {from, to} = period;
  const months = monthsIn(period);
  if (months === 0) {
    const days = (daysBetween(from, to) + 1) * by;
    return {from: addDays(from, days), to: addDays(to, days)};
  }
  const startOf = (step: number) =>
    dayIn(addMonths(monthOf(from), months * step), dayNumberOf(from));
  return {from: startOf(by), to: addDays(startOf(by + 1), -1)};
}
