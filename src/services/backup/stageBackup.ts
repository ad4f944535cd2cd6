import * as z from 'zod';
import {
  noteReceipts,
  outlineOf,
  type Outline,
  type ReceiptFiles,
} from '@/domain/backup/contents';
import {
  DOCUMENTS,
  LOST_MONTHS,
  damaged,
  monthEntry,
  monthOfEntry,
  type LostMonths,
} from '@/domain/backup/layout';
import {monthSchema, type Month} from '@/domain/calendar';
import {documentsSchema, type Documents} from '@/domain/documents';
import type {Receipt} from '@/domain/receipts/receipt';
import type {Slip} from '@/domain/slips/slip';
import {areSlipsOf, type SlipKind} from '@/domain/slips/storedSlip';
import {isSummary} from '@/domain/summary';
import type {Files, PickedFile} from '../device/types';
import type {BooksSource} from '../storage/booksSource';
import {converted} from '../storage/formats';
import {reached, stretchOf, type Job} from './job';
import {readJson, unpack, type Unpacked} from './unpack';
import type {Holdings} from './writeBackup';

export interface DamagedReceipt {
  receipt: Receipt;
  slip?: Pick<Slip, 'type' | 'number' | 'date'>;
}

/** A backup that has been unpacked into `folder`, with every slip found sound. */
export interface StagedBackup extends Holdings {
  folder: string;
  createdAt: string;
  outline: Outline;
  documents: Documents;
  months: BooksSource['months'];
  /** Every receipt file that its books name, and which of them it holds. */
  named: ReceiptFiles;
  held: string[];
  /** Their records are restored without a file. */
  damagedReceipts: DamagedReceipt[];
}

/** As strict as start-up and no stricter: whatever a device can hold, it must be able to restore. */
async function readSlips(
  files: Files,
  folder: string,
  kind: SlipKind,
  month: Month,
): Promise<Slip[]> {
  const slips = await readJson(files, folder, monthEntry(kind, month));
  if (!areSlipsOf(kind, month, slips)) {
    throw damaged(monthEntry(kind, month));
  }
  return slips;
}

export function stagedBooks(files: Files, backup: StagedBackup): BooksSource {
  const {folder, documents, months, lostMonths, lostOldMonths} = backup;
  const isLost = (kind: SlipKind, month: Month) =>
    kind === 'own' ? month in lostMonths : lostOldMonths.includes(month);
  return {
    documents,
    months: {...months, ...lostMonths},
    summaryOf: month => lostMonths[month],
    slipsOf: async (kind, month) =>
      isLost(kind, month) ? null : readSlips(files, folder, kind, month),
  };
}

function checkedLostMonths(format: number, stored: unknown): LostMonths {
  const {data} = z.record(monthSchema, z.unknown()).safeParse(stored);
  if (!data) {
    throw damaged(LOST_MONTHS);
  }
  const lostMonths: LostMonths = {};
  for (const [month, value] of Object.entries(data)) {
    const summary = converted('summary', format, value);
    if (!isSummary(summary)) {
      throw damaged(LOST_MONTHS);
    }
    lostMonths[month] = summary;
  }
  return lostMonths;
}

/** Sorts the receipts that the books name into those held and those damaged. The rest were lost before. */
class ReceiptSurvey {
  readonly named: ReceiptFiles = new Map();
  readonly held = new Set<string>();
  readonly damaged: DamagedReceipt[] = [];

  constructor(private readonly unpacked: Unpacked) {}

  add(receipts: readonly Receipt[], part: string, slip?: Slip): void {
    const {found, unsound} = this.unpacked;
    noteReceipts(this.named, receipts, part);
    for (const receipt of receipts) {
      const {localPath, sha256} = receipt;
      if (unsound.has(localPath) && found.get(localPath) !== sha256) {
        this.damaged.push({receipt, slip});
      } else if (found.has(localPath)) {
        this.held.add(localPath);
      }
    }
  }
}

/** Touches nothing outside `folder`, which is the caller's to remove. */
export async function stageBackup(
  files: Files,
  picked: PickedFile,
  folder: string,
  job: Job,
): Promise<StagedBackup> {
  const copy = `${folder}/picked`;
  await picked.copyTo(copy);
  const unpacked = await unpack(files, copy, folder, stretchOf(job, 0, 0.8));
  const {label, found, unsound} = unpacked;
  const read = async (name: string) =>
    found.has(name) ? readJson(files, folder, name) : {};

  const documents = documentsSchema.safeParse(
    converted('documents', label.format, await read(DOCUMENTS)),
  ).data;
  if (!documents) {
    throw damaged(DOCUMENTS);
  }
  const lostMonths = checkedLostMonths(label.format, await read(LOST_MONTHS));
  const list = [...found.keys()]
    .flatMap(name => monthOfEntry('own', name) ?? [])
    .sort();
  if (list.some(month => lostMonths[month])) {
    throw damaged(LOST_MONTHS);
  }
  const survey = new ReceiptSurvey(unpacked);
  survey.add(documents.unlinkedReceipts, DOCUMENTS);
  const months: StagedBackup['months'] = {};
  for (const [at, month] of list.entries()) {
    const slips = await readSlips(files, folder, 'own', month);
    for (const slip of slips.filter(each => each.receipts)) {
      survey.add(slip.receipts ?? [], monthEntry('own', month), slip);
    }
    months[month] = {slips: slips.length};
    reached(stretchOf(job, 0.8, 1), at + 1, list.length);
  }
  const {named, held} = survey;
  return {
    folder,
    createdAt: label.createdAt,
    outline: outlineOf(documents.business, months),
    documents,
    months,
    named,
    held: [...held],
    receipts: held.size,
    damagedReceipts: survey.damaged,
    missingReceipts: named.size - held.size - survey.damaged.length,
    lostMonths,
    lostOldMonths: Object.keys(documents.oldBooks.months).filter(month => {
      const name = monthEntry('old', month);
      return !found.has(name) || unsound.has(name);
    }),
  };
}
