import {useNavigation} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Pending} from '@/components/EmptyState';
import {Column, Row} from '@/components/layout';
import {PeriodPicker} from '@/components/PeriodPicker';
import {Screen, useHeader} from '@/components/Screen';
import {Text} from '@/components/Text';
import {useAttempt} from '@/components/useAttempt';
import {countsOf} from '@/domain/api/batchRules';
import {NO_SLIPS, storedMonthsIn} from '@/domain/books';
import {formatMonth} from '@/domain/calendar';
import {leftOut, sendableIn, unsentPeriod} from '@/domain/sending/unsent';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector, useToday} from '@/store/hooks';
import {sendPeriod} from '@/store/sending/queue';
import {useReadable} from '@/store/sending/useReadable';
import {useLayout} from '@/theme/styles';
import {UnansweredSlips} from '../guided/UnansweredSlips';
import {useShownBooks} from '../slips/list/useShownBooks';
import {countsText} from './batchWords';
import {SendList} from './SendList';

export function SendScreen(): ReactElement {
  const words = useWords();
  const {t} = words;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const phone = useLayout() === 'phone';
  const today = useToday();
  const books = useShownBooks();
  const [period, setPeriod] = useState(() => unsentPeriod(books, today));
  const {result, ...loading} = useReadable(
    books,
    useCallback(readable => sendableIn(readable, period), [period]),
  );
  const slips = result ?? NO_SLIPS;
  const damaged = useAppSelector(state => state.firm.damagedMonths).filter(
    month =>
      books.summaries[month].unsent > 0 &&
      storedMonthsIn(books, period).includes(month),
  );
  const {run, busy, error} = useAttempt();
  useHeader(t('firm.sendTitle'));
  const {drafts, changes} = leftOut(books, period, slips);
  const send = () =>
    run(async () => {
      await dispatch(sendPeriod(period));
      navigation.goBack();
    });
  return (
    <Screen
      footer={
        <Column grow>
          {error && <Banner tone="danger" text={error} />}
          <View style={phone ? styles.stacked : styles.beside}>
            <Column gap={0} grow={!phone}>
              <Text bold>{countsText(words, countsOf(slips))}</Text>
              <Text size="small" tone="muted">
                {t('firm.readOnlyAfter')}
              </Text>
            </Column>
            <Button
              icon="send"
              title={t('firm.sendTo', {
                firm: books.firmLink.firmName ?? t('common.tabs.firm'),
              })}
              disabled={slips.length === 0}
              busy={busy}
              onPress={send}
            />
          </View>
        </Column>
      }>
      <Column pad={8}>
        <Row justify="center">
          <PeriodPicker
            period={period}
            today={today}
            fiscalStartMonth={books.business.fiscalStartMonth}
            onChange={setPeriod}
          />
        </Row>
        {damaged.length > 0 && (
          <Banner
            tone="danger"
            text={t('firm.damagedLeftOut', {
              months: damaged
                .map(month => formatMonth(month, words.language))
                .join(', '),
            })}
          />
        )}
        {books.conflicts.length > 0 && (
          <Banner tone="warning" text={t('firm.questionsLeftOut')} />
        )}
        <UnansweredSlips slips={slips} />
        {drafts > 0 && (
          <Banner tone="warning" text={t('firm.draftsLeftOut', {n: drafts})} />
        )}
        {changes > 0 && (
          <Banner
            tone="warning"
            text={t('firm.changesLeftOut', {n: changes})}
          />
        )}
      </Column>
      {result ? <SendList slips={slips} /> : <Pending {...loading} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stacked: {gap: 6},
  beside: {flexDirection: 'row', alignItems: 'center', gap: 8},
});
