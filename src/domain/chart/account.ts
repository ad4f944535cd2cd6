import * as z from 'zod';
import {idSchema} from '../id';
import {byId} from '../memo';
import {taxCategorySchema} from '../tax';
import type {Language} from '../text';

export const CATEGORIES = [
  'asset',
  'liability',
  'equity',
  'revenue',
  'expense',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const isProfitAndLoss = (category: Category): boolean =>
  category === 'revenue' || category === 'expense';

const ROLES = [
  'cash',
  'pettyCash',
  'bank',
  'sales',
  'purchase',
  'other',
] as const;
export type Role = (typeof ROLES)[number];

const label = z.string().max(240);

export const accountSchema = z.object({
  id: idSchema,
  code: label,
  name: label.min(1),
  /** Kana, for searching. May be empty. */
  reading: label,
  /** Shown in place of `name` in English. Empty for a name that the user typed. */
  englishName: label,
  category: z.enum(CATEGORIES),
  role: z.enum(ROLES),
  defaultTax: taxCategorySchema,
  hidden: z.boolean(),
  shortCode: label.optional(),
});
export type Account = z.infer<typeof accountSchema>;

export const subAccountSchema = z.object({
  id: idSchema,
  accountId: idSchema,
  name: label.min(1),
  hidden: z.boolean(),
  reading: label.optional(),
  shortCode: label.optional(),
});
export type SubAccount = z.infer<typeof subAccountSchema>;

export interface Chart {
  accounts: readonly Account[];
  subAccounts: readonly SubAccount[];
}

export const accountName = (
  account: Pick<Account, 'name' | 'englishName'>,
  language: Language,
): string => (language === 'en' && account.englishName) || account.name;

export const findAccount = (chart: Chart, id: string | null) =>
  id ? byId(chart.accounts).get(id) : undefined;

export const findSubAccount = (chart: Chart, id: string | null) =>
  id ? byId(chart.subAccounts).get(id) : undefined;

/** The visible accounts that have this role, in the chart's order. */
export const accountsWithRole = (chart: Chart, role: Role): Account[] =>
  chart.accounts.filter(account => account.role === role && !account.hidden);

/** "普通預金 / 本店", or the account alone. */
export function postingName(
  chart: Chart,
  accountId: string | null,
  subId: string | null,
  language: Language,
): string {
  const account = findAccount(chart, accountId);
  const sub = findSubAccount(chart, subId);
  const name = account ? accountName(account, language) : '';
  return sub ? `${name} / ${sub.name}` : name;
}
