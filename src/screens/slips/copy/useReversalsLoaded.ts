import {useEffect} from 'react';
import {recent, storedMonths} from '@/domain/books';
import type {Month} from '@/domain/calendar';
import {monthsOfReversal} from '@/domain/slips/reversal';
import {loadMonths} from '@/store/commit';
import {useAppDispatch, useGetBooks} from '@/store/hooks';

/** For a month that is older than those read after start-up: reads the later ones, where its reversals are. */
export function useReversalsLoaded(month: Month): void {
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  useEffect(() => {
    const books = getBooks();
    if (
      books.summaries[month] &&
      !recent(storedMonths(books)).includes(month)
    ) {
      // A month that cannot be read says so where it is asked for.
      dispatch(loadMonths(monthsOfReversal(books, month))).catch(() => {});
    }
  }, [dispatch, getBooks, month]);
}
