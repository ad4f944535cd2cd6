import {imbalanceOf, isPlaceholder} from './entry';
import {balancedWithTax, withTaxAmounts} from './includingTax';
import type {JournalRow} from './journalRow';

/** What a row leaves for other rows to balance. */
function openAmountOf({postings}: JournalRow): number {
  const real = postings.filter(posting => !isPlaceholder(posting));
  const balanced = imbalanceOf(real) === 0 || balancedWithTax(real);
  return balanced ? 0 : imbalanceOf(withTaxAmounts(real));
}

const hasPlaceholder = ({postings}: JournalRow): boolean =>
  postings.some(isPlaceholder);

/** Gathers adjacent rows into entries. */
export class RowGrouper {
  private rows: JournalRow[] = [];
  private openAmount = 0;

  /** Gives the entry before this row, when this row starts another. */
  add(row: JournalRow): JournalRow[] | null {
    const ended = this.continues(row) ? null : this.end();
    this.rows.push(row);
    this.openAmount += openAmountOf(row);
    return ended;
  }

  end(): JournalRow[] | null {
    const {rows} = this;
    this.rows = [];
    this.openAmount = 0;
    return rows.length ? rows : null;
  }

  private continues(row: JournalRow): boolean {
    const [first] = this.rows;
    if (!first) {
      return false;
    }
    const before = this.rows[this.rows.length - 1].place;
    const open = before === 'first' || before === 'middle';
    if (row.place && row.place !== 'only') {
      return open && row.place !== 'first';
    }
    const sameDate = !row.date || !first.date || row.date === first.date;
    if (open || !sameDate || row.slipType !== first.slipType) {
      return false;
    }
    if (row.number && row.number !== first.number) {
      // Each row through 諸口 may have a number of its own.
      return (
        this.openAmount !== 0 && hasPlaceholder(first) && hasPlaceholder(row)
      );
    }
    if (!row.place && (row.number || (!row.date && !row.problem))) {
      return true;
    }
    // Neither flag nor number joins them, so only the amounts can.
    return this.openAmount !== 0 && openAmountOf(row) !== 0;
  }
}
