import * as z from 'zod';
import {searchableText} from './everydayWords/knownReading';
import {idSchema, newId} from './id';
import {memo} from './memo';
import {Refusal} from './problem';
import {descriptionProblem} from './slips/rules';
import {tidy} from './text';

export const MAX_PHRASES = 20_000;

export const phraseSchema = z.object({
  id: idSchema,
  /** Null for a phrase that suits any account. */
  accountId: idSchema.nullable(),
  text: z.string(),
  reading: z.string().optional(),
  shortCode: z.string().optional(),
});
export type Phrase = z.infer<typeof phraseSchema>;

export const searchablePhrase = memo((phrase: Phrase) =>
  searchableText(phrase.text, phrase),
);

/** The text as it would be stored. */
export function phraseText(typed: string): string {
  const text = tidy(typed);
  const tooLong = descriptionProblem(text);
  if (!text) {
    throw new Refusal('chart.phraseEmpty');
  }
  if (tooLong) {
    throw new Refusal('chart.phraseTooLong', {...tooLong.values, text});
  }
  return text;
}

/** Empty lines, and phrases that the account already has, are passed over. */
export function addPhrases(
  phrases: readonly Phrase[],
  accountId: string | null,
  lines: readonly string[],
): Phrase[] {
  const texts = new Set(lines.filter(tidy).map(phraseText));
  for (const phrase of phrases) {
    if (phrase.accountId === accountId) {
      texts.delete(phrase.text);
    }
  }
  if (phrases.length + texts.size > MAX_PHRASES) {
    throw new Refusal('chart.tooManyPhrases', {limit: MAX_PHRASES});
  }
  return [
    ...phrases,
    ...Array.from(texts, text => ({id: newId(), accountId, text})),
  ];
}
