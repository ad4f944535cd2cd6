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

/** One step of a romaji word. */
export interface Sound {
  /** A regular expression's source. */
  pattern: string;
  /** What the text may have here, leaving out a vowel that need not be long. */
  texts: string[];
}

/** The spellings that can be read. Null when none can. */
function anyReading(spellings: readonly string[]): Sound | null {
  const texts = [...new Set(spellings)]
    .flatMap(spelling => [toKana(spelling), ALSO.get(spelling) ?? ''])
    .filter(kana => /^[ぁ-ゖ]+$/.test(kana));
  const endings = new Map<string, string>();
  for (const kana of texts) {
    const start = kana.slice(0, -1);
    endings.set(start, (endings.get(start) ?? '') + kana.slice(-1));
  }
  const patterns = [...endings].map(
    ([start, ends]) => literal(start) + anyOf(ends),
  );
  return texts.length ? {pattern: either(patterns), texts} : null;
}

/** Romaji often leaves a long vowel short: "shomo" for しょうもう, "kohi" for コーヒー. */
function syllable(consonants: string, [vowel, again]: string): Sound | null {
  const own = anyReading(respellings(consonants).map(each => each + vowel));
  const long = again || 'ou'.includes(vowel) ? LONG[vowel] : 'ー';
  return (
    own && {
      pattern: own.pattern + anyOf(long) + (again ? '' : '?'),
      texts: again
        ? own.texts.flatMap(kana => Array.from(long, mark => kana + mark))
        : own.texts,
    }
  );
}

/** Whatever these consonants could become. Within a word, that includes っ and ん. */
function halfTyped(consonants: string, within: boolean): Sound | null {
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

/** wanakana is slow without a JIT, and each keystroke reads the whole word again. */
const knownSounds = new Map<string, Sound | null>();

function soundOf(found: RegExpMatchArray, within: boolean): Sound | null {
  const [text, consonants, vowel, tail] = found;
  if (!vowel && !tail) {
    return {pattern: literal(text), texts: [text]};
  }
  const name = within && tail ? ` ${text}` : text;
  if (!knownSounds.has(name)) {
    knownSounds.set(
      name,
      vowel ? syllable(consonants, vowel) : halfTyped(tail, within),
    );
  }
  return knownSounds.get(name) ?? null;
}

/** The kana that a folded word is the romaji of, or null. */
export function soundsOf(word: string): Sound[] | null {
  if (!/[a-zà-ū]/.test(word)) {
    return null;
  }
  const spelled = word
    .replace(/[āīūēōâîûêô]/g, long => long.normalize('NFD')[0].repeat(2))
    .replace(/tc/g, 'cc')
    .replace(/’/g, "'");
  const sounds = Array.from(spelled.matchAll(SOUND), (found, at) =>
    soundOf(found, at > 0),
  );
  return sounds.includes(null) ? null : (sounds as Sound[]);
}
