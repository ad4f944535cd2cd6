import {fold} from '../search/match';

/** The whole text counts for this many pairs, so that a known text outvotes its parts. */
const WHOLE_TEXT = 3;

/** Digits are dates, counts and serial numbers, and say nothing of the account. */
function clues(description: string): Map<string, number> {
  const text = `^${fold(description).replace(/[\d\s]+/g, '')}$`;
  const found = new Map<string, number>();
  for (let at = 0; text.length > 2 && at < text.length - 1; at++) {
    found.set(text.slice(at, at + 2), 1);
  }
  return text.length > 2 ? found.set(text, WHOLE_TEXT) : found;
}

/** Learns which accounts go with which character pairs. */
export class Votes {
  private readonly counts = new Map<string, Map<string, number>>();

  /** `by` is 1 to learn and -1 to forget. */
  count(description: string, voters: readonly string[], by: number): void {
    for (const clue of clues(description).keys()) {
      let counts = this.counts.get(clue);
      if (!counts) {
        this.counts.set(clue, (counts = new Map()));
      }
      for (const voter of voters) {
        counts.set(voter, (counts.get(voter) ?? 0) + by);
      }
    }
  }

  /**
   * Each clue shares one vote among the accounts seen with it, squared so that
   * a clue that always meant one account outweighs several common ones.
   * `accountOf` names the account that a voter stands for, or none to leave it out.
   */
  tally(
    description: string,
    accountOf: (voter: string) => string | undefined,
  ): Map<string, number> {
    const scores = new Map<string, number>();
    for (const [clue, weight] of clues(description)) {
      const seen = new Map<string, number>();
      let total = 0;
      this.counts.get(clue)?.forEach((count, voter) => {
        const accountId = count > 0 && accountOf(voter);
        if (accountId) {
          seen.set(accountId, (seen.get(accountId) ?? 0) + count);
          total += count;
        }
      });
      seen.forEach((count, accountId) =>
        scores.set(
          accountId,
          (scores.get(accountId) ?? 0) + weight * (count / total) ** 2,
        ),
      );
    }
    return scores;
  }
}
