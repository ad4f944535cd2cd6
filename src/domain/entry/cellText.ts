import type {Day} from '../calendar';
import type {Draft} from '../slips/draft';
import {parseDate, typedDay} from '../typing/date';
import {BAND, isAmountField, isSideField, type Cell} from './cells';
import {changeLine} from './edits';
import {withTypedName} from './filling';
import {settledAmount} from './keypad';

/** What the text input holds in this cell. An account that has been picked is not text. */
export function textOfCell(draft: Draft, {line, field}: Cell): string {
  if (isSideField(field)) {
    return (draft.lines[line] ?? draft.preset).typed?.[field] ?? '';
  }
  switch (field) {
    case 'date':
      return draft.typedDate ?? typedDay(draft.date);
    case 'receiptTotal':
      return draft.receiptTotal ?? '';
    case 'taxCategory':
      return '';
    default:
      return draft.lines[line][field];
  }
}

/** A date is read against the one that the slip showed before the typing began, since each keystroke changes the slip's. */
export function withTypedDate(draft: Draft, text: string, shown: Day): Draft {
  const date = parseDate(text, shown).value;
  return {...draft, date: date ?? shown, typedDate: date ? undefined : text};
}

/** Whatever is typed is in the draft at once, so that nothing which ends the form can lose it. */
export function withCellText(
  draft: Draft,
  {line, field}: Cell,
  text: string,
): Draft {
  if (isSideField(field)) {
    const name = text.trim() ? text : '';
    return line === BAND
      ? {...draft, preset: withTypedName(draft.preset, field, name)}
      : changeLine(draft, line, withTypedName(draft.lines[line], field, name));
  }
  if (field === 'receiptTotal') {
    return {...draft, receiptTotal: text.trim() ? text : undefined};
  }
  return field === 'amount' || field === 'description'
    ? changeLine(draft, line, {[field]: text})
    : draft;
}

/** On leaving an amount, its arithmetic is worked out. */
export function withCellSettled(draft: Draft, cell: Cell): Draft {
  const typed = textOfCell(draft, cell);
  const settled = isAmountField(cell.field) ? settledAmount(typed) : typed;
  return settled === typed ? draft : withCellText(draft, cell, settled);
}
