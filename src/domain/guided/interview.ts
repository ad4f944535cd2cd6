import type {Problem} from '../problem';
import {carriedOver, parseAnswerAt} from './answers';
import {compose} from './compose';
import type {GuidedAnswers, Template} from './template';

/** An interview under way. It holds its template, so a new version cannot reach it. */
export interface Interview {
  template: Template;
  /** As typed, one for each question. */
  typed: string[];
  /** A question's index, the list of all the answers, or the end. */
  step: number | 'review' | 'done';
  /** Once the answers have been listed, a changed one leads back to the list. */
  reviewed: boolean;
  /** Why the answer on show was refused. */
  problem?: Problem;
}

/** Each answer as it would go into the description, or as typed while it is refused. */
export const answersOf = ({template, typed}: Interview): string[] =>
  typed.map(
    (text, index) => parseAnswerAt(template, index, text).value ?? text,
  );

/** -1 when every question has its answer. */
const firstOpen = ({template, typed}: Interview): number =>
  typed.findIndex(
    (text, index) => parseAnswerAt(template, index, text).problem,
  );

export const goTo = (
  interview: Interview,
  step: Interview['step'],
): Interview => ({
  ...interview,
  step,
  reviewed: interview.reviewed || step === 'review',
  problem: undefined,
});

function toOpenOr(interview: Interview, step: Interview['step']): Interview {
  const open = firstOpen(interview);
  return goTo(interview, open < 0 ? step : open);
}

/** From earlier answers it opens on their list, or on the first question that they leave open. */
export function begin(template: Template, previous?: GuidedAnswers): Interview {
  const typed = previous
    ? carriedOver(template, previous)
    : template.questions.map(() => '');
  const reviewed = typed.some(Boolean);
  return toOpenOr({template, typed, step: 0, reviewed}, 'review');
}

/** The template to open on, or none when the user has to choose. */
export function openingTemplate(
  templates: readonly Template[],
  previous?: GuidedAnswers,
): Template | undefined {
  return templates.length > 1
    ? templates.find(({id}) => id === previous?.template.id)
    : (templates[0] ?? previous?.template);
}

export const typeAnswer = (interview: Interview, text: string): Interview => ({
  ...interview,
  typed: interview.typed.map((old, at) => (at === interview.step ? text : old)),
  problem: undefined,
});

/** Takes the answer on show. The last one ends the interview, unless the description is cut. */
export function answer(before: Interview, text: string): Interview {
  const interview = typeAnswer(before, text);
  const {template, step, reviewed} = interview;
  if (typeof step !== 'number') {
    return before;
  }
  const {problem} = parseAnswerAt(template, step, text);
  if (problem) {
    return {...interview, problem};
  }
  if (!reviewed && step + 1 < template.questions.length) {
    return goTo(interview, step + 1);
  }
  const {truncated} = compose(template.pattern, answersOf(interview));
  return toOpenOr(interview, reviewed || truncated ? 'review' : 'done');
}

/** Every question has its answer, and nothing would be cut. */
export const isComplete = (interview: Interview): boolean =>
  firstOpen(interview) < 0 &&
  !compose(interview.template.pattern, answersOf(interview)).truncated;

/** Accepts the listed answers. Every one is required. */
export const finish = (interview: Interview): Interview =>
  toOpenOr(interview, 'done');

/** Undefined where there is no step before this one. */
export function back(interview: Interview): Interview | undefined {
  const {step, reviewed} = interview;
  if (typeof step !== 'number') {
    return undefined;
  }
  if (reviewed) {
    return goTo(interview, 'review');
  }
  return step > 0 ? goTo(interview, step - 1) : undefined;
}

export function resultOf(interview: Interview): {
  description: string;
  guided: GuidedAnswers;
} {
  const {template} = interview;
  const answers = answersOf(interview);
  return {
    description: compose(template.pattern, answers).text.trimEnd(),
    guided: {template, answers},
  };
}
