import {
  CATEGORIES,
  accountName,
  postingName,
  type Category,
  type Chart,
} from '@/domain/chart/account';
import type {PickItem, Group} from '@/domain/entry/choices';
import {yen} from '@/domain/money';
import {accountIdOf, textOf} from '@/domain/suggestions/descriptions';
import type {Words} from '@/i18n/useWords';

export interface ChoiceWords {
  label: string;
  /** The account that a wording brings, or an account's code. */
  detail?: string;
  amount?: string;
}

export function choiceWords(
  {t, language}: Words,
  chart: Chart,
  choice: PickItem,
): ChoiceWords {
  switch (choice.kind) {
    case 'account':
      return {
        label: accountName(choice.account, language),
        detail: choice.account.code,
      };
    case 'sub':
      return {label: choice.sub?.name ?? t('entry.noSub')};
    case 'tax':
      return {label: t(`slip.tax.${choice.category}`)};
    case 'wording': {
      const {wording} = choice;
      return {
        label: textOf(wording),
        detail: postingName(chart, accountIdOf(chart, wording), null, language),
        amount: wording.line && yen(wording.line.amount),
      };
    }
    case 'asDescription':
      return {
        label: t('entry.asDescription', {text: choice.text}),
      };
    default:
      return {
        label: choice.text
          ? t(`entry.${choice.kind}Named`, {text: choice.text})
          : t('chart.newAccount'),
      };
  }
}

const isCategory = (group: Group): group is Category =>
  CATEGORIES.includes(group as Category);

export const groupName = ({t}: Words, group: Group): string =>
  isCategory(group) ? t(`chart.category.${group}`) : t(`entry.group.${group}`);
