import {useCallback} from 'react';
import type {Report, ReportRequest} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {buildReport} from '@/services/reports/buildReport';
import type {Loading} from '@/store/hooks';
import {useShownBooks} from '../slips/list/useShownBooks';
import {useReading} from './useReading';

/** No report while its months load. Keep `request` stable with `useMemo`. */
export function useReport(
  request: ReportRequest,
): {report: Report | undefined} & Omit<Loading, 'ready'> {
  const words = useWords();
  const {result, ...loading} = useReading(
    useShownBooks(),
    useCallback(books => buildReport(books, request, words), [request, words]),
  );
  return {report: result, ...loading};
}
