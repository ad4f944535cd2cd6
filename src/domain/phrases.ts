import * as z from 'zod';
import {searchableText} from './everydayWords/knownReading';
import {idSchema, newId} from './id';
import {memo} from './memo';
import {Refusal} from './problem';
import {TakenCodes, checkedAids, type TypedName} from './search/searchAids';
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

export const shortCodesOf = (phrases: readonly Phrase[]): TakenCodes =>
  new TakenCodes(phrases.map(phrase => [phrase.shortCode, phrase.text]));

/** Empty lines, and phrases that the account already has, are passed over. */
export function addPhrases(
  phrases: readonly Phrase[],
  accountId: string | null,
  lines: readonly TypedName[],
): Phrase[] {
  const all = phrases.slice();
  const texts = new Set(
    phrases
      .filter(phrase => phrase.accountId === accountId)
      .map(({text}) => text),
  );
  const codes = shortCodesOf(phrases);
  for (const line of lines.filter(({text}) => tidy(text))) {
    const text = phraseText(line.text);
    if (!texts.has(text)) {
      const phrase = {id: newId(), accountId, text, ...checkedAids(line)};
      codes.claim(phrase.shortCode, text);
      texts.add(text);
      all.push(phrase);
    }
    if (all.length > MAX_PHRASES) {
      throw new Refusal('chart.tooManyPhrases', {limit: MAX_PHRASES});
    }
  }
  return all;
}
