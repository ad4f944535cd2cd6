import * as z from 'zod';
import {monthSchema} from '../calendar';
import {idSchema} from '../id';

/** What is known of the slips from the user's old software without reading them. */
export const oldBooksSchema = z.object({
  /** How many slips each month has. A month without any is not listed. */
  months: z.record(monthSchema, z.int().min(1)),
  /** The account that the user chose for each of the old software's names; null to leave it out. */
  matches: z.record(z.string(), idSchema.nullable()),
});
export type OldBooks = z.infer<typeof oldBooksSchema>;

export const NO_OLD_BOOKS: OldBooks = {months: {}, matches: {}};
