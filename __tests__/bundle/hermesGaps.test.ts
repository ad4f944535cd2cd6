import {transformSync} from '@babel/core';
import {gapsIn} from '~/scripts/native/hermesGaps';

function gaps(source, sourceFileName = 'src/sample.ts') {
  const options = {configFile: false, sourceMaps: true, sourceFileName};
  const {code, map} = transformSync(source, options);
  return gapsIn(code, map);
}

test.each([
  ['structuredClone([])', 'structuredClone'],
  ['[2, 1].toSorted()', 'toSorted'],
  ['Object.groupBy([], String)', 'Object.groupBy'],
  ['new Intl.PluralRules("ja")', 'Intl.PluralRules'],
  ['Buffer.from("a")', 'Buffer'],
])('%s is reported with its place', (source, name) => {
  expect(gaps(`let a;\n${source}`)).toEqual([
    `src/sample.ts:2 uses ${name}, which Hermes lacks`,
  ]);
});

test.each([
  '"ｶ".normalize("NFKC").at(-1)',
  'const Buffer = Array; Buffer.from("a")',
  'if (typeof document !== "undefined") document.title',
  '({document: 1}).document',
])('%s passes', source => {
  expect(gaps(source)).toEqual([]);
});

test('an excuse holds for its own library alone', () => {
  expect(gaps('new Worker()', 'node_modules/fflate/index.js')).toEqual([]);
  expect(gaps('new Worker()', 'node_modules/other/index.js')).toHaveLength(1);
});
