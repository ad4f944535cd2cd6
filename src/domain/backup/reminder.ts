import {loadedMonths, type Books} from '../books';
import {daysBetween, localDay, type Day} from '../calendar';

/** A backup is recent for this long. */
const RECENT_DAYS = 7;
/** So much new work is worth a backup on the very day. */
const MUCH_WORK = 20;

type Work = Pick<Books, 'months' | 'unlinkedReceipts'>;

interface Times {
  backedUpAt?: string;
  /** Of the latest change that is no slip or receipt. */
  editedAt?: string | null;
}

/** When each edit, slip and receipt that is newer than `since` was stored, recent months first. */
function* workSince(
  books: Work,
  since: string,
  editedAt: string,
): Generator<string> {
  if (editedAt > since) {
    yield editedAt;
  }
  for (const {capturedAt} of books.unlinkedReceipts) {
    if (capturedAt > since) {
      yield capturedAt;
    }
  }
  for (const month of [...loadedMonths(books)].reverse()) {
    yield* books.months[month]
      .filter(slip => slip.updatedAt > since)
      .map(slip => slip.updatedAt);
  }
}

/**
 * Whether there is work that no recent backup holds, beyond today's first few
 * slips. Slips are read from the books, so that a Save has nothing more to write.
 */
export function isBackupDue(
  books: Work,
  {backedUpAt, editedAt}: Times,
  today: Day,
): boolean {
  if (
    backedUpAt &&
    daysBetween(localDay(new Date(backedUpAt)), today) < RECENT_DAYS
  ) {
    return false;
  }
  const midnight = new Date(`${today}T00:00:00`).toISOString();
  let count = 0;
  for (const storedAt of workSince(books, backedUpAt ?? '', editedAt ?? '')) {
    if (storedAt < midnight || ++count >= MUCH_WORK) {
      return true;
    }
  }
  return false;
}
