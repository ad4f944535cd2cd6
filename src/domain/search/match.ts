import {anyOf, formsOf} from './kana';
import {wordNeedles} from './outline';
import {wordPattern} from './pattern';

const LONGEST_QUERY = 120;

/** One width and one case. For searching and comparing, never for storing. */
export const fold = (text: string): string =>
  text.normalize('NFKC').toLowerCase();

/** What an item is searched by. Build it once and keep it. */
export const searchKey = (...fields: string[]): string =>
  `\n${fold(fields.join('\n'))}\n`;

export interface Matcher {
  /** The outline of a key that matches includes one of these. */
  needles: readonly string[];
  /** Every word of the query is somewhere in the key. */
  matches(key: string): boolean;
  /** For a key that matches: 0 a whole field, 1 the start of one or of a word, 2 elsewhere. */
  closeness(key: string): 0 | 1 | 2;
}

/**
 * Finds kanji, either kana at either width, romaji in either spelling, a
 * half-typed syllable, and English. Null for a query with nothing in it.
 */
export function matcher(query: string): Matcher | null {
  const words = fold(query.slice(0, LONGEST_QUERY))
    .split(/\s+/)
    .filter(Boolean);
  if (words.length === 0) {
    return null;
  }
  const patterns = words.map(wordPattern);
  const last = words[words.length - 1];
  const ending = formsOf(last.slice(-1));
  const each = [
    ...patterns.slice(0, -1),
    ending
      ? wordPattern(last.slice(0, -1)) + anyOf(ending)
      : patterns[words.length - 1],
  ].map(pattern => new RegExp(pattern));
  const start = new RegExp(`[\\n ]${patterns[0]}`);
  const whole = new RegExp(`\\n${patterns.join(' ')}\\n`);
  const needles = [
    ...words.slice(0, -1).map(word => wordNeedles(word)),
    ending ? wordNeedles(last.slice(0, -1), ending) : wordNeedles(last),
  ];
  return {
    // The first word stays the same while later ones are typed, so its matches can be narrowed.
    needles: needles.find(some => !some.includes('')) ?? [''],
    matches:
      each.length === 1
        ? each[0].test.bind(each[0])
        : key => each.every(word => word.test(key)),
    closeness: key => (!start.test(key) ? 2 : whole.test(key) ? 0 : 1),
  };
}

/** Items that match, closest first and otherwise in their given order. */
export function closestFirst<Item extends {key: string}>(
  matches: readonly Item[],
  found: Matcher,
): Item[] {
  const ranks: Item[][] = [[], [], []];
  for (const item of matches) {
    ranks[found.closeness(item.key)].push(item);
  }
  return ranks[0].concat(ranks[1], ranks[2]);
}

/** For a short list. A long one needs a `Searcher`. */
export function search<Item extends {key: string}>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const found = matcher(query);
  return found
    ? closestFirst(
        items.filter(item => found.matches(item.key)),
        found,
      )
    : items;
}
