import type {Books} from '../books';
import type {Day} from '../calendar';
import {fiscalYearOf} from '../fiscalYear';
import type {Slip, SlipContent, SlipType} from './slip';

export type Numbering = Pick<Books, 'business' | 'counters'>;

const counterKey = (books: Numbering, type: SlipType, date: Day): string =>
  `${fiscalYearOf(date, books.business.fiscalStartMonth)}/${type}`;

/** A saved slip keeps its number within its fiscal year; any other takes the next. */
export function numberFor(
  books: Numbering,
  type: SlipType,
  date: Day,
  saved?: Slip,
): number {
  const key = counterKey(books, type, date);
  return saved && counterKey(books, saved.type, saved.date) === key
    ? saved.number
    : (books.counters[key] ?? 0) + 1;
}

/** Counters only ever rise, which is why a deleted number is not reused. */
export function countersAfter(
  books: Numbering,
  slips: Iterable<Pick<SlipContent, 'type' | 'date' | 'number'>>,
): Books['counters'] {
  const counters = {...books.counters};
  for (const {type, date, number} of slips) {
    const key = counterKey(books, type, date);
    counters[key] = Math.max(counters[key] ?? 0, number);
  }
  return counters;
}
