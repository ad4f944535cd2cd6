import {emptyLine, newDraft} from '@/domain/slips/draft';
import {account, TODAY} from '~/support/books/seeds';

/** A new form with these cells filled in; `debit` and `credit` are account codes. */
export function form(chart, type, rows, date = TODAY) {
  const draft = newDraft(chart, type, date);
  const lines = rows.map(({debit, credit, ...cells}) => ({
    ...emptyLine(draft.preset),
    ...(debit && {debitAccountId: account(debit)}),
    ...(credit && {creditAccountId: account(credit)}),
    ...cells,
  }));
  return {...draft, lines};
}

export const SUPPLIES = {debit: 728, amount: '3,000'};

export const slipsOn = app => Object.values(app.books().months).flat();
