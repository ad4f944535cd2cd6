import type {Chart} from '../chart/account';
import {filledLines, isEmptyLine, type Draft} from '../slips/draft';
import type {LineField} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  MAX_LINES,
  SIDES,
  SUB_FIELD,
  freeSides,
  type Side,
} from '../slips/slip';

/** The line number of the cells in the slip's band: the date and the fixed side. */
export const BAND = -1;

export interface Cell {
  line: number;
  field: LineField | 'date';
}

export const DATE_CELL: Cell = {line: BAND, field: 'date'};

export const isSameCell = (a: Cell | null, b: Cell | null): boolean =>
  a?.line === b?.line && a?.field === b?.field;

export const sideOfField = (field: Cell['field']): Side | undefined =>
  SIDES.find(
    side => field === ACCOUNT_FIELD[side] || field === SUB_FIELD[side],
  );

export const isAccountField = (field: Cell['field']): boolean =>
  field === 'debitAccountId' || field === 'creditAccountId';

/** The fixed side stands in the band, unless the lines differ on it. */
export function sidesInLines(draft: Draft): readonly Side[] {
  const side = FIXED_SIDE[draft.type]?.side;
  const differs =
    side &&
    filledLines(draft).some(line =>
      [ACCOUNT_FIELD[side], SUB_FIELD[side]].some(
        field => line[field] !== draft.preset[field],
      ),
    );
  return differs ? SIDES : freeSides(draft.type);
}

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
    DATE_CELL,
    ...fixed.map(side => ({line: BAND, field: ACCOUNT_FIELD[side]})),
    ...fixed.map(side => ({line: BAND, field: SUB_FIELD[side]})),
    ...draft.lines
      .slice(0, Math.max(linesInUse(draft), from.line) + 1)
      .flatMap((_, line) => fieldsOf(sides).map(field => ({line, field}))),
  ];
  return cells[cells.findIndex(cell => isSameCell(cell, from)) + by];
}

/** Where a problem with this field of this line shows. */
export function cellOf(
  draft: Draft,
  {line = BAND, field}: {line?: number; field: Cell['field']},
): Cell {
  const side = sideOfField(field);
  return {
    line: side && !sidesInLines(draft).includes(side) ? BAND : line,
    field,
  };
}

const missingAccount = (draft: Draft, line: number): LineField | undefined =>
  freeSides(draft.type)
    .map(side => ACCOUNT_FIELD[side])
    .find(field => !draft.lines[line][field]);

export const firstCell = (draft: Draft, line: number): Cell => ({
  line,
  field: missingAccount(draft, line) ?? 'description',
});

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
  if (line === BAND || field === 'amount') {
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
