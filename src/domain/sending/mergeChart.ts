import type {BatchContent} from '../api/batch';
import {isDefaultAccount} from '../api/firm';
import {
  requireMonths,
  storedMonths,
  type Books,
  type Change,
  type Months,
} from '../books';
import type {Account, SubAccount} from '../chart/account';
import {nameKey, newAccount} from '../chart/editing';
import {DOCUMENT_NAMES} from '../documents';
import {byId} from '../memo';
import {compareText} from '../text';
import type {DamagedMonths} from './readable';
import {NO_RECOVERY} from './recovery';

/** From an id here to the firm's, for what each side has alone and calls the same. */
function twinsOf<Item extends {id: string}>(
  own: readonly Item[],
  theirs: readonly Item[],
  keyOf: (item: Item) => string,
): Map<string, string> {
  const twins = new Map<string, string>();
  const missing = new Map(
    theirs.filter(({id}) => !byId(own).has(id)).map(it => [keyOf(it), it.id]),
  );
  for (const item of missing.size > 0 ? own : []) {
    const id = !byId(theirs).has(item.id) && missing.get(keyOf(item));
    if (id) {
      twins.set(item.id, id);
      missing.delete(keyOf(item));
    }
  }
  return twins;
}

/** As text, since an id may stand anywhere in a document and is never part of anything else. */
function withIds<Value>(value: Value, ids: Map<string, string>): Value {
  const before = JSON.stringify(value);
  let text = before;
  ids.forEach((to, from) => (text = text.split(from).join(to)));
  return text === before ? value : JSON.parse(text);
}

/** The accounts and sub-accounts that were added both here and in the firm's batch. */
export function twinIds(
  books: Books,
  batch: BatchContent,
  damaged: DamagedMonths,
): Map<string, string> {
  const canMove = ({id}: Account) =>
    !isDefaultAccount(id) &&
    !Object.values(damaged).some(lost => lost?.debits[id] || lost?.credits[id]);
  const accounts = twinsOf(
    books.accounts.filter(
      each => canMove(each) || byId(batch.accounts).has(each.id),
    ),
    batch.accounts,
    ({category, role, name}) => `${category} ${role} ${nameKey(name)}`,
  );
  const subAccounts = twinsOf<SubAccount>(
    books.subAccounts,
    batch.subAccounts,
    ({accountId, name}) =>
      `${accounts.get(accountId) ?? accountId} ${nameKey(name)}`,
  );
  return new Map([...accounts, ...subAccounts]);
}

/** Gives each twin the firm's id, wherever the books name it. */
export function joinTwins(books: Books, ids: Map<string, string>): Change {
  if (ids.size === 0) {
    return {};
  }
  requireMonths(books, storedMonths(books));
  const changedOf = (months: Months = {}): Months =>
    Object.fromEntries(
      Object.entries(months)
        .map(([month, slips]) => [month, withIds(slips, ids)] as const)
        .filter(([month, slips]) => slips !== months[month]),
    );
  return {
    ...Object.fromEntries(
      DOCUMENT_NAMES.map(name => [name, withIds(books[name], ids)]),
    ),
    months: changedOf(books.months),
    oldMonths: changedOf(books.oldMonths),
  };
}

/** The firm knows its account by the code, so one that it has never seen gives way. */
function withAccount(
  accounts: Account[],
  added: Account,
  batch: BatchContent,
): Account[] {
  const all = [...accounts, added];
  const rival = accounts.find(({code}) => code === added.code);
  if (!rival) {
    return all;
  }
  const isKnown =
    isDefaultAccount(rival.id) || byId(batch.accounts).has(rival.id);
  const moved = isKnown ? added : rival;
  const {code} = newAccount(
    [...all, ...batch.accounts],
    moved.category,
    moved.role,
  );
  return all.map(each => (each === moved ? {...each, code} : each));
}

/** The accounts and sub-accounts that the batch has and the books lack. */
export function addToChart(books: Books, batch: BatchContent): Change {
  const accounts = batch.accounts.filter(
    ({id}) => !byId(books.accounts).has(id),
  );
  const subAccounts = batch.subAccounts.filter(
    ({id}) => !byId(books.subAccounts).has(id),
  );
  const recovery = books.recovery ?? NO_RECOVERY;
  return {
    ...(accounts.length > 0 && {
      accounts: accounts
        .reduce((all, each) => withAccount(all, each, batch), books.accounts)
        .sort((a, b) => compareText(a.code, b.code)),
      recovery: {
        ...recovery,
        accounts: [...recovery.accounts, ...accounts.map(({name}) => name)],
      },
    }),
    ...(subAccounts.length > 0 && {
      subAccounts: [...books.subAccounts, ...subAccounts],
    }),
  };
}
