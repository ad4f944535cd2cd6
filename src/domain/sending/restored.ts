import {NIL, v5} from 'uuid';
import type {Documents} from '../documents';
import {draftSchema, type Draft} from '../slips/draft';

/** Changes when anything is typed into the draft. Parsing puts its fields in one order. */
export const draftDigest = (draft: Draft): string =>
  v5(JSON.stringify(draftSchema.parse(draft)), NIL);

/**
 * For books that come from a backup of any kind. What they had queued may have
 * been cancelled since, so it waits for the user.
 */
export function asRestored({
  history,
  drafts,
}: Pick<Documents, 'history' | 'drafts'>): Pick<Documents, 'history'> {
  return {
    history: {
      ...history,
      batches: history.batches.map(batch =>
        batch.status === 'queued'
          ? {...batch, paused: batch.paused ?? 'restored'}
          : batch,
      ),
      restored: true,
      restoredDrafts: drafts.map(draftDigest),
    },
  };
}
