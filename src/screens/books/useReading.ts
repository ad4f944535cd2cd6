import {useMemo} from 'react';
import type {Books} from '@/domain/books';
import {dayIn, monthEnd} from '@/domain/calendar';
import {useMonthsLoaded, useToday, type Loading} from '@/store/hooks';
import {tryReading} from '@/store/reports';

/** Works something out from the books; no result while the months that it needs load. Keep `read` stable. */
export function useReading<Result>(
  books: Books,
  read: (books: Books) => Result,
): {result: Result | undefined} & Omit<Loading, 'ready'> {
  const today = useToday();
  const {result, missing} = useMemo(
    () => tryReading(books, read),
    [books, read],
  );
  const {problem, retry} = useMonthsLoaded(
    missing
      ? {from: dayIn(missing[0], 1), to: monthEnd(missing[missing.length - 1])}
      : {from: today, to: today},
  );
  return {result, problem, retry};
}
