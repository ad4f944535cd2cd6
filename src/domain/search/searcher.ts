import {closestFirst, searchKey, type Matcher} from './match';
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

/** Items to one `indexOf`. A common letter finds enough in the first block, and the rest are never read. */
const BLOCK = 256;

interface Block {
  /** The outlines, end to end. */
  text: string;
  /** Where each item's outline ends. */
  ends: number[];
}

/** Searches one list, keystroke after keystroke. A longer query goes on from where the last one stopped. */
export class Searcher<Item extends Searchable> {
  private readonly blocks: Block[] = [];
  private needles: readonly string[] = [];
  private blocksRead = 0;
  /** The items of the blocks read so far that have one of the needles. */
  private candidates: Item[] = [];

  constructor(readonly items: readonly Item[]) {}

  /** The first `limit` items that match, closest first. With no query, the first `limit` items. */
  find(found: Matcher | null, limit = Infinity): readonly Item[] {
    if (!found) {
      return this.items.slice(0, limit);
    }
    this.narrowTo(found.needles);
    const matches: Item[] = [];
    for (let at = 0; matches.length < limit && this.readUpTo(at); at++) {
      if (found.matches(this.candidates[at].key)) {
        matches.push(this.candidates[at]);
      }
    }
    return closestFirst(matches, found);
  }

  private narrowTo(needles: readonly string[]): void {
    const narrower = needles.every(needle =>
      this.needles.some(old => needle.includes(old)),
    );
    this.candidates = narrower
      ? this.candidates.filter(item =>
          needles.some(needle => item.outline.includes(needle)),
        )
      : [];
    this.blocksRead = narrower ? this.blocksRead : 0;
    this.needles = needles;
  }

  /** False when the list ends before there is a candidate at this place. */
  private readUpTo(at: number): boolean {
    while (
      at >= this.candidates.length &&
      this.blocksRead * BLOCK < this.items.length
    ) {
      this.readBlock(this.blocksRead++);
    }
    return at < this.candidates.length;
  }

  private readBlock(index: number): void {
    const {text, ends} = (this.blocks[index] ??= this.joinBlock(index));
    const places = new Set<number>();
    for (const needle of this.needles) {
      let place = 0;
      let at = text.indexOf(needle);
      while (at >= 0 && at < text.length) {
        while (ends[place] <= at) {
          place++;
        }
        places.add(place);
        at = text.indexOf(needle, ends[place]);
      }
    }
    for (const place of [...places].sort((a, b) => a - b)) {
      this.candidates.push(this.items[index * BLOCK + place]);
    }
  }

  private joinBlock(index: number): Block {
    const {items} = this;
    const outlines: string[] = [];
    const ends: number[] = [];
    const last = Math.min(items.length, (index + 1) * BLOCK);
    for (let at = index * BLOCK, end = 0; at < last; at++) {
      const text = items[at].outline;
      end += text.length;
      outlines[outlines.length] = text;
      ends[ends.length] = end;
    }
    return {text: outlines.join(''), ends};
  }
}
