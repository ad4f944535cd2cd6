import {byId} from '../memo';
import type {Draft, DraftLine} from '../slips/draft';
import {tidy} from '../text';
import {rebook, type SlipContext} from './booking';
import {descriptionOf} from './compose';
import {
  begin,
  repeat,
  resultOf,
  withTypedAnswer,
  type Interview,
} from './interview';
import {amountOf, isComposed, isRetyped, withoutAnswers} from './lineAnswers';
import {fitsLine, templateLookup} from './lookup';
import {noneOfTheseOn, type NoneMemory} from './noneOfThese';
import {missingAnswers} from './report';
import {describingAnswers} from './rewording';
import type {GuidedAnswers, Template} from './template';

/** The published version of the template that answered this line. */
export const currentTemplateOf = (
  {guided}: DraftLine,
  templates: readonly Template[],
): Template | undefined => guided && byId(templates).get(guided.template.id);

/** Those for the line's accounts, and its own even where an answer has changed the account. */
export function templatesToOffer(
  line: DraftLine,
  templates: readonly Template[],
): readonly Template[] {
  const offered = templateLookup(templates)(line);
  const own = currentTemplateOf(line, templates);
  return own && fitsLine(own, line) && !offered.includes(own)
    ? [own, ...offered]
    : offered;
}

/** A new interview with this template, from whatever the line's answers have for it. */
export function interviewWith(line: DraftLine, template: Template): Interview {
  const earlier = describingAnswers(line);
  return earlier && line.lastTime && !line.interview
    ? repeat(template, earlier)
    : begin(template, earlier);
}

const resumed = ({guided, interview, lastTime}: DraftLine) =>
  guided && interview && {...interview, template: guided.template, lastTime};

/**
 * Where Guided opens: where it stopped; on a copy, at the published version's
 * questions; on answers, at the questions as they were asked. Undefined when the
 * user has to choose a template.
 */
export function openingInterview(
  line: DraftLine,
  templates: readonly Template[],
): Interview | undefined {
  const offered = templatesToOffer(line, templates);
  const own = line.guided?.template;
  if (own && (fitsLine(own, line) || offered.length === 0)) {
    const current = line.lastTime && currentTemplateOf(line, templates);
    return resumed(line) ?? interviewWith(line, current ?? own);
  }
  return offered.length === 1 ? interviewWith(line, offered[0]) : undefined;
}

/** Whether this is a copy that has questions to ask again, and nothing has been done about them. */
export const asksAgain = (
  line: DraftLine,
  templates: readonly Template[],
): boolean =>
  !!line.lastTime &&
  !line.interview &&
  !!currentTemplateOf(line, templates) &&
  typeof openingInterview(line, templates)?.step === 'number';

const sameAnswers = (a: GuidedAnswers, b: GuidedAnswers): boolean =>
  a.template === b.template &&
  a.amount === b.amount &&
  a.answers.every((answer, index) => answer === b.answers[index]);

const hasOwnDescription = (line: DraftLine): boolean =>
  !isComposed(line) && tidy(line.description) !== '';

/**
 * Writes an interview into its line: the answers, what they book, and the
 * description. One that the user typed stays until the interview ends.
 */
export function withInterview(
  slip: SlipContext,
  line: DraftLine,
  interview: Interview,
): DraftLine {
  const {typed, answers, step, reviewed, lastTime} = interview;
  const result = resultOf({...interview, amount: amountOf(line)});
  // A keystroke changes no answer, and what was worked out for these still holds.
  const guided =
    line.guided && sameAnswers(line.guided, result) ? line.guided : result;
  const done = step === 'done';
  const keepsOwn = !done && hasOwnDescription(line);
  const composed =
    done || guided.answers.some(Boolean) ? descriptionOf(guided) : '';
  const written: DraftLine = {
    ...rebook(slip, line, describingAnswers(line), guided),
    description: keepsOwn ? line.description : composed,
    guided,
    noneOfThese: undefined,
    interview: done ? undefined : {typed, answers, step, reviewed},
    lastTime: done ? undefined : lastTime,
    answeredFor: keepsOwn ? tidy(line.description) : undefined,
  };
  const begun = done || lastTime || typed.some(Boolean) || answers.includes('');
  return begun ? written : withoutAnswers(written);
}

/** Before Save: an answer that is still being typed counts. */
export function withTypedAnswerTaken(
  slip: SlipContext,
  line: DraftLine,
): DraftLine {
  const open = resumed(line);
  const taken = open && withTypedAnswer(open);
  if (!taken || taken === open || isRetyped(line)) {
    return line;
  }
  return withInterview(slip, line, taken);
}

/** "None of these": any answers go, with what they wrote and booked. */
export function withNoneOfThese(
  slip: SlipContext,
  line: DraftLine,
  accountId: string,
): DraftLine {
  const unbooked = rebook(slip, line, describingAnswers(line), undefined);
  return {
    ...withoutAnswers(unbooked),
    description: isComposed(line) ? '' : line.description,
    noneOfThese: accountId,
  };
}

/** Whether saving this line as it stands would leave required answers missing. */
export function needsAnswers(
  memory: NoneMemory,
  line: DraftLine,
  templates: readonly Template[],
): boolean {
  const saved = {
    ...line,
    amount: amountOf(line) ?? 0,
    noneOfThese: noneOfTheseOn(memory, line),
  };
  return missingAnswers(saved, templates).length > 0;
}

/** The line at which a copy opens in Guided; none for a draft that has been worked on. */
export function lineAskedAgain(
  {lines, cursor}: Draft,
  templates: readonly Template[],
): number | undefined {
  const at = lines.findIndex(line => asksAgain(line, templates));
  return cursor || at < 0 ? undefined : at;
}
