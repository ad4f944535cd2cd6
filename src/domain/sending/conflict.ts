import * as z from 'zod';
import {daySchema} from '../calendar';
import {idSchema} from '../id';
import {memo} from '../memo';
import {slipContentSchema, slipSchema} from '../slips/slip';

/** A copy of a slip that is kept beside the books. Its receipts are unlinked, or on the books' copy. */
const asideSchema = slipContentSchema.extend({
  receiptIds: z.array(idSchema),
  settles: slipSchema.shape.settles,
  /** For the firm's copy: the batch that it came in. */
  batchId: idSchema.optional(),
});
export type Aside = z.infer<typeof asideSchema>;

/** A question that catching up could not answer. Its slip is not sent until the user has. */
export const conflictSchema = z.object({
  id: idSchema,
  /** The slip in question, and its date when the question arose. */
  slip: z.object({id: idSchema, date: daySchema}),
  /**
   * - `ownAside`: the books took the firm's copy, and `other` is this tablet's.
   * - `firmAside`: the books kept this tablet's, and `other` is the firm's.
   * - `leftOut`: `other` was returned, and a batch from 0.1.0 then went without it.
   * - `lookAlike`: `other` is another slip, which this one may repeat.
   */
  kind: z.enum(['ownAside', 'firmAside', 'leftOut', 'lookAlike']),
  /** Null where that side deleted the slip. */
  other: asideSchema.nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;

export const slipsInConflict = memo(
  (conflicts: readonly Conflict[]) =>
    new Set(conflicts.map(({slip}) => slip.id)),
);
