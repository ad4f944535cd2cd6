import type {Day} from '../calendar';
import type {Chart} from '../chart/account';
import {copiedAnswers, reworded, withoutAnswers} from '../guided/lineAnswers';
import {newId} from '../id';
import {
  NO_SIDES,
  copyOf,
  toDraftLine,
  type Draft,
  type DraftLine,
} from '../slips/draft';
import {swapped} from '../slips/reversal';
import {descriptionProblem, fitsSide, type Sides} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  SIDES,
  type SlipContent,
  type SlipLine,
  type SlipType,
} from '../slips/slip';
import {movePeriodWords} from './periodWords';

/** A copy with each description changed, and its Guided answers with it. */
export function rewordedCopy(
  chart: Chart,
  source: SlipContent,
  date: Day,
  change: (description: string) => string,
): Draft {
  const copy = copyOf(chart, source, date);
  return {...copy, lines: copy.lines.map(line => reworded(line, change))};
}

/** A copy whose period words have moved on by that many months. */
export const movedCopy = (
  chart: Chart,
  source: SlipContent,
  date: Day,
  months: number,
): Draft =>
  rewordedCopy(chart, source, date, text =>
    movePeriodWords(text, source.date, months),
  );

export const lineFits = (chart: Chart, type: SlipType, line: Sides): boolean =>
  SIDES.every(side => fitsSide(chart, type, side, line[ACCOUNT_FIELD[side]]));

export const copyLine = (line: SlipLine): DraftLine =>
  copiedAnswers({...toDraftLine(line), id: newId()});

/** A transfer that undoes the slip. `mark` opens each description that has room for it. */
export function reversalOf(
  chart: Chart,
  slip: SlipContent,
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
      return withoutAnswers({
        ...line,
        ...swapped(line),
        description: descriptionProblem(marked) ? line.description : marked,
        filledBy: {},
      });
    }),
  };
}
