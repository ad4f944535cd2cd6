import {requireMonths, storedMonthsIn, type Books} from '../books';
import type {Period} from '../calendar';
import type {Slip, SlipLine} from '../slips/slip';

export interface JournalEntry {
  slip: Slip;
  line: SlipLine;
}

/** Meets every line of the period, in the books' order. Its loops are counted, which Hermes runs several times faster. */
export function forEachLine(
  books: Books,
  period: Period,
  visit: (slip: Slip, line: SlipLine) => void,
): void {
  const months = storedMonthsIn(books, period);
  requireMonths(books, months);
  const {from, to} = period;
  for (const month of months) {
    const slips = books.months[month];
    for (let at = 0; at < slips.length; at++) {
      const slip = slips[at];
      const {date, lines} = slip;
      if (date >= from && date <= to) {
        for (let index = 0; index < lines.length; index++) {
          visit(slip, lines[index]);
        }
      }
    }
  }
}

export interface Journal {
  entries: JournalEntry[];
  slips: number;
  total: number;
}

export function journal(books: Books, period: Period): Journal {
  const book: Journal = {entries: [], slips: 0, total: 0};
  forEachLine(books, period, (slip, line) => {
    book.entries.push({slip, line});
    book.slips += line === slip.lines[0] ? 1 : 0;
    book.total += line.amount;
  });
  return book;
}
