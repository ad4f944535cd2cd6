import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {IconButton} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Column, Row} from '@/components/layout';
import {Screen} from '@/components/Screen';
import {Heading} from '@/components/Text';
import {TopTabs} from '@/components/TopTabs';
import type {Client} from '@/domain/api/firm';
import {useWords} from '@/i18n/useWords';
import {useAppSelector} from '@/store/hooks';
import {selectProfile} from '@/store/role';
import {themedStyles} from '@/theme/styles';
import {SessionCard} from '../auth/SessionCard';
import {DisplayCard} from '../settings/DisplayCard';
import {ClientsTab} from './clients/ClientsTab';
import {Inbox} from './inbox/Inbox';
import {PhrasesTab} from './phrases/PhrasesTab';
import {TemplatesTab} from './templates/TemplatesTab';

const TABS = ['inbox', 'templates', 'phrases', 'clients'] as const;

/** The staff's home. The device may have no books, so nothing under it reads them. */
export function ConsoleScreen(): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const firmName = useAppSelector(state => selectProfile(state)?.firmName);
  const [tab, setTab] = useState<(typeof TABS)[number]>('inbox');
  const [settings, setSettings] = useState(false);
  // The inbox is narrowed to this client.
  const [client, setClient] = useState<Client>();
  const show = (next: typeof tab, only?: Client) => {
    setTab(next);
    setClient(only);
  };
  return (
    <Screen within="bare">
      <Row style={styles.bar}>
        <Heading grow tone="accent" numberOfLines={1}>
          {firmName ?? t('console.title')}
        </Heading>
        <IconButton
          icon="cog-outline"
          label={t('common.settings')}
          onPress={() => setSettings(true)}
        />
      </Row>
      <TopTabs
        tabs={TABS.map(value => ({value, label: t(`console.tabs.${value}`)}))}
        value={tab}
        onChange={show}
      />
      {client && (
        <Column style={styles.only}>
          <Banner
            icon="filter-outline"
            text={t('console.only', {name: client.name})}
            action={{label: t('console.showAll'), onPress: () => show('inbox')}}
          />
        </Column>
      )}
      {tab === 'inbox' && <Inbox businessId={client?.id} />}
      {tab === 'templates' && <TemplatesTab />}
      {tab === 'phrases' && <PhrasesTab />}
      {tab === 'clients' && (
        <ClientsTab onShowBatches={only => show('inbox', only)} />
      )}
      {settings && (
        <Dialog title={t('common.settings')} onClose={() => setSettings(false)}>
          <DisplayCard />
          <SessionCard />
        </Dialog>
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  only: {paddingHorizontal: 12, paddingTop: 12},
  bar: {
    height: 52,
    paddingLeft: 16,
    paddingRight: 4,
    backgroundColor: colors.card,
  },
}));
