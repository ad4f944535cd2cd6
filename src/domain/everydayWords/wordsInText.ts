import {once} from '../memo';
import {hiragana} from '../search/kana';
import {fold} from '../search/match';
import {everydayWords, type EverydayWord} from './dictionary';
import {WordFinder, type Found} from './wordFinder';

const SMALL = 'ぁぃぅぇぉゃゅょっ';
const LARGE = 'あいうえおやゆよつ';

/** Each script, and the longest spelling in it that is too short to trust inside a longer word. */
const SCRIPTS: [RegExp, number][] = [
  [/[a-z]/, Infinity],
  [/[ァ-ヶー]/, 3],
  [/[ぁ-ゖ]/, 3],
  [/[\u3400-\u9FFF]/, 1],
];
/** What may follow a short word without making it another: 本代, ガスダイ, gifts. */
const ENDING = /^(?:代|費|類|だい|りよう|s(?![a-z]))/;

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
    ...spellings(each => each.word),
    // Shorter readings are those of many other words too.
    ...spellings(each => (each.reading.length > 2 ? each.reading : '')),
  ]);
});

/** バス is not in バスタオル, nor 本 in 日本 or 3本, nor au in auto. */
function standsAlone(
  folded: string,
  plain: string,
  {start, end}: Found<EverydayWord>,
): boolean {
  const spelling = folded.slice(start, end);
  const [script, tooShort = 0] =
    SCRIPTS.find(([letters]) => [...spelling].every(each => letters.test(each))) ?? [];
  if (!script || spelling.length > tooShort) {
    return true;
  }
  const [before, after] = [folded.charAt(start - 1), folded.charAt(end)];
  const isCounter = spelling.length === 1 && /\d/.test(before);
  // Three katakana may start a longer word of their own kind: インクジェット.
  const mayGoOn = spelling.length === 3 && /[ァ-ヶ]/.test(spelling);
  return (
    !isCounter &&
    !script.test(before) &&
    (mayGoOn || !script.test(after) || ENDING.test(plain.slice(end)))
  );
}

/** The everyday words within a description, in its order. */
export function wordsInText(text: string): EverydayWord[] {
  const folded = fold(text);
  const plain = plainKana(folded);
  return spellingFinder()
    .findIn(plain, found => standsAlone(folded, plain, found))
    .map(found => found.value);
}
