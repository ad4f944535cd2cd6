import * as z from 'zod';
import {slipMarkSchema} from '../api/batch';
import {markOf} from '../api/batchRules';
import {byId} from '../memo';
import {totalOf, type SlipContent} from '../slips/slip';

/** Start-up reads the list. Past this many, slips that came back are only counted. */
const LISTED_ADDITIONS = 5_000;

const listedSlipSchema = slipMarkSchema.extend({
  description: z.string(),
  total: z.int(),
});
export type ListedSlip = z.infer<typeof listedSlipSchema>;

const slipChangeSchema = z.object({
  id: slipMarkSchema.shape.id,
  /** Absent for a slip that these books did not have. */
  before: listedSlipSchema.optional(),
  /** Absent for one that was taken out. */
  after: listedSlipSchema.optional(),
});
export type SlipChange = z.infer<typeof slipChangeSchema>;

/** What catching up did to the books, kept until the user has read it. */
export const recoverySchema = z.object({
  batches: z.int(),
  /** Slips that these books did not have. */
  added: z.int(),
  changes: z.array(slipChangeSchema).default([]),
  /** Unsent slips, under their new numbers. */
  renumbered: z.array(slipMarkSchema.extend({oldNumber: z.int()})),
  /** Slips whose drafts here differ from what was sent, and are now their unsaved changes. */
  setAside: z.array(slipMarkSchema),
  /** Slips whose drafts came with the backup, and were finished or deleted afterwards. */
  oldDrafts: z.array(slipMarkSchema).default([]),
  /** The firm's slips that belong in a damaged month. */
  unplaced: z.array(listedSlipSchema).default([]),
  /** Accounts that came back, by name. Their opening balances did not. */
  accounts: z.array(z.string()).default([]),
  /** The fiscal start that the firm's slips are numbered by, where it replaced the books' own. */
  fiscalStartMonth: z.int().optional(),
  /** Some batches have yet to come in. */
  unfinished: z.boolean().optional(),
});
export type Recovery = z.infer<typeof recoverySchema>;

export const NO_RECOVERY: Recovery = {
  batches: 0,
  added: 0,
  changes: [],
  renumbered: [],
  setAside: [],
  oldDrafts: [],
  unplaced: [],
  accounts: [],
};

export const listed = (slip: SlipContent): ListedSlip => ({
  ...markOf(slip),
  description: slip.lines[0].description,
  total: totalOf(slip),
});

/** A slip that changes twice is listed once, from what the user last saw to what stands. */
export function withChanges(
  recovery: Recovery,
  changes: readonly SlipChange[],
): Recovery {
  const all = new Map(byId(recovery.changes));
  let {added} = recovery;
  for (const change of changes) {
    const earlier = all.get(change.id);
    const {before} = earlier ?? change;
    const {id, after} = change;
    const wasAddition = !!earlier && !before;
    const isAddition = !before && !!after;
    added += Number(isAddition) - Number(wasAddition);
    if (!before && !after) {
      all.delete(id);
    } else if (before || earlier || added <= LISTED_ADDITIONS) {
      all.set(id, {id, before, after});
    }
  }
  return {...recovery, added, changes: [...all.values()]};
}

/** Null when there is nothing to tell. */
export function finished(recovery: Recovery | null): Recovery | null {
  if (!recovery?.unfinished) {
    return recovery;
  }
  const tells =
    recovery.fiscalStartMonth !== undefined ||
    Object.values(recovery).some(
      part => Array.isArray(part) && part.length > 0,
    );
  return tells ? {...recovery, unfinished: undefined} : null;
}
