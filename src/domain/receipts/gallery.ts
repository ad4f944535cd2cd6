import {
  loadedMonths,
  storedMonths,
  unloaded,
  withSlips,
  type Books,
  type Change,
} from '../books';
import type {Month} from '../calendar';
import {byId, memo, upsert, without} from '../memo';
import {Refusal} from '../problem';
import {nextRevisions} from '../sending/descent';
import type {Draft} from '../slips/draft';
import {lockOf, type Slip} from '../slips/slip';
import type {Receipt, Rotation} from './receipt';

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

/** The first receipt in memory that passes the test. */
export function findFiledBy(
  books: Holdings,
  wanted: (receipt: Receipt) => boolean,
): Filed | undefined {
  let found: Filed | undefined;
  for (const {items} of shelvesOf(books)) {
    found ??= items.find(({receipt}) => wanted(receipt));
  }
  return found;
}

export const findFiled = (books: Holdings, id: string): Filed | undefined =>
  findFiledBy(books, receipt => receipt.id === id);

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
    drafts: books.drafts.map(draft =>
      draft.receiptIds.includes(id)
        ? {
            ...draft,
            receiptIds: draft.receiptIds.filter(other => other !== id),
          }
        : draft,
    ),
  };
}

/** A slip that the firm has, or is about to have, stays exactly as it was sent. */
export function withRotation(
  books: Books,
  id: string,
  rotation: Rotation,
): Change {
  const {receipt, slip} = findFiled(books, id) ?? {};
  if (!receipt || (slip && lockOf(slip))) {
    return {};
  }
  const rotated = {...receipt, rotation};
  if (!slip) {
    return {unlinkedReceipts: upsert(books.unlinkedReceipts, rotated)};
  }
  const receipts = upsert(slip.receipts ?? [], rotated);
  const put = [{...slip, receipts, revisions: nextRevisions(slip)}];
  return {months: withSlips(books, {put})};
}

/** What a form shows. Another slip may have taken a receipt since its draft named it. */
export const shownReceipts = (
  ids: readonly string[],
  own: readonly Receipt[],
  unlinked: readonly Receipt[],
): Receipt[] =>
  ids.flatMap(id => byId(own).get(id) ?? byId(unlinked).get(id) ?? []);
