import {concatBytes} from '@noble/hashes/utils.js';
import {Gunzip} from 'fflate';
import {refuseUnlessTar} from '@/domain/backup/packing';
import {BLOCK} from '@/domain/backup/tar';
import {Refusal} from '@/domain/problem';
import type {Files} from '../device/types';
import {CHUNK, inChunks, reached, type Job} from './job';

/** Deflate can grow a thousandfold, so this much input bounds what is in memory. */
const STEP = 16 * 1024;
/** Slips shrink to about a tenth and receipts hardly at all, so more than this is no backup. */
const MOST_GROWTH = 200;

/**
 * Unpacks a gzipped tar file as far as it can be read: a Mac's tar may pad it
 * with zeros. The backup's own sums tell whether anything is missing.
 */
export async function gunzip(
  files: Files,
  {path, size}: {path: string; size: number},
  to: string,
  job: Job,
): Promise<void> {
  let output: Uint8Array[] = [];
  let length = 0;
  let written = 0;
  const stream = new Gunzip(bytes => {
    output.push(bytes);
    length += bytes.length;
  });
  let readable = true;
  const flush = async () => {
    const bytes = concatBytes(...output);
    if (written === 0) {
      refuseUnlessTar(bytes.subarray(0, BLOCK));
    }
    await files.append(to, bytes);
    [output, written] = [[], length];
  };
  await inChunks(files, {path, size}, async (bytes, start) => {
    for (let at = 0; readable && at < bytes.length; at += STEP) {
      try {
        stream.push(bytes.subarray(at, at + STEP), start + at + STEP >= size);
      } catch {
        readable = false;
      }
      if (length > size * MOST_GROWTH + CHUNK) {
        throw new Refusal('backup.foreign');
      }
      if (length - written >= CHUNK / 2) {
        await flush();
      }
      reached(job, start + at, size);
    }
  });
  await flush();
}
