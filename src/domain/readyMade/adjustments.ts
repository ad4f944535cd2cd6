import {balanceAfter} from '../balances';
import {slipsOf, storedMonthsIn, type Books} from '../books';
import {addMonths, monthOf, within, type Day, type Period} from '../calendar';
import {findAccount, type Account, type Chart} from '../chart/account';
import {defaultAccountId, everyDefaultAccount} from '../chart/defaultChart';
import {fiscalPeriod, fiscalYearOf} from '../fiscalYear';
import {byId, memo} from '../memo';
import {sum} from '../money';
import {problem} from '../problem';
import type {SlipLine} from '../slips/slip';
import {moneyField, side} from './accounts';
import type {Kind, PlannedLine} from './kind';

const NOTES_AND_COINS = [10_000, 5000, 2000, 1000, 500, 100, 50, 10, 5, 1];

export const cashCount: Kind = {
  fields: [
    moneyField('counted', ['cash', 'pettyCash']),
    ...NOTES_AND_COINS.map(
      worth =>
        ({
          id: `yen${worth}`,
          type: 'count',
          worth,
          optional: true,
          once: true,
        }) as const,
    ),
  ],
  plan({number, text, books, period}) {
    const counted = sum(NOTES_AND_COINS.map(yen => yen * number[`yen${yen}`]));
    const inBook = balanceAfter(books, text.counted, period.to);
    const amount = counted - inBook;
    return {
      results: [
        ['counted', counted],
        ['inBook', inBook],
        ['difference', amount],
      ],
      problem: amount ? undefined : problem('readyMade.cashAgrees'),
      lines: [
        {
          name: amount > 0 ? 'cashOver' : 'cashShort',
          debit: {accountId: text.counted},
          credit: side('cashOverAndShort'),
          amount,
          taxCategory: 'outOfScope',
        },
      ],
    };
  },
};

const DRAWINGS = side('drawings');

/** What was spent at one rate of tax, and how much of it has gone to the owner already. */
interface Spending extends Pick<SlipLine, 'taxCategory' | 'noInvoice'> {
  spent: number;
  moved: number;
}

function spendingIn(books: Books, accountId: string, period: Period) {
  const byRate = new Map<string, Spending>();
  const add = (line: SlipLine, amount: number, other: string) => {
    const {taxCategory, noInvoice} = line;
    const key = `${taxCategory} ${!!noInvoice}`;
    const rate = byRate.get(key) ?? {
      taxCategory,
      noInvoice,
      spent: 0,
      moved: 0,
    };
    byRate.set(key, rate);
    // A debit against the owner's drawings takes back an earlier share.
    if (other === DRAWINGS.accountId) {
      rate.moved -= amount;
    } else {
      rate.spent += amount;
    }
  };
  for (const month of storedMonthsIn(books, period)) {
    for (const {date, lines} of slipsOf(books, month)) {
      for (const line of lines) {
        if (line.debitAccountId === accountId && within(date, period)) {
          add(line, line.amount, line.creditAccountId);
        }
        if (line.creditAccountId === accountId && within(date, period)) {
          add(line, -line.amount, line.debitAccountId);
        }
      }
    }
  }
  return [...byRate.values()];
}

/** A year's slips are summed once, not again for each digit of the ratio. */
const spendingKnown = memo((_months: object) => new Map<string, Spending[]>());

/** Rent, power, the phone and the car first. Stock, wages and the like are never shared with a household. */
const OFTEN_SHARED = [
  '737',
  '732',
  '727',
  '736',
  '739',
  '741',
  '743',
  '821',
  '728',
  '731',
  '738',
  '733',
  '726',
  '735',
  '749',
].map(defaultAccountId);

const DEFAULTS = byId(everyDefaultAccount());

function shareable(chart: Chart): Account[] {
  const added = chart.accounts.filter(
    account => account.category === 'expense' && !DEFAULTS.has(account.id),
  );
  return [...OFTEN_SHARED.map(id => findAccount(chart, id)), ...added].filter(
    (account): account is Account => account?.hidden === false,
  );
}

export const household: Kind = {
  only: 'sole',
  overPeriod: true,
  fields: [
    {id: 'sharedAccount', type: 'account', among: shareable},
    {id: 'privatePercent', type: 'percent'},
  ],
  plan({number, text, books, period}) {
    const accountId = text.sharedAccount;
    const known = spendingKnown(books.months);
    const key = `${accountId} ${period.from} ${period.to}`;
    const rates = known.get(key) ?? spendingIn(books, accountId, period);
    known.set(key, rates);
    const shareOf = (spent: number) =>
      Number((BigInt(spent) * BigInt(number.privatePercent)) / 10_000n);
    let spent = 0;
    // Rounded on the running total, so that the lines add up to the share of the whole.
    const lines = rates.map((rate): PlannedLine => {
      const before = shareOf(spent);
      spent += rate.spent;
      return {
        name: 'household',
        debit: DRAWINGS,
        credit: {accountId},
        amount: shareOf(spent) - before - rate.moved,
        taxCategory: rate.taxCategory,
        noInvoice: rate.noInvoice,
      };
    });
    const moved = sum(rates.map(rate => rate.moved));
    const left = shareOf(spent) - moved;
    return {
      results: [
        ['spent', spent],
        ...(moved ? [['movedBefore', moved] as ['movedBefore', number]] : []),
        ['privateShare', left],
      ],
      problem: left ? undefined : problem('readyMade.nothingToMove'),
      doubt: left < 0 ? problem('readyMade.movedMore') : undefined,
      lines,
    };
  },
};

/** A year's share is worked out for the return, which is due within three months of its end. */
export function usualPeriod(today: Day, fiscalStartMonth: number): Period {
  const year = fiscalYearOf(addMonths(monthOf(today), -3), fiscalStartMonth);
  return fiscalPeriod(year, fiscalStartMonth);
}
