import * as z from 'zod';
import type {Months} from '@/domain/books';
import type {Documents} from '@/domain/documents';
import {BookStorage} from '@/services/storage/bookStorage';
import type {KeyValueStore} from '@/services/storage/keyValueStore';

/** Whole books, ready to be stored. */
export interface Seed {
  documents: Documents;
  months: Months;
}

/** Stores the books, unless the storage already holds something. */
export async function plant(
  keyValues: KeyValueStore,
  seed: Seed,
): Promise<void> {
  if ((await keyValues.getAllKeys()).length === 0) {
    const storage = new BookStorage(keyValues);
    await storage.open('', z.unknown());
    const books = await storage.startNewBooks();
    await books.addMonths(seed.months);
    await books.finish(seed.documents);
  }
}
