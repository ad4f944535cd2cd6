import {postingName, type Chart} from '@/domain/chart/account';
import type {JournalEntry} from '@/domain/reports/journal';
import {
  ACCOUNT_FIELD,
  SLIP_TYPES,
  SUB_FIELD,
  type Side,
  type SlipLine,
} from '@/domain/slips/slip';
import {typedDay} from '@/domain/typing/date';
import type {Words} from '@/i18n/useWords';

export type Translator = Pick<Words, 't' | 'language'>;

const isReduced = (line: SlipLine) => line.taxCategory === 'reduced8';

/** The cells that every book of entries has. Looking a word up is too slow to do for each row. */
export function entryWords(chart: Chart, {t, language}: Translator) {
  const types = new Map(SLIP_TYPES.map(type => [type, t(`slip.type.${type}`)]));
  return {
    date: ({slip}: JournalEntry): string => typedDay(slip.date),
    slip: ({slip}: JournalEntry): string =>
      `${types.get(slip.type)} ${slip.number}`,
    account: ({line}: JournalEntry, side: Side): string =>
      postingName(
        chart,
        line[ACCOUNT_FIELD[side]],
        line[SUB_FIELD[side]],
        language,
      ),
    description: ({line}: JournalEntry): string =>
      isReduced(line) ? `※ ${line.description}` : line.description,
    notes: (entries: readonly JournalEntry[]): string[] =>
      entries.some(entry => isReduced(entry.line))
        ? [t('books.reducedNote')]
        : [],
  };
}
