import {
  amountItem,
  restFor,
  withAmountItem,
  type AmountItem,
} from '@/domain/entry/amounts';
import {TOTAL_CELL} from '@/domain/entry/cells';
import {afterBackspace, afterKey} from '@/domain/entry/keypad';
import type {TaxCategory} from '@/domain/tax';
import type {SlipForm} from './SlipForm';

export function typeKey(form: SlipForm, key: string): void {
  form.write(afterKey(form.state.text, key, form.state.fresh));
}

export function deleteBackwards(form: SlipForm): void {
  form.write(afterBackspace(form.state.text));
}

export function addTax(form: SlipForm, category: TaxCategory): void {
  form.choose(amountItem({action: 'addTax', category}));
}

/** Without a receipt's total it goes to ask for one. False when the other lines leave nothing. */
export function takeRest(form: SlipForm, line: number): boolean {
  const {draft} = form.state;
  const amount = restFor(draft, line);
  if (amount) {
    form.choose(amountItem({action: 'rest', amount}));
  } else if (!draft.receiptTotal) {
    form.moveTo(TOTAL_CELL);
  }
  return !!amount || !draft.receiptTotal;
}

/** For a line other than the active one, which stays active. */
export function correctAmount(
  form: SlipForm,
  line: number,
  item: AmountItem,
): void {
  form.edit(draft => withAmountItem(draft, line, item));
}
