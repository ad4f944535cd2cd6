import * as z from 'zod';
import type {Months} from '../src/domain/books';
import type {Day} from '../src/domain/calendar';
import type {Documents} from '../src/domain/documents';
import {BookStorage} from '../src/services/storage/bookStorage';
import type {KeyValueStore} from '../src/services/storage/keyValueStore';

/** Whole books, ready to be stored. */
export interface Seed {
  documents: Documents;
  months: Months;
}

/** What the page is told at /preview.json. */
export interface PreviewConfig {
  storageName: string;
  suggestedServer?: string;
  /** The day that the app takes for today. */
  today?: Day;
  seed?: Seed;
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
