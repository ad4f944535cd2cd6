import {NO_SLIPS, type Books, type Change} from '../books';
import type {Month} from '../calendar';
import {
  FIXED_SIDE,
  MAX_LINES,
  compareSlips,
  type Side,
  type Slip,
  type SlipType,
} from '../slips/slip';
import {merged} from '../sorted';
import {DESCRIPTION_LIMIT, cut} from '../text';
import type {JournalLine} from '../journalFile/entry';
import type {NameResolver, Posted} from './chartForImport';
import {idInEntry} from './ids';
import type {NewEntry} from './newEntries';
import {NO_OLD_BOOKS} from './oldBooks';

type PostedLine = Record<Side, Posted> & {line: JournalLine};

/** A cash sale is a sales slip before it is a receipt. */
const TYPES: readonly SlipType[] = ['sales', 'purchase', 'receipt', 'payment'];

const typeOf = (lines: readonly PostedLine[]): SlipType =>
  TYPES.find(type => {
    const fixed = FIXED_SIDE[type];
    return lines.every(
      line => fixed && line[fixed.side].account.role === fixed.role,
    );
  }) ?? 'transfer';

const fitted = (description: string): string =>
  description.length > DESCRIPTION_LIMIT
    ? cut(description, DESCRIPTION_LIMIT).kept
    : description;

export const hasLongDescription = ({lines}: NewEntry): boolean =>
  lines.some(({description}) => fitted(description) !== description);

/** One slip for every seven lines; none when one of its accounts was left out. */
export function slipsOfEntry(
  entry: NewEntry,
  names: NameResolver,
  updatedAt: string,
): Slip[] {
  const posted: PostedLine[] = [];
  for (const line of entry.lines) {
    const debit = names.resolve(line.debit);
    const credit = names.resolve(line.credit);
    if (!debit || !credit) {
      return [];
    }
    posted.push({debit, credit, line});
  }
  const slips: Slip[] = [];
  let ids = 0;
  for (let at = 0; at < posted.length; at += MAX_LINES) {
    const lines = posted.slice(at, at + MAX_LINES);
    slips.push({
      id: idInEntry(entry.idStart, ids++),
      type: typeOf(lines),
      number: /^[1-9]\d{0,8}$/.test(entry.number) ? +entry.number : 1,
      date: entry.date,
      updatedAt,
      // Locks it against every change.
      status: 'accepted',
      old: true,
      lines: lines.map(({debit, credit, line}, index) => ({
        id: idInEntry(entry.idStart, ids++),
        lineNo: index + 1,
        debitAccountId: debit.account.id,
        debitSubId: debit.subId,
        creditAccountId: credit.account.id,
        creditSubId: credit.subId,
        amount: line.amount,
        taxCategory: line.taxCategory,
        description: fitted(line.description),
        ...(line.noInvoice && {noInvoice: true}),
      })),
    });
  }
  return slips;
}

/** The month must be in memory if it has any. */
export function addOldSlips(
  {oldBooks, oldMonths}: Books,
  month: Month,
  added: readonly Slip[],
): Change {
  const slips = merged(oldMonths?.[month] ?? NO_SLIPS, added, compareSlips);
  return {
    oldMonths: {[month]: slips},
    oldBooks: {
      ...oldBooks,
      months: {...oldBooks.months, [month]: slips.length},
    },
  };
}

/** The accounts that were added for them stay. */
export const removeOldSlips = (books: Pick<Books, 'oldBooks'>): Change => ({
  oldBooks: NO_OLD_BOOKS,
  oldMonths: Object.fromEntries(
    Object.keys(books.oldBooks.months).map(month => [month, NO_SLIPS]),
  ),
});
