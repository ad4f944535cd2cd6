import type {TFunction} from 'i18next';
import type {Period} from '@/domain/calendar';
import type {Notice} from '@/domain/journalExport/notices';
import {grouped} from '@/domain/money';
import {cut} from '@/domain/text';
import {problemText} from '@/i18n';
import {safeFileName} from '../device/fileName';

/** Leaves room for the rest within what `safeFileName` keeps. */
const NAME_IN_STEM = 30;

/** How the name of each exported file starts. */
export const stemOf = (business: string, {from, to}: Period): string =>
  safeFileName(
    `${cut(business, NAME_IN_STEM).kept.replace(/[.\s]/g, '_')}_${from}_${to}`,
  );

export const noticeText = (t: TFunction, notice: Notice): string =>
  t(notice.slipCount > 1 ? 'journalExport.onSlips' : 'journalExport.onSlip', {
    notice: problemText(t, notice),
    slip: notice.slip,
    others: grouped(notice.slipCount - 1),
  });
