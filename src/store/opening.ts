import {localDay, type Day} from '@/domain/calendar';
import type {Documents} from '@/domain/documents';
import {Refusal, problem, problemOf, type Problem} from '@/domain/problem';
import type {MonthsWriter} from '@/services/storage/bookStorage';
import {booksOpened} from './booksSlice';
import {settingsSchema, type Thunk} from './state';
import {statusChanged} from './statusSlice';

export const SLOW_READ_MS = 10_000;

/** Reads the clock, and moves the app's day if midnight has passed. */
export const refreshToday =
  (): Thunk<Day> =>
  (dispatch, getState, {now}) => {
    const today = localDay(now());
    if (today !== getState().status.today) {
      dispatch(statusChanged({today}));
    }
    return today;
  };

const claim =
  (): Thunk =>
  async (_dispatch, _getState, {claimBooks}) => {
    if (!(await claimBooks())) {
      throw new Refusal('storage.openElsewhere');
    }
  };

/** Start-up and Retry. A read that is only slow still opens the books when it ends. */
export const openBooks =
  (): Thunk =>
  async (dispatch, getState, {storage, resumeSettings}) => {
    // Once an attempt has won, a later one holds what was true before the latest saves.
    const overtaken = () => getState().status.open;
    const report = (openProblem: Problem | null) =>
      overtaken() || dispatch(statusChanged({openProblem}));
    report(null);
    const timer = setTimeout(
      () => report(problem('storage.slow')),
      SLOW_READ_MS,
    );
    try {
      await dispatch(claim());
      const {books, settings} = await storage.open(
        dispatch(refreshToday()),
        settingsSchema,
      );
      await resumeSettings(settings);
      if (!overtaken()) {
        dispatch(booksOpened(books));
        dispatch(statusChanged({open: true, openProblem: null}));
      }
    } catch (error) {
      report(problemOf(error));
    } finally {
      clearTimeout(timer);
    }
  };

/** For books that are sound while the device's own settings are not. */
export const resetSettings =
  (): Thunk =>
  async (dispatch, _getState, {storage}) => {
    await storage.clearSettings();
    await dispatch(openBooks());
  };

/**
 * Puts other books in place of whatever is stored, all at once or not at all.
 * `fill` adds their months and returns their documents. It must not `commit`:
 * no other change runs until it ends. `settle` runs once the new books are
 * stored, before they open.
 */
export const replaceBooks =
  (
    fill: (next: MonthsWriter) => Promise<Documents>,
    settle?: () => Promise<void>,
  ): Thunk =>
  (dispatch, _getState, {inTurn, storage}) =>
    inTurn(async () => {
      await dispatch(claim());
      const next = await storage.startNewBooks();
      try {
        await next.finish(await fill(next));
      } catch (error) {
        await next.abandon();
        throw error;
      }
      // The new books stand whatever happens here.
      await settle?.().catch(() => {});
      // The books in memory are no longer the stored ones, so nothing may build on them.
      dispatch(statusChanged({open: false}));
      await dispatch(openBooks());
    });

export const setUpBusiness =
  (documents: Documents): Thunk =>
  (dispatch, getState) =>
    dispatch(
      replaceBooks(async () => {
        const {books, status} = getState();
        if (books || !status.open) {
          throw new Refusal('storage.businessExists');
        }
        return documents;
      }),
    );
