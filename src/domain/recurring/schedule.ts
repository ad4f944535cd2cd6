import {NO_SLIPS, type Books, type Months} from '../books';
import {addMonths, monthOf, type Day, type Month} from '../calendar';
import type {Chart} from '../chart/account';
import {rewordedCopy} from '../copying/copies';
import {withoutReferences} from '../copying/references';
import type {Skip} from '../copying/shortcuts';
import type {Steps} from '../copying/steps';
import {memo} from '../memo';
import {shareAPayee} from '../readyMade/payees';
import type {Draft} from '../slips/draft';
import {compareText} from '../text';
import {moveWording} from './counters';
import {isThroughBank, learnRecurring} from './learning';
import {PastSlips, madeFromCards} from './pastSlips';
import {distanceOf, type Due, type Period, type Series} from './period';
import type {Recurring} from './recurring';
import {Settlement, amountVariesIn} from './settling';
import {dateFor, daysApart, learnTiming} from './timing';
import {passingReferences} from './wording';

export type ScheduleBooks = Chart &
  Pick<Books, 'months' | 'summaries' | 'recurring' | 'shortcuts'>;

export interface Schedule {
  /** With those learned just now, and without those whose slips have all gone. */
  series: Series[];
  /** The skips of 0.1.0 that newly learned ones have taken over. */
  usedSkips: Skip[];
}

function seriesOf(
  chart: Chart,
  recurring: Recurring,
  periods: Period[],
): Series {
  const dates = periods
    .flatMap(({month, slip}) => (slip ? [{month, date: slip.date}] : []))
    .reverse();
  return {
    recurring,
    periods,
    timing: recurring.timingChosen
      ? recurring.timing
      : learnTiming(
          dates,
          isThroughBank(chart, recurring.source),
          recurring.timing,
        ),
    amountVaries: amountVariesIn(recurring, periods),
  };
}

/**
 * Every recurring slip, known or new, and what has become of its periods up to
 * `through`. `learnedFrom` saves going through slips that were gone through today.
 */
export function* findSchedule(
  books: ScheduleBooks,
  today: Day,
  through: Month = monthOf(today),
  learnedFrom?: Months,
): Steps<Schedule> {
  const past = new PastSlips(books, today);
  yield* past.index();
  const settlement = new Settlement(past);
  const known = yield* settlement.settle(books.recurring, through);
  const {learned, usedSkips} = yield* learnRecurring(past, {
    learnedFrom,
    chart: books,
    recurring: books.recurring,
    taken: settlement.taken,
    skips: books.shortcuts.skips,
  });
  const added = yield* settlement.settle(learned, through);
  const series: Series[] = [];
  for (const [recurring, periods] of [...known, ...added]) {
    if (
      recurring.confirmed ||
      monthOf(recurring.source.date) < past.firstMonth ||
      periods.some(period => period.slip) ||
      past.find(recurring.source.id, monthOf(recurring.source.date))
    ) {
      yield* settlement.findDoubts(periods);
      series.push(seriesOf(books, recurring, periods));
    }
    yield;
  }
  return {series, usedSkips};
}

export const dueOf = (series: Series, period: Period): Due => ({
  ...period,
  id: `${series.recurring.id} ${period.month}`,
  series,
  date: dateFor(period.month, series.timing),
});

const enteredBySlip = memo((all: readonly Series[]) => {
  const entered = new Map<string, [Series, Period]>();
  for (const series of all) {
    for (const period of series.periods) {
      if (period.slip) {
        entered.set(period.slip.id, [series, period]);
      }
    }
  }
  return entered;
});

/** The period that a slip settles. */
export function findEntered(
  all: readonly Series[],
  slipId: string,
): Due | undefined {
  const found = enteredBySlip(all).get(slipId);
  return found && dueOf(...found);
}

/** Missed in an earlier month. One that a holiday moved into this month is late only once its day has passed. */
export const isLate = ({state, month, date}: Due, today: Day): boolean =>
  state === 'due' && month < monthOf(today) && date < today;

const listed = (
  all: readonly Series[],
  wanted: (period: Period) => boolean,
): Due[] =>
  all
    .flatMap(series =>
      series.periods
        .filter(period => period.state !== 'paused' && period.state !== 'ended')
        .filter(wanted)
        .map(period => dueOf(series, period)),
    )
    .sort((a, b) => compareText(a.date, b.date));

/** In date order: that month's periods that are due, entered or skipped. */
export const periodsIn = (all: readonly Series[], month: Month): Due[] =>
  listed(all, period => period.month === month);

/**
 * In date order: the periods of today's month, those of earlier months that
 * are still due or were entered in this one, and one of next month that a holiday moves into it.
 */
export function duesOf(all: readonly Series[], today: Day): Due[] {
  const current = monthOf(today);
  return listed(
    all,
    ({month, state, slip}) =>
      month >= current || state === 'due' || (!!slip && slip.date >= current),
  ).filter(({month, date}) => month <= current || monthOf(date) === current);
}

/** Questions first, then what is late, then the nearest to today. */
export function mostPressing(dues: readonly Due[], today: Day): Due[] {
  const rank = (due: Due) => (due.doubt ? 0 : isLate(due, today) ? 1 : 2);
  return [...dues].sort(
    (a, b) =>
      rank(a) - rank(b) || daysApart(a.date, today) - daysApart(b.date, today),
  );
}

/** Quick enough to ask while the schedule is being worked out again. */
export const hasSlipFromCard = (
  months: Months,
  {recurring, month}: Period,
): boolean =>
  [-1, 0, 1].some(by =>
    madeFromCards(months[addMonths(month, by)] ?? NO_SLIPS).some(
      ({settles}) =>
        settles?.recurringId === recurring.id && settles.month === month,
    ),
  );

/** What its card shows and opens: on its day, with nothing of the last period in its wording. */
export function proposalOf(chart: Chart, due: Due): Draft {
  const {recurring, month, date, example} = due;
  const copy = rewordedCopy(chart, example.slip, date, text =>
    moveWording(text, example.slip.date, recurring.counters, distanceOf(due)),
  );
  return {
    ...withoutReferences(
      copy,
      passingReferences(example.slip, recurring.fixedNumbers),
    ),
    settles: {recurringId: recurring.id, month},
  };
}

/** The unfinished work that was begun from its card, as a copy, or as ready-made payroll. */
export const draftFor = (
  drafts: readonly Draft[],
  {recurring, month, example}: Period,
): Draft | undefined =>
  drafts.find(draft => {
    const {settles, copiedFrom, date, savedDate} = draft;
    if (settles) {
      return settles.recurringId === recurring.id && settles.month === month;
    }
    const isLikeIt =
      copiedFrom?.id === example.slip.id ||
      (!savedDate && shareAPayee(example.slip, draft));
    return isLikeIt && monthOf(date) === month;
  });
