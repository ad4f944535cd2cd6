import type {Profile} from '@/domain/api/auth';
import type {BatchSummary} from '@/domain/api/batch';
import {cleanNote, noteProblem} from '@/domain/api/batchRules';
import {refuse} from '@/domain/api/errors';
import {Refusal} from '@/domain/problem';
import {timestamp, type Context} from '../context';
import {inChunks} from '../db/queries';
import {lockBusiness} from '../firms/businesses';
import {readBatchContent, findBatch} from './read';

/** The first decision wins. A note makes it a return, which frees the slips to be sent again. */
const decide = (
  context: Context,
  caller: Profile,
  id: string,
  note: string | null,
): Promise<BatchSummary> =>
  context.db.transaction().execute(async tx => {
    const {seq, businessId} = await findBatch(tx, caller, id);
    const business = await lockBusiness(tx, businessId);
    const decided = await tx
      .updateTable('batches')
      .set({
        status: note === null ? 'accepted' : 'returned',
        note,
        decidedAt: timestamp(context),
        decidedBy: caller.userId,
      })
      .where(eb => eb.and({seq, status: 'submitted'}))
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('api.alreadyDecided'));
    if (note !== null) {
      const {slips} = await readBatchContent(tx, seq);
      for (const ids of inChunks(slips.map(slip => slip.id))) {
        await tx
          .deleteFrom('heldSlips')
          .where('businessSeq', '=', business.seq)
          .where('slipId', 'in', ids)
          .execute();
      }
    }
    return decided;
  });

export const acceptBatch = (context: Context, caller: Profile, id: string) =>
  decide(context, caller, id, null);

export function returnBatch(
  context: Context,
  caller: Profile,
  id: string,
  note: string,
) {
  refuse(noteProblem(note));
  return decide(context, caller, id, cleanNote(note));
}
