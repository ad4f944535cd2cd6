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
import {movedCopy} from '../copying/copies';
import {finish} from '../copying/steps';
import {Refusal} from '../problem';
import {accountsOf, groupedByWords, wordsOf} from '../recurring/pastSlips';
import type {Due, Series} from '../recurring/period';
import {dueOf, findEntered, proposalOf} from '../recurring/schedule';
import {plainNumbers} from '../recurring/wording';
import {
  compareSlips,
  slipContentSchema,
  totalOf,
  type Slip,
  type SlipContent,
} from '../slips/slip';
import {withTypedOf} from './cells';
import type {CopyGrid, GridRow} from './grid';

/** The whole grid is written whenever a cell changes, so its size has a bound. */
export const MOST_ROWS = 200;

const rowOf = (
  source: SlipContent,
  draft: GridRow['draft'],
  amountVaries: boolean,
): GridRow => ({
  source: slipContentSchema.parse(source),
  draft,
  included: null,
  unconfirmed: amountVaries,
  typed: [],
});

export const gridOfDues = (books: Books, dues: readonly Due[]): CopyGrid => ({
  month: null,
  moveWords: true,
  rows: dues
    .slice(0, MOST_ROWS)
    .map(due =>
      rowOf(due.example.slip, proposalOf(books, due), due.series.amountVaries),
    ),
});

/** That month's slips with the same words, accounts and numbers. */
export function lookAlikesIn(
  {months}: Books,
  month: Month,
  source: SlipContent,
): Slip[] {
  const groups = finish(groupedByWords(months[month] ?? NO_SLIPS));
  return (groups.get(wordsOf(source)) ?? []).filter(
    slip =>
      accountsOf(slip) === accountsOf(source) &&
      plainNumbers(slip).join(' ') === plainNumbers(source).join(' '),
  );
}

function hadAnotherAmount(books: Books, source: SlipContent): boolean {
  return [-1, -2].some(by => {
    const before = lookAlikesIn(books, addMonths(source.date, by), source);
    return (
      before.length > 0 &&
      !before.some(slip => totalOf(slip) === totalOf(source))
    );
  });
}

interface Target {
  month: Month;
  moveWords: boolean;
}

/** A recurring slip goes on its usual day, with its counter moved on, and settles that month's period. */
function rowInto(
  books: Books,
  schedule: readonly Series[],
  source: SlipContent,
  {month, moveWords}: Target,
): GridRow {
  const entered = findEntered(schedule, source.id);
  const period = entered?.series.periods.find(each => each.month === month);
  if (entered && period) {
    const example = {slip: source, month: moveWords ? entered.month : month};
    const due = {...dueOf(entered.series, period), example};
    return rowOf(source, proposalOf(books, due), due.series.amountVaries);
  }
  const date = dayIn(month, dayNumberOf(source.date));
  const months = moveWords ? monthsBetween(monthOf(source.date), month) : 0;
  return rowOf(
    source,
    movedCopy(books, source, date, months),
    hadAnotherAmount(books, source),
  );
}

/** This month, or the next for slips that are all of this one. */
export function likelyMonthFor(
  sources: readonly SlipContent[],
  today: Day,
): Month {
  const current = monthOf(today);
  return sources.every(slip => monthOf(slip.date) === current)
    ? addMonths(current, 1)
    : current;
}

/** In the books' order, each on its own day of that month; a 31st takes a short month's last. */
export function gridOfCopies(
  books: Books,
  schedule: readonly Series[],
  sources: readonly SlipContent[],
  month: Month,
): CopyGrid {
  if (sources.length > MOST_ROWS) {
    throw new Refusal('copy.tooMany', {limit: MOST_ROWS});
  }
  const target = {month, moveWords: true};
  const rows = [...sources]
    .sort(compareSlips)
    .map(source => rowInto(books, schedule, source, target));
  return {...target, rows};
}

/** The same copies for another month, or with their words moved or not. What the user typed stays. */
export const retargeted = (
  books: Books,
  schedule: readonly Series[],
  grid: CopyGrid,
  target: Target,
): CopyGrid => ({
  ...target,
  rows: grid.rows.map(row => ({
    ...withTypedOf(row, rowInto(books, schedule, row.source, target)),
    // A tick against "already entered" was about that month alone.
    included: row.included && target.month !== grid.month ? null : row.included,
  })),
});
