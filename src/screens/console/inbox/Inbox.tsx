import {useFocusEffect} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {EmptyState, Pending} from '@/components/EmptyState';
import {Fill, Row} from '@/components/layout';
import {ShowMore} from '@/components/ShowMore';
import {SERVER_STATUSES, type ServerStatus} from '@/domain/api/batch';
import {useWords} from '@/i18n/useWords';
import {listPage} from '@/screens/firm/listPage';
import {RemoteList} from '../RemoteList';
import {ClientFilter, type ChosenClient} from './ClientFilter';
import {InboxRow} from './InboxRow';
import {useInboxPages} from './useInboxPages';

/** The firm's batches. `businessId` fixes it to one client. */
export function Inbox({businessId}: {businessId?: string}): ReactElement {
  const {t, explain} = useWords();
  const [status, setStatus] = useState<ServerStatus>('submitted');
  const [client, setClient] = useState<ChosenClient | null>(null);
  const shownId = businessId ?? client?.id;
  const {remote, showMore} = useInboxPages(status, shownId);
  const {data: page, retry, problem} = remote;
  useFocusEffect(retry);
  return (
    <Fill>
      <Row
        wrap
        gap={0}
        justify="space-between"
        style={[listPage, styles.filters]}>
        <OptionChips
          hideLabel
          label={t('inbox.statusLabel')}
          options={SERVER_STATUSES.map(value => ({
            value,
            label: t(`inbox.status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
        <Row justify="space-between">
          {!businessId && <ClientFilter client={client} onChange={setClient} />}
          <IconButton
            icon="refresh"
            label={t('firm.refresh')}
            disabled={remote.loading}
            onPress={retry}
          />
        </Row>
      </Row>
      <RemoteList
        key={`${status} ${shownId}`}
        remote={page ? remote : {...remote, problem: null}}
        items={page?.items ?? []}
        keyOf={batch => batch.id}
        renderRow={batch => <InboxRow batch={batch} />}
        empty={
          page ? (
            <EmptyState
              icon="inbox-outline"
              text={t(`inbox.empty.${status}`)}
            />
          ) : (
            <Pending {...remote} />
          )
        }
        footer={
          page?.next ? (
            <ShowMore
              title={t('inbox.more')}
              busy={remote.loading}
              error={problem ? explain(problem) : undefined}
              onPress={showMore}
            />
          ) : undefined
        }
      />
    </Fill>
  );
}

const styles = StyleSheet.create({filters: {paddingVertical: 0, marginTop: 8}});
