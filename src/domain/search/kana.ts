/** Characters that people take for one another. */
export const ALIKE_GROUPS = [
  ...'ずづ じぢ おを けゖ 高髙 崎﨑 吉𠮷 沢澤 浜濱 辺邊邉 斎齋斉齊'.split(' '),
  ...['~〜', "'’", 'ー-‐−–—―'],
];
const ALIKE = new Map(
  ALIKE_GROUPS.flatMap(group => Array.from(group, each => [each, group])),
);
/** On a kana keyboard the first of each is typed, and then marked or made small. */
const FORMS =
  'あぁ いぃ うぅゔ えぇ おぉ かが きぎ くぐ けげ こご さざ しじぢ すずづ せぜ そぞ ただ ちぢじ つっづず てで とど はばぱ ひびぴ ふぶぷ へべぺ ほぼぽ ばぱ びぴ ぶぷ べぺ ぼぽ やゃ ゆゅ よょ っづ'.split(
    ' ',
  );
const TO_KATAKANA = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);

const shifted = (text: string, kana: RegExp, by: number): string =>
  text.replace(kana, each => String.fromCharCode(each.charCodeAt(0) + by));

export const hiragana = (text: string): string =>
  shifted(text, /[ァ-ヶ]/g, -TO_KATAKANA);
const katakana = (text: string) => shifted(text, /[ぁ-ゖ]/g, TO_KATAKANA);

export const hasKanji = (text: string): boolean =>
  /[々\u3400-\u9FFF\uF900-\uFAFF\uD840-\uD87F]/.test(text);

export function either(patterns: readonly string[]): string {
  const distinct = [...new Set(patterns)];
  return distinct.length === 1 ? distinct[0] : `(?:${distinct.join('|')})`;
}

function classOf(characters: string): string {
  const alike = Array.from(
    hiragana(characters),
    each => ALIKE.get(each) ?? each,
  ).join('');
  const all = [...new Set(alike + katakana(alike))].map(each =>
    each.replace(/[\\^$.*+?()[\]{}|-]/, '\\$&'),
  );
  // Without the u flag, a class would take a surrogate pair for two characters.
  return all.length === 1 || /[\uD800-\uDFFF]/.test(alike)
    ? either(all)
    : `[${all.join('')}]`;
}

/** Every keystroke asks again for each character of the query. */
const knownClasses = new Map<string, string>();

/** Any one of these characters, in either kana, or one that is taken for it. */
export function anyOf(characters: string): string {
  const known = knownClasses.get(characters) ?? classOf(characters);
  knownClasses.set(characters, known);
  return known;
}

export const literal = (text: string): string =>
  Array.from(text, anyOf).join('');

/** This kana and what it may yet become (し as じ, よ as ょ), if anything. */
export function formsOf(kana: string): string | undefined {
  const plain = hiragana(kana);
  return FORMS.find(group => group[0] === plain);
}
