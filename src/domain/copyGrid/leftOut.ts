import type {Books} from '../books';
import {monthOf} from '../calendar';
import {wordsOf} from '../recurring/pastSlips';
import type {Period, Series} from '../recurring/period';
import {draftFor, findEntered} from '../recurring/schedule';
import {findReversal} from '../slips/reversal';
import {totalOf, type Slip} from '../slips/slip';
import {lookAlikesIn} from './building';
import type {CopyGrid, GridRow} from './grid';

/** Why a row is not saved unless the user ticks it. */
export interface LeftOut {
  reason:
    'entered' | 'maybeEntered' | 'draft' | 'notDue' | 'reversed' | 'twice';
  slip?: Slip;
}

function periodLeftOut(books: Books, period: Period): LeftOut | undefined {
  if (period.slip) {
    return {reason: 'entered', slip: period.slip};
  }
  if (period.state === 'skipped' || period.state === 'ended') {
    return {reason: 'notDue'};
  }
  if (draftFor(books.drafts, period)) {
    return {reason: 'draft'};
  }
  return period.doubt && {reason: 'maybeEntered', slip: period.doubt};
}

/** The surest first: each slip that is already there accounts for one row alone. */
const WAYS_TO_BE_ALIKE: ((row: GridRow, slip: Slip) => boolean)[] = [
  ({source}, slip) => slip.id === source.id || slip.copiedFromId === source.id,
  ({source}, slip) => totalOf(slip) === totalOf(source),
  ({source}) => wordsOf(source) !== '',
];

/** For each row. It is worked out afresh, since slips may be saved while a grid waits. */
export function findLeftOut(
  books: Books,
  schedule: readonly Series[],
  grid: CopyGrid,
): (LeftOut | undefined)[] {
  const byId = new Map(schedule.map(series => [series.recurring.id, series]));
  const periods = grid.rows.map(({draft: {settles}}) =>
    byId
      .get(settles?.recurringId ?? '')
      ?.periods.find(({month}) => month === settles?.month),
  );
  const found = grid.rows.map(({source, draft}, at): LeftOut | undefined => {
    const period = periods[at];
    if (period) {
      const twice = periods.lastIndexOf(period) > at;
      return twice ? {reason: 'twice'} : periodLeftOut(books, period);
    }
    if (findReversal(books.months, source)) {
      return {reason: 'reversed'};
    }
    const begun = books.drafts.some(
      ({copiedFrom, date}) =>
        copiedFrom?.id === source.id && monthOf(date) === monthOf(draft.date),
    );
    return begun ? {reason: 'draft'} : undefined;
  });

  const used = new Set(periods.map(period => period?.slip));
  const candidates = grid.rows.map(({source, draft}, at) => {
    const month = grid.month ?? monthOf(draft.date);
    const copies = books.months[month]?.filter(
      slip => slip.copiedFromId === source.id,
    );
    return periods[at]
      ? []
      : [...(copies ?? []), ...lookAlikesIn(books, month, source)].filter(
          slip => !findReversal(books.months, slip),
        );
  });
  for (const isAlike of WAYS_TO_BE_ALIKE) {
    grid.rows.forEach((row, at) => {
      const slip =
        !found[at] &&
        candidates[at].find(each => !used.has(each) && isAlike(row, each));
      if (slip) {
        used.add(slip);
        found[at] = {reason: 'entered', slip};
      }
    });
  }
  return grid.rows.map(({source}, at) => {
    const first =
      !periods[at] && findEntered(schedule, source.id)?.recurring.firstMonth;
    const offPeriod = first && grid.month && grid.month > first;
    return found[at] ?? (offPeriod ? {reason: 'notDue'} : undefined);
  });
}

export const isIncluded = (row: GridRow, leftOut?: LeftOut): boolean =>
  row.included ?? !leftOut;
