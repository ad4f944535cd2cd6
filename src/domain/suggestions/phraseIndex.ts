import {WordFinder} from '../everydayWords/wordFinder';
import {memo} from '../memo';
import {searchablePhrase, type Phrase} from '../phrases';
import {fold} from '../search/match';

/** A key's first field is the phrase's own text, folded already. */
const foldedText = (phrase: Phrase): string =>
  searchablePhrase(phrase).key.split('\n', 2)[1];

export const phraseFinder = memo(
  (phrases: readonly Phrase[]) =>
    new WordFinder(
      phrases
        .filter(phrase => phrase.accountId && phrase.text)
        .map((phrase): [string, Phrase] => [foldedText(phrase), phrase]),
    ),
);

/** The phrases that have an account and stand within the text, in its order. */
export const phrasesInText = (
  phrases: readonly Phrase[],
  text: string,
): Phrase[] =>
  phraseFinder(phrases)
    .findIn(fold(text))
    .map(found => found.value);
