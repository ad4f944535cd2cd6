import {linkedFirmOf, type Profile} from '@/domain/api/auth';
import type {
  BatchContent,
  BatchDetail,
  BatchSummary,
  SentBatch,
} from '@/domain/api/batch';
import {MAX_BATCH_SLIPS} from '@/domain/api/limits';
import type {Page} from '@/domain/api/paging';
import {Refusal} from '@/domain/problem';
import type {Context} from '../context';
import {toPage, type Paging} from '../db/queries';
import type {Db} from '../db/tables';
import {currentName, summaryOf} from '../review/summary';

/** Every read starts here: a business's own batches, or those that a firm received. */
export function batchesOf(db: Db, caller: Profile) {
  const batches = db.selectFrom('batches').selectAll().select(currentName);
  return caller.role === 'bookkeeper'
    ? batches.where('businessId', '=', caller.businessId ?? '')
    : batches.where('firmId', '=', linkedFirmOf(caller));
}

export const findBatch = (db: Db, caller: Profile, id: string) =>
  batchesOf(db, caller)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new Refusal('api.notFound'));

export async function latestBatchId(
  db: Db,
  businessId: string,
): Promise<string | null> {
  const latest = await db
    .selectFrom('batches')
    .select('id')
    .where('businessId', '=', businessId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.id ?? null;
}

export async function readBatchContent(
  db: Db,
  seq: number,
): Promise<BatchContent> {
  const {content} = await db
    .selectFrom('batchContents')
    .select('content')
    .where('batchSeq', '=', seq)
    .executeTakeFirstOrThrow();
  return JSON.parse(content);
}

export async function readBatch(
  {db}: Context,
  caller: Profile,
  id: string,
): Promise<BatchDetail> {
  const batch = await findBatch(db, caller, id);
  return {...summaryOf(batch), ...(await readBatchContent(db, batch.seq))};
}

export async function newestBatches(
  {db}: Context,
  caller: Profile,
  {cursor, limit}: Paging,
): Promise<Page<BatchSummary>> {
  const rows = await batchesOf(db, caller)
    .$if(!!cursor, query => query.where('seq', '<', Number(cursor)))
    .orderBy('seq', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(summaryOf), limit);
}

async function oldestBatches(
  {db}: Context,
  caller: Profile,
  {cursor = '0', limit}: Paging,
) {
  const rows = await batchesOf(db, caller)
    .where('seq', '>', +cursor)
    .orderBy('seq')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(summaryOf), limit);
}

/** A page ends early rather than list more slips than one batch may hold. */
export async function sentBatches(
  context: Context,
  caller: Profile,
  paging: Paging,
): Promise<Page<SentBatch>> {
  const page = await oldestBatches(context, caller, paging);
  let slips = 0;
  const fitting = page.items.filter(
    batch => (slips += batch.slipCount) <= MAX_BATCH_SLIPS,
  );
  const items: SentBatch[] = [];
  for (const batch of fitting) {
    const {marks, fiscalStartMonth} = await context.db
      .selectFrom(['batchContents', 'businesses'])
      .select(['marks', 'fiscalStartMonth'])
      .where('businesses.id', '=', batch.businessId)
      .where('batchSeq', '=', batch.seq)
      .executeTakeFirstOrThrow();
    items.push({...batch, fiscalStartMonth, slips: JSON.parse(marks)});
  }
  return {items, next: toPage(page.items, fitting.length).next ?? page.next};
}
