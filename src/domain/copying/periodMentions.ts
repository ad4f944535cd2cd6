import {
  addMonths,
  monthNumberOf,
  monthsBetween,
  toMonth,
  yearOf,
  type Day,
  type Month,
} from '../calendar';
import {isEnglishMonth, isSomethingElse, readMonth} from './monthSpelling';
import {PERIOD_FORMS, TO, type Certainty} from './periodForms';

/** A number or name, and where it stands in the text. */
export interface Token {
  at: number;
  text: string;
}

type Part = 'era' | 'year' | 'month' | 'month2' | 'month3' | 'day' | 'lastDay';
type Parts = Partial<Record<Part | 'either' | 'or', Token>>;

/** A period that a description speaks of. */
export interface Mention extends Token {
  parts: Parts;
  /** The first month that it names; absent for a whole year. */
  month?: Month;
  /** It ends the range that the mention before it opens. */
  closesRange: boolean;
}

/** The year before each era's first. */
export const ERA_BASE = {reiwa: 2018, heisei: 1988};
export const isHeisei = (era: Token): boolean => /平|h/i.test(era.text);

/** A date further off than this is a fact about the past, such as a contract's start. */
const MONTHS_IN_PLAY = 14;
const FRACTION = /^(1\/[2-5]|2\/3|3\/4)$/;
const RANGE = new RegExp(`^[分度]?${TO}$`, 'i');
const LIST = /^ ?([/&,]|and) ?$/i;

/** Unlike `narrow`, keeps every character in its place. */
export const oneWidth = (text: string): string =>
  text.replace(/[！-～\u3000]/g, wide => wide.normalize('NFKC'));

function partsOf(match: RegExpExecArray): Parts {
  const parts: Parts = {};
  let from = 0;
  for (const [name, text] of Object.entries(match.groups ?? {})) {
    if (text !== undefined) {
      from = match[0].indexOf(text, from);
      parts[name as Part] = {at: match.index + from, text};
      from += text.length;
    }
  }
  return parts;
}

type Candidate = Token & {parts: Parts; certainty: Certainty};

function candidatesIn(text: string): Candidate[] {
  const found: Candidate[] = [];
  let rest = text;
  for (const {pattern, certainty} of PERIOD_FORMS) {
    const unread = rest;
    // Not `matchAll`, whose matches have no named groups on Hermes.
    for (
      let match = pattern.exec(unread);
      match;
      match = pattern.exec(unread)
    ) {
      const [{length}, at] = [match[0], match.index];
      found.push({at, text: match[0], parts: partsOf(match), certainty});
      // Blanked, so that no later form reads the same characters.
      rest = rest.slice(0, at) + '\0'.repeat(length) + rest.slice(at + length);
    }
  }
  return found.sort((a, b) => a.at - b.at);
}

export function fullYear({era, year}: Parts, date: Day): number {
  const written = year?.text === '元' ? 1 : Number(year?.text);
  if (era) {
    return written + ERA_BASE[isHeisei(era) ? 'heisei' : 'reiwa'];
  }
  const distance = (base: number) => Math.abs(written + base - yearOf(date));
  const bases = [0, 2000, ERA_BASE.reiwa];
  return written + bases.sort((a, b) => distance(a) - distance(b))[0];
}

/** With no year written: from eight months before the slip to three after. */
function monthMeant(parts: Parts, date: Day): Month {
  const number = readMonth(parts.month?.text ?? '');
  return parts.year
    ? toMonth(fullYear(parts, date), number)
    : addMonths(date, ((number - monthNumberOf(date) + 20) % 12) - 8);
}

/** 12/1 is month first, unless the text has a date such as 31/12. */
function withDayAndMonth(parts: Parts, dayFirst: boolean): Parts {
  const {either, or, ...rest} = parts;
  return !either
    ? parts
    : dayFirst
      ? {...rest, day: either, month: or}
      : {...rest, month: either, day: or};
}

const end = ({at, text}: Token): number => at + text.length;

/** The periods in a description that was written on a slip of this date. */
export function periodMentions(description: string, date: Day): Mention[] {
  const text = oneWidth(description);
  const candidates = candidatesIn(text);
  const dayFirst = candidates.some(
    ({parts}) =>
      Number(parts.either?.text) > 12 && Number(parts.or?.text) <= 12,
  );
  const joined = (index: number, by: RegExp) =>
    !!candidates[index - 1] &&
    !!candidates[index] &&
    by.test(text.slice(end(candidates[index - 1]), candidates[index].at));

  return candidates.flatMap((found, index): Mention[] => {
    const parts = withDayAndMonth(found.parts, dayFirst);
    const closesRange = joined(index, RANGE);
    const mention = {at: found.at, text: found.text, parts, closesRange};
    if (!parts.month) {
      return Math.abs(fullYear(parts, date) - yearOf(date)) <= 2
        ? [mention]
        : [];
    }
    if (readMonth(parts.month.text) > 12) {
      return [];
    }
    const month = monthMeant(parts, date);
    const away = monthsBetween(date, month);
    const near = away >= -3 && away <= 2;
    const paired = [RANGE, LIST].some(
      by => joined(index, by) || joined(index + 1, by),
    );
    const after = text.slice(end(found));
    let meant = true;
    if (parts.year) {
      meant = Math.abs(away) <= MONTHS_IN_PLAY;
    } else if (found.certainty === 'near') {
      meant =
        closesRange ||
        joined(index + 1, RANGE) ||
        (near && (!FRACTION.test(found.text) || /^[分締]/.test(after)));
    } else if (isEnglishMonth(parts.month.text) && !parts.day && !paired) {
      meant = !isSomethingElse(
        text.slice(0, found.at),
        found.text,
        after,
        near,
      );
    }
    return meant ? [{...mention, month}] : [];
  });
}
