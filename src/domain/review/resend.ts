import * as z from 'zod';
import {
  batchSummarySchema,
  sentSlipSchema,
  type BatchContent,
  type BatchDetail,
  type BatchSummary,
  type SlipMark,
} from '../api/batch';
import {within} from '../calendar';
import {accountSchema, subAccountSchema} from '../chart/account';
import {idSchema} from '../id';
import {byId} from '../memo';
import {periodOf} from '../sending/batch';
import {differences} from './differences';

/** How a batch differs from the returned ones that it follows. It is also the `Chart` of their slips. */
export const resendSchema = z.object({
  /** Those batches, with their notes, newest first. None for a first sending. */
  returns: z.array(batchSummarySchema),
  /** Slips that were changed, as they were when last returned. */
  changed: z.array(sentSlipSchema),
  /** Ids of the slips that the firm sees for the first time. */
  added: z.array(idSchema),
  /** Returned slips that the client has deleted. */
  deleted: z.array(sentSlipSchema),
  accounts: z.array(accountSchema),
  subAccounts: z.array(subAccountSchema),
});
export type Resend = z.infer<typeof resendSchema>;

/** The batches that one firm has received from one business. */
export interface Received<Batch extends BatchSummary> {
  /** In the order of arrival. */
  batches: readonly Batch[];
  marksOf(batch: Batch): Promise<readonly SlipMark[]>;
  contentOf(batch: Batch): Promise<BatchContent>;
}

/**
 * Whether a batch tells that a returned slip has been deleted. One from 0.1.0
 * does not say; but it holds all that its period has, so an absence there tells.
 */
function deletes(
  later: BatchSummary & Pick<BatchContent, 'deleted'>,
  returned: BatchSummary,
  slip: SlipMark,
): boolean {
  return later.deleted
    ? byId(later.deleted).has(slip.id)
    : within(slip.date, periodOf(later)) &&
        later.submittedAt >= (returned.decidedAt ?? '');
}

/** Each earlier return with a slip that `batch` sends again or is the first to delete, newest first. */
async function returnsBefore<Batch extends BatchSummary>(
  batch: BatchDetail,
  {batches, marksOf}: Received<Batch>,
) {
  const sent = byId(batch.slips);
  const earlier = batches.slice(
    0,
    batches.findIndex(({id}) => id === batch.id),
  );
  const found: {summary: Batch; leftOut: SlipMark[]}[] = [];
  for (const [at, summary] of earlier.entries()) {
    if (summary.status !== 'returned') {
      continue;
    }
    const marks = await marksOf(summary);
    // A deletion is named only once, but an absence lasts.
    const between = batch.deleted ? [] : earlier.slice(at + 1);
    let leftOut = marks.filter(
      slip =>
        !sent.has(slip.id) &&
        deletes(batch, summary, slip) &&
        !between.some(other => deletes(other, summary, slip)),
    );
    // One that has come in another batch since is that batch's matter.
    for (let next = at + 1; leftOut.length && next < batches.length; next++) {
      const elsewhere = byId(await marksOf(batches[next]));
      leftOut = leftOut.filter(slip => !elsewhere.has(slip.id));
    }
    if (leftOut.length > 0 || marks.some(slip => sent.has(slip.id))) {
      found.unshift({summary, leftOut});
    }
  }
  return found;
}

export async function compareWithReturns<Batch extends BatchSummary>(
  batch: BatchDetail,
  received: Received<Batch>,
): Promise<Resend> {
  const resend: Resend = {
    returns: [],
    changed: [],
    added: [],
    deleted: [],
    accounts: [],
    subAccounts: [],
  };
  const unmatched = new Map(byId(batch.slips));
  for (const {summary, leftOut} of await returnsBefore(batch, received)) {
    const {slips, accounts, subAccounts} = await received.contentOf(summary);
    for (const before of slips) {
      const now = unmatched.get(before.id);
      unmatched.delete(before.id);
      if (now && differences(before, now).length > 0) {
        resend.changed.push(before);
      } else if (byId(leftOut).has(before.id)) {
        resend.deleted.push(before);
      }
    }
    resend.returns.push(summary);
    resend.accounts = [...byId([...accounts, ...resend.accounts]).values()];
    resend.subAccounts = [
      ...byId([...subAccounts, ...resend.subAccounts]).values(),
    ];
  }
  resend.added = resend.returns.length > 0 ? [...unmatched.keys()] : [];
  return resend;
}
