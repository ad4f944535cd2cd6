import fc from 'fast-check';
import {account, line, seedWith} from '~/support/books/seeds';
import {sampleBatch, sampleSlip} from '~/support/books/serverSamples';
import {withActors} from '~/support/standIns/testServer';
import {newAccount, newSubAccount} from '@/domain/chart/editing';
import {starterId, starters} from '@/domain/guided/starters';
import {byteLength} from '@/domain/journalExport/cp932';
import {writtenNames, yayoiName} from '@/domain/journalExport/names';
import {createFakeFirm} from '@/services/firmApi/fake/createFakeFirm';
import {entriesIn} from '../journalFile/support';
import {ALWAYS, exported} from './support';

const CHART = seedWith().documents;
const numbered = lines => lines.map((each, at) => ({...each, lineNo: at + 1}));
const transfer = (lines, more = {}) =>
  sampleSlip({type: 'transfer', lines: numbered(lines), ...more});

async function exportOf(slips, request, chart = CHART) {
  const server = withActors(createFakeFirm());
  const firm = await server.createFirm();
  const {api, business} = await server.createClient(firm);
  const batch = {
    ...sampleBatch(business, slips, chart),
    periodFrom: ALWAYS.from,
    periodTo: ALWAYS.to,
  };
  await api.submitBatch(batch);
  await firm.staff.api.acceptBatch(batch.id);
  return exported(firm.staff.api, business.id, request);
}

test("rows have Yayoi's 25 fields, with flags that keep a slip together", async () => {
  const fee = {
    ...line(735, 111, 440, '手数料, "至急"'),
    taxCategory: 'taxable10',
  };
  const {rows, entries, report} = await exportOf([
    sampleSlip({number: 12, lines: [fee]}),
    transfer(
      [1, 2, 3].map(amount => line(121, 151, amount)),
      {number: 12, date: '2026-05-13'},
    ),
  ]);
  expect(rows[0].join('|')).toBe(
    '2000|200012||2026/05/12|支払手数料|||課対仕入込10%適格|440||現金|||対象外|440||手数料, "至急"|||0||出金 12 手数料, "至急"|0|0|no',
  );
  expect(rows.slice(1).map(row => [row[0], row[1], row[19]].join())).toEqual([
    '2110,500012,3',
    '2100,500012,3',
    '2101,500012,3',
  ]);
  expect(Object.keys(entries)).toEqual([
    '喫茶みどり_2000-01-01_2099-12-31_yayoi_2026-001.txt',
  ]);
  expect(Buffer.from(entries[report.files[0]]).toString('latin1')).toMatch(
    /^(".*"\r\n){4}$/,
  );
});

test.each([
  [111, 511, 'reduced8', {}, '対象外', '課税売上込軽減8%'],
  [511, 111, 'taxable10', {}, '課税売返込10%', '対象外'],
  [111, 728, 'taxable10', {}, '対象外', '課対仕返込10%適格'],
  [121, 811, 'exempt', {}, '対象外', '非課売上'],
  [821, 121, 'exempt', {}, '非課仕入', '対象外'],
  [213, 312, 'taxable10', {}, '課対仕入込10%適格', '対象外'],
  [111, 314, 'taxable10', {}, '対象外', '課税売上込10%'],
  [728, 749, 'taxable10', {}, '課対仕入込10%適格', '課対仕返込10%適格'],
  [735, 511, 'taxable10', {}, '課対仕入込10%適格', '課税売上込10%'],
  [735, 811, 'taxable10', {}, '課対仕入込10%適格', '対象外'],
  [735, 811, 'exempt', {}, '対象外', '非課売上'],
  [712, 812, 'taxable10', {}, '対象外', '課税売上込10%'],
  [741, 111, 'outOfScope', {}, '対象外', '対象外'],
  [
    612,
    111,
    'taxable10',
    {date: '2026-09-30'},
    '課対仕入込10%区分80%',
    '対象外',
  ],
  [
    612,
    111,
    'reduced8',
    {date: '2026-10-01'},
    '課対仕入込軽減8%区分70%',
    '対象外',
  ],
  [
    612,
    111,
    'taxable10',
    {date: '2031-10-01'},
    '課対仕入込10%区分控不',
    '対象外',
  ],
])(
  '%i / %i as %s %j is %s / %s',
  async (debit, credit, taxCategory, dated, ...words) => {
    const taxed = {
      ...line(debit, credit, 1100),
      taxCategory,
      noInvoice: !!dated.date,
    };
    const {rows} = await exportOf([transfer([taxed], dated)]);
    expect([rows[0][7], rows[0][13]]).toEqual(words);
  },
);

test.each(['yayoi', 'csv'])(
  'each line of a %s file reads back as it was written',
  async format => {
    const written = [
      ['', 'taxable10', 1000],
      ['開始仕訳', 'taxable10', 2000],
      ['', 'outOfScope', 100],
    ];
    const lines = written.map(([description, taxCategory, amount]) => ({
      ...line(amount === 100 ? 749 : 728, 111, amount, description),
      taxCategory,
    }));
    const {report, entries} = await exportOf([transfer(lines)], {format});
    const [back] = entriesIn(entries[report.files[0]]);
    expect(
      back.lines.map(each => [each.description, each.taxCategory, each.amount]),
    ).toEqual(written);
  },
);

