import type {Months} from '@/domain/books';
import {
  addMonths,
  dayIn,
  daysIn,
  monthOf,
  type Day,
  type Month,
} from '@/domain/calendar';
import type {Chart} from '@/domain/chart/account';
import {NO_SHORTCUTS} from '@/domain/copying/shortcuts';
import {finish} from '@/domain/copying/steps';
import {sum} from '@/domain/money';
import {keepSchedule} from '@/domain/recurring/editing';
import type {Due, Series} from '@/domain/recurring/period';
import type {Recurring} from '@/domain/recurring/recurring';
import {duesOf, findSchedule} from '@/domain/recurring/schedule';
import {totalOf, type SlipContent, type SlipLine} from '@/domain/slips/slip';

export interface MonthScore {
  month: Month;
  offered: number;
  /** Of those offered. */
  entered: number;
  /** Slips that came exactly once in each of the three months before. */
  regular: number;
  regularOffered: number;
  /** Offers that left the list, in this month or later, without being entered. */
  dropped: number;
}

const textOf = (line: SlipLine): string =>
  line.description.normalize('NFKC').replace(/\d/g, '');
const accountsOf = (line: SlipLine): string =>
  `${line.debitAccountId} ${line.creditAccountId}`;

/** The yardstick, kept apart from the product's own matching. */
const identity = (slip: SlipContent): string =>
  slip.lines.map(line => `${accountsOf(line)} ${textOf(line)}`).join('\n');

function tally(slips: readonly SlipContent[] = []): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of slips.map(identity)) {
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return counts;
}

const lineSet = (slip: SlipContent, ofLine: (line: SlipLine) => string) =>
  [...new Set(slip.lines.map(ofLine))].sort().join('\n');

/** In any order of lines; and from any account, if the amount is the same too. */
const isSameBill = (a: SlipContent, b: SlipContent): boolean =>
  lineSet(a, textOf) === lineSet(b, textOf) &&
  (lineSet(a, accountsOf) === lineSet(b, accountsOf) ||
    totalOf(a) === totalOf(b));

/** Whether an offer is still on the list, or has been answered by a slip that is its own. */
function isAccountedFor(offer: Due, all: readonly Series[]): boolean {
  const now = all
    .find(({recurring}) => recurring.id === offer.recurring.id)
    ?.periods.find(({month}) => month === offer.month);
  const {slip} = now ?? {};
  return slip
    ? [offer.example.slip, offer.recurring.source].some(usual =>
        isSameBill(usual, slip),
      )
    : now?.state === 'due';
}

function monthsBefore(months: Months, day: Day): Months {
  const current = monthOf(day);
  const known = Object.entries(months).filter(([month]) => month < current);
  const begun = months[current]?.filter(slip => slip.date < day) ?? [];
  return {...Object.fromEntries(known), [current]: begun};
}

/**
 * Opens the due list from the third month on, on the 1st and then every
 * `daysApart` days, knowing only earlier slips. No card is used or answered.
 */
export function replayDue(
  chart: Chart,
  months: Months,
  daysApart = 31,
): MonthScore[] {
  let kept = {recurring: [] as Recurring[], shortcuts: NO_SHORTCUTS};
  const watched = new Map<Due, MonthScore>();
  function look(day: Day): Series[] {
    const books = {
      ...chart,
      ...kept,
      summaries: {},
      months: monthsBefore(months, day),
    };
    const schedule = finish(findSchedule(books, day));
    kept = keepSchedule(kept, schedule, day);
    for (const [offer, score] of watched) {
      if (!isAccountedFor(offer, schedule.series)) {
        score.dropped++;
        watched.delete(offer);
      }
    }
    return schedule.series;
  }

  const names = Object.keys(months).sort();
  const scores = names.slice(2).map(month => {
    const first = dayIn(month, 1);
    const dues = duesOf(look(first), first).filter(
      due => due.state === 'due' && due.month === month,
    );
    const offered = tally(dues.map(due => due.example.slip));
    const real = tally(months[month]);
    const before = [1, 2, 3].map(back =>
      tally(months[addMonths(month, -back)]),
    );
    const regular = [...before[0].keys()].filter(key =>
      before.every(counts => counts.get(key) === 1),
    );
    const score = {
      month,
      offered: dues.length,
      entered: sum(
        [...offered].map(([key, n]) => Math.min(n, real.get(key) ?? 0)),
      ),
      regular: regular.length,
      regularOffered: regular.filter(key => offered.has(key)).length,
      dropped: 0,
    };
    dues.forEach(due => watched.set(due, score));
    for (let day = 1 + daysApart; day <= daysIn(month); day += daysApart) {
      look(dayIn(month, day));
    }
    return score;
  });
  look(dayIn(addMonths(names[names.length - 1], 1), 1));
  return scores;
}

export const totalsOf = (
  scores: readonly MonthScore[],
): Omit<MonthScore, 'month'> => ({
  offered: sum(scores.map(score => score.offered)),
  entered: sum(scores.map(score => score.entered)),
  regular: sum(scores.map(score => score.regular)),
  regularOffered: sum(scores.map(score => score.regularOffered)),
  dropped: sum(scores.map(score => score.dropped)),
});

const share = (part: number, whole: number): string =>
  `${part} of ${whole}${whole ? ` (${((100 * part) / whole).toFixed(1)}%)` : ''}`;

export const describeReplay = (scores: readonly MonthScore[]): string =>
  [
    'Each month is asked on its 1st, knowing only earlier months. Two slips are the same',
    'when every line has the same accounts and text, digits ignored. A real slip answers',
    'one offer. "Regular" slips came exactly once in each of the three months before.',
    'The list is then opened every day to the end of the books. An offer has left it',
    'unentered if it is no longer due, and the slip that settled it, if any, is another bill.',
    '',
    ...[...scores, {month: 'All', ...totalsOf(scores)}].map(
      score =>
        `${score.month.padEnd(8)} offered and entered: ${share(score.entered, score.offered).padEnd(22)} regular and offered: ${share(score.regularOffered, score.regular).padEnd(22)} left the list unentered: ${score.dropped}`,
    ),
  ].join('\n');
