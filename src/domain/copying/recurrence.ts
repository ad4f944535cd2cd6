import {
  addMonths,
  dayNumberOf,
  daysIn,
  monthOf,
  type Day,
  type Month,
} from '../calendar';
import {totalOf, type Slip} from '../slips/slip';
import {periodMentions} from './periodMentions';
import {referencesOn} from './references';
import {addTo} from './steps';

export const MONTHS_OF_HISTORY = 6;
/** A weekend or holiday moves a payment by up to this many days. */
const DRIFT = 4;
/** Look-alikes that come more often in a month than this are everyday slips. */
const MOST_ALIKE = 4;
const DAY_MS = 86_400_000;

/** A slip, and the month and day that it stands for. A month's last day is 31. */
export interface Occurrence {
  slip: Slip;
  month: Month;
  day: number;
}

const dayOf = (date: Day): number =>
  dayNumberOf(date) >= 28 && dayNumberOf(date) === daysIn(date)
    ? 31
    : dayNumberOf(date);

/**
 * Repeats of one slip, oldest first. A month-end debit that a holiday pushed
 * to the 4th still counts for its own month, as does a 1st that was paid early.
 */
export function occurrencesOf(slips: readonly Slip[]): Occurrence[] {
  const all = slips.map(slip => ({
    slip,
    month: monthOf(slip.date),
    day: dayOf(slip.date),
  }));
  const early = all.filter(({day}) => day <= 6);
  const late = all.filter(({day}) => day >= 26);
  const monthApart = (slip: Slip, at: number) =>
    Math.abs(
      (Date.parse(slip.date) - Date.parse(slips[at].date)) / DAY_MS - 30,
    ) <= 10;
  if (
    !early.length ||
    !late.length ||
    early.length + late.length < all.length ||
    !slips.slice(1).every(monthApart)
  ) {
    return all;
  }
  const [strays, by, day] =
    late.length >= early.length ? [early, -1, 31] : [late, 1, 1];
  return all.map(each =>
    strays.includes(each)
      ? {slip: each.slip, month: addMonths(each.month, by), day}
      : each,
  );
}

/** The median, for a run given newest first. */
export function usualDay(run: readonly Occurrence[]): number {
  const odd = run.slice(0, run.length >= 5 ? 5 : run.length >= 3 ? 3 : 1);
  return odd.map(({day}) => day).sort((a, b) => a - b)[(odd.length - 1) / 2];
}

function keepsItsDay(run: readonly Occurrence[]): boolean {
  const usual = usualDay(run);
  return run.every(({day}) => Math.abs(day - usual) <= DRIFT);
}

export const keepsItsAmount = (run: readonly Occurrence[]): boolean =>
  run.slice(0, 3).every(({slip}) => totalOf(slip) === totalOf(run[0].slip));

const namesItsPeriod = ({slip}: Occurrence): boolean =>
  slip.lines.some(line =>
    periodMentions(line.description, slip.date).some(({parts}) => !parts.day),
  );

/** It settles one invoice, which says nothing of the next. */
const citesDocument = ({slip}: Occurrence): boolean =>
  referencesOn(slip).length > 0;

/** Several a month that differ only in amount or day, such as two rents from one bank account. */
function sideBySide(months: readonly Occurrence[][]): Occurrence[][] {
  const sorted = months.map(month =>
    [...month].sort(
      (a, b) => a.day - b.day || totalOf(a.slip) - totalOf(b.slip),
    ),
  );
  const runs = sorted[0].map((_, at) => sorted.map(month => month[at]));
  return runs.every(keepsItsDay) ? runs : [];
}

/**
 * The monthly runs among the repeats of one slip, each newest first. `months`
 * holds its occurrences in each earlier month that can be judged, newest first.
 */
export function monthlyRuns(months: readonly Occurrence[][]): Occurrence[][] {
  const counts = months.map(month => month.length);
  const [last = 0, second = 0, third] = counts;
  const run = months.filter(month => month.length === 1).map(([only]) => only);
  if (last === second && last === third) {
    return last === 1
      ? [run]
      : last <= MOST_ALIKE
        ? sideBySide(months.slice(0, 3))
        : [];
  }
  if (run.length < 2 || Math.max(...counts) > 2 || !keepsItsDay(run)) {
    return [];
  }
  // Two in a row may be chance, so it takes new books, a fixed amount or a "for December".
  const begun =
    last === 1 &&
    second === 1 &&
    (keepsItsAmount(run) ||
      namesItsPeriod(run[0]) ||
      (third === undefined && !citesDocument(run[0])));
  const oneOddMonth = counts.length >= 4 && run.length === counts.length - 1;
  return begun || oneOddMonth ? [run] : [];
}

/**
 * Among look-alikes too many or too irregular to pair off, such as twenty
 * tenants' rents: those that keep both their amount and their day.
 */
export function runsByAmount(months: readonly Occurrence[][]): Occurrence[][] {
  const byAmount = months.slice(0, 3).map(month => {
    const groups = new Map<number, Occurrence[]>();
    month.forEach(each => addTo(groups, totalOf(each.slip), each));
    return groups;
  });
  return byAmount.length < 3
    ? []
    : [...byAmount[0].keys()]
        .map(amount => byAmount.map(groups => groups.get(amount) ?? []))
        .filter(run => run.every(month => month.length === 1))
        .map(run => run.flat())
        .filter(keepsItsDay);
}
