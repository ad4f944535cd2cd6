import {findSlip, withSlips, type Books, type Change} from '../books';
import type {Day} from '../calendar';
import {answersOn} from '../guided/lineAnswers';
import {byId, upsert, without} from '../memo';
import {Refusal, refuse} from '../problem';
import type {Receipt} from '../receipts/receipt';
import {tidy} from '../text';
import {parseAmount} from '../typing/amount';
import {filledLines, sidesOf, type Draft} from './draft';
import {draftProblems, taxCategoryOf} from './draftCheck';
import {countersAfter, numberFor} from './numbering';
import {
  MAX_LINES,
  MAX_RECEIPTS,
  lockOf,
  type Slip,
  type SlipLine,
} from './slip';

/** The saved slip that a draft edits, if it edits one. */
export const savedSlipOf = (books: Books, draft: Draft): Slip | undefined =>
  findSlip(books, {id: draft.id, date: draft.savedDate ?? draft.date});

function refuseIfLocked(slip: Slip | undefined): void {
  const lock = slip && lockOf(slip);
  if (lock) {
    throw new Refusal(`slip.${lock}`);
  }
}

/** Takes the wanted receipts for a slip, and leaves the rest of its own unlinked. */
function moveReceipts(
  books: Books,
  own: readonly Receipt[],
  wanted: readonly string[],
) {
  if (own.length === 0 && wanted.length === 0) {
    return {receipts: undefined, unlinkedReceipts: books.unlinkedReceipts};
  }
  const free = [...books.unlinkedReceipts, ...own];
  const receipts = free
    .filter(receipt => wanted.includes(receipt.id))
    .sort((a, b) => wanted.indexOf(a.id) - wanted.indexOf(b.id));
  return {
    receipts: receipts.length ? receipts : undefined,
    unlinkedReceipts: free.filter(receipt => !wanted.includes(receipt.id)),
  };
}

/** The one way into the books: checks a draft, numbers it and files it. */
export function post(
  books: Books,
  draft: Draft,
  clock: {today: Day; now: string},
): Change {
  const saved = savedSlipOf(books, draft);
  refuseIfLocked(saved);
  const checked = {...draft, savedDate: saved?.date};
  refuse(draftProblems(books, checked, saved, clock.today)[0]);
  const lines = filledLines(draft).map(
    (line, index) =>
      ({
        id: line.id,
        lineNo: index + 1,
        ...sidesOf(line),
        amount: parseAmount(line.amount).value,
        taxCategory: taxCategoryOf(books, line),
        description: tidy(line.description),
        guided: answersOn(line),
        noInvoice: line.noInvoice || undefined,
      }) as SlipLine,
  );
  if (lines.length > MAX_LINES) {
    throw new Refusal('slip.tooManyLines', {limit: MAX_LINES});
  }
  if (draft.receiptIds.length > MAX_RECEIPTS) {
    throw new Refusal('slip.tooManyReceipts', {limit: MAX_RECEIPTS});
  }
  const {receipts, unlinkedReceipts} = moveReceipts(
    books,
    saved?.receipts ?? [],
    draft.receiptIds,
  );
  const slip: Slip = {
    id: draft.id,
    type: draft.type,
    number: numberFor(books, draft.type, draft.date, saved),
    date: draft.date,
    status: 'saved',
    copiedFromId: saved?.copiedFromId ?? draft.copiedFrom?.id,
    updatedAt: clock.now,
    lines,
    receipts,
  };
  return {
    ...discardDraft(books, draft.id),
    months: withSlips(books, {remove: saved ? [saved] : [], put: [slip]}),
    counters: countersAfter(books, [slip]),
    unlinkedReceipts,
  };
}

export const keepDraft = (books: Books, draft: Draft): Change => ({
  drafts: upsert(books.drafts, {...draft, lines: filledLines(draft)}),
});

export const discardDraft = (books: Books, id: string): Change =>
  byId(books.drafts).has(id) ? {drafts: without(books.drafts, id)} : {};

/** What a deletion took away, kept so that it can be undone. */
export interface Deleted {
  slip?: Slip;
  draft?: Draft;
}

/** Its receipts stay, unlinked. */
export function remove(books: Books, {slip, draft}: Deleted): Change {
  refuseIfLocked(slip);
  return {
    ...(draft && discardDraft(books, draft.id)),
    ...(slip && {
      months: withSlips(books, {remove: [slip]}),
      unlinkedReceipts: moveReceipts(books, slip.receipts ?? [], [])
        .unlinkedReceipts,
    }),
  };
}

/** The slip comes back with its own number, and the receipts that are still free. */
export function undoRemoval(books: Books, {slip, draft}: Deleted): Change {
  const change = draft ? keepDraft(books, draft) : {};
  if (!slip || findSlip(books, slip)) {
    return change;
  }
  const wanted = slip.receipts?.map(receipt => receipt.id) ?? [];
  const {receipts, unlinkedReceipts} = moveReceipts(books, [], wanted);
  return {
    ...change,
    months: withSlips(books, {put: [{...slip, receipts}]}),
    unlinkedReceipts,
  };
}
