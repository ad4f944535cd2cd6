import {useCallback, useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Column, ListCard} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {accountName} from '@/domain/chart/account';
import {byId} from '@/domain/memo';
import {
  findListedAccounts,
  type ListedAccount,
} from '@/domain/settings/listing';
import {useWords} from '@/i18n/useWords';
import {useBooksPart} from '@/store/hooks';
import {SearchList} from './SearchList';

interface Props {
  value: string | null;
  onChange(accountId: string | null): void;
  /** It may be left without an account, which means any. */
  optional?: boolean;
}

/** A form's account, chosen from a searchable list. */
export function AccountPicker({
  value,
  onChange,
  optional,
}: Props): ReactElement {
  const {t, language} = useWords();
  const accounts = useBooksPart('accounts');
  const [open, setOpen] = useState(false);
  const chosen = value && byId(accounts).get(value);
  const choose = useCallback(
    (id: string | null) => {
      setOpen(false);
      onChange(id);
    },
    [onChange],
  );
  const find = useCallback(
    (query: string) =>
      findListedAccounts(
        accounts.filter(account => !account.hidden),
        query,
      ),
    [accounts],
  );
  const row = useCallback(
    ({item: {account, word}}: {item: ListedAccount}) => (
      <ListRow
        title={accountName(account, language)}
        detail={`${account.code} · ${t(`chart.category.${account.category}`)}`}
        value={word && t('pickLists.matchedWord', {word})}
        onPress={() => choose(account.id)}
      />
    ),
    [choose, language, t],
  );
  const none = t(optional ? 'settings.anyAccount' : 'settings.chooseAccount');
  return (
    <Column gap={4}>
      <Text size="small" tone="muted" bold>
        {t('settings.account')}
      </Text>
      <ListCard>
        <ListRow
          chevron
          title={chosen ? accountName(chosen, language) : none}
          onPress={() => setOpen(true)}
        />
      </ListCard>
      {open && (
        <Dialog
          large
          title={t('settings.chooseAccount')}
          onClose={() => setOpen(false)}>
          <SearchList
            pad={0}
            label={t('settings.searchAccounts')}
            find={find}
            row={row}
            action={
              optional && (
                <Button
                  kind="outline"
                  title={none}
                  onPress={() => choose(null)}
                />
              )
            }
          />
        </Dialog>
      )}
    </Column>
  );
}
