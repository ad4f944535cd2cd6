import {newId} from '../id';
import {upsert} from '../memo';
import {Refusal, problem, refuse, type Problem} from '../problem';
import {fold} from '../search/match';
import {TakenCodes, checkedAids, type TypedName} from '../search/searchAids';
import {NAME_LIMIT, compareText, lengthOf, tidy} from '../text';
import {narrow} from '../typing/width';
import {
  findAccount,
  findSubAccount,
  isProfitAndLoss,
  type Account,
  type Category,
  type Chart,
  type Role,
  type SubAccount,
} from './account';

export const MAX_ACCOUNTS = 2_000;
export const MAX_SUB_ACCOUNTS = 20_000;
const CODE_LIMIT = 20;

/** Without one of each, a type of slip could not be written. */
export const isNeededRole = (role: Role): boolean =>
  role === 'cash' || role === 'sales' || role === 'purchase';

export function refuseLastOfRole(left: readonly Account[], role: Role): void {
  if (
    isNeededRole(role) &&
    !left.some(each => each.role === role && !each.hidden)
  ) {
    throw new Refusal('chart.lastOfRole');
  }
}

export const ROLES_BY_CATEGORY: Record<Category, readonly Role[]> = {
  asset: ['other', 'bank', 'cash', 'pettyCash'],
  liability: ['other'],
  equity: ['other'],
  revenue: ['other', 'sales'],
  expense: ['other', 'purchase'],
};

const FIRST_CODE: Record<Category, number> = {
  asset: 181,
  liability: 351,
  equity: 441,
  revenue: 521,
  expense: 751,
};
const FIRST_BANK_CODE = 122;

export function nameProblem(typed: string): Problem | undefined {
  if (lengthOf(typed) > NAME_LIMIT) {
    return problem('chart.nameTooLong', {limit: NAME_LIMIT});
  }
  return tidy(narrow(typed)) ? undefined : problem('chart.nameMissing');
}

export function checkedName(typed: string): string {
  refuse(nameProblem(typed));
  return tidy(typed);
}

/** Names that differ only in width, case or spacing would pass for each other in a pick-list. */
export const nameKey = (name: string): string =>
  fold(narrow(name)).replace(/ /g, '');

/** In either language. */
export const isCalled = (account: Account, key: string): boolean =>
  nameKey(account.name) === key || nameKey(account.englishName) === key;

function refuseTwin(twin: {hidden: boolean} | undefined, name: string): void {
  if (twin) {
    throw new Refusal(twin.hidden ? 'chart.nameHidden' : 'chart.nameTaken', {
      name,
    });
  }
}

function freeCode(accounts: readonly Account[], first: number): string {
  const taken = new Set(accounts.map(account => account.code));
  let code = first;
  while (taken.has(String(code))) {
    code++;
  }
  return String(code);
}

export const usualTax = (category: Category): Account['defaultTax'] =>
  isProfitAndLoss(category) ? 'taxable10' : 'outOfScope';

/** An account to fill in, with the next free code for its kind. */
export const newAccount = (
  accounts: readonly Account[],
  category: Category,
  role: Role = 'other',
): Account => ({
  id: newId(),
  code: freeCode(
    accounts,
    role === 'bank' ? FIRST_BANK_CODE : FIRST_CODE[category],
  ),
  name: '',
  reading: '',
  englishName: '',
  category,
  role,
  defaultTax: usualTax(category),
  hidden: false,
});

/** Adds or changes an account, and returns the accounts in code order. */
export function putAccount(chart: Chart, typed: Account): Account[] {
  const before = findAccount(chart, typed.id);
  const name = checkedName(typed.name);
  const {reading = '', shortCode} = checkedAids(typed);
  const account: Account = {
    ...typed,
    code: tidy(narrow(typed.code)),
    name,
    reading,
    shortCode,
    englishName: before && before.name !== name ? '' : typed.englishName,
  };
  if (!account.code || account.code.length > CODE_LIMIT) {
    throw new Refusal('chart.codeLength', {limit: CODE_LIMIT});
  }
  const others = chart.accounts.filter(other => other.id !== account.id);
  const sameCode = others.find(
    other => fold(other.code) === fold(account.code),
  );
  if (sameCode && before?.code !== account.code) {
    throw new Refusal('chart.codeTaken', {name: sameCode.name});
  }
  if (shortCode) {
    new TakenCodes(
      others.flatMap(other => [
        [other.code, other.name],
        [other.shortCode, other.name],
      ]),
    ).claim(shortCode, name);
  }
  if (before?.name !== name) {
    const key = nameKey(name);
    refuseTwin(
      others.find(other => isCalled(other, key)),
      name,
    );
  }
  if (others.length >= MAX_ACCOUNTS) {
    throw new Refusal('chart.tooManyAccounts', {limit: MAX_ACCOUNTS});
  }
  const accounts = upsert(chart.accounts, account);
  refuseLastOfRole(accounts, (before ?? account).role);
  return accounts.sort((a, b) => compareText(a.code, b.code));
}

export const newSubAccount = (accountId: string, name: string): SubAccount => ({
  id: newId(),
  accountId,
  name,
  hidden: false,
});

/** An account's sub-accounts, with their short codes. */
function siblingsIn(chart: Chart, accountId: string, exceptId?: string) {
  if (!findAccount(chart, accountId)) {
    throw new Refusal('settings.accountMissing');
  }
  const siblings = chart.subAccounts.filter(
    sub => sub.accountId === accountId && sub.id !== exceptId,
  );
  const codes = new TakenCodes(siblings.map(sub => [sub.shortCode, sub.name]));
  return {siblings, codes};
}

function refuseTooMany(subAccounts: readonly SubAccount[]): void {
  if (subAccounts.length > MAX_SUB_ACCOUNTS) {
    throw new Refusal('chart.tooManySubAccounts', {limit: MAX_SUB_ACCOUNTS});
  }
}

export function putSubAccount(chart: Chart, typed: SubAccount): SubAccount[] {
  const before = findSubAccount(chart, typed.id);
  // Slips name it together with its account, so it never moves to another.
  const {accountId} = before ?? typed;
  const {siblings, codes} = siblingsIn(chart, accountId, typed.id);
  const name = checkedName(typed.name);
  const sub = {...typed, name, accountId, ...checkedAids(typed)};
  if (before?.name !== name) {
    const key = nameKey(name);
    refuseTwin(
      siblings.find(other => nameKey(other.name) === key),
      name,
    );
  }
  codes.claim(sub.shortCode, name);
  const subAccounts = upsert(chart.subAccounts, sub);
  refuseTooMany(subAccounts);
  return subAccounts;
}

/** Names that the account already has are passed over. */
export function addSubAccounts(
  chart: Chart,
  accountId: string,
  names: readonly TypedName[],
): SubAccount[] {
  const {siblings, codes} = siblingsIn(chart, accountId);
  const keys = new Set(siblings.map(sub => nameKey(sub.name)));
  const subAccounts = chart.subAccounts.slice();
  for (const typed of names) {
    const name = checkedName(typed.text);
    const key = nameKey(name);
    if (!keys.has(key)) {
      const sub = {...newSubAccount(accountId, name), ...checkedAids(typed)};
      codes.claim(sub.shortCode, name);
      keys.add(key);
      subAccounts.push(sub);
      refuseTooMany(subAccounts);
    }
  }
  return subAccounts;
}
