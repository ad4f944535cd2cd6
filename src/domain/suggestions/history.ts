import {NO_SLIPS, loadedMonths, recent, type Books} from '../books';
import type {Month} from '../calendar';
import {addTo} from '../copying/steps';
import {compareSlips, type Side, type Slip, type SlipType} from '../slips/slip';
import {changedItems, merged} from '../sorted';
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

/** What has been learned of one month. */
interface Lesson {
  /** The month's slips when it was last compared with the books. */
  slips: readonly Slip[];
  /** Those of them still to be learned. */
  waiting: Slip[];
}

/**
 * What this business has entered lately. It follows the books by their
 * differences, so a Save costs one slip's work and not two years'.
 */
export class History {
  /** Every route that has been seen, in use or no longer. */
  readonly routes: Route[] = [];
  private readonly routesByName = new Map<string, Route>();
  private readonly lessons = new Map<Month, Lesson>();
  private readonly byDescription = new Map<string, Habit[]>();
  private readonly byRoute = new Map<Route, Habit[]>();
  private readonly votes = new Votes();
  /** In order, without those that have changed since and wait in `moved`. */
  private habits: Habit[] = [];
  private readonly moved = new Set<Habit>();

  /** Forgets what has left the books and learns at most `most` slips, latest first. True when none is left. */
  follow(books: Pick<Books, 'months'>, most = Infinity): boolean {
    // A month stays once it is known: dropping one would hold up the first Save of the next.
    const months = new Set([
      ...recent(loadedMonths(books)),
      ...this.lessons.keys(),
    ]);
    let left = most;
    for (const month of months) {
      const {waiting} = this.compare(month, books.months[month] ?? NO_SLIPS);
      for (const slip of left > 0 ? waiting.splice(-left) : []) {
        slip.lines.forEach(line => this.learn({slip, line}));
        left--;
      }
    }
    return [...this.lessons.values()].every(({waiting}) => !waiting.length);
  }

  /** Those with a description, most used and most recent first. */
  likeliest(): readonly Habit[] {
    if (this.moved.size) {
      const worded = [...this.moved].filter(
        ({uses, line}) => uses.length && line.description,
      );
      this.habits = merged(this.habits, worded, likeliestFirst);
      this.moved.clear();
    }
    return this.habits;
  }

  withDescription(description: string): readonly Habit[] {
    return (description && this.byDescription.get(description)) || [];
  }

  onRoute(route: Route): Habit[] {
    return (this.byRoute.get(route) ?? []).filter(({uses}) => uses.length);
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

  private compare(month: Month, slips: readonly Slip[]): Lesson {
    const before = this.lessons.get(month) ?? {slips: NO_SLIPS, waiting: []};
    if (before.slips === slips) {
      return before;
    }
    const {removed, added} = changedItems(before.slips, slips, compareSlips);
    // By their lines, which stay the same when only a slip's status changes.
    const gone = new Map(removed.map(slip => [slip.lines, slip]));
    const fresh = added.filter(slip => !gone.delete(slip.lines));
    const waiting = before.waiting.filter(slip => !gone.delete(slip.lines));
    const lesson = {slips, waiting: waiting.concat(fresh)};
    gone.forEach(slip => slip.lines.forEach(line => this.forget({slip, line})));
    this.lessons.set(month, lesson);
    return lesson;
  }

  private routeOf(use: Use): Route {
    const name = routeName(use.slip.type, use.line);
    let route = this.routesByName.get(name);
    if (!route) {
      route = newRoute(use, this.routes.length);
      this.routes.push(route);
      this.routesByName.set(name, route);
    }
    return route;
  }

  /** The habit that a use belongs to, taken out of the order since it is about to change. */
  private habitOf(use: Use): Habit {
    const route = this.routeOf(use);
    const alike = this.byDescription.get(use.line.description) ?? [];
    let habit = alike.find(each => each.route === route);
    if (!habit) {
      habit = newHabit(use, route);
      alike.push(habit);
      addTo(this.byRoute, route, habit);
      this.byDescription.set(use.line.description, alike);
      this.votes.count(habit, 1);
    } else if (use.line.description && !this.moved.has(habit)) {
      this.habits.splice(this.habits.indexOf(habit), 1);
    }
    this.moved.add(habit);
    return habit;
  }

  private learn(use: Use): void {
    addUse(this.habitOf(use), use);
  }

  private forget(use: Use): void {
    const habit = this.habitOf(use);
    removeUse(habit, use.line);
    if (habit.uses.length === 0) {
      const alike = this.byDescription.get(use.line.description) as Habit[];
      alike.splice(alike.indexOf(habit), 1);
      this.votes.count(habit, -1);
    }
  }
}
