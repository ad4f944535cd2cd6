import * as z from 'zod';
import {idSchema} from '../id';
import {DESCRIPTION_LIMIT} from '../text';

export const MAX_FIRM_PHRASES = 2_000;

export const firmPhraseSchema = z.object({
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
