import {storedMonths, type Books, type Months} from '@/domain/books';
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
import {monthsLearnedFrom} from '@/domain/recurring/pastSlips';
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

interface Slot {
  known?: KnownSchedule;
  /** The slips whose recurring slips have been stored. */
  learned?: {today: Day; months: Months};
}

const slotOf = memo((_context: Context): Slot => ({}));

/** The one that was worked out last, which may be out of date. */
export const lastSchedule =
  (): Thunk<KnownSchedule | undefined> => (_dispatch, _getState, context) =>
    slotOf(context).known;

/** Before last month, one that cannot be read only shortens the history. */
const loadLearnedMonths =
  (today: Day): Thunk =>
  async (dispatch, getState) => {
    const last = addMonths(monthOf(today), -1);
    const stored = storedMonths(withOldSlips(selectBooks(getState())));
    await dispatch(loadPastMonths(stored.filter(month => month >= last)));
    await dispatch(loadPastMonths(monthsLearnedFrom(today))).catch(() => {});
  };

/**
 * Works out every recurring slip's periods between frames, and stores what it
 * learns on the way. Returns the way to stop it.
 */
export const workOutSchedule =
  (through: Month, watcher: Watcher<KnownSchedule>): Thunk<() => void> =>
  (dispatch, getState, context) => {
    const {today} = getState().status;
    const slot = slotOf(context);
    function* steps(): Steps<KnownSchedule> {
      yield dispatch(loadLearnedMonths(today));
      const {summaries, recurring, oldBooks} = selectBooks(getState());
      const past = withOldSlips(selectBooks(getState()));
      const learnedFrom =
        slot.learned?.today === today ? slot.learned.months : undefined;
      const schedule = yield* findSchedule(past, today, through, learnedFrom);
      const books = {summaries, recurring, oldBooks};
      const known = {series: schedule.series, books, today, through};
      let learned = slot.learned;
      const keep = (latest: Books) => {
        if (!isUpToDate(known, {books: latest, today, through})) {
          return {};
        }
        learned = {today, months: past.months};
        const kept = keepSchedule(latest, schedule, today);
        return {...kept, ...refreshFavourites({...latest, ...kept})};
      };
      // Storing takes a slice of its own.
      yield Promise.resolve();
      yield dispatch(commit(keep)).then(
        () => {
          slot.learned = learned;
        },
        // On a full disk the list is still right, and the next Save says what is wrong.
        () => {},
      );
      slot.known = known;
      return known;
    }
    return runInSlices(steps(), watcher);
  };