test('a file holds one fiscal year and 1,000 rows, and is split between slips', async () => {
  const three = () => [1, 2, 3].map(amount => line(728, 111, amount));
  const slips = Array.from({length: 335}, (_, at) =>
    transfer(three(), {number: at + 1, date: at ? '2026-04-01' : '2026-03-31'}),
  );
  const {report, entries} = await exportOf(slips);
  const counts = report.files.map(
    name => `${name.slice(-12)} ${entriesIn(entries[name]).length}`,
  );
  expect(counts.sort()).toEqual([
    '2025-001.txt 1',
    '2026-001.txt 333',
    '2026-002.txt 1',
  ]);
});

test('whatever Yayoi cannot hold as written is listed', async () => {
  const long = 'あ'.repeat(60);
  const lines = ['髙﨑①㈱※?', '𠮷野家 café — ¥1〜2 😀', long, '=1+1'].map(
    text => line(728, 111, 1, text),
  );
  const {rows, report, notes} = await exportOf([
    transfer([...lines, line(728, 111, 1_000_000_000)], {number: 100_000}),
  ]);
  expect(rows.map(row => row[16])).toEqual([
    '髙﨑①㈱※?',
    '吉野家 cafe ― ￥1～2 〓',
    'あ'.repeat(32),
    "'=1+1",
    '',
  ]);
  expect(rows[2][21]).toBe(`振替 100000 ${long}`);
  expect(
    report.notices.map(
      ({code, values}) => values?.character ?? code.split('.')[1],
    ),
  ).toEqual([
    'numberTooLong',
    ...'𠮷é—¥〜😀',
    'amountTooLong',
    'descriptionCut',
    'formula',
  ]);
  expect(notes).toContain(
    'lacks 😀 (U+1F600). It is written as “〓” (2026-05-12 振替 100000)',
  );
});

test('names that would be cut to the same stay apart', async () => {
  const added = ['東', '西'].map((end, at) => ({
    ...newAccount(CHART.accounts, 'expense'),
    code: `90${at}`,
    name: `研究開発プロジェクト経費${end}`,
  }));
  const subs = ['😀商店', '🍵商店'].map(name =>
    newSubAccount(account(312), name),
  );
  const lines = added.map(({id}, at) => ({
    ...line(728, 312, 1),
    debitAccountId: id,
    creditSubId: subs[at].id,
  }));
  const chart = {accounts: [...CHART.accounts, ...added], subAccounts: subs};
  const {rows, notes} = await exportOf([transfer(lines)], {}, chart);
  expect(rows.map(row => `${row[4]} ${row[11]}`)).toEqual([
    '研究開発プロジェクト経費 〓商店',
    '研究開発プロジェクト(2) 〓商店(2)',
  ]);
  expect(notes).toContain('“研究開発プロジェクト経費西” is too long');
});

test('no names become one, and a later account changes no earlier name', () => {
  const name = fc
    .array(
      fc.constantFrom('あいうえお', 'ｶﾞ', '😀', '〓', '(2)', '=', 'é', 'e'),
      {minLength: 1, maxLength: 5},
    )
    .map(parts => parts.join(''));
  const textsOf = names => {
    const accounts = names.map((each, at) => ({id: `${at}`, name: each}));
    return [
      ...writtenNames({accounts, subAccounts: []}, {}, yayoiName).values(),
    ].map(({text}) => text);
  };
  fc.assert(
    fc.property(fc.array(name, {maxLength: 30}), names => {
      const texts = textsOf(names);
      expect(new Set(texts).size).toBe(names.length);
      expect(texts.filter(text => byteLength(text) > 24)).toEqual([]);
      expect(textsOf(names.slice(0, -1))).toEqual(texts.slice(0, -1));
    }),
    {seed: 17, numRuns: 200},
  );
});

test('the csv has every field, keeps text as text, and reads back', async () => {
  const [starter] = starters();
  const id = starterId(starter, 0);
  const template = {...starter.content, id, firmId: id, version: 3};
  const answers = template.questions.map(
    ({kind, choices}) =>
      choices[0] ?? (kind === 'number' ? '3' : '𠮷'.repeat(40)),
  );
  const texts = ['=1+1', '+81', '-割引', '@店', "'=x", '𠮷😀'];
  const lines = texts.map(text => ({
    ...line(725, 111, 505, text),
    taxCategory: 'taxable10',
  }));
  Object.assign(lines[0], {noInvoice: true, guided: {template, answers}});
  const {rows, entries, report} = await exportOf([transfer(lines)], {
    format: 'csv',
  });
  const [header, ...body] = rows;
  const column = name => body.map(row => row[header.indexOf(name)]);
  const file = entries[report.files[0]];
  expect([...file.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(column('摘要')).toEqual([
    "'=1+1",
    "'+81",
    "'-割引",
    "'@店",
    "''=x",
    '𠮷😀',
  ]);
  expect(column('内消費税').slice(0, 3)).toEqual(['45', '46', '46']);
  expect(column('ガイドの回答')[0]).toContain('𠮷'.repeat(40));
  expect(column('インボイス')[0]).toBe('適格請求書なし 80%控除');
  const [back] = entriesIn(file);
  expect(back.lines.map(each => each.description)).toEqual(texts);
  expect(back.lines[0]).toMatchObject({
    debit: '会議費',
    credit: '現金',
    amount: 505,
    taxCategory: 'taxable10',
    noInvoice: true,
  });
});
