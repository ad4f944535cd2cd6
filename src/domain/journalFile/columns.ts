import type {Side} from '../slips/slip';

/** The names that each row's fields go by. Of several columns, the first with a value counts. */
const ROW_FIELDS = {
  marker: ['[表題行]'],
  flag: ['識別フラグ'],
  slipType: ['伝票種類'],
  number: ['伝票番号', '伝票no', '取引no', '伝番', 'no'],
  date: ['日付', '取引日', '取引日付', '伝票日付', '年月日'],
  description: ['摘要'],
  memo: ['仕訳メモ'],
  origin: ['mf仕訳タイプ', '決算整理仕訳', 'タグ', 'メモ', '仕訳メモ'],
};

/** These follow 借方 or 貸方. */
const SIDE_FIELDS = {
  account: [
    '勘定科目',
    '勘定科目名',
    '科目正式名称',
    '科目名称',
    '科目名',
    '科目',
  ],
  sub: ['補助科目', '補助科目名', '補助名称'],
  party: ['取引先', '取引先名'],
  amount: ['金額'],
  taxAmount: ['税額', '税金額', '消費税', '消費税額'],
  tax: ['税区分', '課区', '税区', '税計算区分', '税入力方法', '内税・外税'],
  invoice: ['インボイス', '請求書区分', '仕入税額控除'],
  description: ['備考', '摘要'],
};

export type RowField = keyof typeof ROW_FIELDS;
export type SideField = keyof typeof SIDE_FIELDS;

/** Without a column for each side, one column serves both. */
const SHARED: readonly SideField[] = ['amount', 'tax', 'invoice'];
const SIDE_NAMES: Record<Side, string> = {debit: '借方', credit: '貸方'};

/** Yayoi's import layout has no header. This would be it, as far as it is read. */
export const YAYOI_HEADER = [
  ...['識別フラグ', '伝票No.', '決算', '取引日付'],
  ...['借方', '貸方'].flatMap(side =>
    ['勘定科目', '補助科目', '部門', '税区分', '金額', '税金額'].map(
      name => side + name,
    ),
  ),
  ...['摘要', '番号', '期日', 'タイプ', '生成元', '仕訳メモ'],
];

/** For each field, the positions of its columns. */
export type Columns = Record<RowField, number[]> &
  Record<Side, Record<SideField, number[]>>;

/** The same for 伝票No., 伝票Ｎｏ, //識別フラグ, 借方　金額(円) and their plain forms. */
const headingKey = (heading: string): string =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(円\)|[\s./#]/g, '');

function mapFields<Field extends string>(
  fields: Record<Field, string[]>,
  positions: (names: string[], field: Field) => number[],
): Record<Field, number[]> {
  const found = {} as Record<Field, number[]>;
  for (const field of Object.keys(fields) as Field[]) {
    found[field] = positions(fields[field], field);
  }
  return found;
}

export function columnsOf(header: readonly string[]): Columns {
  const keys = header.map(headingKey);
  const positions = (names: string[]) =>
    names.map(name => keys.indexOf(name)).filter(at => at >= 0);
  const ofSide = (side: Side) =>
    mapFields(SIDE_FIELDS, (names, field) => {
      const own = positions(names.map(name => SIDE_NAMES[side] + name));
      return own.length || !SHARED.includes(field) ? own : positions(names);
    });
  const ofRow = mapFields(ROW_FIELDS, positions);
  // freee leaves its column of numbers unnamed.
  const unnamed = keys[0] === '' ? [0] : [];
  return {
    ...ofRow,
    number: ofRow.number.length ? ofRow.number.slice(0, 1) : unnamed,
    debit: ofSide('debit'),
    credit: ofSide('credit'),
  };
}

/** The names of the columns that a journal cannot do without, and that these lack. */
export function missingColumns({date, debit, credit}: Columns): string[] {
  const needed = {
    日付: date,
    借方勘定科目: debit.account,
    借方金額: debit.amount,
    貸方勘定科目: credit.account,
    貸方金額: credit.amount,
  };
  return Object.entries(needed)
    .filter(([, positions]) => !positions.length)
    .map(([name]) => name);
}
