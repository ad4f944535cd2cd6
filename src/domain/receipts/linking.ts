import type {Slip} from '../slips/slip';
import type {Receipt} from './receipt';

export const receiptIdsOf = (slip: Slip): string[] =>
  slip.receipts?.map(receipt => receipt.id) ?? [];

/** Takes the wanted receipts for a slip, and leaves the rest of its own unlinked. */
export function moveReceipts(
  unlinked: Receipt[],
  own: readonly Receipt[] | undefined = [],
  wanted: readonly string[],
): {receipts: Receipt[] | undefined; unlinkedReceipts: Receipt[]} {
  if (own.length === 0 && wanted.length === 0) {
    return {receipts: undefined, unlinkedReceipts: unlinked};
  }
  const free = [...unlinked, ...own];
  const receipts = free
    .filter(receipt => wanted.includes(receipt.id))
    .sort((a, b) => wanted.indexOf(a.id) - wanted.indexOf(b.id));
  return {
    receipts: receipts.length ? receipts : undefined,
    unlinkedReceipts: free.filter(receipt => !wanted.includes(receipt.id)),
  };
}
