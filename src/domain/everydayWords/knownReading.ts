import {once} from '../memo';
import {hasKanji, hiragana} from '../search/kana';
import type {SearchAids} from '../search/searchAids';
import {searchable, type Searchable} from '../search/blocks';
import {entriesIn, everydayWords} from './dictionary';
import {NAME_PARTS} from './nameParts';
import {WordFinder} from './wordFinder';

export const readingFinder = once(
  () =>
    new WordFinder(
      [...entriesIn(NAME_PARTS), ...everydayWords()]
        // Two Latin letters turn up inside other words.
        .filter(({word, reading}) => reading && !/^[a-z]{2}$/i.test(word))
        .map(({word, reading}) => [word, reading]),
    ),
);

/** The text with each word that the app knows spelled in kana. Empty when it knows none. */
export function knownReading(text: string): string {
  let reading = '';
  let from = 0;
  for (const {value, start, end} of readingFinder().findIn(text)) {
    reading += text.slice(from, start) + value;
    from = end;
  }
  return reading && reading + text.slice(from);
}

/** That reading, when it leaves no kanji unread. */
export function fullReading(text: string): string {
  const reading = knownReading(text);
  return hasKanji(reading) ? '' : hiragana(reading);
}

/** A text that was pasted, or stored without a reading, is still found by the words in it that the app knows. */
export const searchableText = (
  text: string,
  {reading = '', shortCode = ''}: SearchAids = {},
): Searchable =>
  searchable(...[text, reading, knownReading(text), shortCode].filter(Boolean));
