import type {EveryField} from '../everyField';
import {tidy} from '../text';
import {parseAmount} from '../typing/amount';
import {descriptionOf, isOutdated, withAmount} from './compose';
import {askedOf, unansweredOf} from './conditions';
import type {GuidedDraftFields} from './lineFields';
import {fitsLine, type LineAccounts} from './lookup';
import {noneOfTheseOn, type NoneMemory} from './noneOfThese';
import {describingAnswers} from './rewording';
import type {GuidedAnswers} from './template';

export {rememberNone} from './noneOfThese';
export {reworded} from './rewording';

type Described = GuidedDraftFields & {description: string};
/** What Guided reads of a draft's line. */
export type AnsweredLine = Described & LineAccounts & {amount: string};

export const amountOf = (line: {amount: string}): number | undefined =>
  parseAmount(line.amount).value;

/** Whether the description is the one that the answers wrote. */
export const isComposed = (line: Described): boolean =>
  !!line.guided &&
  !isOutdated({description: line.description, guided: describingAnswers(line)});

/** The user has changed the description, and has not said what becomes of the answers. */
export const isRetyped = (line: Described): boolean =>
  !!line.guided?.answers.some(Boolean) &&
  !isComposed(line) &&
  tidy(line.description) !== line.answeredFor;

export const keepAnswers = <Line extends Described>(line: Line): Line => ({
  ...line,
  answeredFor: tidy(line.description),
});

/** The description and the accounts stay as they are. */
export const withoutAnswers = <Line extends Described>(line: Line): Line => ({
  ...line,
  guided: undefined,
  noneOfThese: undefined,
  interview: undefined,
  lastTime: undefined,
  answeredFor: undefined,
  beforeAnswers: undefined,
});

/** Works the description's figures out again, unless the user has rewritten it. */
export function followAmount<Line extends Described & {amount: string}>(
  line: Line,
): Line {
  const guided = line.guided && withAmount(line.guided, amountOf(line));
  if (!guided || guided.amount === line.guided?.amount) {
    return line;
  }
  const followed = {...line, guided};
  const describing = describingAnswers(followed) ?? guided;
  return isComposed(line)
    ? {...followed, description: descriptionOf(describing)}
    : followed;
}

/** The Guided fields of a saved line that is opened in the form. */
export const answersToDraft = (
  line: Described,
): EveryField<GuidedDraftFields> => ({
  guided: line.guided,
  noneOfThese: line.noneOfThese,
  interview: undefined,
  lastTime: undefined,
  beforeAnswers: undefined,
  answeredFor:
    isOutdated(line) || line.noneOfThese ? line.description : undefined,
});

/** What a copy keeps: the answers that do not change each time. The rest are asked again. */
export function copiedAnswers<Line extends Described>(line: Line): Line {
  const guided = describingAnswers(line);
  if (!guided) {
    // "None of these" comes back from the memory, for as long as the description stays.
    return withoutAnswers(line);
  }
  const lasting = guided.answers.map((answer, index) =>
    guided.template.questions[index]?.eachTime ? '' : answer,
  );
  const asked = askedOf(guided.template, lasting);
  const answers = lasting.map((answer, index) => (asked[index] ? answer : ''));
  return {
    ...withoutAnswers(line),
    guided: {...guided, answers},
    lastTime: guided.answers,
    answeredFor: isComposed(line) ? undefined : tidy(line.description),
  };
}

/**
 * Answers to another account's questions stay only while the description is
 * still theirs. Another occasion's go with its description, unless the user kept them.
 */
function answersOn(line: Described & LineAccounts): GuidedAnswers | undefined {
  const {guided, interview, lastTime} = line;
  const unbegun = (interview || lastTime) && !guided?.answers.some(Boolean);
  if (!guided || unbegun || (lastTime && isRetyped(line))) {
    return undefined;
  }
  return fitsLine(guided.template, line) || isComposed(line)
    ? guided
    : undefined;
}

/** The description and Guided fields with which a draft's line goes into the books. */
export function answersToSave(
  memory: NoneMemory,
  typed: AnsweredLine,
): {
  description: string;
  guided: GuidedAnswers | undefined;
  noneOfThese: string | undefined;
} {
  const line = followAmount(typed);
  const guided = answersOn(line);
  return {
    description: tidy(line.description),
    guided,
    noneOfThese: noneOfTheseOn(memory, {...line, guided}),
  };
}

export type AnswerState = 'unanswered' | 'unfinished' | 'outdated' | 'answered';

export function answerStateOf(line: Described & LineAccounts): AnswerState {
  const {guided} = line;
  if (!guided || !fitsLine(guided.template, line)) {
    return 'unanswered';
  }
  if (unansweredOf(guided.template, guided.answers).length > 0) {
    return 'unfinished';
  }
  return isComposed(line) ? 'answered' : 'outdated';
}

/** Whether Guided still has something to ask of a saved line that has templates. */
export const isOpenToAnswers = (line: Described & LineAccounts): boolean =>
  !line.noneOfThese &&
  ['unanswered', 'unfinished'].includes(answerStateOf(line));
