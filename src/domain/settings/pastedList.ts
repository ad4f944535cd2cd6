import {Refusal} from '../problem';
import {hiragana} from '../search/kana';
import {fold} from '../search/match';
import type {TypedName} from '../search/searchAids';
import {descriptionProblem} from '../slips/rules';
import {cut, tidy} from '../text';
import {INVISIBLE} from '../typing/width';

/** Well above the most phrases at their full length. */
const LONGEST_PASTE = 4_000_000;
const EXCERPT = 20;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** A spreadsheet puts quotes round a cell that holds a line break or a quote. */
const QUOTED_CELL = /^"((?:[^"]|""){1,400})"(?=\t|$)/gm;
const READING = /^[ぁ-ゖー・ ]+$/;
const SHORT_CODE = /^[a-z\d-]{1,10}$/;

/** The lines that the cell took up stay, empty, so that later line numbers hold. */
function unquoted(cell: string, inner: string): string {
  const lines = inner.split(LINE_BREAK);
  return lines.length > 1 || inner.includes('""')
    ? lines.join(' ').replace(/""/g, '"') + '\n'.repeat(lines.length - 1)
    : cell;
}

/** A text may be followed by a column of kana, and then by a short code. Undefined for any other columns. */
function entryOf([text, ...more]: readonly string[]): TypedName | undefined {
  if (more.length === 0) {
    return {text};
  }
  const [reading, shortCode] = [hiragana(fold(more[0])), more[1]];
  const fits =
    more.length <= 2 &&
    READING.test(reading) &&
    (!shortCode || SHORT_CODE.test(fold(shortCode)));
  return fits ? {text, reading, shortCode} : undefined;
}

/** The phrases or names of a pasted list, one a line. A line that cannot be one refuses the list. */
export function readPastedList(pasted: string): TypedName[] {
  if (pasted.length > LONGEST_PASTE) {
    throw new Refusal('settings.listTooLong');
  }
  const entries = pasted
    .replace(INVISIBLE, '')
    .replace(/\u00A0/g, ' ')
    .replace(QUOTED_CELL, unquoted)
    .split(LINE_BREAK)
    .flatMap((row, index) => {
      const cells = row.split('\t').map(tidy).filter(Boolean);
      if (cells.length === 0) {
        return [];
      }
      const where = () => ({line: index + 1, text: cut(row, EXCERPT).kept});
      const entry = entryOf(cells);
      if (!entry) {
        throw new Refusal('settings.lineHasColumns', where());
      }
      if (row.includes('\uFFFD')) {
        throw new Refusal('settings.lineGarbled', where());
      }
      const tooLong = descriptionProblem(entry.text);
      if (tooLong) {
        throw new Refusal('settings.lineTooLong', {
          ...tooLong.values,
          ...where(),
        });
      }
      return [entry];
    });
  if (entries.length === 0) {
    throw new Refusal('settings.listEmpty');
  }
  return entries;
}
