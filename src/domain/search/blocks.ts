import {searchKey} from './match';
import {outline} from './outline';

/** What an item of a long list is searched by. Build it once and keep it. */
export interface Searchable {
  key: string;
  outline: string;
}

export function searchable(...fields: string[]): Searchable {
  const key = searchKey(...fields);
  return {key, outline: outline(key)};
}

export const joinedSearchable = (a: Searchable, b: Searchable): Searchable => ({
  key: a.key + b.key,
  outline: a.outline + b.outline,
});

/** Items to one `indexOf`. A common letter finds enough in the first block, and the rest are never read. */
export const BLOCK_SIZE = 128;

interface Joined {
  /** The outlines, end to end. */
  text: string;
  /** Where each item's outline ends. */
  ends: number[];
}

/** A stretch of a long list. It never changes, so its outlines are joined once. */
export class Block<Item> {
  private joined?: Joined;

  constructor(
    readonly items: readonly Item[],
    readonly searchableOf: (item: Item) => Searchable,
  ) {}

  prepare(): Joined {
    if (!this.joined) {
      const outlines = this.items.map(item => this.searchableOf(item).outline);
      let end = 0;
      const ends = outlines.map(text => (end += text.length));
      this.joined = {text: outlines.join(''), ends};
    }
    return this.joined;
  }

  /** The items whose outline has one of the needles. */
  itemsWith(needles: readonly string[]): Item[] {
    const {text, ends} = this.prepare();
    const found: boolean[] = [];
    for (const needle of needles) {
      let at = text.indexOf(needle);
      for (let place = 0; at >= 0 && place < ends.length; place++) {
        if (at < ends[place]) {
          found[place] = true;
          at = text.indexOf(needle, ends[place]);
        }
      }
    }
    return found.length ? this.items.filter((_, place) => found[place]) : [];
  }

  /** The first place from `from` on whose outline has this needle, or the block's length. */
  placeWith(needle: string, from: number): number {
    const {text, ends} = this.prepare();
    const at = text.indexOf(needle, from ? ends[from - 1] : 0);
    if (at < 0) {
      return ends.length;
    }
    let place = from;
    while (ends[place] <= at) {
      place++;
    }
    return place;
  }
}

export function blocksOf<Item>(
  items: readonly Item[],
  searchableOf: (item: Item) => Searchable,
): Block<Item>[] {
  return Array.from(
    {length: Math.ceil(items.length / BLOCK_SIZE)},
    (_, at) =>
      new Block(
        items.slice(at * BLOCK_SIZE, (at + 1) * BLOCK_SIZE),
        searchableOf,
      ),
  );
}
