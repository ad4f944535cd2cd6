import Papa from 'papaparse';
import {toCp932} from '@/domain/journalExport/cp932';
import expected from './samples/expected.json';
import {
  entriesIn,
  linesIn,
  problemsIn,
  read,
  sample,
  sampleText,
} from './support';

const rewritten = (text, change, options = {}) =>
  Papa.unparse(change(Papa.parse(text.trim()).data), options);

const SAVED_AS = {
  'UTF-8': text => text,
  'UTF-8 with a BOM': text => `\uFEFF${text}`,
  CP932: toCp932,
  "Excel's Unicode text": text =>
    Buffer.from(
      `\uFEFF${rewritten(text, rows => rows, {delimiter: '\t'})}`,
      'utf16le',
    ),
  'UTF-8 with control characters': text =>
    `${text.replace('家賃', '家賃\v')}\x1a`,
  'CR line ends': text => text.replaceAll('\r\n', '\r'),
  'mixed line ends': text => text.replace('\r\n', '\n'),
  semicolons: text => rewritten(text, rows => rows, {delimiter: ';'}),
  'a space after each comma': text =>
    rewritten(text, rows => rows, {delimiter: ', '}),
  'titles, empty rows and a comment': text =>
    `仕訳帳\r\n期間,2026/10/01,2026/11/30\r\n\r\n# "控え\r\n${text},,,,\r\n\r\n`,
  "Excel's dates and amounts": text =>
    rewritten(text, rows =>
      rows.map(cells =>
        cells.map(cell =>
          cell
            .replace(/\/0(\d)$/, '/$1')
            .replace(/^(\d{3})(\d{3})$/, '¥$1,$2 '),
        ),
      ),
    ),
};

describe.each(['yayoi.txt', 'money-forward.csv', 'freee.csv'])('%s', name => {
  test('reads as the four entries', () => {
    expect(entriesIn(sample(name))).toEqual(expected);
  });

  test.each(Object.keys(SAVED_AS))('reads the same as %s', form => {
    const file = SAVED_AS[form](sampleText(name));
    expect(entriesIn(file)).toEqual(expected);
    expect(problemsIn(file)).toEqual([]);
  });

  test.each(['UTF-8', 'CP932', "Excel's Unicode text"])(
    'loses nothing between the pieces of a long file in %s',
    form => {
      const [rent] = /.*132000.*/.exec(sampleText(name));
      const text = sampleText(name).repeat(150) + rent.replace('132000', 'x');
      const file = SAVED_AS[form](text);
      const rows = text.split('\r\n').length;
      expect(entriesIn(file)).toEqual(Array(150).fill(expected).flat());
      expect(read(file).problems.map(({row}) => row)).toEqual([rows]);
    },
  );
});

test('Money Forward with 27 columns: parties stand in for sub-accounts, and opening balances stay out', () => {
  const file = `取引No,取引日,借方勘定科目,借方補助科目,借方取引先,借方税区分,借方インボイス,借方金額(円),借方税額,貸方勘定科目,貸方補助科目,貸方取引先,貸方税区分,貸方インボイス,貸方金額(円),貸方税額,摘要,MF仕訳タイプ
1,2026/04/01,現金,,,対象外,,500,0,,,,,,,,,開始仕訳
1,2026/04/01,,,,,,,,元入金,,,対象外,,500,0,,開始仕訳
2,2026/04/02,外注費,,港南工房,課税仕入 10%,80%控除,1100,80,未払金,カード,港南工房,対象外,,1100,0,加工,
3,2026/04/02,保険料,,,非課税仕入,,700,0,現金,,,対象外,,700,0,,`;
  expect(linesIn(file)).toEqual([
    ['2026-04-02 外注費/港南工房 未払金/カード 1100 taxable10! 加工'],
    ['2026-04-02 保険料 現金 700 exempt'],
  ]);
  expect(read(file).openings).toBe(1);
});

test("freee's old export: an unnamed column of numbers, and tax on rows of its own", () => {
  const file = `,取引日,借方勘定科目,借方金額,借方税区分,貸方勘定科目,貸方金額,貸方税区分,摘要
1,2026/10/01,消耗品費,1000,課対仕入10%,現金,3260,対象外,文具
1,2026/10/01,会議費,2000,課対仕入8%（軽）,,0,対象外,弁当
1,2026/10/01,仮払消費税,160,課対仕入8%（軽）,,0,対象外,
1,2026/10/01,仮払消費税,100,課対仕入10%,,0,対象外,
2,2026/10/01,売掛金,3300,対象外,売上高,1000,課税売上10%,A
2,2026/10/01,,0,対象外,雑収入,2000,課税売上10%,B
2,2026/10/01,,0,対象外,仮受消費税,300,対象外,
3,2027/03/31,仮受消費税,300,対象外,仮払消費税,260,対象外,精算
3,2027/03/31,,0,対象外,未払消費税,40,対象外,`;
  expect(linesIn(file)).toEqual([
    [
      '2026-10-01 消耗品費 現金 1100 taxable10 文具',
      '2026-10-01 会議費 現金 2160 reduced8 弁当',
    ],
    [
      '2026-10-01 売掛金 売上高 1100 taxable10 A',
      '2026-10-01 売掛金 雑収入 2200 taxable10 B',
    ],
    [
      '2027-03-31 仮受消費税 仮払消費税 260 outOfScope 精算',
      '2027-03-31 仮受消費税 未払消費税 40 outOfScope 精算',
    ],
  ]);
});

