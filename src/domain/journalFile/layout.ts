import {Refusal} from '../problem';
import {placeOf} from './cells';
import {YAYOI_HEADER, columnsOf, missingColumns, type Columns} from './columns';
import {RowSplitter, type Row} from './rows';
import type {Piece} from './text';

const DELIMITERS = [',', '\t', ';'];
/** How far down the header may stand. */
const TITLE_ROWS = 50;

export interface Layout {
  delimiter: string;
  columns: Columns;
  /** Null for Yayoi's import layout. */
  header: Row | null;
}

/** Finds the header, or else a row of Yayoi's, in the start of a file. */
export function findLayout(head: Piece): Layout {
  let missing: string[] = [];
  for (const delimiter of DELIMITERS) {
    const rows = new RowSplitter(delimiter).add(head).slice(0, TITLE_ROWS);
    for (const row of rows) {
      const {cells} = row;
      if (
        cells.length >= YAYOI_HEADER.indexOf('貸方税金額') &&
        placeOf(cells[0])
      ) {
        return {delimiter, columns: columnsOf(YAYOI_HEADER), header: null};
      }
      const columns = columnsOf(cells);
      const lacking = missingColumns(columns);
      if (!lacking.length) {
        return {delimiter, columns, header: row};
      }
      if (columns.debit.account.length || columns.credit.account.length) {
        missing = lacking;
      }
    }
  }
  throw missing.length
    ? new Refusal('oldBooks.columnsMissing', {names: missing.join(', ')})
    : new Refusal('oldBooks.notJournal');
}
