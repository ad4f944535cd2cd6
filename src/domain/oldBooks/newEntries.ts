import type {Books} from '../books';
import {monthOf, type Month} from '../calendar';
import {SLIPS_A_STEP, addTo, type Steps} from '../copying/steps';
import type {JournalEntry} from '../journalFile/entry';
import {byId} from '../memo';
import {EntryIds, idInEntry} from './ids';
import {countUse, type OldAccount} from './matching';

export interface NewEntry extends JournalEntry {
  idStart: string;
}

/** What a file has that has not been brought in before. */
export interface NewEntries {
  byMonth: Map<Month, NewEntry[]>;
  count: number;
  alreadyHere: number;
  /** Most used first. */
  accounts: OldAccount[];
}

/** The old months that the entries fall in must be in memory. */
export function* findNewEntries(
  {oldMonths = {}}: Pick<Books, 'oldMonths'>,
  entries: readonly JournalEntry[],
): Steps<NewEntries> {
  const ids = new EntryIds();
  const byMonth = new Map<Month, NewEntry[]>();
  const accounts = new Map<string, OldAccount>();
  let count = 0;
  for (const [at, entry] of entries.entries()) {
    const month = monthOf(entry.date);
    const idStart = ids.next(entry);
    const known = oldMonths[month] && byId(oldMonths[month]);
    if (!known?.has(idInEntry(idStart, 0))) {
      count++;
      addTo(byMonth, month, {...entry, idStart});
      for (const line of entry.lines) {
        countUse(accounts, line, 'debit');
        countUse(accounts, line, 'credit');
      }
    }
    if (at % SLIPS_A_STEP === 0) {
      yield;
    }
  }
  return {
    byMonth,
    count,
    alreadyHere: entries.length - count,
    accounts: [...accounts.values()].sort((a, b) => b.lineCount - a.lineCount),
  };
}
