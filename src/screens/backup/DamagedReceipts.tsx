import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {formatDay, localDay} from '@/domain/calendar';
import {grouped} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import type {DamagedReceipt} from '@/services/backup/stageBackup';

const MOST_NAMED = 20;

/** Names the receipts that a restore cannot bring back, each with its slip. */
export function DamagedReceipts({
  receipts,
}: {
  receipts: readonly DamagedReceipt[];
}): ReactElement {
  const {t, language} = useWords();
  const named = receipts.slice(0, MOST_NAMED).map(({receipt, slip}) => {
    const taken = formatDay(localDay(new Date(receipt.capturedAt)), language);
    const name = receipt.name ?? t('backup.photoOf', {day: taken});
    return slip
      ? t('backup.receiptOnSlip', {
          name,
          slip: t(`slip.title.${slip.type}`),
          number: slip.number,
          day: formatDay(slip.date, language),
        })
      : t('backup.receiptUnlinked', {name});
  });
  const more = receipts.length - named.length;
  const lines = [
    t('backup.damagedReceipts', {number: grouped(receipts.length)}),
    ...named.map(text => `• ${text}`),
    ...(more > 0 ? [t('backup.more', {number: grouped(more)})] : []),
  ];
  return <Banner tone="warning" text={lines.join('\n')} />;
}
