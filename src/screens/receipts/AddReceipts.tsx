import {useRef, useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Column, Row} from '@/components/layout';
import {useAttempt} from '@/components/useAttempt';
import type {Receipt} from '@/domain/receipts/receipt';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useServices} from '@/store/hooks';
import {
  dropReceipt,
  importScans,
  keepReceipt,
  stageReceipt,
  type Imported,
  type Progress,
} from '@/store/receipts';
import {useLayout} from '@/theme/styles';
import {ConfirmPhoto} from './ConfirmPhoto';
import {ImportReport} from './ImportReport';

/** Capture and Import scan. `onAdded` gets what is stored, once the user has seen what was not. */
export function AddReceipts({
  onAdded,
}: {
  onAdded(receipts: Receipt[]): void;
}): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const {camera, fileDialogs, settings} = useServices().device;
  const phone = useLayout() === 'phone';
  const {run, busy, error} = useAttempt();
  const [noCamera, setNoCamera] = useState<'denied' | 'unavailable'>();
  const [photo, setPhoto] = useState<Receipt>();
  const [progress, setProgress] = useState<Progress>();
  const [report, setReport] = useState<Imported>();
  // A long import ends many renders after it began.
  const latest = useRef(onAdded);
  latest.current = onAdded;

  const finish = (added: Receipt[]) => {
    setReport(undefined);
    if (added.length > 0) {
      latest.current(added);
    }
  };

  const keepPhoto = async (taken: Receipt) => {
    await dispatch(keepReceipt(taken));
    setPhoto(undefined);
    finish([taken]);
  };

  const dropPhoto = (taken: Receipt) => {
    setPhoto(undefined);
    void dispatch(dropReceipt(taken));
  };

  const capture = () =>
    run(async () => {
      setNoCamera(undefined);
      const result = await camera.capture();
      if (result.status === 'taken') {
        const taken = await dispatch(stageReceipt(result.photo, 'camera'));
        const ask = () => setPhoto(taken);
        await (result.confirmed ? keepPhoto(taken).catch(ask) : ask());
      } else if (result.status !== 'cancelled') {
        setNoCamera(result.status);
      }
    });

  const pick = () =>
    run(async () => {
      const files = await fileDialogs.pickScans();
      if (files.length === 0) {
        return;
      }
      const imported = await dispatch(importScans(files, setProgress));
      setProgress(undefined);
      if (imported.refused.length + imported.duplicates.length > 0) {
        setReport(imported);
      } else {
        finish(imported.added);
      }
    });

  const openSettings = {
    label: t('receipts.openSettings'),
    onPress: () => run(settings.open),
  };
  return (
    <Column>
      <Row align="stretch">
        <Button
          icon="camera"
          title={t('receipts.capture')}
          disabled={busy}
          grow={phone}
          onPress={capture}
        />
        <Button
          kind="outline"
          icon="file-import-outline"
          title={t('receipts.import')}
          disabled={busy}
          onPress={pick}
        />
      </Row>
      {progress && (
        <Banner
          icon="progress-download"
          text={t('receipts.importing', {...progress})}
        />
      )}
      {error && <Banner tone="danger" text={error} />}
      {noCamera === 'unavailable' && (
        <Banner
          tone="warning"
          icon="camera-off"
          text={t('receipts.unavailable')}
        />
      )}
      {noCamera === 'denied' && (
        <Banner
          tone="warning"
          icon="camera-off"
          text={t(
            settings.canOpen ? 'receipts.denied' : 'receipts.deniedInBrowser',
          )}
          action={settings.canOpen ? openSettings : undefined}
        />
      )}
      {photo && (
        <ConfirmPhoto
          photo={photo}
          onRotate={rotation => setPhoto({...photo, rotation})}
          onUse={() => keepPhoto(photo)}
          onRetake={() => {
            dropPhoto(photo);
            void capture();
          }}
          onClose={() => dropPhoto(photo)}
        />
      )}
      {report && <ImportReport {...report} onClose={finish} />}
    </Column>
  );
}
