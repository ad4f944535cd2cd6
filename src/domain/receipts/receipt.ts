import * as z from 'zod';
import {idSchema} from '../id';

export const MAX_RECEIPT_BYTES = 20 * 1024 * 1024;

/**
 * A receipt is stored inside the slip that it is linked to, or else among the
 * books' `unlinkedReceipts`, so it cannot belong to two slips.
 */
export const receiptSchema = z.object({
  id: idSchema,
  /** Relative to the app's file folder, which moves when iOS updates the app. */
  localPath: z.string(),
  remoteKey: z.string().nullable(),
  source: z.enum(['camera', 'scan']),
  /** The name that an imported file had. */
  name: z.string().optional(),
  mime: z.string(),
  bytes: z.int(),
  /** Lower-case hex. */
  sha256: z.string(),
  /** Zero for a PDF. */
  widthPx: z.int(),
  heightPx: z.int(),
  capturedAt: z.iso.datetime(),
  /** Degrees clockwise by which it is shown turned. The file stays as it is. */
  rotation: z.literal([90, 180, 270]).optional(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** Undefined is upright. */
export type Rotation = Receipt['rotation'];

const QUARTER_TURNS: Rotation[] = [undefined, 90, 180, 270];

export const turned = (rotation: Rotation): Rotation =>
  QUARTER_TURNS[(QUARTER_TURNS.indexOf(rotation) + 1) % 4];

export const isSideways = (rotation: Rotation): boolean =>
  rotation === 90 || rotation === 270;
