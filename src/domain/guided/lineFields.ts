import * as z from 'zod';
import {idSchema} from '../id';
import {taxCategorySchema} from '../tax';
import {answerListSchema, guidedAnswersSchema} from './template';

/** What Guided keeps on a line in the books. */
export const guidedLineFields = {
  guided: guidedAnswersSchema.optional(),
  /** The account whose templates were answered with "None of these". */
  noneOfThese: idSchema.optional(),
};

/** How far an interview has come. */
const progressSchema = z.object({
  /** What stands in each question's field, taken or not. */
  typed: z.array(z.string()),
  /** Null for a question still to be asked, and empty for one that was skipped. */
  answers: z.array(z.string().nullable()),
  /** A question's index, the list of all the answers, or the end. */
  step: z.union([z.int(), z.enum(['review', 'done'])]),
  /** Once the answers have been listed, a changed one leads back to the list. */
  reviewed: z.boolean(),
});
export type Progress = z.infer<typeof progressSchema>;

const cellBeforeSchema = z.object({
  chosen: z.boolean(),
  /** What answers have put in its place. The user is not asked about these again. */
  replacedBy: z.array(z.union([z.string(), z.boolean()])),
});

/** The cells that answers have set, as they were before. */
const beforeAnswersSchema = z
  .object({
    taxCategory: cellBeforeSchema.extend({value: taxCategorySchema.nullable()}),
    accountId: cellBeforeSchema.extend({
      value: idSchema.nullable(),
      subId: idSchema.nullable(),
      subChosen: z.boolean(),
      /** The guess that went with that account. */
      taxCategory: taxCategorySchema.nullable(),
    }),
    noInvoice: cellBeforeSchema.extend({value: z.boolean()}),
  })
  .partial();

/** What Guided keeps on a draft's line. */
export const guidedDraftFields = {
  guided: guidedLineFields.guided,
  /** Absent leaves it to what is remembered for the description; null takes that back. */
  noneOfThese: idSchema.nullable().optional(),
  /** An unfinished interview with `guided`'s template. */
  interview: progressSchema.optional(),
  /** On a copy or a repeat, until its interview ends: the earlier occasion's answers. */
  lastTime: answerListSchema.optional(),
  /** A description that the answers, or "None of these", did not write and are known to go with. */
  answeredFor: z.string().optional(),
  beforeAnswers: beforeAnswersSchema.optional(),
};
export type GuidedDraftFields = z.infer<z.ZodObject<typeof guidedDraftFields>>;

/** The descriptions that were answered with "None of these", each after its account's id. */
export const noneOfTheseSchema = z.array(z.string());
