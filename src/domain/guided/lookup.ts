import {memo} from '../memo';
import type {Template} from './template';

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

export const fitsLine = ({accountId}: Template, line: LineAccounts): boolean =>
  accountId === line.debitAccountId || accountId === line.creditAccountId;
