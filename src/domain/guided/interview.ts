import type {Problem} from '../problem';
import {parseAnswer, parseAnswerAt} from './answers';
import {composed, withAmount} from './compose';
import {askedOf} from './conditions';
import type {Progress} from './lineFields';
import {placesIn} from './sameQuestion';
import type {GuidedAnswers, Template} from './template';

/** An interview under way. It holds its template, so a new version cannot reach it. */
export interface Interview extends Progress {
  template: Template;
  /** The line's amount, once it has one. */
  amount?: number;
  /** The answers of the occasion that this one copies or repeats. */
  lastTime?: string[];
  /** Why the answer on show was refused. */
  problem?: Problem;
}

/** The indexes of the questions that the answers so far lead to. */
export const askedQuestions = ({template, answers}: Interview): number[] =>
  askedOf(template, answers).flatMap((asked, index) => (asked ? index : []));

export const openQuestions = (interview: Interview): number[] =>
  askedQuestions(interview).filter(index => interview.answers[index] === null);

/** An answer to a question that is no longer asked counts for nothing, and returns if it is asked again. */
export function resultOf(interview: Interview): GuidedAnswers {
  const {template, amount} = interview;
  const asked = askedOf(template, interview.answers);
  const answers = interview.answers.map(
    (given, index) => (asked[index] && given) || '',
  );
  return withAmount({template, answers}, amount);
}

const replaced = <Item>(items: Item[], index: number, item: Item): Item[] =>
  items.map((old, at) => (at === index ? item : old));

export const goTo = (
  interview: Interview,
  step: Interview['step'],
): Interview => ({
  ...interview,
  step,
  reviewed: interview.reviewed || step === 'review',
  problem: undefined,
});

const toOpenOr = (interview: Interview, step: Interview['step']): Interview =>
  goTo(interview, openQuestions(interview)[0] ?? step);

/** The last answer ends the interview, unless it came from the list or the description is cut. */
const onwards = (interview: Interview): Interview =>
  toOpenOr(
    interview,
    interview.reviewed || composed(resultOf(interview)).truncated
      ? 'review'
      : 'done',
  );

/** Each question's earlier answer where this template still accepts it, and whether it can stand unasked. */
function carriedOver(template: Template, earlier: GuidedAnswers) {
  const wasAsked = askedOf(earlier.template, earlier.answers);
  return placesIn(earlier.template, template).map(({index, reworded}, at) => {
    const {value} = parseAnswer(
      template.questions[at],
      earlier.answers[index] ?? '',
    );
    const stands = value !== undefined && wasAsked[index] && !reworded;
    return {text: value ?? '', stands};
  });
}

/** From a line's own answers it opens on their list, or on the first question that they leave open. */
export function begin(template: Template, own?: GuidedAnswers): Interview {
  const carried = own && carriedOver(template, own);
  const typed = template.questions.map((_, at) => carried?.[at].text ?? '');
  const answers = typed.map((text, at) => (carried?.[at].stands ? text : null));
  return toOpenOr(
    {template, typed, answers, step: 0, reviewed: false},
    'review',
  );
}

/** From another occasion's answers: those that change each time are asked again. */
export function repeat(template: Template, earlier: GuidedAnswers): Interview {
  const carried = carriedOver(template, earlier);
  const answers = carried.map(({text, stands}, at) =>
    stands && !template.questions[at].eachTime ? text : null,
  );
  return toOpenOr(
    {
      template,
      typed: answers.map(given => given ?? ''),
      answers,
      lastTime: carried.map(({text}) => text),
      step: 0,
      reviewed: false,
    },
    'review',
  );
}

export const typeAnswer = (interview: Interview, text: string): Interview =>
  typeof interview.step === 'number'
    ? {
        ...interview,
        typed: replaced(interview.typed, interview.step, text),
        problem: undefined,
      }
    : interview;

/** Takes the answer on show. An empty one skips an optional question. */
export function answer(before: Interview, text: string): Interview {
  const interview = typeAnswer(before, text);
  const {template, step, answers} = interview;
  if (typeof step !== 'number') {
    return before;
  }
  const {value, problem} = parseAnswerAt(template, step, text);
  return problem
    ? {...interview, problem}
    : onwards({...interview, answers: replaced(answers, step, value)});
}

/** Answers the open questions as last time, as far as last time's answers go. */
export function restAsLastTime(before: Interview): Interview {
  let interview = before;
  for (const [index, text] of (before.lastTime ?? []).entries()) {
    const fits = !parseAnswerAt(before.template, index, text).problem;
    if (fits && openQuestions(interview).includes(index)) {
      interview = answer(goTo(interview, index), text);
    }
  }
  return interview;
}

/** Accepts the listed answers. */
export const finish = (interview: Interview): Interview =>
  toOpenOr(interview, 'done');

/**
 * To the question before, whose answer is taken back and stays in its field.
 * From a listed answer it returns to the list, and changes nothing. Undefined
 * where there is no step before this one.
 */
export function back(interview: Interview): Interview | undefined {
  const {step, reviewed, typed, answers} = interview;
  if (typeof step !== 'number') {
    return undefined;
  }
  if (reviewed) {
    const restored = replaced(typed, step, answers[step] ?? typed[step]);
    return goTo({...interview, typed: restored}, 'review');
  }
  const before = askedQuestions(interview)
    .filter(index => index < step)
    .at(-1);
  return before === undefined
    ? undefined
    : goTo({...interview, answers: replaced(answers, before, null)}, before);
}

/** Text that is still being typed counts as its question's answer, if it would be accepted. */
export function withTypedAnswer(interview: Interview): Interview {
  const {template, step, typed} = interview;
  if (
    typeof step !== 'number' ||
    template.questions[step].kind === 'choice' ||
    !typed[step].trim()
  ) {
    return interview;
  }
  const taken = answer(interview, typed[step]);
  return taken.problem ? interview : taken;
}
