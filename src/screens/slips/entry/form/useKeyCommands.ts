import {cellBeside} from '@/domain/entry/cells';
import {changeLine, fromAbove} from '@/domain/entry/edits';
import {MAX_LINES} from '@/domain/slips/slip';
import {useKeyCommand} from '@/screens/useKeyCommand';
import type {SlipForm} from './SlipForm';

/** Copies the cell above into the active one, and moves on. */
export function sameAsAbove(form: SlipForm): void {
  const {draft, cell} = form.state;
  const above =
    cell && cell.field !== 'date' && fromAbove(draft, cell.line, cell.field);
  if (above) {
    form.edit(now => changeLine(now, cell.line, above));
    form.update({highlighted: -1});
    form.goOn();
  }
}

/** Arrows move in the list; in the amount column, which has none, they move between lines. */
function arrow(form: SlipForm, by: number): void {
  const {cell} = form.state;
  if (cell?.field !== 'amount') {
    form.moveHighlight(by);
  } else if (cell.line + by >= 0 && cell.line + by < MAX_LINES) {
    form.moveTo({...cell, line: cell.line + by});
  }
}

/** False at either end of the slip, where Tab goes on to the buttons. */
function tab(form: SlipForm, by: -1 | 1): boolean {
  const {draft, cell} = form.state;
  const beside = cell && cellBeside(draft, cell, by);
  if (beside) {
    form.moveTo(beside);
  }
  return !!beside;
}

export function useKeyCommands(
  form: SlipForm,
  save: (then: 'leave' | 'new') => void,
): void {
  // Guided has every key but those that save.
  const onSlip = (act: () => boolean | void) => () =>
    !form.readOnly && !form.state.guiding && act();
  useKeyCommand({
    up: onSlip(() => arrow(form, -1)),
    down: onSlip(() => arrow(form, 1)),
    nextCell: onSlip(() => tab(form, 1)),
    previousCell: onSlip(() => tab(form, -1)),
    sameAsAbove: onSlip(() => sameAsAbove(form)),
    save: () => !form.readOnly && save('leave'),
    saveAndNew: () => !form.readOnly && save('new'),
  });
}
