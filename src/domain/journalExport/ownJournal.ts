import type {Chart} from '../chart/account';
import type {Slip} from '../slips/slip';
import {CsvFile} from './csv';
import {csvName, writtenNames} from './names';
import {Notices} from './notices';
import {ReceiptNames} from './receiptNames';
import {SlipWriting, type Append} from './slipWriting';

/** The bookkeeper's journal, as the same csv that the firm exports. */
export async function writeOwnJournal(
  chart: Chart,
  slips: readonly Slip[],
  name: string,
  append: Append,
): Promise<void> {
  const names = writtenNames(chart, {}, csvName);
  const writing = new SlipWriting(chart, names, new Notices());
  const file = new CsvFile(name, writing, append);
  const receiptNames = new ReceiptNames();
  for (const slip of slips) {
    const receipts = slip.receipts ?? [];
    await file.add(
      slip,
      receipts.map(each => receiptNames.next(slip, each)),
    );
  }
  await file.end();
}
