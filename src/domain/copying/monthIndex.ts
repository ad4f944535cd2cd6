import {memo} from '../memo';
import {fold} from '../search/match';
import {totalOf, type Slip} from '../slips/slip';
import type {Term} from './query';
import {repeatKey} from './repeatKey';
import {SLIPS_A_STEP, addTo, type Steps} from './steps';

/** Small numbers for repeat keys, so that a hundred thousand slips hold no key each. */
const repeatIds = new Map<string, number>();

function repeatIdOf(slip: Slip): number {
  const key = repeatKey(slip);
  if (!repeatIds.has(key)) {
    repeatIds.set(key, repeatIds.size);
  }
  return repeatIds.get(key) as number;
}

/**
 * One month's slips by the words, accounts and amounts on them. A row is a
 * position in the month. Each distinct word is searched once, in one pass of
 * a regular expression, however many slips have it.
 */
class MonthIndex {
  /** By row: equal for the repeats of one slip. */
  readonly repeatIds: number[] = [];
  private readonly rowsOfWord = new Map<string, number[]>();
  private readonly rowsOfPosting = new Map<string, number[]>();
  /** Each line's amount and each slip's total, and beside them their rows. */
  private readonly amounts: number[] = [];
  private readonly amountRows: number[] = [];
  /** Every word, each closed by a line break, and where each ends. */
  private words = '';
  private readonly wordEnds: number[] = [];
  private readonly wordRows: number[][] = [];

  constructor(private readonly slips: readonly Slip[]) {}

  /** May be abandoned at any step: the next call carries on from there. */
  *build(): Steps {
    while (this.repeatIds.length < this.slips.length) {
      const from = this.repeatIds.length;
      this.slips
        .slice(from, from + SLIPS_A_STEP)
        .forEach((slip, at) => this.add(slip, from + at));
      yield;
    }
  }

  private add(slip: Slip, row: number): void {
    this.repeatIds.push(repeatIdOf(slip));
    for (const line of slip.lines) {
      for (const id of [
        line.debitAccountId,
        line.debitSubId,
        line.creditAccountId,
        line.creditSubId,
      ]) {
        if (id) {
          addTo(this.rowsOfPosting, id, row);
        }
      }
      for (const word of fold(line.description).split(/\s+/)) {
        this.addWord(word, row);
      }
      this.addAmount(line.amount, row);
    }
    if (slip.lines.length > 1) {
      this.addAmount(totalOf(slip), row);
    }
  }

  private addWord(word: string, row: number): void {
    addTo(this.rowsOfWord, word, row);
    if (this.rowsOfWord.size > this.wordRows.length) {
      this.words += `${word}\n`;
      this.wordEnds.push(this.words.length);
      this.wordRows.push(this.rowsOfWord.get(word) as number[]);
    }
  }

  private addAmount(amount: number, row: number): void {
    this.amounts.push(amount);
    this.amountRows.push(row);
  }

  /** By row, how many of the terms it has matched, counted up to the first that it has not. */
  match(terms: readonly Term[]): Uint8Array {
    const {amounts, amountRows, slips, wordEnds} = this;
    const matched = new Uint8Array(slips.length);
    terms.forEach(({text, postings, amount, number}, nth) => {
      const mark = (rows: readonly number[] = []) => {
        for (let at = 0; at < rows.length; at++) {
          if (matched[rows[at]] === nth) {
            matched[rows[at]]++;
          }
        }
      };
      let word = 0;
      text.lastIndex = 0;
      while (text.test(this.words) && word < wordEnds.length) {
        while (wordEnds[word] <= text.lastIndex) {
          word++;
        }
        mark(this.wordRows[word]);
        text.lastIndex = wordEnds[word++];
      }
      postings.forEach(id => mark(this.rowsOfPosting.get(id)));
      const rows: number[] = [];
      const {least, most} = amount ?? {least: 1, most: 0};
      for (let at = amount ? amounts.length - 1 : -1; at >= 0; at--) {
        if (amounts[at] <= most && amounts[at] >= least) {
          rows.push(amountRows[at]);
        }
      }
      for (let row = number ? slips.length - 1 : -1; row >= 0; row--) {
        if (slips[row].number === number) {
          rows.push(row);
        }
      }
      mark(rows);
    });
    return matched;
  }
}

/** Kept for as long as the month is unchanged. */
export const indexOf = memo((slips: readonly Slip[]) => new MonthIndex(slips));
