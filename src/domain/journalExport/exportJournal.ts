import {strToU8} from 'fflate';
import type {BatchContent, SentReceipt, SentSlip} from '../api/batch';
import {isExported, type ExportMark, type ExportPlan} from './plan';
import {within, type Period} from '../calendar';
import {Refusal, problem} from '../problem';
import {compareSlips} from '../slips/slip';
import {compareText} from '../text';
import {BYTE_ORDER_MARK, CsvFile} from './csv';
import {csvName, writtenNames, yayoiName} from './names';
import {Notices, type Notice, type SlipHead} from './notices';
import {ReceiptNames} from './receiptNames';
import {SlipWriting, type Append} from './slipWriting';
import {YayoiFiles} from './yayoi';

export const FORMATS = ['yayoi', 'csv'] as const;
export type Format = (typeof FORMATS)[number];

export interface ExportRequest {
  /** How each file's name starts. */
  stem: string;
  format: Format;
  period: Period;
  /** Only this batch. */
  batchId?: string;
  /** Also the slips that have been exported before. */
  again: boolean;
}

export interface ExportedReceipt extends Pick<SentReceipt, 'key' | 'bytes'> {
  /** With its folder. */
  name: string;
  slip: SlipHead;
}

/** Where slips come from and files go: the API and a ZIP file, or the database and a folder. */
export interface ExportEnds {
  readBatch(id: string): Promise<BatchContent>;
  append: Append;
  /** Resolves to those that the server no longer has. */
  copyReceipts(receipts: ExportedReceipt[]): Promise<ExportedReceipt[]>;
  wordNotice(notice: Notice): string;
}

export interface ExportReport {
  slipCount: number;
  /** In the period and exported before: left out, unless the request says `again`. */
  exportedBefore: number;
  receiptCount: number;
  /** Batches of the period that nobody has accepted yet. */
  waiting: number;
  /** The journal files. */
  files: string[];
  notices: Notice[];
  notesFile?: string;
  /** To record once the files are safe. */
  mark: ExportMark;
}

/** Those that may hold a slip of the request, earliest first. */
export const batchesFor = (
  {batches}: ExportPlan,
  {period, batchId}: Pick<ExportRequest, 'period' | 'batchId'>,
): ExportPlan['batches'] =>
  batches
    .filter(
      ({id, periodFrom, periodTo}) =>
        id === (batchId ?? id) &&
        periodFrom <= period.to &&
        periodTo >= period.from,
    )
    .sort((a, b) => compareText(a.periodFrom, b.periodFrom));

function journalFiles(
  plan: ExportPlan,
  {stem, format}: ExportRequest,
  notices: Notices,
  append: Append,
): Pick<CsvFile, 'add' | 'end'> {
  const write = format === 'yayoi' ? yayoiName : csvName;
  const names = writtenNames(plan, plan.names, write);
  const writing = new SlipWriting(plan, names, notices);
  return format === 'yayoi'
    ? new YayoiFiles(stem, plan.business.fiscalStartMonth, writing, append)
    : new CsvFile(`${stem}.csv`, writing, append);
}

/**
 * Writes a client's accepted slips, their receipts and a list of what could not
 * be kept as written. It holds one batch at a time. The server lets a slip be in
 * one accepted batch only, which is what makes each appear once.
 */
export async function exportJournal(
  plan: ExportPlan,
  request: ExportRequest,
  ends: ExportEnds,
): Promise<ExportReport> {
  const {stem, format, period, again} = request;
  const notices = new Notices();
  const files = new Set<string>();
  const journal = journalFiles(plan, request, notices, (name, bytes) => {
    files.add(name);
    return ends.append(name, bytes);
  });
  const receiptNames = new ReceiptNames();
  const receipts: ExportedReceipt[] = [];

  function addSlip(sent: SentSlip): Promise<void> {
    const slip = {date: sent.date, type: sent.type, number: sent.number};
    const names = sent.receipts.map(receipt => {
      const name = receiptNames.next(slip, receipt);
      const {key, bytes} = receipt;
      receipts.push({key, bytes, slip, name: `receipts/${name}`});
      return name;
    });
    return journal.add(sent, names);
  }

  const batches = batchesFor(plan, request);
  const accepted = batches.filter(batch => batch.status === 'accepted');
  const waiting = batches.length - accepted.length;
  const batchIds: string[] = [];
  let slipCount = 0;
  let exportedBefore = 0;
  for (const {id, exportedPeriods} of accepted) {
    const {slips} = await ends.readBatch(id);
    const inPeriod = slips.filter(slip => within(slip.date, period));
    const fresh = inPeriod.filter(
      slip => !isExported(slip.date, exportedPeriods),
    );
    const wanted = again ? inPeriod : fresh;
    exportedBefore += inPeriod.length - fresh.length;
    slipCount += wanted.length;
    if (wanted.length) {
      batchIds.push(id);
    }
    for (const slip of wanted.sort(compareSlips)) {
      await addSlip(slip);
    }
  }
  if (!slipCount) {
    throw exportedBefore
      ? new Refusal('journalExport.allExported', {slips: exportedBefore})
      : new Refusal('journalExport.nothing');
  }
  await journal.end();

  const missing = await ends.copyReceipts(receipts);
  for (const {name, slip} of missing) {
    notices.add(problem('journalExport.receiptMissing', {name}), slip);
  }
  const report: ExportReport = {
    slipCount,
    exportedBefore,
    receiptCount: receipts.length - missing.length,
    waiting,
    files: [...files],
    notices: notices.list(),
    mark: {...period, batchIds},
  };
  if (report.notices.length) {
    // Without "yayoi" in its name, so that it is not imported with the rest.
    report.notesFile = `${stem}_${format === 'csv' ? 'csv_' : ''}notes.txt`;
    const lines = report.notices.map(
      notice => `${ends.wordNotice(notice)}\r\n`,
    );
    await ends.append(
      report.notesFile,
      strToU8(BYTE_ORDER_MARK + lines.join('')),
    );
  }
  return report;
}
