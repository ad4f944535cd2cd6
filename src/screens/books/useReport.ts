import {useMemo} from 'react';
import {monthEnd, dayIn} from '@/domain/calendar';
import type {ReportRequest, Report} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {buildReport} from '@/services/reports/buildReport';
import {useMonthsLoaded, useToday, type Loading} from '@/store/hooks';
import {tryReading} from '@/store/reports';
import {useShownBooks} from '../slips/list/useShownBooks';

/** No report while its months load. Keep `choice` stable with `useMemo`. */
export function useReport(
  choice: ReportRequest,
): {report: Report | undefined} & Omit<Loading, 'ready'> {
  const words = useWords();
  const today = useToday();
  const books = useShownBooks();
  const {result, missing} = useMemo(
    () => tryReading(books, latest => buildReport(latest, choice, words)),
    [books, choice, words],
  );
  const {problem, retry} = useMonthsLoaded(
    missing
      ? {from: dayIn(missing[0], 1), to: monthEnd(missing[missing.length - 1])}
      : {from: today, to: today},
  );
  return {report: result, problem, retry};
}
