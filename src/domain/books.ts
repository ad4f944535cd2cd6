import {monthOf, within, type Month, type Period} from './calendar';
import type {Documents} from './documents';
import {memo} from './memo';
import {compareSlips, type Slip, type SlipRef} from './slips/slip';
import {merged} from './sorted';
import {EMPTY_SUMMARY, summaryAfter, type MonthSummary} from './summary';

/** Each month's slips in the books' order. */
export type Months = Record<Month, readonly Slip[]>;

/** Never changed in place: a change replaces the parts that it touches. */
export interface Books extends Documents {
  /** Every month that has ever had a slip. */
  summaries: Record<Month, MonthSummary>;
  /** Those of them that are in memory. */
  months: Months;
  /** The months in memory of the slips from the user's old software, which count in no total. */
  oldMonths?: Months;
}

/** The documents and months that one transaction replaces. */
export interface Change extends Partial<Documents> {
  months?: Months;
  oldMonths?: Months;
}

/** A change together with the summaries of its months. */
export type SummedChange = Change & Partial<Pick<Books, 'summaries'>>;

/** Stops a result or a write that would take months still on disk for empty. */
export class MonthsNotLoaded extends Error {
  constructor(readonly months: readonly Month[]) {
    super(`Months not loaded: ${months.join(', ')}`);
  }
}

export type SlipsByMonth = Pick<Books, 'summaries' | 'months'>;

export const NO_SLIPS: readonly Slip[] = [];

const sortedKeys = memo((record: object) => Object.keys(record).sort());

/** Oldest first. */
export const storedMonths = (books: SlipsByMonth): readonly Month[] =>
  sortedKeys(books.summaries);
export const loadedMonths = (books: Pick<Books, 'months'>): readonly Month[] =>
  sortedKeys(books.months);

/** As many as the two fiscal years in which a new date may fall. */
const RECENT_MONTHS = 24;

/** The latest of these months, newest first. They are in memory soon after start-up. */
export const recent = (months: readonly Month[]): Month[] =>
  months.slice(-RECENT_MONTHS).reverse();

export const storedMonthsIn = (books: SlipsByMonth, period: Period): Month[] =>
  storedMonths(books).filter(
    month => month >= monthOf(period.from) && month <= monthOf(period.to),
  );

export const unloaded = (
  books: SlipsByMonth,
  months: readonly Month[],
): Month[] =>
  months.filter(month => books.summaries[month] && !books.months[month]);

export function requireMonths(
  books: SlipsByMonth,
  months: readonly Month[],
): void {
  const missing = unloaded(books, months);
  if (missing.length) {
    throw new MonthsNotLoaded(missing);
  }
}

export function slipsOf(books: SlipsByMonth, month: Month): readonly Slip[] {
  requireMonths(books, [month]);
  return books.months[month] ?? NO_SLIPS;
}

/** In the books' order. */
export function slipsIn(books: SlipsByMonth, period: Period): Slip[] {
  const months = storedMonthsIn(books, period);
  requireMonths(books, months);
  return months.flatMap(month =>
    books.months[month].filter(slip => within(slip.date, period)),
  );
}

/** Private, since `withSlips` alters a month's index and hands it on to the month's next version. */
const indexes = new WeakMap<readonly Slip[], Map<string, Slip>>();

function indexOf(slips: readonly Slip[]): Map<string, Slip> {
  let index = indexes.get(slips);
  if (!index) {
    index = new Map();
    for (const slip of slips) {
      index.set(slip.id, slip);
    }
    indexes.set(slips, index);
  }
  return index;
}

/** Does ahead of time the work that the first `findSlip` in this month would wait for. */
export function prepareLookup(slips: readonly Slip[]): void {
  indexOf(slips);
}

/** For a month's slips. Unlike `byId`, it does not go through them again after each Save. */
export const slipWithId = (
  slips: readonly Slip[],
  id: string,
): Slip | undefined => indexOf(slips).get(id);

/** Looks in the month of `date`, then in the recent months in memory in case it has moved. */
export function findSlip(
  books: SlipsByMonth,
  {id, date}: SlipRef,
): Slip | undefined {
  let found = slipWithId(slipsOf(books, monthOf(date)), id);
  for (const month of recent(loadedMonths(books))) {
    found ??= slipWithId(books.months[month], id);
  }
  return found;
}

/** Up to this many slips, finding each is quicker than going through their month. */
const FEW_SLIPS = 8;

function withoutSlips(slips: readonly Slip[], gone: Slip[]): readonly Slip[] {
  if (gone.length > FEW_SLIPS) {
    const unwanted = new Set(gone);
    return slips.filter(slip => !unwanted.has(slip));
  }
  const kept = slips.concat();
  gone.forEach(slip => kept.splice(kept.indexOf(slip), 1));
  return kept;
}

function changedMonth(
  before: readonly Slip[],
  ids: readonly string[],
  put: readonly Slip[],
): Slip[] {
  if (before.length === 0) {
    return merged([], put, compareSlips);
  }
  const index = indexOf(before);
  indexes.delete(before);
  const gone = ids.flatMap(id => index.get(id) ?? []);
  gone.forEach(slip => index.delete(slip.id));
  put.forEach(slip => index.set(slip.id, slip));
  const kept = gone.length ? withoutSlips(before, gone) : before;
  const after = merged(kept, put, compareSlips);
  indexes.set(after, index);
  return after;
}

/**
 * The months that result from taking slips out and putting slips in. A slip
 * that is put replaces the one with its id in the same month.
 */
export function withSlips(
  books: SlipsByMonth,
  {remove = [], put = []}: {remove?: readonly SlipRef[]; put?: readonly Slip[]},
): Months {
  const touched = [...remove, ...put];
  const ids = [...new Set(touched.map(slip => slip.id))];
  const names = [...new Set(touched.map(slip => monthOf(slip.date)))];
  requireMonths(books, names);
  const months: Record<Month, Slip[]> = Object.fromEntries(
    names.map(month => [month, []]),
  );
  for (const slip of put) {
    months[monthOf(slip.date)].push(slip);
  }
  for (const month of names) {
    months[month] = changedMonth(slipsOf(books, month), ids, months[month]);
  }
  return months;
}

export function withSummaries(books: Books, change: Change): SummedChange {
  if (!change.months) {
    return change;
  }
  requireMonths(books, Object.keys(change.months));
  const summaries: Books['summaries'] = {};
  for (const [month, slips] of Object.entries(change.months)) {
    const summary = books.summaries[month] ?? EMPTY_SUMMARY;
    summaries[month] = summaryAfter(summary, slipsOf(books, month), slips);
  }
  return {...change, summaries};
}

/** Those of these months whose old-software slips are still on disk. */
export const unloadedOld = (books: Books, months: readonly Month[]): Month[] =>
  months.filter(
    month => books.oldBooks.months[month] && !books.oldMonths?.[month],
  );

export const unsentCount = (books: Pick<Books, 'summaries'>): number =>
  Object.values(books.summaries).reduce((n, month) => n + month.unsent, 0);
