export type Language = 'ja' | 'en';

export const DESCRIPTION_LIMIT = 60;
export const NAME_LIMIT = 60;

// NFC would swap the compatibility ideographs, which people's names are
// written with, for look-alikes. Each is one code point either way.
const COMPOSABLE = /[^\uF900-\uFAFF\u{2F800}-\u{2FA1F}]+/gu;
const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;
const JOINS_PREVIOUS =
  /[\p{M}\u200D\uFF9E\uFF9F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/u;
const HALF_A_FLAG = /[\u{1F1E6}-\u{1F1FF}]/u;

/** One line of text as it is stored: composed and trimmed, otherwise as typed. */
export const tidy = (text: string): string =>
  text
    .replace(LINE_BREAKS_AND_CONTROLS, ' ')
    .replace(COMPOSABLE, run => run.normalize('NFC'))
    .trim();

/** The length that limits are held against: code points of the stored form. */
export const lengthOf = (text: string): number => Array.from(tidy(text)).length;

function splitsCharacter(points: readonly string[], at: number): boolean {
  let halves = 0;
  while (halves <= at && HALF_A_FLAG.test(points[at - halves])) {
    halves++;
  }
  return (
    JOINS_PREVIOUS.test(points[at]) ||
    points[at - 1] === '\u200D' ||
    (halves > 0 && halves % 2 === 0)
  );
}

/** Cuts between characters: a mark or variant selector stays with its base. */
export function cut(text: string, limit: number): {kept: string; lost: string} {
  const points = Array.from(tidy(text));
  let end = Math.min(limit, points.length);
  while (end > 0 && end < points.length && splitsCharacter(points, end)) {
    end--;
  }
  return {
    kept: points.slice(0, end).join(''),
    lost: points.slice(end).join(''),
  };
}

/** Code-unit order: the same on every device, unlike `localeCompare`. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;

/** Whether one text is an edit of the other, as against something else altogether. */
export function sharesWords(a: string, b: string): boolean {
  for (let at = 0; at + 1 < a.length; at++) {
    if (b.includes(a.slice(at, at + 2))) {
      return true;
    }
  }
  return false;
}
