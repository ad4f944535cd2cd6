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

/** 0 for a whole field, 1 for the start of one or of a word, 2 for elsewhere. */
export type Closeness = 0 | 1 | 2;

export interface Matcher {
  /** The outline of a key that matches includes one of these. */
  needles: readonly string[];
  /** Every word of the query is somewhere in the key. */
  matches(key: string): boolean;
  /** Null for a key that does not match. Its outline, if there is one, spares most of the work. */
  closeness(key: string, outline?: string): Closeness | null;
}

function testAt(pattern: RegExp, text: string, from: number): boolean {
  pattern.lastIndex = from;
  return pattern.test(text);
}

function firstPlace(outline: string, needles: readonly string[]): number {
  let first = Infinity;
  for (let at = 0; at < needles.length; at++) {
    const place = outline.indexOf(needles[at]);
    first = place >= 0 && place < first ? place : first;
  }
  return first;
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
  const anywhere = [
    ...patterns.slice(0, -1),
    ending
      ? wordPattern(last.slice(0, -1)) + anyOf(ending)
      : patterns[words.length - 1],
  ].map(pattern => new RegExp(pattern, 'g'));
  const needles = [
    ...words.slice(0, -1).map(word => wordNeedles(word)),
    ending ? wordNeedles(last.slice(0, -1), ending) : wordNeedles(last),
  ];
  // Tried only where a field or a word starts: Hermes would try every offset.
  const start = new RegExp(patterns[0], 'y');
  const whole = new RegExp(`${patterns.join(' ')}\\n`, 'y');

  function closenessAtStarts(key: string, from: number): Closeness {
    let best: Closeness = 2;
    for (const separator of ['\n', ' ']) {
      let at = key.indexOf(separator, from - 1) + 1;
      for (; at > 0 && at < key.length; at = key.indexOf(separator, at) + 1) {
        if (testAt(start, key, at)) {
          if (separator === '\n' && testAt(whole, key, at)) {
            return 0;
          }
          best = 1;
        }
      }
    }
    return best;
  }

  function closeness(key: string, outline?: string): Closeness | null {
    // An outline is its key with characters left out, so no match starts before its needle's place.
    const froms = needles.map(some =>
      outline ? firstPlace(outline, some) : 0,
    );
    const matches =
      !froms.includes(Infinity) &&
      anywhere.every((word, at) => testAt(word, key, froms[at]));
    return matches ? closenessAtStarts(key, froms[0]) : null;
  }

  return {
    // The first word stays the same while later ones are typed, so its matches can be narrowed.
    needles: needles.find(some => !some.includes('')) ?? [''],
    matches: key => anywhere.every(word => testAt(word, key, 0)),
    closeness,
  };
}

/** For a short list: the items that match, closest first and otherwise in their given order. A long one needs a `Searcher`. */
export function search<Item extends {key: string}>(
  items: readonly Item[],
  query: string,
): readonly Item[] {
  const found = matcher(query);
  if (!found) {
    return items;
  }
  const ranks: Item[][] = [[], [], []];
  for (const item of items) {
    const closeness = found.closeness(item.key);
    if (closeness !== null) {
      ranks[closeness].push(item);
    }
  }
  return ranks.flat();
}
