import {addDays, type Day} from '@/domain/calendar';
import {
  firstUnfinishedCell,
  isAccountField,
  sideOfField,
  type Cell,
} from '@/domain/entry/cells';
import {withPayment, withType} from '@/domain/entry/changingType';
import {withChosenDirection} from '@/domain/entry/passbook';
import {withDate, type Draft} from '@/domain/slips/draft';
import type {Side, SlipType} from '@/domain/slips/slip';
import {tidy} from '@/domain/text';
import type {SlipForm} from './SlipForm';

export function setDate(form: SlipForm, day: Day): void {
  form.edit(draft => withDate(draft, day));
}

export function stepDate(form: SlipForm, days: number): void {
  form.edit(draft => withDate(draft, addDays(draft.date, days)));
}

export function linkReceipts(form: SlipForm, receiptIds: string[]): void {
  form.edit(draft => ({...draft, receiptIds}));
}

/** The columns may be others afterwards, so the work goes on wherever something is missing. */
function rearrange(form: SlipForm, change: (draft: Draft) => Draft): void {
  form.edit(change, null);
  form.moveTo(firstUnfinishedCell(form.state.draft));
}

export function changeType(form: SlipForm, type: SlipType): void {
  rearrange(form, draft => withType(form.books(), draft, type));
}

export function changePayment(
  form: SlipForm,
  accountId: string,
  subId: string | null,
): void {
  rearrange(form, draft => withPayment(form.books(), draft, accountId, subId));
}

/** In (the bank on the debit side) or Out, on a passbook's slip. */
export function chooseDirection(form: SlipForm, bankSide: Side): void {
  rearrange(form, draft => withChosenDirection(draft, bankSide));
}

/** One of the changes that a copy offers, or its Undo. Returns the draft that it makes. */
export function applyCopyOffer(
  form: SlipForm,
  offer: (draft: Draft) => Draft,
): Draft {
  form.edit(offer);
  return form.state.draft;
}

/** Adds to the chart the name that was left in an account or sub-account cell. */
export function addTypedName(form: SlipForm, {line, field}: Cell): void {
  form.moveTo({line, field});
  form.choose({
    kind: isAccountField(field) ? 'newAccount' : 'newSub',
    side: sideOfField(field) as Side,
    text: tidy(form.state.text),
    group: 'add',
  });
}

export function dropReceiptTotal(form: SlipForm): void {
  form.edit(draft => ({...draft, receiptTotal: undefined}));
}

/** Types into a new slip what was typed while the one before it was being stored. */
export function takeKeysFrom(form: SlipForm, {typedAhead}: SlipForm): void {
  typedAhead?.forEach((text, at) => {
    if (at > 0) {
      form.goOn();
    }
    if (text) {
      form.type(text);
    }
  });
}
