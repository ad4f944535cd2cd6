import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {
  LABEL,
  SUMS,
  damaged,
  isDispensable,
  isKnownEntry,
  labelSchema,
  sumsIn,
  type Label,
} from '@/domain/backup/layout';
import {isGzip} from '@/domain/backup/packing';
import {BLOCK} from '@/domain/backup/tar';
import {Refusal} from '@/domain/problem';
import type {Files} from '../device/types';
import {FORMAT} from '../storage/formats';
import {listEntries} from './archiveReader';
import {gunzip} from './gunzip';
import {inChunks, reached, stretchOf, type Job} from './job';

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

/** The file to read entries from: the picked one, or what it holds if it is gzipped. */
async function tarFileOf(files: Files, path: string, job: Job) {
  const size = (await files.size(path)) ?? 0;
  if (!isGzip(await files.read(path, 0, BLOCK))) {
    return {path, start: 0, size};
  }
  const tar = `${path}.tar`;
  await gunzip(files, {path, size}, tar, job);
  await files.remove(path);
  return {path: tar, start: 0, size: (await files.size(tar)) ?? 0};
}

export interface Unpacked {
  label: Label;
  /** The SHA-256 of each entry that is now a file in the folder. */
  found: Map<string, string>;
  /** Entries that are missing or have the wrong sum. All are of the kinds that can be done without. */
  unsound: Set<string>;
}

/** Makes a file in `folder` of every entry, checks their sums, and removes the archive. */
export async function unpack(
  files: Files,
  path: string,
  folder: string,
  job: Job,
): Promise<Unpacked> {
  const archive = await tarFileOf(files, path, stretchOf(job, 0, 0.3));
  const entries = await listEntries(files, archive, stretchOf(job, 0.3, 0.4));
  const extract = async (name: string) => {
    const content = entries.get(name);
    if (!content) {
      throw damaged(name);
    }
    entries.delete(name);
    await inChunks(files, content, bytes =>
      files.append(`${folder}/${name}`, bytes),
    );
    return files.sha256(`${folder}/${name}`);
  };
  const found = new Map([[LABEL, await extract(LABEL)]]);
  const label = checkedLabel(await readJson(files, folder, LABEL));
  await extract(SUMS);
  const listed = sumsIn(await readText(files, `${folder}/${SUMS}`));
  for (const [name, {start}] of [...entries]) {
    found.set(name, await extract(name));
    reached(stretchOf(job, 0.4, 1), start, archive.size);
  }
  await files.remove(archive.path);
  const unsound = [...found.keys(), ...listed.keys()].filter(
    name => found.get(name) !== listed.get(name),
  );
  const needed = unsound.find(name => !isDispensable(name));
  if (needed !== undefined) {
    throw damaged(isKnownEntry(needed) ? needed : SUMS);
  }
  return {label, found, unsound: new Set(unsound)};
}
