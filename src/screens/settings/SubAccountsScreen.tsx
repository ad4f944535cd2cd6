import {memo, useState, type ReactElement} from 'react';
import {EmptyState} from '@/components/EmptyState';
import {ListRow} from '@/components/ListRow';
import {Screen, useHeader} from '@/components/Screen';
import type {SubAccount} from '@/domain/chart/account';
import {searchableSub} from '@/domain/chart/accountSearch';
import {finderBy} from '@/domain/settings/listing';
import {useWords} from '@/i18n/useWords';
import {saveSubAccount} from '@/store/chart';
import {useAppDispatch, useBooksPart} from '@/store/hooks';
import {ByAccountList, type RowProps} from './ByAccountList';
import {DeleteFromChart} from './DeleteFromChart';
import {HideToggle} from './HideToggle';
import {SubAccountDialog} from './SubAccountDialog';

const finder = finderBy(searchableSub);

const SubAccountRow = memo(function Row({
  item: sub,
  account,
  onEdit,
}: RowProps<SubAccount>) {
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title={sub.name}
      detail={account}
      value={sub.shortCode}
      onPress={() => onEdit(sub)}
      after={
        <>
          <HideToggle
            name={sub.name}
            hidden={sub.hidden}
            onChange={hidden => dispatch(saveSubAccount({...sub, hidden}))}
          />
          <DeleteFromChart id={sub.id} name={sub.name} />
        </>
      }
    />
  );
});

export function SubAccountsScreen(): ReactElement {
  const {t} = useWords();
  const subAccounts = useBooksPart('subAccounts');
  const [editing, setEditing] = useState<SubAccount | 'new' | null>(null);
  useHeader(t('settings.subAccounts'));
  return (
    <Screen>
      <ByAccountList
        label={t('settings.searchSubAccounts')}
        items={subAccounts}
        finder={finder}
        Row={SubAccountRow}
        onEdit={setEditing}
        empty={
          <EmptyState icon="file-tree" text={t('settings.noSubAccounts')} />
        }
        onAdd={() => setEditing('new')}
      />
      {editing && (
        <SubAccountDialog
          sub={editing === 'new' ? undefined : editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
