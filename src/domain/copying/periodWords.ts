import {
  addMonths,
  daysIn,
  monthNumberOf,
  yearOf,
  type Day,
  type Month,
} from '../calendar';
import {readMonth, spellMonth} from './monthSpelling';
import {
  ERA_BASE,
  fullYear,
  isHeisei,
  periodMentions,
  type Mention,
  type Token,
} from './periodMentions';

const FIRST_REIWA_MONTH = '2019-05';
const ORDINAL = /^(st|nd|rd|th)/;

type Edit = [old: Token, text: string];

const ordinal = (day: number): string =>
  (day < 11 || day > 13 ? ['th', 'st', 'nd', 'rd'][day % 10] : null) ?? 'th';

/** The year, as it was written: in full, as two digits, or in its era. */
function yearEdits({parts}: Mention, date: Day, to: Month): Edit[] {
  const {era, year} = parts;
  if (!year) {
    return [];
  }
  const by = yearOf(to) - fullYear(parts, date);
  if (era && isHeisei(era) && to >= FIRST_REIWA_MONTH) {
    return [
      [era, era.text.length > 1 ? '令和' : 'R'],
      [year, String(yearOf(to) - ERA_BASE.reiwa)],
    ];
  }
  return by ? [[year, String((Number(year.text) || 1) + by)]] : [];
}

/** A month's last day stays the last day, unless it only closes a cycle such as 29th to 28th. */
function movedDay(day: number, from: Month, to: Month, opening = 0): number {
  const last = day === daysIn(from) && opening !== day + 1;
  return last ? daysIn(to) : Math.min(day, daysIn(to));
}

function editsOf(
  mention: Mention,
  before: Mention | undefined,
  date: Day,
  months: number,
): Edit[] {
  const {parts, month: from} = mention;
  if (!from) {
    // A yearly bill may come a month early.
    const years = Math.trunc((months + Math.sign(months)) / 12);
    return yearEdits(mention, date, `${fullYear(parts, date) + years}-04`);
  }
  const to = addMonths(from, months);
  const edits = yearEdits(mention, date, to);
  for (const token of [parts.month, parts.month2, parts.month3]) {
    if (token) {
      const ahead = readMonth(token.text) - monthNumberOf(from);
      const month = monthNumberOf(addMonths(to, ahead));
      edits.push([token, spellMonth(month, token.text)]);
    }
  }
  const opening = mention.closesRange ? Number(before?.parts.day?.text) : 0;
  for (const token of [parts.day, parts.lastDay]) {
    if (token) {
      const day = movedDay(+token.text, from, to, opening);
      const after = mention.text.slice(
        token.at - mention.at + token.text.length,
      );
      const suffix = ORDINAL.exec(after)?.[0] ?? '';
      edits.push([
        {at: token.at, text: token.text + suffix},
        day + (suffix && ordinal(day)),
      ]);
    }
  }
  return edits;
}

/** 2026-12 and 202612 always have two digits; elsewhere only a written 0 says so. */
const padsNumbers = ({parts, text}: Mention): boolean =>
  /^\d{4}-?\d\d/.test(text) ||
  [parts.month, parts.day].some(token => token?.text[0] === '0');

export const widened = (text: string): string =>
  text.replace(/[!-~]/g, plain =>
    String.fromCharCode(plain.charCodeAt(0) + 0xfee0),
  );

/**
 * The description of a slip of `date`, as it would read that many months
 * later. Only numbers and month names change, and each keeps its style.
 */
export function movePeriodWords(
  description: string,
  date: Day,
  months: number,
): string {
  const mentions = months ? periodMentions(description, date) : [];
  const edits = mentions.flatMap((mention, index) =>
    editsOf(mention, mentions[index - 1], date, months).map(
      ([old, text]): Edit => {
        const padded =
          old === mention.parts.year
            ? old.text[0] === '0'
            : /^\d$/.test(text) && padsNumbers(mention);
        return [old, padded ? text.padStart(2, '0') : text];
      },
    ),
  );
  let moved = description;
  for (const [{at, text: old}, text] of edits.sort(
    (a, b) => b[0].at - a[0].at,
  )) {
    const wide = /[！-～]/.test(description[at]);
    moved =
      moved.slice(0, at) +
      (wide ? widened(text) : text) +
      moved.slice(at + old.length);
  }
  return moved;
}

/** The words themselves, such as "12月" or "12/1-12/31". */
export const periodWordsOf = (description: string, date: Day): string =>
  periodMentions(description, date)
    .map(
      ({text, closesRange}, index) =>
        (!index ? '' : closesRange ? '–' : ' ') + text,
    )
    .join('');
