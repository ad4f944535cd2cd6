import {BLOCK_SIZE, Block, type Searchable} from './blocks';

/** The first index at which `isAfter` holds. It must hold from there on. */
function firstWhere(length: number, isAfter: (at: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isAfter(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** A list kept in order. A change replaces one block, so the others stay ready to be searched. */
export class SortedBlocks<Item extends Searchable> {
  private readonly runs: Item[][] = [];
  /** For each run that has not changed since it was last asked for. */
  private readonly made: (Block<Item> | undefined)[] = [];

  /** No two items may compare equal, and an item must be removed before its rank changes. */
  constructor(private readonly compare: (a: Item, b: Item) => number) {}

  /** The first blocks as they are now, until they hold `most` items. Later changes leave them as they are. */
  blocks(most = Infinity): Block<Item>[] {
    const blocks: Block<Item>[] = [];
    for (let at = 0, count = 0; at < this.runs.length && count < most; at++) {
      blocks.push(
        (this.made[at] ??= new Block(this.runs[at].slice(), item => item)),
      );
      count += this.runs[at].length;
    }
    return blocks;
  }

  add(item: Item): void {
    const at = this.runOf(item);
    const run = (this.runs[at] ??= []);
    // Earlier months are learned later, and so mostly go at the end.
    if (run.length && this.compare(run[run.length - 1], item) > 0) {
      run.splice(
        firstWhere(run.length, place => this.compare(run[place], item) > 0),
        0,
        item,
      );
    } else {
      run.push(item);
    }
    this.made[at] = undefined;
    if (run.length > BLOCK_SIZE * 2) {
      this.runs.splice(at + 1, 0, run.splice(BLOCK_SIZE));
      this.made.splice(at + 1, 0, undefined);
    }
  }

  remove(item: Item): void {
    const at = this.runOf(item);
    const run = this.runs[at];
    run.splice(run.indexOf(item), 1);
    this.made[at] = undefined;
    if (run.length === 0) {
      this.runs.splice(at, 1);
      this.made.splice(at, 1);
    }
  }

  /** The last run takes whatever comes after all the others. */
  private runOf(item: Item): number {
    const {runs, compare} = this;
    return firstWhere(
      runs.length - 1,
      at => compare(runs[at][runs[at].length - 1], item) >= 0,
    );
  }
}
