import type {Months} from '@/domain/books';
import {addMonths, dayIn, type Month} from '@/domain/calendar';
import {findDue} from '@/domain/copying/due';
import {NO_SHORTCUTS} from '@/domain/copying/shortcuts';
import {finish} from '@/domain/copying/steps';
import {sum} from '@/domain/money';
import type {Slip} from '@/domain/slips/slip';

export interface MonthScore {
  month: Month;
  offered: number;
  /** Of those offered. */
  entered: number;
  /** Slips that came exactly once in each of the three months before. */
  regular: number;
  regularOffered: number;
}

/** The yardstick, kept apart from the product's own matching. */
const identity = (slip: Slip): string =>
  slip.lines
    .map(
      line =>
        `${line.debitAccountId} ${line.creditAccountId} ${line.description.normalize('NFKC').replace(/\d/g, '')}`,
    )
    .join('\n');

function tally(slips: readonly Slip[] = []): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of slips.map(identity)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

/** Asks on the 1st of each month from the third on, knowing only the months before. */
export function replayDue(months: Months): MonthScore[] {
  const names = Object.keys(months).sort();
  return names.slice(2).map(month => {
    const known = Object.fromEntries(
      names.filter(name => name < month).map(name => [name, months[name]]),
    );
    const dues = finish(
      findDue({months: known, shortcuts: NO_SHORTCUTS}, dayIn(month, 1)),
    );
    const offered = tally(dues.map(due => due.source));
    const real = tally(months[month]);
    const before = [1, 2, 3].map(back =>
      tally(months[addMonths(month, -back)]),
    );
    const regular = [...before[0].keys()].filter(key =>
      before.every(counts => counts.get(key) === 1),
    );
    return {
      month,
      offered: dues.length,
      entered: sum(
        [...offered].map(([key, n]) => Math.min(n, real.get(key) ?? 0)),
      ),
      regular: regular.length,
      regularOffered: regular.filter(key => offered.has(key)).length,
    };
  });
}

export const totalsOf = (
  scores: readonly MonthScore[],
): Omit<MonthScore, 'month'> => ({
  offered: sum(scores.map(score => score.offered)),
  entered: sum(scores.map(score => score.entered)),
  regular: sum(scores.map(score => score.regular)),
  regularOffered: sum(scores.map(score => score.regularOffered)),
});

const share = (part: number, whole: number): string =>
  `${part} of ${whole}${whole ? ` (${((100 * part) / whole).toFixed(1)}%)` : ''}`;

export const describeReplay = (scores: readonly MonthScore[]): string =>
  [
    'Each month is asked on its 1st, knowing only earlier months. Two slips are the same',
    'when every line has the same accounts and text, digits ignored. A real slip answers',
    'one offer. "Regular" slips came exactly once in each of the three months before.',
    '',
    ...[...scores, {month: 'All', ...totalsOf(scores)}].map(
      score =>
        `${score.month.padEnd(8)} offered and entered: ${share(score.entered, score.offered).padEnd(22)} regular and offered: ${share(score.regularOffered, score.regular)}`,
    ),
  ].join('\n');
