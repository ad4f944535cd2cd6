import {memo} from '../memo';
import {grouped} from '../money';
import {DESCRIPTION_LIMIT, cut, tidy} from '../text';
import {figureFor} from './checks';
import {partsOf, type Part, type Placeholder} from './patternParts';
import {withoutEmptyAnswers} from './skipping';
import {ruleOf, type GuidedAnswers} from './template';

export interface Composed {
  text: string;
  truncated: boolean;
  /** What did not fit. */
  lost: string;
}

/** Placeholders are found first, so that an answer that looks like one stays text. */
export function filledParts(
  pattern: string,
  textFor: (placeholder: Placeholder) => string,
): Part[] {
  const parts = partsOf(pattern).map(({text, placeholder}) => ({
    text: placeholder ? textFor(placeholder) : text,
    placeholder,
  }));
  return parts.some(({text, placeholder}) => placeholder && !text)
    ? withoutEmptyAnswers(parts)
    : parts;
}

export const joined = (parts: readonly Part[]): string =>
  parts.map(({text}) => text).join('');

/** A pattern with these texts as its answers. */
export const fill = (pattern: string, texts: readonly string[]): string =>
  joined(filledParts(pattern, ({question}) => texts[question] ?? ''));

/** What a placeholder gives: the answer, a choice's own words, or a figure. */
export function printed(
  guided: GuidedAnswers,
  {question, divides}: Placeholder,
): string {
  const answer = guided.answers[question];
  const asked = guided.template.questions[question];
  if (!answer || !asked) {
    return '';
  }
  return divides
    ? grouped(figureFor(guided, question, guided.amount) ?? '')
    : (ruleOf(asked, answer)?.prints ?? answer);
}

export const descriptionParts = (guided: GuidedAnswers): Part[] =>
  filledParts(guided.template.pattern, at => printed(guided, at));

function fitted(whole: string): Composed {
  const {kept, lost} = cut(whole, DESCRIPTION_LIMIT);
  return {text: kept, truncated: lost !== '', lost};
}

export const compose = (pattern: string, texts: readonly string[]): Composed =>
  fitted(fill(pattern, texts));

export const composed = memo((guided: GuidedAnswers): Composed =>
  fitted(joined(descriptionParts(guided))),
);

/** The description that these answers write. */
export const descriptionOf = (guided: GuidedAnswers): string =>
  composed(guided).text.trimEnd();

/** Whether the description was changed after the answers composed it. */
export const isOutdated = ({
  description,
  guided,
}: {
  description: string;
  guided?: GuidedAnswers;
}): boolean =>
  guided !== undefined &&
  description !== descriptionOf(guided) &&
  tidy(description) !== descriptionOf(guided);

/** Answers hold an amount only where the pattern has a figure, so that other lines never change with theirs. */
export const withAmount = (
  {template, answers}: GuidedAnswers,
  amount: number | undefined,
): GuidedAnswers =>
  amount !== undefined && template.pattern.includes('{÷')
    ? {template, answers, amount}
    : {template, answers};
