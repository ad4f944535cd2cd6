import type {ReactElement} from 'react';
import {Pending} from '@/components/EmptyState';
import {Card} from '@/components/layout';
import {Screen} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {useAppSelector} from '@/store/hooks';
import {Working} from '../backup/Working';

/** Shown until the books are open, with progress while an earlier version's are converted. */
export function OpeningScreen(): ReactElement {
  const {t} = useWords();
  const percent = useAppSelector(state => state.status.upgradePercent);
  return percent === null ? (
    <Screen within="bare">
      <Pending />
    </Screen>
  ) : (
    <Screen within="bare" scroll>
      <Card>
        <Working label={t('storage.upgrading')} percent={percent} />
        <Text tone="muted">{t('storage.upgradeIsSafe')}</Text>
      </Card>
    </Screen>
  );
}
