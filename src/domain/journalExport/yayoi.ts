import {fiscalYearOf} from '../fiscalYear';
import {grouped} from '../money';
import {problem} from '../problem';
import {
  ACCOUNT_FIELD,
  SIDES,
  SLIP_TYPES,
  SUB_FIELD,
  type SlipContent,
} from '../slips/slip';
import {asCellText} from '../spreadsheet';
import {typedDay} from '../typing/date';
import {byteLength, cutToBytes, inCp932, toCp932} from './cp932';
import {slipLabel} from './notices';
import {
  csvText,
  type Append,
  type Cells,
  type SlipWriting,
} from './slipWriting';
import {yayoiTax} from './yayoiTax';

/** What Yayoi's cloud editions take. */
const FILE_ROWS = 1000;
const FILE_BYTES = 1_000_000;
const CLOUD_AMOUNT = 999_999_999;

const DESCRIPTION_BYTES = 64;
const MEMO_BYTES = 180;
/** A slip's number has five digits, after one for its type. */
const NUMBERS = 100_000;

function flagOf(at: number, lines: number): string {
  if (lines === 1) {
    return '2000';
  }
  if (at === 0) {
    return '2110';
  }
  return at === lines - 1 ? '2101' : '2100';
}

function numberOf(slip: SlipContent, writing: SlipWriting): number | '' {
  if (slip.number >= NUMBERS) {
    writing.note(problem('journalExport.numberTooLong'), slip);
    return '';
  }
  return (SLIP_TYPES.indexOf(slip.type) + 1) * NUMBERS + slip.number;
}

/** 摘要, and 仕訳メモ with the whole of it. */
function textsOf(text: string, slip: SlipContent, writing: SlipWriting) {
  const whole = writing.text(inCp932(text), slip);
  const guarded = asCellText(whole);
  const description = cutToBytes(guarded, DESCRIPTION_BYTES);
  const labelled = `${slipLabel(slip)} ${whole}`.trim();
  const memo = cutToBytes(labelled, MEMO_BYTES);
  if (guarded !== whole) {
    writing.note(problem('journalExport.formula', {text}), slip);
  }
  if (memo !== labelled) {
    writing.note(problem('journalExport.memoCut', {text}), slip);
  } else if (description !== guarded) {
    writing.note(problem('journalExport.descriptionCut', {text}), slip);
  }
  return {description, memo};
}

function rowsOf(slip: SlipContent, writing: SlipWriting): Cells[] {
  const {lines, date} = slip;
  const number = numberOf(slip, writing);
  return lines.map((line, at) => {
    const {description, memo} = textsOf(line.description, slip, writing);
    const tax = yayoiTax(line, date, {
      debit: writing.account(line, 'debit'),
      credit: writing.account(line, 'credit'),
    });
    if (line.amount > CLOUD_AMOUNT) {
      const amount = grouped(line.amount);
      writing.note(problem('journalExport.amountTooLong', {amount}), slip);
    }
    const row: Cells = [flagOf(at, lines.length), number, '', typedDay(date)];
    for (const side of SIDES) {
      const account = writing.name(line[ACCOUNT_FIELD[side]], slip);
      const sub = writing.name(line[SUB_FIELD[side]], slip);
      row.push(account, sub, '', tax[side], line.amount, '');
    }
    const type = lines.length === 1 ? 0 : 3;
    row.push(description, '', '', type, '', memo, '0', '0', 'no');
    return row;
  });
}

interface Part {
  number: number;
  text: string;
  rows: number;
  bytes: number;
}

/** Yayoi's import layout: one fiscal year to a file, split between slips. */
export class YayoiFiles {
  /** The file being filled, by fiscal year. */
  private readonly parts = new Map<number, Part>();

  constructor(
    private readonly stem: string,
    private readonly fiscalStartMonth: number,
    private readonly writing: SlipWriting,
    private readonly append: Append,
  ) {}

  async add(slip: SlipContent): Promise<void> {
    const year = fiscalYearOf(slip.date, this.fiscalStartMonth);
    const text = csvText(rowsOf(slip, this.writing));
    const bytes = byteLength(text);
    const rows = slip.lines.length;
    let part = this.parts.get(year) ?? {number: 1, text: '', rows: 0, bytes: 0};
    if (part.rows + rows > FILE_ROWS || part.bytes + bytes > FILE_BYTES) {
      await this.write(year, part);
      part = {number: part.number + 1, text: '', rows: 0, bytes: 0};
    }
    part.text += text;
    part.rows += rows;
    part.bytes += bytes;
    this.parts.set(year, part);
  }

  async end(): Promise<void> {
    for (const [year, part] of this.parts) {
      await this.write(year, part);
    }
  }

  private write(year: number, {number, text}: Part): Promise<void> {
    const part = String(number).padStart(3, '0');
    return this.append(`${this.stem}_yayoi_${year}-${part}.txt`, toCp932(text));
  }
}
