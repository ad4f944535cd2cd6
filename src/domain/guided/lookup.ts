import {memo} from '../memo';
import {accountsOf, type Template} from './template';

export interface LineAccounts {
  debitAccountId: string | null;
  creditAccountId: string | null;
}

/** The templates for a line's debit account, then its credit account. A pair always gives the same array. */
export const templateLookup = memo((templates: readonly Template[]) => {
  const found = new Map<string, readonly Template[]>();
  return ({debitAccountId, creditAccountId}: LineAccounts) => {
    const pair = `${debitAccountId}/${creditAccountId}`;
    const fitting =
      found.get(pair) ??
      [...new Set([debitAccountId, creditAccountId])].flatMap(id =>
        templates.filter(({accountId}) => accountId === id),
      );
    found.set(pair, fitting);
    return fitting;
  };
});

export const hasAccount = (
  line: LineAccounts,
  accountId: string | null | undefined,
): boolean =>
  !!accountId &&
  (accountId === line.debitAccountId || accountId === line.creditAccountId);

const reachableAccounts = memo(accountsOf);

/** The side with the template's account, or else with one that the template can move a line to. */
export function sideFor(
  template: Template,
  line: LineAccounts,
): 'debit' | 'credit' | undefined {
  const found = reachableAccounts(template).find(id => hasAccount(line, id));
  if (!found) {
    return undefined;
  }
  return found === line.debitAccountId ? 'debit' : 'credit';
}

export const fitsLine = (template: Template, line: LineAccounts): boolean =>
  sideFor(template, line) !== undefined;
