import {strToU8} from 'fflate';
import type {Day} from '../calendar';
import {answersText} from '../guided/report';
import {deductibleShare} from '../invoice';
import {
  ACCOUNT_FIELD,
  SIDES,
  SUB_FIELD,
  type SlipContent,
  type SlipLine,
} from '../slips/slip';
import {asCellText} from '../spreadsheet';
import {taxByLine, taxNames} from '../tax';
import {typedDay} from '../typing/date';
import {TYPE_NAMES} from './notices';
import {
  csvText,
  type Append,
  type Cells,
  type SlipWriting,
} from './slipWriting';

const HEADER = [
  ...['日付', '伝票種類', '伝票番号', '行'],
  ...['借方科目コード', '借方勘定科目', '借方補助科目'],
  ...['貸方科目コード', '貸方勘定科目', '貸方補助科目'],
  ...['金額', '税区分', '内消費税', 'インボイス', '摘要'],
  ...['ガイド名', 'ガイドの版', 'ガイドの回答', '証憑'],
  ...['伝票ID', 'コピー元の伝票ID', '更新日時'],
];
/** Without it, Excel reads the file as CP932. */
export const BYTE_ORDER_MARK = '\uFEFF';
const ROWS_AT_ONCE = 500;
const TAX_NAMES = taxNames('ja');

function invoiceWord({noInvoice}: SlipLine, date: Day): string {
  const share = deductibleShare(date);
  if (!noInvoice) {
    return '';
  }
  return share ? `適格請求書なし ${share}%控除` : '適格請求書なし 控除不可';
}

function rowsOf(
  slip: SlipContent,
  receipts: readonly string[],
  writing: SlipWriting,
): Cells[] {
  const taxes = taxByLine(slip.lines);
  return slip.lines.map((line, at) => {
    const template = line.guided?.template;
    const row: Cells = [
      typedDay(slip.date),
      TYPE_NAMES[slip.type],
      slip.number,
      at + 1,
    ];
    for (const side of SIDES) {
      row.push(
        asCellText(writing.account(line, side).code),
        writing.name(line[ACCOUNT_FIELD[side]], slip),
        writing.name(line[SUB_FIELD[side]], slip),
      );
    }
    row.push(
      line.amount,
      TAX_NAMES[line.taxCategory],
      taxes[at],
      invoiceWord(line, slip.date),
      asCellText(line.description),
      asCellText(template?.name ?? ''),
      template?.version ?? '',
      asCellText(answersText(line, 'ja')),
      receipts.join(' '),
      slip.id,
      slip.copiedFromId ?? '',
      slip.updatedAt,
    );
    return row;
  });
}

/** One row for each line, with every field, in UTF-8. */
export class CsvFile {
  private rows: Cells[] = [HEADER];
  private start = BYTE_ORDER_MARK;

  constructor(
    private readonly name: string,
    private readonly writing: SlipWriting,
    private readonly append: Append,
  ) {}

  async add(slip: SlipContent, receipts: readonly string[]): Promise<void> {
    if (this.rows.length >= ROWS_AT_ONCE) {
      await this.end();
    }
    this.rows.push(...rowsOf(slip, receipts, this.writing));
  }

  /** Writes the rows that are held. */
  async end(): Promise<void> {
    const text = this.start + csvText(this.rows);
    this.start = '';
    this.rows = [];
    await this.append(this.name, strToU8(text));
  }
}
