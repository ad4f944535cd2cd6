import type {SentSlip} from '../api/batch';
import {lockOf, slipLineSchema, type Slip} from '../slips/slip';
import {isAmong, revisionOf, revisionsOf, type Deletion} from './descent';

/** Parsing puts the fields in one order. */
const lineMeaningSchema = slipLineSchema.omit({id: true, filledBy: true});

const meaningOf = ({type, date, lines, receipts = []}: Slip | SentSlip) =>
  JSON.stringify([
    type,
    date,
    lines.map(line => lineMeaningSchema.parse(line)),
    receipts.map(({sha256}) => sha256),
  ]);

/** Whether two copies of a slip say the same, whatever their numbers. */
export const saySame = (own: Slip, sent: SentSlip): boolean =>
  (!!own.revisions && revisionOf(own) === revisionOf(sent)) ||
  meaningOf(own) === meaningOf(sent);

const descendsFrom = (slip: Slip | SentSlip, earlier: Slip | SentSlip) =>
  revisionOf(slip) !== revisionOf(earlier) &&
  isAmong(earlier, revisionsOf(slip));

/** Whose side stands in the books, and whether the other is kept in view for the user to judge. */
export interface Outcome {
  stands: 'firm' | 'own';
  ask: boolean;
}

export interface Copies {
  sent: SentSlip;
  /** The firm has not returned it, so it cannot be replaced by sending another. */
  held: boolean;
  /** These books saw this very batch returned, so whatever they did to it came later. */
  seenReturned: boolean;
  own: Slip | undefined;
  deletion: Deletion | undefined;
}

const FIRM: Outcome = {stands: 'firm', ask: false};
const UNKNOWN: Outcome = {stands: 'firm', ask: true};

/** The later side stands, and later means descended from the other. */
export function outcomeOf(copies: Copies): Outcome {
  const {sent, held, seenReturned, own, deletion} = copies;
  const ownIsLater: Outcome = {stands: 'own', ask: held};
  if (!own) {
    if (seenReturned || (deletion && isAmong(sent, deletion.revisions))) {
      return ownIsLater;
    }
    // Whoever sent the slip had caught up with a deletion that was in a batch, and kept it.
    return deletion && !deletion.batchId ? UNKNOWN : FIRM;
  }
  if (!held && (lockOf(own) || descendsFrom(own, sent))) {
    return ownIsLater;
  }
  if (saySame(own, sent)) {
    return FIRM;
  }
  if (seenReturned || descendsFrom(own, sent)) {
    return ownIsLater;
  }
  // Without a record of descent, a returned slip that nobody touched gives way to its resend.
  const isResend =
    own.status === 'returned' && !(own.revisions && sent.revisions);
  return isResend || descendsFrom(sent, own) ? FIRM : UNKNOWN;
}
