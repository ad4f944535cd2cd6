import {problem, type Problem} from '../problem';
import {lengthOf, tidy} from '../text';
import {placeholdersIn} from './patternParts';
import {
  ANSWER_LIMIT,
  MAX_CHOICES,
  PATTERN_LIMIT,
  PROMPT_LIMIT,
  TEMPLATE_NAME_LIMIT,
  type Condition,
  type Question,
  type TemplateContent,
} from './template';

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

export const helpProblems = (
  {help, englishHelp}: Question,
  number: number,
): Problem[] =>
  those(
    {helpTooLong: longerThan(PROMPT_LIMIT, [help, englishHelp])},
    {number, limit: PROMPT_LIMIT},
  );

const isChoiceOf = ({kind, choices}: Question, choice: string): boolean =>
  kind === 'choice' && choices.map(tidy).includes(tidy(choice));

export function choiceProblems(question: Question, number: number): Problem[] {
  const {kind, choices, choiceRules = []} = question;
  const texts = choiceRules.flatMap(rule => [rule.prints, rule.englishLabel]);
  return [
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
      {choiceTooLong: longerThan(ANSWER_LIMIT, [...choices, ...texts])},
      {number, limit: ANSWER_LIMIT},
    ),
    ...choiceRules.flatMap(({choice}) =>
      those({ruleChoiceGone: !isChoiceOf(question, choice)}, {number, choice}),
    ),
  ];
}

/** A range that no answer can meet would be a dead end. */
export function rangeProblems(
  {whole, min = 0, max = Infinity}: Question,
  number: number,
): Problem[] {
  return those(
    {
      rangeUnreadable: Number.isNaN(min) || Number.isNaN(max),
      rangeEmpty: whole ? Math.ceil(min) > max : min > max,
    },
    {number},
  );
}

function isAnswerable(questions: Question[], when: Condition): boolean {
  const question = questions[when.question - 1];
  return (
    !!question &&
    when.choices.length > 0 &&
    when.choices.every(choice => isChoiceOf(question, choice))
  );
}

/** A question that waited for itself or a later one would be a loop. */
export function conditionProblems(
  {questions}: TemplateContent,
  number: number,
): Problem[] {
  const {when} = questions[number - 1];
  if (!when) {
    return [];
  }
  const later = when.question >= number && when.question <= questions.length;
  return those(
    {
      conditionLater: later,
      conditionNeverHolds: !later && !isAnswerable(questions, when),
    },
    {number, other: when.question},
  );
}

export function checkProblems(
  {questions, checks = []}: TemplateContent,
  number: number,
): Problem[] {
  const {per, limit, when, message, englishMessage} = checks[number - 1];
  return those(
    {
      checkNotNumber:
        per !== undefined && questions[per - 1]?.kind !== 'number',
      checkLimitMissing: Number.isNaN(limit),
      checkNeverHolds: !!when && !isAnswerable(questions, when),
      checkMessageMissing: !tidy(message),
      checkMessageTooLong: longerThan(PROMPT_LIMIT, [message, englishMessage]),
    },
    {number, limit: PROMPT_LIMIT},
  );
}

export const requirementProblems = ({
  requiredFrom,
}: TemplateContent): Problem[] =>
  those({requiredFromMissing: Number.isNaN(requiredFrom)});

export function patternProblems({
  pattern,
  questions,
}: TemplateContent): Problem[] {
  const placeholders = placeholdersIn(pattern);
  const unknown = Array.from(
    pattern.matchAll(/\{([^{}]*)\}/g),
    match => match[1],
  ).filter(name => !questions[Number(/^÷?(\d+)$/.exec(name)?.[1]) - 1]);
  const ofQuestions = questions.flatMap(({kind, unprinted}, index) => {
    const own = placeholders.filter(({question}) => question === index);
    return those(
      {
        questionUnused: !unprinted && own.length === 0,
        unprintedUsed: !!unprinted && own.some(({divides}) => !divides),
        figureNotNumber: kind !== 'number' && own.some(({divides}) => divides),
      },
      {number: index + 1},
    );
  });
  return [
    ...ofQuestions,
    ...[...new Set(unknown)].map(number =>
      problem('template.placeholderUnknown', {number}),
    ),
    ...those(
      {
        patternMissing: !tidy(pattern) && ofQuestions.length === 0,
        patternTooLong: longerThan(PATTERN_LIMIT, [pattern]),
      },
      {limit: PATTERN_LIMIT},
    ),
  ];
}

/** What keeps a template from being published; the editor and the server both ask. */
export const templateProblems = (template: TemplateContent): Problem[] => [
  ...nameProblems(template),
  ...requirementProblems(template),
  ...those({noQuestions: template.questions.length === 0}),
  ...template.questions.flatMap((question, index) => [
    ...promptProblems(question, index + 1),
    ...helpProblems(question, index + 1),
    ...choiceProblems(question, index + 1),
    ...rangeProblems(question, index + 1),
    ...conditionProblems(template, index + 1),
  ]),
  ...(template.checks ?? []).flatMap((_, index) =>
    checkProblems(template, index + 1),
  ),
  ...patternProblems(template),
];
