import type {ClientAccount} from '../api/firm';
import {accountKey} from '../chart/accountSearch';
import {everyDefaultAccount} from '../chart/defaultChart';
import type {Account} from '../chart/account';
import {byId} from '../memo';
import {searchKey} from '../search/match';
import {compareText} from '../text';
import type {Template} from './template';

/** An account that a firm can write a template for. */
export interface FirmAccount extends Account {
  /** The client that added it; absent for a default account. */
  businessName?: string;
  key: string;
}

/** The default chart, then what clients added. */
export const firmAccounts = (
  added: readonly ClientAccount[],
): FirmAccount[] => [
  ...everyDefaultAccount().map(account => ({
    ...account,
    key: accountKey(account),
  })),
  ...Array.from(byId(added).values(), account => ({
    ...account,
    key: accountKey(account) + searchKey(account.businessName),
  })),
];

export interface ListedTemplate {
  template: Template;
  /** Absent once the client that added it has been unlinked. */
  account?: FirmAccount;
  key: string;
}

/** In the order of their accounts' codes, to be found by name, account or question. */
export const listedTemplates = (
  templates: readonly Template[],
  accounts: readonly FirmAccount[],
): ListedTemplate[] =>
  templates
    .map(template => {
      const {name, englishName = '', questions, accountId} = template;
      const account = byId(accounts).get(accountId);
      const prompts = questions.flatMap(each => [
        each.prompt,
        each.englishPrompt ?? '',
      ]);
      const key = searchKey(name, englishName, ...prompts);
      return {template, account, key: key + (account?.key ?? '')};
    })
    .sort((a, b) => compareText(a.account?.code ?? '', b.account?.code ?? ''));
