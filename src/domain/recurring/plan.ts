import {addMonths, monthOf, type Day, type Month} from '../calendar';
import type {Chart} from '../chart/account';
import {newId} from '../id';
import {Refusal, problem, refuse, type Parsed} from '../problem';
import type {Draft} from '../slips/draft';
import {descriptionProblem} from '../slips/rules';
import {slipContentSchema, type Slip, type SlipContent} from '../slips/slip';
import {tidy} from '../text';
import {parseAmount} from '../typing/amount';
import {narrow} from '../typing/width';
import type {Example, Period, Series} from './period';
import type {Interval, Recurring, Timing} from './recurring';
import {dueOf, proposalOf} from './schedule';
import {usualDayOf} from './timing';
import {plainNumbers} from './wording';

/** What the user can set of a recurring slip. */
export interface Plan {
  interval: Interval;
  /** The period after the latest that was entered. */
  nextMonth: Month;
  timing: Timing;
  amountVaries: boolean;
  counters: string[];
  /** By line: what the user typed over the next period's proposal. */
  descriptions: Record<number, string>;
  amounts: Record<number, string>;
}

export function parseDayOfMonth(typed: string): Parsed<number> {
  const text = narrow(typed).trim().replace(/日$/, '');
  const day = /^月?末$/.test(text) ? 31 : Number(/^\d\d?$/.exec(text));
  return day >= 1 && day <= 31
    ? {value: day}
    : {problem: problem('recurring.day')};
}

/** "Repeat this": monthly on the slip's day, until a plan says otherwise. */
export function seriesFrom(slip: Slip): Series {
  const month = monthOf(slip.date);
  const timing: Timing = {day: usualDayOf(slip.date), onHoliday: 'stays'};
  const recurring: Recurring = {
    id: newId(),
    source: slipContentSchema.parse(slip),
    sourceMonth: month,
    interval: 1,
    firstMonth: month,
    endedFrom: null,
    offeredMonth: null,
    timing,
    amountVaries: null,
    fixedNumbers: plainNumbers(slip),
    counters: [],
    confirmed: true,
    timingChosen: false,
    decisions: {},
  };
  const example = {slip, month};
  const entered: Period = {recurring, month, state: 'entered', example, slip};
  return {recurring, periods: [entered], timing, amountVaries: false};
}

const lastEnteredOf = ({periods}: Series): Period | undefined =>
  periods.filter(period => period.slip).at(-1);

/** The slip from which the next period is proposed. */
export function exampleOf(series: Series): Example {
  const {source, sourceMonth} = series.recurring;
  const last = lastEnteredOf(series);
  return last?.slip && last.month >= sourceMonth
    ? {slip: last.slip, month: last.month}
    : {slip: source, month: sourceMonth};
}

/** The first period at that interval that follows the latest one entered, and is not in the past. */
export function nextMonthAt(
  series: Series,
  interval: Interval,
  today: Day,
): Month {
  const last = lastEnteredOf(series);
  let month = last
    ? addMonths(last.month, interval)
    : series.recurring.firstMonth;
  while (month < monthOf(today)) {
    month = addMonths(month, interval);
  }
  return month;
}

export function planOf(series: Series, today: Day): Plan {
  const {recurring, periods, timing, amountVaries} = series;
  const last = lastEnteredOf(series)?.month ?? '';
  const open = periods.find(
    ({month, state}) => month > last && state === 'due',
  );
  return {
    interval: recurring.interval,
    nextMonth: open?.month ?? nextMonthAt(series, recurring.interval, today),
    timing,
    amountVaries,
    counters: recurring.counters,
    descriptions: {},
    amounts: {},
  };
}

/** The slip that the plan proposes for its next period, before anything typed over it. */
export function nextProposal(chart: Chart, series: Series, plan: Plan): Draft {
  const {interval, counters, timing, nextMonth: month} = plan;
  const recurring = {...series.recurring, interval, counters};
  const period: Period = {
    recurring,
    month,
    state: 'due',
    example: exampleOf(series),
  };
  return proposalOf(chart, dueOf({...series, timing}, period));
}

