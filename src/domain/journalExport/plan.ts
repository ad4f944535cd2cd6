import * as z from 'zod';
import {businessSchema} from '../business';
import {daySchema, within, type Day, type Period} from '../calendar';
import {accountSchema, subAccountSchema, type Chart} from '../chart/account';
import {idSchema} from '../id';
import {problem, type Problem} from '../problem';
import {NAME_LIMIT, lengthOf, tidy} from '../text';
import {batchSummarySchema} from '../api/batch';
import {MAX_ACCOUNTS, MAX_SUB_ACCOUNTS} from '../api/limits';

const periodSchema = z.object({from: daySchema, to: daySchema});

/** By the id of an account or a sub-account. */
const namesSchema = z.record(idSchema, z.string());
export type FirmNames = z.infer<typeof namesSchema>;

/** All that an export needs to know of a client, apart from the slips. */
export const exportPlanSchema = z.object({
  business: businessSchema.pick({
    name: true,
    entityType: true,
    fiscalStartMonth: true,
  }),
  /** Those that the batches use, in the order of first use and under their latest names. */
  accounts: z.array(accountSchema),
  subAccounts: z.array(subAccountSchema),
  /** What the firm's own software calls them. */
  names: namesSchema,
  /** The accepted batches and those that wait, oldest first. */
  batches: z.array(
    batchSummarySchema
      .pick({
        id: true,
        status: true,
        periodFrom: true,
        periodTo: true,
        slipCount: true,
        exportedSlipCount: true,
      })
      .extend({
        /** Its slips of these dates have been exported. */
        exportedPeriods: z.array(periodSchema),
      }),
  ),
});
export type ExportPlan = z.infer<typeof exportPlanSchema>;

/** An empty name goes back to the client's own. */
export const exportNameSchema = z.object({
  id: idSchema,
  name: z.string().max(1000).overwrite(tidy),
});
export type ExportName = z.infer<typeof exportNameSchema>;

/** Says that these batches' slips of this period have been saved to a file. */
export const exportMarkSchema = periodSchema.extend({
  batchIds: z.array(idSchema).min(1).max(20_000),
});
export type ExportMark = z.infer<typeof exportMarkSchema>;

/** Gathers the charts of a client's batches, oldest batch first. */
export class UsedChart {
  private readonly accounts = new Map<string, Chart['accounts'][number]>();
  private readonly subs = new Map<string, Chart['subAccounts'][number]>();

  add({accounts, subAccounts}: Chart): void {
    accounts.forEach(account => this.accounts.set(account.id, account));
    subAccounts.forEach(sub => this.subs.set(sub.id, sub));
  }

  lists(): Pick<ExportPlan, 'accounts' | 'subAccounts'> {
    return {
      accounts: [...this.accounts.values()],
      subAccounts: [...this.subs.values()],
    };
  }
}

/** No two accounts may go by one name, nor two sub-accounts of one account. */
export function exportNameProblem(
  {accounts, subAccounts, names}: ExportPlan,
  {id, name}: ExportName,
): Problem | undefined {
  if (lengthOf(name) > NAME_LIMIT) {
    return problem('chart.nameTooLong', {limit: NAME_LIMIT});
  }
  if (!name) {
    return undefined;
  }
  if (Object.keys(names).length >= MAX_ACCOUNTS + MAX_SUB_ACCOUNTS) {
    return problem('api.tooManyAccounts', {limit: MAX_ACCOUNTS});
  }
  const parent = subAccounts.find(sub => sub.id === id)?.accountId;
  const peers = parent
    ? subAccounts.filter(sub => sub.accountId === parent)
    : accounts;
  const twin = peers.find(
    peer => peer.id !== id && (names[peer.id] ?? peer.name) === name,
  );
  return twin && problem('journalExport.nameTaken', {name, other: twin.name});
}

export const isExported = (day: Day, periods: readonly Period[]): boolean =>
  periods.some(period => within(day, period));

/** A batch's marks after one more export. It may have been exported month by month. */
export function withExport(
  before: readonly Period[],
  {from, to}: Period,
  slips: readonly {date: Day}[],
): {periods: Period[]; slipCount: number} {
  const periods = [
    ...before.filter(period => period.from < from || period.to > to),
    {from, to},
  ];
  const exported = slips.filter(slip => isExported(slip.date, periods));
  return {periods, slipCount: exported.length};
}
