import type {BatchSummary} from '../api/batch';
import {countsOf} from '../api/batchRules';
import {
  requireMonths,
  storedMonths,
  withSlips,
  type Books,
  type Change,
} from '../books';
import {newId} from '../id';
import {byId, without} from '../memo';
import type {Slip} from '../slips/slip';
import {fromSummary, type Batch, type BatchLog} from './batch';
import {findBatch, horizonIn, isWithFirm, withBatch} from './batchLog';
import {markUntold} from './deletions';
import {heldBy} from './queue';

// A server that has gone back in time changes no slip's content. What it has
// lost is queued again, paused, and stays held until the user sends or cancels it.

/** The batches that these books saw arrive and that the server no longer holds. */
export function lostBatches(
  history: BatchLog,
  summaries: readonly BatchSummary[],
  firmName: string | null,
): Batch[] {
  return history.batches.filter(batch => {
    const status = byId(summaries).get(batch.id)?.status;
    // A former firm's batches are on this server only if the two firms share it.
    const expected = (batch.formerFirm ?? firmName) === firmName;
    return status
      ? batch.status === 'accepted' && status === 'returned'
      : isWithFirm(batch) && expected;
  });
}

const pausedWith = (
  batch: Omit<Batch, 'status' | keyof ReturnType<typeof countsOf>>,
  slips: Slip[],
) => ({
  paused: {
    ...batch,
    ...countsOf(slips),
    status: 'queued',
    paused: 'lost',
    tried: undefined,
    formerFirm: undefined,
  } satisfies Batch,
  put: slips.map((slip): Slip => ({
    ...slip,
    status: 'saved',
    batchId: batch.id,
  })),
});

/** `returned` is the batch as the server has it, when only its acceptance was lost. */
export function markLost(
  books: Books,
  id: string,
  returned?: BatchSummary,
): Change {
  const batch = findBatch(books.history, id);
  if (!batch || !isWithFirm(batch)) {
    return {};
  }
  const {paused, put} = pausedWith(
    returned ? {...batch, id: newId(), note: returned.note} : batch,
    heldBy(books, batch),
  );
  const history = returned
    ? withBatch(books.history, fromSummary(returned))
    : {...books.history, batches: without(books.history.batches, id)};
  return put.length > 0
    ? {history: withBatch(history, paused), months: withSlips(books, {put})}
    : {history};
}

/** The deletions that lost batches had told of go with the next one. */
export function markDeletionsLost(
  books: Books,
  before: BatchLog,
  summaries: readonly BatchSummary[],
): Change {
  const listsAll = horizonIn(before, summaries) < 0;
  return markUntold(
    books,
    id => !byId(summaries).has(id) && (listsAll || !!findBatch(before, id)),
  );
}

/**
 * For a server that has lost even batches too old for the log to list. Every
 * month is read for their slips, and the server's own are then compared afresh.
 */
export function markUnlistedLost(
  books: Books,
  summaries: readonly BatchSummary[],
): Change {
  const {batches} = books.history;
  const hasMovedFirm = batches.some(
    ({formerFirm}) => formerFirm && formerFirm !== books.firmLink.firmName,
  );
  const months = hasMovedFirm ? [] : storedMonths(books);
  requireMonths(books, months);
  const slipsByBatch = new Map<string, Slip[]>();
  for (const slip of months.flatMap(month => books.months[month])) {
    const id = slip.batchId;
    if (id && !byId(batches).has(id) && !byId(summaries).has(id)) {
      slipsByBatch.set(id, slipsByBatch.get(id) ?? []);
      slipsByBatch.get(id)?.push(slip);
    }
  }
  const lost = Array.from(slipsByBatch, ([id, slips]) => {
    const {date: periodTo, updatedAt: at} = slips[slips.length - 1];
    return pausedWith(
      {id, periodFrom: slips[0].date, periodTo, at, note: null},
      slips,
    );
  });
  return {
    history: {
      ...books.history,
      batches: [...lost.map(({paused}) => paused), ...batches],
      knownUpTo: null,
    },
    months: withSlips(books, {put: lost.flatMap(({put}) => put)}),
  };
}
