import * as z from 'zod';
import {monthSchema, type Month} from '../calendar';
import {Refusal} from '../problem';
import {isSummary, type MonthSummary} from '../summary';
import {cut} from '../text';
import type {Entry} from './tar';

/** The first entry. Its name is what tells a backup from any other file. */
export const LABEL = 'bookkeeping-voucher.json';
export const DOCUMENTS = 'documents.json';
/** The totals of months whose slips the device could not read, so that later balances stay right. */
export const LOST_MONTHS = 'lost-months.json';
/** The last entry, as `sha256sum` writes it. */
export const SUMS = 'SHA256SUMS';
export const RECEIPTS_FOLDER = 'receipts';

export const labelSchema = z.object({
  /** The stored format of the documents and slips. */
  format: z.int().min(1),
  createdAt: z.iso.datetime(),
});
export type Label = z.infer<typeof labelSchema>;

export const lostMonthsSchema = z.record(
  monthSchema,
  z.custom<MonthSummary>(isSummary),
);
export type LostMonths = z.infer<typeof lostMonthsSchema>;

export const monthEntry = (month: Month): string => `slips/${month}.json`;

export const monthOfEntry = (name: string): Month | undefined =>
  monthSchema.safeParse(/^slips\/(.*)\.json$/.exec(name)?.[1]).data;

const RECEIPT_PATH = new RegExp(`^${RECEIPTS_FOLDER}/[\\w-]{1,80}\\.\\w{1,8}$`);

/** A receipt's path on the device is its name in the backup. None can leave the folder. */
export const isReceiptPath = (path: string): boolean => RECEIPT_PATH.test(path);

export const isKnownEntry = (name: string): boolean =>
  isReceiptPath(name) ||
  [LABEL, DOCUMENTS, LOST_MONTHS, SUMS].includes(name) ||
  !!monthOfEntry(name);

const MAX_ENTRIES = 500_000;
/** A JSON entry is read whole. This is about 200,000 slips in one month. */
const MAX_ENTRY_MB = 100;

/** Held in writing too, so that no backup is made that could not be restored. */
export function checkLimits({size}: Entry, entriesBefore: number): void {
  if (size > MAX_ENTRY_MB * 2 ** 20 || entriesBefore >= MAX_ENTRIES) {
    throw new Refusal('backup.tooLarge', {
      megabytes: MAX_ENTRY_MB,
      files: MAX_ENTRIES,
    });
  }
}

export const sumLine = (name: string, sha256: string): string =>
  `${sha256}  ${name}`;

export const damaged = (part: string): Refusal =>
  new Refusal('backup.damaged', {part: cut(part, 100).kept});
