import type {Account, SubAccount} from '@/domain/chart/account';
import {putAccount, putSubAccount} from '@/domain/chart/editing';
import {addPhrases} from '@/domain/phrases';
import {edit} from './edit';

export const saveAccount = (account: Account) =>
  edit(books => ({accounts: putAccount(books, account)}));

export const saveSubAccount = (sub: SubAccount) =>
  edit(books => ({subAccounts: putSubAccount(books, sub)}));

export const savePhrases = (
  accountId: string | null,
  lines: readonly string[],
) => edit(books => ({phrases: addPhrases(books.phrases, accountId, lines)}));
