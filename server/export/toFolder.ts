import {createWriteStream} from 'node:fs';
import {
  appendFile,
  mkdir,
  mkdtemp,
  readdir,
  rename,
  rm,
  stat,
} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import type {ExportPlan} from '@/domain/journalExport/plan';
import {
  exportJournal,
  type ExportEnds,
  type ExportReport,
  type ExportRequest,
  type ExportedReceipt,
} from '@/domain/journalExport/exportJournal';
import {readBatchContent} from '../batches/read';
import type {Context} from '../context';
import {markExported} from './marks';
import type {ClientKey} from './plan';

const sizeOf = async (path: string) =>
  (await stat(path).catch(() => undefined))?.size;

function endsIn(
  {db, media}: Context,
  folder: string,
): Omit<ExportEnds, 'wordNotice'> {
  return {
    async readBatch(id) {
      const {seq} = await db
        .selectFrom('batches')
        .select('seq')
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      return readBatchContent(db, seq);
    },
    append: (name, bytes) => appendFile(join(folder, name), bytes),
    async copyReceipts(receipts) {
      const missing: ExportedReceipt[] = [];
      for (const receipt of receipts) {
        const path = join(folder, receipt.name);
        if ((await media.sizeOf(receipt.key)) === undefined) {
          missing.push(receipt);
        } else {
          await mkdir(dirname(path), {recursive: true});
          await pipeline(
            await media.read(receipt.key),
            createWriteStream(path),
          );
        }
      }
      return missing;
    },
  };
}

/** Writes over nothing, except a receipt that an export in the other format left there. */
async function moveFiles(from: string, to: string): Promise<void> {
  const all = await readdir(from, {recursive: true});
  const names = all.filter(name => name !== 'receipts');
  for (const name of names) {
    const size = await sizeOf(join(to, name));
    const sameReceipt =
      dirname(name) !== '.' && size === (await sizeOf(join(from, name)));
    if (size !== undefined && !sameReceipt) {
      throw new Error(`${join(to, name)} already exists. Give another --out.`);
    }
  }
  for (const name of names) {
    await mkdir(dirname(join(to, name)), {recursive: true});
    await rename(join(from, name), join(to, name));
  }
}

/** The files appear, and the slips are marked, only once the export is whole. */
export async function exportToFolder(
  context: Context,
  client: ClientKey,
  plan: ExportPlan,
  request: ExportRequest & Pick<ExportEnds, 'wordNotice'> & {folder: string},
): Promise<ExportReport> {
  const {folder, wordNotice} = request;
  await mkdir(folder, {recursive: true});
  const unfinished = await mkdtemp(join(folder, '.unfinished-'));
  try {
    const ends = {...endsIn(context, unfinished), wordNotice};
    const report = await exportJournal(plan, request, ends);
    await moveFiles(unfinished, folder);
    await markExported(context, client, report.mark);
    return report;
  } finally {
    await rm(unfinished, {recursive: true, force: true});
  }
}
