import {monthNumberOf, monthsBetween, type Day, type Month} from '../calendar';
import {oneWidth} from '../copying/periodMentions';
import {movePeriodWords, widened} from '../copying/periodWords';
import {referencesOn} from '../copying/references';
import type {SlipContent} from '../slips/slip';
import {readDescription, wordingOf, type WrittenNumber} from './wording';

/** 第12回, 第3期, 12/60, 12 of 60: two periods are enough to show that one of these counts. */
const USUAL_COUNTER = /#(?:回|期|\/| of)/;
/** What follows a counter to say where it stops: /60, 回目/60回, of 60, 全60回. */
const LAST_COUNT = /^(?:回目?|期)? ?(?:\/|of) ?全?(\d+)|全(\d+)[回期]/;
/** Stands for a counter while the period words around it are moved. */
const COUNTER_MARK = '\uE000';

/** The first number in each place that could be counted on. */
export function countableNumbers(slip: SlipContent): WrittenNumber[] {
  const references = referencesOn(slip).map(oneWidth);
  return wordingOf(slip).numbers.filter(
    ({text, place}, at, all) =>
      /^\d{1,3}$/.test(text) &&
      /^第?#/.test(place) &&
      !references.some(reference => reference.endsWith(text)) &&
      all.findIndex(other => other.place === place) === at,
  );
}

/** NaN when the slip has no number there. */
export const countOn = (slip: SlipContent, place: string): number =>
  Number(wordingOf(slip).numbers.find(each => each.place === place)?.text);

interface Distance {
  months: number;
  periods: number;
}

const wrapped = (month: number): number => ((((month - 1) % 12) + 12) % 12) + 1;

/**
 * What a counter on a slip of `date` says that far on. A monthly one that is
 * bare and is the slip's month or the one before, as in 売上 12, starts again at 1.
 */
export function countAfter(
  count: number,
  place: string,
  date: Day,
  {months, periods}: Distance,
): number {
  const month = monthNumberOf(date);
  const isMonth =
    place === '#' &&
    months === periods &&
    [month, wrapped(month - 1)].includes(count);
  return isMonth ? wrapped(count + months) : count + periods;
}

/** The places whose number went up by one each period, in a run that is given newest first. */
export function learnCounters(
  run: readonly {slip: SlipContent; month: Month}[],
  interval: number,
): string[] {
  const [latest] = run;
  const isDateThroughout = (place: string) =>
    run.every(({slip}) =>
      wordingOf(slip).numbers.some(n => n.place === place && n.mayBeDate),
    );
  return countableNumbers(latest.slip)
    .filter(
      ({text, place}) =>
        (run.length > 2 || USUAL_COUNTER.test(place)) &&
        !isDateThroughout(place) &&
        run.every(({slip, month}) => {
          const months = monthsBetween(latest.month, month);
          const distance = {months, periods: months / interval};
          return (
            countOn(slip, place) ===
            countAfter(Number(text), place, latest.slip.date, distance)
          );
        }),
    )
    .map(number => number.place);
}

/** How many more periods the slip's own counter allows: 48 for 12/60. */
export function periodsLeft(
  slip: SlipContent,
  counters: readonly string[],
): number {
  if (counters.length === 0) {
    return Infinity;
  }
  const left = slip.lines.flatMap(({description}) =>
    readDescription(description, slip.date)
      .numbers.filter(({place}) => counters.includes(place))
      .map(({at, text}) => {
        const last = LAST_COUNT.exec(
          oneWidth(description).slice(at + text.length),
        );
        return last ? Number(last[1] ?? last[2]) - Number(text) : Infinity;
      }),
  );
  return Math.min(...left);
}

/** A description of a slip of `date`, with its period words moved by `months` and its counters by `periods`. */
export function moveWording(
  description: string,
  date: Day,
  counters: readonly string[],
  distance: Distance,
): string {
  const numbers = counters.length
    ? readDescription(description, date).numbers
    : [];
  const counts: string[] = [];
  let marked = description;
  for (const {at, text, place} of numbers.reverse()) {
    if (counters.includes(place)) {
      const digits = text[0] === '0' ? text.length : 0;
      const next = countAfter(Number(text), place, date, distance);
      const count = String(next).padStart(digits, '0');
      counts.push(description[at] === text[0] ? count : widened(count));
      marked =
        marked.slice(0, at) + COUNTER_MARK + marked.slice(at + text.length);
    }
  }
  return movePeriodWords(marked, date, distance.months).replaceAll(
    COUNTER_MARK,
    mark => counts.pop() ?? mark,
  );
}
