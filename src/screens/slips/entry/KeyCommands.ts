import {cellBeside, type Cell} from '@/domain/entry/cells';
import {MAX_LINES} from '@/domain/slips/slip';
import {parseAmount} from '@/domain/typing/amount';
import {useKeyCommand} from '@/screens/useKeyCommand';
import {useSlipForm} from './form/context';
import {sameAsAbove} from './form/lineActions';
import type {SlipForm} from './form/SlipForm';

/** Just past the last line, where no cell is active. */
const END: Cell = {line: MAX_LINES, field: 'amount'};
const LAST_AMOUNT: Cell = {line: MAX_LINES - 1, field: 'amount'};

/** Arrows move in the list. From an amount they move between lines, once past the offers for an empty or unusable one. */
function arrow(form: SlipForm, by: number): void {
  const {cell, pickItems, highlighted, text} = form.state;
  const {line, field} = cell ?? END;
  const offered = highlighted >= 0 || !parseAmount(text).value;
  const wanted = highlighted + by;
  if (
    field !== 'amount' ||
    (offered && wanted >= -1 && wanted < pickItems.chips.length)
  ) {
    form.moveHighlight(by);
  } else if (line + by >= 0 && line + by < MAX_LINES) {
    form.moveTo({line: line + by, field});
  }
}

/** False at either end of the slip, where Tab goes on to the buttons. */
function tab(form: SlipForm, by: -1 | 1): boolean {
  const {draft, cell} = form.state;
  const beside = cell ? cellBeside(draft, cell, by) : by < 0 && LAST_AMOUNT;
  if (beside) {
    form.moveTo(beside);
  }
  return !!beside;
}

/** A hardware keyboard's keys. A component, so that a dialog opening or closing redraws this and not the slip. */
export function KeyCommands({save}: {save(then: 'leave' | 'new'): void}): null {
  const form = useSlipForm();
  // Guided has every key but those that save.
  const onSlip = (act: () => boolean | void) => () =>
    !form.state.guiding && act();
  useKeyCommand({
    up: onSlip(() => arrow(form, -1)),
    down: onSlip(() => arrow(form, 1)),
    nextCell: onSlip(() => tab(form, 1)),
    previousCell: onSlip(() => tab(form, -1)),
    sameAsAbove: onSlip(() => sameAsAbove(form)),
    save: () => save('leave'),
    saveAndNew: () => save('new'),
  });
  return null;
}
