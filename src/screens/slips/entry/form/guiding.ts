import {changeLine} from '@/domain/entry/edits';
import type {SlipContext} from '@/domain/guided/booking';
import {isRetyped} from '@/domain/guided/lineAnswers';
import {withTypedAnswerTaken} from '@/domain/guided/lineInterview';
import type {DraftLine} from '@/domain/slips/draft';
import type {SlipForm} from './SlipForm';

export const slipContextOf = (form: SlipForm): SlipContext => ({
  chart: form.books(),
  type: form.state.draft.type,
});

/** Leaves the typing, or the interview, where it is. */
export function setGuidedLine(
  form: SlipForm,
  at: number,
  line: DraftLine,
): void {
  form.editInPlace(draft => changeLine(draft, at, line));
}

/** Back to the line's description. */
export function closeGuided(form: SlipForm): void {
  form.edit(draft => draft);
}

/** On to the cell after the description that Guided has written. */
export function finishGuided(form: SlipForm): void {
  closeGuided(form);
  form.highlight(-1);
  form.goOn();
}

/**
 * Before Save. An answer that is still being typed counts. Returns the first
 * line that was retyped without a word on its answers, or -1.
 */
export function settleGuided(form: SlipForm): number {
  if (form.state.draft.lines.some(line => line.interview)) {
    const slip = slipContextOf(form);
    form.edit(draft => ({
      ...draft,
      lines: draft.lines.map(line => withTypedAnswerTaken(slip, line)),
    }));
  }
  return form.state.draft.lines.findIndex(isRetyped);
}
