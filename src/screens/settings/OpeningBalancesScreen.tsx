import {useState, type ReactElement} from 'react';
import {AccountDialog} from '@/components/AccountDialog';
import {Button} from '@/components/Button';
import {Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {ListCard, Row} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {Screen, useHeader} from '@/components/Screen';
import {Text} from '@/components/Text';
import type {OpeningBalance} from '@/domain/business';
import {postingName, type Account} from '@/domain/chart/account';
import {newAccount} from '@/domain/chart/editing';
import {grouped, yen} from '@/domain/money';
import {moneyBalances} from '@/domain/settings/openingBalances';
import {useWords} from '@/i18n/useWords';
import {saveAccount} from '@/store/chart';
import {useAppDispatch, useBooksPart, useChart} from '@/store/hooks';
import {saveOpeningBalance} from '@/store/settings';

function BalanceDialog({
  name,
  balance,
  onClose,
}: {
  name: string;
  balance: OpeningBalance;
  onClose(): void;
}): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const first = balance.amount ? grouped(balance.amount) : '';
  const [typed, setTyped] = useState(first);
  return (
    <FormDialog
      title={name}
      changed={typed !== first}
      onSave={() => dispatch(saveOpeningBalance(balance, typed))}
      onClose={onClose}>
      {({save, error}) => (
        <Field
          autoFocus
          selectTextOnFocus
          label={t('settings.openingBalance')}
          keyboardType="numbers-and-punctuation"
          placeholder="0"
          defaultValue={first}
          error={error}
          onChangeText={setTyped}
          onSubmitEditing={save}
        />
      )}
    </FormDialog>
  );
}

export function OpeningBalancesScreen(): ReactElement {
  const {t, language} = useWords();
  const dispatch = useAppDispatch();
  const chart = useChart();
  const openingBalances = useBooksPart('openingBalances');
  const [editing, setEditing] = useState<OpeningBalance | null>(null);
  const [bank, setBank] = useState<Account | null>(null);
  const nameOf = ({accountId, subAccountId}: OpeningBalance) =>
    postingName(chart, accountId, subAccountId, language);
  useHeader(t('setup.openingBalances'));
  return (
    <Screen scroll>
      <Text tone="muted">{t('settings.openingHint')}</Text>
      <ListCard>
        {moneyBalances(chart.accounts, openingBalances).map(balance => (
          <ListRow
            chevron
            key={balance.subAccountId ?? balance.accountId}
            title={nameOf(balance)}
            value={yen(balance.amount)}
            onPress={() => setEditing(balance)}
          />
        ))}
      </ListCard>
      <Row>
        <Button
          kind="clear"
          icon="plus"
          title={t('setup.addBank')}
          onPress={() => setBank(newAccount(chart.accounts, 'asset', 'bank'))}
        />
      </Row>
      {editing && (
        <BalanceDialog
          name={nameOf(editing)}
          balance={editing}
          onClose={() => setEditing(null)}
        />
      )}
      {bank && (
        <AccountDialog
          account={bank}
          accounts={chart.accounts}
          onSave={account => dispatch(saveAccount(account))}
          onClose={() => setBank(null)}
        />
      )}
    </Screen>
  );
}
