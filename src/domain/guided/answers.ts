import {grouped} from '../money';
import {problem, type Parsed, type Problem} from '../problem';
import {lengthOf, tidy} from '../text';
import {asKeyed} from '../typing/width';
import {ANSWER_LIMIT, type Question, type TemplateContent} from './template';

const NUMBER = /^(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/;

/** A number in either width, with or without grouping commas, as plain digits. */
export function digitsOf(typed: string): string | undefined {
  const digits = asKeyed(typed);
  return NUMBER.test(digits) ? digits.replace(/,/g, '') : undefined;
}

function rangeProblem({min, max}: Question): Problem {
  if (min === undefined || max === undefined) {
    return min === undefined
      ? problem('guided.aboveMax', {max: grouped(max ?? 0)})
      : problem('guided.belowMin', {min: grouped(min)});
  }
  return problem('guided.outOfRange', {min: grouped(min), max: grouped(max)});
}

/** A number with no rule may be a code, so it keeps its zeros. A count or measure does not. */
function parseNumber(question: Question, typed: string): Parsed<string> {
  const {whole, min, max} = question;
  const digits = digitsOf(typed);
  if (digits === undefined) {
    return {problem: problem(whole ? 'guided.notWhole' : 'guided.notANumber')};
  }
  if (!whole && min === undefined && max === undefined) {
    return {value: digits};
  }
  const value = digits
    .replace(/^0+(?=\d)/, '')
    .replace(/(\.\d*[1-9])0+$|\.0+$/, '$1');
  if (whole && value.includes('.')) {
    return {problem: problem('guided.notWhole')};
  }
  return Number(value) < (min ?? 0) || Number(value) > (max ?? Infinity)
    ? {problem: rangeProblem(question)}
    : {value};
}

/** An answer as typed, to as it goes into the description. */
export function parseAnswer(question: Question, typed: string): Parsed<string> {
  const text = tidy(typed);
  if (!text && question.optional) {
    return {value: ''};
  }
  if (question.kind === 'choice') {
    return question.choices.map(tidy).includes(text)
      ? {value: text}
      : {problem: problem('guided.choiceMissing')};
  }
  if (!text) {
    return {problem: problem('guided.answerMissing')};
  }
  if (lengthOf(text) > ANSWER_LIMIT) {
    return {problem: problem('guided.answerTooLong', {limit: ANSWER_LIMIT})};
  }
  return question.kind === 'number'
    ? parseNumber(question, text)
    : {value: text};
}

/** As `parseAnswer`, and a number may come with the unit that the pattern puts after it: 3名 for 計{4}名. */
export function parseAnswerAt(
  {questions, pattern}: TemplateContent,
  index: number,
  typed: string,
): Parsed<string> {
  const question = questions[index];
  const unit =
    question.kind === 'number' && /[\d０-９]([^\d０-９]+)$/.exec(typed)?.[1];
  const after = pattern.split(`{${index + 1}}`)[1] ?? '';
  const repeated = unit && after.trim().startsWith(unit.trim());
  return parseAnswer(question, repeated ? typed.slice(0, -unit.length) : typed);
}

/** The answer most worth shortening: the longest, and a typed one before any other. */
export function longestAnswer(
  {questions}: TemplateContent,
  answers: readonly string[],
): number {
  const sizes = questions.map(({kind, unprinted}, index) =>
    unprinted || !answers[index]
      ? 0
      : lengthOf(answers[index]) + (kind === 'text' ? ANSWER_LIMIT : 0),
  );
  return sizes.indexOf(Math.max(...sizes));
}
