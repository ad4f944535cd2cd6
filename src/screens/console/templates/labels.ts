import {accountName} from '@/domain/chart/account';
import type {ChoiceSettings} from '@/domain/guided/choiceDrafts';
import type {FirmAccount} from '@/domain/guided/firmAccounts';
import type {Placeholder} from '@/domain/guided/patternParts';
import {promptOf, type TemplateContent} from '@/domain/guided/template';
import {byId} from '@/domain/memo';
import {yen} from '@/domain/money';
import type {Words} from '@/i18n/useWords';

export const accountLabel = ({language}: Words, account: FirmAccount): string =>
  `${account.code} ${accountName(account, language)}`.trim();

export const clientLabel = (
  {t}: Words,
  {businessName}: FirmAccount,
): string | undefined =>
  businessName && t('template.addedBy', {client: businessName});

export const fullAccountLabel = (
  words: Words,
  account?: FirmAccount,
): string =>
  account
    ? [accountLabel(words, account), clientLabel(words, account)]
        .filter(Boolean)
        .join(' · ')
    : words.t('template.goneAccount');

export const numberedPrompt = (
  {language}: Words,
  {questions}: TemplateContent,
  index: number,
): string => `${index + 1}. ${promptOf(questions[index], language)}`;

/** Empty for one that names no question. */
export function placeholderLabel(
  {t, language}: Words,
  {questions}: TemplateContent,
  {question: index, divides}: Placeholder,
): string {
  const question = questions[index] && promptOf(questions[index], language);
  return question && divides
    ? t('template.dividedBy', {question})
    : (question ?? '');
}

/** What a choice does, in a line. */
export function choiceSummary(
  words: Words,
  accounts: readonly FirmAccount[],
  {accountId, taxCategory, noInvoice, prints}: ChoiceSettings,
): string {
  const {t} = words;
  return [
    accountId && fullAccountLabel(words, byId(accounts).get(accountId)),
    taxCategory && t(`slip.tax.${taxCategory}`),
    noInvoice !== undefined &&
      t(noInvoice ? 'guided.noInvoice' : 'guided.hasInvoice'),
    prints && t('template.choice.printsWords', {words: prints}),
    prints === '' && t('template.choice.printsNothing'),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Undefined for a template that is never required. */
export function requirementLabel(
  {t}: Words,
  {requiredFrom}: TemplateContent,
): string | undefined {
  if (requiredFrom) {
    return t('template.required.badgeFrom', {amount: yen(requiredFrom)});
  }
  return requiredFrom === 0 ? t('template.required.badge') : undefined;
}
