import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {useAttempt} from '@/components/useAttempt';
import type {Receipt, Rotation} from '@/domain/receipts/receipt';
import {useWords} from '@/i18n/useWords';
import {StoredReceipt} from './StoredReceipt';

interface Props {
  photo: Receipt;
  onRotate(rotation: Rotation): void;
  onUse(): Promise<void>;
  onRetake(): void;
  onClose(): void;
}

/** Stays open when the photo cannot be stored, since the paper may be gone by then. */
export function ConfirmPhoto({
  photo,
  onRotate,
  onUse,
  onRetake,
  onClose,
}: Props): ReactElement {
  const {t} = useWords();
  const {run, busy, error} = useAttempt();
  return (
    <Dialog
      large
      title={t('receipts.checkPhoto')}
      // Through `run`, so that the file is never dropped while its record is being written.
      onClose={() => run(onClose)}
      footer={
        <>
          <Button
            kind="outline"
            icon="camera-retake-outline"
            title={t('receipts.retake')}
            onPress={() => run(onRetake)}
          />
          <Button
            title={t('receipts.usePhoto')}
            busy={busy}
            onPress={() => run(onUse)}
          />
        </>
      }>
      {error && <Banner tone="danger" text={error} />}
      <StoredReceipt receipt={photo} onRotate={onRotate} />
    </Dialog>
  );
}
