import {lengthOf} from '../text';
import {narrow} from '../typing/width';
import {filledParts, joined} from './compose';
import {
  PLACEHOLDER,
  placeholderText,
  placeholdersIn,
  type Placeholder,
} from './patternParts';
import {ruleOf, type Question, type TemplateContent} from './template';

/** Placeholders typed in full width or with spaces, as `{1}`. */
export const cleanPlaceholders = (pattern: string): string =>
  pattern.replace(
    /[{｛]([^{}｛｝]*)[}｝]/g,
    (_, inside) => `{${narrow(inside).replace(/^[/÷] ?/, '÷')}}`,
  );

/** Points each placeholder at another question; null takes it out, with one space beside it. */
export function renumbered(
  pattern: string,
  to: (number: number) => number | null,
): string {
  const spaced = new RegExp(`(\\s?)${PLACEHOLDER.source}(?=(\\s?))`, 'g');
  return cleanPlaceholders(pattern)
    .replace(spaced, (_, before, sign, old, after) => {
      const number = to(+old);
      return number === null
        ? after
          ? ''
          : before
        : `${before}{${sign}${number}}`;
    })
    .trim();
}

/** Puts a placeholder at the caret: never inside another, and apart from its neighbours. */
export function withPlaceholder(
  pattern: string,
  placeholder: Placeholder,
  caret = pattern.length,
): {pattern: string; caret: number} {
  const rest = /^[÷\d０-９]*[}｝]/.exec(pattern.slice(caret));
  const at = caret + (rest?.[0].length ?? 0);
  const [head, tail] = [pattern.slice(0, at), pattern.slice(at)];
  const start = `${head}${/[}｝]$/.test(head) ? ' ' : ''}${placeholderText(placeholder)}`;
  return {
    pattern: `${start}${/^[{｛]/.test(tail) ? ' ' : ''}${tail}`,
    caret: start.length,
  };
}

/** About a company's name with its contact, a head count, and 12,100. */
export const USUAL_LENGTH = {text: 10, number: 2, figure: 6};

function usualLength(question: Question): number {
  const {kind, choices} = question;
  const printed = choices.map(each => ruleOf(question, each)?.prints ?? each);
  return kind === 'choice'
    ? Math.max(0, ...printed.map(lengthOf))
    : USUAL_LENGTH[kind];
}

/** How long the description is likely to be, with the longest of each set of choices. */
export function estimatedLength({pattern, questions}: TemplateContent): number {
  const parts = filledParts(pattern, ({question, divides}) => {
    const asked = questions[question];
    return asked
      ? 'x'.repeat(divides ? USUAL_LENGTH.figure : usualLength(asked))
      : '';
  });
  return lengthOf(joined(parts));
}

/** It can be skipped, or not asked, or have a choice that prints nothing. */
export const canPrintNothing = (question: Question | undefined): boolean =>
  !!(
    question?.optional ||
    question?.when ||
    question?.choiceRules?.some(({prints}) => prints === '')
  );

export const canBeShort = ({pattern, questions}: TemplateContent): boolean =>
  placeholdersIn(pattern).some(({question}) =>
    canPrintNothing(questions[question]),
  );
