import type {Chart} from '../chart/account';
import {nameProblem} from '../chart/editing';
import {problem, type Parsed, type Problem} from '../problem';
import {tidy} from '../text';
import {parseAmount, parseBalance} from '../typing/amount';
import {narrow} from '../typing/width';
import type {Field, Occasion, Plan} from './kind';
import {KINDS} from './kinds';
import type {Given} from './memory';

const refused = (name: string): Parsed<never> => ({
  problem: problem(`readyMade.${name}`),
});

function parseCount(typed: string): Parsed<number> {
  const digits = /^(\d{1,6}|\d{1,3},\d{3}) *[枚個]?$/.exec(narrow(typed));
  return digits ? {value: +digits[1].replace(',', '')} : refused('notACount');
}

/** In hundredths of a per cent. */
function parsePercent(typed: string): Parsed<number> {
  const match = /^(\d{1,3}(?:\.\d{1,2})?) *%?$/.exec(narrow(typed));
  const value = Math.round(Number(match?.[1]) * 100);
  return value > 0 && value <= 10_000 ? {value} : refused('notAPercent');
}

function parseNumber(field: Field, typed: string): Parsed<number> {
  if (field.type !== 'amount') {
    return (field.type === 'count' ? parseCount : parsePercent)(typed);
  }
  const isZero = field.optional && parseBalance(typed).value === 0;
  return isZero ? {value: 0} : parseAmount(typed);
}

/** What a choice stands at: the one that was made while it is still offered, or else the first. */
export function chosenIn(chart: Chart, field: Field, value?: string): string {
  const offered =
    field.type === 'account'
      ? field.among(chart).map(account => account.id)
      : field.type === 'option'
        ? field.options
        : [];
  return offered.find(each => each === value) ?? offered[0] ?? '';
}

export interface Reading {
  /** By field id. */
  problems: Record<string, Problem>;
  /** As soon as the numbers can be read, even while a name is missing. */
  plan?: Plan;
}

/** Throws `MonthsNotLoaded` for a kind that needs months of the period. */
export function readGiven({kind, values}: Given, occasion: Occasion): Reading {
  const problems: Reading['problems'] = {};
  const number: Record<string, number> = {};
  const text: Record<string, string> = {};
  let readable = true;
  const {fields} = KINDS[kind];
  // A count of nothing would book all the cash as lost.
  const counts = fields.filter(field => field.type === 'count');
  const nothingCounted = counts.every(({id}) => !tidy(values[id] ?? ''));
  for (const field of fields) {
    const typed = tidy(values[field.id] ?? '');
    let found: Problem | undefined;
    if (field.type === 'account' || field.type === 'option') {
      text[field.id] = chosenIn(occasion.books, field, typed);
      found = text[field.id] ? undefined : problem('readyMade.noAccount');
    } else if (!typed) {
      number[field.id] = 0;
      const needed = !field.optional || (nothingCounted && field === counts[0]);
      found = needed ? problem('readyMade.missing') : undefined;
    } else if (field.type === 'name') {
      text[field.id] = typed;
      found = nameProblem(typed);
    } else {
      const parsed = parseNumber(field, typed);
      number[field.id] = parsed.value ?? 0;
      found = parsed.problem;
    }
    if (found) {
      problems[field.id] = found;
      readable &&= field.type === 'name';
    }
  }
  return {
    problems,
    plan: readable ? KINDS[kind].plan({...occasion, number, text}) : undefined,
  };
}

export const firstProblem = ({problems, plan}: Reading): Problem | undefined =>
  Object.values(problems)[0] ?? plan?.problem;
