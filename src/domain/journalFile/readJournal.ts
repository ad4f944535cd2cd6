import type {Steps} from '../copying/steps';
import {grouped} from '../money';
import {Refusal, problem, type Parsed} from '../problem';
import {kindOf} from '../receipts/fileKind';
import {
  imbalanceOf,
  isPlaceholder,
  type Journal,
  type JournalEntry,
} from './entry';
import {RowGrouper} from './grouping';
import {
  balancedWithTax,
  withTaxAmounts,
  withTaxRowsIncluded,
} from './includingTax';
import {RowReader, type JournalRow} from './journalRow';
import {findLayout, type Layout} from './layout';
import {linesOf} from './pairing';
import {RowSplitter} from './rows';
import {piecesOf} from './text';

export const MAX_JOURNAL_MB = 50;
/** Of one entry. */
const MAX_ROWS = 1000;
/** How the old and the new Excel formats start. */
const WORKBOOK = /^(208,207,17,224|80,75,3,4)$/;

export function checkJournalSize(bytes: number): void {
  if (bytes > MAX_JOURNAL_MB * 1024 * 1024) {
    throw new Refusal('oldBooks.tooLarge', {limit: MAX_JOURNAL_MB});
  }
}

/** Needs only the start of the file. Refuses a file of another kind, with the cause. */
export function layoutOf(bytes: Uint8Array): Layout {
  if (!bytes.length) {
    throw new Refusal('oldBooks.empty');
  }
  if (WORKBOOK.test(bytes.subarray(0, 4).join())) {
    throw new Refusal('oldBooks.workbook');
  }
  if (kindOf(bytes)) {
    throw new Refusal('oldBooks.picture');
  }
  const [head] = piecesOf(bytes);
  if (!head) {
    throw new Refusal('oldBooks.notText');
  }
  return findLayout(head);
}

function entryOf(rows: readonly JournalRow[]): Parsed<JournalEntry> {
  const {place, number} = rows[0];
  const lastPlace = rows[rows.length - 1].place;
  if (place === 'middle' || place === 'last') {
    return {problem: problem('oldBooks.noFirstRow')};
  }
  if (lastPlace === 'first' || lastPlace === 'middle') {
    return {problem: problem('oldBooks.noLastRow')};
  }
  if (rows.length > MAX_ROWS) {
    return {problem: problem('oldBooks.tooManyRows', {limit: MAX_ROWS})};
  }
  const date = rows.find(row => row.date)?.date;
  if (!date) {
    return {problem: problem('oldBooks.noDate')};
  }
  const written = rows
    .flatMap(row => row.postings)
    .filter(posting => !isPlaceholder(posting));
  if (!written.length) {
    return {problem: problem('oldBooks.noAmount')};
  }
  if (rows.every(row => row.own && imbalanceOf(row.postings) === 0)) {
    const asWritten = rows.flatMap(row => linesOf(row.postings, ''));
    return {value: {date, number, lines: asWritten}};
  }
  const postings = balancedWithTax(written);
  if (!postings) {
    const difference = grouped(Math.abs(imbalanceOf(withTaxAmounts(written))));
    return {problem: problem('oldBooks.unbalanced', {difference})};
  }
  const description =
    (
      rows.find(row => row.description) ??
      written.find(each => each.description)
    )?.description ?? '';
  const lines = linesOf(withTaxRowsIncluded(postings), description);
  return {value: {date, number, lines}};
}

function addEntry(journal: Journal, rows: readonly JournalRow[] | null): void {
  if (!rows) {
    return;
  }
  if (rows.some(row => row.opening)) {
    journal.openings++;
    return;
  }
  const faulty = rows.find(row => row.problem);
  const read = faulty?.problem ? {problem: faulty.problem} : entryOf(rows);
  if (read.problem) {
    journal.problems.push({...read.problem, row: (faulty ?? rows[0]).row});
  } else {
    journal.entries.push(read.value);
  }
}

/** Reads a journal file in any of the layouts in docs/journal-files.md. */
export function* readJournal(
  bytes: Uint8Array,
  progress?: (fraction: number) => void,
): Steps<Journal> {
  checkJournalSize(bytes.length);
  const layout = layoutOf(bytes);
  const splitter = new RowSplitter(layout.delimiter);
  const reader = new RowReader(layout);
  const grouper = new RowGrouper();
  const journal: Journal = {entries: [], problems: [], openings: 0};
  for (const piece of piecesOf(bytes)) {
    yield;
    for (const source of splitter.add(piece)) {
      const row = reader.read(source);
      addEntry(journal, row && grouper.add(row));
    }
    progress?.(piece.fraction);
    yield;
  }
  addEntry(journal, grouper.end());
  if (!journal.entries.length && !journal.problems.length) {
    throw new Refusal('oldBooks.empty');
  }
  return journal;
}
