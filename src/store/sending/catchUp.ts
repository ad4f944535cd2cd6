import type {BatchDetail, BatchSummary} from '@/domain/api/batch';
import {allPages} from '@/domain/api/paging';
import {byId} from '@/domain/memo';
import {problem, problemOf} from '@/domain/problem';
import type {Receipt} from '@/domain/receipts/receipt';
import {bringIn} from '@/domain/sending/bringIn';
import {batchesThatAre, pausedBatches} from '@/domain/sending/batchLog';
import {addToChart, joinTwins, twinIds} from '@/domain/sending/mergeChart';
import {fail, heldBy} from '@/domain/sending/queue';
import {mayClash, reserveNumbers} from '@/domain/sending/reserveNumbers';
import type {SentRecord} from '@/domain/sending/sentRecord';
import type {Slip} from '@/domain/slips/slip';
import {downloadTo} from '@/services/firmApi/download';
import {nullIfDamaged} from '@/services/storage/values';
import {loadOldMonths} from '../commit';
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

const mergeChart =
  (round: Round, batch: BatchDetail): Thunk =>
  async dispatch => {
    const before = await round.books();
    if (twinIds(before, batch, {}).size > 0) {
      // The slips from the user's old software name accounts too.
      for (const month of Object.keys(before.oldBooks.months)) {
        await dispatch(loadOldMonths([month])).catch(nullIfDamaged);
      }
    }
    await round.commit((books, damaged) =>
      joinTwins(books, twinIds(books, batch, damaged)),
    );
    await round.commit(books => addToChart(books, batch));
  };

/** The user may relink receipts during the download, so the plan is made again until it stands. */
const bringInBatch =
  (round: Round, batch: BatchDetail, record: SentRecord): Thunk =>
  async dispatch => {
    await dispatch(mergeChart(round, batch));
    const fetched = new Set<string>();
    let wanted: Receipt[] = [];
    do {
      await dispatch(fetchFiles(round, batch.id, wanted));
      wanted.forEach(({id}) => fetched.add(id));
      await round.commit((books, damaged) => {
        const {change, receipts} = bringIn(books, batch, record, damaged);
        wanted = receipts.filter(({id}) => !fetched.has(id));
        return wanted.length ? {} : change;
      });
    } while (wanted.length);
  };

/** Whatever is queued was chosen without knowing of the other batches, and is stopped for the user to check. */
async function stopQueue(round: Round): Promise<void> {
  const {history} = await round.books();
  for (const {id, paused} of batchesThatAre(history, 'queued')) {
    if (paused !== 'lost') {
      await settle(round, id, books =>
        fail(books, id, problem('firm.overtaken')),
      );
    }
  }
}

/** A lost batch stays ready to go again, unless catching up has to change one of its slips. */
async function stopLost(
  round: Round,
  isAffected: (slip: Slip) => boolean,
): Promise<void> {
  const {history} = await round.books();
  for (const batch of pausedBatches(history, 'lost')) {
    await round.commit(books =>
      heldBy(books, batch).some(isAffected)
        ? fail(books, batch.id, problem('firm.lost'))
        : {},
    );
  }
}

/** Brings in, oldest first, batches that were sent from other copies of these books. */
export const catchUp =
  (round: Round, unknown: readonly BatchSummary[]): Thunk =>
  async dispatch => {
    dispatch(firmChanged({catchingUp: true}));
    const record = await allPages(round.api.sentBatches);
    await stopQueue(round);
    await stopLost(round, mayClash(await round.books(), record));
    await round.commit(books => reserveNumbers(books, record));
    for (const {id} of unknown) {
      const batch = await round.api.batch(id);
      const named = byId([...batch.slips, ...(batch.deleted ?? [])]);
      await stopLost(round, slip => named.has(slip.id));
      await dispatch(bringInBatch(round, batch, record));
    }
  };
