import {accountName} from '@/domain/chart/account';
import type {FirmAccount} from '@/domain/guided/firmAccounts';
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
