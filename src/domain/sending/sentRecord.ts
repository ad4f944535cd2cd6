import type {SentBatch, SlipMark} from '../api/batch';
import {monthOf, within, type Month} from '../calendar';
import {byId, memo} from '../memo';
import {periodOf} from './batch';

/** Every batch that the server has of a business, oldest first. */
export type SentRecord = readonly SentBatch[];

const appearances = memo((record: SentRecord) => {
  const bySlip = new Map<string, {mark: SlipMark; batch: SentBatch}[]>();
  for (const batch of record) {
    for (const mark of batch.slips) {
      bySlip.set(mark.id, [...(bySlip.get(mark.id) ?? []), {mark, batch}]);
    }
  }
  return bySlip;
});

/** The months in which a slip has been sent: its date may have moved between batches. */
export const monthsSentIn = (record: SentRecord, slipId: string): Month[] =>
  (appearances(record).get(slipId) ?? []).map(({mark}) => monthOf(mark.date));

const neverResent = memo((record: SentRecord) =>
  [...appearances(record).values()]
    .map(all => all[all.length - 1])
    .filter(({batch}) => batch.status === 'returned'),
);

/**
 * A batch from 0.1.0 does not say what was deleted. These are the returned slips
 * that it should have carried, by its period or by the slips that came back with
 * them, and that were never sent again.
 */
export function passedOverBy(record: SentRecord, batchId: string): string[] {
  const later = byId(record).get(batchId);
  if (!later) {
    return [];
  }
  const before = new Set(record.slice(0, record.indexOf(later)));
  const resends = memo((earlier: SentBatch) =>
    earlier.slips.some(({id}) => byId(later.slips).has(id)),
  );
  return neverResent(record)
    .filter(
      ({mark, batch}) =>
        before.has(batch) &&
        (resends(batch) ||
          (within(mark.date, periodOf(later)) &&
            (batch.decidedAt ?? '') <= later.submittedAt)),
    )
    .map(({mark}) => mark.id);
}
