import type {Day} from '../calendar';
import type {Problem} from '../problem';
import type {Side} from '../slips/slip';
import type {TaxCategory} from '../tax';
import type {Tax} from './cells';

/** One side of a line, in the old software's names. */
export interface Names {
  account: string;
  /** May be empty, as may `party`. */
  sub: string;
  party: string;
}

/** One side of one row. */
export interface Posting {
  row: number;
  side: Side;
  names: Names;
  amount: number;
  taxAmount: number;
  tax: Tax;
  description: string;
}

export interface JournalLine {
  debit: Names;
  credit: Names;
  /** Tax included. */
  amount: number;
  taxCategory: TaxCategory;
  description: string;
  noInvoice: boolean;
}

export interface JournalEntry {
  date: Day;
  /** As the file has it; may be empty. */
  number: string;
  lines: JournalLine[];
}

/** Why an entry was left out, and the row at which to look. */
export interface RowProblem extends Problem {
  row: number;
}

export interface Journal {
  entries: JournalEntry[];
  problems: RowProblem[];
  /** Entries that only carry balances forward, and are left out. */
  openings: number;
}

/** Debits less credits. */
export const imbalanceOf = (postings: readonly Posting[]): number =>
  postings.reduce(
    (total, {side, amount}) => total + (side === 'debit' ? amount : -amount),
    0,
  );

export const isPlaceholder = ({names}: Posting): boolean =>
  names.account === '複合' || names.account === '諸口';

/** The entries as `npm run read-journal` prints them. */
export const printable = (entries: readonly JournalEntry[]) =>
  entries.map(({date, lines}) => ({
    date,
    lines: lines.map(({debit, credit, noInvoice, ...rest}) => ({
      debit: debit.account,
      debitSub: debit.sub || debit.party || null,
      credit: credit.account,
      creditSub: credit.sub || credit.party || null,
      ...rest,
      ...(noInvoice && {noInvoice}),
    })),
  }));
