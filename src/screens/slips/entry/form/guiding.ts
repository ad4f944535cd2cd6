import {changeLine} from '@/domain/entry/edits';
import {isComplete, resultOf} from '@/domain/guided/interview';
import type {SlipForm} from './SlipForm';

export function startGuided(form: SlipForm, line: number): void {
  form.startGuiding(line);
}

/**
 * Before Save. The last answer counts though it is still being typed. Returns
 * the first line whose answers Save would lose, or -1.
 */
export function settleGuided(form: SlipForm): number {
  const {guiding, cell, draft} = form.state;
  const open = guiding && cell && form.interviews.on(draft.lines[cell.line]);
  if (open && isComplete(open)) {
    form.interviews.forget(draft.lines[cell.line]);
    form.edit(now => changeLine(now, cell.line, resultOf(open)));
  }
  return form.state.draft.lines.findIndex(line => form.interviews.on(line));
}
