import type {Books} from '../books';
import type {Month} from '../calendar';
import type {Documents} from '../documents';
import {receiptSchema, type Receipt} from '../receipts/receipt';
import type {Numbering} from '../slips/numbering';
import type {Slip} from '../slips/slip';
import {damaged, isReceiptPath} from './layout';

/** Enough of a set of books for the user to tell it from another. */
export interface Outline {
  businessId: string;
  name: string;
  slips: number;
  /** The first and last months that have a slip. */
  span: [Month, Month] | null;
}

export function outlineOf(
  {id, name}: Documents['business'],
  counts: Record<Month, Pick<Books['summaries'][Month], 'slips'>>,
): Outline {
  const used = Object.keys(counts)
    .filter(month => counts[month].slips > 0)
    .sort();
  return {
    businessId: id,
    name,
    slips: used.reduce((total, month) => total + counts[month].slips, 0),
    span: used.length ? [used[0], used[used.length - 1]] : null,
  };
}

/** The SHA-256 of each receipt file that the books name, by its path. */
export type ReceiptFiles = Map<string, string>;

/** Adds the receipts of one part of the books. A record may name no file outside the folder. */
export function noteReceipts(
  found: ReceiptFiles,
  receipts: readonly Receipt[],
  part: string,
): void {
  for (const receipt of receipts) {
    const {data} = receiptSchema.safeParse(receipt);
    if (!data || !isReceiptPath(data.localPath)) {
      throw damaged(part);
    }
    found.set(data.localPath, data.sha256);
  }
}

export const receiptsOn = (slips: readonly Slip[]): Receipt[] =>
  slips.flatMap(slip => slip.receipts ?? []);

/** Numbers used since the backup may be on paper or with the firm, so they stay used. */
export function keepingNumbers(
  restored: Documents,
  present: Numbering | undefined,
): Documents {
  const used = Object.entries(present?.counters ?? {});
  if (present?.business.id !== restored.business.id || used.length === 0) {
    return restored;
  }
  const counters = {...restored.counters};
  const unnumbered = Object.keys(counters).length === 0;
  for (const [key, last] of used) {
    counters[key] = Math.max(counters[key] ?? 0, last);
  }
  // The fiscal start may have moved between the backup and the first number.
  const {fiscalStartMonth} = (unnumbered ? present : restored).business;
  return {
    ...restored,
    business: {...restored.business, fiscalStartMonth},
    counters,
  };
}
