import {
  noteReceipts,
  receiptsOn,
  type ReceiptFiles,
} from '@/domain/backup/contents';
import {
  DOCUMENTS,
  LABEL,
  LOST_MONTHS,
  RECEIPTS_FOLDER,
  monthEntry,
  type Label,
  type LostMonths,
} from '@/domain/backup/layout';
import {storedMonths, type Books} from '@/domain/books';
import type {Month} from '@/domain/calendar';
import {DOCUMENT_NAMES} from '@/domain/documents';
import {sum} from '@/domain/money';
import type {Slip} from '@/domain/slips/slip';
import type {Files} from '../device/types';
import {FORMAT} from '../storage/layout';
import {ArchiveWriter} from './archiveWriter';
import {reached, type Job} from './job';

/** For the progress bar: a slip takes about as long as this much of a receipt. */
const SLIP_WEIGHT = 2000;

export interface Source {
  books: Books;
  /** Asked once for each month; the slips are let go before the next. Null when they are damaged. */
  slipsOf(month: Month): Promise<readonly Slip[] | null>;
  time: Date;
}

/** What a backup holds beside its slips, and what it lacks. */
export interface Holdings {
  receipts: number;
  /** Named by the books, but without a file. They stop neither a backup nor a restore. */
  missingReceipts: number;
  /** Nor do these: refusing would leave every sound month without a backup. */
  lostMonths: LostMonths;
}

/** The size of each file in the receipts folder, by its path. */
export async function receiptSizes(files: Files): Promise<Map<string, number>> {
  const listed = await files.list(RECEIPTS_FOLDER);
  return new Map(
    listed.map(({name, size}) => [`${RECEIPTS_FOLDER}/${name}`, size]),
  );
}

export async function writeBackup(
  files: Files,
  path: string,
  {books, slipsOf, time}: Source,
  job: Job,
): Promise<Holdings> {
  const archive = new ArchiveWriter(files, path, time);
  const sizes = await receiptSizes(files);
  const months = storedMonths(books);
  const weightOf = (month: Month) => books.summaries[month].slips * SLIP_WEIGHT;
  const total = sum([...months.map(weightOf), ...sizes.values()]);
  let done = 0;

  const label: Label = {format: FORMAT, createdAt: time.toISOString()};
  await archive.addText(LABEL, JSON.stringify(label));
  const documents = DOCUMENT_NAMES.map(name => [name, books[name]]);
  await archive.addText(
    DOCUMENTS,
    JSON.stringify(Object.fromEntries(documents)),
  );
  const named: ReceiptFiles = new Map();
  noteReceipts(named, books.unlinkedReceipts, DOCUMENTS);

  const lostMonths: LostMonths = {};
  for (const month of months) {
    const slips = await slipsOf(month);
    if (slips) {
      noteReceipts(named, receiptsOn(slips), monthEntry(month));
      await archive.addText(monthEntry(month), JSON.stringify(slips));
    } else {
      lostMonths[month] = books.summaries[month];
    }
    reached(job, (done += weightOf(month)), total);
  }
  if (Object.keys(lostMonths).length) {
    await archive.addText(LOST_MONTHS, JSON.stringify(lostMonths));
  }
  const present = [...sizes].filter(([file]) => named.has(file)).sort();
  for (const [file, size] of present) {
    await archive.addFile(file, size);
    reached(job, (done += size), total);
  }
  await archive.finish();
  reached(job, 1, 1);
  return {
    receipts: present.length,
    missingReceipts: named.size - present.length,
    lostMonths,
  };
}
