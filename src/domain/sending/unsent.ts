import {
  findSlip,
  requireMonths,
  storedMonths,
  unsentCount,
  type Books,
} from '../books';
import {
  monthOf,
  monthPeriod,
  within,
  type Day,
  type Month,
  type Period,
} from '../calendar';
import {byId} from '../memo';
import {sum} from '../money';
import {isUnsent, type Slip} from '../slips/slip';
import {batchesThatAre} from './batchLog';
import {slipsInConflict} from './conflict';

/** Oldest first. */
export const unsentMonths = (books: Books): Month[] =>
  storedMonths(books).filter(month => books.summaries[month].unsent > 0);

function unsentInConflict(books: Books): number {
  const slips = byId(books.conflicts.map(({slip}) => slip));
  return [...slips.values()].filter(({id, date}) => {
    const slip = books.months[monthOf(date)] && findSlip(books, {id, date});
    return slip && isUnsent(slip) && !slip.batchId;
  }).length;
}

export const sendableCount = (books: Books): number =>
  Math.max(
    0,
    unsentCount(books) -
      unsentInConflict(books) -
      sum(
        batchesThatAre(books.history, 'queued').map(batch => batch.slipCount),
      ),
  );

/** Whole months, from the first with an unsent slip to the last. */
export function unsentPeriod(books: Books, today: Day): Period {
  const months = unsentMonths(books);
  return {
    from: monthPeriod(months[0] ?? monthOf(today)).from,
    to: monthPeriod(months.at(-1) ?? monthOf(today)).to,
  };
}

/** Saved and returned slips that no queued batch or open question holds, in the books' order. */
export function sendableIn(books: Books, period: Period): Slip[] {
  const months = unsentMonths(books).filter(
    month => month >= monthOf(period.from) && month <= monthOf(period.to),
  );
  requireMonths(books, months);
  const inConflict = slipsInConflict(books.conflicts);
  return months.flatMap(month =>
    books.months[month].filter(
      slip =>
        isUnsent(slip) &&
        !slip.batchId &&
        !inConflict.has(slip.id) &&
        within(slip.date, period),
    ),
  );
}

/** What sending these slips of this period leaves behind. */
export function leftOut(books: Books, period: Period, slips: readonly Slip[]) {
  const sent = byId(slips);
  return {
    drafts: books.drafts.filter(
      ({id, date, savedDate}) =>
        !savedDate && !sent.has(id) && within(date, period),
    ).length,
    /** Their slips go as last saved. */
    changes: books.drafts.filter(({id}) => sent.has(id)).length,
  };
}
