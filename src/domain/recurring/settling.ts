import {addMonths, monthOf, type Month} from '../calendar';
import {repeatKey} from '../copying/repeatKey';
import {addTo, type Steps} from '../copying/steps';
import {payeesOf, withoutRefund} from '../readyMade/payees';
import {totalOf, type Slip} from '../slips/slip';
import {agrees, isNearItsDay, mayBeItsSlip, unlikeness} from './agreement';
import {periodsLeft} from './counters';
import {
  accountsOf,
  groupedByAccounts,
  wordsOf,
  type PastSlips,
} from './pastSlips';
import {distanceOf, hasPeriodIn, type Example, type Period} from './period';
import type {Recurring} from './recurring';

/** One that the app learned by itself pauses when this many periods in a row were missed. */
const MISSED_BEFORE_PAUSE = 2;

const isRejected = ({recurring, month}: Period, slip: Slip): boolean =>
  !!recurring.decisions[month]?.notSlipIds?.includes(slip.id);

/** Judged by the last three slips, unless the user has said. */
export function amountVariesIn(
  recurring: Recurring,
  periods: readonly Period[],
): boolean {
  const totals = periods
    .flatMap(({slip}) => slip ?? [])
    .slice(-3)
    .map(totalOf);
  return recurring.amountVaries ?? new Set(totals).size > 1;
}

/** One recurring slip, as far as the months have been gone through. */
interface Progress {
  recurring: Recurring;
  periods: Period[];
  example: Example;
  missed: number;
  /** Set up, changed or entered from its card by the user. */
  inUse: boolean;
  hasTwin: boolean;
}

function startOf(recurring: readonly Recurring[]): Progress[] {
  const twins = new Map<string, Recurring[]>();
  for (const each of recurring) {
    addTo(twins, `${repeatKey(each.source)} ${each.fixedNumbers}`, each);
  }
  return [...twins.values()].flatMap(alike =>
    alike.map(each => ({
      recurring: each,
      periods: [],
      example: {slip: each.source, month: each.sourceMonth},
      missed: 0,
      inUse: each.confirmed,
      hasTwin: alike.length > 1,
    })),
  );
}

function stateWithoutSlip(progress: Progress, month: Month): Period['state'] {
  const {recurring, example, missed, inUse} = progress;
  const {endedFrom, counters, decisions} = recurring;
  if (
    (endedFrom && month >= endedFrom) ||
    distanceOf({recurring, month, example}).periods >
      periodsLeft(example.slip, counters)
  ) {
    return 'ended';
  }
  if (decisions[month]?.skipped) {
    return 'skipped';
  }
  const paused = !inUse && missed >= MISSED_BEFORE_PAUSE;
  return paused && month !== recurring.offeredMonth ? 'paused' : 'due';
}

/** Gives each period at most one slip, and each slip at most one period. */
export class Settlement {
  /** The ids of the slips that belong to a recurring slip. */
  readonly taken = new Set<string>();
  private readonly fromCards = new Map<string, Slip[]>();

  constructor(private readonly past: PastSlips) {
    for (const slip of past.madeFromCards()) {
      const {recurringId, month} = slip.settles ?? {};
      addTo(this.fromCards, `${recurringId} ${month}`, slip);
    }
  }

  /** The periods of each, oldest first, up to `through` and at least one beyond today's month. */
  *settle(
    recurring: readonly Recurring[],
    through: Month,
  ): Steps<Map<Recurring, Period[]>> {
    const all = startOf(recurring);
    const current = monthOf(this.past.today);
    const reaches = (
      {recurring: {interval, firstMonth}}: Progress,
      month: Month,
    ) =>
      month <= through ||
      month <= firstMonth ||
      month <= addMonths(current, interval);
    this.takeChosen(recurring);
    yield;
    for (
      let month = this.past.firstMonth;
      all.some(each => reaches(each, month));
      month = addMonths(month, 1)
    ) {
      yield* this.settleMonth(
        all.filter(
          each => hasPeriodIn(each.recurring, month) && reaches(each, month),
        ),
        month,
      );
    }
    return new Map(all.map(each => [each.recurring, each.periods]));
  }

