import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {ChoiceChips} from '@/components/Chip';
import {EmptyState} from '@/components/EmptyState';
import {Column, ListCard} from '@/components/layout';
import {PeriodPicker} from '@/components/PeriodPicker';
import {Screen} from '@/components/Screen';
import {TopTabs} from '@/components/TopTabs';
import {monthOf, monthPeriod, type Period} from '@/domain/calendar';
import {accountName} from '@/domain/chart/account';
import {isLedger, ledgerAccounts} from '@/domain/reports/ledger';
import {
  BOOK_KINDS,
  type BookKind,
  type ReportRequest,
} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {useBooksPart, useChart, useToday} from '@/store/hooks';
import {BookView} from './BookView';
import {ReportBar} from './ReportBar';

export function BooksTab(): ReactElement {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const chart = useChart();
  const {fiscalStartMonth} = useBooksPart('business');
  const [kind, setKind] = useState<BookKind>('cash');
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [chosenIds, setChosenIds] = useState<Record<string, string>>({});

  // Until a period is chosen it follows the calendar.
  const month = monthOf(today);
  const period = useMemo(
    () => chosenPeriod ?? monthPeriod(month),
    [chosenPeriod, month],
  );
  const accounts = isLedger(kind) ? ledgerAccounts(chart, kind) : [];
  const account =
    accounts.find(({id}) => id === chosenIds[kind]) ?? accounts[0];
  const accountId: string | undefined = account?.id;
  const choice = useMemo((): ReportRequest | null => {
    if (!isLedger(kind)) {
      return {kind, period};
    }
    return accountId ? {kind, period, accountId} : null;
  }, [kind, period, accountId]);

  return (
    <Screen within="tab">
      <TopTabs<BookKind>
        tabs={BOOK_KINDS.map(value => ({
          value,
          label: t(`books.title.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <ReportBar choice={choice}>
        <PeriodPicker
          period={period}
          today={today}
          fiscalStartMonth={fiscalStartMonth}
          onChange={setPeriod}
        />
      </ReportBar>
      <Column grow gap={6} style={styles.page}>
        {accounts.length > 1 && (
          <ChoiceChips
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
            onChange={id => setChosenIds({...chosenIds, [kind]: id})}
          />
        )}
        <ListCard style={styles.card}>
          {choice ? (
            <BookView choice={choice} />
          ) : (
            <EmptyState icon="book-open-variant" text={t('books.noAccount')}>
              <Button
                title={t('common.settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            </EmptyState>
          )}
        </ListCard>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {paddingHorizontal: 8, paddingBottom: 8},
  card: {flex: 1},
});
