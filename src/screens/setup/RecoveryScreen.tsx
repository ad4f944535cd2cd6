import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Card, Row} from '@/components/layout';
import {Screen} from '@/components/Screen';
import {Heading, Text} from '@/components/Text';
import {useReported} from '@/components/useAttempt';
import type {Problem} from '@/domain/problem';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch} from '@/store/hooks';
import {openBooks, resetSettings} from '@/store/opening';
import {RestoreButton} from '../backup/RestoreButton';
import {useRestore} from '../backup/useRestore';

/** These books are sound, so a backup would only replace them with older ones. */
const NOT_FOR_RESTORE = [
  'storage.openElsewhere',
  'storage.newer',
  'storage.upgradeFailed',
  'storage.settingsCorrupt',
];

export function RecoveryScreen({problem}: {problem: Problem}): ReactElement {
  const {t, explain} = useWords();
  const dispatch = useAppDispatch();
  const reported = useReported();
  const restore = useRestore();
  return (
    <Screen within="bare" scroll>
      <Card role="alert">
        <Row>
          <Icon name="database-alert-outline" size={32} tone="warning" />
          <Heading grow>{t('storage.recoveryTitle')}</Heading>
        </Row>
        <Text>{explain(problem)}</Text>
        <Text tone="muted">{t('storage.untouched')}</Text>
        <Button
          title={t('common.retry')}
          onPress={() => dispatch(openBooks())}
        />
        {problem.code === 'storage.settingsCorrupt' && (
          <Button
            kind="outline"
            title={t('storage.resetSettings')}
            onPress={() => reported(() => dispatch(resetSettings()))}
          />
        )}
        {!NOT_FOR_RESTORE.includes(problem.code) && (
          <RestoreButton onPress={restore.start} />
        )}
      </Card>
      {restore.dialog}
    </Screen>
  );
}
