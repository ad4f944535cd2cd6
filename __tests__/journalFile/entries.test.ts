import fc from 'fast-check';
import {readAmount, readDay, readTax} from '@/domain/journalFile/cells';
import {sum} from '@/domain/money';
import {entriesIn, linesIn, problemsIn, read, yayoiRow} from './support';

const DAY = '2026/10/27';
const good = yayoiRow(2000, DAY, '雑費,対象外,100', '現金,対象外,100');

test.each([
  ...[
    '20261027',
    '2026/10/27',
    '2026-10-27 00:00:00',
    'R08/10/27',
    'R.8/10/27',
    'R8.10.27',
    '令和08年10月27日',
    '２０２６／１０／２７',
    '46322',
  ].map(text => [text, '2026-10-27']),
  ['H.31/02/01', '2019-02-01'],
  ['令和元年5月1日', '2019-05-01'],
  ...['2026/02/30', '10/27', '08/10/27', '10/11/2026', '####'].map(text => [
    text,
    null,
  ]),
])('the date %s is %s', (text, day) => expect(readDay(text)).toBe(day));

test.each([
  ...[
    '1100',
    '1,100',
    '１，１００',
    '¥1,100',
    '\\1,100',
    '1100円',
    '1100.0',
  ].map(text => [text, 1100]),
  ...['-1100', '△1,100', '(1,100)'].map(text => [text, -1100]),
  ...['1.100', '11,00', '1100.5', '1.1E+3', 'n/a'].map(text => [text, null]),
])('the amount %s is %s', (text, amount) =>
  expect(readAmount(text)).toBe(amount),
);

test.each([
  ['課税売上内四10%', 'taxable10'],
  ['課税売返込軽減8%', 'reduced8'],
  ['課対仕入込8%', 'reduced8'],
  ['非対仕入込10%適格', 'taxable10'],
  ['課対仕入込10%区分80%', 'taxable10!'],
  ['課対仕入込軽減8%区分控不', 'reduced8!'],
  ['課対仕入（控80）10%', 'taxable10!'],
  ['課税仕入 10%|50％控除', 'taxable10!'],
  ['課対仕入10%|区分記載|100%', 'taxable10'],
  ['非課売上', 'exempt'],
  ['非売上|10%', 'exempt'],
  ['売五種|10%', 'taxable10'],
  ['仕　入|', 'taxable10'],
  ['対象外|80%控除', 'outOfScope'],
  ['不課税', 'outOfScope'],
  ['', 'outOfScope'],
])('the tax %s is %s', (text, wanted) => {
  const {category, noInvoice} = readTax(text);
  expect(category + (noInvoice ? '!' : '')).toBe(wanted);
});

test('the date may be on the first row alone, and the description on the last', () => {
  const file =
    yayoiRow(2110, DAY, '給料手当,対象外,300', '') +
    yayoiRow(2100, '', '', '預り金,対象外,50') +
    yayoiRow(2101, '', '', '普通預金,対象外,250', '10月分');
  expect(linesIn(file)).toEqual([
    [
      '2026-10-27 給料手当 預り金 50 outOfScope 10月分',
      '2026-10-27 給料手当 普通預金 250 outOfScope 10月分',
    ],
  ]);
});

test.each([
  ['複合', 2110, 2100, 2101],
  ['諸口', 2000, 2000, 2000],
])('the placeholder %s drops out', (name, ...flags) => {
  const file =
    yayoiRow(
      flags[0],
      DAY,
      '[製]材料費,課対仕入込10%,110',
      `${name},対象外,110`,
      '材料',
    ) +
    yayoiRow(flags[1], DAY, '保険料,非課仕入,40', `${name},対象外,40`, '保険') +
    yayoiRow(flags[2], DAY, `${name},対象外,150`, '現金,対象外,150', '支払');
  expect(linesIn(file + good)[0]).toEqual([
    '2026-10-27 [製]材料費 現金 110 taxable10 材料',
    '2026-10-27 保険料 現金 40 exempt 保険',
  ]);
});

