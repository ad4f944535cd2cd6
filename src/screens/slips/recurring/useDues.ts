import {useMemo} from 'react';
import type {Books} from '@/domain/books';
import type {Due} from '@/domain/recurring/period';
import {duesOf, hasSlipFromCard} from '@/domain/recurring/schedule';
import {useToday} from '@/store/hooks';
import {useSchedule, type ScheduleState} from './useSchedule';

export interface Dues extends ScheduleState {
  /** This month's periods in any state, and those that are late, in date order. */
  periods: readonly Due[];
  /** Those of them that are due. */
  open: readonly Due[];
}

export function useDues(books: Books): Dues {
  const today = useToday();
  const schedule = useSchedule(books);
  const {series, upToDate} = schedule;
  const periods = useMemo(() => duesOf(series ?? [], today), [series, today]);
  // A card that was just saved goes at once, so that it cannot be entered twice.
  const open = periods.filter(
    due =>
      due.state === 'due' && (upToDate || !hasSlipFromCard(books.months, due)),
  );
  return {...schedule, periods, open};
}
