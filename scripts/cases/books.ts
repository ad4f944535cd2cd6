import * as z from 'zod';
import {startApp} from '~/support/standIns/testApp';
import type {Books} from '@/domain/books';
import {daySchema, monthOf, monthSchema, type Period} from '@/domain/calendar';
import {
  daily,
  expenseComposition,
  monthlySales,
} from '@/domain/reports/graphFigures';
import {ledger} from '@/domain/reports/ledger';
import {revenueAndExpense} from '@/domain/reports/revenueAndExpense';
import {readBooks} from '@/store/reports';
import {seedOf} from '~/support/cases/caseBooks';
import type {Kind} from './kind';

type Given = Period & {
  accountId: string;
  subAccountId?: string | null;
  month: string;
};
type Figures = Record<string, unknown>;

/** Days compare as text, so one in another spelling would select another period. */
const givenSchema = z
  .object({from: daySchema, to: daySchema, month: monthSchema})
  .partial();

const REPORTS = new Map<string, (books: Books, given: Given) => Figures>(
  Object.entries({
    ledger(stored: Books, given: Given) {
      const book = ledger(stored, given, given);
      return {...book, balances: book.entries.map(entry => entry.balance)};
    },
    revenueAndExpense: (stored: Books, given: Given) => ({
      ...revenueAndExpense(stored, given),
    }),
    monthlySales: (stored: Books, {from}: Given) => ({
      sales: monthlySales(stored, monthOf(from)).map(each => each.sales),
    }),
    daily: (stored: Books, {month}: Given) => daily(stored, month),
    expenseComposition(stored: Books, given: Given) {
      const {top, other} = expenseComposition(stored, given);
      return {
        top: top.map(({account, amount}) => ({accountId: account.id, amount})),
        other,
      };
    },
  }),
);

export const books: Kind<{
  today: string;
  books: unknown;
  expect: (Given & Figures & {report: string})[];
}> = async (file, check) => {
  const {today} = z.object({today: daySchema.optional()}).parse(file);
  const app = await startApp({seed: seedOf(file.books), today});
  for (const {
    report,
    accountId,
    subAccountId,
    from,
    to,
    month,
    ...wanted
  } of file.expect) {
    const figuresOf = REPORTS.get(report);
    if (!figuresOf) {
      throw new Error(`unknown report "${report}"`);
    }
    givenSchema.parse({from, to, month});
    const figures = await app.dispatch(
      readBooks(stored =>
        figuresOf(stored, {accountId, subAccountId, from, to, month}),
      ),
    );
    const name = [report, accountId, subAccountId, from, to, month]
      .filter(Boolean)
      .join(' ');
    for (const [field, value] of Object.entries(wanted)) {
      check(`${name}: ${field}`, figures[field], value);
    }
  }
};
