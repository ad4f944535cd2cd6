import {localDay, type Day} from '@/domain/calendar';
import type {Documents} from '@/domain/documents';
import {Refusal, problem, problemOf, type Problem} from '@/domain/problem';
import type {MonthsWriter} from '@/services/storage/newBooks';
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

/** In a turn, so that neither Retry nor a restore runs beside it. */
const upgradeBooks =
  (): Thunk =>
  async (dispatch, getState, {inTurn, storage}) => {
    const show = (upgradePercent: number | null) =>
      upgradePercent === getState().status.upgradePercent ||
      dispatch(statusChanged({upgradePercent}));
    try {
      await inTurn(() =>
        storage.upgrade(fraction => show(Math.floor(fraction * 100))),
      );
    } finally {
      show(null);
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
    const startTimer = () =>
      setTimeout(() => report(problem('storage.slow')), SLOW_READ_MS);
    report(null);
    let timer = startTimer();
    try {
      await dispatch(claim());
      if (await storage.needsUpgrade()) {
        // An upgrade takes as long as the books are large, and shows its own progress.
        clearTimeout(timer);
        report(null);
        await dispatch(upgradeBooks());
        timer = startTimer();
      }
      const {books, settings} = await storage.open(
        dispatch(refreshToday()),
        settingsSchema,
      );
      await resumeSettings(settings);
      if (!overtaken()) {
        dispatch(booksOpened(books));
        // With the day, for the slices that have only now been read back.
        const {today} = getState().status;
        dispatch(statusChanged({open: true, openProblem: null, today}));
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
