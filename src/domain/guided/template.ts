import * as z from 'zod';
import {idSchema} from '../id';
import {MAX_AMOUNT} from '../money';
import {taxCategorySchema} from '../tax';
import {tidy, type Language} from '../text';

export const MAX_QUESTIONS = 20;
export const MAX_CHOICES = 30;
export const MAX_CHECKS = 10;
export const ANSWER_LIMIT = 200;
export const TEMPLATE_NAME_LIMIT = 120;
/** Also for a question's help and a check's message. */
export const PROMPT_LIMIT = 200;
export const PATTERN_LIMIT = 400;
export const QUESTION_KINDS = ['text', 'number', 'choice'] as const;

const sentence = z.string().max(PROMPT_LIMIT);
const choice = z.string().max(ANSWER_LIMIT);
/** From 1, as in the pattern. */
const questionNumber = z.int().min(0).max(MAX_QUESTIONS);
const yenAmount = z.int().min(0).max(MAX_AMOUNT);

/** Holds when that question was answered with one of these choices. */
const conditionSchema = z.object({
  question: questionNumber,
  choices: z.array(choice).max(MAX_CHOICES),
});
export type Condition = z.infer<typeof conditionSchema>;

/** What one choice does besides being the answer. */
const choiceRuleSchema = z.object({
  choice,
  englishLabel: choice.optional(),
  /** Goes into the description in place of the choice. Empty for nothing. */
  prints: choice.optional(),
  taxCategory: taxCategorySchema.optional(),
  accountId: idSchema.optional(),
  noInvoice: z.boolean().optional(),
});
export type ChoiceRule = z.infer<typeof choiceRuleSchema>;

const questionSchema = z.object({
  prompt: sentence,
  /** Shown in place of `prompt` in English. */
  englishPrompt: sentence.optional(),
  kind: z.enum(QUESTION_KINDS),
  choices: z.array(choice).max(MAX_CHOICES),
  choiceRules: z.array(choiceRuleSchema).max(MAX_CHOICES).optional(),
  help: sentence.optional(),
  englishHelp: sentence.optional(),
  optional: z.boolean().optional(),
  /** The answer goes to the firm and not into the description. */
  unprinted: z.boolean().optional(),
  /** The answer belongs to one occasion, so a copy asks again. */
  eachTime: z.boolean().optional(),
  when: conditionSchema.optional(),
  whole: z.boolean().optional(),
  min: z.number().min(0).optional(),
  max: z.number().min(0).optional(),
});
export type Question = z.infer<typeof questionSchema>;

/** A limit on the line's amount. */
const checkSchema = z.object({
  /** The number question whose answer divides the amount. */
  per: questionNumber.optional(),
  limit: yenAmount,
  /** The limit itself counts as exceeded: "from", where the default is "above". */
  inclusive: z.boolean().optional(),
  when: conditionSchema.optional(),
  message: sentence,
  englishMessage: sentence.optional(),
  /** Offered when the limit is exceeded. */
  accountId: idSchema.optional(),
});
export type Check = z.infer<typeof checkSchema>;

export const templateContentSchema = z.object({
  accountId: idSchema,
  name: z.string().max(TEMPLATE_NAME_LIMIT),
  englishName: z.string().max(TEMPLATE_NAME_LIMIT).optional(),
  questions: z.array(questionSchema).max(MAX_QUESTIONS),
  pattern: z.string().max(PATTERN_LIMIT),
  checks: z.array(checkSchema).max(MAX_CHECKS).optional(),
  /** Lines of this amount or more need answers; 0 for all lines. */
  requiredFrom: yenAmount.optional(),
});
export type TemplateContent = z.infer<typeof templateContentSchema>;

export const templateSchema = templateContentSchema.extend({
  id: idSchema,
  firmId: idSchema,
  version: z.int().min(1),
});
export type Template = z.infer<typeof templateSchema>;

/** One for each question; empty where it was skipped, not asked or not answered yet. */
export const answerListSchema = z
  .array(z.string().max(ANSWER_LIMIT * 2))
  .max(MAX_QUESTIONS);

/** Kept on a slip line: the template as it was when asked, and the full answers. */
export const guidedAnswersSchema = z.object({
  template: templateSchema,
  answers: answerListSchema,
  /** The amount that the description's figures were worked out from, if it has any. */
  amount: z.int().optional(),
});
export type GuidedAnswers = z.infer<typeof guidedAnswersSchema>;

/** Parsing puts the fields in one order, and leaves out id and version. */
export const sameTemplateContent = (a: unknown, b: unknown): boolean =>
  JSON.stringify(templateContentSchema.parse(a)) ===
  JSON.stringify(templateContentSchema.parse(b));

export const ruleOf = (
  {choiceRules}: Question,
  answer: string,
): ChoiceRule | undefined =>
  choiceRules?.find(
    rule => rule.choice === answer || tidy(rule.choice) === answer,
  );

/** The template's own account, then those that its choices and checks can move a line to. */
export const accountsOf = (template: TemplateContent): string[] => [
  template.accountId,
  ...[
    ...template.questions.flatMap(({choiceRules = []}) => choiceRules),
    ...(template.checks ?? []),
  ].flatMap(({accountId}) => accountId ?? []),
];

export const templateName = (
  {name, englishName}: Pick<TemplateContent, 'name' | 'englishName'>,
  language: Language,
): string => (language === 'en' && englishName) || name;

export const promptOf = (
  {prompt, englishPrompt}: Pick<Question, 'prompt' | 'englishPrompt'>,
  language: Language,
): string => (language === 'en' && englishPrompt) || prompt;

export const helpOf = (
  {help, englishHelp}: Question,
  language: Language,
): string | undefined => (language === 'en' && englishHelp) || help;

/** An answer as it is shown: a choice may have an English label. */
export const answerLabel = (
  question: Question,
  answer: string,
  language: Language,
): string =>
  (language === 'en' && ruleOf(question, answer)?.englishLabel) || answer;
