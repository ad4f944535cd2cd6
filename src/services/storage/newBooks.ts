import type {Months} from '@/domain/books';
import type {Month} from '@/domain/calendar';
import {documentsSchema, type Documents} from '@/domain/documents';
import {newId} from '@/domain/id';
import {summarise, type MonthSummary} from '@/domain/summary';
import {FORMAT} from './formats';
import {KeySet} from './keySet';
import type {KeyValueStore} from './keyValueStore';
import {MONTH_LIST, ROOT_KEY, type Root} from './layout';
import {removeSets} from './root';
import {writesOf} from './writing';

export type MonthsWriter = Pick<
  NewBooks,
  'addMonths' | 'addOldMonths' | 'addLostMonth'
>;

/** Books being written beside the present ones, which stand until `finish`. */
export class NewBooks {
  private readonly set: KeySet;
  private readonly months: Month[] = [];
  readonly lostMonths: Month[] = [];

  constructor(
    private readonly store: KeyValueStore,
    private readonly onSwitch: (set: KeySet) => Promise<void>,
  ) {
    // The end of an id is random in every UUID version; its start may be the time.
    this.set = new KeySet(store, newId().slice(-12));
  }

  async addMonths(months: Months): Promise<void> {
    const summaries = Object.fromEntries(
      Object.entries(months).map(([month, slips]) => [month, summarise(slips)]),
    );
    await this.set.write(writesOf(null, {months, summaries}));
    this.months.push(...Object.keys(months));
  }

  addOldMonths(oldMonths: Months): Promise<void> {
    return this.set.write(writesOf(null, {oldMonths}));
  }

  /** It counts in balances, and reads as damaged. */
  async addLostMonth(month: Month, summary: MonthSummary): Promise<void> {
    await this.set.write(writesOf(null, {summaries: {[month]: summary}}));
    this.months.push(month);
    this.lostMonths.push(month);
  }

  /** Stores the documents and makes these the books, in one transaction. */
  async finish(
    documents: Documents,
    upgradedFrom?: Root['upgradedFrom'],
  ): Promise<void> {
    const writes = writesOf(null, documentsSchema.parse(documents));
    writes.values[MONTH_LIST] = this.months.sort();
    const root: Root = {format: FORMAT, set: this.set.name, upgradedFrom};
    await this.set.write(writes, {[ROOT_KEY]: root});
    // The new books are whole, whatever is left to tidy.
    await this.onSwitch(this.set).catch(() => {});
  }

  /** Gives back the space that unfinished books took. Never rejects. */
  async abandon(): Promise<void> {
    const {name} = this.set;
    try {
      // A write that reports failure may still have landed, so the root is asked, as it stands.
      const root = await this.store.getMany([ROOT_KEY]);
      if (!root[ROOT_KEY]?.includes(name)) {
        await removeSets(this.store, other => other === name);
      }
    } catch {
      // What is left goes when new books are next started.
    }
  }
}
