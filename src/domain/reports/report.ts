import type {Period} from '../calendar';
import type {LedgerSubject} from './balanceList';
import type {JournalEntry} from './journal';
import type {LedgerRole} from './ledger';

export const BOOK_KINDS = [
  'cash',
  'pettyCash',
  'bank',
  'balances',
  'journalList',
  'journalBook',
  'revenueAndExpense',
] as const;
export type BookKind = (typeof BOOK_KINDS)[number];

export const GRAPH_KINDS = [
  'daily',
  'monthlySales',
  'expenseComposition',
] as const;
export type GraphKind = (typeof GRAPH_KINDS)[number];

/** What the user asked to see. */
export type ReportRequest = {period: Period} & (
  | ({kind: 'ledger'} & LedgerSubject)
  | {kind: Exclude<BookKind, LedgerRole> | GraphKind}
);

export interface Column {
  label: string;
  /** Per cent of the table's width. */
  width: number;
  /** Twelfths of a phone's width, where a row takes a new line at each 12. */
  phoneSpan?: number;
  /** Set to the right, and never broken across lines. */
  figures?: boolean;
}

export interface Row {
  cells: string[];
  /** A heading or a total. */
  strong?: boolean;
  /** The series whose colour stands before the row. */
  series?: number;
}

/** What a row of a book stands for, and a tap on it opens. */
export type RowSource = JournalEntry | LedgerSubject;

/** Rows are worded when they are asked for, so a year costs no more to show than its first page. */
export interface Table {
  columns: Column[];
  length: number;
  row(index: number): Row;
  /** Nothing for a heading or a total. */
  sourceOf?(index: number): RowSource | undefined;
}

export const tableOf = (columns: Column[], rows: readonly Row[]): Table => ({
  columns,
  length: rows.length,
  row: index => rows[index],
});

export const rowsOf = (table: Table, from = 0, count = table.length): Row[] =>
  Array.from({length: Math.min(count, table.length - from)}, (_, index) =>
    table.row(from + index),
  );

export interface BarGraph {
  kind: 'bars';
  labels: string[];
  series: {name: string; values: number[]}[];
}

export interface PieGraph {
  kind: 'pie';
  values: number[];
  /** The lines in its middle. */
  centre: [string, string];
}

export type Graph = BarGraph | PieGraph;

/** The part of a report that depends on its kind. */
export interface Content {
  title: string;
  table: Table;
  /** The figures that a reader looks for first. */
  headline?: {label: string; value: string}[];
  graph?: Graph;
  notes: string[];
  /** Nothing happened in the period. */
  empty: boolean;
}

/** A book or a graph in the user's language, as the screen and the paper both take it. */
export interface Report extends Content {
  business: string;
  period: string;
  unit: string;
  language: string;
}
