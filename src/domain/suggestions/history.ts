import {NO_SLIPS, loadedMonths, type Books} from '../books';
import {
  dayNumberOf,
  monthNumberOf,
  yearOf,
  type Day,
  type Month,
} from '../calendar';
import {searchKey} from '../search/match';
import {
  ACCOUNT_FIELD,
  freeSides,
  type Side,
  type Slip,
  type SlipLine,
  type SlipType,
} from '../slips/slip';
import {Votes} from './votes';

/** Suggestions come from this many of the latest months that have slips. */
const MONTHS_KEPT = 24;
const HALF_LIFE_DAYS = 60;

interface Use {
  line: SlipLine;
  date: Day;
}

/** One description with one pair of accounts on one type of slip, however often it was entered. */
export interface Habit {
  type: SlipType;
  /** The latest use. */
  line: SlipLine;
  date: Day;
  /** Grows with each use, and twice as much for one 60 days later. */
  weight: number;
  key: string;
  uses: Use[];
}

const weightOn = (day: Day): number =>
  2 **
  (((yearOf(day) - 2025) * 372 + monthNumberOf(day) * 31 + dayNumberOf(day)) /
    HALF_LIFE_DAYS);

function countUse(habit: Habit, {line, date}: Use): void {
  habit.weight += weightOn(date);
  if (date >= habit.date) {
    habit.line = line;
    habit.date = date;
  }
}

const isUseOf = (habit: Habit, type: SlipType, line: SlipLine): boolean =>
  habit.type === type &&
  habit.line.debitAccountId === line.debitAccountId &&
  habit.line.creditAccountId === line.creditAccountId &&
  habit.line.debitSubId === line.debitSubId &&
  habit.line.creditSubId === line.creditSubId;

/**
 * What this business has entered lately. It follows the books by their
 * differences, so a Save costs one slip's work and not two years'.
 */
export class History {
  private readonly months = new Map<Month, readonly Slip[]>();
  private readonly byDescription = new Map<string, Habit[]>();
  private readonly votes = new Votes();
  private habits: Habit[] = [];
  private sorted = true;

  /** Takes in every change, but at most `newMonths` months not yet read, latest first. True when none is left. */
  follow(books: Pick<Books, 'months'>, newMonths = Infinity): boolean {
    const wanted = loadedMonths(books).slice(-MONTHS_KEPT);
    for (const month of [...this.months.keys()]) {
      const kept = wanted.includes(month);
      this.replace(month, kept ? books.months[month] : NO_SLIPS);
      if (!kept) {
        this.months.delete(month);
      }
    }
    const unread = wanted.filter(month => !this.months.has(month)).reverse();
    unread
      .slice(0, newMonths)
      .forEach(month => this.replace(month, books.months[month]));
    return unread.length <= newMonths;
  }

  /** Most used and most recent first. */
  likeliest(): readonly Habit[] {
    if (!this.sorted) {
      this.habits = this.habits
        .filter(habit => habit.uses.length)
        .sort((a, b) => b.weight - a.weight);
      this.sorted = true;
    }
    return this.habits;
  }

  withDescription(description: string): readonly Habit[] {
    return (description && this.byDescription.get(description)) || [];
  }

  /** Accounts that stood on this side beside similar text, best first. */
  guess(
    description: string,
    side: Side,
    counts: (type: SlipType, accountId: string) => boolean,
  ): string[] {
    const scores = this.votes.tally(description, voter => {
      const [itsSide, type, accountId] = voter.split(' ');
      return itsSide === side && counts(type as SlipType, accountId)
        ? accountId
        : undefined;
    });
    return [...scores]
      .sort((a, b) => b[1] - a[1])
      .map(([accountId]) => accountId);
  }

  private replace(month: Month, slips: readonly Slip[]): void {
    const before = this.months.get(month) ?? NO_SLIPS;
    this.months.set(month, slips);
    if (before === slips) {
      return;
    }
    // By their lines, which stay the same when only a slip's status changes.
    const had = new Set(before.map(slip => slip.lines));
    const added = slips.filter(slip => !had.delete(slip.lines));
    for (const {type, lines} of before.filter(slip => had.has(slip.lines))) {
      lines.forEach(line => this.forget(type, line));
    }
    for (const {type, lines, date} of added) {
      lines.forEach(line => this.learn(type, {line, date}));
    }
    this.sorted = false;
  }

  private learn(type: SlipType, use: Use): void {
    const {line} = use;
    const alike = this.byDescription.get(line.description) ?? [];
    let habit = alike.find(each => isUseOf(each, type, line));
    if (!habit) {
      habit = {
        type,
        ...use,
        weight: 0,
        key: searchKey(line.description),
        uses: [],
      };
      this.byDescription.set(line.description, [...alike, habit]);
      this.habits.push(habit);
      this.vote(habit, 1);
    }
    habit.uses.push(use);
    countUse(habit, use);
  }

  private forget(type: SlipType, line: SlipLine): void {
    const alike = this.byDescription.get(line.description) ?? [];
    const habit = alike.find(each => isUseOf(each, type, line)) as Habit;
    Object.assign(habit, {
      uses: habit.uses.filter(use => use.line !== line),
      weight: 0,
      date: '',
    });
    habit.uses.forEach(use => countUse(habit, use));
    if (habit.uses.length === 0) {
      alike.splice(alike.indexOf(habit), 1);
      this.vote(habit, -1);
    }
  }

  private vote({type, line}: Habit, by: number): void {
    const voters = freeSides(type).map(
      side => `${side} ${type} ${line[ACCOUNT_FIELD[side]]}`,
    );
    this.votes.count(line.description, voters, by);
  }
}
