import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {cellBeside} from '@/domain/entry/cells';
import {changeLine, fromAbove} from '@/domain/entry/edits';
import {MAX_LINES} from '@/domain/slips/slip';
import {onKeyCommand} from '@/services/device/hardwareKeys';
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
  const listening = useIsFocused() && !form.readOnly;
  useEffect(() => {
    const commands = {
      up: () => arrow(form, -1),
      down: () => arrow(form, 1),
      nextCell: () => tab(form, 1),
      previousCell: () => tab(form, -1),
      sameAsAbove: () => sameAsAbove(form),
      save: () => save('leave'),
      saveAndNew: () => save('new'),
    };
    return listening
      ? onKeyCommand(command =>
          // Guided has the other keys.
          form.state.guiding && command !== 'save' && command !== 'saveAndNew'
            ? undefined
            : commands[command](),
        )
      : undefined;
  }, [form, save, listening]);
}
