import {
  findSlip,
  recent,
  requireMonths,
  slipWithId,
  storedMonths,
  type Books,
  type Months,
} from '../books';
import {monthOf, type Month} from '../calendar';
import {memo} from '../memo';
import {Refusal} from '../problem';
import {sameSides, type Draft} from './draft';
import type {Sides} from './rules';
import type {Slip, SlipContent, SlipType} from './slip';

export const swapped = (line: Sides): Sides => ({
  debitAccountId: line.creditAccountId,
  debitSubId: line.creditSubId,
  creditAccountId: line.debitAccountId,
  creditSubId: line.debitSubId,
});

/** Whether a draft or slip that was made from `source` runs the other way. */
export const reverses = (
  copy: {type: SlipType; lines: readonly Sides[]},
  source: SlipContent,
): boolean =>
  copy.type === 'transfer' &&
  !copy.lines.some(line => sameSides(line, source.lines[0])) &&
  source.lines.some(old =>
    copy.lines.some(line => sameSides(line, swapped(old))),
  );

/** The postings that a reversal has to make. None while its source's month is still on disk. */
export function reversedSides({months}: Books, draft: Draft): Sides[] {
  const from = draft.type === 'transfer' ? draft.copiedFrom : undefined;
  const slips = from && months[monthOf(from.date)];
  const source = slips && slipWithId(slips, from.id);
  return source && reverses(draft, source) ? source.lines.map(swapped) : [];
}

const copiedTransfersIn = memo((slips: readonly Slip[]) =>
  slips.filter(slip => slip.copiedFromId && slip.type === 'transfer'),
);

const transfersBySource = memo((months: Months) => {
  const bySource = new Map<string | undefined, Slip[]>();
  for (const slips of Object.values(months)) {
    for (const copy of copiedTransfersIn(slips)) {
      const others = bySource.get(copy.copiedFromId) ?? [];
      bySource.set(copy.copiedFromId, [...others, copy]);
    }
  }
  return bySource;
});

/** The slip that cancels this one, among the months in memory. One that was itself reversed cancels nothing. */
export const findReversal = (
  months: Months,
  slip: SlipContent,
): Slip | undefined =>
  transfersBySource(months)
    .get(slip.id)
    ?.find(copy => reverses(copy, slip) && !findReversal(months, copy));

/** The months that may hold a reversal of a slip of that month. */
export function monthsOfReversal(books: Books, month: Month): Month[] {
  const stored = storedMonths(books);
  const latest = recent(stored);
  return stored.filter(other => other >= month || latest.includes(other));
}

/** The slip that a draft or a saved slip was copied from, if it is still in the books. */
export function sourceOf(books: Books, copy: Draft | Slip): Slip | undefined {
  if (!('status' in copy)) {
    return copy.copiedFrom && findSlip(books, copy.copiedFrom);
  }
  const {copiedFromId} = copy;
  return copiedFromId
    ? Object.values(books.months)
        .reverse()
        .flatMap(slips => slipWithId(slips, copiedFromId) ?? [])[0]
    : undefined;
}

/** Reversing a slip twice would turn a sale into a loss. */
export function refuseSecondReversal(books: Books, copy: Draft | Slip): void {
  const source = copy.type === 'transfer' && sourceOf(books, copy);
  if (source && reverses(copy, source)) {
    requireMonths(books, monthsOfReversal(books, monthOf(source.date)));
    const first = findReversal(books.months, source);
    if (first && first.id !== copy.id) {
      throw new Refusal('copy.alreadyReversed', {number: first.number});
    }
  }
}
