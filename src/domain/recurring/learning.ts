import type {Months} from '../books';
import {addMonths, monthOf, monthsBetween, type Month} from '../calendar';
import {findAccount, type Chart} from '../chart/account';
import type {Skip} from '../copying/shortcuts';
import {addTo, type Steps} from '../copying/steps';
import {newId} from '../id';
import {slipContentSchema, type Slip, type SlipContent} from '../slips/slip';
import {learnCounters} from './counters';
import {skipsOf, withSkips} from './earlierSkips';
import {accountsOf, wordsOf, type PastSlips} from './pastSlips';
import type {Recurring} from './recurring';
import {byDayThenAmount, findRuns, type Run} from './runs';
import {learnTiming} from './timing';
import {plainNumbers, sharedNumbers} from './wording';

export const isThroughBank = (chart: Chart, slip: SlipContent): boolean =>
  slip.lines.some(line =>
    [line.debitAccountId, line.creditAccountId].some(
      id => findAccount(chart, id)?.role === 'bank',
    ),
  );

/** What the old software's last months lack may well have been entered there, so it is not late here. */
function earliestDueAfterOldBooks(past: PastSlips): Month {
  const current = monthOf(past.today);
  const last = addMonths(current, -1);
  return past.in(last).some(slip => !slip.old) ? last : current;
}

function recurringOf(chart: Chart, past: PastSlips, run: Run): Recurring {
  const {interval, occurrences} = run;
  const [latest] = occurrences;
  const lastThree = occurrences.slice(0, 3);
  const unbroken = lastThree.filter(
    ({month}, at) => monthsBetween(month, latest.month) === at * interval,
  );
  let firstMonth = unbroken[unbroken.length - 1].month;
  const earliest = latest.slip.old ? earliestDueAfterOldBooks(past) : '';
  if (addMonths(latest.month, interval) < earliest) {
    const periods = Math.ceil(monthsBetween(latest.month, earliest) / interval);
    firstMonth = addMonths(latest.month, periods * interval);
  }
  const counters = learnCounters(lastThree, interval);
  return {
    id: newId(),
    source: slipContentSchema.parse(latest.slip),
    sourceMonth: latest.month,
    interval,
    firstMonth,
    endedFrom: null,
    offeredMonth: null,
    timing: learnTiming(
      occurrences.map(({month, slip}) => ({month, date: slip.date})),
      isThroughBank(chart, latest.slip),
    ),
    amountVaries: null,
    fixedNumbers: lastThree
      .map(({slip}) => plainNumbers(slip, counters))
      .reduce(sharedNumbers),
    counters,
    confirmed: false,
    timingChosen: false,
    decisions: Object.fromEntries(
      lastThree.map(({month, slip}) => [month, {slipId: slip.id}]),
    ),
  };
}

/** The slips before a known recurring slip's first period are its past, and no run of their own. */
function isPastOf({occurrences: [latest]}: Run, known: Recurring): boolean {
  const {source, fixedNumbers, firstMonth} = known;
  return (
    latest.month < firstMonth &&
    wordsOf(source) === wordsOf(latest.slip) &&
    accountsOf(source) === accountsOf(latest.slip) &&
    sharedNumbers(fixedNumbers, plainNumbers(latest.slip)).length ===
      fixedNumbers.length
  );
}

/** The wordings that were written in more than one month. */
function* repeatedWordings(past: PastSlips): Steps<Set<string>> {
  const [seen, repeated] = [new Set<string>(), new Set<string>()];
  for (const month of past.months) {
    for (const words of past.wordingsIn(month)) {
      (seen.has(words) ? repeated : seen).add(words);
    }
    yield;
  }
  return repeated;
}

/** The wordings of the slips that have come or changed since. */
function* newWordings(past: PastSlips, before: Months): Steps<Set<string>> {
  const found = new Set<string>();
  for (const month of past.months) {
    if (past.in(month) !== before[month]) {
      const old = new Set(before[month]);
      for (const slip of past.in(month)) {
        if (!old.has(slip)) {
          found.add(wordsOf(slip));
        }
      }
      yield;
    }
  }
  return found;
}

interface Known {
  /** All that these could teach is among `recurring` already. */
  learnedFrom?: Months;
  chart: Chart;
  recurring: readonly Recurring[];
  /** The ids of the slips that belong to those. */
  taken: ReadonlySet<string>;
  skips: readonly Skip[];
}

/** The recurring slips that are not known yet, and those of 0.1.0's skips that they took over. */
export function* learnRecurring(
  past: PastSlips,
  {chart, recurring, taken, skips, learnedFrom}: Known,
): Steps<{learned: Recurring[]; usedSkips: Skip[]}> {
  const learned: Recurring[] = [];
  const usedSkips: Skip[] = [];
  const wordings = learnedFrom
    ? yield* newWordings(past, learnedFrom)
    : yield* repeatedWordings(past);
  for (const words of wordings) {
    const byAccounts = new Map<string, Slip[]>();
    for (const slip of past.withWords(words, past.months)) {
      if (!taken.has(slip.id)) {
        addTo(byAccounts, accountsOf(slip), slip);
      }
    }
    yield;
    for (const slips of byAccounts.values()) {
      const skipped = skipsOf(skips, slips[0], 0).map(skip => skip.month);
      const runs = findRuns(slips, {
        current: monthOf(past.today),
        isJudged: (month, day) =>
          past.isWrittenUp(month, day) && !skipped.includes(month),
      })
        .filter(run => !recurring.some(known => isPastOf(run, known)))
        .sort((a, b) =>
          byDayThenAmount(a.occurrences[0].slip, b.occurrences[0].slip),
        );
      for (const [place, run] of runs.entries()) {
        const own = skipsOf(skips, run.occurrences[0].slip, place);
        usedSkips.push(...own);
        learned.push(withSkips(recurringOf(chart, past, run), own));
        yield;
      }
      yield;
    }
  }
  return {learned, usedSkips};
}
