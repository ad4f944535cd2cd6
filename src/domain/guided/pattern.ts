import {lengthOf} from '../text';
import {narrow} from '../typing/width';
import {fill} from './compose';
import {PLACEHOLDER, type Question, type TemplateContent} from './template';

/** Placeholders typed in full width or with spaces, as `{1}`. */
export const cleanPlaceholders = (pattern: string): string =>
  pattern.replace(
    /[{｛]([^{}｛｝]*)[}｝]/g,
    (_, inside) => `{${narrow(inside)}}`,
  );

/** Points each placeholder at another question; null takes it out, with one space beside it. */
export function renumbered(
  pattern: string,
  to: (number: number) => number | null,
): string {
  const spaced = new RegExp(`(\\s?)${PLACEHOLDER.source}(?=(\\s?))`, 'g');
  return cleanPlaceholders(pattern)
    .replace(spaced, (_, before, old, after) => {
      const number = to(+old);
      return number === null ? (after ? '' : before) : `${before}{${number}}`;
    })
    .trim();
}

/** Puts a placeholder at the caret: never inside another, and apart from its neighbours. */
export function withPlaceholder(
  pattern: string,
  number: number,
  caret = pattern.length,
): {pattern: string; caret: number} {
  const rest = /^[\d０-９]*[}｝]/.exec(pattern.slice(caret));
  const at = caret + (rest?.[0].length ?? 0);
  const [head, tail] = [pattern.slice(0, at), pattern.slice(at)];
  const start = `${head}${/[}｝]$/.test(head) ? ' ' : ''}{${number}}`;
  return {
    pattern: `${start}${/^[{｛]/.test(tail) ? ' ' : ''}${tail}`,
    caret: start.length,
  };
}

/** About a company's name with its contact, and a head count. */
export const USUAL_LENGTH = {text: 10, number: 2};

const usualLength = ({kind, choices}: Question): number =>
  kind === 'choice'
    ? Math.max(0, ...choices.map(lengthOf))
    : USUAL_LENGTH[kind];

/** How long the description is likely to be, with the longest of each set of choices. */
export const estimatedLength = ({
  pattern,
  questions,
}: TemplateContent): number =>
  lengthOf(
    fill(
      pattern,
      questions.map(question => 'x'.repeat(usualLength(question))),
    ),
  );
