import {unfinished} from './kana';
import {wordPattern} from './pattern';

const LONGEST_QUERY = 120;

/** One width and one case. For searching and comparing, never for storing. */
export const fold = (text: string): string =>
  text.normalize('NFKC').toLowerCase();

/** What an item is searched by. Build it once and keep it. */
export const searchKey = (...fields: string[]): string =>
  `\n${fold(fields.join('\n'))}\n`;

export interface Matcher {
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
  const ending = unfinished(last.slice(-1));
  const each = [
    ...patterns.slice(0, -1),
    ending
      ? wordPattern(last.slice(0, -1)) + ending
      : patterns[words.length - 1],
  ].map(pattern => new RegExp(pattern));
  const start = new RegExp(`[\\n ]${patterns[0]}`);
  const whole = new RegExp(`\\n${patterns.join(' ')}\\n`);
  return {
    matches:
      each.length === 1
        ? each[0].test.bind(each[0])
        : key => each.every(word => word.test(key)),
    closeness: key => (!start.test(key) ? 2 : whole.test(key) ? 0 : 1),
  };
}

/** The items that match, closest first and otherwise in their given order. It stops looking at `limit`. */
export function matching<Item extends {key: string}>(
  items: readonly Item[],
  found: Matcher | null,
  limit = Infinity,
): readonly Item[] {
  if (!found) {
    return items.length > limit ? items.slice(0, limit) : items;
  }
  const ranks: Item[][] = [[], [], []];
  for (let at = 0, count = 0; at < items.length && count < limit; at++) {
    const item = items[at];
    if (found.matches(item.key)) {
      ranks[found.closeness(item.key)].push(item);
      count++;
    }
  }
  return ranks[0].concat(ranks[1], ranks[2]);
}

export const search = <Item extends {key: string}>(
  items: readonly Item[],
  query: string,
): readonly Item[] => matching(items, matcher(query));
