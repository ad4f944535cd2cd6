/** The width of a text at size 1. */
export type Measure = (text: string) => number;

/** A Latin word or one other character, with the marks, closing punctuation and spaces that may not start a line. */
const PIECE = /(?:[!-~]+|.)[\p{M}\uFF9E\uFF9F、。，．・ー）」』】]* */gsu;
const CHARACTER = /.[\p{M}\uFF9E\uFF9F]*/gsu;

/** Lines of at most `width`, broken inside a word only when it is longer than a line. Nothing is left out. */
export function wrapText(
  text: string,
  width: number,
  measure: Measure,
): string[] {
  if (measure(text) <= width) {
    return [text];
  }
  const pieces = text
    .match(PIECE)!
    .flatMap(piece =>
      measure(piece.trimEnd()) > width ? piece.match(CHARACTER)! : piece,
    );
  const lines = [''];
  let used = 0;
  for (const piece of pieces) {
    if (used > 0 && used + measure(piece.trimEnd()) > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += measure(piece);
  }
  return lines.map(line => line.trimEnd());
}
