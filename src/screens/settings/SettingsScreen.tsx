import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {version} from '~/package.json';
import {ListRow} from '@/components/ListRow';
import {RowsCard} from '@/components/RowsCard';
import {Screen, useHeader} from '@/components/Screen';
import {monthName} from '@/domain/calendar';
import {grouped} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import {useBooksPart, useChart} from '@/store/hooks';
import {SessionCard} from '../auth/SessionCard';
import {BackupCard} from '../backup/BackupCard';
import {OldBooksRow} from '../oldBooks/OldBooksRow';
import {BusinessDialog} from './BusinessDialog';
import {DisplayCard} from './DisplayCard';

export function SettingsScreen(): ReactElement {
  const {t, language} = useWords();
  const {navigate} = useNavigation();
  const business = useBooksPart('business');
  const phrases = useBooksPart('phrases');
  const {accounts, subAccounts} = useChart();
  const [editing, setEditing] = useState(false);
  useHeader(t('common.settings'));
  return (
    <Screen scroll>
      <RowsCard title={t('settings.business')}>
        <ListRow
          chevron
          icon="storefront-outline"
          title={business.name}
          detail={t('settings.businessDetail', {
            type: t(`setup.${business.entityType}`),
            month: monthName(business.fiscalStartMonth, language),
          })}
          onPress={() => setEditing(true)}
        />
        <ListRow
          chevron
          icon="wallet-outline"
          title={t('setup.openingBalances')}
          onPress={() => navigate('OpeningBalances')}
        />
        <OldBooksRow />
      </RowsCard>
      <RowsCard title={t('settings.pickLists')}>
        <ListRow
          chevron
          icon="format-list-bulleted"
          title={t('settings.accounts')}
          value={grouped(accounts.length)}
          onPress={() => navigate('Accounts')}
        />
        <ListRow
          chevron
          icon="file-tree"
          title={t('settings.subAccounts')}
          value={grouped(subAccounts.length)}
          onPress={() => navigate('SubAccounts')}
        />
        <ListRow
          chevron
          icon="comment-text-outline"
          title={t('settings.phrases')}
          value={grouped(phrases.length)}
          onPress={() => navigate('Phrases')}
        />
        <ListRow
          chevron
          icon="calendar-sync-outline"
          title={t('recurring.title')}
          detail={t('recurring.settingsDetail')}
          onPress={() => navigate('Recurring', {all: true})}
        />
      </RowsCard>
      <BackupCard />
      <SessionCard />
      <DisplayCard />
      <RowsCard title={t('settings.about')}>
        <ListRow
          icon="information-outline"
          title={t('common.appName')}
          detail={t('settings.version', {version})}
        />
        <ListRow
          icon="format-font"
          title={t('settings.font')}
          detail={t('settings.fontCredit')}
        />
      </RowsCard>
      {editing && <BusinessDialog onClose={() => setEditing(false)} />}
    </Screen>
  );
}
