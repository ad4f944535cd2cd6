import type {ReactElement} from 'react';
import {Button} from '../../components/Button';
import {useWords} from '../../i18n/useWords';
import {useRestore} from './useRestore';

/** Restores a backup file from Setup and from the recovery screen. */
export function RestoreButton(): ReactElement {
  const {t} = useWords();
  const {start, dialog} = useRestore();
  return (
    <>
      <Button
        kind="clear"
        icon="backup-restore"
        title={t('backup.restore')}
        onPress={start}
      />
      {dialog}
    </>
  );
}
