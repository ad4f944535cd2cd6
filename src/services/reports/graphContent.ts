import type {Books} from '@/domain/books';
import {
  dayIn,
  formatMonth,
  formatShortDay,
  monthName,
  monthNumberOf,
  monthOf,
  weekdayOf,
  type Period,
} from '@/domain/calendar';
import {accountName} from '@/domain/chart/account';
import {grouped, sum, yen} from '@/domain/money';
import {
  daily,
  expenseComposition,
  monthlySales,
} from '@/domain/reports/graphFigures';
import {tableOf, type BarGraph, type Content} from '@/domain/reports/report';
import type {Translator} from './entryWords';

/** Bars, with the table that gives each of their values under its full name. */
function bars(
  head: string,
  names: string[],
  {labels, series}: Omit<BarGraph, 'kind'>,
  {t}: Translator,
): Pick<Content, 'graph' | 'table' | 'empty'> {
  const totals = series.map(each => sum(each.values));
  const width = 100 / (series.length + 1);
  return {
    graph: {kind: 'bars', labels, series},
    table: tableOf(
      [
        {label: head, width},
        ...series.map(each => ({label: each.name, width, figures: true})),
      ],
      [
        ...names.map((name, index) => ({
          cells: [name, ...series.map(each => grouped(each.values[index]))],
        })),
        {cells: [t('slip.total'), ...totals.map(grouped)], strong: true},
      ],
    ),
    empty: sum(totals) === 0,
  };
}

export function dailyContent(
  books: Books,
  period: Period,
  translator: Translator,
): Content {
  const {t, language} = translator;
  const month = monthOf(period.from);
  const {sales, cashSpending} = daily(books, month);
  const names = sales
    .map((_, index) => dayIn(month, index + 1))
    .map(
      day => `${formatShortDay(day, language)} (${weekdayOf(day, language)})`,
    );
  const graph = {
    labels: sales.map((_, index) => String(index + 1)),
    series: [
      {name: t('graphs.sales'), values: sales},
      {name: t('graphs.cashSpending'), values: cashSpending},
    ],
  };
  return {
    title: t('graphs.title.daily'),
    ...bars(t('slip.date'), names, graph, translator),
    notes: [t('graphs.salesNote'), t('graphs.cashNote')],
  };
}

export function monthlyContent(
  books: Books,
  period: Period,
  translator: Translator,
): Content {
  const {t, language} = translator;
  const months = monthlySales(books, monthOf(period.from));
  const names = months.map(({month}) => formatMonth(month, language));
  const graph = {
    labels: months.map(({month}) => monthName(monthNumberOf(month), language)),
    series: [{name: t('graphs.sales'), values: months.map(each => each.sales)}],
  };
  return {
    title: t('graphs.title.monthlySales'),
    ...bars(t('graphs.month'), names, graph, translator),
    notes: [t('graphs.salesNote')],
  };
}

export function compositionContent(
  books: Books,
  period: Period,
  {t, language}: Translator,
): Content {
  const {top, other, stockTaking, belowZero} = expenseComposition(
    books,
    period,
  );
  const slices = top.map(({account, amount}) => ({
    name: accountName(account, language),
    amount,
  }));
  if (other > 0) {
    slices.push({name: t('graphs.other'), amount: other});
  }
  const values = slices.map(slice => slice.amount);
  const total = sum(values);
  return {
    title: t('graphs.title.expenseComposition'),
    graph: {kind: 'pie', values, centre: [t('slip.total'), yen(total)]},
    table: tableOf(
      [
        {label: t('slip.account'), width: 47},
        {label: t('slip.amount'), width: 33, figures: true},
        {label: t('graphs.share'), width: 20, figures: true},
      ],
      [
        ...slices.map(({name, amount}, series) => ({
          series,
          cells: [
            `${series + 1}. ${name}`,
            grouped(amount),
            `${((amount / total) * 100).toFixed(1)}%`,
          ],
        })),
        {cells: [t('slip.total'), grouped(total), ''], strong: true},
      ],
    ),
    notes: [
      t('graphs.expenseNote'),
      t('graphs.tieNote', {
        total: yen(total),
        stockTaking: yen(stockTaking),
        belowZero: yen(belowZero),
        expenses: yen(total + stockTaking + belowZero),
      }),
    ],
    empty: total === 0,
  };
}
