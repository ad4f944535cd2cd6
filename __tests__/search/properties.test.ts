import fc from 'fast-check';
import {toKatakana} from 'wanakana';
import {searchAccounts} from '@/domain/chart/accountSearch';
import {defaultChart} from '@/domain/chart/defaultChart';
import {matcher, search, searchKey} from '@/domain/search/match';
import {blocksOf, searchable} from '@/domain/search/blocks';
import {SortedBlocks} from '@/domain/search/sortedBlocks';
import {Searcher} from '@/domain/search/searcher';

const RUNS = {seed: 1, numRuns: 150};

/** Kana, Hepburn, Kunrei. */
const SYLLABLES =
  `あ a a,い i i,う u u,え e e,お o o,か ka ka,ぎ gi gi,こ ko ko,し shi si,じ ji zi,
ず zu zu,ち chi ti,つ tsu tu,づ zu du,と to to,な na na,に ni ni,ふ fu hu,ぶ bu bu,ぱ pa pa,も mo mo,
ゆ yu yu,り ri ri,わ wa wa,しゃ sha sya,しょ sho syo,ちゅ chu tyu,じょ jo zyo,きょ kyo kyo,にゅ nyu nyu,
った tta tta,っし sshi ssi,っち tchi tti,っぷ ppu ppu,かん kan kann,ほん hon' honn`
    .split(/,\s*/)
    .map(row => row.split(' '));

const words = fc
  .array(fc.constantFrom(...SYLLABLES), {minLength: 1, maxLength: 6})
  .map(parts => [0, 1, 2].map(at => parts.map(part => part[at]).join('')));

const prefixes = text => [...text].map((_, at) => text.slice(0, at + 1));
const fullWidth = text =>
  text.replace(/[!-~]/g, each =>
    String.fromCharCode(each.charCodeAt(0) + 0xfee0),
  );

test('a word is found at every keystroke, however it is spelled', () => {
  fc.assert(
    fc.property(words, fc.boolean(), ([kana, hepburn, kunrei], inKatakana) => {
      const key = searchKey(inKatakana ? toKatakana(kana) : kana);
      const spellings = [kana, toKatakana(kana), hepburn, kunrei];
      const missed = [...spellings, fullWidth(hepburn.toUpperCase())]
        .flatMap(prefixes)
        .filter(typed => !matcher(typed).matches(key));
      expect(missed).toEqual([]);
    }),
    RUNS,
  );
});

test('a long list gives, keystroke after keystroke, what a plain filter gives', () => {
  const sample = fc.sample(words, {seed: 2, numRuns: 700});
  const items = sample.map(([kana, hepburn], at) =>
    searchable([kana, toKatakana(kana), `${hepburn} ${kana}`][at % 3]),
  );
  const searcher = new Searcher(blocksOf(items, item => item));
  const queries = sample
    .slice(0, 30)
    .flatMap(([kana, hepburn, kunrei]) => [kana, hepburn, `${kunrei} か`])
    .flatMap(prefixes);
  for (const typed of queries) {
    const found = matcher(typed);
    const plain = items.filter(({key}) => found.matches(key)).slice(0, 20);
    expect([
      typed,
      searcher
        .find(found, 20)
        .map(({key}) => key)
        .join(),
    ]).toEqual([
      typed,
      search(plain, typed)
        .map(({key}) => key)
        .join(),
    ]);
  }
});

test('sorted blocks stay in order through additions and removals, and those handed out stay as they were', () => {
  const list = new SortedBlocks((a, b) => a.rank - b.rank);
  const ranksIn = blocks =>
    blocks.flatMap(block => block.items.map(item => item.rank));
  const items = Array.from({length: 1000}, (_, at) => ({
    rank: (at * 389) % 1000,
  }));
  items.forEach(item => list.add(item));
  const before = list.blocks();
  const isKept = ({rank}) => rank > 600 && rank % 2 === 0;
  items.filter(item => !isKept(item)).forEach(item => list.remove(item));
  const all = [...items.keys()];
  expect(ranksIn(before)).toEqual(all);
  expect(ranksIn(list.blocks())).toEqual(all.filter(rank => isKept({rank})));
});

test('any text finds itself, and no query throws', () => {
  const signs = fc.constantFrom(..."\\^$.*+?()[]{}|-/'ーnaっ𠮷\ud842");
  const texts = fc.oneof(
    fc.string({unit: 'grapheme', maxLength: 20}),
    fc.string({unit: signs}),
    fc.string(),
  );
  fc.assert(
    fc.property(texts, text => {
      expect(matcher(text)?.matches(searchKey(text)) ?? true).toBe(true);
    }),
    {...RUNS, numRuns: 1000},
  );
});

test.each(['corporation', 'sole'])(
  'each %s account comes first for its own code, names and reading',
  entity => {
    const chart = defaultChart(entity);
    for (const {code, name, reading, englishName} of chart) {
      for (const typed of [code, name, reading, englishName]) {
        expect([typed, searchAccounts(chart, typed)[0]?.code]).toEqual([
          typed,
          code,
        ]);
      }
    }
  },
);
