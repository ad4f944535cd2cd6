import type {Books} from '@/domain/books';
import type {Day} from '@/domain/calendar';
import {textOfCell} from '@/domain/entry/cellText';
import {
  TOTAL_CELL,
  cellOf,
  isAmountField,
  isSameCell,
  type Cell,
} from '@/domain/entry/cells';
import type {Problem} from '@/domain/problem';
import type {Draft} from '@/domain/slips/draft';
import {draftProblems} from '@/domain/slips/draftCheck';
import type {LineField} from '@/domain/slips/rules';
import type {Slip} from '@/domain/slips/slip';
import {parseAmount} from '@/domain/typing/amount';

export type CellProblem = Problem & Cell;

/** What blocks Save, each in the cell where it is drawn, and one to a cell. */
export function cellProblems(
  books: Books,
  draft: Draft,
  saved: Slip | undefined,
  today: Day,
): CellProblem[] {
  const placed: CellProblem[] = draftProblems(books, draft, saved, today).map(
    problem => ({...problem, ...cellOf(draft, problem)}),
  );
  const total = draft.receiptTotal && parseAmount(draft.receiptTotal).problem;
  if (total) {
    placed.push({...total, ...TOTAL_CELL});
  }
  return placed
    .filter(
      (problem, index) =>
        placed.findIndex(other => isSameCell(other, problem)) === index,
    )
    .sort((a, b) => a.line - b.line);
}

interface Progress {
  cell: Cell | null;
  /** Nothing has been typed since entering that cell. */
  fresh: boolean;
  submitted: boolean;
}

/**
 * Until Save has been tried, a cell is not faulted for being empty or
 * half-typed: only for what was left in it. A search never is while it is being typed.
 */
export function shownProblems(
  problems: readonly CellProblem[],
  draft: Draft,
  {cell, fresh, submitted}: Progress,
): CellProblem[] {
  return problems.filter(problem => {
    const {line, field} = problem;
    const active = isSameCell(problem, cell);
    if (problem.code === 'entry.notInChart') {
      return !active || (submitted && fresh);
    }
    if (submitted) {
      return true;
    }
    if (field === 'date' || isAmountField(field)) {
      return !active && (field === 'date' || !!textOfCell(draft, problem));
    }
    return !!(draft.lines[line] ?? draft.lines[0])[field as LineField];
  });
}
