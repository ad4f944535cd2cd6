import {filledParts, joined} from './compose';
import {cleanPlaceholders, renumbered} from './pattern';
import {placeholderText} from './patternParts';
import {
  checkDraft,
  questionDraft,
  type CheckDraft,
  type QuestionDraft,
  type TemplateDraft,
} from './templateDraft';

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

/** An answer that is kept for the firm leaves the pattern as a skipped one would. Its figure may stay. */
export function setUnprinted(
  draft: TemplateDraft,
  key: string,
  unprinted: boolean,
): TemplateDraft {
  const parts = filledParts(cleanPlaceholders(draft.pattern), placeholder =>
    draft.questions[placeholder.question]?.key === key && !placeholder.divides
      ? ''
      : placeholderText(placeholder),
  );
  return {
    ...changeQuestion(draft, key, {unprinted}),
    pattern: unprinted ? joined(parts) : draft.pattern,
  };
}

export const addCheck = (draft: TemplateDraft): TemplateDraft => ({
  ...draft,
  checks: [...draft.checks, checkDraft(draft.questions)],
});

export const changeCheck = (
  draft: TemplateDraft,
  key: string,
  fields: Partial<CheckDraft>,
): TemplateDraft => ({
  ...draft,
  checks: draft.checks.map(check =>
    check.key === key ? {...check, ...fields} : check,
  ),
});

export const removeCheck = (
  draft: TemplateDraft,
  key: string,
): TemplateDraft => ({
  ...draft,
  checks: draft.checks.filter(check => check.key !== key),
});
