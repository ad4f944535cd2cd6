import {byId, upsert, without} from '../memo';
import {MAX_PHRASES, phraseText, shortCodesOf, type Phrase} from '../phrases';
import {Refusal} from '../problem';
import {checkedAids} from '../search/searchAids';

const hasTwin = (phrases: readonly Phrase[], {id, accountId, text}: Phrase) =>
  phrases.some(
    other =>
      other.text === text && other.accountId === accountId && other.id !== id,
  );

export function putPhrase(phrases: readonly Phrase[], typed: Phrase): Phrase[] {
  const phrase = {
    ...typed,
    text: phraseText(typed.text),
    ...checkedAids(typed),
  };
  const others = without(phrases, phrase.id);
  if (hasTwin(phrases, phrase)) {
    throw new Refusal('chart.nameTaken', {name: phrase.text});
  }
  if (others.length >= MAX_PHRASES) {
    throw new Refusal('chart.tooManyPhrases', {limit: MAX_PHRASES});
  }
  shortCodesOf(others).claim(phrase.shortCode, phrase.text);
  return upsert(phrases, phrase);
}

/** Back in its old place, unless it has been added again since. */
export const reinstatePhrase = (
  phrases: Phrase[],
  phrase: Phrase,
  at: number,
): Phrase[] =>
  byId(phrases).has(phrase.id) || hasTwin(phrases, phrase)
    ? phrases
    : [...phrases.slice(0, at), phrase, ...phrases.slice(at)];
