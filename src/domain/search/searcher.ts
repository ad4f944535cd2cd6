import type {Block, Searchable} from './blocks';
import type {Closeness, Matcher} from './match';

interface Candidate<Item> extends Searchable {
  item: Item;
}

export interface Match<Item> {
  item: Item;
  closeness: Closeness;
}

/** Searches one list, keystroke after keystroke. A longer query goes on from where the last one stopped. */
export class Searcher<Item> {
  private needles: readonly string[] = [];
  /** The items read so far that have one of the needles. */
  private candidates: Candidate<Item>[] = [];
  /** Where reading goes on. */
  private block = 0;
  private place = 0;
  /** For each needle, the next place in that block that has it, once known. */
  private nextPlaces: number[] = [];

  /** The list is those items of the blocks that `accepts` takes. */
  constructor(
    private readonly blocks: readonly Block<Item>[],
    private readonly accepts: (item: Item) => boolean = () => true,
  ) {}

  first(limit: number): Item[] {
    const first: Item[] = [];
    for (const {items} of this.blocks) {
      for (let at = 0; at < items.length && first.length < limit; at++) {
        if (this.accepts(items[at])) {
          first.push(items[at]);
        }
      }
    }
    return first;
  }

  /** The first `limit` items that match, in the list's order. */
  matches(found: Matcher, limit: number): Match<Item>[] {
    this.narrowTo(found.needles);
    const matches: Match<Item>[] = [];
    for (let at = 0; matches.length < limit; at++) {
      if (at === this.candidates.length && !this.readCandidate()) {
        break;
      }
      const {item, key, outline} = this.candidates[at];
      const closeness = found.closeness(key, outline);
      if (closeness !== null) {
        matches.push({item, closeness});
      }
    }
    return matches;
  }

  /** The same items, closest first. With no query, the first `limit` items. */
  find(found: Matcher | null, limit = Infinity): Item[] {
    if (!found) {
      return this.first(limit);
    }
    const ranks: Item[][] = [[], [], []];
    for (const {item, closeness} of this.matches(found, limit)) {
      ranks[closeness].push(item);
    }
    return ranks[0].concat(ranks[1], ranks[2]);
  }

  private narrowTo(needles: readonly string[]): void {
    const narrower = needles.every(needle =>
      this.needles.some(old => needle.includes(old)),
    );
    if (narrower) {
      this.candidates = this.candidates.filter(({outline}) =>
        needles.some(needle => outline.includes(needle)),
      );
    } else {
      this.candidates = [];
      this.block = 0;
      this.place = 0;
    }
    this.needles = needles;
    this.nextPlaces = [];
  }

  /** False when the list has no more. */
  private readCandidate(): boolean {
    while (this.block < this.blocks.length) {
      const block = this.blocks[this.block];
      const place = this.nextPlaceIn(block);
      if (place >= block.items.length) {
        this.block++;
        this.place = 0;
        this.nextPlaces = [];
      } else {
        this.place = place + 1;
        const item = block.items[place];
        if (this.accepts(item)) {
          const {key, outline} = block.searchableOf(item);
          this.candidates.push({item, key, outline});
          return true;
        }
      }
    }
    return false;
  }

  private nextPlaceIn(block: Block<Item>): number {
    const {needles, nextPlaces, place} = this;
    let nearest = Infinity;
    for (let at = 0; at < needles.length; at++) {
      if ((nextPlaces[at] ?? -1) < place) {
        nextPlaces[at] = block.placeWith(needles[at], place);
      }
      nearest = Math.min(nearest, nextPlaces[at]);
    }
    return nearest;
  }
}
