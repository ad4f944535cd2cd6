import {memo, useCallback, useState, type ReactElement} from 'react';
import {AccountDialog} from '@/components/AccountDialog';
import {ListRow} from '@/components/ListRow';
import {Screen, useHeader} from '@/components/Screen';
import {accountName, type Account} from '@/domain/chart/account';
import {newAccount} from '@/domain/chart/editing';
import {useWords} from '@/i18n/useWords';
import {saveAccount} from '@/store/chart';
import {useAppDispatch, useBooksPart, useToday} from '@/store/hooks';
import {DeleteFromChart} from './DeleteFromChart';
import {HideToggle} from './HideToggle';
import {
  findListedAccounts,
  type ListedAccount,
} from '@/domain/settings/listing';
import {SearchList} from './SearchList';

const AccountRow = memo(function Row({
  account,
  word,
  onEdit,
}: {
  account: Account;
  word?: string;
  onEdit(account: Account): void;
}) {
  const {t, language} = useWords();
  const dispatch = useAppDispatch();
  const name = accountName(account, language);
  return (
    <ListRow
      title={word ? `${name} ${t('pickLists.matchedWord', {word})}` : name}
      detail={[
        account.code,
        t(`chart.category.${account.category}`),
        t(`slip.tax.${account.defaultTax}`),
      ].join(' · ')}
      value={account.shortCode}
      onPress={() => onEdit(account)}
      after={
        <>
          <HideToggle
            name={name}
            hidden={account.hidden}
            onChange={hidden => dispatch(saveAccount({...account, hidden}))}
          />
          <DeleteFromChart id={account.id} name={name} />
        </>
      }
    />
  );
});

export function AccountsScreen(): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const accounts = useBooksPart('accounts');
  const today = useToday();
  const [editing, setEditing] = useState<Account | null>(null);
  useHeader(t('settings.accounts'));
  const find = useCallback(
    (query: string) => findListedAccounts(accounts, query),
    [accounts],
  );
  const row = useCallback(
    ({item}: {item: ListedAccount}) => (
      <AccountRow account={item.account} word={item.word} onEdit={setEditing} />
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
          today={today}
          onSave={account => dispatch(saveAccount(account))}
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
