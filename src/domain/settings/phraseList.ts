import {byId, upsert} from '../memo';
import {MAX_PHRASES, phraseText, type Phrase} from '../phrases';
import {Refusal} from '../problem';
import {descriptionProblem} from '../slips/rules';
import {cut, tidy} from '../text';
import {INVISIBLE} from '../typing/width';

/** Well above the most phrases at their full length. */
const LONGEST_PASTE = 4_000_000;
const EXCERPT = 20;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
/** A spreadsheet puts quotes round a cell that holds a line break or a quote. */
const QUOTED_CELL = /^"((?:[^"]|""){1,400})"(?=\t*$)/gm;

/** The lines that the cell took up stay, empty, so that later line numbers hold. */
function unquoted(cell: string, inner: string): string {
  const lines = inner.split(LINE_BREAK);
  return lines.length > 1 || inner.includes('""')
    ? lines.join(' ').replace(/""/g, '"') + '\n'.repeat(lines.length - 1)
    : cell;
}

/** The phrases of a pasted list, one a line. A line that cannot be one refuses the list. */
export function readPhraseList(pasted: string): string[] {
  if (pasted.length > LONGEST_PASTE) {
    throw new Refusal('chart.tooManyPhrases', {limit: MAX_PHRASES});
  }
  const phrases = pasted
    .replace(INVISIBLE, '')
    .replace(/\u00A0/g, ' ')
    .replace(QUOTED_CELL, unquoted)
    .split(LINE_BREAK)
    .flatMap((row, index) => {
      const cells = row.split('\t').map(tidy).filter(Boolean);
      const where = () => ({line: index + 1, text: cut(row, EXCERPT).kept});
      if (cells.length > 1) {
        throw new Refusal('settings.lineHasColumns', where());
      }
      if (row.includes('\uFFFD')) {
        throw new Refusal('settings.lineGarbled', where());
      }
      const tooLong = cells[0] && descriptionProblem(cells[0]);
      if (tooLong) {
        throw new Refusal('settings.lineTooLong', {
          ...tooLong.values,
          ...where(),
        });
      }
      return cells;
    });
  if (phrases.length === 0) {
    throw new Refusal('chart.phraseEmpty');
  }
  return phrases;
}

const hasTwin = (phrases: readonly Phrase[], {id, accountId, text}: Phrase) =>
  phrases.some(
    other =>
      other.text === text && other.accountId === accountId && other.id !== id,
  );

export function putPhrase(phrases: readonly Phrase[], typed: Phrase): Phrase[] {
  const phrase = {...typed, text: phraseText(typed.text)};
  if (hasTwin(phrases, phrase)) {
    throw new Refusal('chart.nameTaken', {name: phrase.text});
  }
  return upsert(phrases, phrase);
}

/** Back in its old place, unless it has been added again since. */
export const reinstatePhrase = (
  phrases: Phrase[],
  phrase: Phrase,
  at: number,
): Phrase[] =>
  byId(phrases).has(phrase.id) || hasTwin(phrases, phrase)
    ? phrases
    : [...phrases.slice(0, at), phrase, ...phrases.slice(at)];
