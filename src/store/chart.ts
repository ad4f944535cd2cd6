import type {Account, SubAccount} from '../domain/chart/account';
import {putAccount, putSubAccount} from '../domain/chart/editing';
import {addPhrases} from '../domain/phrases';
import {commit} from './commit';

export const saveAccount = (account: Account) =>
  commit(books => ({accounts: putAccount(books, account)}));

export const saveSubAccount = (sub: SubAccount) =>
  commit(books => ({subAccounts: putSubAccount(books, sub)}));

export const savePhrases = (
  accountId: string | null,
  lines: readonly string[],
) => commit(books => ({phrases: addPhrases(books.phrases, accountId, lines)}));
