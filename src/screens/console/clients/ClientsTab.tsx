import {useState, type ReactElement} from 'react';
import {EmptyState, Pending} from '@/components/EmptyState';
import {SearchBox} from '@/components/Field';
import type {Client} from '@/domain/api/firm';
import {allPages} from '@/domain/api/paging';
import {problemOf} from '@/domain/problem';
import {search, searchKey} from '@/domain/search/match';
import {useWords} from '@/i18n/useWords';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {useRemote} from '@/store/sessionHooks';
import {RemoteList} from '../RemoteList';
import {useOpened} from '../useOpened';
import {ClientActions} from './ClientActions';
import {ClientRow, type ListedClient} from './ClientRow';
import {InviteCard} from './InviteCard';

/** An older server does not list them. */
const unlinkedClients = (api: FirmApi) =>
  allPages(api.unlinkedClients).catch(error => {
    if (problemOf(error).code !== 'api.serverOutdated') {
      throw error;
    }
    return [];
  });

async function load(api: FirmApi) {
  const [firm, linked, unlinked] = await Promise.all([
    api.firm(),
    allPages(api.clients),
    unlinkedClients(api),
  ]);
  const clients = [...linked, ...unlinked].map((client, at) => ({
    ...client,
    unlinked: at >= linked.length,
    key: searchKey(client.name, client.email),
  }));
  return {firm, clients};
}

export function ClientsTab({
  onShowBatches,
}: {
  onShowBatches(client: Client): void;
}): ReactElement {
  const {t} = useWords();
  const remote = useRemote(load);
  const [query, setQuery] = useState('');
  const [opened, open] = useOpened<ListedClient>();
  if (!remote.data) {
    return <Pending {...remote} />;
  }
  const {firm, clients} = remote.data;
  return (
    <>
      <RemoteList
        remote={remote}
        items={search(clients, query)}
        keyOf={client => client.id}
        renderRow={client => (
          <ClientRow client={client} onPress={() => open(client)} />
        )}
        header={
          <>
            <InviteCard firm={firm} onChanged={remote.retry} />
            <SearchBox
              label={t('console.searchClients')}
              onChangeText={setQuery}
            />
          </>
        }
        empty={
          <EmptyState
            icon={clients.length ? 'magnify' : 'account-group-outline'}
            text={t(clients.length ? 'console.noMatch' : 'console.noClients')}
          />
        }
      />
      {opened && (
        <ClientActions
          key={opened.key}
          client={opened.item}
          onShowBatches={() => onShowBatches(opened.item)}
          onChanged={remote.retry}
        />
      )}
    </>
  );
}
