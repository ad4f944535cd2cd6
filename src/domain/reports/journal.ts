import {slipsIn, type Books} from '../books';
import type {Period} from '../calendar';
import type {Slip, SlipLine} from '../slips/slip';

export interface JournalEntry {
  slip: Slip;
  line: SlipLine;
}

/** Every line of the period, in the books' order. */
export function journal(books: Books, period: Period): JournalEntry[] {
  const entries: JournalEntry[] = [];
  for (const slip of slipsIn(books, period)) {
    for (const line of slip.lines) {
      entries.push({slip, line});
    }
  }
  return entries;
}
