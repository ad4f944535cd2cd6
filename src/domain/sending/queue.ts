import type {BatchSummary, ServerStatus, Submission} from '../api/batch';
import {countsOf, toSentSlip, toSubmission} from '../api/batchRules';
import {mediaKey} from '../api/media';
import {slipsIn, withSlips, type Books, type Change} from '../books';
import {monthOf, type Period} from '../calendar';
import {newId} from '../id';
import {without} from '../memo';
import {problem, Refusal, type Problem} from '../problem';
import {noteOn} from '../review/slipNotes';
import type {Slip} from '../slips/slip';
import {fromSummary, periodOf, type Batch} from './batch';
import {findBatch, isOpen, withBatch} from './batchLog';
import {untoldDeletions} from './deletions';
import type {DamagedMonths} from './readable';
import {sendableIn} from './unsent';

/** Far below the server's limit: a POST has 15 s, and this much needs 2 Mbit/s. */
const PART_BYTES = 3 * 1024 * 1024;

function inParts(books: Books, slips: readonly Slip[]): Slip[][] {
  const encoder = new TextEncoder();
  const parts: Slip[][] = [];
  let room = 0;
  for (const slip of slips) {
    const sent = JSON.stringify(toSentSlip(books.business.id, slip));
    const bytes = encoder.encode(sent).length;
    if (bytes > room) {
      parts.push([]);
      room = PART_BYTES;
    }
    room -= bytes;
    parts[parts.length - 1].push(slip);
  }
  return parts;
}

/** Holds the period's unsent slips in a new batch, or in several when they are many. */
export function enqueue(books: Books, period: Period, now: string): Change {
  if (books.business.linkStatus !== 'linked') {
    throw new Refusal('api.notLinked');
  }
  const parts = inParts(books, sendableIn(books, period));
  if (parts.length === 0) {
    throw new Refusal('firm.nothingToSend');
  }
  const batches = parts.map((slips, at): Batch => ({
    id: newId(),
    periodFrom: at === 0 ? period.from : slips[0].date,
    periodTo:
      at === parts.length - 1 ? period.to : slips[slips.length - 1].date,
    ...countsOf(slips),
    status: 'queued',
    note: null,
    at: now,
  }));
  const put = parts.flatMap((slips, at) =>
    slips.map(slip => ({...slip, batchId: batches[at].id})),
  );
  return {
    history: {
      ...books.history,
      batches: [...books.history.batches, ...batches],
    },
    months: withSlips(books, {put}),
  };
}

/** A held slip cannot be moved, so it is still inside its batch's period. */
export const heldBy = (books: Books, batch: Batch): Slip[] =>
  slipsIn(books, periodOf(batch)).filter(slip => slip.batchId === batch.id);

export const submissionOf = (books: Books, batch: Batch): Submission => ({
  ...toSubmission({
    id: batch.id,
    business: books.business,
    period: periodOf(batch),
    chart: books,
    slips: heldBy(books, batch),
  }),
  deleted: untoldDeletions(books).map(({id, revisions}) => ({id, revisions})),
});

export function queuedBatch(books: Books, id: string): Batch | undefined {
  const batch = findBatch(books.history, id);
  return batch?.status === 'queued' ? batch : undefined;
}

export function markTried(books: Books, id: string): Change {
  const batch = queuedBatch(books, id);
  return batch && !batch.tried
    ? {history: withBatch(books.history, {...batch, tried: true})}
    : {};
}

const SLIP_STATUS: Record<ServerStatus, Slip['status']> = {
  submitted: 'sent',
  accepted: 'accepted',
  returned: 'returned',
};

export type FirmAnswer = Pick<
  BatchSummary,
  'id' | 'businessId' | 'status' | 'note' | 'slipNotes'
>;

/** A slip of a batch that the firm has. */
export const asAnswered = (slip: Slip, batch: FirmAnswer): Slip => ({
  ...slip,
  status: SLIP_STATUS[batch.status],
  batchId: batch.status === 'returned' ? undefined : batch.id,
  returnNote: batch.note ?? undefined,
  slipNote: noteOn(batch, slip.id),
  receipts: slip.receipts?.map(receipt => ({
    ...receipt,
    remoteKey: mediaKey(batch.businessId, receipt.sha256),
  })),
});

/** Each outcome applies once, and only to the slips that this batch still holds. */
export function applyAnswer(
  books: Books,
  summary: BatchSummary,
  damaged: DamagedMonths = {},
): Change {
  const batch = findBatch(books.history, summary.id);
  if (!batch || !isOpen(batch) || batch.status === summary.status) {
    return {};
  }
  if (batch.paused === 'lost') {
    // It holds only those of its slips that the books had, so it comes in by catching up.
    return {};
  }
  const put = heldBy(books, batch).map(slip => asAnswered(slip, summary));
  const answered = fromSummary(summary);
  const unread = batch.slipCount - put.length;
  if (
    summary.status === 'returned' &&
    unread > 0 &&
    Object.keys(damaged).some(
      month =>
        month >= monthOf(batch.periodFrom) && month <= monthOf(batch.periodTo),
    )
  ) {
    // Nothing else would show that the firm is still waiting for them.
    answered.problem = problem('firm.returnedDamaged', {n: unread});
  }
  return {
    history: withBatch(books.history, answered),
    months: withSlips(books, {put}),
  };
}

const released = (books: Books, batch: Batch): Change => ({
  months: withSlips(books, {
    put: heldBy(books, batch).map(slip => ({...slip, batchId: undefined})),
  }),
});

/** For a batch that the firm does not have: its slips are unsent and editable again. */
export function fail(books: Books, id: string, why: Problem): Change {
  const batch = queuedBatch(books, id);
  if (!batch) {
    return {};
  }
  const failed: Batch = {
    ...batch,
    status: 'failed',
    paused: undefined,
    problem: why,
  };
  return {
    history: withBatch(books.history, failed),
    ...released(books, batch),
  };
}

/** The same by the user's wish, which leaves no trace in the history. */
export function cancel(books: Books, id: string): Change {
  const batch = findBatch(books.history, id);
  if (batch?.status !== 'queued' && batch?.status !== 'failed') {
    return {};
  }
  return {
    history: {...books.history, batches: without(books.history.batches, id)},
    ...released(books, batch),
  };
}

/** Lets a paused batch go, under a new id: the server may have barred the old one. */
export function resume(books: Books, id: string, now: string): Change {
  const paused = queuedBatch(books, id);
  if (!paused?.paused) {
    return {};
  }
  const batch: Batch = {
    ...paused,
    id: newId(),
    at: now,
    note: null,
    paused: undefined,
    tried: undefined,
  };
  const put = heldBy(books, paused).map(slip => ({...slip, batchId: batch.id}));
  return {
    history: {
      ...books.history,
      batches: [...without(books.history.batches, id), batch],
    },
    months: withSlips(books, {put}),
  };
}

/** A failure is shown for as long as its period has slips to send. */
export function withoutSpentFailures(books: Books): Change {
  const {history} = books;
  const batches = history.batches.filter(
    batch =>
      batch.status !== 'failed' ||
      sendableIn(books, periodOf(batch)).length > 0,
  );
  return batches.length < history.batches.length
    ? {history: {...history, batches}}
    : {};
}
