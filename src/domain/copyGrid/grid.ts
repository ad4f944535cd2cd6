import * as z from 'zod';
import {monthSchema} from '../calendar';
import {draftSchema} from '../slips/draft';
import {slipContentSchema} from '../slips/slip';

const gridRowSchema = z.object({
  source: slipContentSchema,
  draft: draftSchema,
  /** Null until the user ticks or unticks the row. */
  included: z.boolean().nullable(),
  /** The amount has varied before, and the user has not yet typed or confirmed it. */
  unconfirmed: z.boolean(),
  /** The cells that the user has typed in, by `cellName`. */
  typed: z.array(z.string()),
});
export type GridRow = z.infer<typeof gridRowSchema>;

/** Copies that are being edited side by side, to be saved together. */
export const copyGridSchema = z.object({
  /** The month that is copied to. Null for the due list, whose rows have their own periods. */
  month: monthSchema.nullable(),
  moveWords: z.boolean(),
  rows: z.array(gridRowSchema),
});
export type CopyGrid = z.infer<typeof copyGridSchema>;
