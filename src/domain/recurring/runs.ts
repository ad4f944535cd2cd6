import {
  addMonths,
  dayIn,
  monthOf,
  monthsBetween,
  type Month,
} from '../calendar';
import {referencesOn} from '../copying/references';
import {repeatKey} from '../copying/repeatKey';
import {addTo} from '../copying/steps';
import {totalOf, type Slip} from '../slips/slip';
import {learnCounters} from './counters';
import {INTERVALS, type Interval} from './recurring';
import {DRIFT, daysApart, usualDayOf} from './timing';
import {plainNumbers, wordingOf} from './wording';

/** How many periods back a run is judged. */
const PERIODS_JUDGED = 6;
/** Look-alikes that come more often in a month than this are told apart by amount alone. */
const MOST_ALIKE = 4;

/** A slip, and the month and day that it stands for. A month's last day is 31. */
export interface Occurrence {
  slip: Slip;
  month: Month;
  day: number;
}

/** Slips that have come at a steady interval, newest first. */
export interface Run {
  interval: Interval;
  occurrences: Occurrence[];
}

export interface Calendar {
  /** The month after those that are judged. */
  current: Month;
  /** Whether a slip that is missing from that month was missed, not skipped or yet to be entered. */
  isJudged(month: Month, day: number): boolean;
}

/** Two in one month that name different months, as when January's pay is paid on 28 December, stand for a month each. */
function byNamedMonth(all: Occurrence[]): Occurrence[] | undefined {
  const named = all.flatMap(({slip}) => wordingOf(slip).month ?? []);
  const paidIn = new Set(all.map(({month}) => month));
  if (new Set(named).size < all.length || paidIn.size === all.length) {
    return undefined;
  }
  const lags = all.map(({month}, at) => monthsBetween(named[at], month));
  const usualLag = [...lags].sort((a, b) => a - b)[Math.floor(lags.length / 2)];
  return all
    .map((each, at) => ({...each, month: addMonths(named[at], usualLag)}))
    .sort((a, b) => monthsBetween(a.month, b.month));
}

/**
 * Newest first. A month-end debit that a holiday pushed to the 4th still
 * counts for its own month, as does a 1st that was paid early.
 */
function occurrencesOf(slips: readonly Slip[]): Occurrence[] {
  const all = slips
    .map(slip => ({
      slip,
      month: monthOf(slip.date),
      day: usualDayOf(slip.date),
    }))
    .reverse();
  const early = all.filter(({day}) => day <= 7);
  const late = all.filter(({day}) => day >= 26);
  const spaced = all
    .slice(1)
    .every(({slip}, at) => daysApart(slip.date, all[at].slip.date) >= 20);
  if (!spaced || early.length + late.length < all.length) {
    return byNamedMonth(all) ?? all;
  }
  // A holiday moves few of them, and none onto the 1st or from the 26th.
  const [strays, by, day] =
    late.length >= early.length ? [early, -1, 31] : [late, 1, 1];
  return all.map(each =>
    strays.includes(each)
      ? {slip: each.slip, month: addMonths(each.month, by), day}
      : each,
  );
}

function keepsItsDay(run: readonly Occurrence[]): boolean {
  const days = run.map(({day}) => day).sort((a, b) => a - b);
  const usual = days[Math.floor(days.length / 2)];
  return run.every(
    ({month, day}) =>
      daysApart(dayIn(month, day), dayIn(month, usual)) <= DRIFT,
  );
}

const keepsItsAmount = (run: readonly Occurrence[]): boolean =>
  run.slice(0, 3).every(({slip}) => totalOf(slip) === totalOf(run[0].slip));

/**
 * Two in a row may be chance, unless they say more than that they came twice.
 * Two that are two or three months apart may be a monthly slip with gaps.
 */
const showsItRecurs = (run: readonly Occurrence[], interval: Interval) =>
  learnCounters(run.slice(0, 2), interval).length > 0 ||
  (interval !== 2 &&
    interval !== 3 &&
    (keepsItsAmount(run) || !!wordingOf(run[0].slip).month));

const sameLines = ({slip: a}: Occurrence, {slip: b}: Occurrence): boolean =>
  a.lines.length === b.lines.length &&
  a.lines.every(
    (line, at) =>
      repeatKey({lines: [line]}) === repeatKey({lines: [b.lines[at]]}),
  );

function intervalOf(all: readonly Occurrence[]): Interval | undefined {
  const months = [...new Set(all.map(({month}) => month))].slice(0, 3);
  const gaps = months
    .slice(1)
    .map((month, at) => monthsBetween(month, months[at]));
  return INTERVALS.find(interval => interval === Math.min(...gaps));
}

