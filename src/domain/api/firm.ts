import * as z from 'zod';
import {businessSchema, type Business} from '../business';
import {accountSchema, type Account} from '../chart/account';
import {everyDefaultAccount} from '../chart/defaultChart';
import {templateContentSchema} from '../guided/template';
import {idSchema} from '../id';
import {tidy} from '../text';
import {inviteCodeSchema} from './inviteCode';
import {MAX_ACCOUNTS} from './limits';

const DEFAULT_IDS = new Set(everyDefaultAccount().map(account => account.id));

export const isDefaultAccount = (id: string): boolean => DEFAULT_IDS.has(id);

export const addedAccounts = (accounts: readonly Account[]): Account[] =>
  accounts.filter(account => !isDefaultAccount(account.id));

export const firmSchema = z.object({id: idSchema, name: z.string()});
export type Firm = z.infer<typeof firmSchema>;

/** The firm as its staff see it. */
export const ownFirmSchema = firmSchema.extend({inviteCode: z.string()});
export type OwnFirm = z.infer<typeof ownFirmSchema>;

export const businessNameSchema = z.string().overwrite(tidy).min(1).max(240);

const linkedBusinessSchema = businessSchema
  .pick({id: true, entityType: true, fiscalStartMonth: true})
  .extend({name: businessNameSchema});

export const linkSchema = z.object({
  inviteCode: inviteCodeSchema,
  /** Needed at a login's first link, which binds these books to it. */
  business: linkedBusinessSchema.optional(),
  /** Those that the business added, so that the firm can write templates for them. */
  accounts: z.array(accountSchema).max(MAX_ACCOUNTS).optional(),
});
export type Link = z.infer<typeof linkSchema>;

export const toLink = (
  inviteCode: string,
  {id, name, entityType, fiscalStartMonth}: Business,
  accounts: readonly Account[],
): Link => ({
  inviteCode,
  business: {id, name, entityType, fiscalStartMonth},
  accounts: addedAccounts(accounts),
});

/** `id` is the business's. */
export const clientSchema = linkedBusinessSchema.extend({
  email: z.string(),
  linkedAt: z.iso.datetime(),
  /** Batches that wait for a decision. */
  waiting: z.int(),
  lastSubmittedAt: z.iso.datetime().nullable(),
});
export type Client = z.infer<typeof clientSchema>;

/** An account that one client added to the default chart. */
export const clientAccountSchema = accountSchema.extend({
  businessId: idSchema,
  businessName: z.string(),
});
export type ClientAccount = z.infer<typeof clientAccountSchema>;

export const newPasswordSchema = z.object({password: z.string()});

export const publicationSchema = templateContentSchema.extend({
  /** Chosen by the editor, which makes a repeated PUT harmless. */
  id: idSchema,
  /** The version that was edited; 0 for a new template. */
  baseVersion: z.int().min(0).max(1_000_000),
});
export type Publication = z.infer<typeof publicationSchema>;
