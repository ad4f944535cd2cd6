import {createStore, promisifyRequest, type UseStore} from 'idb-keyval';
import {Refusal} from '@/domain/problem';
import {ownName} from './storageName.web';

let store: UseStore | undefined;

/**
 * A file is the run of Blobs under the keys [path, offset]. So appending
 * writes only the new part, and the browser keeps the bytes on disk.
 */
const inStore: UseStore = (mode, work) =>
  (store ??= createStore(ownName('files'), 'parts'))(mode, work);

const partsOf = (path: string) => IDBKeyRange.bound([path], [path, Infinity]);
const inside = (folder: string) =>
  IDBKeyRange.bound([`${folder}/`], [`${folder}0`], false, true);

const lastPart = (parts: IDBObjectStore, range: IDBKeyRange) =>
  promisifyRequest(parts.openCursor(range, 'prev'));
const keyOf = (cursor: IDBCursor) => cursor.key as [string, number];
const endOf = (cursor: IDBCursorWithValue): number =>
  keyOf(cursor)[1] + (cursor.value as Blob).size;

const missing = (path: string) => new Refusal('device.missing', {path});

async function change(work: (parts: IDBObjectStore) => unknown) {
  try {
    await inStore('readwrite', parts =>
      Promise.all([promisifyRequest(parts.transaction), work(parts)]),
    );
  } catch (error) {
    const full = error instanceof Error && error.name === 'QuotaExceededError';
    throw full ? new Refusal('device.full') : error;
  }
}

export const sizeOf = (path: string): Promise<number | null> =>
  inStore('readonly', async parts => {
    const last = await lastPart(parts, partsOf(path));
    return last && endOf(last);
  });

/** Looks only at the parts that the range touches. */
export const blobAt = (
  path: string,
  start = 0,
  end = Infinity,
): Promise<Blob> =>
  inStore('readonly', async parts => {
    const first = await lastPart(
      parts,
      IDBKeyRange.bound([path], [path, start]),
    );
    if (!first) {
      throw missing(path);
    }
    const range = IDBKeyRange.bound(first.key, [path, end]);
    const blob = new Blob(await promisifyRequest(parts.getAll(range)));
    const [, base] = keyOf(first);
    return blob.slice(start - base, Math.min(end - base, blob.size));
  });

export const putBlob = (path: string, blob: Blob): Promise<void> =>
  change(parts => {
    parts.delete(partsOf(path));
    parts.put(blob, [path, 0]);
  });

export const appendBlob = (path: string, blob: Blob): Promise<void> =>
  change(async parts => {
    const last = await lastPart(parts, partsOf(path));
    parts.put(blob, [path, last ? endOf(last) : 0]);
  });

export const moveBlob = (from: string, to: string): Promise<void> =>
  change(async parts => {
    const blobs = await promisifyRequest<Blob[]>(parts.getAll(partsOf(from)));
    if (blobs.length === 0) {
      throw missing(from);
    }
    parts.delete(partsOf(from));
    parts.delete(partsOf(to));
    parts.put(new Blob(blobs), [to, 0]);
  });

export const removeBlobs = (path: string): Promise<void> =>
  change(parts => {
    parts.delete(partsOf(path));
    parts.delete(inside(path));
  });

/** Every file below a folder, however deep, with its size. */
export const sizesIn = (folder: string): Promise<Map<string, number>> =>
  inStore('readonly', async parts => {
    const [keys, blobs] = await Promise.all([
      promisifyRequest(parts.getAllKeys(inside(folder))),
      promisifyRequest<Blob[]>(parts.getAll(inside(folder))),
    ]);
    return new Map(
      (keys as [string, number][]).map(([path, offset], index) => [
        path,
        offset + blobs[index].size,
      ]),
    );
  });
