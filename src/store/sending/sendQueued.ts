import type {Submission} from '@/domain/api/batch';
import {aboutSlip} from '@/domain/api/batchRules';
import {mediaKey} from '@/domain/api/media';
import {sizeProblem} from '@/domain/api/mediaRules';
import type {Books} from '@/domain/books';
import {problem, type Problem} from '@/domain/problem';
import {batchesThatAre} from '@/domain/sending/batchLog';
import {
  applyAnswer,
  fail,
  heldBy,
  markTried,
  queuedBatch,
  submissionOf,
} from '@/domain/sending/queue';
import type {Slip} from '@/domain/slips/slip';
import {firmChanged} from '../firmSlice';
import {readBooks} from '../reports';
import type {Thunk} from '../state';
import {refusalIn, type Round} from './round';
import {settle} from './settle';

/** Why the batch cannot go, if the server or the device has said that it cannot. */
type Verdict = Thunk<Promise<Problem | undefined>>;

/** Asks first, so that no file goes twice. Stops when the batch is cancelled. */
const uploadFiles =
  (round: Round, batch: Submission, slips: readonly Slip[]): Verdict =>
  async (dispatch, _getState, {device: {files}}) => {
    const {id: batchId, businessId} = batch;
    const owners = new Map(
      slips.flatMap(slip =>
        (slip.receipts ?? []).map(receipt => [
          mediaKey(businessId, receipt.sha256),
          {slip, receipt},
        ]),
      ),
    );
    const missing = new Set(await round.api.missingMedia([...owners.keys()]));
    let done = owners.size - missing.size;
    const report = (fraction: number) =>
      dispatch(
        firmChanged({
          transfer: {batchId, done: done + fraction, total: owners.size},
        }),
      );
    report(0);
    for (const [key, {slip, receipt}] of owners) {
      if (!missing.has(key)) {
        continue;
      }
      if (!queuedBatch(await round.books(), batchId)) {
        return undefined;
      }
      const size = await files.size(receipt.localPath);
      let found = size ? sizeProblem(size) : problem('firm.fileMissing');
      found ??= await round.api
        .uploadMedia({
          businessId,
          sha256: receipt.sha256,
          mime: receipt.mime,
          body: await files.uploadBody(receipt.localPath),
          onProgress: report,
        })
        .then(() => undefined, refusalIn);
      if (found) {
        return problem(found.code, {...found.values, ...aboutSlip(slip)});
      }
      done++;
      report(0);
    }
    return undefined;
  };

async function post({api, commit}: Round, batch: Submission) {
  if (
    queuedBatch(await commit(books => markTried(books, batch.id)), batch.id)
  ) {
    const summary = await api.submitBatch(batch);
    await commit(books => applyAnswer(books, summary));
  }
  return undefined;
}

const sendBatch =
  (round: Round, id: string): Thunk =>
  async dispatch => {
    const held = await dispatch(
      readBooks(books => {
        const batch = queuedBatch(books, id);
        return (
          batch && {
            triedBefore: batch.tried,
            slips: heldBy(books, batch),
            submission: submissionOf(books, batch),
          }
        );
      }),
    );
    if (!held) {
      return;
    }
    const found = await dispatch(
      uploadFiles(round, held.submission, held.slips),
    )
      .then(verdict => verdict ?? post(round, held.submission))
      .catch(refusalIn);
    if (found) {
      const failed = (books: Books) => fail(books, id, found);
      // This refusal says nothing of an earlier POST that got no answer.
      await (held.triedBefore
        ? settle(round, id, failed)
        : round.commit(failed));
    }
  };

/** Oldest first. A batch that is refused fails alone; any other error leaves the rest queued. */
export const sendQueued =
  (round: Round): Thunk =>
  async dispatch => {
    const {history} = await round.books();
    for (const {id} of batchesThatAre(history, 'queued')) {
      await dispatch(sendBatch(round, id));
    }
  };
