import type {Books} from '@/domain/books';
import {formatPeriod} from '@/domain/calendar';
import type {ReportRequest, Content, Report} from '@/domain/reports/report';
import type {Translator} from './entryWords';
import {compositionContent, dailyContent, monthlyContent} from './graphContent';
import {journalContent} from './journalContent';
import {ledgerContent} from './ledgerContent';
import {revenueContent} from './revenueContent';

function reportContent(
  books: Books,
  choice: ReportRequest,
  wording: Translator,
): Content {
  const {kind, period} = choice;
  switch (kind) {
    case 'cash':
    case 'pettyCash':
    case 'bank':
      return ledgerContent(books, choice, wording);
    case 'journalList':
    case 'journalBook':
      return journalContent(books, {kind, period}, wording);
    case 'revenueAndExpense':
      return revenueContent(books, period, wording);
    case 'daily':
      return dailyContent(books, period, wording);
    case 'monthlySales':
      return monthlyContent(books, period, wording);
    case 'expenseComposition':
      return compositionContent(books, period, wording);
  }
}

/** Throws `MonthsNotLoaded` for months that it needs and that are still on disk. */
export const buildReport = (
  books: Books,
  choice: ReportRequest,
  wording: Translator,
): Report => ({
  ...reportContent(books, choice, wording),
  business: books.business.name,
  period: formatPeriod(choice.period, wording.language),
  unit: wording.t('books.inYen'),
  language: wording.language,
});
