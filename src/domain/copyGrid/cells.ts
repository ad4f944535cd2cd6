import type {Day} from '../calendar';
import {followAmount} from '../guided/lineAnswers';
import {withDate} from '../slips/draft';
import {parseDate, typedDay} from '../typing/date';
import type {CopyGrid, GridRow} from './grid';

export interface GridCell {
  row: number;
  /** 0 for the date. */
  line: number;
  field: 'date' | 'description' | 'amount';
}

type RowCell = Omit<GridCell, 'row'>;

export const cellName = ({field, line}: RowCell): string => `${field} ${line}`;

export const textIn = ({draft}: GridRow, {field, line}: RowCell): string =>
  field === 'date'
    ? (draft.typedDate ?? typedDay(draft.date))
    : draft.lines[line][field];

/** `shown` is the row's date before the typing began, which supplies what a date leaves out. */
export function withText(
  row: GridRow,
  cell: RowCell,
  text: string,
  shown: Day = row.draft.date,
): GridRow {
  const {draft} = row;
  const typed = [...new Set([...row.typed, cellName(cell)])];
  if (cell.field === 'date') {
    const date = parseDate(text, shown).value;
    return {
      ...row,
      typed,
      draft: date
        ? withDate(draft, date)
        : {...draft, date: shown, typedDate: text},
    };
  }
  const lines = draft.lines.map((line, at) => {
    if (at !== cell.line) {
      return line;
    }
    return cell.field === 'amount'
      ? followAmount({...line, amount: text, addedTax: undefined})
      : {...line, description: text};
  });
  return {
    ...row,
    typed,
    draft: {...draft, lines},
    unconfirmed: row.unconfirmed && cell.field !== 'amount',
  };
}

const cellsOf = ({draft}: GridRow): RowCell[] => [
  {field: 'date', line: 0},
  ...draft.lines.flatMap((_, line): RowCell[] => [
    {field: 'description', line},
    {field: 'amount', line},
  ]),
];

/** `fresh`, with what the user typed into `old`. A typed date keeps its day and follows to the new month. */
export function withTypedOf(old: GridRow, fresh: GridRow): GridRow {
  const sameMonth = old.draft.date.slice(0, 7) === fresh.draft.date.slice(0, 7);
  const date = sameMonth
    ? textIn(old, {field: 'date', line: 0})
    : old.draft.date.slice(8);
  return cellsOf(old)
    .filter(cell => old.typed.includes(cellName(cell)))
    .reduce(
      (row, cell) =>
        withText(row, cell, cell.field === 'date' ? date : textIn(old, cell)),
      fresh,
    );
}

/** The cell above or below in the same column, among the rows that are `open`. */
export function cellInColumn(
  {rows}: CopyGrid,
  from: GridCell,
  by: 1 | -1,
  open: (row: number) => boolean,
): GridCell | undefined {
  const linesIn = (row: number) =>
    from.field === 'date' ? 1 : rows[row].draft.lines.length;
  if (from.line + by >= 0 && from.line + by < linesIn(from.row)) {
    return {...from, line: from.line + by};
  }
  for (let row = from.row + by; rows[row]; row += by) {
    if (open(row)) {
      return {...from, row, line: by > 0 ? 0 : linesIn(row) - 1};
    }
  }
}

export const isEdited = ({rows}: CopyGrid): boolean =>
  rows.some(row => row.typed.length > 0 || row.included !== null);
