import type {BatchContent, BatchDetail, SentSlip} from '../api/batch';
import {localDay, type Day} from '../calendar';
import type {Account} from '../chart/account';
import {exceededChecks, lacksAnswers} from '../guided/report';
import type {Template} from '../guided/template';
import {byId} from '../memo';
import {compareSlips} from '../slips/slip';
import {compareText} from '../text';
import type {Resend} from './resend';
import {noteOn} from './slipNotes';

/** Why a slip needs a look. */
export type Flag =
  'checkExceeded' | 'answersMissing' | 'noInvoice' | 'futureDate';

function flagsOf(
  slip: SentSlip,
  templates: readonly Template[],
  sentOn: Day,
): Flag[] {
  const found: Record<Flag, boolean> = {
    checkExceeded: slip.lines.some(line => exceededChecks(line).length > 0),
    answersMissing: lacksAnswers(slip, templates),
    noInvoice: slip.lines.some(line => line.noInvoice),
    futureDate: slip.date > sentOn,
  };
  return (Object.keys(found) as Flag[]).filter(flag => found[flag]);
}

/** A slip of a batch, or one deleted since its return, with all that staff are told of it. */
export interface ReviewedSlip {
  slip: SentSlip;
  flags: Flag[];
  /** Since the firm last returned it. */
  change?: 'changed' | 'added' | 'deleted';
  /** As it was then, where it has changed. */
  before?: SentSlip;
  /** What staff wrote on it in earlier returns, newest first. */
  earlierNotes: string[];
}

/** In the books' order. `templates` are the firm's published ones. */
export function reviewedSlips(
  batch: BatchDetail,
  resend: Resend,
  templates: readonly Template[],
): ReviewedSlip[] {
  const sentOn = localDay(new Date(batch.submittedAt));
  const added = new Set(resend.added);
  const notesOn = ({id}: SentSlip) =>
    resend.returns.flatMap(earlier => noteOn(earlier, id) ?? []);
  const sent = batch.slips.map((slip): ReviewedSlip => {
    const before = byId(resend.changed).get(slip.id);
    return {
      slip,
      flags: flagsOf(slip, templates, sentOn),
      change: added.has(slip.id) ? 'added' : before && 'changed',
      before,
      earlierNotes: notesOn(slip),
    };
  });
  const deleted = resend.deleted.map((slip): ReviewedSlip => ({
    slip,
    flags: [],
    change: 'deleted',
    earlierNotes: notesOn(slip),
  }));
  return [...sent, ...deleted].sort((a, b) => compareSlips(a.slip, b.slip));
}

/** A deleted slip is no part of the batch, and shows among the changes alone. */
export const SLIP_FILTERS = {
  all: ({change}) => change !== 'deleted',
  flagged: ({flags}) => flags.length > 0,
  // A slip that was queried and has come back as it was needs a look too.
  changes: ({change, earlierNotes}) => !!change || earlierNotes.length > 0,
} satisfies Record<string, (reviewed: ReviewedSlip) => boolean>;
export type SlipFilter = keyof typeof SLIP_FILTERS;

export interface AccountTotal {
  account: Account;
  debit: number;
  credit: number;
}

/** By code. */
export function totalsByAccount(batch: BatchContent): AccountTotal[] {
  const totals = new Map(
    batch.accounts.map(account => [account.id, {account, debit: 0, credit: 0}]),
  );
  for (const {lines} of batch.slips) {
    // The server has checked that a batch names every account that it uses.
    for (const {debitAccountId, creditAccountId, amount} of lines) {
      totals.get(debitAccountId)!.debit += amount;
      totals.get(creditAccountId)!.credit += amount;
    }
  }
  return [...totals.values()]
    .filter(({debit, credit}) => debit || credit)
    .sort((a, b) => compareText(a.account.code, b.account.code));
}
