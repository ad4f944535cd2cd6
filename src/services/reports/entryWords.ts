import {postingName, type Chart} from '@/domain/chart/account';
import {deductibleShare} from '@/domain/invoice';
import type {JournalEntry} from '@/domain/reports/journal';
import {
  ACCOUNT_FIELD,
  SLIP_TYPES,
  SUB_FIELD,
  type Side,
} from '@/domain/slips/slip';
import {isReducedRate, TAX_CATEGORIES} from '@/domain/tax';
import {typedDay} from '@/domain/typing/date';
import type {Words} from '@/i18n/useWords';

export type Translator = Pick<Words, 't' | 'language'>;

const REDUCED = new Set(TAX_CATEGORIES.filter(isReducedRate));

/** A purchase without a qualified invoice, with the per cent of its tax that its date lets be deducted. */
export const noInvoiceMark = (share: number): string => `☆${share}%`;

/** The legend of each mark that these entries carry. */
function legends(entries: readonly JournalEntry[], {t}: Translator): string[] {
  let reduced = false;
  const shares = new Set<number>();
  for (let at = 0; at < entries.length; at++) {
    const {slip, line} = entries[at];
    reduced ||= REDUCED.has(line.taxCategory);
    if (line.noInvoice) {
      shares.add(deductibleShare(slip.date));
    }
  }
  return [
    ...(reduced ? [t('books.reducedNote')] : []),
    ...[...shares].map(share =>
      t(share ? 'books.noInvoiceNote' : 'books.notDeductibleNote', {
        mark: noInvoiceMark(share),
        share,
      }),
    ),
  ];
}

/** The cells that every book of entries has. Words and names are too slow to look up for each row. */
export function entryWords(chart: Chart, translator: Translator) {
  const {t, language} = translator;
  const types = new Map(SLIP_TYPES.map(type => [type, t(`slip.type.${type}`)]));
  const days: Record<string, string> = {};
  const names: Record<string, string> = {};
  return {
    date: ({slip}: JournalEntry): string =>
      (days[slip.date] ??= typedDay(slip.date)),
    slip: ({slip}: JournalEntry): string =>
      `${types.get(slip.type)} ${slip.number}`,
    account({line}: JournalEntry, side: Side): string {
      const accountId = line[ACCOUNT_FIELD[side]];
      const subId = line[SUB_FIELD[side]];
      const id = subId ?? accountId;
      names[id] ??= postingName(chart, accountId, subId, language);
      return names[id];
    },
    description({slip, line}: JournalEntry): string {
      const text = line.noInvoice
        ? `${noInvoiceMark(deductibleShare(slip.date))} ${line.description}`
        : line.description;
      return REDUCED.has(line.taxCategory) ? `※ ${text}` : text;
    },
    notes: (entries: readonly JournalEntry[]): string[] =>
      legends(entries, translator),
  };
}
