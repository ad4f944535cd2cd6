import {monthPeriod} from '@/domain/calendar';
import type {ReportRequest} from '@/domain/reports/report';
import type {Slip} from '@/domain/slips/slip';
import type {Language} from '@/domain/text';
import {i18n} from '@/i18n';
import {buildReport} from '@/services/reports/buildReport';
import {account, seedWith} from '~/support/books/seeds';
import {startApp} from '~/support/standIns/testApp';

export const JANUARY = monthPeriod('2027-01');
export const CASH_BOOK: ReportRequest = {
  kind: 'ledger',
  accountId: account(111),
  period: JANUARY,
};

export async function reportOn(
  slips: Slip[],
  request: ReportRequest,
  language: Language = 'en',
  name = '喫茶みどり',
) {
  const app = await startApp({seed: seedWith(slips, {name})});
  const translator = {t: i18n.getFixedT(language), language};
  return {
    device: app.device,
    report: buildReport(app.books(), request, translator),
  };
}
