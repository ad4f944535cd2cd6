import type {Chart} from '../chart/account';
import {memo} from '../memo';
import {
  filledLines,
  isEmptyLine,
  type Cursor,
  type Draft,
} from '../slips/draft';
import type {LineField, Sides} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  MAX_LINES,
  SIDES,
  SUB_FIELD,
  type Side,
} from '../slips/slip';

/** The line number of the cells in the slip's band: the date, the fixed side and the receipt's total. */
export const BAND = -1;

export interface Cell {
  line: number;
  field: Cursor['field'];
}

export const DATE_CELL: Cell = {line: BAND, field: 'date'};
export const TOTAL_CELL: Cell = {line: BAND, field: 'receiptTotal'};

export const isSameCell = (a: Cell | null, b: Cell | null): boolean =>
  a?.line === b?.line && a?.field === b?.field;

export const sideOfField = (field: Cell['field']): Side | undefined =>
  SIDES.find(
    side => field === ACCOUNT_FIELD[side] || field === SUB_FIELD[side],
  );

export const isAccountField = (field: Cell['field']): boolean =>
  field === 'debitAccountId' || field === 'creditAccountId';

export const isSideField = (field: Cell['field']): field is keyof Sides =>
  sideOfField(field) !== undefined;

/** Keyed on the keypad. */
export const isAmountField = (field: Cell['field'] | undefined): boolean =>
  field === 'amount' || field === 'receiptTotal';

/** The side that the whole slip shares: the one that its type fixes, or a passbook's bank. */
export const sharedSideOf = (draft: Draft): Side | undefined =>
  FIXED_SIDE[draft.type]?.side ?? draft.passbook?.bankSide;

const openSides = (draft: Draft): Side[] =>
  SIDES.filter(side => side !== sharedSideOf(draft));

/** The shared side stands in the band, unless the lines differ on it and nothing is typed there. */
export const sidesInLines = memo((draft: Draft): readonly Side[] => {
  const side = sharedSideOf(draft);
  const differs =
    side &&
    !draft.preset.typed &&
    filledLines(draft).some(line =>
      [ACCOUNT_FIELD[side], SUB_FIELD[side]].some(
        field => line[field] !== draft.preset[field] || line.typed?.[field],
      ),
    );
  return differs ? SIDES : openSides(draft);
});

/** A line's cells from left to right: debit, description, credit. */
export function fieldsOf([first, second]: readonly Side[]): LineField[] {
  const pair = (side?: Side) =>
    side ? [ACCOUNT_FIELD[side], SUB_FIELD[side]] : [];
  return [
    ...pair(first),
    'description',
    ...pair(second),
    'taxCategory',
    'amount',
  ];
}

/** Down to the last line that is written on. */
export const linesInUse = (draft: Draft): number =>
  draft.lines.map(line => isEmptyLine(line, draft.preset)).lastIndexOf(false) +
  1;

/** The cell before or after this one, passing over none, as far as the end of the first spare line. */
export function cellBeside(
  draft: Draft,
  from: Cell,
  by: -1 | 1,
): Cell | undefined {
  const sides = sidesInLines(draft);
  const fixed = SIDES.filter(side => !sides.includes(side));
  const cells: Cell[] = [
    TOTAL_CELL,
    DATE_CELL,
    ...fixed.map(side => ({line: BAND, field: ACCOUNT_FIELD[side]})),
    ...fixed.map(side => ({line: BAND, field: SUB_FIELD[side]})),
    ...draft.lines
      .slice(0, Math.max(linesInUse(draft), from.line) + 1)
      .flatMap((_, line) => fieldsOf(sides).map(field => ({line, field}))),
  ];
  return cells[cells.findIndex(cell => isSameCell(cell, from)) + by];
}

/** Where this field of this line is drawn. */
export function cellOf(
  draft: Draft,
  {line = BAND, field}: {line?: number; field: Cell['field']},
): Cell {
  const side = sideOfField(field);
  if (!side) {
    return {line, field};
  }
  return {
    line: sidesInLines(draft).includes(side) ? Math.max(line, 0) : BAND,
    field,
  };
}

const missingAccount = (draft: Draft, line: number): LineField | undefined =>
  sidesInLines(draft)
    .map(side => ACCOUNT_FIELD[side])
    .find(field => !draft.lines[line][field]);

/** A passbook's line is known by its description, which brings the account. */
export const firstCell = (draft: Draft, line: number): Cell => ({
  line,
  field: (!draft.passbook && missingAccount(draft, line)) || 'description',
});

/** Where the lines still need something, or else the first amount. */
export function firstUnfinishedCell(draft: Draft): Cell {
  const unfinished = draft.lines
    .slice(0, linesInUse(draft))
    .findIndex((each, at) => !each.amount || missingAccount(draft, at));
  const line = Math.max(unfinished, 0);
  const {description, amount} = draft.lines[line];
  return description || amount
    ? {line, field: missingAccount(draft, line) ?? 'amount'}
    : firstCell(draft, line);
}

/**
 * Where the work goes on after a cell. It passes over the tax, accounts that
 * are filled in, and the sub-account of an account that has none. Null after the last line.
 */
export function nextCell(
  chart: Chart,
  draft: Draft,
  {line, field}: Cell,
): Cell | null {
  const side = sideOfField(field);
  const sides = line === BAND ? draft.preset : draft.lines[line];
  if (
    side &&
    isAccountField(field) &&
    chart.subAccounts.some(
      sub => sub.accountId === sides[ACCOUNT_FIELD[side]] && !sub.hidden,
    )
  ) {
    return {line, field: SUB_FIELD[side]};
  }
  if (line === BAND) {
    return firstUnfinishedCell(draft);
  }
  if (field === 'amount') {
    return line + 1 < MAX_LINES ? firstCell(draft, line + 1) : null;
  }
  const fields = fieldsOf(sidesInLines(draft));
  const beforeDescription =
    fields.indexOf(field as LineField) < fields.indexOf('description');
  const missing = missingAccount(draft, line);
  if (
    beforeDescription &&
    (!draft.lines[line].description || missing === field)
  ) {
    return {line, field: 'description'};
  }
  return {line, field: missing && missing !== field ? missing : 'amount'};
}
