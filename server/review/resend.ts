import type {Profile} from '@/domain/api/auth';
import type {SlipMark} from '@/domain/api/batch';
import {compareWithReturns, type Resend} from '@/domain/review/resend';
import {batchesOf, readBatch, readBatchContent} from '../batches/read';
import type {Context} from '../context';
import type {Db} from '../db/tables';
import {summaryOf} from './summary';

export async function readMarks(db: Db, seq: number): Promise<SlipMark[]> {
  const {marks} = await db
    .selectFrom('batchContents')
    .select('marks')
    .where('batchSeq', '=', seq)
    .executeTakeFirstOrThrow();
  return JSON.parse(marks);
}

/** Looks only at the caller's firm's batches: the business may have had another firm before. */
export async function readResend(
  context: Context,
  caller: Profile,
  id: string,
): Promise<Resend> {
  const {db} = context;
  const batch = await readBatch(context, caller, id);
  const rows = await batchesOf(db, caller)
    .where('businessId', '=', batch.businessId)
    .orderBy('seq')
    .execute();
  return compareWithReturns(batch, {
    batches: rows.map(summaryOf),
    marksOf: ({seq}) => readMarks(db, seq),
    contentOf: ({seq}) => readBatchContent(db, seq),
  });
}
