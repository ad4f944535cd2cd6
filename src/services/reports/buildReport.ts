import type {Books} from '@/domain/books';
import {formatPeriod} from '@/domain/calendar';
import type {ReportRequest, Content, Report} from '@/domain/reports/report';
import {balancesContent} from './balancesContent';
import type {Translator} from './entryWords';
import {compositionContent, dailyContent, monthlyContent} from './graphContent';
import {journalContent} from './journalContent';
import {ledgerContent} from './ledgerContent';
import {revenueContent} from './revenueContent';

function reportContent(
  books: Books,
  request: ReportRequest,
  translator: Translator,
): Content {
  const {kind, period} = request;
  switch (kind) {
    case 'balances':
      return balancesContent(books, period, translator);
    case 'ledger':
      return ledgerContent(books, request, translator);
    case 'journalList':
    case 'journalBook':
      return journalContent(books, {kind, period}, translator);
    case 'revenueAndExpense':
      return revenueContent(books, period, translator);
    case 'daily':
      return dailyContent(books, period, translator);
    case 'monthlySales':
      return monthlyContent(books, period, translator);
    case 'expenseComposition':
      return compositionContent(books, period, translator);
  }
}

/** Throws `MonthsNotLoaded` for months that it needs and that are still on disk. */
export const buildReport = (
  books: Books,
  request: ReportRequest,
  translator: Translator,
): Report => ({
  ...reportContent(books, request, translator),
  business: books.business.name,
  period: formatPeriod(request.period, translator.language),
  unit: translator.t('books.inYen'),
  language: translator.language,
});
