import type {Books} from '@/domain/books';
import type {Period} from '@/domain/calendar';
import {postingName} from '@/domain/chart/account';
import {grouped, yen} from '@/domain/money';
import {ledger, type LedgerRole} from '@/domain/reports/ledger';
import type {Content, Row} from '@/domain/reports/report';
import {entryWords, type Translator} from './entryWords';

const unlessZero = (amount: number) => (amount ? grouped(amount) : '');

const summary = (label: string, ...figures: string[]): Row => ({
  cells: ['', '', '', label, ...figures],
  strong: true,
});

export function ledgerContent(
  books: Books,
  {
    kind,
    accountId,
    period,
  }: {kind: LedgerRole; accountId: string; period: Period},
  wording: Translator,
): Content {
  const {t, language} = wording;
  const book = ledger(books, accountId, period);
  const {entries} = book;
  const words = entryWords(books, wording);
  const first = summary(
    t('books.broughtForward'),
    '',
    '',
    grouped(book.broughtForward),
  );
  const last = [
    summary(t('slip.total'), grouped(book.moneyIn), grouped(book.moneyOut), ''),
    summary(t('books.closing'), '', '', grouped(book.closing)),
  ];

  function entryRow(index: number): Row {
    const entry = entries[index];
    return {
      cells: [
        words.date(entry),
        words.slip(entry),
        words.account(entry, entry.moneyIn ? 'credit' : 'debit'),
        words.description(entry),
        unlessZero(entry.moneyIn),
        unlessZero(entry.moneyOut),
        grouped(entry.balance),
      ],
    };
  }

  const amount = {figures: true, phoneSpan: 4};
  return {
    title: `${t(`books.title.${kind}`)} (${postingName(books, accountId, null, language)})`,
    headline: [
      {label: t('books.broughtForward'), value: yen(book.broughtForward)},
      {label: t('books.moneyIn'), value: yen(book.moneyIn)},
      {label: t('books.moneyOut'), value: yen(book.moneyOut)},
      {label: t('books.closing'), value: yen(book.closing)},
    ],
    table: {
      columns: [
        {label: t('slip.date'), width: 10, phoneSpan: 3},
        {label: t('books.slip'), width: 11.5, phoneSpan: 4},
        {label: t('books.otherAccount'), width: 18.5, phoneSpan: 5},
        {label: t('slip.description'), width: 26, phoneSpan: 12},
        {label: t('books.moneyIn'), width: 11, ...amount},
        {label: t('books.moneyOut'), width: 11, ...amount},
        {label: t('books.balance'), width: 12, ...amount},
      ],
      length: 1 + entries.length + last.length,
      row: index =>
        index === 0
          ? first
          : index > entries.length
            ? last[index - 1 - entries.length]
            : entryRow(index - 1),
    },
    notes: words.notes(entries),
    empty: entries.length === 0,
  };
}
