import {lengthOf} from '../text';
import {parseAnswerAt} from './answers';
import {composed, filledParts, printed, type Composed} from './compose';
import {openQuestions, resultOf, type Interview} from './interview';
import type {Part} from './patternParts';

export const BLANK = '＿＿';

/** The description as it would be with the text being typed, and a blank for each answer to come. */
export function previewOf(
  interview: Interview,
): Composed & {parts: Part[]; length: number} {
  const {template, step, typed} = interview;
  const answers = interview.answers.map((given, index) =>
    index === step && typed[index].trim()
      ? (parseAnswerAt(template, index, typed[index]).value ?? typed[index])
      : given,
  );
  const guided = resultOf({...interview, answers});
  const open = openQuestions({...interview, answers});
  const parts = filledParts(template.pattern, placeholder => {
    const awaitsAmount =
      placeholder.divides &&
      !guided.amount &&
      guided.answers[placeholder.question];
    return awaitsAmount || open.includes(placeholder.question)
      ? BLANK
      : printed(guided, placeholder);
  });
  const whole = composed(guided);
  return {...whole, parts, length: lengthOf(whole.text + whole.lost)};
}
