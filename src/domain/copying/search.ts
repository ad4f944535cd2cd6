import type {Chart} from '../chart/account';
import {memo} from '../memo';
import type {Draft} from '../slips/draft';
import type {Slip} from '../slips/slip';
import {parseAmount} from '../typing/amount';
import {termsOf, type Term} from './query';
import {repeatKey} from './repeatKey';
import {blocksOf, type SearchedSlip} from './searchBlock';
import {SLIPS_A_STEP, type Steps} from './steps';

export interface Sought {
  query: string;
  /** A further condition, such as the slip's type. */
  only?(slip: Slip): boolean;
  /** Also gathers the repeats of one slip together, which takes longer than finding them. */
  groupsRepeats?: boolean;
}

/** Small numbers for repeat keys, so that a hundred thousand slips hold no key each. */
const repeatIds = new Map<string, number>();

const repeatIdOf = memo((slip: Slip): number => {
  const key = repeatKey(slip);
  const id = repeatIds.get(key) ?? repeatIds.size;
  repeatIds.set(key, id);
  return id;
});

/** Gathers the slips that match. Give it the months newest first, and its lists stay so. */
export class SlipSearch {
  readonly slips: Slip[] = [];
  /** The same slips, with the repeats of one slip together. */
  readonly repeats: Slip[][] = [];
  /** How many more match the query, and not `only`. */
  hidden = 0;
  private readonly repeatsById = new Map<number, Slip[]>();
  private terms?: Term[];

  constructor(
    private readonly chart: Chart,
    private readonly sought: Sought,
  ) {}

  *through(month: readonly Slip[]): Steps {
    const {query, only, groupsRepeats} = this.sought;
    // Here, so that its time counts towards the first slice.
    this.terms ??= termsOf(this.chart, query);
    for (const block of blocksOf(month)) {
      const matched = block.match(this.terms).map(row => block.slips[row]);
      const found = (only ? matched.filter(only) : matched).reverse();
      this.hidden += matched.length - found.length;
      this.slips.push(...found);
      for (let at = 0; groupsRepeats && at < found.length; at += SLIPS_A_STEP) {
        found.slice(at, at + SLIPS_A_STEP).forEach(this.addToRepeats);
        yield;
      }
      yield;
    }
  }

  private readonly addToRepeats = (slip: Slip): void => {
    const id = repeatIdOf(slip);
    const repeats = this.repeatsById.get(id) ?? [];
    if (repeats.push(slip) === 1) {
      this.repeatsById.set(id, repeats);
      this.repeats.push(repeats);
    }
  };
}

export const isFoundBy = (chart: Chart, query: string, slip: Slip): boolean =>
  blocksOf([slip])[0].match(termsOf(chart, query)).length > 0;

const searchableDrafts = memo((drafts: readonly Draft[]) =>
  drafts.map((draft): SearchedSlip & {draft: Draft} => ({
    draft,
    type: draft.type,
    date: draft.date,
    lines: draft.lines.map(line => ({
      ...line,
      amount: parseAmount(line.amount).value ?? 0,
    })),
  })),
);

/** In their given order. */
export function draftsFoundBy(
  chart: Chart,
  query: string,
  drafts: readonly Draft[],
): Draft[] {
  const terms = drafts.length > 0 ? termsOf(chart, query) : [];
  return [...blocksOf(searchableDrafts(drafts))]
    .reverse()
    .flatMap(block => block.match(terms).map(row => block.slips[row].draft));
}
