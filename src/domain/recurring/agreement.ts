import {addMonths, dayIn, monthOf} from '../calendar';
import {haveSamePayees, shareAPayee} from '../readyMade/payees';
import {totalOf, type Slip, type SlipContent} from '../slips/slip';
import {countAfter, countOn} from './counters';
import {accountsOf, wordsOf} from './pastSlips';
import {distanceOf, type Period} from './period';
import {DRIFT, daysApart} from './timing';
import {plainNumbers, sharedNumbers, wordingOf} from './wording';

/** A slip that is dated within this many days of a period's usual day is that period's. */
const NEAR = 7;

const usualDate = ({recurring, month}: Period, periodsLater = 0) =>
  dayIn(
    addMonths(month, periodsLater * recurring.interval),
    recurring.timing.day,
  );

export const isNearItsDay = (period: Period, slip: Slip): boolean =>
  daysApart(slip.date, usualDate(period)) <= NEAR;

const sharesAnAccount = (a: SlipContent, b: SlipContent): boolean =>
  a.lines[0].debitAccountId === b.lines[0].debitAccountId ||
  a.lines[0].creditAccountId === b.lines[0].creditAccountId;

/** It has the numbers that mark this recurring slip, and none that its example lacks room for. */
function hasItsNumbers({recurring, example}: Period, slip: Slip): boolean {
  const usual = plainNumbers(example.slip, recurring.counters);
  const numbers = plainNumbers(slip, recurring.counters);
  const fixed = sharedNumbers(recurring.fixedNumbers, usual);
  return (
    numbers.length <= usual.length &&
    sharedNumbers(fixed, numbers).length === fixed.length
  );
}

/** Whether its counter or its month's name is this period's. Undefined when it says neither. */
function namesPeriod(period: Period, slip: Slip): boolean | undefined {
  const {example, recurring} = period;
  const {months, periods} = distanceOf(period);
  const [place] = recurring.counters;
  const [count, before] = [slip, example.slip].map(each =>
    place ? countOn(each, place) : NaN,
  );
  if (!Number.isNaN(count + before)) {
    const distance = {months, periods};
    return count === countAfter(before, place, example.slip.date, distance);
  }
  const usual = wordingOf(example.slip).month;
  const named = usual && wordingOf(slip).month;
  return usual && named ? named === addMonths(usual, months) : undefined;
}

interface Circumstances {
  /** The period before this one is still due, so a slip between the two could be either's. */
  afterOpenPeriod: boolean;
  /** Another recurring slip has the same wording and accounts. */
  hasTwin: boolean;
  amountVaries: boolean;
}

function isDatedFor(period: Period, slip: Slip, afterOpenPeriod: boolean) {
  const isNear = (periodsLater: number) =>
    daysApart(slip.date, usualDate(period, periodsLater)) <= NEAR;
  return (
    isNear(0) ||
    (monthOf(slip.date) === period.month &&
      !afterOpenPeriod &&
      !isNear(-1) &&
      !isNear(1))
  );
}

/** Whether a slip with this recurring slip's words, or the same people's pay in other words, leaves no doubt that it is this period's. */
export function agrees(
  period: Period,
  slip: Slip,
  {afterOpenPeriod, hasTwin, amountVaries}: Circumstances,
): boolean {
  const usual = period.example.slip;
  const ratio = totalOf(slip) / totalOf(usual);
  const usualSize = ratio >= 0.5 && ratio <= 2;
  const hasWords = wordsOf(slip) !== '';
  const sameWords = [usual, period.recurring.source].some(
    each => wordsOf(each) === wordsOf(slip),
  );
  if (!sameWords) {
    // Its day counts first, since the other wording may name the month worked and not the month paid.
    const itsTime =
      isNearItsDay(period, slip) ||
      (namesPeriod(period, slip) ?? isDatedFor(period, slip, afterOpenPeriod));
    return haveSamePayees(usual, slip) && usualSize && itsTime && !hasTwin;
  }
  const sameAccounts = [usual, period.recurring.source].some(
    each => accountsOf(each) === accountsOf(slip),
  );
  const paidOtherwise = hasWords && ratio === 1 && sharesAnAccount(usual, slip);
  if (!(sameAccounts || paidOtherwise) || !hasItsNumbers(period, slip)) {
    return false;
  }
  if (ratio !== 1 && !amountVaries && (hasTwin || !hasWords)) {
    return false;
  }
  const likelyAmount =
    usualSize ||
    (amountVaries && daysApart(slip.date, usualDate(period)) <= DRIFT);
  return (
    namesPeriod(period, slip) ??
    (likelyAmount && isDatedFor(period, slip, afterOpenPeriod))
  );
}

/** Among slips that all agree, the least is the likeliest: its accounts count most, then its amount, then its day. */
export function unlikeness(period: Period, slip: Slip): number {
  const usual = period.example.slip;
  const ratio = totalOf(slip) / totalOf(usual);
  return (
    (accountsOf(slip) === accountsOf(usual) ? 0 : 1000) +
    (ratio === 1 ? 0 : 30 + 10 * Math.abs(Math.log(ratio))) +
    daysApart(slip.date, usualDate(period))
  );
}

/** Whether a slip that does not agree is like enough to this period's to ask about. */
export function mayBeItsSlip(period: Period, slip: Slip): boolean {
  const usual = period.example.slip;
  const [words, usualWords] = [wordsOf(slip), wordsOf(usual)];
  const sameAccounts = accountsOf(slip) === accountsOf(usual);
  const sameAmount = totalOf(slip) === totalOf(usual);
  const inItsTime =
    monthOf(slip.date) === period.month || isNearItsDay(period, slip);
  if (words === usualWords && sameAccounts) {
    return slip.date > usualDate(period, -1) || !!namesPeriod(period, slip);
  }
  if (shareAPayee(usual, slip) && inItsTime) {
    return true;
  }
  const alikeInWords =
    words !== '' &&
    usualWords !== '' &&
    (words.includes(usualWords) || usualWords.includes(words));
  const alike = sameAccounts
    ? alikeInWords || sameAmount || slip.copiedFromId === usual.id
    : alikeInWords && (sameAmount || sharesAnAccount(usual, slip));
  return alike && (namesPeriod(period, slip) ?? inItsTime);
}
