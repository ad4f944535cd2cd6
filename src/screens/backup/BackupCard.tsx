import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow} from '@/components/ListRow';
import {RowsCard} from '@/components/RowsCard';
import {useWords} from '@/i18n/useWords';
import {selectLastBackup} from '@/store/backup';
import {useAppSelector} from '@/store/hooks';
import {formatInstant} from './OutlineCard';
import {useRestore} from './useRestore';

export function BackupCard(): ReactElement {
  const {t, language} = useWords();
  const last = useAppSelector(selectLastBackup);
  const {navigate} = useNavigation();
  const restore = useRestore();
  return (
    <RowsCard title={t('backup.title')}>
      <ListRow
        chevron
        icon="content-save-outline"
        title={t('backup.make')}
        detail={
          last
            ? t('backup.last', {when: formatInstant(last, language)})
            : t('backup.none')
        }
        onPress={() => navigate('Backup')}
      />
      <ListRow
        chevron
        icon="backup-restore"
        title={t('backup.restore')}
        detail={t('backup.restoreDetail')}
        onPress={restore.start}
      />
      {restore.dialog}
    </RowsCard>
  );
}
