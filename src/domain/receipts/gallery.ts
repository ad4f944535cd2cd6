import {
  loadedMonths,
  storedMonths,
  unloaded,
  type Books,
  type Change,
} from '../books';
import type {Month} from '../calendar';
import {byId, memo, without} from '../memo';
import {Refusal} from '../problem';
import type {Draft} from '../slips/draft';
import type {Slip} from '../slips/slip';
import type {Receipt} from './receipt';

/** A receipt with what holds it. A draft only names it, so it is unlinked until Save. */
export interface Filed {
  receipt: Receipt;
  slip?: Slip;
  draft?: Draft;
}

export interface Shelf {
  /** The month of the slips; null for the unlinked receipts. */
  month: Month | null;
  items: readonly Filed[];
}

type Holdings = Pick<Books, 'unlinkedReceipts' | 'drafts' | 'months'>;

export const stateOf = ({slip, draft}: Filed) =>
  slip ? 'linked' : draft ? 'draft' : 'unlinked';

const linkedIn = memo((slips: readonly Slip[]): readonly Filed[] =>
  slips
    .filter(slip => slip.receipts)
    .reverse()
    .flatMap(slip => slip.receipts!.map(receipt => ({receipt, slip}))),
);

/** The latest to be added or unlinked comes first. */
export function unlinkedIn({
  unlinkedReceipts,
  drafts,
}: Omit<Holdings, 'months'>): Filed[] {
  const naming = new Map(
    drafts.flatMap(draft => draft.receiptIds.map(id => [id, draft] as const)),
  );
  return unlinkedReceipts
    .map(receipt => ({receipt, draft: naming.get(receipt.id)}))
    .reverse();
}

/** Every receipt in memory: the unlinked ones, which wait for a slip, then newest month first. */
export const shelvesOf = (books: Holdings): Shelf[] =>
  [
    {month: null, items: unlinkedIn(books)},
    ...loadedMonths(books)
      .map(month => ({month, items: linkedIn(books.months[month])}))
      .reverse(),
  ].filter(shelf => shelf.items.length > 0);

export function findFiled(books: Holdings, id: string): Filed | undefined {
  let found: Filed | undefined;
  for (const {items} of shelvesOf(books)) {
    found ??= items.find(({receipt}) => receipt.id === id);
  }
  return found;
}

/** The next year's worth of months that are still on disk. */
export const earlierMonths = (
  books: Pick<Books, 'months' | 'summaries'>,
): Month[] => unloaded(books, storedMonths(books)).slice(-12).reverse();

export const withReceipt = (books: Books, receipt: Receipt): Change => ({
  unlinkedReceipts: [...without(books.unlinkedReceipts, receipt.id), receipt],
});

/** Only an unlinked receipt can go. Drafts that name it forget it. */
export function withoutReceipt(books: Books, id: string): Change {
  if (!byId(books.unlinkedReceipts).has(id)) {
    throw new Refusal(
      findFiled(books, id) ? 'receipts.linked' : 'receipts.gone',
    );
  }
  return {
    unlinkedReceipts: without(books.unlinkedReceipts, id),
    drafts: books.drafts.map(draft => ({
      ...draft,
      receiptIds: draft.receiptIds.filter(other => other !== id),
    })),
  };
}

/** What a form shows. Another slip may have taken a receipt since its draft named it. */
export const shownReceipts = (
  ids: readonly string[],
  own: readonly Receipt[],
  unlinked: readonly Receipt[],
): Receipt[] =>
  ids.flatMap(id => byId(own).get(id) ?? byId(unlinked).get(id) ?? []);
