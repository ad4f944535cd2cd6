import {useState, type ReactElement} from 'react';
import {Badge} from '@/components/Badge';
import {Button} from '@/components/Button';
import type {BatchSummary} from '@/domain/api/batch';
import {formatShortDay, localDay} from '@/domain/calendar';
import {useWords} from '@/i18n/useWords';
import {ExportDialog} from './ExportDialog';

/** When a batch was last exported; nothing if it never was. */
export function ExportedBadge({
  batch,
}: {
  batch: BatchSummary;
}): ReactElement | null {
  const {t, language} = useWords();
  const {exportedAt, exportedSlipCount, slipCount} = batch;
  if (!exportedAt) {
    return null;
  }
  const day = formatShortDay(localDay(new Date(exportedAt)), language);
  const whole = exportedSlipCount === slipCount;
  const label = t(
    whole ? 'journalExport.exportedOn' : 'journalExport.partlyExportedOn',
    {day},
  );
  return <Badge tone={whole ? 'muted' : 'warning'} label={label} />;
}

/** Shown for an accepted batch only. */
export function ExportBatchButton({
  batch,
  onExported,
}: {
  batch: BatchSummary;
  onExported(): void;
}): ReactElement | null {
  const {t} = useWords();
  const [open, setOpen] = useState(false);
  if (batch.status !== 'accepted') {
    return null;
  }
  return (
    <>
      <Button
        icon="tray-arrow-down"
        title={t('journalExport.export')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ExportDialog
          businessId={batch.businessId}
          batchId={batch.id}
          onExported={onExported}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
