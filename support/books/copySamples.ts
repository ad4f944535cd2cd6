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

const VARYING = ['電気代', 'ガス代', '水道代', '携帯電話'];

/** Twenty monthly bills, one a day, from October to December. The first four vary in amount. */
export const bills = (): Slip[] =>
  [10, 11, 12].flatMap(month =>
    Array.from({length: 20}, (_, at) => {
      const date = `2026-${month}-${String(at + 4).padStart(2, '0')}`;
      const own = VARYING[at]
        ? line(
            732,
            121,
            9000 + month * 37 * (at + 1),
            `${month - 1}月分 ${VARYING[at]}`,
          )
        : line(737, 121, 11_000, `${month}月分 第${at - 3}駐車場`);
      return slip('transfer', date, [own]);
    }),
  );
