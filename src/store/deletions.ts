import type {Change} from '@/domain/books';
import {undoRemoval, type Deleted} from '@/domain/slips/posting';
import {commit} from './commit';

/** Brings them all back in one transaction, the last deleted first. */
export const undoDeletions = (deletions: readonly Deleted[]) =>
  commit(books =>
    deletions.reduceRight<Change>((change, deleted) => {
      const months = {...books.months, ...change.months};
      const step = undoRemoval({...books, ...change, months}, deleted);
      return {...change, ...step, months: {...change.months, ...step.months}};
    }, {}),
  );