test("freee's new export: a note and a party on each side", () => {
  const file = `No,取引日,借方勘定科目,借方金額,借方税区分,借方税金額,借方内税・外税,借方取引先名,借方備考,貸方勘定科目,貸方金額,貸方税区分,貸方取引先名,貸方備考
1,2026-10-01,通信費,1100,課対仕入10%,100,外税,北星通信,電話,現金,1100,対象外,,
2,2026-10-01,現金,500,対象外,,,,,受取利息,500,非課売上,,利息`;
  expect(linesIn(file)).toEqual([
    ['2026-10-01 通信費/北星通信 現金 1100 taxable10 電話'],
    ['2026-10-01 現金 受取利息 500 exempt 利息'],
  ]);
});

test.each([',', '\t'])(
  "Yayoi's 汎用形式, split by %j: only its detail rows count",
  mark => {
    const file = `帳票名,仕訳日記帳
集計期間,令和08年10月01日,令和08年10月31日
[表題行],日付,伝票No.,借方勘定科目,借方補助科目,借方税区分,借方金額,貸方勘定科目,貸方補助科目,貸方税区分,貸方金額,摘要,請求書区分,仕入税額控除
[明細行],令和08年10月27日,5,仕入高,,課対仕入8%(軽),1080,現金,,対象外,1080,野菜,区分記載,70%経過措置
[明細行],令和08年10月27日,6,雑費,,課対仕入10%,110,現金,,対象外,110,袋,適格,100%
[日次合計行],令和08年10月27日,,,,,1190,,,,1190,,,`.replaceAll(',', mark);
    expect(linesIn(file)).toEqual([
      ['2026-10-27 仕入高 現金 1080 reduced8! 野菜'],
      ['2026-10-27 雑費 現金 110 taxable10 袋'],
    ]);
    expect(problemsIn(file)).toEqual([]);
  },
);

test('JDL: flags group the rows, whose numbers may be blank', () => {
  const file = `// 仕訳データ
//識別フラグ,伝番,日付,借方科目,借方科目名称,借方科目正式名称,借方補助,借方補助名称,借方課区,借方税区,借方金額,貸方科目,貸方科目名称,貸方科目正式名称,貸方補助,貸方補助名称,貸方課区,貸方税区,貸方金額,摘要
1000,,20261001,8471,消耗品,消耗品費,,,仕　入,10%,1100,1111,現金,現金,,,,,1100,紙
1111,,20261001,1111,現金,,,,,,1080,5111,売上,売上高,,,売　上,軽8%,1080,豆
1110,,20261002,1111,現金,現金,,,,,1000,1311,普通,普通預金,1,本店,,,500,引出
1100,,20261002,,,,,,,,,1321,当座,当座預金,,,,,300,
1101,,20261002,,,,,,,,,1121,小口,小口現金,,,,,200,`;
  expect(linesIn(file)).toEqual([
    ['2026-10-01 消耗品費 現金 1100 taxable10 紙'],
    ['2026-10-01 現金 売上高 1080 reduced8 豆'],
    [
      '2026-10-02 現金 普通預金/本店 500 outOfScope 引出',
      '2026-10-02 現金 当座預金 300 outOfScope 引出',
      '2026-10-02 現金 小口現金 200 outOfScope 引出',
    ],
  ]);
});

test('a journal that was printed without tax gets its tax column added', () => {
  const file = `[表題行],日付,伝票No.,借方勘定科目,借方税区分,借方税計算区分,借方金額,借方消費税額,貸方勘定科目,貸方税区分,貸方金額,貸方消費税額
[明細行],2026/10/27,,雑費,課対仕入10%,内税,1000,100,現金,対象外,1100,0
[明細行],2026/10/27,,現金,対象外,,550,0,売上高,課税売上10%,500,50`;
  expect(linesIn(file)).toEqual([
    ['2026-10-27 雑費 現金 1100 taxable10'],
    ['2026-10-27 現金 売上高 550 taxable10'],
  ]);
});

test('rows that go through 諸口 are one entry, whatever their numbers', () => {
  const file = `日付,伝票番号,借方勘定科目,借方金額,貸方勘定科目,貸方金額
2026/10/01,1,諸口,300,現金,300
2026/10/01,2,雑費,100,諸口,100
2026/10/01,3,会議費,200,諸口,200
2026/10/01,4,諸口,50,現金,50
2026/10/01,5,雑費,70,現金,70`;
  expect(linesIn(file).map(lines => lines.length)).toEqual([2, 1]);
  expect(problemsIn(file)).toEqual(['5 unbalanced']);
});

test('without a column of numbers, rows join until they balance', () => {
  const file = `日付,借方勘定科目,借方金額,貸方勘定科目,貸方金額
2026/10/01,雑費,100,現金,100
2026/10/01,雑費,100,現金,300
2026/10/01,会議費,200,,
2026/10/01,通信費,50,現金,40
2026/10/01,雑費,70,現金,70`;
  expect(linesIn(file).map(lines => lines.length)).toEqual([1, 2, 1]);
  expect(problemsIn(file)).toEqual(['5 unbalanced']);
});

test.each([
  ['empty', ''],
  ['empty', '日付,借方勘定科目,借方金額,貸方勘定科目,貸方金額\n'],
  ['workbook', 'PK\x03\x04\x14\0'],
  ['picture', '%PDF-1.7\n'],
  ['notJournal', '日付,内容,入金,出金,残高\n2026/10/01,振込,100,,100\n'],
  ['columnsMissing', '日付,借方勘定科目,貸方勘定科目\n2026/10/01,雑費,現金\n'],
  ['tooLarge', new Uint8Array(50 * 1024 * 1024 + 1)],
])('a file is refused as %s', (code, file) => {
  expect(() => read(file)).toThrow(`oldBooks.${code}`);
});
