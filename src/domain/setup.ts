import type {EntityType} from './business';
import type {Role} from './chart/account';
import {defaultChart} from './chart/defaultChart';
import {
  checkedName,
  isCalled,
  nameKey,
  newAccount,
  putAccount,
} from './chart/editing';
import {starterPhrases} from './chart/starterPhrases';
import {emptyDocuments, type Documents} from './documents';
import {newId} from './id';
import {tidy, type Language} from './text';

export interface SetupAnswers {
  name: string;
  entityType: EntityType;
  fiscalStartMonth: number;
  cash: number;
  pettyCash: number;
  /** The first is the chart's own deposit account, which may go unnamed. */
  banks: {name: string; reading?: string; balance: number}[];
}

/** The books of a new business. */
export function startBooks(
  answers: SetupAnswers,
  language: Language,
  now: string,
): Documents {
  let accounts = defaultChart(answers.entityType);
  const withRole = (role: Role) =>
    accounts.filter(each => each.role === role)[0];
  const balances = new Map([
    [withRole('cash').id, answers.cash],
    [withRole('pettyCash').id, answers.pettyCash],
  ]);
  answers.banks.forEach(({name, reading = '', balance}, index) => {
    // 当座預金 is in the chart already, so that name means that account.
    const named = accounts.find(
      each =>
        each.role === 'bank' &&
        !balances.has(each.id) &&
        isCalled(each, nameKey(name)),
    );
    const bank =
      named ??
      (index === 0 ? withRole('bank') : newAccount(accounts, 'asset', 'bank'));
    if (!named && (tidy(name) || (index > 0 && balance !== 0))) {
      accounts = putAccount(
        {accounts, subAccounts: []},
        {...bank, name, reading},
      );
    }
    balances.set(bank.id, balance);
  });
  return {
    ...emptyDocuments(),
    business: {
      id: newId(),
      name: checkedName(answers.name),
      entityType: answers.entityType,
      fiscalStartMonth: answers.fiscalStartMonth,
      firmId: null,
      linkStatus: 'none',
      createdAt: now,
    },
    accounts,
    openingBalances: [...balances]
      .filter(([, amount]) => amount !== 0)
      .map(([accountId, amount]) => ({accountId, subAccountId: null, amount})),
    phrases: starterPhrases(language),
  };
}
