import {slipsIn, type Books} from '@/domain/books';
import type {Period} from '@/domain/calendar';
import {newId} from '@/domain/id';
import {writeOwnJournal} from '@/domain/journalExport/ownJournal';
import {TEMP_FOLDER, type Device, type Outcome} from '../device/types';
import {stemOf} from './wording';

/** The period's months must be in memory. */
export async function saveOwnJournal(
  {files, fileDialogs}: Device,
  books: Books,
  period: Period,
): Promise<Outcome> {
  const path = `${TEMP_FOLDER}/${newId()}.csv`;
  const name = `${stemOf(books.business.name, period)}.csv`;
  try {
    await writeOwnJournal(books, slipsIn(books, period), path, (to, bytes) =>
      files.append(to, bytes),
    );
    return await fileDialogs.save({path, name, mime: 'text/csv'});
  } finally {
    await files.remove(path);
  }
}
