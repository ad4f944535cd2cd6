import {newId} from '../id';
import {problem, type Problem} from '../problem';
import {tidy} from '../text';
import {cleanPlaceholders, renumbered} from './pattern';
import {type Question, type Template, type TemplateContent} from './template';
import {templateProblems} from './templateProblems';

export interface QuestionDraft {
  /** Follows the question as it moves. */
  key: string;
  prompt: string;
  englishPrompt: string;
  kind: Question['kind'];
  /** One to a line. Kept while another kind is tried. */
  choices: string;
}

/** The editor's content as typed, allowed to be invalid. */
export interface TemplateDraft {
  id: string;
  /** 0 until it has been published. */
  baseVersion: number;
  /** Empty until chosen. */
  accountId: string;
  name: string;
  englishName: string;
  questions: QuestionDraft[];
  pattern: string;
}

const questionDraft = (question?: Question): QuestionDraft => ({
  key: newId(),
  prompt: question?.prompt ?? '',
  englishPrompt: question?.englishPrompt ?? '',
  kind: question?.kind ?? 'text',
  choices: question?.choices.join('\n') ?? '',
});

/** For editing this template, or a new one. */
export const templateDraft = (template?: Template): TemplateDraft => ({
  id: template?.id ?? newId(),
  baseVersion: template?.version ?? 0,
  accountId: template?.accountId ?? '',
  name: template?.name ?? '',
  englishName: template?.englishName ?? '',
  questions: (template?.questions ?? [undefined]).map(questionDraft),
  pattern: template?.pattern ?? '',
});

export const asNewTemplate = (draft: TemplateDraft): TemplateDraft => ({
  ...draft,
  id: newId(),
  baseVersion: 0,
});

/** Tabs part choices too, since a row pasted from a spreadsheet has them. */
const choicesIn = (typed: string): string[] => [
  ...new Set(
    typed
      .split(/[\r\n\t]/)
      .map(tidy)
      .filter(Boolean),
  ),
];

export const templateFromDraft = (draft: TemplateDraft): TemplateContent => ({
  accountId: draft.accountId,
  name: tidy(draft.name),
  englishName: tidy(draft.englishName) || undefined,
  questions: draft.questions.map(({prompt, englishPrompt, kind, choices}) => ({
    prompt: tidy(prompt),
    englishPrompt: tidy(englishPrompt) || undefined,
    kind,
    choices: kind === 'choice' ? choicesIn(choices) : [],
  })),
  pattern: cleanPlaceholders(tidy(draft.pattern)),
});

export const sameContent = (a: TemplateDraft, b: TemplateDraft): boolean =>
  JSON.stringify(templateFromDraft(a)) === JSON.stringify(templateFromDraft(b));

export const accountProblems = ({accountId}: TemplateDraft): Problem[] =>
  accountId ? [] : [problem('template.accountMissing')];

export const draftProblems = (draft: TemplateDraft): Problem[] => [
  ...accountProblems(draft),
  ...templateProblems(templateFromDraft(draft)),
];

export const addQuestion = (draft: TemplateDraft): TemplateDraft => ({
  ...draft,
  questions: [...draft.questions, questionDraft()],
});

export const changeQuestion = (
  draft: TemplateDraft,
  key: string,
  fields: Partial<QuestionDraft>,
): TemplateDraft => ({
  ...draft,
  questions: draft.questions.map(question =>
    question.key === key ? {...question, ...fields} : question,
  ),
});

/** Each placeholder follows its question. One that named no question still names none. */
function withQuestions(
  draft: TemplateDraft,
  questions: QuestionDraft[],
): TemplateDraft {
  const pattern = renumbered(draft.pattern, number => {
    const question = draft.questions[number - 1];
    return question ? questions.indexOf(question) + 1 || null : number;
  });
  return {...draft, questions, pattern};
}

export const removeQuestion = (
  draft: TemplateDraft,
  key: string,
): TemplateDraft =>
  withQuestions(
    draft,
    draft.questions.filter(question => question.key !== key),
  );

export function moveQuestion(
  draft: TemplateDraft,
  key: string,
  by: -1 | 1,
): TemplateDraft {
  const questions = draft.questions.slice();
  const from = questions.findIndex(question => question.key === key);
  questions.splice(Math.max(0, from + by), 0, ...questions.splice(from, 1));
  return withQuestions(draft, questions);
}
