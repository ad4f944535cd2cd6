import {once} from '../memo';
import {hiragana} from '../search/kana';
import {fold} from '../search/match';
import {everydayWords, type EverydayWord} from './dictionary';
import {WordFinder, type Found} from './wordFinder';

const SMALL = 'ぁぃぅぇぉゃゅょっ';
const LARGE = 'あいうえおやゆよつ';

const ANY_START = '〜';
const KATAKANA = /[ァ-ヶー]/;
/** Each script, and the longest spelling in it that is too short to trust inside a longer word. */
const SCRIPTS: [RegExp, number][] = [
  [/[a-z]/, Infinity],
  [KATAKANA, 3],
  [/[ぁ-ゖ]/, 3],
  [/[\u3400-\u9FFF]/, 1],
];
/** What may follow a short word without making it another: 本代, ガスダイ, gifts. */
const ENDING = /^(?:代|費|類|購入|だい|りよう|s(?![a-z]))/;

/** One kana, and no small letters, which a passbook lacks. Every character keeps its place. */
const plainKana = (folded: string): string =>
  hiragana(folded).replace(
    /[ぁぃぅぇぉゃゅょっ]/g,
    small => LARGE[SMALL.indexOf(small)],
  );

export const spellingFinder = once(() => {
  const words = everydayWords();
  const spellings = (textOf: (word: EverydayWord) => string) =>
    plainKana(fold(words.map(textOf).join('\n')))
      .split('\n')
      .map((spelling, at): [string, EverydayWord] => [spelling, words[at]])
      .filter(([spelling]) => spelling);
  return new WordFinder([
    ...spellings(each => each.word.replace(ANY_START, '')),
    // Shorter readings are those of many other words too.
    ...spellings(each => (each.reading.length > 2 ? each.reading : '')),
  ]);
});

/** バス is not in バスタオル, nor 本 in 日本 or 3本, nor au in auto. */
function standsAlone(
  folded: string,
  plain: string,
  {value, start, end}: Found<EverydayWord>,
): boolean {
  const spelling = folded.slice(start, end);
  const [script, tooShort = 0] =
    SCRIPTS.find(([letters]) =>
      [...spelling].every(each => letters.test(each)),
    ) ?? [];
  if (!script || spelling.length > tooShort) {
    return true;
  }
  const isInScript = (at: number) => script.test(folded.charAt(at));
  const opens = !isInScript(start - 1) || value.word.startsWith(ANY_START);
  const closes = !isInScript(end) || ENDING.test(plain.slice(end));
  // Three katakana may be half of a compound, as in バスタオル and インクジェット, but リース is not in フリース.
  if (spelling.length === 3 && script === KATAKANA) {
    return (
      (opens && (closes || isInScript(end + 1))) ||
      (closes && isInScript(start - 2))
    );
  }
  const isCounter =
    spelling.length === 1 && /\d/.test(folded.charAt(start - 1));
  return opens && closes && !isCounter;
}

/** The everyday words within a description, in its order. */
export function wordsInText(text: string): EverydayWord[] {
  const folded = fold(text);
  const plain = plainKana(folded);
  return spellingFinder()
    .findIn(plain, found => standsAlone(folded, plain, found))
    .map(found => found.value);
}
