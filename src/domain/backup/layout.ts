import * as z from 'zod';
import {monthSchema, type Month} from '../calendar';
import {Refusal} from '../problem';
import type {SlipKind} from '../slips/storedSlip';
import type {MonthSummary} from '../summary';
import {cut} from '../text';
import type {Entry} from './tar';

/** Its name is what tells a backup from any other archive. */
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

export type LostMonths = Record<Month, MonthSummary>;

const MONTH_FOLDERS: Record<SlipKind, string> = {own: 'slips', old: 'old'};

export const monthEntry = (kind: SlipKind, month: Month): string =>
  `${MONTH_FOLDERS[kind]}/${month}.json`;

export function monthOfEntry(kind: SlipKind, name: string): Month | undefined {
  const [, folder, month] = /^(\w+)\/(.*)\.json$/.exec(name) ?? [];
  return folder === MONTH_FOLDERS[kind]
    ? monthSchema.safeParse(month).data
    : undefined;
}

const RECEIPT_PATH = new RegExp(`^${RECEIPTS_FOLDER}/[\\w-]{1,80}\\.\\w{1,8}$`);

/** A receipt's path on the device is its name in the backup. None can leave the folder. */
export const isReceiptPath = (path: string): boolean => RECEIPT_PATH.test(path);

/** Damage to one of these costs only that entry. No balance depends on them. */
export const isDispensable = (name: string): boolean =>
  isReceiptPath(name) || !!monthOfEntry('old', name);

export const isKnownEntry = (name: string): boolean =>
  isDispensable(name) ||
  [LABEL, DOCUMENTS, LOST_MONTHS, SUMS].includes(name) ||
  !!monthOfEntry('own', name);

/** A backup's own name for a path in an archive, where repacking may have put folders before it. */
export function entryNameOf(path: string): string | undefined {
  const parts = path.split('/');
  return [parts.slice(-2), parts.slice(-1)]
    .map(last => last.join('/'))
    .find(isKnownEntry);
}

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

/** The SHA-256 that the list gives for each name. */
export const sumsIn = (text: string): Map<string, string> =>
  new Map(
    text
      .split('\n')
      .filter(Boolean)
      .map(line => [line.slice(66), line.slice(0, 64)]),
  );

export const damaged = (part: string): Refusal =>
  new Refusal('backup.damaged', {part: cut(part, 100).kept});
