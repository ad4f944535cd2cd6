import * as z from 'zod';
import {
  batchSummarySchema,
  SERVER_STATUSES,
  type BatchSummary,
} from '../api/batch';
import {errorSchema} from '../api/errors';
import type {Period} from '../calendar';

/**
 * A batch as the device remembers it. Its content is the slips that carry its
 * id, which cannot change while they do.
 */
const batchSchema = batchSummarySchema
  .pick({
    id: true,
    periodFrom: true,
    periodTo: true,
    note: true,
    slipCount: true,
    imageCount: true,
    total: true,
  })
  .extend({
    status: z.enum(['queued', 'failed', ...SERVER_STATUSES]),
    /** When it was queued; from its arrival on, when the server says it arrived. */
    at: z.iso.datetime(),
    /** Stored before the first POST: from then on only the server knows whether it arrived. */
    tried: z.boolean().optional(),
    /** A queued batch that waits for the user: it came from a backup, or the server has lost it. */
    paused: z.enum(['restored', 'lost']).optional(),
    /** The firm that accepted it, once the business has left that firm. */
    formerFirm: z.string().optional(),
    /** Why it failed, or why some of its returned slips cannot go again. */
    problem: errorSchema.omit({message: true}).optional(),
  });
export type Batch = z.infer<typeof batchSchema>;

export const batchLogSchema = z.object({
  /** Oldest first. */
  batches: z.array(batchSchema),
  /**
   * Names, by its `submittedAt`, the newest batch that is no longer listed. It and
   * those before it in the server's order are known to these books.
   */
  knownUpTo: z.iso.datetime().nullable(),
  /** These books came from a backup, and have not yet been compared with the server. */
  restored: z.boolean().optional(),
  /** The digests of the drafts that came with that backup. */
  restoredDrafts: z.array(z.string()).optional(),
});
export type BatchLog = z.infer<typeof batchLogSchema>;

export const NO_BATCHES: BatchLog = {batches: [], knownUpTo: null};

export const periodOf = (
  batch: Pick<Batch, 'periodFrom' | 'periodTo'>,
): Period => ({from: batch.periodFrom, to: batch.periodTo});

export const fromSummary = (summary: BatchSummary): Batch =>
  batchSchema.parse({...summary, at: summary.submittedAt});
