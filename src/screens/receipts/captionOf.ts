import {formatDay, formatShortDay, localDay} from '@/domain/calendar';
import type {Filed} from '@/domain/receipts/gallery';
import type {Words} from '@/i18n/useWords';

/** Its slip, or else the day on which it was added. */
export function captionOf(
  {receipt, slip}: Filed,
  {t, language}: Words,
): string {
  if (!slip) {
    return formatDay(localDay(new Date(receipt.capturedAt)), language);
  }
  return [
    formatShortDay(slip.date, language),
    t(`slip.type.${slip.type}`),
    t('slip.number', {number: slip.number}),
  ].join(' ');
}