/** The periods begin afresh when their rhythm changes, or when an ended one is taken up again. */
function firstMonthFor(series: Series, plan: Plan, today: Day): Month {
  const {interval, nextMonth} = plan;
  const before = planOf(series, today);
  const next = series.periods.find(({month}) => month === nextMonth);
  if (
    interval === before.interval &&
    nextMonth === before.nextMonth &&
    next &&
    next.state !== 'ended'
  ) {
    return series.recurring.firstMonth;
  }
  const last = lastEnteredOf(series)?.month;
  return last === addMonths(nextMonth, -interval) ? last : nextMonth;
}

/** The periods that are due now and that this plan would take off the list. */
export const periodsDroppedBy = (
  series: Series,
  plan: Plan,
  today: Day,
): Period[] =>
  series.periods.filter(
    ({month, state}) =>
      state === 'due' &&
      month <= monthOf(today) &&
      month < firstMonthFor(series, plan, today),
  );

function typedSource(chart: Chart, series: Series, plan: Plan): SlipContent {
  const {slip} = exampleOf(series);
  const proposal = nextProposal(chart, series, plan);
  const lines = slip.lines.map((line, at) => {
    const description = plan.descriptions[at] ?? proposal.lines[at].description;
    const amount = parseAmount(plan.amounts[at] ?? proposal.lines[at].amount);
    refuse(descriptionProblem(description));
    if (amount.problem) {
      throw new Refusal(amount.problem.code, amount.problem.values);
    }
    const {guided} = proposal.lines[at];
    return {
      ...line,
      description: tidy(description),
      amount: amount.value,
      guided,
    };
  });
  return slipContentSchema.parse({...slip, date: proposal.date, lines});
}

/** The recurring slip as the plan has it. Its entered periods keep their slips, whatever its wording becomes. */
export function withPlan(
  chart: Chart,
  series: Series,
  plan: Plan,
  today: Day,
): Recurring {
  const {recurring, periods} = series;
  const {interval, timing, counters, amountVaries} = plan;
  const isTyped =
    Object.keys({...plan.descriptions, ...plan.amounts}).length > 0;
  const example = isTyped
    ? {slip: typedSource(chart, series, plan), month: plan.nextMonth}
    : exampleOf(series);
  const reworded =
    Object.keys(plan.descriptions).length > 0 ||
    `${counters}` !== `${recurring.counters}`;
  const decisions = {...recurring.decisions};
  for (const {month, slip} of periods) {
    if (slip) {
      decisions[month] = {...decisions[month], slipId: slip.id};
    }
  }
  return {
    ...recurring,
    source: slipContentSchema.parse(example.slip),
    sourceMonth: example.month,
    interval,
    firstMonth: firstMonthFor(series, plan, today),
    endedFrom: null,
    timing,
    timingChosen:
      recurring.timingChosen ||
      timing.day !== series.timing.day ||
      timing.onHoliday !== series.timing.onHoliday,
    amountVaries:
      amountVaries === series.amountVaries
        ? recurring.amountVaries
        : amountVaries,
    fixedNumbers: reworded
      ? plainNumbers(example.slip, counters)
      : recurring.fixedNumbers,
    counters,
    confirmed: true,
    decisions,
  };
}

/** Whether anything more will come of it. */
export function standingOf(
  series: Series,
  today: Day,
): 'active' | 'paused' | 'ended' {
  const open = series.periods.find(
    ({month, state}) =>
      month >= monthOf(today) && state !== 'entered' && state !== 'skipped',
  );
  return open?.state === 'paused' || open?.state === 'ended'
    ? open.state
    : 'active';
}

/** The recurring slip that a slip belongs to, even from before its first period. */
export const seriesOfSlip = (
  all: readonly Series[],
  id: string,
): Series | undefined =>
  all.find(
    ({recurring, periods}) =>
      periods.some(period => period.slip?.id === id) ||
      Object.values(recurring.decisions).some(({slipId}) => slipId === id),
  );
