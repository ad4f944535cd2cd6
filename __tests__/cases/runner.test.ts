import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import sample from '~/cases/books/fields-left-out.json';
import {seedOf} from '~/support/cases/caseBooks';
import {account} from '~/support/books/seeds';

const folder = mkdtempSync(join(tmpdir(), 'cases-'));
afterAll(() => rmSync(folder, {recursive: true}));

function written(name, content) {
  const text =
    content?.constructor.name === 'Object' ? JSON.stringify(content) : content;
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

function run(...paths) {
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'scripts/cases/main.ts', ...paths],
    {encoding: 'utf8'},
  );
  return {status, output: stdout + stderr};
}

const right = {kind: 'amount', rows: [{typed: '1万', amount: 10000}]};

test('a file that matches passes, also as Windows saves it', () => {
  const file = written('right.json', `\uFEFF${JSON.stringify(right)}\r\n`);
  expect(run(file)).toEqual({
    status: 0,
    output: expect.stringContaining('1 passed, 0 failed'),
  });
});

test('every mismatch and every unusable file is named, and the run fails', () => {
  const rows = [
    {typed: '1', amount: 2},
    {typed: '3', amount: null},
  ];
  const [ledger] = sample.expect;
  const faults = [
    [
      {kind: 'amount', rows},
      '"1": expected 2, got 1\n     "3": expected null, got 3',
    ],
    [{kind: 'payroll', rows}, 'unknown kind "payroll"'],
    [{kind: 'tax'}, 'no case in this file'],
    [{kind: 'date', rows}, 'today must be YYYY-MM-DD'],
    [
      {...sample, expect: [{...ledger, closing: 1}]},
      'closing: expected 1, got 8500',
    ],
    [{...sample, expect: [{...ledger, to: '2027/01/31'}]}, 'at to'],
    [{...sample, expect: [{report: 'payroll'}]}, 'unknown report "payroll"'],
    ['{"kind":', 'JSON'],
    [Buffer.from('228cbb8be022', 'hex'), 'not valid for encoding utf-8'],
  ];
  const {status, output} = run(
    written('right.json', right),
    ...faults.map(([content], at) => written(`${at}.json`, content)),
  );
  faults.forEach(([, words], at) =>
    expect(output.split('FAIL')[at + 1]).toContain(words),
  );
  expect(output).toContain(`1 passed, ${faults.length} failed`);
  expect(status).toBe(1);
});

test('a folder with no case fails, even beside one that passes', () => {
  mkdirSync(join(folder, 'empty'));
  expect(run(written('right.json', right), join(folder, 'empty'))).toEqual({
    status: 1,
    output: expect.stringContaining('No case files in'),
  });
});

test('counters continue from the highest number, and a draft takes none', () => {
  const {counters, drafts} = seedOf(sample.books).documents;
  expect(counters).toEqual({'2027/payment': 5, '2026/sales': 1});
  expect(drafts).toHaveLength(1);
});

const [paid] = sample.books.slips;
const withLine = fields => ({
  slips: [{...paid, lines: [{...paid.lines[0], ...fields}]}],
});

test.each([
  ['repeats the id', {slips: Array(2).fill({...paid, id: account(1)})}],
  ['has no line', {slips: [{...paid, lines: []}]}],
  ['not in the chart', withLine({debitAccountId: account(999)})],
  ['not in the chart', withLine({creditAccountId: undefined})],
  ['needs amounts', withLine({amount: -1})],
  [
    'opening balance',
    {openingBalances: [{accountId: account(999), amount: 1}]},
  ],
])('books whose totals would be wrong are refused: %s', (words, parts) => {
  expect(() => seedOf({...sample.books, ...parts})).toThrow(words);
});
