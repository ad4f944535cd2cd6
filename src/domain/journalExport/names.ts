import type {FirmNames} from './plan';
import type {Chart} from '../chart/account';
import {problem} from '../problem';
import {asCellText} from '../spreadsheet';
import {cutToBytes, inCp932, type Written} from './cp932';

/** Writes a name as a format can hold it, ending in `suffix`. */
export type NameWriter = (name: string, suffix: string) => Written;

export const csvName: NameWriter = (name, suffix) => ({
  text: asCellText(name) + suffix,
  notices: [],
});

const YAYOI_NAME_BYTES = 24;

export const yayoiName: NameWriter = (name, suffix) => {
  const {text, notices} = inCp932(name);
  const guarded = asCellText(text);
  const kept = cutToBytes(guarded, YAYOI_NAME_BYTES - suffix.length);
  if (guarded !== text) {
    notices.push(problem('journalExport.formula', {text: name}));
  }
  if (kept !== guarded) {
    const written = kept + suffix;
    notices.push(problem('journalExport.nameCut', {name, written}));
  }
  return {text: kept + suffix, notices};
};

/**
 * The name in the files of each account and sub-account, by id. Where two would
 * be alike, the later gets a number. The chart holds all that the client has
 * ever sent, oldest first, so the same one gets it in every export.
 */
export function writtenNames(
  {accounts, subAccounts}: Chart,
  firmNames: FirmNames,
  write: NameWriter,
): Map<string, Written> {
  const names = new Map<string, Written>();
  /** For each name that is taken, the last number given to one like it. */
  const taken = new Map<string, number>();

  function add(id: string, own: string, parent: string): void {
    const name = firmNames[id] ?? own;
    let written = write(name, '');
    const first = `${parent} ${written.text}`;
    while (taken.has(`${parent} ${written.text}`)) {
      const number = (taken.get(first) as number) + 1;
      taken.set(first, number);
      written = write(name, `(${number})`);
      written.notices.push(
        problem('journalExport.numbered', {name: own, written: written.text}),
      );
    }
    taken.set(`${parent} ${written.text}`, 1);
    names.set(id, written);
  }

  accounts.forEach(({id, name}) => add(id, name, ''));
  subAccounts.forEach(({id, name, accountId}) => add(id, name, accountId));
  return names;
}
