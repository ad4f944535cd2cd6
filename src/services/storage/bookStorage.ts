import type * as z from 'zod';
import {
  storedMonths,
  type Books,
  type Change,
  type Months,
} from '../../domain/books';
import type {Day, Month} from '../../domain/calendar';
import type {Documents} from '../../domain/documents';
import {newId} from '../../domain/id';
import {Refusal} from '../../domain/problem';
import {checkChange} from './changeCheck';
import type {KeyValueStore} from './keyValueStore';
import {
  FORMAT,
  MONTH_LIST,
  ROOT_KEY,
  SETTINGS_KEY,
  checked,
  inSet,
  monthValues,
  rootSchema,
  setOfKey,
} from './layout';
import {readBooks, readMonths} from './reading';
import {corrupt, listKeys, readValues, removeKeys, writeValues} from './values';

/** Books being written beside the present ones, which stand until `finish`. */
export interface NewBooks {
  addMonths(months: Months): Promise<void>;
  finish(documents: Documents): Promise<void>;
}

/** The stored books. It writes over nothing that it has not first read whole. */
export class BookStorage {
  /** Undefined until a read has succeeded; null when there are no books yet. */
  private set: string | null | undefined;
  private settingsAreSound = false;

  constructor(private readonly store: KeyValueStore) {}

  async open<Settings>(
    today: Day,
    settingsSchema: z.ZodType<Settings>,
  ): Promise<{books: Books | null; settings: Settings | undefined}> {
    const set = await this.readRoot();
    const [stored] = await readValues(this.store, [SETTINGS_KEY]);
    const settings = checked(settingsSchema.optional(), stored, SETTINGS_KEY);
    this.settingsAreSound = true;
    const books = set === null ? null : await readBooks(this.store, set, today);
    if (this.set && this.set !== set) {
      // A slow read, overtaken by a restore.
      return this.open(today, settingsSchema);
    }
    this.set = set;
    return {books, settings};
  }

  readMonths(books: Books, months: readonly Month[]): Promise<Months> {
    return readMonths(this.store, this.openSet(), books.summaries, months);
  }

  /** One transaction. */
  async write(books: Books, change: Change): Promise<void> {
    checkChange(books, change);
    const {months = {}, ...documents} = change;
    const added = Object.keys(months).filter(month => !books.summaries[month]);
    await writeValues(
      this.store,
      inSet(this.openSet(), {
        ...documents,
        ...monthValues(months),
        ...(added.length > 0 && {
          [MONTH_LIST]: [...storedMonths(books), ...added].sort(),
        }),
      }),
    );
  }

  async writeSettings(settings: unknown): Promise<void> {
    if (this.set === undefined) {
      throw new Refusal('storage.notOpen');
    }
    await writeValues(this.store, {[SETTINGS_KEY]: settings});
  }

  /** For Setup and for a restore, which may also replace books that cannot be read. */
  async startNewBooks(): Promise<NewBooks> {
    const set = newId().slice(0, 8);
    const list: Month[] = [];
    const root = (name: string | null) => ({
      [ROOT_KEY]: {format: FORMAT, set: name},
    });
    if (this.set !== undefined) {
      // With a root in place, half-written books cannot pass for books that lost theirs.
      await writeValues(this.store, root(this.set));
      await this.removeOtherSets();
    }
    return {
      addMonths: async months => {
        checkChange(null, {months});
        await writeValues(this.store, inSet(set, monthValues(months)));
        list.push(...Object.keys(months));
      },
      finish: async documents => {
        checkChange(null, documents);
        await writeValues(this.store, {
          ...inSet(set, {...documents, [MONTH_LIST]: list.sort()}),
          ...root(set),
          ...(!this.settingsAreSound && {[SETTINGS_KEY]: {}}),
        });
        this.set = set;
        // The new books are whole; what is left here goes at the next restore.
        await this.removeOtherSets().catch(() => {});
      },
    };
  }

  private async readRoot(): Promise<string | null> {
    const [stored] = await readValues(this.store, [ROOT_KEY]);
    if (stored === undefined) {
      if ((await listKeys(this.store)).some(setOfKey)) {
        throw corrupt(ROOT_KEY);
      }
      return null;
    }
    if (
      checked(rootSchema.pick({format: true}), stored, ROOT_KEY).format > FORMAT
    ) {
      throw new Refusal('storage.newer');
    }
    return checked(rootSchema, stored, ROOT_KEY).set;
  }

  private async removeOtherSets(): Promise<void> {
    const keys = await listKeys(this.store);
    await removeKeys(
      this.store,
      keys.filter(key => ![undefined, this.set].includes(setOfKey(key))),
    );
  }

  private openSet(): string {
    if (!this.set) {
      throw new Refusal('storage.notOpen');
    }
    return this.set;
  }
}
