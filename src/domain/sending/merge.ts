import {markOf, slipContentOf} from '../api/batchRules';
import {withSlips, type Books, type Change} from '../books';
import {newId} from '../id';
import {byId} from '../memo';
import {receiptIdsOf} from '../receipts/linking';
import type {Draft} from '../slips/draft';
import {countersAfter} from '../slips/numbering';
import {refOf, type Slip, type SlipRef} from '../slips/slip';
import type {Aside, Conflict} from './conflict';
import {latestDeletions, type Deletion} from './descent';
import {ReceiptPool} from './receiptPool';
import {
  listed,
  NO_RECOVERY,
  withChanges,
  type ListedSlip,
  type SlipChange,
} from './recovery';
import {draftDigest} from './restored';

export const asideOf = (slip: Slip): Aside => ({
  ...slipContentOf(slip),
  receiptIds: receiptIdsOf(slip),
  settles: slip.settles,
});

/** Gathers what one batch does to the books, and lists each step for the user. */
export class Merge {
  readonly receipts: ReceiptPool;
  readonly deletions: Map<string, Deletion>;
  readonly unplaced: ListedSlip[] = [];
  private readonly conflicts = new Map<string, Conflict[]>();
  private readonly drafts: Map<string, Draft>;
  private readonly removed: Slip[] = [];
  private readonly put: Slip[] = [];
  private readonly changes: SlipChange[] = [];
  private readonly keptDrafts: Slip[] = [];
  private readonly oldDrafts: Slip[] = [];

  constructor(
    private readonly books: Books,
    batchId: string,
  ) {
    this.receipts = new ReceiptPool(books, batchId);
    this.deletions = new Map(byId(books.deletions));
    this.drafts = new Map(byId(books.drafts));
    books.conflicts.forEach(conflict => this.addConflict(conflict));
  }

  /** The same slip with the firm's status and number, which is no change to list. */
  confirm(own: Slip, firm: Slip): void {
    this.removed.push(own);
    this.put.push(firm);
    if (own.number !== firm.number) {
      this.changes.push({id: own.id, before: listed(own), after: listed(firm)});
    }
  }

  replace(own: Slip | undefined, firm: Slip): void {
    const {id} = firm;
    this.removed.push(...(own ? [own] : []));
    this.put.push(firm);
    this.changes.push({id, before: own && listed(own), after: listed(firm)});
    this.deletions.delete(id);
    const conflicts = this.conflicts.get(id) ?? [];
    this.conflicts.set(
      id,
      conflicts.map(conflict => ({...conflict, slip: refOf(firm)})),
    );
    const draft = this.drafts.get(id);
    if (draft && this.dropIfOld(draft)) {
      this.oldDrafts.push(firm);
    } else if (draft) {
      this.drafts.set(id, {...draft, savedDate: firm.date});
      this.keptDrafts.push(firm);
    }
  }

  /** Changes typed since the backup stay, as a draft of their own. */
  remove(own: Slip): void {
    this.removed.push(own);
    this.receipts.release(own.receipts);
    this.changes.push({id: own.id, before: listed(own)});
    const draft = this.drafts.get(own.id);
    if (draft && this.dropIfOld(draft)) {
      this.oldDrafts.push(own);
    } else if (draft) {
      this.drafts.set(own.id, {...draft, savedDate: undefined});
    }
  }

  ask(slip: SlipRef, kind: Conflict['kind'], other: Aside | null): void {
    this.addConflict({id: newId(), slip: refOf(slip), kind, other});
  }

  isAsked(slipId: string): boolean {
    return !!this.conflicts.get(slipId)?.length;
  }

  /** Takes back the questions about a slip, except for this tablet's copies that still matter. */
  withdrawQuestions(slipId: string, matters: (own: Aside | null) => boolean) {
    const conflicts = this.conflicts.get(slipId) ?? [];
    this.conflicts.set(
      slipId,
      conflicts.filter(
        ({kind, other}) => kind === 'ownAside' && matters(other),
      ),
    );
  }

  change(): Change {
    const {books, put} = this;
    const recovery = withChanges(books.recovery ?? NO_RECOVERY, this.changes);
    const joined = <Item extends {id: string}>(old: Item[], more: Item[]) => [
      ...byId([...old, ...more]).values(),
    ];
    return {
      months: withSlips(books, {remove: this.removed, put}),
      counters: countersAfter(books, put),
      drafts: [...this.drafts.values()],
      unlinkedReceipts: this.receipts.unlinked,
      deletions: latestDeletions([...this.deletions.values()]),
      conflicts: [...this.conflicts.values()].flat(),
      recovery: {
        ...recovery,
        batches: recovery.batches + 1,
        setAside: joined(recovery.setAside, this.keptDrafts.map(markOf)),
        oldDrafts: joined(recovery.oldDrafts, this.oldDrafts.map(markOf)),
        unplaced: joined(recovery.unplaced, this.unplaced),
      },
    };
  }

  private addConflict(conflict: Conflict): void {
    const {id} = conflict.slip;
    this.conflicts.set(id, [...(this.conflicts.get(id) ?? []), conflict]);
  }

  /** A draft that is as the backup had it came before whatever was then done with its slip. */
  private dropIfOld(draft: Draft): boolean {
    const {restoredDrafts = []} = this.books.history;
    return (
      restoredDrafts.includes(draftDigest(draft)) &&
      this.drafts.delete(draft.id)
    );
  }
}
