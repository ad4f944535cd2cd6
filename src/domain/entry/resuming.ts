import type {Chart} from '../chart/account';
import {
  draftOf,
  filledLines,
  isEmptyLine,
  type Cursor,
  type Draft,
} from '../slips/draft';
import {MAX_LINES, type Slip} from '../slips/slip';
import {BAND, DATE_CELL, firstCell, type Cell} from './cells';

/** The draft as it is stored: without its empty lines, and with the place where work stopped. */
export function draftToKeep(
  draft: Draft,
  cell: Cell | null,
  guiding: boolean,
): Draft {
  const lines = filledLines(draft);
  if (!cell) {
    return {...draft, lines, cursor: undefined};
  }
  const line = draft.lines[cell.line];
  let at = BAND;
  if (line) {
    at = isEmptyLine(line, draft.preset) ? lines.length : lines.indexOf(line);
  }
  const cursor = {line: at, field: cell.field, guiding: guiding || undefined};
  return {...draft, lines, cursor};
}

/** Where the form opens. What differs on a copy is nearly always the amount. */
export function openingCell(draft: Draft, cursor: Cursor | undefined): Cell {
  if (cursor && cursor.line < MAX_LINES) {
    return {line: cursor.line, field: cursor.field};
  }
  if (draft.typedDate !== undefined) {
    return DATE_CELL;
  }
  return filledLines(draft).length
    ? {line: 0, field: 'amount'}
    : firstCell(draft, 0);
}

const withSortedKeys = (_key: string, value: unknown): unknown =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)),
      )
    : value;

/** Equal for two drafts that hold the same work. Choosing again what a cell holds already is none. */
export const draftFingerprint = (draft: Draft): string =>
  JSON.stringify(
    {
      ...draft,
      cursor: undefined,
      preset: draft.preset.typed,
      lines: filledLines(draft).map(line => ({...line, filledBy: undefined})),
    },
    withSortedKeys,
  );

/** Whether leaving this draft behind would lose something. */
export function holdsWork(
  chart: Chart,
  draft: Draft,
  saved: Slip | undefined,
): boolean {
  if (saved) {
    return draftFingerprint(draft) !== draftFingerprint(draftOf(chart, saved));
  }
  // A copied cash sale with its amount cleared is blank, and still waits to be entered.
  return (
    !!(draft.copiedFrom || draft.receiptTotal || draft.preset.typed) ||
    filledLines(draft).length + draft.receiptIds.length > 0
  );
}
