import * as z from 'zod';
import {businessSchema} from '../business';
import {daySchema} from '../calendar';
import {accountSchema, subAccountSchema} from '../chart/account';
import {idSchema} from '../id';
import {receiptSchema} from '../receipts/receipt';
import {slipNotesSchema} from '../review/slipNotes';
import {sentDeletionSchema} from '../sending/descent';
import {MAX_RECEIPTS, slipContentSchema, slipSchema} from '../slips/slip';
import {businessNameSchema} from './firm';
import {MAX_ACCOUNTS, MAX_BATCH_SLIPS, MAX_SUB_ACCOUNTS} from './limits';
import {mediaKeySchema} from './media';
import {pageQuerySchema} from './paging';

/** The statuses that the server knows; the others exist on the device alone. */
export const SERVER_STATUSES = ['submitted', 'accepted', 'returned'] as const;
export type ServerStatus = (typeof SERVER_STATUSES)[number];

/** Field by field, so that what the device comes to store does not change the API. */
const sentReceiptSchema = receiptSchema
  .pick({
    id: true,
    source: true,
    mime: true,
    bytes: true,
    sha256: true,
    widthPx: true,
    heightPx: true,
    capturedAt: true,
    rotation: true,
  })
  .extend({key: mediaKeySchema});
export type SentReceipt = z.infer<typeof sentReceiptSchema>;

/** Guided answers travel on the lines. */
export const sentSlipSchema = slipContentSchema.extend({
  receipts: z.array(sentReceiptSchema).max(MAX_RECEIPTS),
  /** Of no use to the firm. Books that catch up would otherwise offer that period again. */
  settles: slipSchema.shape.settles,
});
export type SentSlip = z.infer<typeof sentSlipSchema>;

const batchHeadSchema = z.object({
  /** Chosen by the device, which makes a repeated POST harmless. */
  id: idSchema,
  businessId: idSchema,
  businessName: businessNameSchema,
  periodFrom: daySchema,
  periodTo: daySchema,
});

/** A frozen copy of the slips. It is also a `Chart`, in the client's own names. */
export const batchContentSchema = z.object({
  slips: z.array(sentSlipSchema).min(1).max(MAX_BATCH_SLIPS),
  accounts: z.array(accountSchema).max(MAX_ACCOUNTS),
  subAccounts: z.array(subAccountSchema).max(MAX_SUB_ACCOUNTS),
  /** The slips deleted since the last batch. A batch from 0.1.0 does not say. */
  deleted: z.array(sentDeletionSchema).max(MAX_BATCH_SLIPS).optional(),
});
export type BatchContent = z.infer<typeof batchContentSchema>;

export const submissionSchema = batchHeadSchema.extend({
  ...batchContentSchema.shape,
  /** It can change between linking and the first slip, so each batch brings it, like the name. */
  fiscalStartMonth: businessSchema.shape.fiscalStartMonth.optional(),
  /**
   * The business's latest batch as the sender knows it; null for none. If there is
   * a later one the batch is refused, since their slips and numbers may clash.
   */
  previousBatchId: idSchema.nullish(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const batchSummarySchema = batchHeadSchema.extend({
  status: z.enum(SERVER_STATUSES),
  /** Why it was returned. */
  note: z.string().nullable(),
  slipNotes: slipNotesSchema.optional(),
  /** The return and its note are the client's word for what staff did: the server has no record of it. */
  returnedByClient: z.literal(true).optional(),
  submittedAt: z.iso.datetime(),
  decidedAt: z.iso.datetime().nullable(),
  slipCount: z.int(),
  imageCount: z.int(),
  /** Yen, over all lines. */
  total: z.int(),
  exportedAt: z.iso.datetime().nullish(),
  exportedSlipCount: z.int().optional(),
});
export type BatchSummary = z.infer<typeof batchSummarySchema>;

export const batchDetailSchema = batchSummarySchema.extend(
  batchContentSchema.shape,
);
export type BatchDetail = z.infer<typeof batchDetailSchema>;

export const slipMarkSchema = slipContentSchema.pick({
  id: true,
  type: true,
  number: true,
  date: true,
});
export type SlipMark = z.infer<typeof slipMarkSchema>;

/** Enough for restored books to learn which slips and numbers have gone out. */
export const sentBatchSchema = batchSummarySchema.extend({
  slips: z.array(slipMarkSchema),
  /** The one by which the business's slips are numbered. */
  fiscalStartMonth: businessSchema.shape.fiscalStartMonth,
});
export type SentBatch = z.infer<typeof sentBatchSchema>;

export const inboxQuerySchema = pageQuerySchema.extend({
  businessId: idSchema.optional(),
  status: z.enum(SERVER_STATUSES).optional(),
});
export type InboxQuery = Partial<z.infer<typeof inboxQuerySchema>>;

export const returnSchema = z.object({
  note: z.string(),
  slipNotes: slipNotesSchema.optional(),
});

/** A tablet remembers only the note on the whole batch. */
export const restoredReturnSchema = returnSchema.pick({note: true});
export type RestoredReturn = z.infer<typeof restoredReturnSchema>;

/** The batch, when it arrived before the cancellation did. */
export const cancellationSchema = z.object({
  batch: batchSummarySchema.nullable(),
});
