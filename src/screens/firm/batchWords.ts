import type {BadgeTone} from '@/components/Badge';
import type {SlipMark} from '@/domain/api/batch';
import {formatDay, localDay} from '@/domain/calendar';
import {grouped, yen} from '@/domain/money';
import type {Batch} from '@/domain/sending/batch';
import type {Words} from '@/i18n/useWords';

export const BATCH_TONES: Record<Batch['status'], BadgeTone> = {
  queued: 'warning',
  failed: 'danger',
  submitted: 'accent',
  accepted: 'success',
  returned: 'danger',
};

/** "Slips: 12 · Images: 3 · ¥45,000" */
export const countsText = (
  {t}: Words,
  counts: Pick<Batch, 'slipCount' | 'imageCount' | 'total'>,
): string =>
  t('firm.counts', {
    slips: grouped(counts.slipCount),
    images: grouped(counts.imageCount),
    total: yen(counts.total),
  });

export const dayText = ({language}: Words, instant: string): string =>
  formatDay(localDay(new Date(instant)), language);

/** "Payment slip No. 12" */
export const markText = (
  {t}: Words,
  {type, number}: Pick<SlipMark, 'type' | 'number'>,
): string => `${t(`slip.title.${type}`)} ${t('slip.number', {number})}`;
