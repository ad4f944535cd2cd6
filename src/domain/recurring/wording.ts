import type {Day, Month} from '../calendar';
import {oneWidth, periodMentions} from '../copying/periodMentions';
import {referencesOn} from '../copying/references';
import {memo} from '../memo';
import type {SlipContent} from '../slips/slip';

/** A number in a description that is not part of a date. */
export interface WrittenNumber {
  at: number;
  /** In ASCII. A telephone number is one number. */
  text: string;
  /** The signs around it, such as 第#回 or #/, which stay the same from period to period. */
  place: string;
  /** The word that it stands in, such as 第2駐車場. */
  word: string;
  /** One half of something like 12/24, which may be a date after all. */
  mayBeDate: boolean;
}

const NUMBER = /\d+(?:[-,]\d+)*/g;
const FRACTION = /^\d+\/\d+$/;
const MAY_NAME_PERIOD = /[\d０-９a-zａ-ｚ月]/i;

function placeOf(text: string, at: number, length: number): string {
  const before = /[第全/]$/.exec(text.slice(0, at))?.[0] ?? '';
  const after = /^(?: of|[^\s)\]、,.])/.exec(text.slice(at + length));
  return `${before}#${after?.[0] ?? ''}`;
}

interface Wording {
  numbers: WrittenNumber[];
  /** The month that it says it is for, as in 12月分. */
  month?: Month;
}

export function readDescription(description: string, date: Day): Wording {
  if (!MAY_NAME_PERIOD.test(description)) {
    return {numbers: []};
  }
  const text = oneWidth(description);
  const mentions = periodMentions(description, date);
  const numbers = [...text.matchAll(NUMBER)].flatMap(({0: digits, index}) => {
    const mention = mentions.find(
      each => index >= each.at && index < each.at + each.text.length,
    );
    const place = placeOf(text, index, digits.length);
    const word = text.slice(text.lastIndexOf(' ', index) + 1).split(' ')[0];
    return !mention || FRACTION.test(mention.text)
      ? [{at: index, text: digits, place, word, mayBeDate: !!mention}]
      : [];
  });
  const named = mentions.find(({month, parts}) => month && !parts.day);
  return {numbers, month: named?.month};
}

/** What all the lines of a slip say. */
export const wordingOf = memo((slip: SlipContent): Wording => {
  const lines = slip.lines.map(line =>
    readDescription(line.description, slip.date),
  );
  return {
    numbers: lines.flatMap(line => line.numbers),
    month: lines.find(line => line.month)?.month,
  };
});

/** The numbers that may tell a slip from its look-alikes: all but its dates and counters. */
export const plainNumbers = (
  slip: SlipContent,
  counters: readonly string[] = [],
): string[] =>
  wordingOf(slip)
    .numbers.filter(
      ({place, mayBeDate}) =>
        !counters.includes(place) &&
        (!mayBeDate || (place[0] === '/' && counters.includes('#/'))),
    )
    .map(number => number.text);

/** Those of `wanted` that are in `numbers`, each as often as it is in both. */
export function sharedNumbers(
  wanted: readonly string[],
  numbers: readonly string[],
): string[] {
  const left = [...numbers];
  return wanted.filter(number => {
    const at = left.indexOf(number);
    return at >= 0 && left.splice(at, 1);
  });
}

/** The invoice numbers on a slip that belong to its own period alone. */
export const passingReferences = (
  slip: SlipContent,
  fixedNumbers: readonly string[],
): string[] =>
  referencesOn(slip).filter(reference =>
    oneWidth(reference)
      .match(NUMBER)
      ?.some(number => !fixedNumbers.includes(number)),
  );
