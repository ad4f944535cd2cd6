import {
  addMonths,
  daysBetween,
  monthNumberOf,
  monthOf,
  toDay,
  weekdayOf,
  yearOf,
  type Day,
} from '../calendar';
import {problem, type Parsed} from '../problem';
import {asKeyed} from './width';

const REIWA_STARTS = '2019-05-01';
const YEAR_BEFORE_REIWA = 2018;

const FULL =
  /^(?:([1-9]\d{3})|(?:r|令和?|㋿)\/?(\d{1,2}|元))[/年](\d\d?)[/月](\d\d?)日?$/;
const EIGHT_DIGITS = /^([1-9]\d{3})()(\d\d)(\d\d)$/;
const MONTH_AND_DAY = /^(\d\d?)[/月](\d\d?)日?$/;
const FOUR_DIGITS = /^(\d\d)(\d\d)$/;
const DAY_ALONE = /^(\d\d?)日?$/;
/** Which of 9/1/5 is the year, and in which era, cannot be told. */
const YEAR_UNCLEAR = /^(?:(?:h|平成|㍻)?\d\d?[/年]\d\d?[/月]\d{1,4}日?|\d{6})$/;
/** (火), (火曜日), (火・祝), 火曜 or (Tue). A bare 月 or 日 belongs to the date. */
const WEEKDAY =
  / ?(?:\( ?([日月火水木金土]|sun|mon|tue|wed|thu|fri|sat)(?:曜日?|[・･]?祝|[a-z]*day|\.)? ?\)|([日月火水木金土])曜日?)$/;

/** Supplies what was left out: the year, or the year and the month. Null when there is no such day. */
interface Completion {
  monthAndDay(month: number, day: number): Day | null;
  dayAlone(day: number): Day | null;
}

/** The year is the one that brings the day closest; the past wins a tie. */
const nearestTo = (shown: Day): Completion => ({
  monthAndDay(month, day) {
    const distance = (other: Day) => Math.abs(daysBetween(shown, other));
    const years = month === 2 && day === 29 ? [-2, -1, 0, 1, 2] : [-1, 0, 1];
    return (
      years
        .flatMap(offset => toDay(yearOf(shown) + offset, month, day) ?? [])
        .sort((a, b) => distance(a) - distance(b))[0] ?? null
    );
  },
  dayAlone: day => toDay(yearOf(shown), monthNumberOf(shown), day),
});

/** Enough years to meet a 29 February, and enough months to meet a 31st. */
const STEPS = [0, 1, 2, 3, 4];

/** The first such day that is met in going forward or back from `start`, itself included. */
function firstFrom(start: Day, direction: 1 | -1): Completion {
  const first = (candidate: (offset: number) => Day | null) =>
    STEPS.map(step => candidate(step * direction)).find(
      day => day && (direction > 0 ? day >= start : day <= start),
    ) ?? null;
  return {
    monthAndDay: (month, day) =>
      first(offset => toDay(yearOf(start) + offset, month, day)),
    dayAlone: day =>
      first(offset => {
        const month = addMonths(monthOf(start), offset);
        return toDay(yearOf(month), monthNumberOf(month), day);
      }),
  };
}

/** Undefined when the text is no date's spelling, null when there is no such day. */
function read(text: string, complete: Completion): Day | null | undefined {
  const full = FULL.exec(text) ?? EIGHT_DIGITS.exec(text);
  if (full) {
    const [, year, reiwa, month, day] = full;
    if (!reiwa) {
      return toDay(+year, +month, +day);
    }
    const eraYear = reiwa === '元' ? 1 : +reiwa;
    const found = toDay(YEAR_BEFORE_REIWA + eraYear, +month, +day);
    return found && found >= REIWA_STARTS ? found : null;
  }
  const short = MONTH_AND_DAY.exec(text) ?? FOUR_DIGITS.exec(text);
  if (short) {
    return complete.monthAndDay(+short[1], +short[2]);
  }
  const alone = DAY_ALONE.exec(text);
  return alone ? complete.dayAlone(+alone[1]) : undefined;
}

function faultIn(text: string): string {
  if (YEAR_UNCLEAR.test(text)) {
    return 'typing.dateYear';
  }
  return text ? 'typing.dateUnreadable' : 'typing.dateMissing';
}

/** A date however it was typed. An impossible one is refused, never rolled over. */
function parse(typed: string, complete: Completion): Parsed<Day> {
  const whole = asKeyed(typed)
    .toLowerCase()
    .replace(/[㈪-㈰]/, bracketed => bracketed.normalize('NFKC'));
  const [, inBrackets, bare] = WEEKDAY.exec(whole) ?? [];
  const text = whole
    .replace(WEEKDAY, '')
    .replace(/[-.・･]/g, '/')
    .replace(/ ?([^\d ]) ?/g, '$1');
  const day = read(text, complete);
  if (!day) {
    return {
      problem: problem(day === null ? 'typing.dateImpossible' : faultIn(text)),
    };
  }
  // The weekday tells when the nearest such day is not the one that was meant.
  const weekday = inBrackets ?? bare;
  const names = [weekdayOf(day, 'ja'), weekdayOf(day, 'en').toLowerCase()];
  return weekday && !names.includes(weekday)
    ? {problem: problem('typing.dateWeekday', {day: typedDay(day)})}
    : {value: day};
}

/** A slip's date. What is left out comes from `shown`, the date that the slip had before typing began. */
export const parseDate = (typed: string, shown: Day): Parsed<Day> =>
  parse(typed, nearestTo(shown));

/** Without a year, the latest such day up to today. */
export const parsePeriodStart = (typed: string, today: Day): Parsed<Day> =>
  parse(typed, firstFrom(today, -1));

/** Without a year, the first such day from the period's start. */
export const parsePeriodEnd = (typed: string, start: Day): Parsed<Day> =>
  parse(typed, firstFrom(start, 1));

/** A day as it is shown for editing. */
export const typedDay = (day: Day): string => day.replace(/-/g, '/');
