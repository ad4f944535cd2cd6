import {
  UsedChart,
  exportNameProblem,
  type ExportName,
  type ExportPlan,
} from '@/domain/journalExport/plan';
import {Refusal, refuse} from '@/domain/problem';
import type {Context} from '../context';
import type {Db} from '../db/tables';
import {lockBusiness} from '../firms/businesses';

/** A business as one firm's client. Batches that it sent to another firm are never read. */
export interface ClientKey {
  firmId: string;
  businessId: string;
}

/** For a linked client, and for a former one whose batches the firm keeps. */
export async function readExportPlan(
  db: Db,
  client: ClientKey,
): Promise<ExportPlan> {
  const rows = await db
    .selectFrom('batches')
    .innerJoin('batchCharts', 'batchSeq', 'seq')
    .selectAll('batches')
    .select('content as chart')
    .where(eb => eb.and(client))
    .where('status', '!=', 'returned')
    .orderBy('seq')
    .execute();
  const business = await db
    .selectFrom('businesses')
    .select(['firmId', 'name', 'entityType', 'fiscalStartMonth'])
    .where('id', '=', client.businessId)
    .executeTakeFirst();
  if (!business || (business.firmId !== client.firmId && !rows.length)) {
    throw new Refusal('api.notFound');
  }
  const chart = new UsedChart();
  rows.forEach(row => chart.add(JSON.parse(row.chart)));
  const names = await db
    .selectFrom('exportNames')
    .select(['id', 'name'])
    .where(eb => eb.and(client))
    .execute();
  return {
    business,
    ...chart.lists(),
    names: Object.fromEntries(names.map(({id, name}) => [id, name])),
    batches: rows.map(row => ({
      ...row,
      exportedPeriods: JSON.parse(row.exportedPeriods),
    })),
  };
}

export async function setExportName(
  {db}: Context,
  client: ClientKey,
  {id, name}: ExportName,
): Promise<void> {
  refuse(exportNameProblem(await readExportPlan(db, client), {id, name}));
  await db.transaction().execute(async tx => {
    await lockBusiness(tx, client.businessId);
    await tx
      .deleteFrom('exportNames')
      .where(eb => eb.and({...client, id}))
      .execute();
    if (name) {
      await tx
        .insertInto('exportNames')
        .values({...client, id, name})
        .execute();
    }
  });
}
