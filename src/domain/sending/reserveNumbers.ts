import type {SlipMark} from '../api/batch';
import {markOf} from '../api/batchRules';
import {requireMonths, withSlips, type Books, type Change} from '../books';
import {fiscalYearOf} from '../fiscalYear';
import {byId} from '../memo';
import {countersAfter, numberFor} from '../slips/numbering';
import {lockOf, type Slip} from '../slips/slip';
import {NO_RECOVERY} from './recovery';
import type {SentRecord} from './sentRecord';
import {unsentMonths} from './unsent';

const placeIn =
  (fiscalStartMonth: number) =>
  ({type, date, number}: SlipMark): string =>
    `${fiscalYearOf(date, fiscalStartMonth)}/${type}/${number}`;

const ownersOf = (marks: readonly SlipMark[], fiscalStartMonth: number) =>
  new Map(marks.map(mark => [placeIn(fiscalStartMonth)(mark), mark.id]));

/** Tells whether `reserveNumbers` may have to give a slip another number. */
export function mayClash(
  {business}: Books,
  record: SentRecord,
): (slip: Slip) => boolean {
  const {fiscalStartMonth} = record.at(-1) ?? business;
  const owners = ownersOf(
    record.flatMap(batch => batch.slips),
    fiscalStartMonth,
  );
  return slip =>
    fiscalStartMonth !== business.fiscalStartMonth ||
    (owners.get(placeIn(fiscalStartMonth)(slip)) ?? slip.id) !== slip.id;
}

/**
 * The first step of catching up. Takes the fiscal start that the firm's slips are
 * numbered by, raises the counters past their numbers, and moves any unsent slip
 * that has one of them to the next free number.
 */
export function reserveNumbers(books: Books, record: SentRecord): Change {
  const {fiscalStartMonth} = record.at(-1) ?? books.business;
  const startMoves = fiscalStartMonth !== books.business.fiscalStartMonth;
  const business = startMoves
    ? {...books.business, fiscalStartMonth}
    : books.business;
  const placeOf = placeIn(fiscalStartMonth);
  const sent = record.flatMap(batch => batch.slips);
  const owners = ownersOf(sent, fiscalStartMonth);
  const months = unsentMonths(books);
  requireMonths(books, months);
  const unsent = months
    .flatMap(month => books.months[month])
    .filter(slip => !lockOf(slip));

  let counters = countersAfter({...books, business}, [...sent, ...unsent]);
  const recovery = books.recovery ?? NO_RECOVERY;
  const renumbered = new Map(byId(recovery.renumbered));
  const put: Slip[] = [];
  for (const slip of unsent) {
    if ((owners.get(placeOf(slip)) ?? slip.id) === slip.id) {
      // Under another fiscal start, two unsent slips may come to share a year.
      owners.set(placeOf(slip), slip.id);
      continue;
    }
    const number = numberFor({business, counters}, slip.type, slip.date);
    const moved = {...slip, number};
    counters = countersAfter({business, counters}, [moved]);
    const oldNumber = renumbered.get(slip.id)?.oldNumber ?? slip.number;
    renumbered.set(slip.id, {...markOf(moved), oldNumber});
    put.push(moved);
  }
  return {
    business,
    counters,
    months: withSlips(books, {put}),
    recovery: {
      ...recovery,
      ...(startMoves && {fiscalStartMonth}),
      renumbered: [...renumbered.values()],
      unfinished: true,
    },
  };
}
