import * as z from 'zod';
import {idSchema} from '../id';
import {memo} from '../memo';
import type {Slip} from '../slips/slip';

/** Every list of batches carries these notes, so their number is bounded. */
export const MAX_SLIP_NOTES = 200;

/** What staff wrote on single slips when they returned a batch. */
export const slipNotesSchema = z
  .array(z.object({slipId: idSchema, note: z.string()}))
  .max(MAX_SLIP_NOTES);
export type SlipNotes = z.infer<typeof slipNotesSchema>;

const bySlip = memo(
  (notes: SlipNotes) => new Map(notes.map(({slipId, note}) => [slipId, note])),
);

export const noteOn = (
  {slipNotes}: {slipNotes?: SlipNotes},
  slipId: string,
): string | undefined => slipNotes && bySlip(slipNotes).get(slipId);

/** Staff wrote on this slip, and it has been neither saved nor sent since. */
export const hasOpenNote = (slip: Slip): boolean =>
  slip.status === 'returned' && !slip.batchId && !!slip.slipNote;
