import {slipsOf, type Books} from '../books';
import {monthOf, type Month} from '../calendar';
import {memo} from '../memo';
import {batchesThatAre} from '../sending/batchLog';
import {unsentMonths} from '../sending/unsent';
import type {Slip} from '../slips/slip';
import {hasOpenNote} from './slipNotes';

/** Where a returned slip may still be: saving it, which alone can move it, ends that status. */
export function monthsWithReturns(books: Books): Month[] {
  const returned = batchesThatAre(books.history, 'returned');
  return unsentMonths(books).filter(month =>
    returned.some(
      ({periodFrom, periodTo}) =>
        month >= monthOf(periodFrom) && month <= monthOf(periodTo),
    ),
  );
}

const returnedIn = memo((slips: readonly Slip[]) =>
  slips.filter(slip => slip.status === 'returned' && !slip.batchId),
);

export interface ReturnedSlips {
  /** Those with a note of their own first, each kind in the books' order. */
  slips: Slip[];
  withNotes: number;
  /** The notes on their batches, each once. */
  batchNotes: string[];
}

/** The slips that came back and have been neither saved nor sent since. */
export function returnedSlips(books: Books): ReturnedSlips {
  const all = monthsWithReturns(books).flatMap(month =>
    returnedIn(slipsOf(books, month)),
  );
  const noted = all.filter(hasOpenNote);
  return {
    slips: [...noted, ...all.filter(slip => !hasOpenNote(slip))],
    withNotes: noted.length,
    batchNotes: [...new Set(all.flatMap(slip => slip.returnNote ?? []))],
  };
}
