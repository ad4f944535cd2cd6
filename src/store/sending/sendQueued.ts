import type {Submission} from '@/domain/api/batch';
import {aboutSlip} from '@/domain/api/batchRules';
import {mediaKey} from '@/domain/api/media';
import {sizeProblem} from '@/domain/api/mediaRules';
import type {Books} from '@/domain/books';
import {problem, type Problem} from '@/domain/problem';
import type {Batch} from '@/domain/sending/batch';
import {batchesThatAre} from '@/domain/sending/batchLog';
import {markTold, untoldDeletions} from '@/domain/sending/deletions';
import type {Deletion} from '@/domain/sending/descent';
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

/** These say nothing against the batch, which stays queued. */
const PASSING = ['api.serverOutdated', 'api.batchesUnseen'];

function lastingRefusalIn(error: unknown): Problem {
  const found = refusalIn(error);
  if (PASSING.includes(found.code)) {
    throw error;
  }
  return found;
}

/** The business's latest batch on the server; undefined when the server does not know the business. */
type Latest = Submission['previousBatchId'];

interface Outgoing {
  /** As it was before this attempt. */
  batch: Batch;
  slips: Slip[];
  deletions: Deletion[];
  submission: Submission;
}

async function readOutgoing(round: Round, id: string, previousBatchId: Latest) {
  let outgoing: Outgoing | undefined;
  await round.commit(books => {
    const batch = queuedBatch(books, id);
    outgoing = batch && {
      batch,
      slips: heldBy(books, batch),
      deletions: untoldDeletions(books),
      submission: {...submissionOf(books, batch), previousBatchId},
    };
    return {};
  });
  return outgoing;
}

/** Resolves to whether the batch arrived; false if the user cancelled it in time. */
async function post(
  {api, commit}: Round,
  {batch, deletions, submission}: Outgoing,
) {
  const {id} = batch;
  if (!queuedBatch(await commit(books => markTried(books, id)), id)) {
    return false;
  }
  const summary = await api.submitBatch(submission);
  // The answer to a repeat is about the first POST, which may have told of fewer deletions.
  const told = batch.tried ? [] : deletions;
  await commit(books => ({
    ...applyAnswer(books, summary),
    ...markTold(books, told, id),
  }));
  return true;
}

async function giveUp(
  round: Round,
  {id, tried}: Batch,
  why: Problem,
): Promise<void> {
  const failed = (books: Books) => fail(books, id, why);
  // This refusal says nothing of an earlier POST that got no answer.
  await (tried ? settle(round, id, failed) : round.commit(failed));
  if (why.code === 'api.slipAlreadySent') {
    // Only a batch too old for the log can hold the slip, so those are compared afresh.
    await round.commit(({history}) => ({
      history: {...history, knownUpTo: null},
    }));
  }
}

/** Resolves to whether the batch arrived. */
const sendBatch =
  (round: Round, outgoing: Outgoing): Thunk<Promise<boolean>> =>
  async dispatch => {
    const {batch, slips, submission} = outgoing;
    let found: Problem | undefined;
    try {
      found =
        slips.length < batch.slipCount
          ? problem('firm.monthDamaged')
          : await dispatch(uploadFiles(round, submission, slips));
      if (!found) {
        return await post(round, outgoing);
      }
    } catch (error) {
      found = lastingRefusalIn(error);
    }
    await giveUp(round, batch, found);
    return false;
  };

/** Oldest first. A batch that is refused fails alone; any other error leaves the rest queued. */
export const sendQueued =
  (round: Round, latestBatchId: Latest): Thunk =>
  async dispatch => {
    const {history} = await round.books();
    const ready = batchesThatAre(history, 'queued').filter(
      batch => !batch.paused,
    );
    if (ready.length > 0) {
      await round.api.checkVersion();
    }
    let latest = latestBatchId;
    for (const {id} of ready) {
      const outgoing = await readOutgoing(round, id, latest);
      if (outgoing && (await dispatch(sendBatch(round, outgoing)))) {
        latest = id;
      }
    }
  };
