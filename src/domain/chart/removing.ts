import {slipsOf, storedMonths, type Books, type Change} from '../books';
import type {Month} from '../calendar';
import {DOCUMENT_NAMES} from '../documents';
import {byId} from '../memo';
import type {Phrase} from '../phrases';
import {Refusal} from '../problem';
import type {Slip} from '../slips/slip';
import {
  findAccount,
  findSubAccount,
  type Account,
  type SubAccount,
} from './account';
import {
  isNeededRole,
  putAccount,
  putSubAccount,
  refuseLastOfRole,
} from './editing';

/** What a deletion took out of the books. */
export interface Removed {
  account?: Account;
  subAccounts: SubAccount[];
  phrases: Phrase[];
}

/** The months in which a slip has this account. Their summaries tell, so none is read. */
export const monthsUsing = (books: Books, accountId: string): Month[] =>
  storedMonths(books).filter(month => {
    const {debits, credits} = books.summaries[month];
    return accountId in debits || accountId in credits;
  });

const isOn = (slip: Slip, id: string): boolean =>
  slip.lines.some(
    line =>
      line.debitSubId === id ||
      line.creditSubId === id ||
      line.debitAccountId === id ||
      line.creditAccountId === id,
  );

/** These go with an account, and so do not count as a use of it. */
const OWN_LISTS = ['accounts', 'subAccounts', 'phrases'];

/** Ids are unique, so the text of a document shows whether it has one, whatever its shape. */
function refuseIfInDocuments(
  books: Books,
  {id, name}: Account | SubAccount,
): void {
  const user = DOCUMENT_NAMES.find(
    each =>
      !OWN_LISTS.includes(each) && JSON.stringify(books[each]).includes(id),
  );
  if (user === 'openingBalances') {
    throw new Refusal('chart.hasOpeningBalance', {name});
  }
  if (user) {
    throw new Refusal(
      user === 'drafts' ? 'chart.usedInDraft' : 'chart.usedElsewhere',
      {name},
    );
  }
}

/** The account or sub-account with what belongs to it, if nothing uses it. The old software's slips must be in memory. */
export function removable(books: Books, id: string): Removed {
  const [account, sub] = [findAccount(books, id), findSubAccount(books, id)];
  const item = account ?? sub;
  if (!item) {
    return {subAccounts: [], phrases: []};
  }
  const onSlips = sub
    ? monthsUsing(books, sub.accountId).some(month =>
        slipsOf(books, month).some(slip => isOn(slip, id)),
      )
    : monthsUsing(books, id).length > 0;
  const onOldSlips = () =>
    Object.values(books.oldMonths ?? {}).some(slips =>
      slips.some(slip => isOn(slip, id)),
    );
  if (onSlips || onOldSlips()) {
    throw new Refusal('chart.usedOnSlips', {name: item.name});
  }
  refuseIfInDocuments(books, item);
  if (account) {
    refuseLastOfRole(
      books.accounts.filter(other => other !== account),
      account.role,
    );
  }
  return {
    account,
    subAccounts: books.subAccounts.filter(
      each => each === sub || each.accountId === id,
    ),
    phrases: books.phrases.filter(phrase => phrase.accountId === id),
  };
}

/** The same list when nothing leaves it, so that it is not written again. */
const less = <Item extends {id: string}>(
  items: Item[],
  gone: readonly Item[],
) => (gone.length ? items.filter(item => !byId(gone).has(item.id)) : items);

export const withRemoved = (books: Books, removed: Removed): Change => ({
  accounts: less(books.accounts, removed.account ? [removed.account] : []),
  subAccounts: less(books.subAccounts, removed.subAccounts),
  phrases: less(books.phrases, removed.phrases),
});

/** Undoes a deletion, unless its name or code has been taken since. */
export function withReinstated(
  books: Books,
  {account, subAccounts, phrases}: Removed,
): Change {
  if (!account) {
    return {
      subAccounts: subAccounts[0] && putSubAccount(books, subAccounts[0]),
    };
  }
  return {
    accounts: putAccount(books, account),
    subAccounts: [...less(books.subAccounts, subAccounts), ...subAccounts],
    phrases: [...less(books.phrases, phrases), ...phrases],
  };
}

/** Totals follow a corrected category by themselves. What could not follow it refuses the change. */
export function refuseChangeOfKind(books: Books, typed: Account): void {
  const before = findAccount(books, typed.id);
  if (!before) {
    return;
  }
  const {id, name, role, category} = before;
  // Such an account stands on the fixed side of its slips, which no other kind may.
  if (
    role !== typed.role &&
    isNeededRole(role) &&
    monthsUsing(books, id).length
  ) {
    throw new Refusal('chart.roleInUse', {name});
  }
  if (
    category !== typed.category &&
    books.openingBalances.some(each => each.accountId === id && each.amount)
  ) {
    throw new Refusal('chart.hasOpeningBalance', {name});
  }
}
