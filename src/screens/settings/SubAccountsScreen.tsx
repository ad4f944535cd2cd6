import {memo, useCallback, useMemo, useState, type ReactElement} from 'react';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Screen, useHeader} from '../../components/Screen';
import {postingName, type SubAccount} from '../../domain/chart/account';
import {finderBy} from '../../domain/settings/listing';
import {useWords} from '../../i18n/useWords';
import {saveSubAccount} from '../../store/chart';
import {useAppDispatch, useChart} from '../../store/hooks';
import {HideToggle} from './HideToggle';
import {SearchList} from './SearchList';
import {SubAccountDialog} from './SubAccountDialog';

const finder = finderBy((sub: SubAccount) => sub.name);

const SubAccountRow = memo(function Row({
  sub,
  account,
  onEdit,
}: {
  sub: SubAccount;
  account: string;
  onEdit(sub: SubAccount): void;
}) {
  const dispatch = useAppDispatch();
  return (
    <ListRow
      title={sub.name}
      detail={account}
      onPress={() => onEdit(sub)}
      after={
        <HideToggle
          name={sub.name}
          hidden={sub.hidden}
          onChange={hidden => dispatch(saveSubAccount({...sub, hidden}))}
        />
      }
    />
  );
});

export function SubAccountsScreen(): ReactElement {
  const {t, language} = useWords();
  const chart = useChart();
  const [editing, setEditing] = useState<SubAccount | 'new' | null>(null);
  useHeader(t('settings.subAccounts'));
  const find = useMemo(
    () => finder(chart.subAccounts, chart.accounts),
    [chart],
  );
  const row = useCallback(
    ({item}: {item: SubAccount}) => (
      <SubAccountRow
        sub={item}
        account={postingName(chart, item.accountId, null, language)}
        onEdit={setEditing}
      />
    ),
    [chart, language],
  );
  return (
    <Screen>
      <SearchList
        label={t('settings.searchSubAccounts')}
        find={find}
        row={row}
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
