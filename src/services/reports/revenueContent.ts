import type {Books} from '@/domain/books';
import type {Period} from '@/domain/calendar';
import {accountName} from '@/domain/chart/account';
import {grouped, yen} from '@/domain/money';
import type {AccountAmount} from '@/domain/reports/accountTotals';
import {tableOf, type Content, type Row} from '@/domain/reports/report';
import {revenueAndExpense} from '@/domain/reports/revenueAndExpense';
import type {Translator} from './entryWords';

export function revenueContent(
  books: Books,
  period: Period,
  {t, language}: Translator,
): Content {
  const figures = revenueAndExpense(books, period);
  const {revenueAccounts, expenseAccounts} = figures;
  const accountRow = ({account, amount}: AccountAmount): Row => ({
    cells: [account.code, accountName(account, language), grouped(amount)],
  });
  const totals = [
    {label: t('books.revenueTotal'), amount: figures.revenue},
    {label: t('books.expensesTotal'), amount: figures.expenses},
    {label: t('books.profit'), amount: figures.profit},
  ];
  const [revenue, expenses, profit] = totals.map(({label, amount}): Row => ({
    cells: ['', label, grouped(amount)],
    strong: true,
  }));
  return {
    title: t('books.approximate', {title: t('books.title.revenueAndExpense')}),
    headline: totals.map(({label, amount}) => ({label, value: yen(amount)})),
    table: tableOf(
      [
        {label: t('books.code'), width: 14, phoneSpan: 3},
        {label: t('slip.account'), width: 61, phoneSpan: 5},
        {label: t('slip.amount'), width: 25, phoneSpan: 4, figures: true},
      ],
      [
        ...revenueAccounts.map(accountRow),
        revenue,
        ...expenseAccounts.map(accountRow),
        expenses,
        profit,
      ],
    ),
    notes: [t('books.approximateNote')],
    empty: revenueAccounts.length + expenseAccounts.length === 0,
  };
}
