import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {IconButton} from '@/components/Button';
import {Column, Row} from '@/components/layout';
import {Screen} from '@/components/Screen';
import {ShowMore} from '@/components/ShowMore';
import {Heading, Text} from '@/components/Text';
import {useAttempt} from '@/components/useAttempt';
import type {Batch} from '@/domain/sending/batch';
import {useWords} from '@/i18n/useWords';
import {syncWithFirm} from '@/store/firmSync';
import {useAppDispatch, useAppSelector, useBooksPart} from '@/store/hooks';
import {BatchCard} from './BatchCard';
import {LinkCard} from './LinkCard';
import {listPage} from './listPage';
import {SyncBanner} from './SyncBanner';
import {useBatchLog} from './useBatchLog';

const renderBatch = ({item}: {item: Batch}) => <BatchCard batch={item} />;

/** Made anew at each sign-in, so that no message outlives the session that it was about. */
export function FirmTab(): ReactElement {
  return <Batches key={useAppSelector(state => state.firm.generation)} />;
}

function Batches(): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const linked = useBooksPart('business').linkStatus === 'linked';
  const {batches, hasEarlier, showEarlier, busy, error} = useBatchLog();
  const pull = useAttempt();
  const refresh = () => pull.run(() => dispatch(syncWithFirm()));
  useFocusEffect(
    useCallback(() => {
      void dispatch(syncWithFirm());
    }, [dispatch]),
  );
  return (
    <Screen within="tab">
      <FlatList
        data={batches}
        renderItem={renderBatch}
        refreshing={pull.busy}
        onRefresh={refresh}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listPage}
        ListHeaderComponent={
          <Column gap={12}>
            <LinkCard />
            <SyncBanner />
            {(linked || batches.length > 0) && (
              <Row>
                <Heading grow>{t('firm.history')}</Heading>
                <IconButton
                  icon="refresh"
                  label={t('firm.refresh')}
                  disabled={pull.busy}
                  onPress={refresh}
                />
              </Row>
            )}
          </Column>
        }
        ListEmptyComponent={
          linked ? <Text tone="muted">{t('firm.noHistory')}</Text> : undefined
        }
        ListFooterComponent={
          hasEarlier ? (
            <ShowMore
              title={t('firm.earlier')}
              busy={busy}
              error={error}
              onPress={showEarlier}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
