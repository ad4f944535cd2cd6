import {
  noteReceipts,
  receiptsOn,
  type ReceiptFiles,
} from '@/domain/backup/contents';
import {
  DOCUMENTS,
  LABEL,
  LOST_MONTHS,
  monthEntry,
  type Label,
  type LostMonths,
} from '@/domain/backup/layout';
import {storedMonths, type Books} from '@/domain/books';
import type {Month} from '@/domain/calendar';
import {DOCUMENT_NAMES} from '@/domain/documents';
import {sum} from '@/domain/money';
import type {Slip} from '@/domain/slips/slip';
import type {SlipKind} from '@/domain/slips/storedSlip';
import type {Files} from '../device/types';
import {receiptSizes} from '../receipts/receiptFiles';
import {FORMAT} from '../storage/formats';
import {ArchiveWriter} from './archiveWriter';
import {reached, type Job} from './job';

/** For the progress bar: a slip takes about as long as this much of a receipt. */
const SLIP_WEIGHT = 2000;

export interface Source {
  books: Books;
  /** Asked once for each month; the slips are let go before the next. Null when they are damaged. */
  slipsOf(kind: SlipKind, month: Month): Promise<readonly Slip[] | null>;
  time: Date;
}

/** What a backup holds beside its slips, and what it lacks. */
export interface Holdings {
  receipts: number;
  /** Named by the books, but without a file. They stop neither a backup nor a restore. */
  missingReceipts: number;
  /** Nor do these: refusing would leave every sound month without a backup. */
  lostMonths: LostMonths;
  /** Damaged months of the slips from the user's old software. */
  lostOldMonths: Month[];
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
  const oldMonths = Object.entries(books.oldBooks.months);
  const total = sum([
    ...months.map(weightOf),
    ...oldMonths.map(([, count]) => count * SLIP_WEIGHT),
    ...sizes.values(),
  ]);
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
    const slips = await slipsOf('own', month);
    if (slips) {
      noteReceipts(named, receiptsOn(slips), monthEntry('own', month));
      await archive.addText(monthEntry('own', month), JSON.stringify(slips));
    } else {
      lostMonths[month] = books.summaries[month];
    }
    reached(job, (done += weightOf(month)), total);
  }
  if (Object.keys(lostMonths).length) {
    await archive.addText(LOST_MONTHS, JSON.stringify(lostMonths));
  }
  const lostOldMonths: Month[] = [];
  for (const [month, count] of oldMonths) {
    const slips = await slipsOf('old', month);
    if (slips) {
      await archive.addText(monthEntry('old', month), JSON.stringify(slips));
    } else {
      lostOldMonths.push(month);
    }
    reached(job, (done += count * SLIP_WEIGHT), total);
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
    lostOldMonths,
  };
}
