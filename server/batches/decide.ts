import type {Profile} from '@/domain/api/auth';
import type {BatchSummary} from '@/domain/api/batch';
import {Refusal} from '@/domain/problem';
import {checkedNotes, type ReturnNotes} from '@/domain/review/returning';
import {timestamp, type Context} from '../context';
import {inChunks} from '../db/queries';
import {lockBusiness} from '../firms/businesses';
import {readMarks} from '../review/resend';
import {summaryOf} from '../review/summary';
import {findBatch} from './read';

/** The first decision wins. Notes make it a return, which frees the slips to be sent again. */
const decide = (
  context: Context,
  caller: Profile,
  id: string,
  typed: ReturnNotes | null,
): Promise<BatchSummary> =>
  context.db.transaction().execute(async tx => {
    const {seq, businessId} = await findBatch(tx, caller, id);
    const business = await lockBusiness(tx, businessId);
    const freed = typed ? await readMarks(tx, seq) : [];
    const notes = typed && checkedNotes(typed, freed);
    const decided = await tx
      .updateTable('batches')
      .set({
        status: notes ? 'returned' : 'accepted',
        note: notes?.note,
        slipNotes: notes?.slipNotes && JSON.stringify(notes.slipNotes),
        decidedAt: timestamp(context),
        // Left empty for a return that a tablet puts back, which is how staff are told so.
        decidedBy: caller.role === 'firmStaff' ? caller.userId : null,
      })
      .where(eb => eb.and({seq, status: 'submitted'}))
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('api.alreadyDecided'));
    for (const ids of inChunks(freed.map(slip => slip.id))) {
      await tx
        .deleteFrom('heldSlips')
        .where('businessSeq', '=', business.seq)
        .where('slipId', 'in', ids)
        .execute();
    }
    return summaryOf({...decided, currentName: business.name});
  });

export const acceptBatch = (context: Context, caller: Profile, id: string) =>
  decide(context, caller, id, null);

export const returnBatch = (
  context: Context,
  caller: Profile,
  id: string,
  notes: ReturnNotes,
) => decide(context, caller, id, notes);
