import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {IconButton} from '@/components/Button';
import {ChoiceChips} from '@/components/Chip';
import {EmptyState, Pending} from '@/components/EmptyState';
import {Fill, Row} from '@/components/layout';
import {ShowMore} from '@/components/ShowMore';
import {useAttempt} from '@/components/useAttempt';
import {SERVER_STATUSES, type ServerStatus} from '@/domain/api/batch';
import {useWords} from '@/i18n/useWords';
import {useGetFirmApi, useRemote} from '@/store/sessionHooks';
import {RemoteList} from '../RemoteList';
import {ClientFilter, type ChosenClient} from './ClientFilter';
import {InboxRow} from './InboxRow';

/** The firm's batches, oldest first. `businessId` fixes it to one client. */
export function Inbox({businessId}: {businessId?: string}): ReactElement {
  const {t} = useWords();
  const getApi = useGetFirmApi();
  const [status, setStatus] = useState<ServerStatus>('submitted');
  const [client, setClient] = useState<ChosenClient | null>(null);
  const shownId = businessId ?? client?.id;
  const remote = useRemote(
    useCallback(
      api => api.inbox({status, businessId: shownId}),
      [status, shownId],
    ),
  );
  const {data: page, retry} = remote;
  useFocusEffect(retry);
  const more = useAttempt();
  const showMore = () =>
    more.run(async () => {
      const cursor = page?.next ?? undefined;
      const next = await getApi().inbox({status, businessId: shownId, cursor});
      remote.setData({...next, items: [...(page?.items ?? []), ...next.items]});
    });
  return (
    <Fill>
      <RemoteList
        remote={page ? remote : {...remote, problem: null}}
        items={page?.items ?? []}
        keyOf={batch => batch.id}
        renderRow={batch => <InboxRow batch={batch} />}
        header={
          <Row wrap gap={0} justify="space-between">
            <ChoiceChips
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
              {!businessId && (
                <ClientFilter client={client} onChange={setClient} />
              )}
              <IconButton
                icon="refresh"
                label={t('firm.refresh')}
                disabled={remote.loading}
                onPress={retry}
              />
            </Row>
          </Row>
        }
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
              busy={more.busy}
              error={more.error}
              onPress={showMore}
            />
          ) : undefined
        }
      />
    </Fill>
  );
}
