import {toHiragana, toKana, toKatakana, toRomaji} from 'wanakana';

/** Characters that people take for one another. */
const ALIKE = [
  ...'ずづ じぢ おを けゖ 高髙 崎﨑 吉𠮷 沢澤 浜濱 辺邊邉 斎齋斉齊'.split(' '),
  '~〜',
];
const MACRONS: Record<string, string> = {
  ā: 'a',
  ī: 'i',
  ū: 'u',
  ē: 'e',
  ō: 'o',
};
const LONG_VOWEL: Record<string, string> = {o: '[うおウオー]?', u: '[うウー]?'};
const SYLLABLE_ENDS = ['a', 'i', 'u', 'e', 'o'];

const isHiragana = (character: string) =>
  character >= 'ぁ' && character <= 'ゖ';
const escaped = (text: string) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
const either = (patterns: readonly string[]) =>
  `(?:${[...new Set(patterns)].join('|')})`;

function characterPattern(typed: string): string {
  const character = /[ァ-ヴ]/.test(typed) ? toHiragana(typed) : typed;
  const alike = [
    ...(ALIKE.find(group => group.includes(character)) ?? [character]),
  ];
  if (isHiragana(character)) {
    return `[${alike.join('')}${toKatakana(alike.join(''))}]`;
  }
  return alike.length > 1 ? either(alike) : escaped(character);
}

const literal = (text: string): string =>
  Array.from(text, characterPattern).join('');

/** Romaji often leaves long vowels out ("shomo" for しょうもう), or spells out ー. */
function bySound(character: string): string {
  const pattern = characterPattern(character);
  if (!isHiragana(character)) {
    return pattern;
  }
  const romaji = toRomaji(character);
  const own = SYLLABLE_ENDS.includes(romaji)
    ? either([pattern, 'ー'])
    : pattern;
  return own + (LONG_VOWEL[romaji.slice(-1)] ?? 'ー?');
}

/** Whatever a syllable that starts with these consonants could become. */
function halfTyped(consonants: string): string {
  const starts = consonants === 'c' ? ['ch'] : [consonants];
  const syllables = starts
    .flatMap(start => SYLLABLE_ENDS.map(end => toKana(start + end)))
    .concat(/^[nm]$/.test(consonants) ? ['ん'] : [])
    .map(literal);
  return `[っッ]?${either(syllables)}`;
}

/** The kana that this word could be the romaji of, as patterns. */
function readings(word: string): string[] {
  const spelled = word
    .replace(/[āīūēō]/g, vowel => MACRONS[vowel])
    .replace(/m(?=[bp])/g, 'n');
  // An n may close a syllable or open the next, and an IME takes nn for ん.
  const spellings = new Set([
    spelled,
    spelled.replace(/nn/g, "n'"),
    spelled.replace(/n(?=[aiueoy])/g, "n'"),
  ]);
  return [...spellings].flatMap(spelling => {
    const [, head, tail] = /^(.*?)((?:[b-df-hj-np-tv-z][hsy]?)?)$/.exec(
      spelling,
    ) as string[];
    const kana = toKana(head);
    return /[a-z]/.test(kana)
      ? []
      : [Array.from(kana, bySound).join('') + (tail && halfTyped(tail))];
  });
}

/**
 * A regular expression's source that finds one folded word in folded text.
 * The word bends so that the thousands of texts searched need not.
 */
export const wordPattern = (word: string): string =>
  either([literal(word), ...(/[a-z]/.test(word) ? readings(word) : [])]);
