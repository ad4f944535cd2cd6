import type {Day} from './calendar';
import type {Language} from './text';

export interface TaxRow {
  /** Per cent. It never changes: a new rate is a new row. */
  rate: number;
  name: Record<Language, string>;
  /** A reduced rate, which the books mark with ※. */
  reduced?: true;
  /** The first and last slip dates on which it is offered. */
  from?: Day;
  until?: Day;
}

/** The keypad, the pick-lists, the books and the server all follow this table. */
export const TAX_TABLE = {
  taxable10: {
    rate: 10,
    name: {en: 'Taxable 10%', ja: '課税10%'},
    from: '2019-10-01',
  },
  reduced8: {
    rate: 8,
    name: {en: 'Reduced 8%', ja: '軽減8%'},
    reduced: true,
    from: '2019-10-01',
  },
  exempt: {rate: 0, name: {en: 'Exempt', ja: '非課税'}},
  outOfScope: {rate: 0, name: {en: 'Out of scope', ja: '対象外'}},
} satisfies Record<string, TaxRow>;
