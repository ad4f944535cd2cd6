import * as z from 'zod';
import {typeCheck} from '@/domain/typeCheck';
import type {KeyValueStore} from './keyValueStore';
import {keyIn, pageSizeOf} from './layout';
import {repaged, type Page} from './pages';
import {corrupt, readValues, writeValues} from './values';

/** A list's own key holds the ids of its pages, in order. */
const isPageList = typeCheck(z.object({pages: z.array(z.int())}));
const pageName = (list: string, id: number) => `${list}@${id}`;

/** Each read is a turn of the event loop, and this many take a few milliseconds to parse. */
const PAGES_AT_ONCE = 8;

export interface ListChange {
  name: string;
  /** The version that is stored, if it is in memory. */
  before?: readonly unknown[];
  after: readonly unknown[];
  /** Throws rather than let a page be written that could not be read back. */
  check(page: readonly unknown[]): void;
}

export interface Writes {
  values: Record<string, unknown>;
  lists: ListChange[];
}

const sameIds = (a: readonly Page[], b: readonly Page[]) =>
  a.length === b.length && a.every((page, at) => page.id === b[at].id);

/** The keys of one copy of the books: plain values, and lists of which only changed pages are written. */
export class KeySet {
  /** How each list in memory is stored. One that is not here is next written whole. */
  private readonly stored = new WeakMap<
    readonly unknown[],
    {name: string; pages: Page[]}
  >();

  constructor(
    private readonly store: KeyValueStore,
    readonly name: string,
  ) {}

  /** In the names' order; undefined for a name that holds nothing. */
  read(names: readonly string[]): Promise<unknown[]> {
    return readValues(
      this.store,
      names.map(name => keyIn(this.name, name)),
    );
  }

  /** `parse` checks the items of a few pages at a time, and gives as many back. */
  async readList<Item>(
    name: string,
    parse: (items: unknown[]) => Item[],
    pagesAtOnce = PAGES_AT_ONCE,
  ): Promise<Item[]> {
    const [head] = await this.read([name]);
    if (!isPageList(head)) {
      throw corrupt(name);
    }
    const pages: Page[] = [];
    const parsed: Item[][] = [];
    for (let at = 0; at < head.pages.length; at += pagesAtOnce) {
      const ids = head.pages.slice(at, at + pagesAtOnce);
      const values = await this.read(ids.map(id => pageName(name, id)));
      const contents = values.map((items, index): unknown[] => {
        if (!Array.isArray(items) || items.length === 0) {
          throw corrupt(name);
        }
        pages.push({id: ids[index], length: items.length});
        return items;
      });
      parsed.push(parse(contents.flat()));
    }
    const list = ([] as Item[]).concat(...parsed);
    this.stored.set(list, {name, pages});
    return list;
  }

  /** One transaction, which may also write keys outside the set. */
  async write(
    {values, lists}: Writes,
    outside: Record<string, unknown> = {},
  ): Promise<void> {
    const entries = {...outside};
    const put = (name: string, value: unknown) => {
      entries[keyIn(this.name, name)] = value;
    };
    Object.entries(values).forEach(([name, value]) => put(name, value));
    const results = lists.map(({name, before = [], after, check}) => {
      const known = this.stored.get(before);
      const old = known?.name === name ? known.pages : undefined;
      const {pages, written} = repaged(
        {items: before, pages: old ?? []},
        after,
        pageSizeOf(name),
      );
      written.forEach((items, id) => {
        check(items);
        put(pageName(name, id), items);
      });
      if (!old || !sameIds(old, pages)) {
        put(name, {pages: pages.map(page => page.id)});
      }
      return {name, pages};
    });
    // A write that reports failure may still have landed, and then no page is known.
    lists.forEach(({before}) => before && this.stored.delete(before));
    await writeValues(this.store, entries);
    lists.forEach(({after}, at) => this.stored.set(after, results[at]));
  }
}
