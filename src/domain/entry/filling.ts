import type {Chart} from '../chart/account';
import type {TypedNames} from '../slips/draft';
import {taxAccountOf} from '../slips/lineTax';
import {
  isChosen,
  withCells,
  type Fillable,
  type GuessableCells,
  type GuessableField,
  type Origin,
} from '../slips/origins';
import type {Sides} from '../slips/rules';
import {ACCOUNT_FIELD, SIDES, SUB_FIELD, type Side} from '../slips/slip';

type Line = Fillable & {typed?: TypedNames};
type Cells = Partial<GuessableCells>;

/** An account with its sub-account, as the cells of one side. */
export const sideCells = (
  side: Side,
  accountId: string | null,
  subId: string | null,
): Partial<Sides> => ({
  [ACCOUNT_FIELD[side]]: accountId,
  [SUB_FIELD[side]]: subId,
});

export const cellsOfSide = (line: Sides, side: Side): Partial<Sides> =>
  sideCells(side, line[ACCOUNT_FIELD[side]], line[SUB_FIELD[side]]);

/** Sets or, with '', removes the text that stands in an account or sub-account cell. */
export function withTypedName<Written extends Line>(
  line: Written,
  field: keyof Sides,
  text: string,
): Written {
  if ((line.typed?.[field] ?? '') === text) {
    return line;
  }
  const names = Object.entries({...line.typed, [field]: text}).filter(
    ([, name]) => name,
  );
  return {...line, typed: names.length ? Object.fromEntries(names) : undefined};
}

/** A sub-account belongs to its account, and a guessed tax to the account that it is about. */
function fill<Written extends Line>(
  chart: Chart,
  line: Written,
  cells: Cells,
  origin: Origin,
): Written {
  let filled = line;
  for (const side of SIDES) {
    const account = ACCOUNT_FIELD[side];
    if (account in cells && cells[account] !== line[account]) {
      filled = withCells(filled, {[SUB_FIELD[side]]: null}, 'app');
    }
  }
  filled = withCells(filled, cells, origin);
  const stale =
    !!filled.taxCategory &&
    !('taxCategory' in cells) &&
    !isChosen(filled, 'taxCategory') &&
    taxAccountOf(chart, filled) !== taxAccountOf(chart, line);
  return stale ? withCells(filled, {taxCategory: null}, 'app') : filled;
}

/** The user's own choice. Choosing a sub-account settles its account too. */
export function choose<Written extends Line>(
  chart: Chart,
  line: Written,
  cells: Cells,
): Written {
  const chosen = {...cells};
  let cleared = line;
  for (const side of SIDES) {
    const account = ACCOUNT_FIELD[side];
    const sub = SUB_FIELD[side];
    const accountId = account in cells ? cells[account] : line[account];
    if (!accountId) {
      // Without an account there is nothing on this side to choose.
      delete chosen[account];
      delete chosen[sub];
    } else if (sub in cells) {
      chosen[account] = accountId;
    }
    for (const field of [account, sub].filter(each => each in cells)) {
      cleared = withTypedName(cleared, field, '');
    }
  }
  return fill(chart, cleared, chosen, 'user');
}

/** Fills those of the cells that the user has neither chosen nor typed in. */
export function guess<Written extends Line>(
  chart: Chart,
  line: Written,
  cells: Cells,
): Written {
  const open = {...cells};
  for (const field of Object.keys(cells) as GuessableField[]) {
    if (isChosen(line, field)) {
      delete open[field];
    }
  }
  for (const side of SIDES) {
    const account = ACCOUNT_FIELD[side];
    const sub = SUB_FIELD[side];
    if (line.typed?.[account] || line.typed?.[sub]) {
      delete open[account];
      delete open[sub];
    }
    const refused = account in cells && !(account in open);
    if (refused && cells[account] !== line[account]) {
      delete open[sub];
    }
  }
  return fill(chart, line, open, 'app');
}

const OTHER_SIDE: Record<string, keyof Sides> = {
  debitAccountId: 'creditAccountId',
  debitSubId: 'creditSubId',
  creditAccountId: 'debitAccountId',
  creditSubId: 'debitSubId',
};

const withKeysSwapped = <Fields extends object>(fields: Fields): Fields =>
  Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [
      OTHER_SIDE[key] ?? key,
      value,
    ]),
  ) as Fields;

/** Debit and credit change places, each cell with its origin and typed text. */
export const withSidesSwapped = <Written extends Line>(
  line: Written,
): Written => ({
  ...withKeysSwapped(line),
  filledBy: line.filledBy && withKeysSwapped(line.filledBy),
  typed: line.typed && withKeysSwapped(line.typed),
});
