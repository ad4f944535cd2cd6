import type {Language} from '../text';
import {holds} from './conditions';
import type {Check, GuidedAnswers, TemplateContent} from './template';

type Answered = {template: TemplateContent} & Pick<GuidedAnswers, 'answers'>;

interface Quotient {
  yen: number;
  hasFraction: boolean;
}

/** Exact, also for a divisor with decimals. None without an amount or for a divisor of 0. */
function divide(amount: number | undefined, by = ''): Quotient | undefined {
  const [, whole, decimals = ''] = /^(\d+)(?:\.(\d+))?$/.exec(by) ?? [];
  if (amount === undefined || !whole || Number(by) === 0) {
    return undefined;
  }
  const dividend = BigInt(amount + '0'.repeat(decimals.length));
  const divisor = BigInt(whole + decimals);
  return {
    yen: Number(dividend / divisor),
    hasFraction: Number(dividend % divisor) > 0,
  };
}

/**
 * The amount for each head or item, rounded down. Just above a check's limit it
 * is rounded up, so that 40,001 for 4 never reads as the 10,000 that it exceeds.
 */
export function figureFor(
  {template, answers}: Answered,
  question: number,
  amount: number | undefined,
): number | undefined {
  const share = divide(amount, answers[question]);
  const justAbove =
    share?.hasFraction &&
    template.checks?.some(
      ({per, limit, inclusive}) =>
        per === question + 1 && !inclusive && limit === share.yen,
    );
  return share && share.yen + (justAbove ? 1 : 0);
}

export interface CheckResult {
  check: Check;
  /** The amount, or the amount for each head or item. */
  figure: number;
  exceeded: boolean;
}

/** The checks that apply and have what they need. */
export function checkResults(
  guided: Answered,
  amount: number | undefined,
): CheckResult[] {
  const {template, answers} = guided;
  return (template.checks ?? []).flatMap(check => {
    const {per, limit, inclusive, when} = check;
    const share = divide(amount, per ? answers[per - 1] : '1');
    if (!share || !holds(when, answers)) {
      return [];
    }
    return {
      check,
      figure: (per && figureFor(guided, per - 1, amount)) || share.yen,
      exceeded:
        share.yen > limit ||
        (share.yen === limit && (!!inclusive || share.hasFraction)),
    };
  });
}

export const checkMessage = (
  {message, englishMessage}: Check,
  language: Language,
): string => (language === 'en' && englishMessage) || message;
