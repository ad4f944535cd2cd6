import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {EmptyState} from '@/components/EmptyState';
import {Column} from '@/components/layout';
import {Screen} from '@/components/Screen';
import {ShowMore} from '@/components/ShowMore';
import {useToast} from '@/components/Toast';
import {useAttempt} from '@/components/useAttempt';
import {formatMonth} from '@/domain/calendar';
import {earlierMonths, shelvesOf} from '@/domain/receipts/gallery';
import type {Receipt} from '@/domain/receipts/receipt';
import {useWords} from '@/i18n/useWords';
import {loadMonths} from '@/store/commit';
import {useAppDispatch} from '@/store/hooks';
import {useShownBooks} from '../slips/list/useShownBooks';
import {AddReceipts} from './AddReceipts';
import {ReceiptGrid} from './ReceiptGrid';

export function ReceiptsTab(): ReactElement {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const books = useShownBooks();
  const {run, busy, error} = useAttempt();

  const sections = useMemo(
    () =>
      shelvesOf(books).map(({month, items}) => ({
        items,
        title: month
          ? t('receipts.monthHeading', {
              month: formatMonth(month, language),
              number: items.length,
            })
          : t('receipts.unlinkedHeading', {number: items.length}),
      })),
    [books, t, language],
  );
  const open = useCallback(
    ({id}: Receipt) => navigation.navigate('Receipt', {id}),
    [navigation],
  );

  const earlier = earlierMonths(books);
  const more =
    earlier.length > 0 ? (
      <Column pad={12}>
        <ShowMore
          error={error}
          title={t('receipts.earlier')}
          busy={busy}
          onPress={() => run(() => dispatch(loadMonths(earlier)))}
        />
      </Column>
    ) : null;

  return (
    <Screen within="tab">
      <Column grow gap={4} style={styles.page}>
        <AddReceipts
          onAdded={({length}) =>
            toast({text: t('receipts.added', {number: length})})
          }
        />
        {sections.length > 0 ? (
          <ReceiptGrid sections={sections} footer={more} onPress={open} />
        ) : (
          <EmptyState
            icon="receipt-text-outline"
            text={t(more ? 'receipts.noneRecent' : 'receipts.empty')}>
            {more}
          </EmptyState>
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {paddingHorizontal: 12, paddingTop: 12},
});
