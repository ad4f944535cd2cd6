import type {Books} from '@/domain/books';
import {postingName, type Chart} from '@/domain/chart/account';
import {byId} from '@/domain/memo';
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
export const nameOf = ({t}: Words, item: Listed): string =>
  `${t(`slip.title.${item.type}`)} ${
    isSlip(item)
      ? t('slip.number', {number: item.number})
      : t('slip.status.draft')
  }`;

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

/** The slip that was written last between two states of the books, if any was. */
export function savedBetween(before: Books, after: Books): Slip | undefined {
  let latest: Slip | undefined;
  for (const [month, slips] of Object.entries(after.months)) {
    if (before.summaries[month] !== after.summaries[month]) {
      const old = byId(before.months[month] ?? []);
      for (const slip of slips) {
        if (
          slip.status === 'saved' &&
          old.get(slip.id)?.lines !== slip.lines &&
          (!latest || slip.updatedAt >= latest.updatedAt)
        ) {
          latest = slip;
        }
      }
    }
  }
  return latest;
}
