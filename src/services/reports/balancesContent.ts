import type {Books} from '@/domain/books';
import {formatDay, type Period} from '@/domain/calendar';
import {isProfitAndLoss} from '@/domain/chart/account';
import {grouped} from '@/domain/money';
import {balanceList, usualSign} from '@/domain/reports/balanceList';
import type {Content} from '@/domain/reports/report';
import type {Translator} from './entryWords';
import {subjectName} from './ledgerContent';

/** Every balance at the period's end. Each row leads to its ledger. */
export function balancesContent(
  books: Books,
  period: Period,
  translator: Translator,
): Content {
  const {t, language} = translator;
  const balances = balanceList(books, period.to);
  const head = t('books.balanceOn', {day: formatDay(period.to, language)});
  return {
    title: t('books.title.balances'),
    table: {
      columns: [
        {label: t('books.code'), width: 12, phoneSpan: 2},
        {label: t('slip.account'), width: 56, phoneSpan: 6},
        {label: head, width: 32, phoneSpan: 4, figures: true},
      ],
      length: balances.length,
      row(index) {
        const balance = balances[index];
        const whole = balance.subAccountId === undefined;
        return {
          cells: [
            whole ? balance.account.code : '',
            subjectName(books, balance, translator),
            grouped(usualSign(balance.account) * balance.amount),
          ],
          // Its sub-accounts follow.
          strong: whole && balances[index + 1]?.account === balance.account,
        };
      },
      sourceOf: index => balances[index],
    },
    notes: balances.some(({account}) => isProfitAndLoss(account.category))
      ? [t('books.balancesNote')]
      : [],
    empty: balances.length === 0,
  };
}
