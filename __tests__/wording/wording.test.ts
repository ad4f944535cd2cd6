import {readdirSync} from 'node:fs';
import {Refusal} from '@/domain/problem';
import {i18n, problemText} from '@/i18n';
import {AREAS, source, textsIn} from './support';

const [en, ja] = ['en', 'ja'].map(textsIn);
const placeholders = text =>
  [...new Set(text.match(/(?<=\{\{)\w+(?=\}\})/g))].sort();
const keyOf = code => code.replace('.', '.problem.');

test('every wording file is registered', () => {
  const files = readdirSync('src/i18n').map(name => name.replace('.ts', ''));
  expect(files.filter(name => !AREAS.includes(name))).toEqual([
    'areas',
    'index',
    'useWords',
  ]);
});

test('both languages have the same keys, with the same placeholders', () => {
  const shape = texts =>
    Object.entries(texts)
      .map(([key, text]) => `${key} ${placeholders(text)}`)
      .sort();
  expect(shape(ja)).toEqual(shape(en));
});

test('no text takes a count, which needs plural rules that Hermes lacks', () => {
  expect(
    Object.keys(en).filter(key => placeholders(en[key]).includes('count')),
  ).toEqual([]);
});

test('every problem code in the source has wording', () => {
  // A code reaches `Refusal` through variables and tables too, so any 'area.name' that is no key counts.
  const quoted = source.match(
    new RegExp(`(?<=')(${AREAS.join('|')})\\.\\w+(?=')`, 'g'),
  );
  const built = [
    ...['sent', 'accepted', 'queued'].map(lock => `slip.${lock}`),
    ...source.match(/(?<=those\(\s*\{\s*)\w+/g).map(name => `template.${name}`),
  ];
  const codes = [...new Set([...quoted, ...built])].filter(
    code => !(code in en),
  );
  expect(codes.length).toBeGreaterThan(100);
  expect(codes.filter(code => !(keyOf(code) in en))).toEqual([]);
});

/** These get their slip's number and date after they are made. */
const ABOUT_A_SLIP = [
  'api.slipRepeated',
  'api.slipOutsidePeriod',
  'api.mediaMissing',
];

test('a problem is given the values that its wording names', () => {
  const calls = [
    ...source.matchAll(
      /(?:Refusal|problem)\(\s*'(\w+\.\w+)'(?:,\s*\{([^{}]*)\})?,?\s*\)/g,
    ),
  ];
  const lacking = calls.flatMap(([call, code, values = '']) =>
    values.includes('...') ||
    ABOUT_A_SLIP.includes(code) ||
    placeholders(en[keyOf(code)]).every(name =>
      new RegExp(`(^|,)\\s*${name}\\b`).test(values),
    )
      ? []
      : call,
  );
  expect(calls.length).toBeGreaterThan(100);
  expect(lacking).toEqual([]);
});

test('what the user typed stays text in a message', () => {
  const name = '<b>$t(common.save) {{limit}} $&';
  expect(
    problemText(i18n.getFixedT('en'), new Refusal('chart.nameTaken', {name})),
  ).toBe(`${name} already exists`);
});

test.each([
  ['list.empty', 'No slips yet — tap New.'],
  ['slip.problem.amountTooSmall', 'Amount must be at least 1'],
  ['api.problem.codeUnknown', 'Code not recognised'],
  ['firm.waiting', 'Waiting for connection'],
  ['guided.button.open', 'Guided'],
  ['receipts.link', 'Link receipt'],
  ['receipts.capture', 'Capture'],
  ['receipts.import', 'Import scan'],
  ['books.savePdf', 'Save PDF'],
  ['books.print', 'Print'],
  ['firm.send', 'Send'],
  ['graphs.other', 'Other'],
])('%s reads “%s”', (key, words) => {
  expect(en[key]).toBe(words);
});

test.each([
  ['承認', '受理'],
  ['サインイン', 'ログイン'],
  ['サインアウト', 'ログアウト'],
  ['サーバーのアドレス', 'サーバーアドレス'],
  ['職員', '担当者'],
])('Japanese never says %s for %s', other => {
  expect(Object.keys(ja).filter(key => ja[key].includes(other))).toEqual([]);
});
