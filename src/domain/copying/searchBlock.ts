import type {Day} from '../calendar';
import {memo} from '../memo';
import {fold} from '../search/match';
import type {Sides} from '../slips/rules';
import type {SlipType} from '../slips/slip';
import type {Term} from './query';

/** What a search sees of a slip or a draft. */
export interface SearchedSlip {
  type: SlipType;
  date: Day;
  number?: number;
  lines: readonly (Sides & {description: string; amount: number})[];
}

/** About a millisecond's work without a JIT, whatever the query. */
const SLIPS_A_BLOCK = 100;

function hasPosting({lines}: SearchedSlip, ids: ReadonlySet<string | null>) {
  for (let at = 0; at < lines.length; at++) {
    const line = lines[at];
    if (
      ids.has(line.debitAccountId) ||
      ids.has(line.creditAccountId) ||
      ids.has(line.debitSubId) ||
      ids.has(line.creditSubId)
    ) {
      return true;
    }
  }
  return false;
}

/** On any line, or in all. */
function hasAmount({lines}: SearchedSlip, least: number, most: number) {
  let total = 0;
  for (let at = 0; at < lines.length; at++) {
    const {amount} = lines[at];
    if (amount >= least && amount <= most) {
      return true;
    }
    total += amount;
  }
  return total >= least && total <= most;
}

/** Every way to match a term but by its text. */
const hasFigure = (slip: SearchedSlip, term: Term): boolean =>
  slip.type === term.type ||
  (!!term.number &&
    slip.number === term.number &&
    slip.type === (term.typeOfNumber ?? slip.type)) ||
  (!!term.dateEnding && slip.date.endsWith(term.dateEnding)) ||
  (!!term.amount && hasAmount(slip, term.amount.least, term.amount.most)) ||
  (term.postings.size > 0 && hasPosting(slip, term.postings));

/**
 * Some slips with their descriptions as one folded text, a line for each slip.
 * One call folds them all and one pass searches them, which Hermes needs.
 */
class SearchBlock<Item extends SearchedSlip> {
  private text: string | undefined;
  /** Where each slip's line ends. */
  private readonly ends: number[] = [];

  constructor(readonly slips: readonly Item[]) {}

  private foldedText(): string {
    if (this.text === undefined) {
      const descriptions = this.slips.map(({lines}) =>
        lines.length === 1
          ? lines[0].description
          : lines.map(line => line.description).join(' '),
      );
      const text = fold(`${descriptions.join('\0')}\0`);
      for (let end = text.indexOf('\0'); end >= 0;) {
        this.ends.push(end + 1);
        end = text.indexOf('\0', end + 1);
      }
      this.text = text;
    }
    return this.text;
  }

  private rowsWith(pattern: RegExp): Set<number> {
    const [text, {ends}] = [this.foldedText(), this];
    const rows = new Set<number>();
    pattern.lastIndex = 0;
    for (let row = 0; row < ends.length && pattern.test(text); row++) {
      while (ends[row] <= pattern.lastIndex) {
        row++;
      }
      rows.add(row);
      pattern.lastIndex = ends[row];
    }
    return rows;
  }

  /** The positions of the slips that match every term, in order. */
  match(terms: readonly Term[]): number[] {
    let rows: number[] | undefined;
    for (const term of terms) {
      if (rows?.length !== 0) {
        const inText = term.text && this.rowsWith(term.text);
        rows = term.isTextOnly
          ? [...(inText ?? [])].filter(row => !rows || rows.includes(row))
          : (rows ?? this.slips.map((_, row) => row)).filter(
              row => inText?.has(row) || hasFigure(this.slips[row], term),
            );
      }
    }
    return rows ?? this.slips.map((_, row) => row);
  }
}

function inBlocks<Item extends SearchedSlip>(
  slips: readonly Item[],
): SearchBlock<Item>[] {
  const blocks = [];
  for (let end = slips.length; end > 0; end -= SLIPS_A_BLOCK) {
    blocks.push(
      new SearchBlock(slips.slice(Math.max(end - SLIPS_A_BLOCK, 0), end)),
    );
  }
  return blocks;
}

/** The last first. They are kept for as long as the list is unchanged. */
export const blocksOf = memo(inBlocks) as typeof inBlocks;
