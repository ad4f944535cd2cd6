import {slipContentOf} from '../api/batchRules';
import {withSlips, type Books, type Change} from '../books';
import {byId, without} from '../memo';
import {moveReceipts} from '../receipts/linking';
import {countersAfter, numberFor} from '../slips/numbering';
import type {Slip} from '../slips/slip';
import type {Aside} from './conflict';
import {nextRevisions} from './descent';
import {asAnswered, type FirmAnswer} from './queue';

/** Builds the slips that take the place of the books' copy. */
export function replacement(
  books: Books,
  current: Slip | undefined,
  now: string,
) {
  let {counters, deletions} = books;
  let free = moveReceipts(
    books.unlinkedReceipts,
    current?.receipts,
    [],
  ).unlinkedReceipts;
  const put: Slip[] = [];

  function slipFrom(aside: Aside): Slip {
    const moved = moveReceipts(free, [], aside.receiptIds);
    free = moved.unlinkedReceipts;
    deletions = without(deletions, aside.id);
    return {
      ...slipContentOf(aside),
      status: 'saved',
      receipts: moved.receipts,
      settles: aside.settles,
    };
  }

  return {
    /** The firm's copy, exactly as the firm holds it. */
    putHeld(aside: Aside, batch: Pick<FirmAnswer, 'id' | 'status'>) {
      put.push(
        asAnswered(slipFrom(aside), {
          ...batch,
          note: null,
          businessId: books.business.id,
        }),
      );
    },
    /** As a new Save, which follows `earlier`. */
    putSaved(aside: Aside, earlier: (Aside | null)[], keptNumber?: number) {
      const deletion = byId(deletions).get(aside.id);
      const revisions = nextRevisions(
        deletion && {...deletion, updatedAt: now},
        ...earlier.map(each => each ?? undefined),
      );
      const numbering = {business: books.business, counters};
      const numbered = aside.id === current?.id ? current : undefined;
      const number =
        keptNumber ?? numberFor(numbering, aside.type, aside.date, numbered);
      put.push({...slipFrom(aside), number, revisions, updatedAt: now});
      counters = countersAfter(numbering, put);
    },
    change: (): Change => ({
      months: withSlips(books, {remove: current ? [current] : [], put}),
      unlinkedReceipts: free,
      counters,
      deletions,
      drafts: books.drafts.map(draft =>
        draft.id === (current ?? put[0])?.id
          ? {...draft, savedDate: put.find(({id}) => id === draft.id)?.date}
          : draft,
      ),
    }),
  };
}
