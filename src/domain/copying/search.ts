import type {Chart} from '../chart/account';
import type {Slip} from '../slips/slip';
import {indexOf} from './monthIndex';
import {termsOf, type Term} from './query';
import {finish, type Steps} from './steps';

export interface Sought {
  query: string;
  /** A further condition, such as the slip's type. */
  only?(slip: Slip): boolean;
}

/** Gathers the slips that match. Give it the months newest first, and its lists stay so. */
export class SlipSearch {
  readonly slips: Slip[] = [];
  /** The same slips, with the repeats of one slip together. */
  readonly repeats: Slip[][] = [];
  private readonly repeatsById = new Map<number, Slip[]>();
  private readonly terms: Term[];

  constructor(
    chart: Chart,
    private readonly sought: Sought,
  ) {
    this.terms = termsOf(chart, sought.query);
  }

  *through(month: readonly Slip[]): Steps {
    yield* indexOf(month).build();
    this.gather(month);
    yield;
  }

  private gather(month: readonly Slip[]): void {
    const {slips, repeatsById, terms} = this;
    const {only} = this.sought;
    const index = indexOf(month);
    const matched = index.match(terms);
    const wanted = terms.length;
    for (let row = matched.lastIndexOf(wanted); row >= 0; row--) {
      if (matched[row] === wanted && (!only || only(month[row]))) {
        const repeat = repeatsById.get(index.repeatIds[row]);
        slips.push(month[row]);
        if (repeat) {
          repeat.push(month[row]);
        } else {
          const first = [month[row]];
          repeatsById.set(index.repeatIds[row], first);
          this.repeats.push(first);
        }
      }
    }
  }
}

export function isFoundBy(chart: Chart, query: string, slip: Slip): boolean {
  const search = new SlipSearch(chart, {query});
  finish(search.through([slip]));
  return search.slips.length > 0;
}
