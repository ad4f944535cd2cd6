import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {useWords} from '@/i18n/useWords';

/** Starts `useRestore`, on Setup and on the recovery screen. */
export function RestoreButton({onPress}: {onPress(): void}): ReactElement {
  const {t} = useWords();
  return (
    <Button
      kind="clear"
      icon="backup-restore"
      title={t('backup.restore')}
      onPress={onPress}
    />
  );
}
