import {memo, useCallback, useState, type ReactElement} from 'react';
import {AccountDialog} from '@/components/AccountDialog';
import {ListRow} from '@/components/ListRow';
import {Screen, useHeader} from '@/components/Screen';
import {accountName, type Account} from '@/domain/chart/account';
import {searchAccounts} from '@/domain/chart/accountSearch';
import {newAccount} from '@/domain/chart/editing';
import {useWords} from '@/i18n/useWords';
import {saveAccount} from '@/store/chart';
import {useAppDispatch, useBooksPart} from '@/store/hooks';
import {HideToggle} from './HideToggle';
import {SearchList} from './SearchList';

const AccountRow = memo(function Row({
  account,
  onEdit,
}: {
  account: Account;
  onEdit(account: Account): void;
}) {
  const {t, language} = useWords();
  const dispatch = useAppDispatch();
  const name = accountName(account, language);
  return (
    <ListRow
      title={name}
      detail={[
        account.code,
        t(`chart.category.${account.category}`),
        t(`slip.tax.${account.defaultTax}`),
      ].join(' · ')}
      onPress={() => onEdit(account)}
      after={
        <HideToggle
          name={name}
          hidden={account.hidden}
          onChange={hidden => dispatch(saveAccount({...account, hidden}))}
        />
      }
    />
  );
});

export function AccountsScreen(): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const accounts = useBooksPart('accounts');
  const [editing, setEditing] = useState<Account | null>(null);
  useHeader(t('settings.accounts'));
  const find = useCallback(
    (query: string) => searchAccounts(accounts, query),
    [accounts],
  );
  const row = useCallback(
    ({item}: {item: Account}) => (
      <AccountRow account={item} onEdit={setEditing} />
    ),
    [],
  );
  return (
    <Screen>
      <SearchList
        label={t('settings.searchAccounts')}
        find={find}
        row={row}
        onAdd={() => setEditing(newAccount(accounts, 'expense'))}
      />
      {editing && (
        <AccountDialog
          account={editing}
          accounts={accounts}
          onSave={account => dispatch(saveAccount(account))}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
