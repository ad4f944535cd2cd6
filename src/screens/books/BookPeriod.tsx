import type {ReactElement} from 'react';
import {PeriodPicker} from '@/components/PeriodPicker';
import type {Period} from '@/domain/calendar';
import {useBooksPart, useToday} from '@/store/hooks';

/** The period picker, in this business's fiscal years. */
export function BookPeriod(props: {
  period: Period;
  onChange(period: Period): void;
}): ReactElement {
  const today = useToday();
  const {fiscalStartMonth} = useBooksPart('business');
  return (
    <PeriodPicker
      {...props}
      today={today}
      fiscalStartMonth={fiscalStartMonth}
    />
  );
}
