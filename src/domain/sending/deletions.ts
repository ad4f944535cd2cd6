import type {Books, Change} from '../books';
import {slipsInConflict} from './conflict';
import type {Deletion} from './descent';

/** They go with the next batch, unless the user has yet to answer a question about them. */
export const untoldDeletions = ({deletions, conflicts}: Books): Deletion[] =>
  deletions.filter(
    ({id, batchId}) => !batchId && !slipsInConflict(conflicts).has(id),
  );

function stamped(
  {deletions}: Books,
  applies: (deletion: Deletion) => boolean,
  batchId?: string,
): Change {
  return deletions.some(applies)
    ? {
        deletions: deletions.map(each =>
          applies(each) ? {...each, batchId} : each,
        ),
      }
    : {};
}

/** `told` are the very objects that went in the batch: a slip may have been deleted anew since. */
export const markTold = (
  books: Books,
  told: readonly Deletion[],
  batchId: string,
): Change => stamped(books, deletion => told.includes(deletion), batchId);

/** For batches that the server has lost. */
export const markUntold = (
  books: Books,
  isLost: (batchId: string) => boolean,
): Change => stamped(books, ({batchId}) => !!batchId && isLost(batchId));
