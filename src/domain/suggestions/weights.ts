/** How much something has been used. */
export interface Weight {
  id: string;
  /** Grows with each use, and twice as much for one two months later. */
  weight: number;
  uses: number;
}

/** Named rankings of accounts or sub-accounts, by use and recency. */
export class Weights {
  private readonly rankings = new Map<string, Map<string, Weight>>();

  /** The caller adds to it, and takes away. */
  of(ranking: string, id: string): Weight {
    const weights = this.rankings.get(ranking) ?? new Map<string, Weight>();
    const weight = weights.get(id) ?? {id, weight: 0, uses: 0};
    this.rankings.set(ranking, weights.set(id, weight));
    return weight;
  }

  /** The heaviest ids, heaviest first. One pass, since an account may have thousands of sub-accounts. */
  top(ranking: string, most: number): string[] {
    const top: Weight[] = [];
    this.rankings.get(ranking)?.forEach(each => {
      if (
        each.uses &&
        (top.length < most || each.weight > top[most - 1].weight)
      ) {
        let at = Math.min(top.length, most - 1);
        for (; at > 0 && top[at - 1].weight < each.weight; at--) {
          top[at] = top[at - 1];
        }
        top[at] = each;
      }
    });
    return top.map(({id}) => id);
  }
}
