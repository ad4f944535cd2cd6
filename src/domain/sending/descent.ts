import * as z from 'zod';
import {idSchema, newId} from '../id';
import {without} from '../memo';
import type {SlipContent} from '../slips/slip';

/** A copy from further back than this many Saves is no longer recognised, and the user is asked. */
const KEPT_REVISIONS = 50;
/** Start-up reads the deletions. */
const KEPT_DELETIONS = 500;

type Version = Pick<SlipContent, 'revisions' | 'updatedAt'>;

/**
 * The names of the Saves that led to this copy of a slip, its own last. A slip
 * from 0.1.0 has no list; its time stamp serves as a name, and is never ordered.
 */
export const revisionsOf = (slip: Version): string[] =>
  slip.revisions ?? [slip.updatedAt];

export const revisionOf = (slip: Version): string =>
  slip.revisions?.at(-1) ?? slip.updatedAt;

/** For a new Save, which follows these copies. */
export function nextRevisions(...earlier: (Version | undefined)[]): string[] {
  const names = earlier.flatMap(slip => (slip ? revisionsOf(slip) : []));
  return [...new Set(names), newId().slice(-10)].slice(-KEPT_REVISIONS);
}

/** Whether this copy of a slip is among the revisions: the last of them, or an earlier one. */
export const isAmong = (slip: Version, revisions: readonly string[]): boolean =>
  revisions.includes(revisionOf(slip));

/** A deleted slip. The deletion follows these revisions, and no others. */
export const sentDeletionSchema = z.object({
  id: idSchema,
  revisions: z.array(z.string().max(40)).max(100),
});
export type SentDeletion = z.infer<typeof sentDeletionSchema>;

export const deletionSchema = sentDeletionSchema.extend({
  /** The batch that told the server of it, for other copies of these books to learn. */
  batchId: idSchema.optional(),
});
export type Deletion = z.infer<typeof deletionSchema>;

export const latestDeletions = (deletions: readonly Deletion[]): Deletion[] =>
  deletions.slice(-KEPT_DELETIONS);

export function withDeletion(
  deletions: readonly Deletion[],
  slip: SlipContent,
): Deletion[] {
  const earlier = deletions.find(({id}) => id === slip.id)?.revisions ?? [];
  const names = new Set([...earlier, ...revisionsOf(slip)]);
  return latestDeletions([
    ...without(deletions, slip.id),
    {id: slip.id, revisions: [...names].slice(-KEPT_REVISIONS)},
  ]);
}
