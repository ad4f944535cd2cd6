import type {Books} from '../books';
import {monthOf} from '../calendar';
import {byId} from '../memo';
import {sameSides, type Draft} from './draft';
import type {Sides} from './rules';
import type {Slip} from './slip';

export const swapped = (line: Sides): Sides => ({
  debitAccountId: line.creditAccountId,
  debitSubId: line.creditSubId,
  creditAccountId: line.debitAccountId,
  creditSubId: line.debitSubId,
});

/** Whether a draft made from this slip runs the other way. */
export const reverses = (draft: Draft, source: Slip): boolean =>
  draft.type === 'transfer' &&
  !draft.lines.some(line => sameSides(line, source.lines[0])) &&
  source.lines.some(old =>
    draft.lines.some(line => sameSides(line, swapped(old))),
  );

/** The postings that a reversal has to make. None while its source's month is still on disk. */
export function reversedSides({months}: Books, draft: Draft): Sides[] {
  const from = draft.copiedFrom;
  const slips = from && months[monthOf(from.date)];
  const source = slips && byId(slips).get(from.id);
  return source && reverses(draft, source) ? source.lines.map(swapped) : [];
}
