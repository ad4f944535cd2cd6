import type {Chart} from '../chart/account';
import {rebook} from '../guided/booking';
import {answersToDraft} from '../guided/lineAnswers';
import {describingAnswers} from '../guided/rewording';
import {newId} from '../id';
import {
  emptyLine,
  filledLines,
  isEmptyLine,
  type Draft,
  type DraftLine,
  type Preset,
} from '../slips/draft';
import {taxCategoryOf} from '../slips/lineTax';
import type {LineField} from '../slips/rules';
import {MAX_LINES} from '../slips/slip';
import {BAND, sideOfField} from './cells';
import {cellsOfSide, choose} from './filling';

/** On screen a slip always has its seven ruled lines. */
export const withLines = (
  draft: Draft,
  lines: readonly DraftLine[],
): Draft => ({
  ...draft,
  lines: Array.from(
    {length: MAX_LINES},
    (_, at) => lines[at] ?? emptyLine(draft.preset),
  ),
});

export const changeLine = (
  draft: Draft,
  at: number,
  fields: Partial<DraftLine>,
): Draft => ({
  ...draft,
  lines: draft.lines.map((line, index) =>
    index === at ? {...line, ...fields} : line,
  ),
});

/** Changes one line. In the band it is every line that changes, and what new lines start with. */
export function changeSides(
  draft: Draft,
  at: number,
  change: <Line extends Preset>(line: Line) => Line,
): Draft {
  return at === BAND
    ? {...draft, preset: change(draft.preset), lines: draft.lines.map(change)}
    : changeLine(draft, at, change(draft.lines[at]));
}

export const freeLineCount = (draft: Draft): number =>
  MAX_LINES - filledLines(draft).length;

export const addLines = (draft: Draft, lines: readonly DraftLine[]): Draft =>
  withLines(draft, [...filledLines(draft), ...lines]);

export const removeLine = (draft: Draft, at: number): Draft =>
  withLines(
    draft,
    draft.lines.filter((_, index) => index !== at),
  );

/** Puts a line in at `at`, in place of the last empty line. A full slip stays as it is. */
export function insertLine(draft: Draft, at: number, line: DraftLine): Draft {
  const spare = draft.lines
    .map(each => isEmptyLine(each, draft.preset))
    .lastIndexOf(true);
  if (spare < 0) {
    return draft;
  }
  const lines = draft.lines.filter((_, index) => index !== spare);
  lines.splice(spare < at ? at - 1 : at, 0, line);
  return {...draft, lines};
}

export interface ClearedLine {
  at: number;
  line: DraftLine;
}

/** Puts cleared lines back where they were, the last one first. One that is there already is not doubled. */
export const withLinesRestored = (
  draft: Draft,
  cleared: readonly ClearedLine[],
): Draft =>
  cleared.reduceRight(
    (restored, {at, line}) =>
      restored.lines.some(({id}) => id === line.id)
        ? restored
        : insertLine(restored, at, line),
    withLines(draft, draft.lines),
  );

export const duplicateLine = (draft: Draft, at: number): Draft =>
  insertLine(draft, at + 1, {...draft.lines[at], id: newId()});

export function moveLine(draft: Draft, from: number, to: number): Draft {
  const lines = draft.lines.slice();
  lines.splice(to, 0, ...lines.splice(from, 1));
  return {...draft, lines};
}

/** The nearest line above that is written on. */
export const lineAbove = (draft: Draft, at: number): DraftLine | undefined =>
  draft.lines
    .slice(0, Math.max(at, 0))
    .filter(line => !isEmptyLine(line, draft.preset))
    .at(-1);

/** "Same as above" in one cell, which is the user's choice like any other. */
export function withCellFromAbove(
  chart: Chart,
  draft: Draft,
  at: number,
  field: LineField,
): Draft {
  const above = lineAbove(draft, at);
  const side = sideOfField(field);
  if (!above) {
    return draft;
  }
  if (field === 'description') {
    const line = draft.lines[at];
    const slip = {chart, type: draft.type};
    const booked = rebook(slip, line, describingAnswers(line), above.guided);
    return changeLine(draft, at, {
      ...booked,
      ...answersToDraft(above),
      beforeAnswers: booked.beforeAnswers,
      description: above.description,
    });
  }
  if (field === 'amount') {
    return changeLine(draft, at, {amount: above.amount});
  }
  const cells = side
    ? cellsOfSide(above, side)
    : {taxCategory: taxCategoryOf(chart, above)};
  return changeSides(draft, at, line => choose(chart, line, cells));
}
