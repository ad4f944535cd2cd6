import {NO_SLIPS, loadedMonths, recent, type Books} from '../books';
import type {Month} from '../calendar';
import {addTo} from '../copying/steps';
import type {Block} from '../search/blocks';
import {SortedBlocks} from '../search/sortedBlocks';
import {
  ACCOUNT_FIELD,
  SIDES,
  SUB_FIELD,
  compareSlips,
  opposite,
  type Side,
  type Slip,
  type SlipType,
} from '../slips/slip';
import {changedItems} from '../sorted';
import {
  addUse,
  likeliestFirst,
  newHabit,
  newRoute,
  removeUse,
  routeName,
  type Habit,
  type Route,
  type Use,
} from './habits';
import {Votes, type Tally} from './votes';
import {Weights, type Weight} from './weights';

/** Twice as many as show as chips, since some may be hidden. */
const MOST_LIKELY = 16;

/** What has been learned of one month. */
interface LearnedMonth {
  /** The month's slips when it was last compared with the books. */
  slips: readonly Slip[];
  /** Those of them still to be learned. */
  waiting: Slip[];
}

/**
 * What this business has entered lately. It follows the books by their
 * differences, so a Save costs one slip's work and not two years'.
 */
export class HabitIndex {
  private readonly routesByName = new Map<string, Route>();
  private readonly learned = new Map<Month, LearnedMonth>();
  private readonly byDescription = new Map<string, Habit[]>();
  private readonly bySubAccount = new Map<string, Habit[]>();
  private readonly votes = new Votes();
  private readonly weights = new Weights();
  /** Habits with a description, by type of slip and by each of their accounts. */
  private readonly lists = new Map<string, SortedBlocks<Habit>>();

  /** Forgets what has left the books and learns at most `most` slips, latest first. True when none is left. */
  follow(books: Pick<Books, 'months'>, most = Infinity): boolean {
    // A month stays once it is known: dropping one would hold up the first Save of the next.
    const months = new Set([
      ...recent(loadedMonths(books)),
      ...this.learned.keys(),
    ]);
    let left = most;
    for (const month of months) {
      const {waiting} = this.compare(month, books.months[month] ?? NO_SLIPS);
      for (const slip of left > 0 ? waiting.splice(-left) : []) {
        slip.lines.forEach(line => this.learn({slip, line}));
        left--;
      }
    }
    return [...this.learned.values()].every(({waiting}) => !waiting.length);
  }

  /** The first `most` or so habits of a type of slip, or of an account: most used and most recent first. */
  likeliest(typeOrAccountId: string, most?: number): Block<Habit>[] {
    return this.lists.get(typeOrAccountId)?.blocks(most) ?? [];
  }

  /** Account ids, by use and recency on this side: of a type of slip, or facing an account. */
  likelyAccountIds(side: Side, typeOrFacingId: string): string[] {
    return this.weights.top(`${side} ${typeOrFacingId}`, MOST_LIKELY);
  }

  likelySubAccountIds(side: Side, accountId: string): string[] {
    return this.weights.top(`${side} within ${accountId}`, MOST_LIKELY);
  }

  withDescription(description: string): readonly Habit[] {
    return (description && this.byDescription.get(description)) || [];
  }

  withSubAccount(id: string | null): Habit[] {
    return (this.bySubAccount.get(id ?? '') ?? []).filter(
      ({uses}) => uses.length,
    );
  }

  /** Accounts that stood on this side beside similar text, best first. */
  guess(
    description: string,
    side: Side,
    counts: (type: SlipType, accountId: string) => boolean,
  ): Tally {
    return this.votes.tally(
      description,
      voter => voter.side === side && counts(voter.type, voter.accountId),
    );
  }

  /** Whether a description with this word in it has been entered on this account. */
  hasSeen(word: string, accountId: string): boolean {
    return this.votes.hasSeen(word, accountId);
  }

  /** Those with this description, whatever its digits: 12月分 家賃 for 1月分 家賃. */
  withAlikeDescription(description: string): Habit[] {
    return this.votes.alike(description);
  }

  private compare(month: Month, slips: readonly Slip[]): LearnedMonth {
    const before = this.learned.get(month) ?? {slips: NO_SLIPS, waiting: []};
    if (before.slips === slips) {
      return before;
    }
    const {removed, added} = changedItems(before.slips, slips, compareSlips);
    // By their lines, which stay the same when only a slip's status changes.
    const gone = new Map(removed.map(slip => [slip.lines, slip]));
    const fresh = added.filter(slip => !gone.delete(slip.lines));
    const waiting = before.waiting.filter(slip => !gone.delete(slip.lines));
    const learned = {slips, waiting: waiting.concat(fresh)};
    gone.forEach(slip => slip.lines.forEach(line => this.forget({slip, line})));
    this.learned.set(month, learned);
    return learned;
  }

  private weightsOf({slip, line}: Use): Weight[] {
    return SIDES.flatMap(side => {
      const [accountId, subId] = [
        line[ACCOUNT_FIELD[side]],
        line[SUB_FIELD[side]],
      ];
      const facingId = line[ACCOUNT_FIELD[opposite(side)]];
      return [
        this.weights.of(`${side} ${slip.type}`, accountId),
        this.weights.of(`${side} ${facingId}`, accountId),
        ...(subId
          ? [this.weights.of(`${side} within ${accountId}`, subId)]
          : []),
      ];
    });
  }

  private routeOf(use: Use): Route {
    const name = routeName(use.slip.type, use.line);
    let route = this.routesByName.get(name);
    if (!route) {
      route = newRoute(use, this.weightsOf(use));
      this.routesByName.set(name, route);
    }
    return route;
  }

  private listsOf({line, type}: Habit): SortedBlocks<Habit>[] {
    const {description, debitAccountId, creditAccountId} = line;
    const names = description ? [type, debitAccountId] : [];
    if (description && creditAccountId !== debitAccountId) {
      names.push(creditAccountId);
    }
    return names.map(name => {
      const list = this.lists.get(name) ?? new SortedBlocks(likeliestFirst);
      this.lists.set(name, list);
      return list;
    });
  }

  /** The habit that a use belongs to, taken out of its lists since its rank is about to change. */
  private takeHabit(use: Use): Habit {
    const route = this.routeOf(use);
    const {description, debitSubId, creditSubId} = use.line;
    const known = this.byDescription
      .get(description)
      ?.find(each => each.route === route);
    if (known) {
      this.listsOf(known).forEach(list => list.remove(known));
      return known;
    }
    const habit = newHabit(use, route);
    addTo(this.byDescription, description, habit);
    for (const subId of [debitSubId, creditSubId]) {
      if (subId) {
        addTo(this.bySubAccount, subId, habit);
      }
    }
    this.votes.count(habit, 1);
    return habit;
  }

  private learn(use: Use): void {
    const habit = this.takeHabit(use);
    addUse(habit, use);
    this.listsOf(habit).forEach(list => list.add(habit));
  }

  private forget(use: Use): void {
    const habit = this.takeHabit(use);
    removeUse(habit, use.line);
    if (habit.uses.length) {
      this.listsOf(habit).forEach(list => list.add(habit));
    } else {
      const alike = this.byDescription.get(use.line.description) as Habit[];
      alike.splice(alike.indexOf(habit), 1);
      this.votes.count(habit, -1);
    }
  }
}
