export type Language = 'ja' | 'en';

export const DESCRIPTION_LIMIT = 60;
export const NAME_LIMIT = 60;

// NFC would swap the compatibility ideographs, which people's names are
// written with, for look-alikes. Each is one code point either way.
const COMPOSABLE = /[^\uF900-\uFAFF]+/g;
const LINE_BREAKS_AND_CONTROLS = /[\p{Cc}\u2028\u2029]+/gu;
const JOINS_PREVIOUS = /[\p{M}\u200D\uFF9E\uFF9F\u{1F3FB}-\u{1F3FF}]/u;

/** One line of text as it is stored: composed and trimmed, otherwise as typed. */
export const tidy = (text: string): string =>
  text
    .replace(LINE_BREAKS_AND_CONTROLS, ' ')
    .replace(COMPOSABLE, run => run.normalize('NFC'))
    .trim();

/** The length that limits are held against: code points of the stored form. */
export const lengthOf = (text: string): number => Array.from(tidy(text)).length;

/** Cuts between characters: a mark or variant selector stays with its base. */
export function cut(text: string, limit: number): {kept: string; lost: string} {
  const points = Array.from(tidy(text));
  let end = Math.min(limit, points.length);
  while (
    end > 0 &&
    end < points.length &&
    (JOINS_PREVIOUS.test(points[end]) || points[end - 1] === '\u200D')
  ) {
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
