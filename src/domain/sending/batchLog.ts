import type {BatchSummary} from '../api/batch';
import {byId, upsert} from '../memo';
import type {Batch, BatchLog} from './batch';
import type {Conflict} from './conflict';

/** Start-up reads the history, so older finished batches are left to the server. */
export const KEPT_BATCHES = 100;

export const findBatch = (history: BatchLog, id: string): Batch | undefined =>
  byId(history.batches).get(id);

export const withBatch = (history: BatchLog, batch: Batch): BatchLog => ({
  ...history,
  batches: upsert(history.batches, batch),
});

export const batchesThatAre = (
  history: BatchLog,
  status: Batch['status'],
): Batch[] => history.batches.filter(batch => batch.status === status);

/** It holds its slips and waits for the server or the firm. */
export const isOpen = ({status}: Batch): boolean =>
  status === 'queued' || status === 'submitted';

/** The firm holds its slips. */
export const isWithFirm = (
  batch: Batch,
): batch is Batch & {status: 'submitted' | 'accepted'} =>
  batch.status === 'submitted' || batch.status === 'accepted';

export const pausedBatches = (
  history: BatchLog,
  why: Batch['paused'],
): Batch[] =>
  history.batches.filter(
    batch => batch.status === 'queued' && batch.paused === why,
  );

// Below, `summaries` are the server's batches, newest first and back to `knownUpTo` at least.

/** Where the batches that are known without being listed begin; -1 if the server has none of them. */
export const horizonIn = (
  {knownUpTo}: BatchLog,
  summaries: readonly BatchSummary[],
): number => summaries.findIndex(({submittedAt}) => submittedAt === knownUpTo);

/** The firm has these, and nothing in the books will come to agree with them. Oldest first. */
export function unknownBatches(
  history: BatchLog,
  summaries: readonly BatchSummary[],
): BatchSummary[] {
  const horizon = horizonIn(history, summaries);
  return summaries
    .filter(({id, status}, at) => {
      const batch = findBatch(history, id);
      if (!batch) {
        return horizon < 0 || at < horizon;
      }
      return (
        batch.status === 'failed' ||
        batch.paused === 'lost' ||
        (batch.status === 'returned' && status === 'accepted')
      );
    })
    .reverse();
}

/** The firm returned these, and the server has gone back to before it did. */
export const lostReturns = (
  history: BatchLog,
  summaries: readonly BatchSummary[],
): Batch[] =>
  batchesThatAre(history, 'returned').filter(
    ({id}) => byId(summaries).get(id)?.status === 'submitted',
  );

/** Only for books that have caught up, since it moves `knownUpTo`. */
export function trimmed(
  {history, conflicts}: {history: BatchLog; conflicts: readonly Conflict[]},
  summaries: readonly BatchSummary[],
): BatchLog {
  const old = summaries.slice(KEPT_BATCHES);
  const inQuestion = new Set(conflicts.map(({other}) => other?.batchId));
  const batches = history.batches.filter(
    batch =>
      !byId(old).has(batch.id) || isOpen(batch) || inQuestion.has(batch.id),
  );
  return batches.length < history.batches.length
    ? {...history, batches, knownUpTo: old[0].submittedAt}
    : history;
}
