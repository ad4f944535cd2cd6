import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {
  LABEL,
  SUMS,
  damaged,
  labelSchema,
  sumLine,
  type Label,
} from '@/domain/backup/layout';
import {Refusal} from '@/domain/problem';
import type {Files} from '../device/types';
import {FORMAT} from '../storage/layout';
import {ArchiveReader} from './archiveReader';
import {inChunks, reached, type Job} from './job';

async function readText(files: Files, path: string): Promise<string> {
  const chunks: Uint8Array[] = [];
  const size = (await files.size(path)) ?? 0;
  await inChunks(files, {path, size}, bytes => chunks.push(bytes));
  return utf8toStringLoose(concatBytes(...chunks));
}

export async function readJson(
  files: Files,
  folder: string,
  name: string,
): Promise<unknown> {
  const text = await readText(files, `${folder}/${name}`);
  try {
    return JSON.parse(text);
  } catch {
    throw damaged(name);
  }
}

function checkedLabel(value: unknown): Label {
  // A later format may change all else, so nothing else is looked at first.
  const format = labelSchema.pick({format: true}).safeParse(value).data?.format;
  if (format && format > FORMAT) {
    throw new Refusal('backup.newer');
  }
  const label = labelSchema.safeParse(value).data;
  if (!label) {
    throw damaged(LABEL);
  }
  return label;
}

function compareSums(found: Map<string, string>, listed: string): void {
  const lines = new Set(listed.split('\n').filter(Boolean));
  for (const [name, sha256] of found) {
    if (!lines.delete(sumLine(name, sha256))) {
      throw damaged(name);
    }
  }
  if (lines.size > 0) {
    throw damaged(SUMS);
  }
}

/** Resolves once every entry is a file in `folder` and has its listed sum. */
export async function unpack(
  files: Files,
  path: string,
  folder: string,
  job: Job,
): Promise<{label: Label; names: Set<string>}> {
  const archive = new ArchiveReader(files, path, (await files.size(path)) ?? 0);
  let name = await archive.extractNext(folder);
  const label = checkedLabel(await readJson(files, folder, name));
  const sums = new Map<string, string>();
  while (name !== SUMS) {
    sums.set(name, await files.sha256(`${folder}/${name}`));
    reached(job, archive.position, archive.size);
    name = await archive.extractNext(folder);
  }
  compareSums(sums, await readText(files, `${folder}/${SUMS}`));
  return {label, names: new Set(sums.keys())};
}
