import * as z from 'zod';
import {idSchema} from '../id';
import {problem, type Problem} from '../problem';
import {lengthOf, tidy, type Language} from '../text';

export const MAX_QUESTIONS = 20;
const MAX_CHOICES = 30;
export const ANSWER_LIMIT = 200;
const TEMPLATE_NAME_LIMIT = 120;
const PROMPT_LIMIT = 200;
const PATTERN_LIMIT = 400;
export const QUESTION_KINDS = ['text', 'number', 'choice'] as const;

/** `{1}` stands for the answer to the first question. */
export const PLACEHOLDER = /\{(\d+)\}/g;

const questionSchema = z.object({
  prompt: z.string().max(PROMPT_LIMIT),
  /** Shown in place of `prompt` in English. */
  englishPrompt: z.string().max(PROMPT_LIMIT).optional(),
  kind: z.enum(QUESTION_KINDS),
  choices: z.array(z.string().max(ANSWER_LIMIT)).max(MAX_CHOICES),
});
export type Question = z.infer<typeof questionSchema>;

export const templateContentSchema = z.object({
  accountId: idSchema,
  name: z.string().max(TEMPLATE_NAME_LIMIT),
  englishName: z.string().max(TEMPLATE_NAME_LIMIT).optional(),
  questions: z.array(questionSchema).max(MAX_QUESTIONS),
  pattern: z.string().max(PATTERN_LIMIT),
});
export type TemplateContent = z.infer<typeof templateContentSchema>;

export const templateSchema = templateContentSchema.extend({
  id: idSchema,
  firmId: idSchema,
  version: z.int().min(1),
});
export type Template = z.infer<typeof templateSchema>;

/** Kept on a slip line: the template as it was when asked, and the full answers. */
export const guidedAnswersSchema = z.object({
  template: templateSchema,
  answers: z.array(z.string().max(ANSWER_LIMIT * 2)).max(MAX_QUESTIONS),
});
export type GuidedAnswers = z.infer<typeof guidedAnswersSchema>;

export const templateName = (
  {name, englishName}: Pick<TemplateContent, 'name' | 'englishName'>,
  language: Language,
): string => (language === 'en' && englishName) || name;

export const promptOf = (
  {prompt, englishPrompt}: Pick<Question, 'prompt' | 'englishPrompt'>,
  language: Language,
): string => (language === 'en' && englishPrompt) || prompt;

/** The numbers of the questions that a pattern names. */
export const placeholdersIn = (pattern: string): Set<number> =>
  new Set(Array.from(pattern.matchAll(PLACEHOLDER), match => +match[1]));

/** The problems whose condition holds. */
const those = (
  checks: Record<string, boolean>,
  values?: Problem['values'],
): Problem[] =>
  Object.keys(checks)
    .filter(name => checks[name])
    .map(name => problem(`template.${name}`, values));

const longerThan = (limit: number, texts: (string | undefined)[]): boolean =>
  texts.some(text => text !== undefined && lengthOf(text) > limit);

export const nameProblems = ({
  name,
  englishName,
}: TemplateContent): Problem[] => [
  ...those({nameMissing: !tidy(name)}),
  ...those(
    {nameTooLong: longerThan(TEMPLATE_NAME_LIMIT, [name, englishName])},
    {limit: TEMPLATE_NAME_LIMIT},
  ),
];

export const promptProblems = (
  {prompt, englishPrompt}: Question,
  number: number,
): Problem[] => [
  ...those({promptMissing: !tidy(prompt)}, {number}),
  ...those(
    {promptTooLong: longerThan(PROMPT_LIMIT, [prompt, englishPrompt])},
    {number, limit: PROMPT_LIMIT},
  ),
];

export const choiceProblems = (
  {kind, choices}: Question,
  number: number,
): Problem[] => [
  ...those(
    {
      choicesMissing:
        kind === 'choice' && !(choices.length && choices.every(tidy)),
    },
    {number},
  ),
  ...those(
    {tooManyChoices: choices.length > MAX_CHOICES},
    {number, limit: MAX_CHOICES},
  ),
  ...those(
    {choiceTooLong: longerThan(ANSWER_LIMIT, choices)},
    {number, limit: ANSWER_LIMIT},
  ),
];

export function patternProblems({
  pattern,
  questions,
}: TemplateContent): Problem[] {
  const used = placeholdersIn(pattern);
  const named = Array.from(
    pattern.matchAll(/\{([^{}]*)\}/g),
    match => match[1],
  );
  const unknown = [
    ...[...used].filter(number => !questions[number - 1]),
    ...new Set(named.filter(name => !/^\d+$/.test(name))),
  ];
  return [
    ...questions.flatMap((_, index) =>
      those({questionUnused: !used.has(index + 1)}, {number: index + 1}),
    ),
    ...unknown.map(number => problem('template.placeholderUnknown', {number})),
    ...those(
      {patternTooLong: longerThan(PATTERN_LIMIT, [pattern])},
      {limit: PATTERN_LIMIT},
    ),
  ];
}

/** What keeps a template from being published; the editor and the server both ask. */
export const templateProblems = (template: TemplateContent): Problem[] => [
  ...nameProblems(template),
  ...those({noQuestions: template.questions.length === 0}),
  ...template.questions.flatMap((question, index) => [
    ...promptProblems(question, index + 1),
    ...choiceProblems(question, index + 1),
  ]),
  ...patternProblems(template),
];
