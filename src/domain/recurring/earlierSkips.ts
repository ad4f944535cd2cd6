import type {Month} from '../calendar';
import {repeatKey} from '../copying/repeatKey';
import type {Skip} from '../copying/shortcuts';
import {totalOf, type Slip} from '../slips/slip';
import type {Recurring} from './recurring';

/*
 * Version 0.1.0 stored a skip under a slip's repeat key, after a number: its
 * place among its look-alikes by day and amount, or its total. Such a skip
 * waits until that recurring slip is learned, and then becomes its own.
 */

export function skipsOf(
  skips: readonly Skip[],
  slip: Slip,
  placeAmongAlike: number,
): Skip[] {
  const names = [placeAmongAlike, totalOf(slip)].map(
    number => `${number} ${repeatKey(slip)}`,
  );
  return skips.filter(skip => names.includes(skip.series));
}

export function withSkips(
  recurring: Recurring,
  skips: readonly Skip[],
): Recurring {
  const months = skips.flatMap((skip): Month[] =>
    skip.month ? [skip.month] : [],
  );
  const decisions = {...recurring.decisions};
  for (const month of months) {
    decisions[month] = {...decisions[month], skipped: true};
  }
  const forGood = months.length < skips.length;
  return {
    ...recurring,
    decisions,
    endedFrom: forGood ? recurring.firstMonth : null,
  };
}
