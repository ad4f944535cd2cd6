import {findSlip, withSlips, type Books, type Change} from '../books';
import type {Day} from '../calendar';
import type {EveryField} from '../everyField';
import {answersToSave, rememberNone} from '../guided/lineAnswers';
import {byId, upsert, without} from '../memo';
import {Refusal, problem, refuse, type Problem} from '../problem';
import {moveReceipts, receiptIdsOf} from '../receipts/linking';
import {nextRevisions, withDeletion} from '../sending/descent';
import {parseAmount} from '../typing/amount';
import {filledLines, passbookToSave, type Draft, type DraftLine} from './draft';
import {draftProblems} from './draftCheck';
import {hasNoInvoice, taxCategoryOf} from './lineTax';
import {countersAfter, numberFor} from './numbering';
import {savedOrigins} from './origins';
import {refuseSecondReversal} from './reversal';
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

function lockProblem(slip: Slip | undefined): Problem | undefined {
  const lock = slip && lockOf(slip);
  return lock ? problem(`slip.${lock}`) : undefined;
}

export interface Clock {
  today: Day;
  now: string;
}

function postedLine(
  books: Books,
  line: DraftLine,
  index: number,
): EveryField<SlipLine> {
  const {debitAccountId, creditAccountId} = line;
  if (!debitAccountId || !creditAccountId) {
    throw new Refusal('slip.accountMissing');
  }
  const amount = parseAmount(line.amount);
  if (amount.problem) {
    throw new Refusal(amount.problem.code, amount.problem.values);
  }
  return {
    id: line.id,
    lineNo: index + 1,
    debitAccountId,
    debitSubId: line.debitSubId,
    creditAccountId,
    creditSubId: line.creditSubId,
    amount: amount.value,
    taxCategory: taxCategoryOf(books, line),
    ...answersToSave(books, line),
    noInvoice: hasNoInvoice(books, line) || undefined,
    filledBy: savedOrigins(line),
  };
}

/** The first reason why a draft cannot be saved. */
export function postingProblem(
  books: Books,
  draft: Draft,
  today: Day,
): Problem | undefined {
  const saved = savedSlipOf(books, draft);
  const checked = {...draft, savedDate: saved?.date};
  const found =
    lockProblem(saved) ?? draftProblems(books, checked, saved, today)[0];
  if (found) {
    return found;
  }
  if (filledLines(draft).length > MAX_LINES) {
    return problem('slip.tooManyLines', {limit: MAX_LINES});
  }
  return draft.receiptIds.length > MAX_RECEIPTS
    ? problem('slip.tooManyReceipts', {limit: MAX_RECEIPTS})
    : undefined;
}

/** What a posting did, kept so that it can be undone. */
export interface Posted {
  /** In the order of their drafts. */
  slips: Slip[];
  /** The earlier versions of those that were already in the books. */
  replaced: Slip[];
  /** The stored drafts that it used up. */
  drafts: Draft[];
}

/**
 * The one way into the books: checks every draft, numbers them in the order
 * given and files them. If one is refused, all are.
 */
export function postAll(
  books: Books,
  drafts: readonly Draft[],
  clock: Clock,
): {change: Change; posted: Posted} {
  const ids = new Set(drafts.map(draft => draft.id));
  if (ids.size < drafts.length) {
    throw new Refusal('slip.repeated');
  }
  const replaced: Slip[] = [];
  let {counters, unlinkedReceipts} = books;
  const slips = drafts.map((draft): Slip => {
    refuse(postingProblem(books, draft, clock.today));
    const saved = savedSlipOf(books, draft);
    if (saved) {
      replaced.push(saved);
    } else {
      refuseSecondReversal(books, draft);
    }
    const numbering = {business: books.business, counters};
    const moved = moveReceipts(
      unlinkedReceipts,
      saved?.receipts,
      draft.receiptIds,
    );
    const slip: EveryField<Slip> = {
      id: draft.id,
      type: draft.type,
      number: numberFor(numbering, draft.type, draft.date, saved),
      date: draft.date,
      status: 'saved',
      copiedFromId: saved?.copiedFromId ?? draft.copiedFrom?.id,
      updatedAt: clock.now,
      revisions: nextRevisions(saved),
      lines: filledLines(draft).map((line, at) => postedLine(books, line, at)),
      receipts: moved.receipts,
      batchId: undefined,
      returnNote: undefined,
      slipNote: undefined,
      settles: saved?.settles ?? draft.settles,
      passbook: passbookToSave(draft),
      old: undefined,
    };
    counters = countersAfter(numbering, [slip]);
    unlinkedReceipts = moved.unlinkedReceipts;
    return slip;
  });
  const used = books.drafts.filter(draft => ids.has(draft.id));
  return {
    change: {
      ...(used.length > 0 && {
        drafts: books.drafts.filter(draft => !ids.has(draft.id)),
      }),
      ...rememberNone(books, drafts.flatMap(filledLines)),
      months: withSlips(books, {remove: replaced, put: slips}),
      counters,
      unlinkedReceipts,
    },
    posted: {slips, replaced, drafts: used},
  };
}

/**
 * Puts back what a posting replaced, unless one of its slips has since been
 * changed or queued. Its numbers stay used, as a deleted slip's does.
 */
export function undoPosting(books: Books, posted: Posted): Change {
  const standing = posted.slips.flatMap(slip => {
    const now = findSlip(books, slip);
    refuse(lockProblem(now));
    if (now && now.lines !== slip.lines) {
      throw new Refusal('slip.changedSince');
    }
    return now ?? [];
  });
  const ids = new Set(standing.map(slip => slip.id));
  const freed = standing.flatMap(slip => slip.receipts ?? []);
  let {unlinkedReceipts} = moveReceipts(books.unlinkedReceipts, freed, []);
  const put = posted.replaced
    .filter(slip => ids.has(slip.id))
    .map(slip => {
      const moved = moveReceipts(unlinkedReceipts, [], receiptIdsOf(slip));
      unlinkedReceipts = moved.unlinkedReceipts;
      return {...slip, receipts: moved.receipts};
    });
  return {
    drafts: [
      ...books.drafts.filter(draft => !ids.has(draft.id)),
      ...posted.drafts.filter(draft => ids.has(draft.id)),
    ],
    months: withSlips(books, {remove: standing, put}),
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
  refuse(lockProblem(slip));
  return {
    ...(draft && discardDraft(books, draft.id)),
    ...(slip && {
      months: withSlips(books, {remove: [slip]}),
      deletions: withDeletion(books.deletions, slip),
      unlinkedReceipts: moveReceipts(books.unlinkedReceipts, slip.receipts, [])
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
  refuseSecondReversal(books, slip);
  const {receipts, unlinkedReceipts} = moveReceipts(
    books.unlinkedReceipts,
    [],
    receiptIdsOf(slip),
  );
  return {
    ...change,
    months: withSlips(books, {
      put: [{...slip, receipts, revisions: nextRevisions(slip)}],
    }),
    deletions: without(books.deletions, slip.id),
    unlinkedReceipts,
  };
}
