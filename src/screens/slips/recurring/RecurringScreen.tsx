import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {EmptyState, Pending} from '@/components/EmptyState';
import {Fill} from '@/components/layout';
import {Screen, useHeader} from '@/components/Screen';
import {TopTabs} from '@/components/TopTabs';
import type {Series} from '@/domain/recurring/period';
import {seriesFrom, seriesOfSlip} from '@/domain/recurring/plan';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useShownBooks} from '../list/useShownBooks';
import {MonthOfPeriods} from './MonthOfPeriods';
import {PlanDialog} from './PlanDialog';
import {SeriesList} from './SeriesList';
import {useDues} from './useDues';
import {useShownMonth} from './useShownMonth';

type Params =
  | {
      /** Starts on the list of them all. */
      all?: boolean;
      /** Opens this slip's plan at once, and goes back when that is closed. */
      repeat?: Slip;
    }
  | undefined;

export function RecurringScreen({
  route: {params},
}: StaticScreenProps<Params>): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const books = useShownBooks();
  const dues = useDues(books);
  const {series, upToDate} = dues;
  const shown = useShownMonth(dues);
  const start = shown.isCurrent ? 'due' : {dueIn: shown.month};
  const repeat = params?.repeat;
  const [tab, setTab] = useState(params?.all || repeat ? 'all' : 'month');
  const [opened, setOpened] = useState<Series>();
  if (repeat && !opened && series && upToDate) {
    setOpened(seriesOfSlip(series, repeat.id) ?? seriesFrom(repeat));
  }
  useHeader(t('recurring.title'));
  return (
    <Screen
      footer={
        tab === 'month' &&
        shown.open.length > 0 && (
          <>
            <Fill />
            <Button
              wide
              title={t('recurring.enterAll')}
              onPress={() => navigation.navigate('CopyGrid', {start})}
            />
          </>
        )
      }>
      {!series || dues.problem ? (
        <Pending {...dues} />
      ) : series.length === 0 ? (
        <EmptyState icon="calendar-sync-outline" text={t('recurring.none')} />
      ) : (
        <>
          <TopTabs
            tabs={[
              {value: 'month', label: t('recurring.byMonth')},
              {value: 'all', label: t('recurring.all', {n: series.length})},
            ]}
            value={tab}
            onChange={setTab}
          />
          {tab === 'month' ? (
            <MonthOfPeriods shown={shown} drafts={books.drafts} />
          ) : (
            <SeriesList all={series} onOpen={setOpened} />
          )}
        </>
      )}
      {opened && (
        <PlanDialog
          series={opened}
          onClose={() => (repeat ? navigation.goBack() : setOpened(undefined))}
        />
      )}
    </Screen>
  );
}
