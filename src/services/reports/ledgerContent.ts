import type {Books} from '@/domain/books';
import {
  addDays,
  dayNumberOf,
  monthNumberOf,
  type Day,
  type Period,
} from '@/domain/calendar';
import {findAccount, postingName, type Chart} from '@/domain/chart/account';
import {grouped, yen} from '@/domain/money';
import {usualSign, type LedgerSubject} from '@/domain/reports/balanceList';
import {isLedgerRole, ledger} from '@/domain/reports/ledger';
import {monthsIn} from '@/domain/reports/period';
import type {Content, Row} from '@/domain/reports/report';
import {entryWords, type Translator} from './entryWords';

const unlessZero = (amount: number) => (amount ? grouped(amount) : '');

const summary = (label: string, ...figures: string[]): Row => ({
  cells: ['', '', '', label, ...figures],
  strong: true,
});

/** Japanese books name a balance by what it is carried between: days, months or fiscal years. */
function carriedLabels(books: Books, period: Period, {t}: Translator) {
  function between(first: Day) {
    if (dayNumberOf(first) > 1) {
      return 'day';
    }
    const startsYear = monthNumberOf(first) === books.business.fiscalStartMonth;
    return startsYear && monthsIn(period) !== 1 ? 'year' : 'month';
  }
  return {
    opening: t(`books.broughtForward.${between(period.from)}`),
    closing: t(`books.closing.${between(addDays(period.to, 1))}`),
  };
}

/** "売掛金 / 青木商事" */
export function subjectName(
  chart: Chart,
  {accountId, subAccountId}: LedgerSubject,
  {t, language}: Translator,
): string {
  const name = postingName(chart, accountId, subAccountId ?? null, language);
  return subAccountId === null ? `${name} / ${t('books.noSubAccount')}` : name;
}

/** Cash and banks have money in and out, and other accounts debits and credits. */
export function ledgerContent(
  books: Books,
  request: LedgerSubject & {period: Period},
  translator: Translator,
): Content {
  const {t} = translator;
  const account = findAccount(books, request.accountId);
  const role = account && isLedgerRole(account.role) ? account.role : null;
  const sign = account ? usualSign(account) : 1;
  const book = ledger(books, request, request.period);
  const {entries} = book;
  const words = entryWords(books, translator);
  const carried = carriedLabels(books, request.period, translator);
  const [debit, credit] = role
    ? [t('books.moneyIn'), t('books.moneyOut')]
    : [t('slip.side.debit'), t('slip.side.credit')];
  const [opening, closing] = [sign * book.broughtForward, sign * book.closing];
  const first = summary(carried.opening, '', '', grouped(opening));
  const last = [
    summary(t('slip.total'), grouped(book.debits), grouped(book.credits), ''),
    summary(carried.closing, '', '', grouped(closing)),
  ];

  function entryRow(index: number): Row {
    const entry = entries[index];
    return {
      cells: [
        words.date(entry),
        words.slip(entry),
        words.account(entry, entry.debit ? 'credit' : 'debit'),
        words.description(entry),
        unlessZero(entry.debit),
        unlessZero(entry.credit),
        grouped(sign * entry.balance),
      ],
    };
  }

  const general = request.subAccountId === undefined ? 'ledger' : 'subLedger';
  const amount = {figures: true, phoneSpan: 4};
  return {
    title: `${t(`books.title.${role ?? general}`)} (${subjectName(books, request, translator)})`,
    headline: [
      {label: carried.opening, value: yen(opening)},
      {label: debit, value: yen(book.debits)},
      {label: credit, value: yen(book.credits)},
      {label: carried.closing, value: yen(closing)},
    ],
    table: {
      columns: [
        {label: t('slip.date'), width: 10, phoneSpan: 3},
        {label: t('books.slip'), width: 11.5, phoneSpan: 4},
        {label: t('books.otherAccount'), width: 18.5, phoneSpan: 5},
        {label: t('slip.description'), width: 26, phoneSpan: 12},
        {label: debit, width: 11, ...amount},
        {label: credit, width: 11, ...amount},
        {label: t('books.balance'), width: 12, ...amount},
      ],
      length: 1 + entries.length + last.length,
      row: index =>
        index === 0
          ? first
          : index > entries.length
            ? last[index - 1 - entries.length]
            : entryRow(index - 1),
      sourceOf: index => entries[index - 1],
    },
    notes: words.notes(entries),
    empty: entries.length === 0,
  };
}
