import {addTo} from '../copying/steps';
import {hiragana} from '../search/kana';
import {fold} from '../search/match';
import {
  ACCOUNT_FIELD,
  freeSides,
  type Side,
  type SlipType,
} from '../slips/slip';
import {compareText} from '../text';
import {memo} from '../memo';
import type {Habit, Route} from './habits';

/** An account on one side of one type of slip. */
interface Voter {
  type: SlipType;
  side: Side;
  accountId: string;
}

export interface Tally {
  /** Best first. */
  accountIds: string[];
  /** How much of the text speaks for the first: from 0 to 1, and 1 when it had this very text. */
  share: number;
}

type Scores = Map<string, number>;

/** Digits are dates, counts and serial numbers, and say nothing of the account. */
const wordsOf = (text: string): string =>
  hiragana(fold(text).replace(/\d+/g, '').trim().replace(/\s+/g, ' '));

const stemOf = (words: string): string => words.replace(/ /g, '');

function pairsOf(words: string): Set<string> {
  const text = words && `^${words}$`;
  const pairs = new Set<string>();
  for (let at = 0; at < text.length - 1; at++) {
    pairs.add(text.slice(at, at + 2));
  }
  return pairs;
}

const add = <Key>(totals: Map<Key, number>, key: Key, amount: number) =>
  totals.set(key, (totals.get(key) ?? 0) + amount);

/** Learns which accounts go with which texts and which character pairs. */
export class Votes {
  private readonly byPair = new Map<string, Map<Voter, number>>();
  private readonly byStem = new Map<string, Habit[]>();
  private readonly voters = new Map<string, Voter>();

  /** One object for each voter, however many routes it is on. */
  private readonly votersOf = memo((route: Route): Voter[] =>
    freeSides(route.type).map(side => {
      const voter = {
        type: route.type,
        side,
        accountId: route[ACCOUNT_FIELD[side]],
      };
      const name = Object.values(voter).join();
      this.voters.set(name, this.voters.get(name) ?? voter);
      return this.voters.get(name) as Voter;
    }),
  );

  /** `by` is 1 to learn a new habit and -1 to forget one, which by then weighs nothing. */
  count(habit: Habit, by: 1 | -1): void {
    const words = wordsOf(habit.line.description);
    const voters = this.votersOf(habit.route);
    if (words && by > 0) {
      addTo(this.byStem, stemOf(words), habit);
    }
    for (const pair of pairsOf(words)) {
      let counts = this.byPair.get(pair);
      if (!counts) {
        this.byPair.set(pair, (counts = new Map()));
      }
      for (const voter of voters) {
        add(counts, voter, by);
      }
    }
  }

  /**
   * Accounts that had this very text, by use and recency; then by character
   * pairs. Each pair shares one vote among the accounts seen with it, squared
   * so that one that always meant one account outweighs several common ones.
   */
  tally(description: string, counts: (voter: Voter) => boolean): Tally {
    const words = wordsOf(description);
    const same: Scores = new Map();
    for (const {route, weight} of this.byStem.get(stemOf(words)) ?? []) {
      for (const {accountId} of this.votersOf(route).filter(counts)) {
        add(same, accountId, weight);
      }
    }
    const similar: Scores = new Map();
    const pairs = pairsOf(words);
    for (const pair of pairs) {
      const seen: Scores = new Map();
      let total = 0;
      this.byPair.get(pair)?.forEach((count, voter) => {
        if (count > 0 && counts(voter)) {
          add(seen, voter.accountId, count);
          total += count;
        }
      });
      seen.forEach((count, id) => add(similar, id, (count / total) ** 2));
    }
    const lead = (scores: Scores, a: string, b: string) =>
      (scores.get(b) ?? 0) - (scores.get(a) ?? 0);
    const accountIds = [...similar.keys()].sort(
      (a, b) => lead(same, a, b) || lead(similar, a, b) || compareText(a, b),
    );
    const [first] = accountIds;
    const share = same.get(first) ? 1 : (similar.get(first) ?? 0) / pairs.size;
    return {accountIds, share};
  }

  /** Whether each character pair of the word has been seen with this account. */
  hasSeen(word: string, accountId: string): boolean {
    const inner = [...pairsOf(wordsOf(word))].slice(1, -1);
    return (
      inner.length > 0 &&
      inner.every(pair =>
        [...(this.byPair.get(pair) ?? [])].some(
          ([voter, count]) => count > 0 && voter.accountId === accountId,
        ),
      )
    );
  }

  /** Those with this text, whatever its digits. */
  alike(description: string): Habit[] {
    const habits = this.byStem.get(stemOf(wordsOf(description))) ?? [];
    return habits.filter(habit => habit.uses.length);
  }
}
