import {LABEL, checkLimits, damaged, entryNameOf} from '@/domain/backup/layout';
import {refuseUnlessTar} from '@/domain/backup/packing';
import {
  BLOCK,
  END_LENGTH,
  fromHeader,
  mayBeHeader,
  nextNameIn,
  paddingAfter,
} from '@/domain/backup/tar';
import {Refusal} from '@/domain/problem';
import type {Files} from '../device/types';
import {CHUNK, reached, type Job} from './job';

/** A run of bytes in a file. */
export interface Stretch {
  path: string;
  start: number;
  size: number;
}

/** Where the next header after a damaged or empty block starts; the end if there is none. */
async function nextHeader(
  files: Files,
  path: string,
  from: number,
  end: number,
): Promise<number> {
  for (let start = from; start < end; start += CHUNK) {
    const bytes = await files.read(path, start, Math.min(CHUNK, end - start));
    for (let at = 0; at + BLOCK <= bytes.length; at += BLOCK) {
      if (mayBeHeader(bytes.subarray(at, at + BLOCK))) {
        return start + at;
      }
    }
  }
  return end;
}

/** Every plain file of a tar file, by its path. A damaged header costs only its own entry. */
async function eachFile(
  files: Files,
  {path, start, size}: Stretch,
  take: (name: string, content: Stretch) => void,
): Promise<void> {
  refuseUnlessTar(await files.read(path, start, BLOCK));
  const end = start + size;
  let name: string | undefined;
  for (let at = start; at + BLOCK <= end;) {
    const header = fromHeader(await files.read(path, at, BLOCK));
    if (!header) {
      name = undefined;
      at = await nextHeader(files, path, at + BLOCK, end);
      continue;
    }
    const content = {path, start: at + BLOCK, size: header.size};
    if (header.kind === 'file') {
      take(name ?? header.name, content);
    }
    at = content.start + header.size + paddingAfter(header.size);
    if (at + END_LENGTH > end) {
      throw new Refusal('backup.truncated');
    }
    const namesNext =
      header.kind === 'longName' || header.kind === 'attributes';
    const length = Math.min(header.size, CHUNK);
    name = namesNext
      ? nextNameIn(header, await files.read(path, content.start, length))
      : undefined;
  }
}

/**
 * Where each of a backup's entries is, in whatever order and folder they have
 * been packed. Anything else, such as a Mac's `._` files, is passed over.
 */
export async function listEntries(
  files: Files,
  archive: Stretch,
  job: Job,
): Promise<Map<string, Stretch>> {
  const entries = new Map<string, Stretch>();
  const inner: Stretch[] = [];
  await eachFile(files, archive, (path, content) => {
    const name = entryNameOf(path);
    if (name) {
      checkLimits({name, size: content.size}, entries.size);
      if (entries.has(name)) {
        throw damaged(name);
      }
      entries.set(name, content);
    } else if (/(^|\/)[^./][^/]*\.tar$/.test(path)) {
      inner.push(content);
    }
    reached(job, content.start - archive.start, archive.size);
  });
  if (entries.has(LABEL)) {
    return entries;
  }
  // `tar czf` of the backup file itself.
  if (inner.length === 1 && archive.start === 0) {
    return listEntries(files, inner[0], job);
  }
  throw entries.size > 1 ? damaged(LABEL) : new Refusal('backup.foreign');
}
