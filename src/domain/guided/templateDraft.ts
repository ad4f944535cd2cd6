import {newId} from '../id';
import {grouped} from '../money';
import {problem, type Problem} from '../problem';
import {tidy} from '../text';
import {parseAmount} from '../typing/amount';
import {digitsOf} from './answers';
import {
  choiceDrafts,
  choiceRulesOf,
  listedChoices,
  type ChoiceDraft,
} from './choiceDrafts';
import {cleanPlaceholders} from './pattern';
import type {
  Check,
  Condition,
  Question,
  Template,
  TemplateContent,
} from './template';
import {templateProblems} from './templateProblems';

/** By keys, so that it follows its question and choices as they move or are reworded. */
export interface ConditionDraft {
  question: string;
  choices: string[];
}

/** The settings of each kind of answer are kept while another kind is tried. */
export interface QuestionDraft {
  /** Follows the question as it moves. */
  key: string;
  prompt: string;
  englishPrompt: string;
  help: string;
  englishHelp: string;
  kind: Question['kind'];
  choices: ChoiceDraft[];
  optional: boolean;
  unprinted: boolean;
  eachTime: boolean;
  when?: ConditionDraft;
  whole: boolean;
  min: string;
  max: string;
}

export interface CheckDraft {
  key: string;
  /** The key of the question that divides the amount. */
  per?: string;
  limit: string;
  inclusive: boolean;
  when?: ConditionDraft;
  message: string;
  englishMessage: string;
  accountId?: string;
}

export const REQUIREMENTS = ['never', 'always', 'fromAmount'] as const;

/** The editor's content as typed, allowed to be invalid. */
export interface TemplateDraft {
  id: string;
  /** 0 until it has been published. */
  baseVersion: number;
  /** Empty until chosen. */
  accountId: string;
  name: string;
  englishName: string;
  required: (typeof REQUIREMENTS)[number];
  requiredFrom: string;
  questions: QuestionDraft[];
  checks: CheckDraft[];
  pattern: string;
}

export const questionDraft = (question?: Question): QuestionDraft => ({
  key: newId(),
  prompt: question?.prompt ?? '',
  englishPrompt: question?.englishPrompt ?? '',
  help: question?.help ?? '',
  englishHelp: question?.englishHelp ?? '',
  kind: question?.kind ?? 'text',
  choices: question ? choiceDrafts(question) : [],
  optional: !!question?.optional,
  unprinted: !!question?.unprinted,
  eachTime: !!question?.eachTime,
  whole: !!question?.whole,
  min: String(question?.min ?? ''),
  max: String(question?.max ?? ''),
});

function conditionDraft(
  questions: QuestionDraft[],
  when?: Condition,
): ConditionDraft | undefined {
  const question = when && questions[when.question - 1];
  return (
    question && {
      question: question.key,
      choices: question.choices
        .filter(({label}) => when.choices.map(tidy).includes(label))
        .map(({key}) => key),
    }
  );
}

export const checkDraft = (
  questions: QuestionDraft[],
  check?: Check,
): CheckDraft => ({
  key: newId(),
  per: check?.per ? questions[check.per - 1]?.key : undefined,
  limit: grouped(check?.limit ?? ''),
  inclusive: !!check?.inclusive,
  when: conditionDraft(questions, check?.when),
  message: check?.message ?? '',
  englishMessage: check?.englishMessage ?? '',
  accountId: check?.accountId,
});

/** For editing this template, or a new one. */
export function templateDraft(template?: Template): TemplateDraft {
  const questions = (template?.questions ?? [undefined]).map(questionDraft);
  const from = template?.requiredFrom;
  return {
    id: template?.id ?? newId(),
    baseVersion: template?.version ?? 0,
    accountId: template?.accountId ?? '',
    name: template?.name ?? '',
    englishName: template?.englishName ?? '',
    required: from ? 'fromAmount' : from === 0 ? 'always' : 'never',
    requiredFrom: grouped(from || ''),
    questions: questions.map((question, index) => ({
      ...question,
      when: conditionDraft(questions, template?.questions[index].when),
    })),
    checks: (template?.checks ?? []).map(check => checkDraft(questions, check)),
    pattern: template?.pattern ?? '',
  };
}

export const asNewTemplate = (draft: TemplateDraft): TemplateDraft => ({
  ...draft,
  id: newId(),
  baseVersion: 0,
});

const optionalText = (typed: string) => tidy(typed) || undefined;

/** What cannot be read becomes NaN, which `templateProblems` reports. */
const yenIn = (typed: string): number => parseAmount(typed).value ?? NaN;

function boundIn(typed: string): number | undefined {
  const bound = Number(digitsOf(typed));
  return tidy(typed) ? (Number.isFinite(bound) ? bound : NaN) : undefined;
}

/** 0 for a question that has been deleted. */
const numberOf = ({questions}: TemplateDraft, key: string): number =>
  questions.findIndex(question => question.key === key) + 1;

function conditionOf(draft: TemplateDraft, when: ConditionDraft): Condition {
  const question = numberOf(draft, when.question);
  const choices = listedChoices(draft.questions[question - 1]?.choices ?? [])
    .filter(({key}) => when.choices.includes(key))
    .map(({label}) => label);
  return {question, choices};
}

function questionOf(draft: TemplateDraft, question: QuestionDraft): Question {
  const choices = question.kind === 'choice' ? question.choices : [];
  const choiceRules = choiceRulesOf(choices);
  return {
    prompt: tidy(question.prompt),
    englishPrompt: optionalText(question.englishPrompt),
    kind: question.kind,
    choices: listedChoices(choices).map(({label}) => label),
    choiceRules: choiceRules.length ? choiceRules : undefined,
    help: optionalText(question.help),
    englishHelp: optionalText(question.englishHelp),
    optional: question.optional || undefined,
    unprinted: question.unprinted || undefined,
    eachTime: question.eachTime || undefined,
    when: question.when && conditionOf(draft, question.when),
    ...(question.kind === 'number' && {
      whole: question.whole || undefined,
      min: boundIn(question.min),
      max: boundIn(question.max),
    }),
  };
}

const checkOf = (draft: TemplateDraft, check: CheckDraft): Check => ({
  per: check.per === undefined ? undefined : numberOf(draft, check.per),
  limit: yenIn(check.limit),
  inclusive: check.inclusive || undefined,
  when: check.when && conditionOf(draft, check.when),
  message: tidy(check.message),
  englishMessage: optionalText(check.englishMessage),
  accountId: check.accountId,
});

export const templateFromDraft = (draft: TemplateDraft): TemplateContent => ({
  accountId: draft.accountId,
  name: tidy(draft.name),
  englishName: optionalText(draft.englishName),
  questions: draft.questions.map(question => questionOf(draft, question)),
  pattern: cleanPlaceholders(tidy(draft.pattern)),
  checks: draft.checks.length
    ? draft.checks.map(check => checkOf(draft, check))
    : undefined,
  requiredFrom: {
    never: undefined,
    always: 0,
    fromAmount: yenIn(draft.requiredFrom),
  }[draft.required],
});

export const sameContent = (a: TemplateDraft, b: TemplateDraft): boolean =>
  JSON.stringify(templateFromDraft(a)) === JSON.stringify(templateFromDraft(b));

export const accountProblems = ({accountId}: TemplateDraft): Problem[] =>
  accountId ? [] : [problem('template.accountMissing')];

export const draftProblems = (draft: TemplateDraft): Problem[] => [
  ...accountProblems(draft),
  ...templateProblems(templateFromDraft(draft)),
];
