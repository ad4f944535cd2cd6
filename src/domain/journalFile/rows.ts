import Papa from 'papaparse';
import type {Piece} from './text';

/** In characters. A row that starts this near the end of a piece waits for the next. */
const LONGEST_ROW = 4000;

export interface Row {
  /** From 1, as a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** Its quotation marks do not pair up, or it is too long: its cells cannot be trusted. */
  broken: boolean;
}

/** A last CR may be half of a CRLF. */
const LINE_END = /\r\n|\r(?!$)/g;
/** Before a quoted cell, and not before a doubled mark inside one. */
const SPACE_BEFORE_QUOTES = /, (?=""[,\n]|"(?:"")*[^"])/g;

/** Papa takes one kind of line end, and a quotation mark only straight after the comma. */
const forPapa = (text: string): string =>
  text.replace(LINE_END, '\n').replace(SPACE_BEFORE_QUOTES, ',');

/** Splits text into rows as it arrives. */
export class RowSplitter {
  private text = '';
  private count = 0;

  constructor(private readonly delimiter: string) {}

  add({text, fraction}: Piece): Row[] {
    const last = fraction === 1;
    this.text = forPapa(this.text + text + (last ? '\n' : ''));
    const held = last ? 0 : LONGEST_ROW;
    const rows: Row[] = [];
    while (this.text.length > held) {
      this.takeRows(rows, held);
    }
    return rows;
  }

  /** Stops after a broken row, which costs its own line and not the lines that it would swallow. */
  private takeRows(rows: Row[], held: number): void {
    const text = this.text.replace(/^\uFEFF+/, '');
    let start = 0;
    Papa.parse<string[]>(text, {
      delimiter: this.delimiter,
      newline: '\n',
      step: ({data, errors, meta}, parser) => {
        const broken = errors.length > 0 || meta.cursor - start > LONGEST_ROW;
        rows.push({number: ++this.count, cells: data, broken});
        start = broken
          ? text.indexOf('\n', start) + 1 || text.length
          : meta.cursor;
        if (broken || start >= text.length - held) {
          parser.abort();
        }
      },
    });
    this.text = text.slice(start);
  }
}
