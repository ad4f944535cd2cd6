import type {Change} from '../books';
import {
  findAccount,
  isProfitAndLoss,
  type Account,
  type Chart,
  type SubAccount,
} from '../chart/account';
import {
  MAX_SUB_ACCOUNTS,
  isCalled,
  nameKey,
  nameProblem,
  newAccount,
  newSubAccount,
  putAccount,
} from '../chart/editing';
import type {Documents} from '../documents';
import type {Names} from '../journalFile/entry';
import {NAME_LIMIT, cut} from '../text';
import {
  roleOf,
  sourceKey,
  type Assignments,
  type NewKind,
  type OldAccount,
} from './matching';

const fitted = (name: string): string => cut(name, NAME_LIMIT).kept;

/** A bank goes by its own name, unless another account has that. */
export function newNameOf(chart: Chart, {account, bank}: OldAccount): string {
  const key = nameKey(bank);
  const taken = chart.accounts.some(each => isCalled(each, key));
  return fitted(bank && !taken ? bank : `${account} ${bank}`);
}

function accountFor(chart: Chart, source: OldAccount, kind: NewKind): Account {
  const name = newNameOf(chart, source);
  const key = nameKey(name);
  const category = kind === 'bank' ? 'asset' : kind;
  // Two spellings of one name in the file make one account.
  return (
    chart.accounts.find(each => isCalled(each, key)) ?? {
      ...newAccount(chart.accounts, category, roleOf(kind, name)),
      name,
      ...(isProfitAndLoss(category) && {defaultTax: source.taxCategory}),
    }
  );
}

/** Adds the accounts that the user chose to add, and remembers every assignment. */
export function settleAccounts(
  books: Documents,
  sources: readonly OldAccount[],
  assignments: Assignments,
): Required<Pick<Change, 'accounts' | 'oldBooks'>> {
  const {subAccounts, oldBooks} = books;
  const matches = new Map(Object.entries(oldBooks.matches));
  let {accounts} = books;
  for (const source of sources) {
    const assignment = assignments.get(source.id);
    if (assignment?.to === 'new') {
      const chart = {accounts, subAccounts};
      const account = accountFor(chart, source, assignment.kind);
      accounts = putAccount(chart, account);
      matches.set(source.id, account.id);
    } else if (assignment?.to === 'account') {
      matches.set(source.id, assignment.accountId);
    } else {
      matches.set(source.id, null);
    }
  }
  return {
    accounts,
    oldBooks: {...oldBooks, matches: Object.fromEntries(matches)},
  };
}

export interface Posted {
  account: Account;
  subId: string | null;
}

/** The sub-account that these names call for under this account; empty for none. */
function subNameOf(names: Names, account: Account): string {
  if (sourceKey(names) !== names.account) {
    return isCalled(account, nameKey(names.account)) ? names.sub : '';
  }
  // freee names the other party on the side of the cash or the bank too.
  const money = ['cash', 'pettyCash', 'bank'].includes(account.role);
  return fitted(names.sub || (money ? '' : names.party));
}

/** Turns the old software's names into this chart's ids, once the accounts are settled. */
export class NameResolver {
  /** The sub-accounts that it has had to make. */
  readonly added: SubAccount[] = [];
  private readonly subIds = new Map<string, string>();
  private readonly known = new Map<string, Posted | undefined>();

  constructor(
    private readonly books: Chart & Pick<Documents, 'oldBooks'>,
    private readonly addsSubAccounts: boolean,
  ) {
    for (const {id, accountId, name} of books.subAccounts) {
      this.subIds.set(`${accountId} ${nameKey(name)}`, id);
    }
  }

  /** Undefined for a name that the user chose to leave out. */
  resolve(names: Names): Posted | undefined {
    const key = `${names.account}\n${names.sub}\n${names.party}`;
    if (!this.known.has(key)) {
      const {books} = this;
      const id = books.oldBooks.matches[sourceKey(names)] ?? null;
      const account = findAccount(books, id);
      this.known.set(
        key,
        account && {
          account,
          subId: this.subId(account, subNameOf(names, account)),
        },
      );
    }
    return this.known.get(key);
  }

  private subId(account: Account, name: string): string | null {
    const key = `${account.id} ${nameKey(name)}`;
    const room = this.subIds.size < MAX_SUB_ACCOUNTS;
    if (
      this.addsSubAccounts &&
      room &&
      !this.subIds.has(key) &&
      !nameProblem(name)
    ) {
      const sub = newSubAccount(account.id, name);
      this.added.push(sub);
      this.subIds.set(key, sub.id);
    }
    return this.subIds.get(key) ?? null;
  }
}
