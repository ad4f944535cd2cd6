import {NO_SLIPS, type Books, type Change, type Months} from '@/domain/books';
import {monthOf, type Month} from '@/domain/calendar';
import {SLIPS_A_STEP, type Steps} from '@/domain/copying/steps';
import type {Journal} from '@/domain/journalFile/entry';
import {readJournal} from '@/domain/journalFile/readJournal';
import {byId} from '@/domain/memo';
import {NameResolver, settleAccounts} from '@/domain/oldBooks/chartForImport';
import type {Assignments} from '@/domain/oldBooks/matching';
import {findNewEntries, type NewEntries} from '@/domain/oldBooks/newEntries';
import {
  addOldSlips,
  hasLongDescription,
  removeOldSlips,
  slipsOfEntry,
} from '@/domain/oldBooks/oldSlips';
import {Refusal} from '@/domain/problem';
import type {Slip} from '@/domain/slips/slip';
import type {PickedFile} from '@/services/device/types';
import {readPickedJournal} from '@/services/journalFile';
import {commit, loadOldMonths} from './commit';
import {learnHabits} from './habits';
import {runInSlices} from './inSlices';
import {selectBooks, type Thunk} from './state';

/** More in one write would hold up the screen, and Cancel with it. */
const SLIPS_A_WRITE = 2000;

export interface Job {
  signal: Pick<AbortSignal, 'aborted'>;
  /** From 0 to 1. */
  onProgress(done: number): void;
}

function stopIfCancelled({signal}: Job): void {
  if (signal.aborted) {
    throw new Refusal('oldBooks.cancelled');
  }
}

const inSlices = <Result>(steps: Steps<Result>, job: Job): Promise<Result> =>
  new Promise((done, failed) => {
    runInSlices(steps, {done, failed, paused: () => stopIfCancelled(job)});
  });

/** A file that has been read, and waits for its accounts to be settled. */
export interface OldFile extends Omit<Journal, 'entries'> {
  name: string;
  entries: NewEntries;
}

export const readOldFile =
  (picked: PickedFile, job: Job): Thunk<Promise<OldFile>> =>
  async (dispatch, getState, {device}) => {
    const bytes = await readPickedJournal(device.files, picked, () =>
      stopIfCancelled(job),
    );
    const journal = await inSlices(readJournal(bytes, job.onProgress), job);
    const months = new Set(journal.entries.map(entry => monthOf(entry.date)));
    await dispatch(loadOldMonths([...months]));
    const entries = await inSlices(
      findNewEntries(selectBooks(getState()), journal.entries),
      job,
    );
    return {...journal, name: picked.name, entries};
  };

export interface BroughtIn {
  entries: number;
  /** Entries with an account that the user left out. */
  leftOut: number;
  /** Entries with a description longer than a slip's. */
  shortened: number;
}

function* slipsOf(
  {byMonth, count}: NewEntries,
  names: NameResolver,
  now: string,
  job: Job,
): Steps<{months: Map<Month, Slip[]>; counts: BroughtIn}> {
  const months = new Map<Month, Slip[]>();
  const counts = {entries: 0, leftOut: 0, shortened: 0};
  for (const [month, entries] of byMonth) {
    const slips: Slip[] = [];
    months.set(month, slips);
    for (const entry of entries) {
      const made = slipsOfEntry(entry, names, now);
      slips.push(...made);
      counts[made.length ? 'entries' : 'leftOut']++;
      counts.shortened += made.length && hasLongDescription(entry) ? 1 : 0;
      const seen = counts.entries + counts.leftOut;
      if (seen % SLIPS_A_STEP === 0) {
        job.onProgress(seen / count / 2);
        yield;
      }
    }
  }
  return {months, counts};
}

/** Takes back what an import that did not finish has written. */
function undone(books: Books, before: Books, madeIds: Set<string>): Change {
  const oldMonths: Months = {};
  for (const [month, count] of Object.entries(books.oldBooks.months)) {
    if (count !== before.oldBooks.months[month]) {
      oldMonths[month] = before.oldMonths?.[month] ?? NO_SLIPS;
    }
  }
  return {
    oldMonths,
    oldBooks: before.oldBooks,
    accounts: books.accounts.filter(({id}) => !madeIds.has(id)),
    subAccounts: books.subAccounts.filter(({id}) => !madeIds.has(id)),
  };
}

/**
 * Writes the accounts and then the slips, a part at a time. Cancel or a failure
 * takes them back. After a kill, the same file brings in the rest.
 */
export const bringInOldSlips =
  (
    entries: NewEntries,
    {
      assignments,
      addsSubAccounts,
    }: {assignments: Assignments; addsSubAccounts: boolean},
    job: Job,
  ): Thunk<Promise<BroughtIn>> =>
  async (dispatch, getState, {now}) => {
    const before = selectBooks(getState());
    const madeIds = new Set<string>();
    try {
      const settled = await dispatch(
        commit(books => {
          const change = settleAccounts(books, entries.accounts, assignments);
          change.accounts
            .filter(({id}) => !byId(books.accounts).has(id))
            .forEach(({id}) => madeIds.add(id));
          return change;
        }),
      );
      const names = new NameResolver(settled, addsSubAccounts);
      const {months, counts} = await inSlices(
        slipsOf(entries, names, now().toISOString(), job),
        job,
      );
      names.added.forEach(({id}) => madeIds.add(id));
      await dispatch(
        commit(books => ({
          subAccounts: [...books.subAccounts, ...names.added],
        })),
      );
      for (const [index, [month, slips]] of [...months].entries()) {
        for (let at = 0; at < slips.length; at += SLIPS_A_WRITE) {
          const part = slips.slice(at, at + SLIPS_A_WRITE);
          stopIfCancelled(job);
          await dispatch(commit(books => addOldSlips(books, month, part)));
        }
        job.onProgress((1 + (index + 1) / months.size) / 2);
      }
      dispatch(learnHabits());
      return counts;
    } catch (error) {
      await dispatch(commit(books => undone(books, before, madeIds)));
      throw error;
    }
  };

export const removeOldBooks = (): Thunk => async dispatch => {
  await dispatch(commit(removeOldSlips));
  dispatch(learnHabits());
};
