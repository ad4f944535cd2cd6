import type * as z from 'zod';
import {
  storedMonths,
  type Books,
  type Change,
  type Months,
} from '@/domain/books';
import type {Day, Month} from '@/domain/calendar';
import {documentsSchema, type Documents} from '@/domain/documents';
import {newId} from '@/domain/id';
import {Refusal} from '@/domain/problem';
import type {Numbering} from '@/domain/slips/numbering';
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
  summaryName,
} from './layout';
import {readBooks, readDocuments, readMonths, readSettings} from './reading';
import {corrupt, listKeys, readValues, removeKeys, writeValues} from './values';

export interface MonthsWriter {
  addMonths(months: Months): Promise<void>;
  /** For old months whose slips are lost: they count in balances, and read as damaged. */
  addSummaries(summaries: Books['summaries']): Promise<void>;
}

/** Books being written beside the present ones, which stand until `finish`. */
export interface NewBooks extends MonthsWriter {
  finish(documents: Documents): Promise<void>;
  /** Gives back the space that unfinished books took. Never rejects. */
  abandon(): Promise<void>;
}

/** The stored books. It writes over nothing that it has not first read whole. */
export class BookStorage {
  /** Undefined until a read has succeeded; null when there are no books yet. */
  private set: string | null | undefined;

  constructor(private readonly store: KeyValueStore) {}

  async open<Settings>(
    today: Day,
    settingsSchema: z.ZodType<Settings>,
  ): Promise<{books: Books | null; settings: Settings | undefined}> {
    const set = await this.readRoot();
    const books = set === null ? null : await readBooks(this.store, set, today);
    // Last, so that damaged settings are blamed only when the books are sound.
    const settings = await readSettings(this.store, settingsSchema);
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

  /** What can be read of the numbers used so far, even when the books do not open. */
  async salvageNumbering(): Promise<Numbering | undefined> {
    try {
      const set = await this.readRoot();
      return set === null
        ? undefined
        : await readDocuments(this.store, set, ['business', 'counters']);
    } catch {
      return undefined;
    }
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

  /** The way out when the settings alone cannot be read. */
  clearSettings(): Promise<void> {
    return writeValues(this.store, {[SETTINGS_KEY]: {}});
  }

  /** For Setup and for a restore, which may also replace books that cannot be read. */
  async startNewBooks(): Promise<NewBooks> {
    // The end of an id is random in every UUID version; its start may be the time.
    const set = newId().slice(-12);
    const list: Month[] = [];
    const root = (name: string | null) => ({
      [ROOT_KEY]: {format: FORMAT, set: name},
    });
    if (this.set !== undefined) {
      // With a root in place, half-written books cannot pass for books that lost theirs.
      await writeValues(this.store, root(this.set));
      await this.removeSets(other => other !== this.set);
    }
    return {
      addMonths: async months => {
        checkChange(null, {months});
        await writeValues(this.store, inSet(set, monthValues(months)));
        list.push(...Object.keys(months));
      },
      addSummaries: async summaries => {
        for (const [month, summary] of Object.entries(summaries)) {
          await writeValues(
            this.store,
            inSet(set, {[summaryName(month)]: summary}),
          );
          list.push(month);
        }
      },
      finish: async documents => {
        documentsSchema.parse(documents);
        await writeValues(this.store, {
          ...inSet(set, {...documents, [MONTH_LIST]: list.sort()}),
          ...root(set),
        });
        this.set = set;
        // The new books are whole; what is left here goes at the next restore.
        await this.removeSets(other => other !== set).catch(() => {});
      },
      abandon: () => this.removeUnlessRoot(set).catch(() => {}),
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

  /** A write that reports failure may still have landed, so the root is asked, as it stands. */
  private async removeUnlessRoot(set: string): Promise<void> {
    const root = await this.store.getMany([ROOT_KEY]);
    if (!root[ROOT_KEY]?.includes(set)) {
      await this.removeSets(other => other === set);
    }
  }

  private async removeSets(unwanted: (set: string) => boolean): Promise<void> {
    const keys = await listKeys(this.store);
    await removeKeys(
      this.store,
      keys.filter(key => {
        const set = setOfKey(key);
        return set !== undefined && unwanted(set);
      }),
    );
  }

  private openSet(): string {
    if (!this.set) {
      throw new Refusal('storage.notOpen');
    }
    return this.set;
  }
}
