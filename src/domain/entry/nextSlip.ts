import type {Books} from '../books';
import {chosenSides, newDraft, type Draft} from '../slips/draft';
import {withBankOn} from './passbook';

/** The unlinked receipts that no draft has taken, in the order in which they were added. */
export function receiptsWaiting(
  books: Pick<Books, 'unlinkedReceipts' | 'drafts'>,
): string[] {
  const taken = new Set(books.drafts.flatMap(draft => draft.receiptIds));
  return books.unlinkedReceipts.map(({id}) => id).filter(id => !taken.has(id));
}

/** What "Save and new" opens: the same type and date, and the accounts and direction that the user chose for the whole slip. */
export function draftAfter(books: Books, saved: Draft): Draft {
  const {type, date, preset, passbook, fromReceipt} = saved;
  const receiptIds = fromReceipt ? receiptsWaiting(books).slice(0, 1) : [];
  const next = {
    ...newDraft(books, type, date, chosenSides(preset)),
    passbook: passbook && {bankSide: passbook.bankSide},
    receiptIds,
  };
  return passbook && !passbook.sideChosen
    ? withBankOn(next, 'credit', false)
    : next;
}
