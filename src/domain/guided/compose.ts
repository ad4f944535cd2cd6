import {DESCRIPTION_LIMIT, cut, tidy} from '../text';
import {PLACEHOLDER, type GuidedAnswers} from './template';

export interface Composed {
  text: string;
  truncated: boolean;
  /** What did not fit. */
  lost: string;
}

/** In one pass, so that an answer that looks like a placeholder stays text. */
export const fill = (pattern: string, answers: readonly string[]): string =>
  pattern.replace(PLACEHOLDER, (_, number) => answers[number - 1] ?? '');

export function compose(pattern: string, answers: readonly string[]): Composed {
  const {kept, lost} = cut(fill(pattern, answers), DESCRIPTION_LIMIT);
  return {text: kept, truncated: lost !== '', lost};
}

/** Whether the description was changed after the answers composed it. */
export const isOutdated = ({
  description,
  guided,
}: {
  description: string;
  guided?: GuidedAnswers;
}): boolean =>
  guided !== undefined &&
  tidy(description) !==
    tidy(compose(guided.template.pattern, guided.answers).text);

export type Piece = {text: string} | {question: number};

/** A pattern as its fixed words and the indexes of its questions, in order. */
export const piecesOf = (pattern: string): Piece[] =>
  pattern
    .split(PLACEHOLDER)
    .map((part, at) => (at % 2 ? {question: +part - 1} : {text: part}));
