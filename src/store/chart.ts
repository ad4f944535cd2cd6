import {
  findSubAccount,
  type Account,
  type SubAccount,
} from '@/domain/chart/account';
import {
  addSubAccounts,
  putAccount,
  putSubAccount,
} from '@/domain/chart/editing';
import {
  monthsUsing,
  refuseChangeOfKind,
  removable,
  withReinstated,
  withRemoved,
  type Removed,
} from '@/domain/chart/removing';
import {addPhrases} from '@/domain/phrases';
import type {TypedName} from '@/domain/search/searchAids';
import {loadMonths, loadOldMonths} from './commit';
import {edit} from './edit';
import {selectBooks, type Thunk} from './state';

export const saveAccount = (account: Account) =>
  edit(books => {
    refuseChangeOfKind(books, account);
    return {accounts: putAccount(books, account)};
  });

export const saveSubAccount = (sub: SubAccount) =>
  edit(books => ({subAccounts: putSubAccount(books, sub)}));

/** Resolves to how many were new. */
export const saveSubAccounts =
  (accountId: string, names: readonly TypedName[]): Thunk<Promise<number>> =>
  async dispatch => {
    let added = 0;
    await dispatch(
      edit(books => {
        const subAccounts = addSubAccounts(books, accountId, names);
        added = subAccounts.length - books.subAccounts.length;
        return added ? {subAccounts} : {};
      }),
    );
    return added;
  };

/** Resolves to how many were new. */
export const addPhraseList =
  (
    accountId: string | null,
    texts: readonly TypedName[],
  ): Thunk<Promise<number>> =>
  async dispatch => {
    let added = 0;
    await dispatch(
      edit(books => {
        const phrases = addPhrases(books.phrases, accountId, texts);
        added = phrases.length - books.phrases.length;
        return added ? {phrases} : {};
      }),
    );
    return added;
  };

/** Deletes an account or sub-account that nothing uses. Resolves to the way to undo it. */
export const deleteFromChart =
  (id: string): Thunk<Promise<() => Promise<unknown>>> =>
  async (dispatch, getState) => {
    const before = selectBooks(getState());
    const sub = findSubAccount(before, id);
    if (sub) {
      await dispatch(loadMonths(monthsUsing(before, sub.accountId)));
    }
    await dispatch(loadOldMonths(Object.keys(before.oldBooks.months)));
    let removed: Removed;
    await dispatch(
      edit(books => {
        removed = removable(books, id);
        return withRemoved(books, removed);
      }),
    );
    return () => dispatch(edit(books => withReinstated(books, removed)));
  };
