import {findAccount, findSubAccount, type Chart} from '../chart/account';
import type {Phrase} from '../phrases';
import type {Sides} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  SUB_FIELD,
  freeSides,
  type SlipLine,
  type SlipType,
} from '../slips/slip';
import {isSharedExpense, type Situation} from './accounts';
import {latestOf} from './habits';

/** A phrase, or a line entered before. Either may bring accounts with it. */
export type Suggestion =
  | {phrase: Phrase; line?: undefined}
  | {phrase?: undefined; line: SlipLine; type: SlipType};

export const textOf = (suggestion: Suggestion): string =>
  suggestion.line ? suggestion.line.description : suggestion.phrase.text;

/** The account that a line is about, as against how it was paid. */
export function mainAccountId(
  chart: Chart,
  type: SlipType,
  line: Sides,
): string | null {
  const fixed = FIXED_SIDE[type];
  if (fixed) {
    return line[
      ACCOUNT_FIELD[fixed.role === 'cash' ? freeSides(type)[0] : fixed.side]
    ];
  }
  const credit = findAccount(chart, line.creditAccountId);
  return credit?.category === 'revenue' ? credit.id : line.debitAccountId;
}

export const accountIdOf = (
  chart: Chart,
  suggestion: Suggestion,
): string | null =>
  suggestion.line
    ? mainAccountId(chart, suggestion.type, suggestion.line)
    : suggestion.phrase.accountId;

function isUsable(chart: Chart, type: SlipType, line: SlipLine): boolean {
  return freeSides(type).every(
    side =>
      !findAccount(chart, line[ACCOUNT_FIELD[side]])?.hidden &&
      !findSubAccount(chart, line[SUB_FIELD[side]])?.hidden,
  );
}

/** Whether it still brings accounts that can be used. */
export const isCurrent = (chart: Chart, suggestion: Suggestion): boolean =>
  !suggestion.line || isUsable(chart, suggestion.type, suggestion.line);

/** The accounts that a suggestion would give to a line of this type. */
export function broughtBy(
  chart: Chart,
  type: SlipType,
  suggestion: Suggestion,
): Partial<Sides> {
  if (suggestion.line) {
    const past = suggestion.line;
    const shared = isSharedExpense(
      chart,
      type,
      suggestion.type,
      past.debitAccountId,
    );
    const sides =
      suggestion.type === type
        ? freeSides(type)
        : shared
          ? (['debit'] as const)
          : [];
    return Object.fromEntries(
      sides.flatMap(side =>
        [ACCOUNT_FIELD[side], SUB_FIELD[side]].map(field => [
          field,
          past[field],
        ]),
      ),
    );
  }
  const account = findAccount(chart, suggestion.phrase.accountId);
  const fixed = FIXED_SIDE[type];
  if (
    !account ||
    account.hidden ||
    (fixed && (fixed.role !== 'cash' || account.role === 'cash'))
  ) {
    return {};
  }
  const side = fixed
    ? freeSides(type)[0]
    : account.category === 'revenue'
      ? 'credit'
      : 'debit';
  return {[ACCOUNT_FIELD[side]]: account.id};
}

/** What this description cost the last time, perhaps with another month in it. */
export function lastAmount({habitIndex, line}: Situation): number | undefined {
  const exact = habitIndex.withDescription(line.description.trim());
  const habits = exact.length
    ? exact
    : habitIndex.withAlikeDescription(line.description);
  const same = habits.filter(
    habit => habit.line.debitAccountId === line.debitAccountId,
  );
  return habits.length
    ? latestOf(same.length ? same : habits).line.amount
    : undefined;
}
