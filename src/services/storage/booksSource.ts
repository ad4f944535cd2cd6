import type {Month} from '@/domain/calendar';
import type {Documents} from '@/domain/documents';
import {sum} from '@/domain/money';
import {countersAfter} from '@/domain/slips/numbering';
import type {Slip} from '@/domain/slips/slip';
import type {SlipKind} from '@/domain/slips/storedSlip';
import type {MonthSummary} from '@/domain/summary';
import type {MonthsWriter} from './newBooks';

/** Whole books in today's shapes, read a month at a time: an earlier version's, or a backup's. */
export interface BooksSource {
  documents: Documents;
  /** The months of its own slips, with how many each has. */
  months: Record<Month, Pick<MonthSummary, 'slips'>>;
  slipsOf(kind: SlipKind, month: Month): Promise<readonly Slip[] | null>;
  /** Asked when a month's slips are lost, so that later balances stay right. */
  summaryOf(month: Month): MonthSummary;
}

/** The one way in for an upgrade and a restore. Resolves to the documents that go with the months. */
export async function copyMonths(
  source: BooksSource,
  next: MonthsWriter,
  onProgress: (fraction: number) => void,
): Promise<Documents> {
  const documents = {...source.documents};
  const old = Object.entries(documents.oldBooks.months);
  const own = Object.entries(source.months);
  const total = sum([
    ...own.map(([, {slips}]) => slips),
    ...old.map(([, slips]) => slips),
  ]);
  let done = 0;
  const advance = (slips: number) => onProgress((done += slips) / (total || 1));
  advance(0);
  for (const [month, {slips: count}] of own) {
    const slips = await source.slipsOf('own', month);
    if (slips) {
      await next.addMonths({[month]: slips});
      documents.counters = countersAfter(documents, slips);
    } else {
      await next.addLostMonth(month, source.summaryOf(month));
    }
    advance(count);
  }
  const oldCounts: Record<Month, number> = {};
  for (const [month, count] of old) {
    const slips = await source.slipsOf('old', month);
    if (slips?.length) {
      await next.addOldMonths({[month]: slips});
      oldCounts[month] = slips.length;
    }
    advance(count);
  }
  return {...documents, oldBooks: {...documents.oldBooks, months: oldCounts}};
}
