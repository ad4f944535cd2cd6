import * as z from 'zod';
import {idSchema, newId} from '../id';
import {Refusal} from '../problem';
import {DESCRIPTION_LIMIT, lengthOf, tidy} from '../text';

const MAX_FIRM_PHRASES = 2_000;

const firmPhraseSchema = z.object({
  id: idSchema,
  /** Null for a phrase that suits any account. */
  accountId: idSchema.nullable(),
  text: z.string().max(DESCRIPTION_LIMIT * 4),
  /** Kana, for searching. */
  reading: z
    .string()
    .max(DESCRIPTION_LIMIT * 4)
    .optional(),
});
export type FirmPhrase = z.infer<typeof firmPhraseSchema>;

const phraseListSchema = z.array(firmPhraseSchema).max(MAX_FIRM_PHRASES);

/** All the phrases that a firm offers its clients. Version 0 until it has published any. */
export const firmPhrasesSchema = z.object({
  firmId: idSchema,
  version: z.int().min(0),
  phrases: phraseListSchema,
});
export type FirmPhrases = z.infer<typeof firmPhrasesSchema>;

export const phrasePublicationSchema = z.object({
  /** The version that was edited. */
  baseVersion: z.int().min(0).max(1_000_000),
  phrases: phraseListSchema,
});
export type PhrasePublication = z.infer<typeof phrasePublicationSchema>;

export const noFirmPhrases = (firmId: string): FirmPhrases => ({
  firmId,
  version: 0,
  phrases: [],
});

/** The editor and the server both ask. */
export function checkFirmPhrases(phrases: readonly FirmPhrase[]): void {
  if (phrases.length > MAX_FIRM_PHRASES) {
    throw new Refusal('guided.tooManyPhrases', {limit: MAX_FIRM_PHRASES});
  }
  for (const {text, reading = ''} of phrases) {
    if (!tidy(text)) {
      throw new Refusal('guided.phraseEmpty');
    }
    if (lengthOf(text) > DESCRIPTION_LIMIT) {
      throw new Refusal('guided.phraseTooLong', {
        text: text.slice(0, DESCRIPTION_LIMIT),
        limit: DESCRIPTION_LIMIT,
      });
    }
    if (lengthOf(reading) > DESCRIPTION_LIMIT * 2) {
      throw new Refusal('guided.readingTooLong', {
        text,
        limit: DESCRIPTION_LIMIT * 2,
      });
    }
  }
}

export const phrasesOfAccount = (
  phrases: readonly FirmPhrase[],
  accountId: string | null,
): FirmPhrase[] => phrases.filter(phrase => phrase.accountId === accountId);

/** One to a line, each with its reading after a bar. */
export const phraseLines = (phrases: readonly FirmPhrase[]): string =>
  phrases
    .map(({text, reading}) => (reading ? `${text} | ${reading}` : text))
    .join('\n');

/** A tab serves as the bar, since rows pasted from a spreadsheet have one. Empty and repeated lines are passed over. */
export function phrasesFromLines(
  typed: string,
  accountId: string | null,
): FirmPhrase[] {
  const phrases = new Map<string, FirmPhrase>();
  for (const line of typed.split(/[\r\n]/)) {
    const [text, ...rest] = line
      .trim()
      .split(/[\t|｜]/)
      .map(tidy);
    const reading = tidy(rest.join(' ')) || undefined;
    if (text && !phrases.has(text)) {
      phrases.set(text, {id: newId(), accountId, text, reading});
    }
  }
  return [...phrases.values()];
}