test('an amount marked 外 gets its tax, and a negative one changes sides', () => {
  const file =
    yayoiRow(2000, DAY, '雑費,課対仕入外10%,1000,100', '現金,対象外,1100') +
    yayoiRow(2000, DAY, '雑費,課対仕入内10%,1100,100', '現金,対象外,1100') +
    yayoiRow(2000, DAY, '現金,対象外,-550', '売上高,課税売上込10%,-550');
  expect(linesIn(file).flat()).toEqual([
    '2026-10-27 雑費 現金 1100 taxable10',
    '2026-10-27 雑費 現金 1100 taxable10',
    '2026-10-27 売上高 現金 550 taxable10',
  ]);
});

test.each([
  ['badDate', yayoiRow(2000, '2026/13/01', '雑費,,1', '現金,,1')],
  ['noDate', yayoiRow(2000, '', '雑費,,1', '現金,,1')],
  ['badAmount', yayoiRow(2000, DAY, '雑費,,1.5', '現金,,1.5')],
  ['badAmount', yayoiRow(2000, DAY, '雑費,,10000000000', '現金,,10000000000')],
  ['noAmount', yayoiRow(2000, DAY, '雑費,,0', '現金,,0')],
  ['noAccount', yayoiRow(2000, DAY, ',,1', '現金,,1')],
  ['unbalanced', yayoiRow(2000, DAY, '雑費,,2', '現金,,1')],
  ['noLastRow', yayoiRow(2110, DAY, '雑費,,1', '現金,,1')],
  ['noFirstRow', yayoiRow(2101, DAY, '雑費,,1', '現金,,1')],
  ['badQuotes', yayoiRow(2000, DAY, '雑費,,1', '現金,,1', '"開いたまま')],
  ['badQuotes', yayoiRow(2000, DAY, '雑費,,1', '現金,,1', 'x'.repeat(5000))],
])('%s is listed with its row, and the rest come in', (code, bad) => {
  const file = `# 控え\r\n${good}${bad}${good.repeat(400)}`;
  expect(problemsIn(file)).toEqual([`3 ${code}`]);
  expect(entriesIn(file)).toHaveLength(401);
});

test('however an entry is split, each account keeps its total', () => {
  const amounts = fc.array(fc.integer({min: 1, max: 20}), {
    minLength: 1,
    maxLength: 9,
  });
  fc.assert(
    fc.property(amounts, amounts, (debits, credits) => {
      const gap = sum(debits) - sum(credits);
      const sides = {
        D: [...debits, ...(gap < 0 ? [-gap] : [])],
        C: [...credits, ...(gap > 0 ? [gap] : [])],
      };
      const cell = (side, at) =>
        sides[side][at] ? `${side}${at},${sides[side][at]}` : ',';
      const rows = Array.from(
        {length: 10},
        (_, at) => `1,${DAY},${cell('D', at)},${cell('C', at)}`,
      );
      const [{lines}] = entriesIn(
        [
          '伝票番号,日付,借方勘定科目,借方金額,貸方勘定科目,貸方金額',
          ...rows,
        ].join('\n'),
      );
      const totalOf = name =>
        sum(
          lines
            .filter(line => [line.debit, line.credit].includes(name))
            .map(line => line.amount),
        );
      for (const side of ['D', 'C']) {
        expect(sides[side].map((_, at) => totalOf(side + at))).toEqual(
          sides[side],
        );
      }
    }),
    {seed: 16, numRuns: 200},
  );
});

test('damage anywhere in a file costs entries, and never throws', () => {
  const damage = fc.array(
    fc.tuple(fc.nat(500), fc.constantFrom(...'",\r\n-#9あ')),
    {maxLength: 8},
  );
  fc.assert(
    fc.property(damage, changes => {
      const text = [...good.repeat(10)];
      changes.forEach(([at, character]) => (text[at] = character));
      const {entries} = read(good + text.join('') + good);
      expect(entries.length).toBeGreaterThan(1);
      expect(
        entries.every(({lines}) => lines.every(line => line.amount > 0)),
      ).toBe(true);
    }),
    {seed: 16, numRuns: 200},
  );
});
