import * as z from 'zod';
import {businessSchema, openingBalanceSchema} from './business';
import {accountSchema, subAccountSchema} from './chart/account';
import {NO_SHORTCUTS, shortcutsSchema} from './copying/shortcuts';
import {phraseSchema} from './phrases';
import {receiptSchema} from './receipts/receipt';
import {batchLogSchema, NO_BATCHES} from './sending/batch';
import {recoverySchema} from './sending/recovery';
import {firmLinkSchema, NO_LINK} from './sending/link';
import {draftSchema} from './slips/draft';
import {NO_OLD_BOOKS, oldBooksSchema} from './oldBooks/oldBooks';
import {noneOfTheseSchema} from './guided/lineFields';
import {deletionSchema} from './sending/descent';
import {conflictSchema} from './sending/conflict';
import {givenSchema} from './readyMade/memory';
import {recurringSchema} from './recurring/recurring';
import {copyGridSchema} from './copyGrid/grid';

/** The parts of the books that are stored whole, each as one value. */
export const documentsSchema = z.object({
  business: businessSchema,
  firmLink: firmLinkSchema,
  history: batchLogSchema,
  recovery: recoverySchema.nullable(),
  accounts: z.array(accountSchema),
  subAccounts: z.array(subAccountSchema),
  openingBalances: z.array(openingBalanceSchema),
  phrases: z.array(phraseSchema),
  shortcuts: shortcutsSchema,
  /** The last number used, by "fiscal year/type". */
  counters: z.record(z.string(), z.int()),
  drafts: z.array(draftSchema),
  unlinkedReceipts: z.array(receiptSchema),
  oldBooks: oldBooksSchema,
  noneOfThese: noneOfTheseSchema,
  deletions: z.array(deletionSchema),
  conflicts: z.array(conflictSchema),
  readyMade: z.array(givenSchema),
  recurring: z.array(recurringSchema),
  copyGrid: copyGridSchema.nullable(),
});
export type Documents = z.infer<typeof documentsSchema>;

export const DOCUMENT_NAMES = documentsSchema.keyof().options;

/** What a new business starts with, beside itself and its chart. */
export const emptyDocuments = (): Omit<Documents, 'business' | 'accounts'> => ({
  firmLink: NO_LINK,
  history: NO_BATCHES,
  recovery: null,
  subAccounts: [],
  openingBalances: [],
  phrases: [],
  shortcuts: NO_SHORTCUTS,
  counters: {},
  drafts: [],
  unlinkedReceipts: [],
  oldBooks: NO_OLD_BOOKS,
  noneOfThese: [],
  deletions: [],
  conflicts: [],
  readyMade: [],
  recurring: [],
  copyGrid: null,
});
