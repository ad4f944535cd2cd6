import {NO_SLIPS, slipWithId, type Books} from '@/domain/books';
import {monthOf} from '@/domain/calendar';
import {postingName, type Chart} from '@/domain/chart/account';
import {byId} from '@/domain/memo';
import {isOld} from '@/domain/oldBooks/ids';
import {shownReceipts} from '@/domain/receipts/gallery';
import {draftTotal, type Draft} from '@/domain/slips/draft';
import type {Sides} from '@/domain/slips/rules';
import {totalOf, type Slip} from '@/domain/slips/slip';
import type {Language} from '@/domain/text';
import type {Words} from '@/i18n/useWords';

/** What a row of the list stands for. */
export type Listed = Slip | Draft;

export const isSlip = (item: Listed): item is Slip => 'status' in item;

export const amountOf = (item: Listed): number =>
  isSlip(item) ? totalOf(item) : draftTotal(item);

/** "Payment slip No. 12" */
export function nameOf({t}: Words, item: Listed): string {
  const title = t(`slip.title.${item.type}`);
  if (!isSlip(item)) {
    return `${title} ${t('slip.status.draft')}`;
  }
  return isOld(item)
    ? t('list.ofOldBooks', {title})
    : `${title} ${t('slip.number', {number: item.number})}`;
}

/** A draft only names its receipts, which may since have been deleted or taken by another slip. */
export function hasReceipts(books: Books, item: Listed): boolean {
  if (isSlip(item)) {
    return !!item.receipts?.length;
  }
  const month = books.months[monthOf(item.savedDate ?? item.date)];
  const own =
    item.savedDate && slipWithId(month ?? NO_SLIPS, item.id)?.receipts;
  return (
    shownReceipts(item.receiptIds, own || [], books.unlinkedReceipts).length > 0
  );
}

/** The first description, and how many more lines there are. */
export function headlineOf(
  {t}: Words,
  {lines}: {lines: readonly {description: string}[]},
): string {
  const text =
    lines.find(line => line.description)?.description ??
    t('list.noDescription');
  return lines.length > 1
    ? t('list.otherLines', {text, n: lines.length - 1})
    : text;
}

/** Debit, then credit, as a journal has them. */
export const accountsOf = (
  chart: Chart,
  line: Sides,
  language: Language,
): string =>
  [
    postingName(chart, line.debitAccountId, line.debitSubId, language),
    postingName(chart, line.creditAccountId, line.creditSubId, language),
  ]
    .map(name => name || '—')
    .join(' ｜ ');

/** The stretch of each list between the slips that they start and end with alike. */
function differing(
  old: readonly Slip[],
  now: readonly Slip[],
): [old: Slip[], now: Slip[]] {
  const shorter = Math.min(old.length, now.length);
  let [head, tail] = [0, 0];
  while (head < shorter && old[head] === now[head]) {
    head++;
  }
  while (
    head + tail < shorter &&
    old[old.length - 1 - tail] === now[now.length - 1 - tail]
  ) {
    tail++;
  }
  return [
    old.slice(head, old.length - tail),
    now.slice(head, now.length - tail),
  ];
}

/** The slip that was written last between two states of the books, if any was. */
export function savedBetween(before: Books, after: Books): Slip | undefined {
  let latest: Slip | undefined;
  for (const [month, slips] of Object.entries(after.months)) {
    if (before.summaries[month] !== after.summaries[month]) {
      const [old, now] = differing(before.months[month] ?? NO_SLIPS, slips);
      for (const slip of now) {
        if (
          slip.status === 'saved' &&
          byId(old).get(slip.id)?.lines !== slip.lines &&
          (!latest || slip.updatedAt >= latest.updatedAt)
        ) {
          latest = slip;
        }
      }
    }
  }
  return latest;
}
