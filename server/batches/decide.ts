import type {Profile} from '../../src/domain/api/auth';
import type {BatchSummary} from '../../src/domain/api/batch';
import {cleanNote, noteProblem} from '../../src/domain/api/batchRules';
import {refuse} from '../../src/domain/api/errors';
import {Refusal} from '../../src/domain/problem';
import {timestamp, type Context} from '../context';
import {inChunks} from '../db/queries';
import {lockBusiness} from '../firms/businesses';
import {contentOf, findBatch} from './read';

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
      const {slips} = await contentOf(tx, seq);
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
