import type {Books} from '@/domain/books';
import type {Period} from '@/domain/calendar';
import {grouped, yen} from '@/domain/money';
import {journal, type JournalEntry} from '@/domain/reports/journal';
import type {Column, Content} from '@/domain/reports/report';
import {TAX_CATEGORIES, taxByLine} from '@/domain/tax';
import {entryWords, type Translator} from './entryWords';

interface JournalColumn extends Column {
  cell(entry: JournalEntry): string;
  /** Its cell in the last row. */
  total?: string;
}

/** The list is for checking entries, tax included. The book is the formal one, with an amount on each side. */
export function journalContent(
  books: Books,
  {kind, period}: {kind: 'journalList' | 'journalBook'; period: Period},
  translator: Translator,
): Content {
  const {t} = translator;
  const {entries, slips, total} = journal(books, period);
  const words = entryWords(books, translator);
  const taxes = new Map(
    TAX_CATEGORIES.map(category => [category, t(`slip.tax.${category}`)]),
  );

  const start: JournalColumn[] = [
    {
      label: t('slip.date'),
      width: 10,
      phoneSpan: 3,
      cell: words.date,
      total: t('slip.total'),
    },
    {label: t('books.slip'), width: 11.5, phoneSpan: 9, cell: words.slip},
  ];
  const account = (
    side: 'debit' | 'credit',
    width: number,
    phoneSpan: number,
  ): JournalColumn => ({
    label: t(`books.${side}Account`),
    width,
    phoneSpan,
    cell: entry => words.account(entry, side),
  });
  const amount = (label: string): JournalColumn => ({
    label,
    width: 11,
    phoneSpan: 4,
    figures: true,
    cell: entry => grouped(entry.line.amount),
    total: grouped(total),
  });
  const description = (width: number): JournalColumn => ({
    label: t('slip.description'),
    width,
    phoneSpan: 12,
    cell: words.description,
  });
  const columns: JournalColumn[] =
    kind === 'journalBook'
      ? [
          ...start,
          account('debit', 16, 8),
          amount(t('books.debitAmount')),
          account('credit', 16, 8),
          amount(t('books.creditAmount')),
          description(24.5),
        ]
      : [
          ...start,
          account('debit', 14, 6),
          account('credit', 14, 6),
          description(19),
          {
            label: t('slip.taxCategory'),
            width: 11,
            phoneSpan: 4,
            cell: entry => taxes.get(entry.line.taxCategory)!,
          },
          {
            label: t('books.includedTax'),
            width: 9.5,
            phoneSpan: 4,
            figures: true,
            cell: ({slip: {lines}, line}) =>
              grouped(taxByLine(lines)[lines.indexOf(line)]),
          },
          amount(t('slip.amount')),
        ];

  return {
    title: t(`books.title.${kind}`),
    headline: [
      {label: t('books.slips'), value: grouped(slips)},
      {label: t('slip.total'), value: yen(total)},
    ],
    table: {
      columns,
      length: entries.length + 1,
      row: index =>
        index < entries.length
          ? {cells: columns.map(column => column.cell(entries[index]))}
          : {cells: columns.map(column => column.total ?? ''), strong: true},
      sourceOf: index => entries[index],
    },
    notes: words.notes(entries),
    empty: entries.length === 0,
  };
}
