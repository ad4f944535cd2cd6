import {addTo} from '../copying/steps';

export interface Found<Value> {
  value: Value;
  start: number;
  end: number;
}

/** Finds known words within a text: from the left, the longest that fits at each place. */
export class WordFinder<Value> {
  private readonly byFirstLetter = new Map<string, [string, Value][]>();
  private readonly sorted = new Set<string>();

  /** Of two equal spellings, the first is found. */
  constructor(spellings: readonly [string, Value][]) {
    for (const spelling of spellings) {
      addTo(this.byFirstLetter, spelling[0][0], spelling);
    }
  }

  /** Longest first. Most letters are never asked for, so each is sorted only when it is. */
  private startingWith(letter: string): [string, Value][] | undefined {
    const spellings = this.byFirstLetter.get(letter);
    if (spellings && !this.sorted.has(letter)) {
      spellings.sort(([a], [b]) => b.length - a.length);
      this.sorted.add(letter);
    }
    return spellings;
  }

  findIn(
    text: string,
    fits: (found: Found<Value>) => boolean = () => true,
  ): Found<Value>[] {
    const all: Found<Value>[] = [];
    for (let start = 0; start < text.length; start++) {
      const spellings = this.startingWith(text[start]);
      for (let at = 0; spellings && at < spellings.length; at++) {
        const spelling = spellings[at][0];
        const found = text.startsWith(spelling, start) && {
          value: spellings[at][1],
          start,
          end: start + spelling.length,
        };
        if (found && fits(found)) {
          all.push(found);
          start = found.end - 1;
          break;
        }
      }
    }
    return all;
  }
}
