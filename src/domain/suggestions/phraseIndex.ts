import {WordFinder} from '../everydayWords/wordFinder';
import {memo} from '../memo';
import {searchablePhrase, type Phrase} from '../phrases';
import {fold} from '../search/match';

/** A key's first field is the phrase's own text, folded already. */
function foldedText(phrase: Phrase): string {
  const {key} = searchablePhrase(phrase);
  return key.slice(1, key.indexOf('\n', 1));
}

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
