import {withExport, type ExportMark} from '@/domain/journalExport/plan';
import {Refusal} from '@/domain/problem';
import {timestamp, type Context} from '../context';
import {lockBusiness} from '../firms/businesses';
import type {ClientKey} from './plan';

/** Marks all of the batches or none. A repeat is harmless. */
export const markExported = (
  context: Context,
  client: ClientKey,
  {batchIds, ...period}: ExportMark,
): Promise<void> =>
  context.db.transaction().execute(async tx => {
    const accepted = tx
      .selectFrom('batches')
      .where(eb => eb.and({...client, status: 'accepted'}));
    const notFound = () => new Refusal('api.notFound');
    await accepted.select('seq').limit(1).executeTakeFirstOrThrow(notFound);
    await lockBusiness(tx, client.businessId);
    for (const id of batchIds) {
      const batch = await accepted
        .innerJoin('batchContents', 'batchSeq', 'seq')
        .select(['seq', 'marks', 'exportedPeriods'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);
      const {periods, slipCount} = withExport(
        JSON.parse(batch.exportedPeriods),
        period,
        JSON.parse(batch.marks),
      );
      await tx
        .updateTable('batches')
        .set({
          exportedAt: timestamp(context),
          exportedSlipCount: slipCount,
          exportedPeriods: JSON.stringify(periods),
        })
        .where('seq', '=', batch.seq)
        .execute();
    }
  });
