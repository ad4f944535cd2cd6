import {
  CATEGORIES,
  accountName,
  postingName,
  type Category,
  type Chart,
} from '@/domain/chart/account';
import type {AmountOffer} from '@/domain/entry/amounts';
import type {PickItem, Group} from '@/domain/entry/choices';
import {yen} from '@/domain/money';
import {accountIdOf, textOf} from '@/domain/suggestions/descriptions';
import {TAX_RATES} from '@/domain/tax';
import type {Words} from '@/i18n/useWords';

export interface ChoiceWords {
  label: string;
  /** The account that a wording brings, or an account's code. */
  detail?: string;
  amount?: string;
}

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

export function choiceWords(
  words: Words,
  chart: Chart,
  choice: PickItem,
): ChoiceWords {
  const {t, language} = words;
  switch (choice.kind) {
    case 'account': {
      const {account, word} = choice;
      return {
        label: accountName(account, language),
        detail: word ? t('pickLists.matchedWord', {word}) : account.code,
      };
    }
    case 'sub':
      return {
        label: choice.sub?.name ?? t('pickLists.noSub'),
        detail: choice.sub?.shortCode,
      };
    case 'tax':
      return {label: t(`slip.tax.${choice.category}`)};
    case 'amount':
      return {label: amountLabel(words, choice)};
    case 'wording': {
      const {wording} = choice;
      return {
        label: textOf(wording),
        detail: postingName(chart, accountIdOf(chart, wording), null, language),
        amount: wording.line
          ? yen(wording.line.amount)
          : wording.phrase.shortCode,
      };
    }
    case 'asDescription':
      return {label: t('pickLists.asDescription', {text: choice.text})};
    default:
      return {
        label: choice.text
          ? t(`pickLists.${choice.kind}Named`, {text: choice.text})
          : t('chart.newAccount'),
      };
  }
}

const isCategory = (group: Group): group is Category =>
  CATEGORIES.includes(group as Category);

export const groupName = ({t}: Words, group: Group): string =>
  isCategory(group)
    ? t(`chart.category.${group}`)
    : t(`pickLists.group.${group}`);
