import {changeLine} from '@/domain/entry/edits';
import {choose} from '@/domain/entry/filling';
import {taxAdded} from '@/domain/entry/keypad';
import type {TaxCategory} from '@/domain/tax';
import type {SlipForm} from './SlipForm';

export function setAmount(form: SlipForm, line: number, amount: string): void {
  form.edit(draft => changeLine(draft, line, {amount}));
}

export function addTax(
  form: SlipForm,
  line: number,
  taxCategory: TaxCategory,
): void {
  form.edit(draft => {
    const amount = taxAdded(draft.lines[line].amount, taxCategory);
    const taxed = choose(form.books(), draft.lines[line], {taxCategory});
    return amount ? changeLine(draft, line, {...taxed, amount}) : draft;
  });
}
