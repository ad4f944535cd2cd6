import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import type {CopyGrid} from '@/domain/copyGrid/grid';
import {useWords} from '@/i18n/useWords';

/** On Home: the way back to a grid that was neither saved nor discarded. */
export function WaitingGrid({grid}: {grid: CopyGrid}): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    <Banner
      icon="table-edit"
      text={t('grid.waiting', {n: grid.rows.length})}
      action={{
        label: t('grid.resume'),
        onPress: () => navigation.navigate('CopyGrid'),
      }}
    />
  );
}
