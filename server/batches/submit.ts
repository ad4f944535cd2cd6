import {sql} from 'kysely';
import {checkOwnBooks, type Profile} from '@/domain/api/auth';
import type {BatchSummary, SentSlip, Submission} from '@/domain/api/batch';
import {
  aboutSlip,
  countsOf,
  imageKeysOf,
  markOf,
  missingImageProblem,
  sameSlips,
  submissionProblem,
} from '@/domain/api/batchRules';
import {refuse} from '@/domain/api/errors';
import {byId} from '@/domain/memo';
import {Refusal} from '@/domain/problem';
import {timestamp, type Context} from '../context';
import {inChunks} from '../db/queries';
import type {Db} from '../db/tables';
import {chargeStorage, lockBusiness} from '../firms/businesses';
import {noteAccounts} from '../firms/clientAccounts';
import {missingMedia} from '../media/media';
import {summaryOf} from '../review/summary';
import {latestBatchId, readBatchContent} from './read';

const ownBatch = (tx: Db, businessId: string, id: string) =>
  tx
    .selectFrom('batches')
    .selectAll()
    .where(eb => eb.and({id, businessId}))
    .executeTakeFirst();

/** The ids go as one JSON list: a statement with a row of values for each costs more to build than to run. */
async function holdSlips(
  {engine}: Context,
  tx: Db,
  businessSeq: number,
  slips: SentSlip[],
) {
  const ids = JSON.stringify(slips.map(({id}) => id));
  const listed =
    engine === 'sqlite'
      ? sql`json_each(${ids})`
      : sql`json_array_elements_text(${ids}::json)`;
  const {rows} = await sql<{value: string}>`
    select value from ${listed} as listed where exists (
      select 1 from held_slips where business_seq = ${businessSeq} and slip_id = value)`.execute(
    tx,
  );
  const held = rows[0] && byId(slips).get(rows[0].value);
  if (held) {
    throw new Refusal('api.slipAlreadySent', aboutSlip(held));
  }
  await sql`
    insert into held_slips select cast(${businessSeq} as integer), value from ${listed} as listed`.execute(
    tx,
  );
}

/** Stores the batch whole or not at all. */
export async function submitBatch(
  context: Context,
  caller: Profile,
  submission: Submission,
): Promise<BatchSummary> {
  const {slips, accounts, subAccounts, deleted, ...rest} = submission;
  const {fiscalStartMonth, previousBatchId, ...head} = rest;
  const {id, businessId} = head;
  checkOwnBooks(caller, businessId);
  const keys = imageKeysOf(slips);
  const found =
    submissionProblem(submission) ??
    missingImageProblem(slips, await missingMedia(context, businessId, keys));
  const content = JSON.stringify({slips, accounts, subAccounts, deleted});

  return context.transact(async tx => {
    const business = await lockBusiness(tx, businessId);
    // A repeat is answered before anything can refuse it: the device takes a
    // refusal to mean that the firm does not have the batch.
    const stored = await ownBatch(tx, businessId, id);
    if (stored) {
      if (!sameSlips((await readBatchContent(tx, stored.seq)).slips, slips)) {
        throw new Refusal('api.batchChanged');
      }
      return summaryOf(stored);
    }
    const cancelled = await tx
      .selectFrom('cancelledBatches')
      .select('id')
      .where(eb => eb.and({id, businessId}))
      .executeTakeFirst();
    if (cancelled || !business.firmId) {
      throw new Refusal(cancelled ? 'api.batchCancelled' : 'api.notLinked');
    }
    if (
      previousBatchId !== undefined &&
      previousBatchId !== (await latestBatchId(tx, businessId))
    ) {
      throw new Refusal('api.batchesUnseen');
    }
    refuse(found);

    await holdSlips(context, tx, business.seq, slips);
    await chargeStorage(context, tx, business, Buffer.byteLength(content));
    const batch = await tx
      .insertInto('batches')
      .values({
        ...head,
        ...countsOf(slips),
        firmId: business.firmId,
        status: 'submitted',
        submittedAt: timestamp(context),
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal('api.batchChanged'));
    const batchSeq = batch.seq;
    await tx
      .insertInto('batchContents')
      .values({batchSeq, marks: JSON.stringify(slips.map(markOf)), content})
      .execute();
    await tx
      .insertInto('batchCharts')
      .values({batchSeq, content: JSON.stringify({accounts, subAccounts})})
      .execute();
    for (const chunk of inChunks(keys)) {
      await tx
        .insertInto('batchMedia')
        .values(chunk.map(key => ({key, batchSeq})))
        .execute();
    }
    await noteAccounts(tx, businessId, accounts);
    const details = {
      name: head.businessName,
      fiscalStartMonth: fiscalStartMonth ?? business.fiscalStartMonth,
    };
    if (
      details.name !== business.name ||
      details.fiscalStartMonth !== business.fiscalStartMonth
    ) {
      await tx
        .updateTable('businesses')
        .set(details)
        .where('seq', '=', business.seq)
        .execute();
    }
    return summaryOf(batch);
  });
}

/** Either the batch is here, or it never will be, even if its POST is still on the way. */
export async function cancelBatch(
  {db}: Context,
  {businessId}: Profile,
  id: string,
): Promise<BatchSummary | null> {
  if (!businessId) {
    throw new Refusal('api.notLinked');
  }
  return db.transaction().execute(async tx => {
    await lockBusiness(tx, businessId);
    const stored = await ownBatch(tx, businessId, id);
    if (!stored) {
      await tx
        .insertInto('cancelledBatches')
        .values({businessId, id})
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
    return stored ? summaryOf(stored) : null;
  });
}
