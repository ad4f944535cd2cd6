import {useState} from 'react';
import {monthOf, type Month} from '@/domain/calendar';
import {periodsIn} from '@/domain/recurring/schedule';
import {useToday} from '@/store/hooks';
import type {Dues} from './useDues';

export interface ShownMonth extends Pick<Dues, 'periods' | 'open'> {
  month: Month;
  /** Today's month, which also has what is late. */
  isCurrent: boolean;
  goTo(month: Month): void;
}

export function useShownMonth(dues: Dues): ShownMonth {
  const current = monthOf(useToday());
  const [month, setMonth] = useState(current);
  const isCurrent = month === current;
  const periods = isCurrent
    ? dues.periods
    : periodsIn(dues.series ?? [], month);
  return {
    month,
    isCurrent,
    periods,
    open: isCurrent ? dues.open : periods.filter(({state}) => state === 'due'),
    goTo: to => setMonth(to < current ? to : current),
  };
}
