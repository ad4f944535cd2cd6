import type {Books} from '../books';
import type {EntityType} from '../business';
import type {Day, Period} from '../calendar';
import type {Account, Chart} from '../chart/account';
import type {Problem} from '../problem';
import type {TaxCategory} from '../tax';
import type {Language} from '../text';

export type Field = {
  id: string;
  optional?: boolean;
  /** It belongs to one occasion, and is not remembered. */
  once?: boolean;
} & (
  | {
      type: 'name';
      /** The code of the account whose sub-accounts are offered. */
      offers?: string;
    }
  | {type: 'amount' | 'percent'}
  | {type: 'count'; /** Yen for each. */ worth: number}
  | {type: 'account'; among(chart: Chart): Account[]}
  | {type: 'option'; options: readonly string[]}
);

/** A sub-account that every business has under one id, made when it is first needed. */
export interface StandardSub {
  id: string;
  name: Record<Language, string>;
  reading: string;
  /** Other names under which the user may have made it already. */
  alsoCalled: readonly string[];
}

export interface PlannedSide {
  accountId: string;
  /** A name is that of a sub-account, which is added if the account lacks it. */
  sub?: string | StandardSub;
}

/** The words of a line: `line.NAME` in src/i18n/readyMade.ts. */
export type LineName =
  | 'pay'
  | 'commute'
  | 'incomeTax'
  | 'socialInsurance'
  | 'residentTax'
  | 'employmentInsurance'
  | 'refund'
  | 'received'
  | 'bankFee'
  | 'fee'
  | 'withheld'
  | 'principal'
  | 'interest'
  | 'card'
  | 'cashShort'
  | 'cashOver'
  | 'household';

export interface PlannedLine {
  name: LineName;
  debit: PlannedSide;
  credit: PlannedSide;
  /** A line of zero is left out, and one below zero has its sides swapped. */
  amount: number;
  taxCategory: TaxCategory;
  noInvoice?: boolean;
}

/** A figure that the app worked out: `result.NAME` in src/i18n/readyMade.ts. */
export type ResultName =
  | 'deductions'
  | 'net'
  | 'bankFee'
  | 'withheld'
  | 'toPay'
  | 'principal'
  | 'settled'
  | 'counted'
  | 'inBook'
  | 'difference'
  | 'spent'
  | 'movedBefore'
  | 'privateShare';

export interface Plan {
  /** The last is the one that matters most. */
  results: [ResultName, number][];
  lines: PlannedLine[];
  /** The day whose month the descriptions name, where it is not the slip's. */
  about?: Day;
  /** Why these figures make no slip. */
  problem?: Problem;
  /** Worth a second look, though the slip can be made. */
  doubt?: Problem;
}

/** When the slip is. A kind that sums a period is dated on its last day, and any other has a period of one day. */
export interface Occasion {
  books: Books;
  period: Period;
}

export interface Figures extends Occasion {
  /** Amounts and counts, and per cents in hundredths. Zero where left empty. */
  number: Record<string, number>;
  /** Names, options, and the ids of accounts. */
  text: Record<string, string>;
}

export interface Kind {
  /** The first is what a set of figures is remembered by. */
  fields: readonly Field[];
  plan(figures: Figures): Plan;
  only?: EntityType;
  /** Every remembered name gets a slip at once. */
  together?: boolean;
  /** It sums a period, in place of having a date. */
  overPeriod?: boolean;
}
