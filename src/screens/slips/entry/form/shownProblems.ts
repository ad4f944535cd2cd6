import {cellOf, isSameCell, type Cell} from '@/domain/entry/cells';
import type {Problem} from '@/domain/problem';
import type {Draft} from '@/domain/slips/draft';
import type {SlipProblem} from '@/domain/slips/rules';

export type CellProblem = Problem & Cell;

/**
 * Until Save has been tried, a cell is not faulted for being empty or
 * half-typed: only for what was left in it.
 */
export function shownProblems(
  problems: readonly SlipProblem[],
  draft: Draft,
  active: Cell | null,
  tried: boolean,
): CellProblem[] {
  const placed = problems.map(problem => ({
    ...problem,
    ...cellOf(draft, problem),
  }));
  return placed.filter((problem, index) => {
    if (placed.findIndex(other => isSameCell(other, problem)) < index) {
      return false;
    }
    const {line, field} = problem;
    const typing =
      isSameCell(problem, active) && (field === 'amount' || field === 'date');
    const filled =
      field === 'date' || !!(draft.lines[line] ?? draft.lines[0])[field];
    return tried || (filled && !typing);
  });
}
