import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AccountDialog} from '@/components/AccountDialog';
import {Button} from '@/components/Button';
import {Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {Row} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {Screen, useHeader} from '@/components/Screen';
import {Text} from '@/components/Text';
import {postingName, type Account} from '@/domain/chart/account';
import {accountKey} from '@/domain/chart/accountSearch';
import {newAccount} from '@/domain/chart/editing';
import {grouped, yen} from '@/domain/money';
import {search, searchKey} from '@/domain/search/match';
import {openingRows, type OpeningRow} from '@/domain/settings/openingBalances';
import {useWords} from '@/i18n/useWords';
import {saveAccount} from '@/store/chart';
import {useAppDispatch, useBooksPart, useChart, useToday} from '@/store/hooks';
import {saveOpeningBalance} from '@/store/settings';
import {SearchList} from './SearchList';
import {SubAccountDialog} from './SubAccountDialog';

function BalanceDialog({
  row,
  onClose,
}: {
  row: OpeningRow;
  onClose(): void;
}): ReactElement {
  const {t, language} = useWords();
  const dispatch = useAppDispatch();
  const chart = useChart();
  const first = row.amount ? grouped(row.amount) : '';
  const [typed, setTyped] = useState(first);
  const divided =
    !row.sub && chart.subAccounts.some(sub => sub.accountId === row.accountId);
  const hints = [
    row.account.category === 'liability' && t('books.opening.owed'),
    divided && t('books.opening.besideSubAccounts'),
  ];
  return (
    <FormDialog
      title={postingName(chart, row.accountId, row.subAccountId, language)}
      changed={typed !== first}
      onSave={() => dispatch(saveOpeningBalance(row, typed))}
      onClose={onClose}>
      {({save, error}) => (
        <Field
          autoFocus
          selectTextOnFocus
          numeric
          label={t('books.opening.label')}
          hint={hints.filter(Boolean).join('\n') || undefined}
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

function finder(rows: readonly OpeningRow[]) {
  let keyed: (OpeningRow & {key: string})[] | undefined;
  return (query: string): readonly OpeningRow[] => {
    if (!query.trim()) {
      return rows;
    }
    keyed ??= rows.map(row => ({
      ...row,
      key:
        (row.sub ? searchKey(row.sub.name, row.sub.reading ?? '') : '') +
        accountKey(row.account),
    }));
    return search(keyed, query);
  };
}

export function OpeningBalancesScreen(): ReactElement {
  const {t, language} = useWords();
  const dispatch = useAppDispatch();
  const chart = useChart();
  const today = useToday();
  const openingBalances = useBooksPart('openingBalances');
  const [editing, setEditing] = useState<OpeningRow | null>(null);
  const [bank, setBank] = useState<Account | null>(null);
  const [addingSub, setAddingSub] = useState(false);
  const find = useMemo(
    () => finder(openingRows({...chart, openingBalances})),
    [chart, openingBalances],
  );
  const row = useCallback(
    ({item}: {item: OpeningRow}) => (
      <ListRow
        chevron
        title={postingName(chart, item.accountId, item.subAccountId, language)}
        value={yen(item.amount)}
        onPress={() => setEditing(item)}
      />
    ),
    [chart, language],
  );
  useHeader(t('setup.openingBalances'));
  return (
    <Screen
      footer={
        <Row grow wrap gap={0} justify="center">
          <Button
            kind="clear"
            icon="plus"
            title={t('setup.addBank')}
            onPress={() => setBank(newAccount(chart.accounts, 'asset', 'bank'))}
          />
          <Button
            kind="clear"
            icon="plus"
            title={t('books.opening.addSubAccount')}
            onPress={() => setAddingSub(true)}
          />
        </Row>
      }>
      <Text tone="muted" style={styles.hint}>
        {t('books.opening.hint')}
      </Text>
      <SearchList label={t('books.opening.search')} find={find} row={row} />
      {editing && (
        <BalanceDialog row={editing} onClose={() => setEditing(null)} />
      )}
      {addingSub && <SubAccountDialog onClose={() => setAddingSub(false)} />}
      {bank && (
        <AccountDialog
          kindSettled
          today={today}
          account={bank}
          accounts={chart.accounts}
          onSave={account => dispatch(saveAccount(account))}
          onClose={() => setBank(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hint: {
    width: '100%',
    maxWidth: 760,
    alignSelf: 'center',
    paddingTop: 12,
    paddingHorizontal: 12,
  },
});
