import {ENGLISH_MONTHS} from '../calendar';
import {fold} from '../search/match';
import type {Sides} from '../slips/rules';

type Line = Sides & {description: string};

const MONTH_NAMES = ENGLISH_MONTHS.map(
  name => `${name.slice(0, 3)}(?:t|${name.slice(3)})?`,
)
  .join('|')
  .toLowerCase();

/**
 * What changes from one month's slip to the next: numbers, month names and
 * the signs between them. The group keeps a number that names a room or a car.
 */
const PASSING = new RegExp(
  `(\\d+(?:号|階|番|f\\b)|\\b(?:room|unit|flat|apt|suite|shop|store|car|van) ?\\d+\\b)|\\d+(?:st|nd|rd|th)\\b|\\b(?:${MONTH_NAMES})\\b|[一二三四五六七八九十]+(?=月[分度])|[\\d\\s!-/:-@~〜・、]+`,
  'g',
);

const MOST_TEXTS_KEPT = 5000;
const lasting = new Map<string, string>();

/** A description without what changes each month. */
export function lastingText(description: string): string {
  let text = lasting.get(description);
  if (text === undefined) {
    if (lasting.size === MOST_TEXTS_KEPT) {
      lasting.clear();
    }
    text = fold(description).replace(PASSING, '$1');
    lasting.set(description, text);
  }
  return text;
}

const postings = (line: Sides): string =>
  `${line.debitAccountId}${line.debitSubId ?? ''}/${line.creditAccountId}${line.creditSubId ?? ''}`;

/** A key over the lines that ignores their order and how often each comes. */
const keyBy =
  (part: (line: Line) => string) =>
  ({lines}: {lines: readonly Line[]}): string =>
    lines.length === 1
      ? part(lines[0])
      : [...new Set(lines.map(part))].sort().join('\n');

export const accountsKey = keyBy(postings);
export const wordingKey = keyBy(line => lastingText(line.description));

/** Equal for the repeats of one slip: the same accounts and lasting words, at any amount. */
export const repeatKey = keyBy(
  line => `${postings(line)} ${lastingText(line.description)}`,
);
