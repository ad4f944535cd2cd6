import {useState, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {Chip} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {Pending} from '@/components/EmptyState';
import {SearchBox} from '@/components/Field';
import {ListRow} from '@/components/ListRow';
import type {Client} from '@/domain/api/firm';
import {allPages} from '@/domain/api/paging';
import {search, searchKey} from '@/domain/search/match';
import {useWords} from '@/i18n/useWords';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {useRemote} from '@/store/sessionHooks';

export type ChosenClient = Pick<Client, 'id' | 'name'>;

interface Props {
  /** Null for every client. */
  client: ChosenClient | null;
  onChange(client: ChosenClient | null): void;
}

const loadClients = async (api: FirmApi) =>
  (await allPages(api.clients)).map(client => ({
    ...client,
    key: searchKey(client.name, client.email),
  }));

function ClientList({onChange}: Pick<Props, 'onChange'>): ReactElement {
  const {t} = useWords();
  const remote = useRemote(loadClients);
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchBox label={t('console.searchClients')} onChangeText={setQuery} />
      <FlatList
        data={search(remote.data ?? [], query)}
        keyExtractor={({id}) => id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <ListRow
            title={t('inbox.allClients')}
            onPress={() => onChange(null)}
          />
        }
        ListEmptyComponent={remote.data ? undefined : <Pending {...remote} />}
        renderItem={({item}) => (
          <ListRow
            title={item.name}
            detail={item.email}
            onPress={() => onChange(item)}
          />
        )}
      />
    </>
  );
}

export function ClientFilter({client, onChange}: Props): ReactElement {
  const {t} = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        icon="filter-variant"
        label={client?.name ?? t('inbox.allClients')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog large title={t('inbox.client')} onClose={() => setOpen(false)}>
          <ClientList
            onChange={chosen => {
              setOpen(false);
              onChange(chosen);
            }}
          />
        </Dialog>
      )}
    </>
  );
}
