import {matcher, search, searchKey} from '@/domain/search/match';
import {blocksOf, searchable} from '@/domain/search/blocks';
import {Searcher} from '@/domain/search/searcher';

const searcherOf = items => new Searcher(blocksOf(items, item => item));

/** A long list's search must agree with the pattern that decides. */
function finds(query, ...fields) {
  const found = matcher(query).matches(searchKey(...fields));
  const inList = searcherOf([searchable(...fields)]).find(matcher(query));
  expect(inList.length > 0).toBe(found);
  return found;
}
const itemsOf = texts => texts.map(text => ({text, ...searchable(text)}));
const textsOf = items => items.map(item => item.text);

const SUPPLIES = ['728', '消耗品費', 'しょうもうひんひ', 'Supplies'];

test.each([
  ...[
    '728',
    '７２８',
    '72',
    '消耗',
    '耗品',
    'しょうもう',
    'ショウモウ',
    'ｼｮｳﾓｳ',
  ],
  ...['shoumou', 'syoumou', 'SHOUMOU', 'ｓｈｏｕｍｏｕ', 'shomohin', 'shoomoo'],
  ...[
    'shōmō',
    'syômô',
    'shoumouh',
    'しょうもうｈ',
    'ショウm',
    'suppl',
    'ＳＵＰ',
  ],
  ...['  消耗　728 ', 'supplies hinhi'],
])('"%s" finds the supplies account', query => {
  expect(finds(query, ...SUPPLIES)).toBe(true);
});

test.each([
  ['takushi-', 'タクシー代'],
  ['takusii', 'ﾀｸｼｰ'],
  ['kohi', 'コーヒー'],
  ['こーひー', 'コーヒー'],
  ['ｺ-ﾋ-', 'コーヒー'],
  ['コーヒー', 'コ－ヒ－'],
  ['ｶﾞｿﾘﾝ', 'がそりん'],
  ['kitte', 'きって'],
  ['kitt', 'きって'],
  ['zassh', 'ざっし'],
  ['matc', 'まっちゃ'],
  ['maccha', 'まっちゃ'],
  ['shimbun', 'しんぶん'],
  ['semmon', 'せんもん'],
  ['sinnbunn', 'しんぶん'],
  ['kinyuu', 'きんゆう'],
  ['kinyuu', 'きにゅう'],
  ['kin’yuu', 'きんゆう'],
  ['annaininn', 'あんないにん'],
  ['kodukai', 'こづかい'],
  ['kozukai', 'こづかい'],
  ['kodzukai', 'こづかい'],
  ['furikomi', 'ふりこみ'],
  ['hurikomi', 'ふりこみ'],
  ['paatii', 'パーティー'],
  ['pa-thi-', 'パーティー'],
  ['disuku', 'ディスク'],
  ['1ヶ月', '１ケ月'],
  ['1ケ月', '１ヶ月'],
  ['高橋', '髙橋商店'],
  ['𠮷野家', '吉野家'],
  ['吉野家', '𠮷野家'],
  ['(株)', '㈱青葉'],
  ['owner’s', "Owner's drawings"],
  ['c++ [a]', 'C++ 入門 [A]'],
])('"%s" finds %s', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ['しよ', 'しょうもう'],
  ['ｶ', 'ガソリン'],
  ['こひ', 'コピー'],
  ['こび', 'コピー'],
  ['きつ', 'きって'],
])('"%s", half-typed on a kana keyboard, finds %s', (query, text) => {
  expect(finds(query, text)).toBe(true);
});

test.each([
  ['a', 'コーヒー'],
  ['m', 'でんき'],
  ['kai', 'がいちゅう'],
  ['かそりん', 'ガソリン'],
  ['が', 'かいぎ'],
  ['kitte', 'きて'],
  ['kouji', 'こじん'],
  ['.', '電車代'],
  ['.*', '電車代'],
  ['吉', '𠮟る'],
  ['電車 バス', '電車代'],
])('"%s" does not find %s', (query, text) => {
  expect(finds(query, text)).toBe(false);
});

test('a word does not run from one field into the next', () => {
  expect(finds('費しょう', ...SUPPLIES)).toBe(false);
});

test('a whole text comes first, then a start, then the rest in their order', () => {
  const items = itemsOf([
    'がす代',
    'とかす',
    'かす汁',
    '酒 かす',
    'カス',
    '酒',
  ]);
  expect(textsOf(search(items, 'かす'))).toEqual([
    'カス',
    'かす汁',
    '酒 かす',
    'とかす',
  ]);
  expect(textsOf(search(itemsOf(['がす', 'かす']), 'か'))).toEqual([
    'かす',
    'がす',
  ]);
});

test('an empty query keeps every item, and a limit keeps the first', () => {
  const items = itemsOf(['a1', 'b', 'a2', 'a3']);
  expect(search(items, ' 　')).toEqual(items);
  expect(textsOf(searcherOf(items).find(null, 2))).toEqual(['a1', 'b']);
  expect(textsOf(searcherOf(items).find(matcher('a'), 2))).toEqual([
    'a1',
    'a2',
  ]);
});

test.each(['a', 'n', 'wo', 'ou'])(
  'a held key (%s) does not hang on a ruled-off description',
  key => {
    const query = `${key.repeat(50)}k`;
    expect(finds(query, 'ー'.repeat(60), 'ん'.repeat(20))).toBe(false);
  },
);
