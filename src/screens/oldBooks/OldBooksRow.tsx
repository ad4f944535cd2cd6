import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {ListRow} from '@/components/ListRow';
import {grouped, sum} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import {useBooksPart} from '@/store/hooks';

/** In Settings. */
export function OldBooksRow(): ReactElement {
  const {t} = useWords();
  const {navigate} = useNavigation();
  const slips = sum(Object.values(useBooksPart('oldBooks').months));
  return (
    <ListRow
      chevron
      icon="history"
      title={t('oldBooks.title')}
      detail={t('oldBooks.settingsDetail')}
      value={slips ? grouped(slips) : undefined}
      onPress={() => navigate('OldBooks')}
    />
  );
}
