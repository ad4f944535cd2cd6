import {either, literal} from './kana';
import {soundsOf} from './romaji';

/**
 * A regular expression's source that finds one folded word in folded text.
 * The word bends so that the thousands of texts searched need not.
 */
export function wordPattern(word: string): string {
  const kana = soundsOf(word)
    ?.map(sound => sound.pattern)
    .join('');
  return kana ? either([literal(word), kana]) : literal(word);
}
