import type {Chart} from '../chart/account';
import {newId} from '../id';
import {
  emptyLine,
  filledLines,
  isEmptyLine,
  type Draft,
  type DraftLine,
} from '../slips/draft';
import type {LineField} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  MAX_LINES,
  SIDES,
  SUB_FIELD,
  type Side,
} from '../slips/slip';
import {
  accountIdOf,
  broughtBy,
  mainAccountId,
  textOf,
  type Wording,
} from '../suggestions/descriptions';
import {BAND, sideOfField} from './cells';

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

/** In the band it is the whole slip's side that changes. */
export function setPosting(
  draft: Draft,
  at: number,
  side: Side,
  accountId: string | null,
  subId: string | null,
): Draft {
  const fields = {[ACCOUNT_FIELD[side]]: accountId, [SUB_FIELD[side]]: subId};
  return at === BAND
    ? {
        ...draft,
        preset: {...draft.preset, ...fields},
        lines: draft.lines.map(line => ({...line, ...fields})),
      }
    : changeLine(draft, at, fields);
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

export const duplicateLine = (draft: Draft, at: number): Draft =>
  insertLine(draft, at + 1, {...draft.lines[at], id: newId()});

export function moveLine(draft: Draft, from: number, to: number): Draft {
  const lines = draft.lines.slice();
  lines.splice(to, 0, ...lines.splice(from, 1));
  return {...draft, lines};
}

/** What "same as above" copies into a cell, from the nearest line that is filled in. */
export function fromAbove(
  draft: Draft,
  at: number,
  field: LineField,
): Partial<DraftLine> | undefined {
  const above = draft.lines
    .slice(0, Math.max(at, 0))
    .filter(line => !isEmptyLine(line, draft.preset))
    .at(-1);
  const side = sideOfField(field);
  const fields: (keyof DraftLine)[] = side
    ? [ACCOUNT_FIELD[side], SUB_FIELD[side]]
    : field === 'description'
      ? [field, 'guided']
      : [field];
  return above && Object.fromEntries(fields.map(name => [name, above[name]]));
}

/**
 * Writes the wording, and fills what the user has not chosen. `usual` says that
 * the accounts which the line started with are only defaults, such as cash on a sale.
 */
export function withWording(
  chart: Chart,
  draft: Draft,
  at: number,
  wording: Wording,
  usual: boolean,
): Draft {
  const line = {...draft.lines[at], description: textOf(wording)};
  const brought = broughtBy(chart, draft.type, wording);
  for (const side of SIDES) {
    const [account, sub] = [ACCOUNT_FIELD[side], SUB_FIELD[side]];
    if (
      brought[account] &&
      (!line[account] || (usual && line[account] === draft.preset[account]))
    ) {
      line[account] = brought[account];
    }
    if (brought[account] === line[account]) {
      line[sub] ??= brought[sub] ?? null;
    }
  }
  // Another account's tax category would be a wrong one.
  if (
    wording.line &&
    accountIdOf(chart, wording) === mainAccountId(chart, draft.type, line)
  ) {
    line.taxCategory ??= wording.line.taxCategory;
  }
  return changeLine(draft, at, line);
}
