import {addMonths, dayIn, monthOf} from '../calendar';
import {sum} from '../money';
import {problem} from '../problem';
import {
  CODES,
  PAY_CODES,
  WITHHOLDINGS,
  accountField,
  moneyField,
  side,
} from './accounts';
import type {Kind, PlannedLine} from './kind';

const DEDUCTIONS = Object.keys(WITHHOLDINGS) as (keyof typeof WITHHOLDINGS)[];
const PAID_FROM = moneyField('paidFrom', ['bank', 'cash', 'pettyCash']);
const UNTAXED = {taxCategory: 'outOfScope'} as const;
const TAXED = {taxCategory: 'taxable10'} as const;

export const payroll: Kind = {
  together: true,
  fields: [
    {id: 'employee', type: 'name'},
    {id: 'gross', type: 'amount'},
    ...DEDUCTIONS.map(id => ({id, type: 'amount', optional: true}) as const),
    {id: 'commute', type: 'amount', optional: true},
    {id: 'refund', type: 'amount', optional: true, once: true},
    {id: 'payFor', type: 'option', options: ['sameMonth', 'monthBefore']},
    accountField('payAccount', PAY_CODES),
    PAID_FROM,
  ],
  plan({number, text, period}) {
    const deductions = sum(DEDUCTIONS.map(id => number[id]));
    const net = number.gross - deductions;
    const [debit, credit] = [text.payAccount, text.paidFrom].map(accountId => ({
      accountId,
    }));
    const back = text.payFor === 'monthBefore' ? -1 : 0;
    return {
      about: dayIn(addMonths(monthOf(period.to), back), 1),
      results: [
        ['deductions', deductions],
        ['net', net + number.refund],
      ],
      problem:
        net < number.commute ? problem('readyMade.overGross') : undefined,
      lines: [
        {name: 'pay', debit, credit, amount: net - number.commute, ...UNTAXED},
        {
          name: 'commute',
          debit: side('travel'),
          credit,
          amount: number.commute,
          ...TAXED,
        },
        ...DEDUCTIONS.map((name): PlannedLine => ({
          name,
          debit,
          credit: side('withholdings', WITHHOLDINGS[name]),
          amount: number[name],
          ...UNTAXED,
        })),
        {
          name: 'refund',
          debit: side('withholdings', WITHHOLDINGS.incomeTax),
          credit,
          amount: number.refund,
          ...UNTAXED,
        },
      ],
    };
  },
};

/** More than this is seldom a bank's fee. */
const LARGEST_USUAL_FEE = 1_100;

export const received: Kind = {
  fields: [
    {id: 'customer', type: 'name', offers: CODES.receivable, optional: true},
    {id: 'billed', type: 'amount'},
    {id: 'arrived', type: 'amount'},
    moneyField('paidInto', ['bank', 'cash']),
  ],
  plan({number: {billed, arrived}, text}) {
    const credit = side('receivable', text.customer);
    const amount = billed - arrived;
    const debit = {accountId: text.paidInto};
    return {
      results: [['bankFee', amount]],
      problem: amount < 0 ? problem('readyMade.overBilled') : undefined,
      doubt:
        amount > LARGEST_USUAL_FEE ? problem('readyMade.largeFee') : undefined,
      lines: [
        {name: 'received', debit, credit, amount: arrived, ...UNTAXED},
        {name: 'bankFee', debit: side('charges'), credit, amount, ...TAXED},
      ],
    };
  },
};

const HIGHER_RATE_FROM = 1_000_000;

/** On an individual's fee: 10.21% up to a million yen and 20.42% of the rest, fractions dropped. */
export function withheldFrom(base: number): number {
  const lower = Math.min(base, HIGHER_RATE_FROM);
  return Math.floor((lower * 1021 + (base - lower) * 2042) / 10_000);
}

export const fee: Kind = {
  fields: [
    {id: 'payee', type: 'name'},
    {id: 'billTotal', type: 'amount'},
    {id: 'taxApart', type: 'amount', optional: true},
    accountField('feeAccount', ['742', '721']),
    PAID_FROM,
  ],
  plan({number: {billTotal, taxApart}, text}) {
    const withheld = withheldFrom(Math.max(billTotal - taxApart, 0));
    const debit = {accountId: text.feeAccount};
    const credit = {accountId: text.paidFrom};
    return {
      results: [
        ['withheld', withheld],
        ['toPay', billTotal - withheld],
      ],
      // A yen is allowed for tax that was rounded up.
      problem:
        taxApart > billTotal / 11 + 1
          ? problem('readyMade.taxTooLarge')
          : undefined,
      lines: [
        {name: 'fee', debit, credit, amount: billTotal - withheld, ...TAXED},
        {
          name: 'withheld',
          debit,
          credit: side('withholdings', WITHHOLDINGS.incomeTax),
          amount: withheld,
          ...TAXED,
        },
      ],
    };
  },
};

export const loan: Kind = {
  fields: [
    {id: 'lender', type: 'name', optional: true},
    {id: 'paid', type: 'amount'},
    {id: 'interest', type: 'amount', optional: true},
    accountField('loanAccount', ['341', '322', '321', '323']),
    PAID_FROM,
  ],
  plan({number: {paid, interest}, text}) {
    const credit = {accountId: text.paidFrom};
    const debit = {accountId: text.loanAccount, sub: text.lender};
    const amount = paid - interest;
    return {
      results: [['principal', amount]],
      problem: amount < 0 ? problem('readyMade.overPaid') : undefined,
      lines: [
        {name: 'principal', debit, credit, amount, ...UNTAXED},
        {
          name: 'interest',
          debit: side('interest'),
          credit,
          amount: interest,
          taxCategory: 'exempt',
        },
      ],
    };
  },
};

export const card: Kind = {
  fields: [
    {id: 'card', type: 'name', offers: CODES.cardPayable},
    {id: 'settled', type: 'amount'},
    PAID_FROM,
  ],
  plan: ({number, text}) => ({
    results: [['settled', number.settled]],
    lines: [
      {
        name: 'card',
        debit: side('cardPayable', text.card),
        credit: {accountId: text.paidFrom},
        amount: number.settled,
        ...UNTAXED,
      },
    ],
  }),
};
