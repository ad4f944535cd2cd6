import type {TFunction} from 'i18next';
import type {ExportPlan} from '@/domain/journalExport/plan';
import {newId} from '@/domain/id';
import {
  batchesFor,
  exportJournal,
  type ExportReport,
  type ExportRequest,
  type ExportedReceipt,
} from '@/domain/journalExport/exportJournal';
import {sum} from '@/domain/money';
import {Refusal, problemOf} from '@/domain/problem';
import {TEMP_FOLDER, type Files, type OutgoingFile} from '../device/types';
import type {FirmApi} from '../firmApi/firmApi';
import {noticeText, stemOf} from './wording';
import {ZipFile} from './zipFile';

/** Well within the 4 GB and 65,535 entries of a plain ZIP file. */
const MAX_RECEIPT_GB = 2;
const MAX_RECEIPTS = 60_000;

export interface MadeExport {
  report: ExportReport;
  file: OutgoingFile;
}

interface Making {
  api: FirmApi;
  files: Files;
  t: TFunction;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(done: number): void;
}

/** The console's export: one ZIP file among the scratch files, which the caller saves and removes. */
export async function makeExport(
  plan: ExportPlan,
  request: Omit<ExportRequest, 'stem'>,
  {api, files, t, signal, onProgress}: Making,
): Promise<MadeExport> {
  const stem = stemOf(plan.business.name, request.period);
  const zip = new ZipFile(files, `${TEMP_FOLDER}/${newId()}.zip`);
  const batchCount = batchesFor(plan, request).length;
  let batchesRead = 0;

  function readBatch(id: string) {
    onProgress(batchesRead++ / batchCount / 2);
    return api.batch(id);
  }

  function append(name: string, bytes: Uint8Array): Promise<void> {
    if (signal.aborted) {
      throw new Refusal('api.cancelled');
    }
    return zip.append(name, bytes);
  }

  async function copyReceipts(receipts: ExportedReceipt[]) {
    const bytes = sum(receipts.map(receipt => receipt.bytes));
    if (bytes > MAX_RECEIPT_GB * 2 ** 30 || receipts.length > MAX_RECEIPTS) {
      throw new Refusal('journalExport.tooLarge', {limit: MAX_RECEIPT_GB});
    }
    const missing: ExportedReceipt[] = [];
    for (const [at, receipt] of receipts.entries()) {
      onProgress((1 + at / receipts.length) / 2);
      try {
        await append(
          receipt.name,
          (await api.media(receipt.key, signal)).bytes,
        );
      } catch (error) {
        if (problemOf(error).code !== 'api.notFound') {
          throw error;
        }
        missing.push(receipt);
      }
    }
    return missing;
  }

  try {
    const report = await exportJournal(
      plan,
      {...request, stem},
      {
        readBatch,
        append,
        copyReceipts,
        wordNotice: each => noticeText(t, each),
      },
    );
    await zip.end();
    const name = `${stem}_${request.format}.zip`;
    return {report, file: {path: zip.path, name, mime: 'application/zip'}};
  } catch (error) {
    await files.remove(zip.path);
    throw error;
  }
}
