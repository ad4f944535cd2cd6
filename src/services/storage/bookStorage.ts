import type * as z from 'zod';
import {storedMonths, type Books, type SummedChange} from '@/domain/books';
import type {Day, Month} from '@/domain/calendar';
import {Refusal} from '@/domain/problem';
import type {Numbering} from '@/domain/slips/numbering';
import type {Slip} from '@/domain/slips/slip';
import {FORMAT} from './formats';
import {KeySet} from './keySet';
import type {KeyValueStore} from './keyValueStore';
import {MONTH_LIST, ROOT_KEY, SETTINGS_KEY} from './layout';
import {NewBooks} from './newBooks';
import {
  readBooks,
  readDocuments,
  readMonth,
  readSettings,
  readSlips,
} from './reading';
import {readRoot, removeSets} from './root';
import {isOutdated, removeUpgradedSet, upgrade} from './upgrade';
import {writeValues} from './values';
import {writesOf} from './writing';

/** The stored books. It writes over nothing that it has not first read whole. */
export class BookStorage {
  /** Undefined until a read has succeeded; null when there are no books yet. */
  private set: KeySet | null | undefined;

  constructor(private readonly store: KeyValueStore) {}

  /** Whether an earlier version stored the books, so that `upgrade` must come before `open`. */
  async needsUpgrade(): Promise<boolean> {
    return isOutdated(await readRoot(this.store));
  }

  upgrade(onProgress: (fraction: number) => void): Promise<void> {
    return upgrade(this.store, onProgress);
  }

  async open<Settings>(
    today: Day,
    settingsSchema: z.ZodType<Settings>,
  ): Promise<{books: Books | null; settings: Settings | undefined}> {
    const root = await readRoot(this.store);
    const set = root.set === null ? null : this.setNamed(root.set);
    const books = set && (await readBooks(set, today));
    // Last, so that damaged settings are blamed only when the books are sound.
    const settings = await readSettings(this.store, settingsSchema);
    if (this.set && this.set.name !== root.set) {
      // A slow read, overtaken by a restore.
      return this.open(today, settingsSchema);
    }
    this.set ??= set;
    if (root.upgradedFrom) {
      // Only space is at stake, and the next start tries again.
      await removeUpgradedSet(this.store, root.upgradedFrom).catch(() => {});
    }
    return {books, settings};
  }

  readMonth(books: Books, month: Month): Promise<Slip[]> {
    return readMonth(this.openSet(), month, books.summaries[month]);
  }

  readOldMonth(month: Month): Promise<Slip[]> {
    return readSlips(this.openSet(), 'old', month);
  }

  /** What can be read of the numbers used so far, even when the books do not open. */
  async salvageNumbering(): Promise<Numbering | undefined> {
    try {
      const {set} = await readRoot(this.store);
      return set === null
        ? undefined
        : await readDocuments(this.setNamed(set), ['business', 'counters']);
    } catch {
      return undefined;
    }
  }

  /** One transaction. */
  async write(books: Books, change: SummedChange): Promise<void> {
    const writes = writesOf(books, change);
    const added = Object.keys(change.months ?? {}).filter(
      month => !books.summaries[month],
    );
    if (added.length > 0) {
      writes.values[MONTH_LIST] = [...storedMonths(books), ...added].sort();
    }
    await this.openSet().write(writes);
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
    if (this.set !== undefined) {
      const set = this.set?.name ?? null;
      // With a root in place, half-written books cannot pass for books that lost theirs.
      await writeValues(this.store, {[ROOT_KEY]: {format: FORMAT, set}});
      await removeSets(this.store, other => other !== set);
    }
    return new NewBooks(this.store, set => {
      this.set = set;
      return removeSets(this.store, other => other !== set.name);
    });
  }

  private setNamed(name: string): KeySet {
    return this.set?.name === name ? this.set : new KeySet(this.store, name);
  }

  private openSet(): KeySet {
    if (!this.set) {
      throw new Refusal('storage.notOpen');
    }
    return this.set;
  }
}
