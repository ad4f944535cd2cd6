import type {SlipMark} from '../api/batch';
import {markOf} from '../api/batchRules';
import {requireMonths, withSlips, type Books, type Change} from '../books';
import {fiscalYearOf} from '../fiscalYear';
import {upsert} from '../memo';
import {countersAfter, numberFor} from '../slips/numbering';
import {lockOf, type Slip} from '../slips/slip';
import {NO_RECOVERY} from './batch';
import {unsentMonths} from './unsent';

/**
 * Raises the counters past numbers that the firm has received, and moves any
 * unsent slip that was given one of them to the next free number.
 */
export function reserveNumbers(
  books: Books,
  sent: readonly SlipMark[],
): Change {
  const {business} = books;
  const placeOf = ({type, date, number}: SlipMark) =>
    `${fiscalYearOf(date, business.fiscalStartMonth)}/${type}/${number}`;
  const owners = new Map(sent.map(mark => [placeOf(mark), mark.id]));
  const months = unsentMonths(books);
  requireMonths(books, months);
  const clashing = months
    .flatMap(month => books.months[month])
    .filter(
      slip =>
        !lockOf(slip) && (owners.get(placeOf(slip)) ?? slip.id) !== slip.id,
    );

  let counters = countersAfter(books, sent);
  if (clashing.length === 0) {
    return {counters};
  }
  const recovery = books.recovery ?? NO_RECOVERY;
  let {renumbered} = recovery;
  const put = clashing.map((slip): Slip => {
    const number = numberFor({business, counters}, slip.type, slip.date);
    const moved = {...slip, number};
    counters = countersAfter({business, counters}, [moved]);
    renumbered = upsert(renumbered, {...markOf(moved), oldNumber: slip.number});
    return moved;
  });
  return {
    counters,
    months: withSlips(books, {put}),
    recovery: {...recovery, renumbered},
  };
}
