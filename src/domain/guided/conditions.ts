import {tidy} from '../text';
import type {Condition, TemplateContent} from './template';

type Given = readonly (string | null)[];

export const holds = (when: Condition | undefined, answers: Given): boolean =>
  !when ||
  when.choices.some(choice => tidy(choice) === answers[when.question - 1]);

/**
 * Whether each question is asked, given these answers. One pass in order, so a
 * condition on a later question never holds and no template can loop.
 */
export function askedOf(
  {questions}: TemplateContent,
  answers: Given,
): boolean[] {
  const counted: (string | null)[] = [];
  return questions.map(({when}, index) => {
    const asked = holds(when, counted);
    counted.push(asked ? answers[index] : null);
    return asked;
  });
}

/** The indexes of the questions that are asked, need an answer and have none. */
export const unansweredOf = (
  template: TemplateContent,
  answers: Given,
): number[] =>
  askedOf(template, answers).flatMap((asked, index) =>
    asked && !answers[index] && !template.questions[index].optional
      ? index
      : [],
  );
