import {useCallback, useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {useAttempt} from '@/components/useAttempt';
import {useWords} from '@/i18n/useWords';
import type {Job} from '@/services/backup/job';
import type {StagedBackup} from '@/services/backup/stageBackup';
import type {PickedFile} from '@/services/device/types';
import {examineBackup, restoreBackup} from '@/store/backupRestore';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {OutlineCard, formatInstant} from './OutlineCard';
import {Replaced} from './Replaced';
import {toPercent, useScratch} from './useScratch';
import {Working} from './Working';

interface Props {
  file: PickedFile;
  onClose(): void;
}

/** Checks the file as it opens, shows what it holds and what would go, and asks. */
export function RestoreDialog({file, onClose}: Props): ReactElement {
  const {t, language, explain} = useWords();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const replaces = useAppSelector(state => !state.status.open || !!state.books);
  const examined = useScratch(
    useCallback((job: Job) => examineBackup(file, job), [file]),
  );
  const {run, busy, error} = useAttempt();
  const [percent, setPercent] = useState(0);
  const failure = examined.problem ? explain(examined.problem) : error;
  const backup = failure ? undefined : examined.result;
  // The books reopen, which takes this dialog away with every screen.
  const restore = (staged: StagedBackup) =>
    run(async () => {
      const onProgress = (fraction: number) => setPercent(toPercent(fraction));
      await dispatch(restoreBackup(staged, {onProgress}));
      onClose();
      toast({text: t('backup.restored')});
    });
  const close = () => busy || onClose();
  return (
    <Dialog
      title={t('backup.restore')}
      onClose={close}
      footer={
        <>
          <Button
            kind="outline"
            title={t('common.cancel')}
            disabled={busy}
            onPress={close}
          />
          {backup && (
            <Button
              title={t(replaces ? 'backup.replace' : 'backup.confirm')}
              danger={replaces}
              busy={busy}
              onPress={() => restore(backup)}
            />
          )}
        </>
      }>
      {failure ? (
        <>
          <Banner tone="danger" text={failure} />
          <Text tone="muted">{t('storage.untouched')}</Text>
        </>
      ) : !backup ? (
        <Working label={t('backup.checking')} percent={examined.percent} />
      ) : busy ? (
        <Working label={t('backup.restoring')} percent={percent} />
      ) : (
        <>
          <OutlineCard
            title={t('backup.madeAt', {
              when: formatInstant(backup.createdAt, language),
            })}
            {...backup}
          />
          <Replaced by={backup.outline} />
        </>
      )}
    </Dialog>
  );
}
