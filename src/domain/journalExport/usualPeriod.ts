import type {ExportPlan} from './plan';
import {monthOf, monthPeriod, type Day, type Period} from '../calendar';

/** The batch's own period, or else the span of the accepted batches that are still to export. */
export function usualPeriod(
  {batches}: ExportPlan,
  today: Day,
  batchId?: string,
): Period {
  const accepted = batches.filter(
    ({id, status}) => status === 'accepted' && id === (batchId ?? id),
  );
  const waiting = accepted.filter(
    batch => batch.exportedSlipCount !== batch.slipCount,
  );
  const days = (waiting.length ? waiting : accepted.slice(-1))
    .flatMap(({periodFrom, periodTo}) => [periodFrom, periodTo])
    .sort();
  return days.length
    ? {from: days[0], to: days[days.length - 1]}
    : monthPeriod(monthOf(today));
}
