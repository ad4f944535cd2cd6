import {monthPeriod} from '../../src/domain/calendar';
import type {Choice} from '../../src/domain/reports/report';
import type {Slip} from '../../src/domain/slips/slip';
import type {Language} from '../../src/domain/text';
import {i18n} from '../../src/i18n';
import {buildReport} from '../../src/services/documents/buildReport';
import {account, seedWith} from '../support/seeds';
import {startApp} from '../support/testApp';

export const JANUARY = monthPeriod('2027-01');
export const CASH_BOOK: Choice = {
  kind: 'cash',
  accountId: account(111),
  period: JANUARY,
};

export async function reportOn(
  slips: Slip[],
  choice: Choice,
  language: Language = 'en',
  name = '喫茶みどり',
) {
  const app = await startApp({seed: seedWith(slips, {name})});
  const wording = {t: i18n.getFixedT(language), language};
  return {
    device: app.device,
    report: buildReport(app.books(), choice, wording),
  };
}
