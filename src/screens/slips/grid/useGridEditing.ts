import {useMemo, useState} from 'react';
import {BACKSPACE} from '@/components/Keypad';
import type {Day} from '@/domain/calendar';
import {
  cellName,
  textIn,
  withText,
  type GridCell,
} from '@/domain/copyGrid/cells';
import type {CopyGrid, GridRow} from '@/domain/copyGrid/grid';
import {afterBackspace, afterKey} from '@/domain/entry/keypad';

export interface ActiveCell extends GridCell {
  /** As typed, which for a date is not what the row keeps. */
  text: string;
  /** Nothing has been typed yet, so a key starts afresh. */
  fresh: boolean;
  /** The row's date when the cell was entered. */
  shownDate: Day;
}

interface Editing {
  grid: CopyGrid;
  active: ActiveCell | null;
}

/** Stable, so that a keystroke redraws its own row alone. */
export interface GridActions {
  moveTo(cell: GridCell | null): void;
  type(cell: GridCell, text: string): void;
  pressKey(key: string): void;
  changeRow(
    row: number,
    part: Partial<Pick<GridRow, 'included' | 'unconfirmed'>>,
  ): void;
  replace(grid: CopyGrid): void;
}

const withRow = (grid: CopyGrid, at: number, row: GridRow): CopyGrid => ({
  ...grid,
  rows: grid.rows.map((each, index) => (index === at ? row : each)),
});

function activeAt({grid, active}: Editing, cell: GridCell): ActiveCell {
  if (active?.row === cell.row && cellName(active) === cellName(cell)) {
    return active;
  }
  const row = grid.rows[cell.row];
  return {
    ...cell,
    text: textIn(row, cell),
    fresh: true,
    shownDate: row.draft.date,
  };
}

function typed(editing: Editing, cell: GridCell, text: string): Editing {
  const {grid} = editing;
  const active = {...activeAt(editing, cell), text, fresh: false};
  const row = withText(grid.rows[cell.row], cell, text, active.shownDate);
  return {active, grid: withRow(grid, cell.row, row)};
}

function textAfterKey({field, text, fresh}: ActiveCell, key: string): string {
  if (field === 'amount') {
    return key === BACKSPACE
      ? afterBackspace(text)
      : afterKey(text, key, fresh);
  }
  return key === BACKSPACE ? text.slice(0, -1) : (fresh ? '' : text) + key;
}

export function useGridEditing(first: CopyGrid): [Editing, GridActions] {
  const [editing, update] = useState<Editing>({grid: first, active: null});
  const actions = useMemo(
    (): GridActions => ({
      moveTo: cell =>
        update(now => ({...now, active: cell && activeAt(now, cell)})),
      type: (cell, text) => update(now => typed(now, cell, text)),
      pressKey: key =>
        update(now =>
          now.active
            ? typed(now, now.active, textAfterKey(now.active, key))
            : now,
        ),
      changeRow: (at, part) =>
        update(({grid, active}) => ({
          grid: withRow(grid, at, {...grid.rows[at], ...part}),
          active: part.included === false && active?.row === at ? null : active,
        })),
      replace: grid => update({grid, active: null}),
    }),
    [],
  );
  return [editing, actions];
}
