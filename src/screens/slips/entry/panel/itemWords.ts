import {
  CATEGORIES,
  accountName,
  postingName,
  type Category,
  type Chart,
} from '@/domain/chart/account';
import type {AmountOffer} from '@/domain/entry/amounts';
import type {PickItem, Group} from '@/domain/entry/pickItems';
import {yen} from '@/domain/money';
import {accountIdOf, textOf} from '@/domain/suggestions/descriptions';
import {TAX_RATES} from '@/domain/tax';
import type {Words} from '@/i18n/useWords';

function amountLabel({t}: Words, offer: AmountOffer): string {
  switch (offer.action) {
    case 'takeOff':
      return t('amounts.takeOff', {line: offer.target + 1});
    case 'addTax':
      return t('amounts.addTax', {rate: TAX_RATES[offer.category]});
    default:
      return t(`amounts.${offer.action}`, {amount: yen(offer.amount)});
  }
}

export function itemLabel(words: Words, item: PickItem): string {
  const {t, language} = words;
  switch (item.kind) {
    case 'account':
      return accountName(item.account, language);
    case 'sub':
      return item.sub?.name ?? t('pickLists.noSub');
    case 'tax':
      return t(`slip.tax.${item.category}`);
    case 'amount':
      return amountLabel(words, item);
    case 'suggestion':
      return textOf(item.suggestion);
    case 'asDescription':
      return t('pickLists.asDescription', {text: item.text});
    default:
      return item.text
        ? t(`pickLists.${item.kind}Named`, {text: item.text})
        : t('chart.newAccount');
  }
}

export const matchedWord = ({t}: Words, item: PickItem): string | undefined =>
  item.kind === 'account' && item.word
    ? t('pickLists.matchedWord', {word: item.word})
    : undefined;

/** At the end of its row: a code, or the account and amount that a description brings. */
export function itemDetail(
  {language}: Words,
  chart: Chart,
  item: PickItem,
): string {
  switch (item.kind) {
    case 'account':
      return item.account.shortCode ?? item.account.code;
    case 'sub':
      return item.sub?.shortCode ?? '';
    case 'suggestion': {
      const {suggestion} = item;
      return [
        postingName(chart, accountIdOf(chart, suggestion), null, language),
        suggestion.line
          ? yen(suggestion.line.amount)
          : suggestion.phrase.shortCode,
      ]
        .filter(Boolean)
        .join('\n');
    }
    default:
      return '';
  }
}

const isCategory = (group: Group): group is Category =>
  CATEGORIES.includes(group as Category);

export const groupName = ({t}: Words, group: Group): string =>
  isCategory(group)
    ? t(`chart.category.${group}`)
    : t(`pickLists.group.${group}`);
