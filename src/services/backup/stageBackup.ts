import {
  checkedSlips,
  noteReceipts,
  outlineOf,
  receiptsOn,
  type Outline,
  type ReceiptFiles,
} from '@/domain/backup/contents';
import {
  DOCUMENTS,
  LOST_MONTHS,
  damaged,
  lostMonthsSchema,
  monthEntry,
  monthOfEntry,
} from '@/domain/backup/layout';
import type {Month} from '@/domain/calendar';
import {documentsSchema, type Documents} from '@/domain/documents';
import type {Slip} from '@/domain/slips/slip';
import type {Files, PickedFile} from '../device/types';
import {reached, stretchOf, type Job} from './job';
import {readJson, unpack} from './unpack';
import type {Holdings} from './writeBackup';

/** A backup that has been unpacked into `folder` and found whole. */
export interface StagedBackup extends Holdings {
  folder: string;
  createdAt: string;
  outline: Outline;
  documents: Documents;
  months: Month[];
  /** Every receipt file that its books name, and which of them it holds. */
  named: ReceiptFiles;
  held: string[];
}

export const stagedSlips = async (
  files: Files,
  folder: string,
  month: Month,
): Promise<Slip[]> =>
  checkedSlips(month, await readJson(files, folder, monthEntry(month)));

/** Touches nothing outside `folder`, which is the caller's to remove. */
export async function stageBackup(
  files: Files,
  picked: PickedFile,
  folder: string,
  job: Job,
): Promise<StagedBackup> {
  const copy = `${folder}/picked`;
  await picked.copyTo(copy);
  const {label, names} = await unpack(
    files,
    copy,
    folder,
    stretchOf(job, 0, 0.8),
  );
  await files.remove(copy);

  const documents = documentsSchema.safeParse(
    names.has(DOCUMENTS) && (await readJson(files, folder, DOCUMENTS)),
  ).data;
  if (!documents) {
    throw damaged(DOCUMENTS);
  }
  const named: ReceiptFiles = new Map();
  noteReceipts(named, documents.unlinkedReceipts, DOCUMENTS);
  const months = [...names].flatMap(name => monthOfEntry(name) ?? []);
  const lostMonths = lostMonthsSchema.safeParse(
    names.has(LOST_MONTHS) ? await readJson(files, folder, LOST_MONTHS) : {},
  ).data;
  if (!lostMonths || months.some(month => lostMonths[month])) {
    throw damaged(LOST_MONTHS);
  }
  const counts: Record<Month, {slips: number}> = {};
  for (const [at, month] of months.entries()) {
    const slips = await stagedSlips(files, folder, month);
    noteReceipts(named, receiptsOn(slips), monthEntry(month));
    counts[month] = {slips: slips.length};
    reached(stretchOf(job, 0.8, 1), at + 1, months.length);
  }
  const held = [...named.keys()].filter(path => names.has(path));
  return {
    folder,
    createdAt: label.createdAt,
    outline: outlineOf(documents.business, counts),
    documents,
    months,
    named,
    held,
    receipts: held.length,
    missingReceipts: named.size - held.length,
    lostMonths,
  };
}
