import {toKana} from 'wanakana';
import {anyOf, either, literal} from './kana';

const VOWELS = [...'aiueo'];
/** What lengthens each vowel. */
const LONG: Record<string, string> = {
  a: 'あー',
  i: 'いー',
  u: 'うー',
  e: 'いえー',
  o: 'うおー',
};
/** Spellings by sound that an IME reads otherwise, or not at all. */
const ALSO = new Map([
  ['ti', 'てぃ'],
  ['di', 'でぃ'],
  ['tu', 'とぅ'],
  ['du', 'どぅ'],
  ['wo', 'うぉ'],
  ['dzu', 'づ'],
]);

/** Consonants and a vowel, long or short; consonants alone; or a run of anything else. */
const SOUND =
  /([b-df-hj-np-tv-z']*)(aa|ii|uu|e[ei]|o[ou]|[aiueo])|([a-z']+)|[^a-z']+/g;

/** An n may close a syllable or open the next, an IME takes nn for ん, and Hepburn m. */
const respellings = (consonants: string): string[] => [
  consonants,
  consonants.replace(/^(nn|n(?=y?$)|m(?=[bmp]))/, "n'"),
];

/** The spellings that can be read, as one pattern. Null when none can. */
function anyReading(spellings: readonly string[]): string | null {
  const endings = new Map<string, string>();
  for (const spelling of new Set(spellings)) {
    for (const kana of [toKana(spelling), ALSO.get(spelling) ?? '']) {
      if (/^[ぁ-ゖ]+$/.test(kana)) {
        const start = kana.slice(0, -1);
        endings.set(start, (endings.get(start) ?? '') + kana.slice(-1));
      }
    }
  }
  return endings.size
    ? either([...endings].map(([start, ends]) => literal(start) + anyOf(ends)))
    : null;
}

/** Romaji often leaves a long vowel short: "shomo" for しょうもう, "kohi" for コーヒー. */
function syllable(consonants: string, [vowel, again]: string): string | null {
  const own = anyReading(respellings(consonants).map(each => each + vowel));
  const long = again || 'ou'.includes(vowel) ? LONG[vowel] : 'ー';
  return own && own + anyOf(long) + (again ? '' : '?');
}

/** Whatever these consonants could become. Within a word, that includes っ and ん. */
function halfTyped(consonants: string, within: boolean): string | null {
  const starts = within
    ? [consonants, consonants.replace(/[^n]$/, '$&$&')].flatMap(respellings)
    : [consonants];
  return anyReading([
    ...starts.flatMap(start =>
      ['', ...VOWELS].map(vowel => start.replace(/c$/, 'ch') + vowel),
    ),
    ...(within && consonants === 'm' ? ['n'] : []),
  ]);
}

/** A pattern for the kana that a word is the romaji of, or null. */
export function reading(word: string): string | null {
  const spelled = word
    .replace(/[āīūēōâîûêô]/g, long => long.normalize('NFD')[0].repeat(2))
    .replace(/tc/g, 'cc')
    .replace(/’/g, "'");
  const sounds = Array.from(spelled.matchAll(SOUND), (found, at) => {
    const [text, consonants, vowel, tail] = found;
    if (vowel) {
      return syllable(consonants, vowel);
    }
    return tail ? halfTyped(tail, at > 0) : literal(text);
  });
  return sounds.includes(null) ? null : sounds.join('');
}
