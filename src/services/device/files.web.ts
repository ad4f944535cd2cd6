import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex} from '@noble/hashes/utils.js';
import {
  appendBlob,
  blobAt,
  moveBlob,
  putBlob,
  removeBlobs,
  sizeOf,
  sizesIn,
} from './blobStore.web';
import type {Files} from './types';

const uris = new Map<string, string>();

/** Drops the display URIs of what has changed, which would keep its bytes alive. */
function forget(...changed: string[]) {
  for (const [path, uri] of uris) {
    if (changed.some(each => `${path}/`.startsWith(`${each}/`))) {
      URL.revokeObjectURL(uri);
      uris.delete(path);
    }
  }
}

const toBlob = (bytes: Uint8Array) => new Blob([bytes as BlobPart]);

export const writeBlob = (path: string, blob: Blob): Promise<void> =>
  putBlob(path, blob).then(() => forget(path));

export const files: Files = {
  size: sizeOf,

  async read(path, offset, length) {
    const blob = await blobAt(path, offset, offset + length);
    return new Uint8Array(await blob.arrayBuffer());
  },

  write: (path, bytes) => writeBlob(path, toBlob(bytes)),
  append: (path, bytes) =>
    appendBlob(path, toBlob(bytes)).then(() => forget(path)),
  move: (from, to) => moveBlob(from, to).then(() => forget(from, to)),
  remove: path => removeBlobs(path).then(() => forget(path)),

  list: async folder =>
    [...(await sizesIn(folder))]
      .map(([path, size]) => ({name: path.slice(folder.length + 1), size}))
      .filter(({name}) => !name.includes('/')),

  async sha256(path) {
    const hash = sha256.create();
    const stream = (await blobAt(path)).stream();
    await stream.pipeTo(
      new WritableStream({
        write(chunk) {
          hash.update(chunk);
        },
      }),
    );
    return bytesToHex(hash.digest());
  },

  async uri(path) {
    const blob = await blobAt(path);
    const uri = uris.get(path) ?? URL.createObjectURL(blob);
    uris.set(path, uri);
    return uri;
  },

  uploadBody: path => blobAt(path),
};
