import {useMemo, useState, type ReactElement} from 'react';
import {MonthStepper, Stepper} from '@/components/MonthStepper';
import {Screen} from '@/components/Screen';
import {TopTabs} from '@/components/TopTabs';
import {monthOf, monthPeriod, type Period} from '@/domain/calendar';
import {fiscalPeriod, fiscalYearOf} from '@/domain/fiscalYear';
import {GRAPH_KINDS, type GraphKind} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {useBooksPart, useToday} from '@/store/hooks';
import {BookPeriod} from '../books/BookPeriod';
import {ReportBar} from '../books/ReportBar';
import {GraphCard} from './GraphCard';

export function GraphsTab(): ReactElement {
  const {t} = useWords();
  const today = useToday();
  const {fiscalStartMonth} = useBooksPart('business');
  const [kind, setKind] = useState<GraphKind>('daily');
  const [chosen, setChosen] = useState<Partial<Record<GraphKind, Period>>>({});
  const choose = (period: Period) => setChosen({...chosen, [kind]: period});

  // Until a graph's period is chosen it follows the calendar.
  const {from, to} =
    chosen[kind] ??
    (kind === 'monthlySales'
      ? fiscalPeriod(fiscalYearOf(today, fiscalStartMonth), fiscalStartMonth)
      : monthPeriod(monthOf(today)));
  const request = useMemo(() => ({kind, period: {from, to}}), [kind, from, to]);
  const year = fiscalYearOf(from, fiscalStartMonth);

  return (
    <Screen within="tab">
      <TopTabs<GraphKind>
        tabs={GRAPH_KINDS.map(value => ({
          value,
          label: t(`graphs.tab.${value}`),
        }))}
        value={kind}
        onChange={setKind}
      />
      <ReportBar request={request}>
        {kind === 'daily' ? (
          <MonthStepper
            month={monthOf(from)}
            onChange={month => choose(monthPeriod(month))}
          />
        ) : kind === 'monthlySales' ? (
          <Stepper
            label={t('common.fiscalYear', {year})}
            unit="Year"
            onStep={by => choose(fiscalPeriod(year + by, fiscalStartMonth))}
          />
        ) : (
          <BookPeriod period={request.period} onChange={choose} />
        )}
      </ReportBar>
      <GraphCard key={kind} request={request} />
    </Screen>
  );
}
