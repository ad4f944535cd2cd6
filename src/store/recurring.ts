import {storedMonths, type Books} from '@/domain/books';
import {addMonths, monthOf, type Day, type Month} from '@/domain/calendar';
import {refreshFavourites} from '@/domain/copying/shortcuts';
import type {Steps} from '@/domain/copying/steps';
import {memo} from '@/domain/memo';
import {withOldSlips} from '@/domain/oldBooks/withOldSlips';
import {
  changeRecurring,
  keepSchedule,
  type RecurringChange,
} from '@/domain/recurring/editing';
import {monthsOfHistory} from '@/domain/recurring/pastSlips';
import type {Series} from '@/domain/recurring/period';
import type {Recurring} from '@/domain/recurring/recurring';
import {findSchedule} from '@/domain/recurring/schedule';
import {commit} from './commit';
import {edit} from './edit';
import {runInSlices, type Watcher} from './inSlices';
import {loadPastMonths} from './oldBooks';
import {selectBooks, type Context, type Thunk} from './state';

export const editRecurring = (shown: Recurring, change: RecurringChange) =>
  edit(books => changeRecurring(books, shown, change));

/** A schedule, and what it was worked out from. */
export interface KnownSchedule {
  series: readonly Series[];
  books: Pick<Books, 'summaries' | 'recurring' | 'oldBooks'>;
  today: Day;
  through: Month;
}

export const isUpToDate = (
  known: KnownSchedule,
  {books, today, through}: Omit<KnownSchedule, 'series'>,
): boolean =>
  known.books.summaries === books.summaries &&
  known.books.recurring === books.recurring &&
  known.books.oldBooks === books.oldBooks &&
  known.today === today &&
  known.through >= through;

const slotOf = memo((_context: Context): {known?: KnownSchedule} => ({}));

/** The one that was worked out last, which may be out of date. */
export const lastSchedule =
  (): Thunk<KnownSchedule | undefined> => (_dispatch, _getState, context) =>
    slotOf(context).known;

/** Before last month, one that cannot be read only shortens the history. */
const loadHistory =
  (today: Day): Thunk =>
  async (dispatch, getState) => {
    const last = addMonths(monthOf(today), -1);
    const stored = storedMonths(withOldSlips(selectBooks(getState())));
    await dispatch(loadPastMonths(stored.filter(month => month >= last)));
    await dispatch(loadPastMonths(monthsOfHistory(today))).catch(() => {});
  };

/**
 * Works out every recurring slip's periods between frames, and stores what it
 * learns on the way. Returns the way to stop it.
 */
export const workOutSchedule =
  (through: Month, watcher: Watcher<KnownSchedule>): Thunk<() => void> =>
  (dispatch, getState, context) => {
    const {today} = getState().status;
    function* steps(): Steps<KnownSchedule> {
      yield dispatch(loadHistory(today));
      const books = selectBooks(getState());
      const schedule = yield* findSchedule(withOldSlips(books), today, through);
      const {summaries, recurring, oldBooks} = books;
      const known = {
        series: schedule.series,
        books: {summaries, recurring, oldBooks},
        today,
        through,
      };
      const keep = (latest: Books) => {
        if (!isUpToDate(known, {books: latest, today, through})) {
          return {};
        }
        const kept = keepSchedule(latest, schedule, today);
        return {...kept, ...refreshFavourites({...latest, ...kept})};
      };
      // On a full disk the list is still right, and the next Save says what is wrong.
      yield dispatch(commit(keep)).then(
        () => {},
        () => {},
      );
      return (slotOf(context).known = known);
    }
    return runInSlices(steps(), watcher);
  };
