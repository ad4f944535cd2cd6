import moment from 'moment';
import * as z from 'zod';
import type {Language} from './text';

/** A calendar day, `YYYY-MM-DD`. Days and months compare as strings. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** Both ends included. */
export interface Period {
  from: Day;
  to: Day;
}

const DAY_FORMAT = 'YYYY-MM-DD';

export const daySchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

const two = (n: number): string => String(n).padStart(2, '0');
const utc = (day: Day) => moment.utc(day, DAY_FORMAT, true);

/** The day that the device's clock shows at this instant. */
export const localDay = (instant: Date): Day =>
  moment(instant).format(DAY_FORMAT);

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const yearOf = (dayOrMonth: string): number => +dayOrMonth.slice(0, 4);
export const monthNumberOf = (dayOrMonth: string): number =>
  +dayOrMonth.slice(5, 7);
export const dayNumberOf = (day: Day): number => +day.slice(8);

export const toMonth = (year: number, month: number): Month =>
  `${String(year).padStart(4, '0')}-${two(month)}`;

/** Null when the calendar has no such day. */
export function toDay(year: number, month: number, day: number): Day | null {
  const text = `${toMonth(year, month)}-${two(day)}`;
  return utc(text).isValid() ? text : null;
}

export const addDays = (day: Day, days: number): Day =>
  utc(day).add(days, 'days').format(DAY_FORMAT);

export const daysBetween = (from: Day, to: Day): number =>
  utc(to).diff(utc(from), 'days');

const monthIndex = (month: Month): number =>
  yearOf(month) * 12 + monthNumberOf(month) - 1;

export function addMonths(month: Month, months: number): Month {
  const index = monthIndex(month) + months;
  return toMonth(Math.floor(index / 12), (index % 12) + 1);
}

export const monthsBetween = (from: Month, to: Month): number =>
  monthIndex(to) - monthIndex(from);

export const daysIn = (month: Month): number =>
  new Date(Date.UTC(yearOf(month), monthNumberOf(month), 0)).getUTCDate();

/** That day of the month, or the last day of a month too short to have it. */
export const dayIn = (month: Month, day: number): Day =>
  `${month}-${two(Math.min(day, daysIn(month)))}`;

export const monthEnd = (month: Month): Day => dayIn(month, 31);

export const monthPeriod = (month: Month): Period => ({
  from: dayIn(month, 1),
  to: monthEnd(month),
});

export const within = (day: Day, {from, to}: Period): boolean =>
  day >= from && day <= to;

export const ENGLISH_MONTHS: readonly string[] = moment.months();
const WEEKDAYS = {ja: [...'日月火水木金土'], en: moment.weekdaysShort()};

export const monthName = (monthNumber: number, language: Language): string =>
  language === 'ja'
    ? `${monthNumber}月`
    : ENGLISH_MONTHS[monthNumber - 1].slice(0, 3);

/** 2027年1月, January 2027 */
export const formatMonth = (month: Month, language: Language): string =>
  language === 'ja'
    ? `${yearOf(month)}年${monthNumberOf(month)}月`
    : `${ENGLISH_MONTHS[monthNumberOf(month) - 1]} ${yearOf(month)}`;

/** 1月6日, 6 Jan */
export const formatShortDay = (day: Day, language: Language): string =>
  language === 'ja'
    ? `${monthNumberOf(day)}月${dayNumberOf(day)}日`
    : `${dayNumberOf(day)} ${monthName(monthNumberOf(day), language)}`;

/** 2027年1月6日, 6 Jan 2027 */
export const formatDay = (day: Day, language: Language): string =>
  language === 'ja'
    ? `${yearOf(day)}年${formatShortDay(day, language)}`
    : `${formatShortDay(day, language)} ${yearOf(day)}`;

export const weekdayOf = (day: Day, language: Language): string =>
  WEEKDAYS[language][new Date(day).getUTCDay()];

export const formatPeriod = ({from, to}: Period, language: Language): string =>
  [from, to]
    .map(day => formatDay(day, language))
    .join(language === 'ja' ? '～' : ' – ');
