import {NO_SLIPS, type Books, type Months} from '../books';
import {memo} from '../memo';
import {compareSlips, type Slip} from '../slips/slip';
import {merged} from '../sorted';
import {summarise} from '../summary';
import type {OldBooks} from './oldBooks';

const NO_MONTHS: Months = {};

/** `memo` for two arguments. */
function memoOfPair<A extends object, B extends object, Result>(
  compute: (a: A, b: B) => Result,
): (a: A, b: B) => Result {
  const byFirst = memo((a: A) => memo((b: B) => compute(a, b)));
  return (a, b) => byFirst(a)(b);
}

const together = memoOfPair((own: readonly Slip[], old: readonly Slip[]) =>
  own.length ? merged(old, own, compareSlips) : old,
);

const summariesWithOld = memoOfPair(
  (own: Books['summaries'], counts: OldBooks['months']) => {
    const summaries = {...own};
    for (const month of Object.keys(counts)) {
      summaries[month] ??= summarise(NO_SLIPS);
    }
    return summaries;
  },
);

/**
 * The books with the old software's slips among their months, for search,
 * copying and suggestions. It is for reading only. A month counts as in memory
 * once both kinds of its slips are: see `loadPastMonths`.
 */
export const withOldSlips = memo((books: Books): Books => {
  const {oldBooks, oldMonths = NO_MONTHS, summaries} = books;
  const listed = Object.keys(oldBooks.months);
  if (!listed.length) {
    return books;
  }
  const months = {...books.months};
  for (const month of listed) {
    const own = summaries[month] ? books.months[month] : NO_SLIPS;
    if (own && oldMonths[month]) {
      months[month] = together(own, oldMonths[month]);
    } else {
      delete months[month];
    }
  }
  return {
    ...books,
    months,
    summaries: summariesWithOld(summaries, oldBooks.months),
  };
});
