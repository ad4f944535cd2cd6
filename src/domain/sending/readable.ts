import type {Books} from '../books';
import type {Month} from '../calendar';

/** The summaries of the months whose slips cannot be read. */
export type DamagedMonths = Partial<Books['summaries']>;

/** The books as if their damaged months were not there, so that the rest can still be sent. */
export function readablePart(
  books: Books,
  damagedMonths: readonly Month[],
): {readable: Books; damaged: DamagedMonths} {
  const summaries = {...books.summaries};
  const damaged: DamagedMonths = {};
  for (const month of damagedMonths) {
    damaged[month] = summaries[month];
    delete summaries[month];
  }
  return {
    readable: damagedMonths.length > 0 ? {...books, summaries} : books,
    damaged,
  };
}
