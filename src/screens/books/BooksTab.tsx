import {useNavigation} from '@react-navigation/native';
import {useLayoutEffect, useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '@/components/Button';
import {OptionChips} from '@/components/Chip';
import {EmptyState} from '@/components/EmptyState';
import {Screen} from '@/components/Screen';
import {TopTabs} from '@/components/TopTabs';
import {monthOf, monthPeriod, type Period} from '@/domain/calendar';
import {accountName} from '@/domain/chart/account';
import {isLedgerRole, ledgerAccounts} from '@/domain/reports/ledger';
import {
  BOOK_KINDS,
  type BookKind,
  type ReportRequest,
} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {useChart, useToday} from '@/store/hooks';
import {BookCard} from './BookCard';
import {BookMenu} from './BookMenu';
import {BookPeriod} from './BookPeriod';
import {BookView} from './BookView';
import {ReportBar} from './ReportBar';
import {useShortWindow} from './useShortWindow';

export function BooksTab(): ReactElement {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const chart = useChart();
  const short = useShortWindow();
  const {top} = useSafeAreaInsets();
  const [kind, setKind] = useState<BookKind>('cash');
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [chosenIds, setChosenIds] = useState<Partial<Record<BookKind, string>>>(
    {},
  );
  useLayoutEffect(
    () => navigation.setOptions({headerShown: !short}),
    [navigation, short],
  );

  // Until a period is chosen it follows the calendar.
  const month = monthOf(useToday());
  const period = useMemo(
    () => chosenPeriod ?? monthPeriod(month),
    [chosenPeriod, month],
  );
  const accounts = isLedgerRole(kind) ? ledgerAccounts(chart, kind) : [];
  const account =
    accounts.find(({id}) => id === chosenIds[kind]) ?? accounts[0];
  const accountId: string | undefined = account?.id;
  const request = useMemo((): ReportRequest | null => {
    if (!isLedgerRole(kind)) {
      return {kind, period};
    }
    return accountId ? {kind: 'ledger', period, accountId} : null;
  }, [kind, period, accountId]);

  function show(book: BookKind, id = chosenIds[book]) {
    setKind(book);
    setChosenIds({...chosenIds, [book]: id});
  }

  return (
    <Screen within="tab">
      {short ? (
        <View style={{height: top}} />
      ) : (
        <TopTabs<BookKind>
          tabs={BOOK_KINDS.map(value => ({
            value,
            label: t(`books.title.${value}`),
          }))}
          value={kind}
          onChange={book => show(book)}
        />
      )}
      <ReportBar request={request}>
        {short && (
          <BookMenu
            kind={kind}
            account={accounts.length > 1 ? account : undefined}
            onChange={show}
          />
        )}
        <BookPeriod period={period} onChange={setPeriod} />
      </ReportBar>
      {accounts.length > 1 && !short && (
        <View style={styles.accounts}>
          <OptionChips
            scroll
            hideLabel
            label={t('slip.account')}
            options={accounts.map(each => {
              const name = accountName(each, language);
              return {
                value: each.id,
                label: each.hidden ? t('books.hiddenAccount', {name}) : name,
              };
            })}
            value={accountId}
            onChange={id => show(kind, id)}
          />
        </View>
      )}
      <BookCard>
        {request ? (
          <BookView request={request} />
        ) : (
          <EmptyState icon="book-open-variant" text={t('books.noAccount')}>
            <Button
              title={t('common.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </EmptyState>
        )}
      </BookCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  accounts: {paddingHorizontal: 8, paddingBottom: 6},
});
