import {NIL, v5} from 'uuid';
import {requireMonths, type Books} from '../books';
import {monthOf} from '../calendar';
import {newId} from '../id';
import {byId} from '../memo';
import {findReversal, monthsOfReversal} from '../slips/reversal';
import {descriptionProblem} from '../slips/rules';
import type {SlipContent} from '../slips/slip';
import type {Aside} from './conflict';

/** The same on every tablet, so that a correction made on two of them counts once. */
const idOf = (part: 'reversal' | 'correction', slipId: string) =>
  v5(part + slipId, NIL);

export function isCorrected(books: Books, accepted: SlipContent): boolean {
  requireMonths(books, monthsOfReversal(books, monthOf(accepted.date)));
  const ids = [idOf('reversal', accepted.id), idOf('correction', accepted.id)];
  return (
    !!findReversal(books.months, accepted) ||
    Object.values(books.months).some(slips =>
      ids.some(id => byId(slips).has(id)),
    )
  );
}

/** A reversal of the accepted slip, and the wanted one as a new slip. `mark` starts the reversal's descriptions. */
export function corrections(
  accepted: Aside,
  wanted: Aside | null,
  mark: string,
): Aside[] {
  const reversal: Aside = {
    ...accepted,
    id: idOf('reversal', accepted.id),
    type: 'transfer',
    copiedFromId: accepted.id,
    receiptIds: [],
    settles: undefined,
    lines: accepted.lines.map(line => {
      const marked = `${mark} ${line.description}`.trim();
      return {
        ...line,
        debitAccountId: line.creditAccountId,
        debitSubId: line.creditSubId,
        creditAccountId: line.debitAccountId,
        creditSubId: line.debitSubId,
        id: newId(),
        description: descriptionProblem(marked) ? line.description : marked,
        guided: undefined,
        filledBy: undefined,
      };
    }),
  };
  const corrected = wanted && {
    ...wanted,
    id: idOf('correction', accepted.id),
    lines: wanted.lines.map(line => ({...line, id: newId()})),
  };
  return corrected ? [reversal, corrected] : [reversal];
}
