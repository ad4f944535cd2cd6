import * as z from 'zod';
import {idSchema} from './id';

export const ENTITY_TYPES = ['corporation', 'sole'] as const;
export type EntityType = (typeof ENTITY_TYPES)[number];

export const USUAL_FISCAL_START: Record<EntityType, number> = {
  corporation: 4,
  sole: 1,
};

export const businessSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(240),
  entityType: z.enum(ENTITY_TYPES),
  fiscalStartMonth: z.int().min(1).max(12),
  firmId: idSchema.nullable(),
  linkStatus: z.enum(['none', 'pending', 'linked']),
  createdAt: z.iso.datetime(),
});
export type Business = z.infer<typeof businessSchema>;

/** Stands before all slips, on the account's debit side. */
export const openingBalanceSchema = z.object({
  accountId: idSchema,
  subAccountId: idSchema.nullable(),
  amount: z.int(),
});
export type OpeningBalance = z.infer<typeof openingBalanceSchema>;
