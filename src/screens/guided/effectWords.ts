import {accountName, findAccount, type Chart} from '@/domain/chart/account';
import {everyDefaultAccount} from '@/domain/chart/defaultChart';
import {valueOn, type Effect} from '@/domain/guided/booking';
import {checkMessage, type CheckResult} from '@/domain/guided/checks';
import {answerLabel} from '@/domain/guided/template';
import {yen} from '@/domain/money';
import type {GuessableCells} from '@/domain/slips/origins';
import type {TaxCategory} from '@/domain/tax';
import type {Words} from '@/i18n/useWords';

/** The firm may name an account that this chart lacks. */
export function accountText(
  {t, language}: Words,
  chart: Chart,
  accountId: string,
): string {
  const account =
    findAccount(chart, accountId) ??
    everyDefaultAccount().find(({id}) => id === accountId);
  return account ? accountName(account, language) : t('guided.otherAccount');
}

function valueText(
  words: Words,
  chart: Chart,
  field: Effect['field'],
  value: Effect['value'] | null,
): string {
  switch (field) {
    case 'accountId':
      return accountText(words, chart, String(value));
    case 'taxCategory':
      return words.t(`slip.tax.${value as TaxCategory}`);
    case 'noInvoice':
      return words.t(value ? 'guided.noInvoice' : 'guided.hasInvoice');
  }
}

/** The values for a sentence about an effect: the answer, the cell, what it sets, and what the line has. */
export const effectValues = (
  words: Words,
  chart: Chart,
  line: GuessableCells,
  effect: Effect,
): Record<'answer' | 'cell' | 'value' | 'present', string> => ({
  answer: answerLabel(effect.question, effect.answer, words.language),
  cell: words.t(`guided.cell.${effect.field}`),
  value: valueText(words, chart, effect.field, effect.value),
  present: valueText(words, chart, effect.field, valueOn(chart, line, effect)),
});

/** The firm's message, with the figure for each head or item where there is one. */
export function exceededText(
  {t, language}: Words,
  {check, figure}: CheckResult,
): string {
  const message = checkMessage(check, language);
  return check.per
    ? t('guided.exceededEach', {message, figure: yen(figure)})
    : message;
}
