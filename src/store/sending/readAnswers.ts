import type {BatchSummary} from '@/domain/api/batch';
import {MAX_PAGE_SIZE} from '@/domain/api/limits';
import type {Books} from '@/domain/books';
import {byId} from '@/domain/memo';
import {problemOf} from '@/domain/problem';
import type {BatchLog} from '@/domain/sending/batch';
import {
  findBatch,
  horizonIn,
  isWithFirm,
  lostReturns,
  trimmed,
  unknownBatches,
} from '@/domain/sending/batchLog';
import {
  lostBatches,
  markLost,
  markDeletionsLost,
  markUnlistedLost,
} from '@/domain/sending/losses';
import {withoutSettledConflicts} from '@/domain/sending/questions';
import {applyAnswer, withoutSpentFailures} from '@/domain/sending/queue';
import {finished} from '@/domain/sending/recovery';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {firmChanged} from '../firmSlice';
import type {Thunk} from '../state';
import {catchUp} from './catchUp';
import type {Round} from './round';

/** Newest first, until it has passed the log's horizon and every batch that the firm should hold. */
async function recentBatches(
  api: FirmApi,
  history: BatchLog,
): Promise<BatchSummary[]> {
  const sought = new Set(history.batches.filter(isWithFirm).map(({id}) => id));
  const summaries: BatchSummary[] = [];
  let cursor: string | undefined;
  do {
    const {items, next} = await api.batches({cursor, limit: MAX_PAGE_SIZE});
    summaries.push(...items);
    items.forEach(({id}) => sought.delete(id));
    const farEnough = sought.size === 0 && horizonIn(history, summaries) >= 0;
    cursor = farEnough ? undefined : (next ?? undefined);
  } while (cursor);
  return summaries;
}

/** Judged by the log as it was before the list was read, so that a list that is merely late accuses nobody. */
async function noteLosses(
  {commit}: Round,
  {history, firmLink}: Books,
  summaries: readonly BatchSummary[],
): Promise<void> {
  await commit(books => markDeletionsLost(books, history, summaries));
  for (const {id} of lostBatches(history, summaries, firmLink.firmName)) {
    await commit(books => markLost(books, id, byId(summaries).get(id)));
  }
  if (history.knownUpTo && horizonIn(history, summaries) < 0) {
    await commit(books => markUnlistedLost(books, summaries));
  }
}

/** At once, before staff can accept slips that have since been corrected. False if they have decided meanwhile. */
async function restoreReturns(
  api: FirmApi,
  history: BatchLog,
  summaries: readonly BatchSummary[],
): Promise<boolean> {
  try {
    for (const {id, note} of lostReturns(history, summaries)) {
      await api.restoreReturn(id, {note: note ?? ''});
    }
    return true;
  } catch (error) {
    if (problemOf(error).code !== 'api.alreadyDecided') {
      throw error;
    }
    return false;
  }
}

async function tidyUp(
  {commit}: Round,
  summaries: readonly BatchSummary[],
): Promise<void> {
  await commit(withoutSettledConflicts);
  await commit(withoutSpentFailures);
  await commit(books => {
    const history = trimmed(books, summaries);
    return {
      history: history.restored ? {...history, restored: undefined} : history,
      recovery: finished(books.recovery),
    };
  });
}

/**
 * Makes the books agree with the server about every batch, which comes before any
 * sending. Resolves to the id of the server's latest batch.
 */
export const readAnswers =
  (round: Round): Thunk<Promise<string | null | undefined>> =>
  async (dispatch, getState) => {
    // Another server's list, or none, says nothing about these books.
    const before = await round.books();
    if (getState().session.profile?.businessId !== before.business.id) {
      return undefined;
    }
    const summaries = await recentBatches(round.api, before.history);
    for (const summary of summaries) {
      if (findBatch(before.history, summary.id)?.status !== summary.status) {
        await round.commit((books, damaged) =>
          applyAnswer(books, summary, damaged),
        );
      }
    }
    await noteLosses(round, before, summaries);
    if (!(await restoreReturns(round.api, before.history, summaries))) {
      return dispatch(readAnswers(round));
    }
    const unknown = unknownBatches((await round.books()).history, summaries);
    if (unknown.length > 0) {
      await dispatch(catchUp(round, unknown));
      return dispatch(readAnswers(round));
    }
    await tidyUp(round, summaries);
    dispatch(firmChanged({catchingUp: false, transfer: null}));
    return summaries[0]?.id ?? null;
  };
