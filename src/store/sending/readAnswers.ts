import type {BatchSummary} from '@/domain/api/batch';
import {MAX_PAGE_SIZE} from '@/domain/api/limits';
import {problem} from '@/domain/problem';
import type {BatchLog} from '@/domain/sending/batch';
import {
  batchesThatAre,
  isBehindHorizon,
  isUnknown,
  trimmed,
} from '@/domain/sending/batchLog';
import {applyAnswer, fail} from '@/domain/sending/queue';
import type {FirmApi} from '@/services/firmApi/firmApi';
import type {Thunk} from '../state';
import {catchUp} from './catchUp';
import type {Round} from './round';

/** Newest first, back to where nothing can be news. `lost` were submitted and are not there. */
async function recentBatches(api: FirmApi, history: BatchLog) {
  const lost = new Set(batchesThatAre(history, 'submitted').map(({id}) => id));
  const summaries: BatchSummary[] = [];
  let cursor: string | undefined;
  do {
    const {items, next} = await api.batches({cursor, limit: MAX_PAGE_SIZE});
    summaries.push(...items);
    items.forEach(({id}) => lost.delete(id));
    const farEnough =
      lost.size === 0 && items.some(item => isBehindHorizon(history, item));
    cursor = farEnough ? undefined : (next ?? undefined);
  } while (cursor);
  return {summaries, lost};
}

/** Makes the books agree with the server about every batch. It comes before any sending. */
export const readAnswers =
  (round: Round): Thunk =>
  async (dispatch, getState) => {
    // Another server's list, or none, says nothing about these books.
    const {business, history: before} = await round.books();
    if (getState().session.profile?.businessId !== business.id) {
      return;
    }
    const {summaries, lost} = await recentBatches(round.api, before);
    for (const summary of summaries) {
      await round.commit(books => applyAnswer(books, summary));
    }
    for (const id of lost) {
      await round.commit(books => fail(books, id, problem('firm.lost')));
    }
    const {history} = await round.books();
    if (summaries.some(summary => isUnknown(history, summary))) {
      await dispatch(catchUp(round));
    }
    await round.commit(books => ({history: trimmed(books.history)}));
  };