/** The one run that all these slips make, if they do. */
function runOf(slips: readonly Slip[], calendar: Calendar): Run | undefined {
  const all = occurrencesOf(slips).filter(
    ({month}) => month < calendar.current,
  );
  const interval = intervalOf(all);
  if (!interval) {
    return undefined;
  }
  const [latest] = all;
  const sinceLatest = monthsBetween(latest.month, calendar.current) - 1;
  const periods: Occurrence[][] = [];
  for (
    let month = addMonths(latest.month, sinceLatest - (sinceLatest % interval));
    periods.length < PERIODS_JUDGED &&
    monthsBetween(month, calendar.current) <= 24;
    month = addMonths(month, -interval)
  ) {
    const from = addMonths(month, 1 - interval);
    const found = all.filter(each => each.month >= from && each.month <= month);
    if (found.length > 0 || calendar.isJudged(month, latest.day)) {
      periods.push(found);
    }
  }
  const counts = periods.map(found => found.length);
  const run = periods
    .filter(found => found.length === 1)
    .map(([only]) => only)
    .filter(({month}) => monthsBetween(month, latest.month) % interval === 0);
  const inARow = periods.findIndex(
    ([first], at) => !first || first !== run[at],
  );
  const unbroken = inARow < 0 ? periods.length : inARow;
  // A slip whose lines change every time would be proposed wrongly every time.
  if (run.length < 2 || !sameLines(run[0], run[1])) {
    return undefined;
  }
  const steady = Math.max(...counts) <= 2 && keepsItsDay(run);
  const threeInARow = unbroken >= 3 && (interval === 1 || steady);
  const inNewBooks =
    interval === 1 && periods.length === 2 && !referencesOn(latest.slip).length;
  const begun =
    unbroken === 2 &&
    steady &&
    (inNewBooks || interval === 12 || showsItRecurs(run, interval));
  const oneOddPeriod =
    steady && periods.length >= 4 && run.length === periods.length - 1;
  return threeInARow || begun || oneOddPeriod
    ? {interval, occurrences: run}
    : undefined;
}

function groupsBy(
  slips: readonly Slip[],
  keyOf: (slip: Slip) => unknown,
): Slip[][] {
  const groups = new Map<unknown, Slip[]>();
  slips.forEach(slip => addTo(groups, keyOf(slip), slip));
  return [...groups.values()];
}

export const byDayThenAmount = (a: Slip, b: Slip): number =>
  usualDayOf(a.date) - usualDayOf(b.date) || totalOf(a) - totalOf(b);

/** The first of each month, the second of each month and so on, when every recent month has as many. */
function sideBySide(slips: readonly Slip[]): Slip[][] {
  const months = groupsBy(slips, slip => monthOf(slip.date))
    .slice(-3)
    .map(month => month.sort(byDayThenAmount));
  const {length} = months[0];
  return length <= MOST_ALIKE && months.every(month => month.length === length)
    ? months[0].map((_, at) => months.map(month => month[at]))
    : [];
}

/** Among look-alikes, such as twenty tenants' rents, a run needs three slips on their usual day. */
function runsAmong(slips: readonly Slip[], calendar: Calendar): Run[] {
  const whole = runOf(slips, calendar);
  if (whole) {
    return [whole];
  }
  const runsIn = (groups: Slip[][]) =>
    groups
      .flatMap(group =>
        group.length < 3 ? [] : (runOf(group, calendar) ?? []),
      )
      .filter(({occurrences: run}) => run.length >= 3 && keepsItsDay(run));
  const earlier = slips.filter(slip => monthOf(slip.date) < calendar.current);
  const groups = earlier.length > 0 ? sideBySide(earlier) : [];
  const [byAmount, byRank] = [runsIn(groupsBy(slips, totalOf)), runsIn(groups)];
  return byRank.length === groups.length && byRank.length > byAmount.length
    ? byRank
    : byAmount;
}

/**
 * The runs among slips with the same words and accounts, given oldest first.
 * Those with the same numbers are tried first, so that 第1駐車場 and 第2駐車場 stay apart.
 */
export function findRuns(slips: readonly Slip[], calendar: Calendar): Run[] {
  const alike = groupsBy(slips, slip => plainNumbers(slip).join(' '));
  const rest = new Set(slips);
  const runs = alike.flatMap(group => {
    const found = group.length < 2 ? [] : runsAmong(group, calendar);
    if (found.length > 0) {
      group.forEach(slip => rest.delete(slip));
    }
    return found;
  });
  return alike.length > 1 && rest.size > 1
    ? [...runs, ...runsAmong([...rest], calendar)]
    : runs;
}
