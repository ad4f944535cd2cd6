import {NIL, v5} from 'uuid';
import type {BatchDetail, SentReceipt, SentSlip} from '../api/batch';
import {markOf} from '../api/batchRules';
import {requireMonths, withSlips, type Books, type Change} from '../books';
import {monthOf} from '../calendar';
import {byId} from '../memo';
import {storedFormOf} from '../receipts/importRules';
import type {Receipt} from '../receipts/receipt';
import {draftOf} from '../slips/draft';
import {countersAfter} from '../slips/numbering';
import {lockOf, slipLineSchema, type Slip} from '../slips/slip';
import {compareText} from '../text';
import {fromSummary, NO_RECOVERY} from './batch';
import {withBatch} from './batchLog';
import {asAnswered} from './queue';
import {unsentMonths} from './unsent';

/** Parsing puts the fields in one order. */
const slipFingerprint = ({
  date,
  lines,
  receipts = [],
}: Slip | SentSlip): string =>
  JSON.stringify([
    date,
    lines.map(line => slipLineSchema.parse(line)),
    receipts.map(({sha256}) => sha256),
  ]);

/** Whether the books hold work on this slip that the firm has not seen. */
const isLaterWork = (own: Slip, sent: SentSlip): boolean =>
  (own.status === 'saved'
    ? own.updatedAt >= sent.updatedAt
    : own.updatedAt > sent.updatedAt) &&
  slipFingerprint(own) !== slipFingerprint(sent);

/**
 * Under an id of its own, since these books may have the original on another
 * slip. The id is the same at every attempt, so a download is not repeated.
 */
function recovered(batchId: string, {key, ...sent}: SentReceipt): Receipt {
  const id = v5(batchId + sent.id, NIL);
  const {mime, extension} = storedFormOf(sent.mime);
  const localPath = `receipts/${id}.${extension}`;
  return {...sent, id, mime, localPath, remoteKey: key};
}

function takeMatch(pool: Receipt[], sent: SentReceipt): Receipt | undefined {
  const at = pool.findIndex(({sha256}) => sha256 === sent.sha256);
  return at < 0 ? undefined : pool.splice(at, 1)[0];
}

function withMissing<Item extends {id: string}>(
  own: Item[],
  theirs: readonly Item[],
): Item[] {
  const missing = theirs.filter(item => !byId(own).has(item.id));
  return missing.length ? [...own, ...missing] : own;
}

/** The books' own copies of the batch's slips, wherever their dates have moved them. */
function ownCopies(books: Books, batch: BatchDetail): Map<string, Slip> {
  requireMonths(books, [
    ...new Set([
      ...unsentMonths(books),
      ...batch.slips.map(slip => monthOf(slip.date)),
    ]),
  ]);
  const wanted = byId(batch.slips);
  return byId(
    Object.values(books.months).flatMap(slips =>
      slips.filter(slip => wanted.has(slip.id)),
    ),
  );
}

/**
 * Puts a batch that the firm has, and these books do not, into them. The firm's
 * copy of a slip wins; later work on it becomes its unsaved changes, or stays
 * in place if the batch was returned. `receipts` need their files first.
 */
export function bringIn(
  books: Books,
  batch: BatchDetail,
): {change: Change; receipts: Receipt[]} {
  const copies = ownCopies(books, batch);
  const drafts = new Map(byId(books.drafts));
  const unlinkedReceipts = [...books.unlinkedReceipts];
  const recovery = books.recovery ?? NO_RECOVERY;
  const setAside = new Map(byId(recovery.setAside));
  const remove: Slip[] = [];
  const put: Slip[] = [];

  for (const sent of batch.slips) {
    const own = copies.get(sent.id);
    const later = own && isLaterWork(own, sent);
    if (own && batch.status === 'returned' && (later || lockOf(own))) {
      continue;
    }
    const ownReceipts = [...(own?.receipts ?? [])];
    const receipts = sent.receipts.map(
      receipt =>
        takeMatch(ownReceipts, receipt) ??
        takeMatch(unlinkedReceipts, receipt) ??
        recovered(batch.id, receipt),
    );
    unlinkedReceipts.push(...ownReceipts);
    put.push(
      asAnswered(
        {
          ...sent,
          status: 'sent',
          receipts: receipts.length ? receipts : undefined,
        },
        batch,
      ),
    );
    if (own) {
      remove.push(own);
    }
    const draft = drafts.get(sent.id) ?? (later && draftOf(books, own));
    if (draft) {
      drafts.set(sent.id, {...draft, savedDate: sent.date});
      setAside.set(sent.id, markOf(sent));
    }
  }

  const accounts = withMissing(books.accounts, batch.accounts);
  return {
    receipts: put.flatMap(slip => slip.receipts ?? []),
    change: {
      months: withSlips(books, {remove, put}),
      counters: countersAfter(books, batch.slips),
      accounts: accounts.slice().sort((a, b) => compareText(a.code, b.code)),
      subAccounts: withMissing(books.subAccounts, batch.subAccounts),
      drafts: [...drafts.values()],
      unlinkedReceipts,
      history: withBatch(books.history, fromSummary(batch)),
      recovery: {
        ...recovery,
        batches: recovery.batches + 1,
        added: recovery.added + put.length - remove.length,
        setAside: [...setAside.values()],
      },
    },
  };
}