  /** What the user has assigned is never matched by wording to anything else. */
  private takeChosen(all: readonly Recurring[]): void {
    for (const {decisions} of all) {
      for (const {slipId} of Object.values(decisions)) {
        if (slipId) {
          this.taken.add(slipId);
        }
      }
    }
    const byId = new Map(all.map(each => [each.id, each]));
    for (const {id, settles} of [...this.fromCards.values()].flat()) {
      const recurring = settles && byId.get(settles.recurringId);
      if (
        recurring &&
        hasPeriodIn(recurring, settles.month) &&
        !recurring.decisions[settles.month]?.notSlipIds?.includes(id)
      ) {
        this.taken.add(id);
      }
    }
  }

  private chosenSlip(period: Period): Slip | undefined {
    const {recurring, month} = period;
    const id = recurring.decisions[month]?.slipId;
    return (
      (id ? this.past.find(id, month) : undefined) ??
      this.fromCards
        .get(`${recurring.id} ${month}`)
        ?.find(slip => !isRejected(period, slip))
    );
  }

  private readonly isFreeFor = (period: Period) => (slip: Slip) =>
    !this.taken.has(slip.id) && !isRejected(period, slip);

  /** With its words or, for pay, with its employee's name. */
  private withItsWords(period: Period, months: readonly Month[]): Slip[] {
    const {example, recurring} = period;
    const worded = [
      ...new Set([wordsOf(example.slip), wordsOf(recurring.source)]),
    ].flatMap(words => this.past.withWords(words, months));
    const paid = payeesOf(example.slip).length
      ? this.past.payingAnyoneOf(example.slip, months)
      : [];
    return [...new Set([...worded, ...paid])].filter(this.isFreeFor(period));
  }

  private *settleMonth(all: readonly Progress[], month: Month): Steps {
    const around = [-1, 0, 1, 2].map(by => addMonths(month, by));
    const pairs: {period: Period; slip: Slip; unlikeness: number}[] = [];
    for (const progress of all) {
      const {recurring, example, periods, hasTwin} = progress;
      const state = stateWithoutSlip(progress, month);
      const period: Period = {recurring, month, example, state};
      period.slip = this.chosenSlip(period);
      for (const slip of period.slip ? [] : this.withItsWords(period, around)) {
        const circumstances = {
          hasTwin,
          afterOpenPeriod: periods.at(-1)?.state === 'due',
          amountVaries: amountVariesIn(recurring, periods.slice(-3)),
        };
        if (agrees(period, slip, circumstances)) {
          pairs.push({period, slip, unlikeness: unlikeness(period, slip)});
        }
        yield;
      }
      periods.push(period);
      yield;
    }
    for (const {period, slip} of pairs.sort(
      (a, b) => a.unlikeness - b.unlikeness,
    )) {
      if (!period.slip && !this.taken.has(slip.id)) {
        period.slip = slip;
        this.taken.add(slip.id);
      }
    }
    all.forEach(progress => this.closeLatest(progress));
  }

  private closeLatest(progress: Progress): void {
    const {recurring, periods} = progress;
    const period = periods[periods.length - 1];
    const {slip, month} = period;
    if (slip) {
      period.state = 'entered';
      // One that comes on no set day and at no set amount may be chance, and is allowed one miss fewer.
      const loose =
        !isNearItsDay(period, slip) &&
        amountVariesIn(recurring, periods.slice(-3));
      progress.missed = loose ? 1 : 0;
      progress.inUse ||= !!slip.settles;
      if (month >= recurring.sourceMonth) {
        progress.example = {slip: withoutRefund(slip), month};
      }
    } else if (
      period.state === 'due' &&
      this.past.isWrittenUp(month, recurring.timing.day)
    ) {
      progress.missed++;
    }
  }

  /** For periods that are due. Run it last: a slip that settles any period is in doubt for none. */
  *findDoubts(periods: readonly Period[]): Steps {
    const asked = new Set<Slip>();
    for (const period of periods.filter(({state}) => state === 'due')) {
      const months = [-1, 0, 1].map(by => addMonths(period.month, by));
      const near = this.withItsWords(period, months);
      for (const month of months) {
        const groups = yield* groupedByAccounts(this.past.in(month));
        near.push(...(groups.get(accountsOf(period.example.slip)) ?? []));
      }
      let least = Infinity;
      for (const slip of near.filter(this.isFreeFor(period))) {
        if (
          !asked.has(slip) &&
          this.past.stands(slip) &&
          mayBeItsSlip(period, slip) &&
          unlikeness(period, slip) < least
        ) {
          [period.doubt, least] = [slip, unlikeness(period, slip)];
        }
        yield;
      }
      if (period.doubt) {
        asked.add(period.doubt);
      }
    }
  }
}
