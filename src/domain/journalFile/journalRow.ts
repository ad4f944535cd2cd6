import type {Day} from '../calendar';
import {TYPE_NAMES} from '../journalExport/notices';
import {MAX_AMOUNT} from '../money';
import {problem, type Problem} from '../problem';
import {SIDES, opposite, type Side} from '../slips/slip';
import {fromCellText} from '../spreadsheet';
import {tidy} from '../text';
import {placeOf, readAmount, readDay, readTax, type Place} from './cells';
import type {Posting} from './entry';
import type {Layout} from './layout';
import type {Row} from './rows';

const OPENING = '開始仕訳';
/** Not #REF! or ####, which a spreadsheet leaves in place of a value. */
const COMMENT = /^#(?!#*$|[A-Z/0]+[!?]?$)/;
/** How the memo starts in this app's Yayoi files: 出金 12. */
const OWN_MEMO = new RegExp(
  `^(${Object.values(TYPE_NAMES).join('|')}) \\d+( |$)`,
);
const QUOTED_LIMIT = 40;

export interface JournalRow {
  row: number;
  /** Undefined in a layout without flags. */
  place?: Place;
  slipType: string;
  number: string;
  /** Empty on the later rows of some entries. */
  date: Day;
  description: string;
  opening: boolean;
  /** This app wrote it, so it is one whole line of a slip. */
  own: boolean;
  postings: Posting[];
  problem?: Problem;
}

/** A file repeats its dates, names and tax words thousands of times. */
function cached<Value>(read: (cell: string) => Value): (cell: string) => Value {
  const known = new Map<string, Value>();
  return cell => {
    if (!known.has(cell)) {
      known.set(cell, read(cell));
    }
    return known.get(cell) as Value;
  };
}

function cellAt(
  cells: readonly string[],
  positions: readonly number[],
): string {
  for (let at = 0; at < positions.length; at++) {
    const cell = cells[positions[at]]?.trim();
    if (cell) {
      return cell;
    }
  }
  return '';
}

const quoted = (cell: string) => tidy(cell.slice(0, QUOTED_LIMIT));

/** Reads the cells of each row by one file's layout. */
export class RowReader {
  private readonly day = cached(readDay);
  private readonly tax = cached(readTax);
  private readonly text = cached(cell => fromCellText(tidy(cell)));
  private readonly taxColumns: Record<Side, number[]>;

  constructor(private readonly layout: Layout) {
    const {debit, credit} = layout.columns;
    this.taxColumns = {
      debit: [...debit.tax, ...debit.invoice],
      credit: [...credit.tax, ...credit.invoice],
    };
  }

  /** Null for a title, a comment, a total or an empty row. */
  read(source: Row): JournalRow | null {
    if (!this.isEntryRow(source)) {
      return null;
    }
    const {cells} = source;
    const {columns} = this.layout;
    const dateCell = cellAt(cells, columns.date);
    const description = this.text(cellAt(cells, columns.description));
    const slipType = cellAt(cells, columns.slipType);
    const own = !!slipType || OWN_MEMO.test(cellAt(cells, columns.memo));
    const row: JournalRow = {
      row: source.number,
      place: placeOf(cellAt(cells, columns.flag)),
      slipType,
      number: cellAt(cells, columns.number),
      date: this.day(dateCell) ?? '',
      description,
      opening:
        !own &&
        (description === OPENING ||
          columns.origin.some(at => cells[at]?.trim() === OPENING)),
      own,
      postings: [],
      problem: this.shapeProblem(source),
    };
    if (dateCell && !row.date) {
      row.problem ??= problem('oldBooks.badDate', {text: quoted(dateCell)});
    }
    for (const side of SIDES) {
      const found = this.addPosting(row, cells, side);
      row.problem ??= found;
    }
    return row;
  }

  private isEntryRow({number, cells, broken}: Row): boolean {
    const {columns, header} = this.layout;
    const marker = cellAt(cells, columns.marker);
    if (
      (header && number <= header.number) ||
      COMMENT.test(cells[0]) ||
      (marker.startsWith('[') && marker !== '[明細行]')
    ) {
      return false;
    }
    const date = cellAt(cells, columns.date);
    if (header && date === cellAt(header.cells, columns.date)) {
      // The header again, where two files were joined.
      return false;
    }
    return Boolean(
      broken ||
      cellAt(cells, columns.debit.account) ||
      cellAt(cells, columns.credit.account) ||
      placeOf(cellAt(cells, columns.flag)) ||
      this.day(date),
    );
  }

  private shapeProblem({cells, broken}: Row): Problem | undefined {
    const width = this.layout.header?.cells.length ?? Infinity;
    if (broken) {
      return problem('oldBooks.badQuotes');
    }
    return cells.length > width && cells.slice(width).join('').trim()
      ? problem('oldBooks.tooManyCells')
      : undefined;
  }

  private addPosting(
    row: JournalRow,
    cells: readonly string[],
    side: Side,
  ): Problem | undefined {
    const columns = this.layout.columns[side];
    const account = this.text(cellAt(cells, columns.account));
    const amountCell = cellAt(cells, columns.amount);
    const amount = readAmount(amountCell);
    if (amount === null || Math.abs(amount) > MAX_AMOUNT) {
      return problem('oldBooks.badAmount', {text: quoted(amountCell)});
    }
    if (amount === 0) {
      return undefined;
    }
    if (!account) {
      return problem('oldBooks.noAccount');
    }
    row.postings.push({
      row: row.row,
      side: amount < 0 ? opposite(side) : side,
      names: {
        account,
        sub: this.text(cellAt(cells, columns.sub)),
        party: this.text(cellAt(cells, columns.party)),
      },
      amount: Math.abs(amount),
      taxAmount: Math.abs(readAmount(cellAt(cells, columns.taxAmount)) ?? 0),
      tax: this.tax(this.taxColumns[side].map(at => cells[at]).join('|')),
      description:
        row.description || this.text(cellAt(cells, columns.description)),
    });
    return undefined;
  }
}
