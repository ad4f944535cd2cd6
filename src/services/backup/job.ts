import {Refusal} from '@/domain/problem';
import type {Files} from '../device/types';

/** How much of a file is in memory at once. */
export const CHUNK = 1024 * 1024;

/** The user's hold on a long piece of work. */
export interface Job {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Reports progress, and is where a cancelled job stops. */
export function reached(job: Job, done: number, total: number): void {
  if (job.signal?.aborted) {
    throw new Refusal('backup.cancelled');
  }
  job.onProgress?.(total ? Math.min(done / total, 1) : 0);
}

/** Hands over a stretch of a file piece by piece: at least one, though it be empty. */
export async function inChunks(
  files: Files,
  {path, start = 0, size}: {path: string; start?: number; size: number},
  take: (bytes: Uint8Array, at: number) => unknown,
): Promise<void> {
  let at = 0;
  do {
    const length = Math.min(CHUNK, size - at);
    const bytes = await files.read(path, start + at, length);
    if (bytes.length !== length) {
      throw new Refusal('device.missing', {path});
    }
    await take(bytes, at);
    at += length;
  } while (at < size);
}

/** One step of a job, which fills its own stretch of the progress bar. */
export const stretchOf = (job: Job, from: number, to: number): Job => ({
  signal: job.signal,
  onProgress: fraction => job.onProgress?.(from + fraction * (to - from)),
});
