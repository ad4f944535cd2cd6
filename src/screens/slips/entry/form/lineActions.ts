import {firstCell} from '@/domain/entry/cells';
import * as edits from '@/domain/entry/edits';
import {choose} from '@/domain/entry/filling';
import {
  emptyLine,
  filledLines,
  withInferredTaxOrigin,
  type DraftLine,
} from '@/domain/slips/draft';
import type {LineField} from '@/domain/slips/rules';
import {MAX_LINES} from '@/domain/slips/slip';
import type {TaxCategory} from '@/domain/tax';
import type {SlipForm} from './SlipForm';

export function chooseTax(
  form: SlipForm,
  line: number,
  taxCategory: TaxCategory,
): void {
  form.editInPlace(draft =>
    edits.changeSides(draft, line, each =>
      choose(form.books(), each, {taxCategory}),
    ),
  );
}

export function markNoInvoice(
  form: SlipForm,
  line: number,
  noInvoice: boolean,
): void {
  form.editInPlace(draft =>
    edits.changeSides(draft, line, each =>
      choose(form.books(), each, {noInvoice}),
    ),
  );
}

/** Copies the cell above into the active one, and moves on. */
export function sameAsAbove(form: SlipForm): void {
  const {draft, cell} = form.state;
  if (cell && edits.lineAbove(draft, cell.line)) {
    const field = cell.field as LineField;
    form.edit(now =>
      edits.withCellFromAbove(form.books(), now, cell.line, field),
    );
    form.highlight(-1);
    form.goOn();
  }
}

export function duplicateLine(form: SlipForm, line: number): void {
  form.edit(draft => edits.duplicateLine(draft, line), {
    line: Math.min(line + 1, MAX_LINES - 1),
    field: 'amount',
  });
}

export function insertLineAbove(form: SlipForm, line: number): void {
  form.edit(draft => edits.insertLine(draft, line, emptyLine(draft.preset)));
  form.moveTo(firstCell(form.state.draft, line));
}

export function moveLine(form: SlipForm, from: number, to: number): void {
  form.edit(draft => edits.moveLine(draft, from, to), {
    line: to,
    field: 'amount',
  });
}

/** Returns what `restoreLines` needs to take it back. */
export function clearLine(form: SlipForm, at: number): edits.ClearedLine {
  let line = form.state.draft.lines[at];
  form.edit(draft => {
    line = draft.lines[at];
    return edits.removeLine(draft, at);
  }, null);
  form.moveTo(firstCell(form.state.draft, at));
  return {at, line};
}

export function restoreLines(
  form: SlipForm,
  cleared: readonly edits.ClearedLine[],
): void {
  form.edit(draft => edits.withLinesRestored(draft, cleared), {
    line: cleared[0].at,
    field: 'amount',
  });
}

/** Works out a half-typed cell, which may take a line, before the free lines are counted. */
export function finishTyping(form: SlipForm): void {
  form.edit(draft => draft);
}

export function addPastLines(
  form: SlipForm,
  lines: readonly DraftLine[],
): void {
  const added = lines.map(line => withInferredTaxOrigin(form.books(), line));
  form.edit(draft => edits.addLines(draft, added), {
    line: filledLines(form.state.draft).length,
    field: 'amount',
  });
}
