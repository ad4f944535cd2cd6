import {
  addMonths,
  dayIn,
  monthEnd,
  monthNumberOf,
  toMonth,
  yearOf,
  type Day,
  type Period,
} from './calendar';

/** A fiscal year goes by the calendar year in which it starts. */
export const fiscalYearOf = (dayOrMonth: string, startMonth: number): number =>
  yearOf(dayOrMonth) - (monthNumberOf(dayOrMonth) < startMonth ? 1 : 0);

export function fiscalPeriod(fiscalYear: number, startMonth: number): Period {
  const first = toMonth(fiscalYear, startMonth);
  return {from: dayIn(first, 1), to: monthEnd(addMonths(first, 11))};
}

/** The previous and the current fiscal year: where a new date may fall. */
export function entryWindow(today: Day, startMonth: number): Period {
  const year = fiscalYearOf(today, startMonth);
  return {
    from: fiscalPeriod(year - 1, startMonth).from,
    to: fiscalPeriod(year, startMonth).to,
  };
}
