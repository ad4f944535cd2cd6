import type {StaticScreenProps} from '@react-navigation/native';
import {useMemo, useState, type ReactElement} from 'react';
import {Screen, useHeader} from '@/components/Screen';
import type {Period} from '@/domain/calendar';
import type {LedgerSubject} from '@/domain/reports/balanceList';
import {useWords} from '@/i18n/useWords';
import {subjectName} from '@/services/reports/ledgerContent';
import {useChart} from '@/store/hooks';
import {BookCard} from './BookCard';
import {BookPeriod} from './BookPeriod';
import {BookView} from './BookView';
import {ReportBar} from './ReportBar';

/** The ledger of any account or sub-account. */
export function LedgerScreen({
  route: {params},
}: StaticScreenProps<LedgerSubject & {period: Period}>): ReactElement {
  const words = useWords();
  const [period, setPeriod] = useState(params.period);
  const request = useMemo(
    () => ({...params, kind: 'ledger', period}) as const,
    [params, period],
  );
  useHeader(subjectName(useChart(), params, words));
  return (
    <Screen>
      <ReportBar request={request}>
        <BookPeriod period={period} onChange={setPeriod} />
      </ReportBar>
      <BookCard>
        <BookView request={request} />
      </BookCard>
    </Screen>
  );
}
