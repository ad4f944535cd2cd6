import type {BatchDetail, SentSlip} from '../api/batch';
import {slipContentOf} from '../api/batchRules';
import {requireMonths, type Books, type Change} from '../books';
import {monthOf} from '../calendar';
import {byId} from '../memo';
import type {Receipt} from '../receipts/receipt';
import {lockOf, type Slip} from '../slips/slip';
import {fromSummary} from './batch';
import {findBatch, withBatch} from './batchLog';
import {isAmong, revisionsOf, type SentDeletion} from './descent';
import {lookAlikes} from './lookAlikes';
import {asideOf, Merge} from './merge';
import {outcomeOf, saySame, type Outcome} from './outcome';
import {asAnswered} from './queue';
import type {DamagedMonths} from './readable';
import {listed} from './recovery';
import {monthsSentIn, passedOverBy, type SentRecord} from './sentRecord';
import {unsentMonths} from './unsent';

/** The books' own copies, wherever their dates have moved them. */
function ownCopies(books: Books, batch: BatchDetail, record: SentRecord) {
  const months = new Set([
    ...unsentMonths(books),
    ...batch.slips.flatMap(({id}) => monthsSentIn(record, id)),
  ]);
  requireMonths(books, [...months]);
  return byId([...months].flatMap(month => books.months[month] ?? []));
}

function takeFirms(
  merge: Merge,
  batch: BatchDetail,
  sent: SentSlip,
  own?: Slip,
): Slip {
  const taken = merge.receipts.take(sent.receipts, own?.receipts);
  merge.receipts.release(own?.receipts?.filter(each => !taken.includes(each)));
  const receipts = taken.map((receipt, at) => ({
    ...receipt,
    rotation: sent.receipts[at].rotation,
  }));
  const firm = asAnswered(
    {
      ...slipContentOf(sent),
      status: 'sent',
      receipts: receipts.length ? receipts : undefined,
      settles: sent.settles,
    },
    batch,
  );
  if (own && saySame(own, sent)) {
    merge.confirm(own, firm);
  } else {
    merge.replace(own, firm);
  }
  return firm;
}

function askAboutFirms(
  merge: Merge,
  batch: BatchDetail,
  sent: SentSlip,
  own?: Slip,
): void {
  const receipts = merge.receipts.take(sent.receipts, own?.receipts);
  merge.receipts.release(
    receipts.filter(each => !own?.receipts?.includes(each)),
  );
  merge.ask(own ?? sent, 'firmAside', {
    ...slipContentOf(sent),
    receiptIds: receipts.map(({id}) => id),
    settles: sent.settles,
    batchId: batch.id,
  });
}

function applyDeletion(
  merge: Merge,
  deletion: SentDeletion,
  batchId: string,
  own?: Slip,
): void {
  const {id, revisions} = deletion;
  if (own && lockOf(own)) {
    return;
  }
  merge.withdrawQuestions(id, aside => !!aside && !isAmong(aside, revisions));
  if (own && !isAmong(own, revisions)) {
    merge.ask(own, 'firmAside', null);
    return;
  }
  if (own) {
    merge.remove(own);
  }
  const known = merge.deletions.get(id);
  // A deletion made here that the batch's does not follow has yet to be told.
  if (!known || revisions.includes(known.revisions.at(-1) ?? '')) {
    merge.deletions.set(id, {id, revisions, batchId});
  }
}

/** Most likely deleted. A copy that has been saved since stays in the books while the user is asked. */
function leaveOut(merge: Merge, own: Slip | undefined): void {
  if (!own || lockOf(own) || merge.isAsked(own.id)) {
    return;
  }
  if (own.revisions) {
    merge.ask(own, 'firmAside', null);
  } else {
    merge.remove(own);
    merge.ask(own, 'leftOut', asideOf(own));
  }
}

/**
 * Puts into the books a batch that the firm has and they do not, once its
 * accounts are there. `receipts` need their files first.
 */
export function bringIn(
  books: Books,
  batch: BatchDetail,
  record: SentRecord,
  damaged: DamagedMonths,
): {change: Change; receipts: Receipt[]} {
  const copies = ownCopies(books, batch, record);
  const merge = new Merge(books, batch.id);
  const held = batch.status !== 'returned';
  const seenReturned =
    findBatch(books.history, batch.id)?.status === 'returned';
  const earlierChanges = byId(books.recovery?.changes ?? []);
  const arrived: Slip[] = [];

  for (const sent of batch.slips) {
    const own = copies.get(sent.id);
    const deletion = merge.deletions.get(sent.id);
    let outcome: Outcome = outcomeOf({sent, held, seenReturned, own, deletion});
    if (damaged[monthOf(sent.date)] && outcome.stands === 'firm') {
      merge.unplaced.push(listed(sent));
      outcome = {stands: 'own', ask: !!own};
    }
    merge.withdrawQuestions(
      sent.id,
      aside => !aside || !isAmong(aside, revisionsOf(sent)),
    );
    if (outcome.stands === 'firm') {
      const firm = takeFirms(merge, batch, sent, own);
      const earlier = earlierChanges.get(sent.id);
      if (!own || (earlier && !earlier.before)) {
        arrived.push(firm);
      }
      if (outcome.ask) {
        merge.ask(firm, 'ownAside', own ? asideOf(own) : null);
      }
    } else if (outcome.ask) {
      askAboutFirms(merge, batch, sent, own);
    }
  }
  for (const deletion of batch.deleted ?? []) {
    applyDeletion(merge, deletion, batch.id, copies.get(deletion.id));
  }
  for (const id of batch.deleted ? [] : passedOverBy(record, batch.id)) {
    leaveOut(merge, copies.get(id));
  }
  const deleted = byId(batch.deleted ?? []);
  const neverSent = [...copies.values()].filter(
    ({id, status, batchId}) =>
      status === 'saved' &&
      !batchId &&
      !deleted.has(id) &&
      !merge.isAsked(id) &&
      monthsSentIn(record, id).length === 0,
  );
  for (const [own, twin] of lookAlikes(books, neverSent, arrived)) {
    merge.ask(own, 'lookAlike', asideOf(twin));
  }

  return {
    receipts: merge.receipts.fetched,
    change: {
      ...merge.change(),
      history: withBatch(books.history, fromSummary(batch)),
    },
  };
}
