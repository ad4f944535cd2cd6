import {NO_SLIPS, type Books} from '../books';
import {
  addMonths,
  dayIn,
  dayNumberOf,
  monthOf,
  monthsBetween,
  type Day,
  type Month,
} from '../calendar';
import type {Chart} from '../chart/account';
import {memo} from '../memo';
import type {Draft} from '../slips/draft';
import {totalOf, type Slip} from '../slips/slip';
import {movedCopy} from './copies';
import {
  MONTHS_OF_HISTORY,
  keepsItsAmount,
  monthlyRuns,
  occurrencesOf,
  runsByAmount,
  usualDay,
  type Occurrence,
} from './recurrence';
import {referencesOn, withoutReferences} from './references';
import {accountsKey, repeatKey} from './repeatKey';
import {skipsIn} from './shortcuts';
import {StandIns} from './standIns';
import {SLIPS_A_STEP, addTo, type Steps} from './steps';

/** A slip that comes every month and has not been entered for this one. */
export interface Due {
  /** The same from month to month. */
  id: string;
  /** Its latest occurrence. */
  source: Slip;
  date: Day;
  /** How far the source's period words have to move. */
  months: number;
  amountVaries: boolean;
  /** The source's invoice numbers that were not on the slip before it. */
  staleReferences: string[];
}

/** By this day a month's slips are taken to be in, since its last days may have none. */
const MONTH_WRITTEN_UP = 25;

const keyOf = memo((slip: Slip) => repeatKey(slip));
const idOf = (key: string, run: number): string => `${run} ${key}`;

/** Oldest first within each key. */
function* repeatsIn(
  months: readonly (readonly Slip[])[],
): Steps<Map<string, Slip[]>> {
  const repeats = new Map<string, Slip[]>();
  for (const slips of months) {
    for (let from = 0; from < slips.length; from += SLIPS_A_STEP) {
      slips
        .slice(from, from + SLIPS_A_STEP)
        .forEach(slip => addTo(repeats, keyOf(slip), slip));
      yield;
    }
  }
  return repeats;
}

/** What is left when each entered slip has taken the one nearest in day and amount. */
function notEntered(dues: Due[], entered: readonly Slip[]): Due[] {
  return entered.reduce((left, slip) => {
    const distance = ({date, source}: Due) =>
      Math.abs(dayNumberOf(date) - dayNumberOf(slip.date)) +
      Math.abs(Math.log(totalOf(source) / totalOf(slip)));
    return left.sort((a, b) => distance(a) - distance(b)).slice(1);
  }, dues);
}

function dueAmong(
  key: string,
  slips: readonly Slip[],
  current: Month,
  earlier: readonly Month[],
  excused: (month: Month, day: number) => boolean,
): Due[] {
  const all = occurrencesOf(slips);
  const during = (month: Month) => all.filter(each => each.month === month);
  const months = earlier.flatMap(month => {
    const found = during(month);
    return found.length || !excused(month, all[0].day) ? [found] : [];
  });
  const dueOf = (run: Occurrence[], nth: number): Due => ({
    id: idOf(key, nth),
    source: run[0].slip,
    date: dayIn(current, usualDay(run)),
    months: monthsBetween(run[0].month, current),
    amountVaries: !keepsItsAmount(run),
    staleReferences: referencesOn(run[0].slip).filter(
      found => !referencesOn(run[1].slip).includes(found),
    ),
  });
  const entered = during(current).map(({slip}) => slip);
  const runs = monthlyRuns(months);
  return runs.length
    ? notEntered(runs.map(dueOf), entered)
    : runsByAmount(months)
        .map(run => dueOf(run, totalOf(run[0].slip)))
        .filter(
          ({source}) =>
            !entered.some(
              slip =>
                slip.copiedFromId === source.id ||
                totalOf(slip) === totalOf(source),
            ),
        );
}

/** What `findDue` needs in memory: today's month, then those before it. */
export const monthsForDue = (today: Day): Month[] =>
  Array.from({length: MONTHS_OF_HISTORY + 1}, (_, back) =>
    addMonths(monthOf(today), -back),
  );

/** What is due in today's month, skipped or not, the nearest to today first. */
export function* findDue(
  books: Pick<Books, 'months' | 'shortcuts'>,
  today: Day,
): Steps<Due[]> {
  const [current, ...before] = monthsForDue(today);
  const slipsIn = (month: Month) => books.months[month] ?? NO_SLIPS;
  const earlier = before.filter(month => slipsIn(month).length);
  const repeats = yield* repeatsIn(
    [current, ...earlier].reverse().map(slipsIn),
  );

  const {skips} = books.shortcuts;
  const reached = dayNumberOf(slipsIn(earlier[0]).at(-1)?.date ?? today);
  const standIns = new StandIns();
  const dues: Due[] = [];
  for (const [key, slips] of repeats) {
    if (monthOf(slips[0].date) === current) {
      slips.forEach(slip => standIns.addNewcomer(slip));
    } else {
      standIns.addKnown(accountsKey(slips[0]));
    }
    // A month that was skipped, or that the bookkeeper has not got through, breaks no run.
    const excused = (month: Month, day: number) =>
      (month === earlier[0] && reached < Math.min(day, MONTH_WRITTEN_UP)) ||
      skips.some(skip => skip.month === month && skip.series === idOf(key, 0));
    if (slips.length > 1) {
      dues.push(...dueAmong(key, slips, current, earlier, excused));
    }
    yield;
  }
  const left: Due[] = [];
  for (const due of dues) {
    if (!standIns.take(due.source)) {
      left.push(due);
    }
    yield;
  }
  // Of two that are as near, the one that is already late comes first.
  const away = ({date}: Due) =>
    Math.abs(dayNumberOf(date) - dayNumberOf(today) + 0.25);
  return left.sort((a, b) => away(a) - away(b));
}

/** Without what was skipped, or already waits as a draft. */
export function stillOffered(
  {drafts, shortcuts}: Pick<Books, 'drafts' | 'shortcuts'>,
  dues: readonly Due[],
): Due[] {
  return dues.filter(({id, source, date}) => {
    const month = monthOf(date);
    return (
      !skipsIn({shortcuts}, month).some(skip => skip.series === id) &&
      !drafts.some(
        draft =>
          draft.copiedFrom?.id === source.id && monthOf(draft.date) === month,
      )
    );
  });
}

/** What its card shows and opens: on the usual day, with nothing of last month in its wording. */
export const proposalOf = (chart: Chart, due: Due): Draft =>
  withoutReferences(
    movedCopy(chart, due.source, due.date, due.months),
    due.staleReferences,
  );
