import type {BatchSummary} from '../api/batch';
import {byId, upsert} from '../memo';
import type {Batch, BatchLog} from './batch';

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

export const isBehindHorizon = (
  {knownUpTo}: BatchLog,
  {submittedAt}: BatchSummary,
): boolean => knownUpTo !== null && submittedAt <= knownUpTo;

/** The firm has this batch, and nothing in these books will come to agree with it. */
export function isUnknown(history: BatchLog, summary: BatchSummary): boolean {
  const batch = findBatch(history, summary.id);
  return batch
    ? !isOpen(batch) && batch.status !== summary.status
    : !isBehindHorizon(history, summary);
}

/** Only for books that have caught up, since it moves `knownUpTo`. */
export function trimmed(history: BatchLog): BatchLog {
  const old = history.batches
    .slice(0, -KEPT_BATCHES)
    .filter(batch => !isOpen(batch));
  if (old.length === 0) {
    return history;
  }
  const dropped = new Set(old);
  return {
    batches: history.batches.filter(batch => !dropped.has(batch)),
    knownUpTo: old
      .filter(batch => batch.status !== 'failed')
      .reduce(
        (latest, {at}) => (latest && latest > at ? latest : at),
        history.knownUpTo,
      ),
  };
}
