import type {OpeningBalance} from '../business';
import type {Account, Role} from '../chart/account';
import {refuse} from '../problem';
import {parseBalance} from '../typing/amount';

const MONEY_ROLES: readonly Role[] = ['cash', 'pettyCash', 'bank'];

type Place = Omit<OpeningBalance, 'amount'>;

const isAt = (balance: Place, place: Place) =>
  balance.accountId === place.accountId &&
  balance.subAccountId === place.subAccountId;

/**
 * One for each cash, petty-cash and bank account, and for each sub-account of
 * theirs that has a balance. A hidden account is listed only while it has one.
 */
export function moneyBalances(
  accounts: readonly Account[],
  openingBalances: readonly OpeningBalance[],
): OpeningBalance[] {
  return accounts
    .filter(account => MONEY_ROLES.includes(account.role))
    .flatMap(({id, hidden}) => {
      const own = openingBalances.filter(each => each.accountId === id);
      return hidden || own.some(each => !each.subAccountId)
        ? own
        : [{accountId: id, subAccountId: null, amount: 0}, ...own];
    });
}

export function putOpeningBalance(
  balances: readonly OpeningBalance[],
  {accountId, subAccountId}: Place,
  typed: string,
): OpeningBalance[] {
  const {value: amount, problem} = parseBalance(typed);
  refuse(problem);
  const others = balances.filter(
    each => !isAt(each, {accountId, subAccountId}),
  );
  return amount ? [...others, {accountId, subAccountId, amount}] : others;
}
