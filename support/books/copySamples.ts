import type {Slip} from '@/domain/slips/slip';
import {line, slip} from './seeds';

/** Rent on the 25th of October, November and December, all with the firm. */
export const rents = (): Slip[] =>
  [10, 11, 12].map(month =>
    slip(
      'transfer',
      `2026-${month}-25`,
      [line(737, 121, 120_000, `${month}月分 家賃`)],
      {status: 'accepted'},
    ),
  );

export const shopping = (date: string, more?: Partial<Slip>): Slip =>
  slip(
    'payment',
    date,
    [line(728, 111, 3000, 'Paper'), line(725, 111, 700, 'Tea')],
    more,
  );
