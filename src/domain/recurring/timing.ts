import holidayJp from '@holiday-jp/holiday_jp';
import {dayIn, dayNumberOf, daysIn, type Day, type Month} from '../calendar';
import {HOLIDAY_RULES, type Timing} from './recurring';

const DAY_MS = 86_400_000;
const NEW_YEAR = ['12-31', '01-01', '01-02', '01-03'];
/** A weekend or holiday moves a payment by up to this many days. */
export const DRIFT = 4;

/** As `daysBetween` without its sign and without moment, which is too slow for thousands of pairs. */
export const daysApart = (a: Day, b: Day): number =>
  Math.abs(Date.parse(a) - Date.parse(b)) / DAY_MS;

export const isBankHoliday = (day: Day): boolean =>
  [0, 6].includes(new Date(day).getUTCDay()) ||
  NEW_YEAR.includes(day.slice(5)) ||
  day in holidayJp.holidays;

/** The date of that month's period. A holiday may move it into the month before or after. */
export function dateFor(month: Month, {day, onHoliday}: Timing): Day {
  const step = onHoliday === 'later' ? DAY_MS : -DAY_MS;
  let date = dayIn(month, day);
  while (onHoliday !== 'stays' && isBankHoliday(date)) {
    date = new Date(Date.parse(date) + step).toISOString().slice(0, 10);
  }
  return date;
}

/** A month's last day is 31. */
export const usualDayOf = (date: Day): number =>
  dayNumberOf(date) === daysIn(date) ? 31 : dayNumberOf(date);

/** When the slip of a period was dated. */
export interface Dated {
  month: Month;
  date: Day;
}

const MOST_DATES = 12;
/** Each date counts this much of the one after it, so that a new pay day is soon followed. */
const WEIGHT_OF_EARLIER = 0.8;

/**
 * The day and holiday rule that best explain these dates, given newest first.
 * `known` stands unless another explains them better. Only a bank keeps holidays.
 */
export function learnTiming(
  dates: readonly Dated[],
  throughBank: boolean,
  known?: Timing,
): Timing {
  const latest = dates.slice(0, MOST_DATES);
  const errorOf = (timing: Timing) =>
    latest.reduce((error, {month, date}, age) => {
      const off = Math.min(daysApart(date, dateFor(month, timing)), DRIFT);
      return error + off * WEIGHT_OF_EARLIER ** age;
    }, 0);
  let best = known ?? {day: usualDayOf(latest[0].date), onHoliday: 'stays'};
  let least = errorOf(best);
  const days = new Set(
    latest.flatMap(({date}) => [usualDayOf(date), dayNumberOf(date)]),
  );
  for (const onHoliday of throughBank ? HOLIDAY_RULES : ['stays' as const]) {
    for (const day of days) {
      const error = least > 0 ? errorOf({day, onHoliday}) : least;
      if (error < least) {
        [best, least] = [{day, onHoliday}, error];
      }
    }
  }
  return best;
}
