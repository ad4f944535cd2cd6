import {monthsBetween, type Day, type Month} from '../calendar';
import type {Slip, SlipContent} from '../slips/slip';
import type {Recurring, Timing} from './recurring';

/** A slip, and the period that it stands for. */
export interface Example {
  slip: SlipContent;
  month: Month;
}

export interface Period {
  recurring: Recurring;
  month: Month;
  /** `paused` and `ended` are not offered, but a slip may still settle them. */
  state: 'due' | 'entered' | 'skipped' | 'paused' | 'ended';
  /** The latest slip before this period, from which its own is proposed. */
  example: Example;
  /** The slip that settles it. */
  slip?: Slip;
  /** A slip that may be this period's, for the user to say. */
  doubt?: Slip;
}

/** A recurring slip with its periods, oldest first, as far as the first after today's month. */
export interface Series {
  recurring: Recurring;
  periods: Period[];
  /** The user's choice, or else what the entered slips show. */
  timing: Timing;
  amountVaries: boolean;
}

/** A period as its card shows it. */
export interface Due extends Period {
  id: string;
  series: Series;
  date: Day;
}

export const hasPeriodIn = (
  {firstMonth, interval}: Recurring,
  month: Month,
): boolean =>
  month >= firstMonth && monthsBetween(firstMonth, month) % interval === 0;

/** How far the example's period words and counters have to move. */
export function distanceOf({
  recurring,
  month,
  example,
}: Pick<Period, 'recurring' | 'month' | 'example'>) {
  const months = monthsBetween(example.month, month);
  return {months, periods: Math.round(months / recurring.interval)};
}
