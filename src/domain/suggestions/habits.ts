import {dayNumberOf, monthNumberOf, yearOf, type Day} from '../calendar';
import {searchableText} from '../everydayWords/knownReading';
import type {Searchable} from '../search/blocks';
import type {Sides} from '../slips/rules';
import {
  compareSlips,
  type Slip,
  type SlipLine,
  type SlipType,
} from '../slips/slip';
import {compareText} from '../text';
import type {Weight} from './weights';

const HALF_LIFE_DAYS = 64;

/** One pair of accounts, with their sub-accounts, on one type of slip. */
export interface Route extends Pick<SlipLine, keyof Sides> {
  type: SlipType;
  /** Its accounts' and sub-accounts' places in the rankings. */
  weights: Weight[];
}

export interface Use {
  slip: Slip;
  line: SlipLine;
}

/** One description on one route, however often it was entered. Its own `slip` and `line` are the latest. */
export interface Habit extends Use, Searchable {
  type: SlipType;
  route: Route;
  /** Grows with each use, and twice as much for one two months later. */
  weight: number;
  uses: Use[];
}

/** Straight between its doublings, so that sums are exact and a use can be taken away again. */
function weightOn(day: Day): number {
  const days =
    (yearOf(day) - 2025) * 372 + monthNumberOf(day) * 31 + dayNumberOf(day);
  const doublings = Math.floor(days / HALF_LIFE_DAYS);
  return 2 ** doublings * (days - (doublings - 1) * HALF_LIFE_DAYS);
}

export const routeName = (type: SlipType, sides: Sides): string =>
  `${type} ${sides.debitAccountId} ${sides.debitSubId} ${sides.creditAccountId} ${sides.creditSubId}`;

export const newRoute = ({slip, line}: Use, weights: Weight[]): Route => ({
  debitAccountId: line.debitAccountId,
  debitSubId: line.debitSubId,
  creditAccountId: line.creditAccountId,
  creditSubId: line.creditSubId,
  type: slip.type,
  weights,
});

export function newHabit({slip, line}: Use, route: Route): Habit {
  const {key, outline} = searchableText(line.description);
  const {type} = slip;
  return {slip, line, type, route, weight: 0, key, outline, uses: []};
}

/** Negative when the first was entered later. */
export const latestFirst = (a: Use, b: Use): number =>
  compareSlips(b.slip, a.slip) || b.line.lineNo - a.line.lineNo;

export const likeliestFirst = (a: Habit, b: Habit): number =>
  b.weight - a.weight || latestFirst(a, b) || compareText(a.line.id, b.line.id);

export const latestOf = <Item extends Use>(uses: readonly Item[]): Item =>
  uses.reduce((latest, use) => (latestFirst(use, latest) < 0 ? use : latest));

function weigh(habit: Habit, {slip}: Use, by: 1 | -1): void {
  const weight = by * weightOn(slip.date);
  habit.weight += weight;
  for (const total of habit.route.weights) {
    total.weight += weight;
    total.uses += by;
  }
}

export function addUse(habit: Habit, use: Use): void {
  habit.uses.push(use);
  weigh(habit, use, 1);
  if (latestFirst(use, habit) < 0) {
    habit.slip = use.slip;
    habit.line = use.line;
  }
}

export function removeUse(habit: Habit, line: SlipLine): void {
  const at = habit.uses.findIndex(use => use.line === line);
  weigh(habit, habit.uses.splice(at, 1)[0], -1);
  if (habit.line === line && habit.uses.length) {
    Object.assign(habit, latestOf(habit.uses));
  }
}
