import {useNavigation} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/Button';
import {Pending} from '../../../components/EmptyState';
import {Column, ListCard, Row} from '../../../components/layout';
import {Screen} from '../../../components/Screen';
import {NO_SLIPS} from '../../../domain/books';
import {formatMonth, monthOf, monthPeriod} from '../../../domain/calendar';
import type {Slip} from '../../../domain/slips/slip';
import {useWords} from '../../../i18n/useWords';
import {useMonthsLoaded, useToday} from '../../../store/hooks';
import {themedStyles, useLayout} from '../../../theme/styles';
import {BackupReminder} from '../../backup/BackupReminder';
import {NewSlipDialog} from '../NewSlipDialog';
import {Filters, type Filter} from './Filters';
import {savedBetween} from './listed';
import {NoSlips} from './NoSlips';
import {SectionBar} from './SectionBar';
import {SlipList} from './SlipList';
import {TodayCard} from './TodayCard';
import {useShownBooks} from './useShownBooks';

export function SlipsTab(): ReactElement {
  const {t, language} = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const wide = useLayout() === 'landscape';
  const books = useShownBooks();
  const today = useToday();
  const [filter, setFilter] = useState<Filter>({
    month: monthOf(today),
    type: null,
  });
  const [adding, setAdding] = useState(false);
  const [justSaved, setJustSaved] = useState<Slip>();
  const [seen, setSeen] = useState(books);
  if (seen !== books) {
    setSeen(books);
    const saved = savedBetween(seen, books);
    if (saved) {
      setJustSaved(saved);
      setFilter({
        month: monthOf(saved.date),
        type: filter.type === saved.type ? saved.type : null,
      });
    }
  }
  const loading = useMonthsLoaded(monthPeriod(filter.month));
  const stored = books.months[filter.month] ?? NO_SLIPS;
  const slips = useMemo(
    () =>
      stored
        .filter(slip => !filter.type || slip.type === filter.type)
        .reverse(),
    [stored, filter.type],
  );
  const overview = (
    <>
      <TodayCard books={books} />
      <BackupReminder />
    </>
  );
  const filters = <Filters filter={filter} onChange={setFilter} />;
  return (
    <Screen within="tab">
      <Row gap={0} grow align="stretch">
        <Column gap={0} grow>
          <Row pad={12} justify="flex-end">
            <Button
              icon="plus"
              title={t('list.new')}
              onPress={() => setAdding(true)}
            />
          </Row>
          <ListCard style={styles.card}>
            {wide && filters}
            <SlipList
              slips={slips}
              drafts={books.drafts}
              justSaved={justSaved}
              top={
                !wide && (
                  <>
                    <Column pad={12}>{overview}</Column>
                    {filters}
                  </>
                )
              }
              heading={
                slips.length > 0 && (
                  <SectionBar
                    title={t('list.monthCount', {
                      month: formatMonth(filter.month, language),
                      n: slips.length,
                    })}
                  />
                )
              }
              empty={
                loading.ready ? (
                  <NoSlips books={books} filter={filter} onChange={setFilter} />
                ) : (
                  <Pending {...loading} />
                )
              }
            />
          </ListCard>
        </Column>
        {wide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.cards}>
            {overview}
          </ScrollView>
        )}
      </Row>
      {adding && (
        <NewSlipDialog
          onChoose={start => navigation.navigate('Entry', {start})}
          onClose={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(() => ({
  card: {flex: 1, marginHorizontal: 12, marginBottom: 12},
  side: {width: 360, flexGrow: 0},
  cards: {gap: 12, paddingVertical: 12, paddingRight: 12},
}));
