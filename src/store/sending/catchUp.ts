import type {BatchDetail} from '@/domain/api/batch';
import {allPages} from '@/domain/api/paging';
import {problem, problemOf} from '@/domain/problem';
import type {Receipt} from '@/domain/receipts/receipt';
import {bringIn} from '@/domain/sending/bringIn';
import {batchesThatAre, isUnknown} from '@/domain/sending/batchLog';
import {applyAnswer, fail} from '@/domain/sending/queue';
import {reserveNumbers} from '@/domain/sending/reserveNumbers';
import {downloadTo} from '@/services/firmApi/download';
import {firmChanged} from '../firmSlice';
import type {Thunk} from '../state';
import type {Round} from './round';
import {settle} from './settle';

/** Only a file that the server itself says it has lost is done without. */
const fetchFiles =
  ({api}: Round, batchId: string, receipts: readonly Receipt[]): Thunk =>
  async (dispatch, _getState, {device: {files}}) => {
    for (const [done, {localPath, remoteKey}] of receipts.entries()) {
      if (remoteKey && !(await files.size(localPath))) {
        const transfer = {batchId, done, total: receipts.length};
        dispatch(firmChanged({transfer}));
        await downloadTo(api, files, remoteKey, localPath).catch(error => {
          if (problemOf(error).code !== 'api.notFound') {
            throw error;
          }
        });
      }
    }
  };

/** The user may relink receipts during the download, so the plan is made again until it stands. */
const bringInBatch =
  (round: Round, batch: BatchDetail): Thunk =>
  async dispatch => {
    const fetched = new Set<string>();
    let wanted: Receipt[] = [];
    do {
      await dispatch(fetchFiles(round, batch.id, wanted));
      wanted.forEach(({id}) => fetched.add(id));
      await round.commit(books => {
        const {change, receipts} = bringIn(books, batch);
        wanted = receipts.filter(({id}) => !fetched.has(id));
        return wanted.length ? {} : change;
      });
    } while (wanted.length);
  };

/**
 * Brings in what was sent from later books than these, oldest first. Whatever
 * is queued was chosen without knowing of it, and is stopped for the user to check.
 */
export const catchUp =
  (round: Round): Thunk =>
  async dispatch => {
    dispatch(firmChanged({catchingUp: true}));
    const sent = await allPages(round.api.sentBatches);
    for (const summary of sent) {
      await round.commit(books => applyAnswer(books, summary));
    }
    const {history} = await round.books();
    const unknown = sent.filter(summary => isUnknown(history, summary));
    if (unknown.length) {
      for (const {id} of batchesThatAre(history, 'queued')) {
        await settle(round, id, books =>
          fail(books, id, problem('firm.overtaken')),
        );
      }
      const marks = unknown.flatMap(batch => batch.slips);
      await round.commit(books => reserveNumbers(books, marks));
    }
    for (const {id} of unknown) {
      await dispatch(bringInBatch(round, await round.api.batch(id)));
    }
    dispatch(firmChanged({catchingUp: false, transfer: null}));
  };
