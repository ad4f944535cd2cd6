import * as z from 'zod';
import {idSchema} from '../id';
import {problem, type Problem} from '../problem';
import {tidy} from '../text';

export const MAX_QUESTIONS = 20;
export const MAX_CHOICES = 30;
export const ANSWER_LIMIT = 200;
export const QUESTION_KINDS = ['text', 'number', 'choice'] as const;

/** `{1}` stands for the answer to the first question. */
export const PLACEHOLDER = /\{(\d+)\}/g;

export const questionSchema = z.object({
  prompt: z.string().max(200),
  /** Shown in place of `prompt` in English. */
  englishPrompt: z.string().max(200).optional(),
  kind: z.enum(QUESTION_KINDS),
  choices: z.array(z.string().max(ANSWER_LIMIT)).max(MAX_CHOICES),
});
export type Question = z.infer<typeof questionSchema>;

export const templateContentSchema = z.object({
  accountId: idSchema,
  name: z.string().max(120),
  englishName: z.string().max(120).optional(),
  questions: z.array(questionSchema).max(MAX_QUESTIONS),
  pattern: z.string().max(400),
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

/** What keeps a template from being published; the editor and the server both ask. */
export function templateProblems(template: TemplateContent): Problem[] {
  const problems: Problem[] = [];
  const used = new Set(
    Array.from(template.pattern.matchAll(PLACEHOLDER), match => +match[1]),
  );
  if (!tidy(template.name)) {
    problems.push(problem('template.nameMissing'));
  }
  if (template.questions.length === 0) {
    problems.push(problem('template.noQuestions'));
  }
  template.questions.forEach(({prompt, kind, choices}, index) => {
    const number = index + 1;
    if (!tidy(prompt)) {
      problems.push(problem('template.promptMissing', {number}));
    }
    if (kind === 'choice' && !(choices.length && choices.every(tidy))) {
      problems.push(problem('template.choicesMissing', {number}));
    }
    if (!used.has(number)) {
      problems.push(problem('template.questionUnused', {number}));
    }
  });
  for (const number of used) {
    if (!template.questions[number - 1]) {
      problems.push(problem('template.placeholderUnknown', {number}));
    }
  }
  return problems;
}
