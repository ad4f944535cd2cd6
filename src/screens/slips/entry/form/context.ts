import {createContext, useContext, useSyncExternalStore} from 'react';
import {memo} from '@/domain/memo';
import {sidesOf, type Draft} from '@/domain/slips/draft';
import type {FormState, SlipForm} from './SlipForm';

export const SlipFormContext = createContext<SlipForm | null>(null);

export const useSlipForm = (): SlipForm =>
  useContext(SlipFormContext) as SlipForm;

/** Redraws only when the selected value is another one, so select what is already there or a plain value. */
export function useFormPart<Part>(select: (state: FormState) => Part): Part {
  const form = useSlipForm();
  return useSyncExternalStore(form.subscribe, () => select(form.state));
}

const figuresOf = memo((draft: Draft) =>
  JSON.stringify([
    draft.type,
    draft.date,
    draft.receiptTotal,
    sidesOf(draft.preset),
    draft.lines.map(line => [sidesOf(line), line.amount, line.taxCategory]),
  ]),
);

/** The draft, for sums and balances: typing a description does not redraw its user. */
export function useFigures(): Draft {
  useFormPart(state => figuresOf(state.draft));
  return useSlipForm().state.draft;
}
