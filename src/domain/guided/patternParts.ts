/** `{1}` stands for the answer to question 1, and `{÷1}` for the amount divided by it. */
export const PLACEHOLDER = /\{(÷?)(\d+)\}/g;

export interface Placeholder {
  /** The question's index. */
  question: number;
  /** The amount divided by the answer, in place of the answer. */
  divides: boolean;
}

export const placeholderText = ({question, divides}: Placeholder): string =>
  `{${divides ? '÷' : ''}${question + 1}}`;

/** A stretch of a pattern or description: fixed words, or what a placeholder gave. */
export interface Part {
  text: string;
  placeholder?: Placeholder;
}

export function partsOf(pattern: string): Part[] {
  const parts: Part[] = [];
  const split = pattern.split(PLACEHOLDER);
  for (let at = 0; at < split.length; at += 3) {
    parts.push({text: split[at]});
    if (at + 2 < split.length) {
      const question = Number(split[at + 2]) - 1;
      const placeholder = {question, divides: split[at + 1] !== ''};
      parts.push({text: placeholderText(placeholder), placeholder});
    }
  }
  return parts;
}

export const placeholdersIn = (pattern: string): Placeholder[] =>
  partsOf(pattern).flatMap(({placeholder}) => placeholder ?? []);
