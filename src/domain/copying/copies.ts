import type {Books, Change} from '../books';
import {
  dayIn,
  dayNumberOf,
  monthsBetween,
  type Day,
  type Month,
} from '../calendar';
import type {Chart} from '../chart/account';
import {reworded} from '../guided/lineAnswers';
import {newId} from '../id';
import {Refusal, refuse} from '../problem';
import {
  NO_SIDES,
  copyOf,
  toDraftLine,
  type Draft,
  type DraftLine,
} from '../slips/draft';
import {dateProblem} from '../slips/draftCheck';
import {swapped} from '../slips/reversal';
import {descriptionProblem, fitsSide, type Sides} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  SIDES,
  compareSlips,
  type Slip,
  type SlipLine,
  type SlipType,
} from '../slips/slip';
import {movePeriodWords} from './periodWords';

/** Every draft is rewritten whenever one is kept, so their number has a bound. */
export const MOST_COPIES = 200;

/** A copy whose period words have moved on by that many months. */
export function movedCopy(
  chart: Chart,
  source: Slip,
  date: Day,
  months: number,
): Draft {
  const copy = copyOf(chart, source, date);
  return {
    ...copy,
    lines: copy.lines.map(line =>
      reworded(line, text => movePeriodWords(text, source.date, months)),
    ),
  };
}

/** In the books' order, each on its own day of that month; a 31st takes a short month's last. */
export const copiesInto = (
  chart: Chart,
  sources: readonly Slip[],
  month: Month,
  moveWords: boolean,
): Draft[] =>
  [...sources]
    .sort(compareSlips)
    .map(source =>
      movedCopy(
        chart,
        source,
        dayIn(month, dayNumberOf(source.date)),
        moveWords ? monthsBetween(source.date, month) : 0,
      ),
    );

export function keepCopies(
  books: Books,
  copies: readonly Draft[],
  today: Day,
): Change {
  if (copies.length > MOST_COPIES) {
    throw new Refusal('copy.tooMany', {limit: MOST_COPIES});
  }
  copies.forEach(copy => refuse(dateProblem(books, copy, today)));
  return {drafts: [...books.drafts, ...copies]};
}

export const lineFits = (chart: Chart, type: SlipType, line: Sides): boolean =>
  SIDES.every(side => fitsSide(chart, type, side, line[ACCOUNT_FIELD[side]]));

export const copyLine = (line: SlipLine): DraftLine => ({
  ...toDraftLine(line),
  id: newId(),
});

/** A transfer that undoes the slip. `mark` opens each description that has room for it. */
export function reversalOf(
  chart: Chart,
  slip: Slip,
  date: Day,
  mark: string,
): Draft {
  const copy = copyOf(chart, slip, date);
  return {
    ...copy,
    type: 'transfer',
    preset: NO_SIDES,
    lines: copy.lines.map(line => {
      const marked = `${mark} ${line.description}`.trim();
      return {
        ...line,
        ...swapped(line),
        description: descriptionProblem(marked) ? line.description : marked,
        guided: undefined,
      };
    }),
  };
}
