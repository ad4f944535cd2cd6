import {latin1toString} from '@exodus/bytes/single-byte.js';
import {Refusal} from '../problem';
import {LABEL} from './layout';
import {BLOCK, fromHeader, nameIn} from './tar';

/** Matched against the start of a file, read as one character to a byte. */
const OTHER_ARCHIVES = {
  ZIP: /^PK[^ -~]{2}/,
  bzip2: /^BZh\d/,
  xz: /^\xfd7zXZ/,
  zstd: /^\(\xb5\/\xfd/,
  '7z': /^7z\xbc\xaf/,
};
const UNPACKED_PART =
  /^(\{"format":|\{"business":|\[\{"id":|[\da-f]{64} {2}bookkeeping-voucher)/;

export const isGzip = (head: Uint8Array): boolean =>
  head[0] === 0x1f && head[1] === 0x8b;

/** Throws, with what to do instead, unless a file that starts so is a tar file. */
export function refuseUnlessTar(head: Uint8Array): void {
  if (head.length >= BLOCK && fromHeader(head)) {
    return;
  }
  const start = latin1toString(head.subarray(0, LABEL.length));
  if (head.length < BLOCK && LABEL.startsWith(start)) {
    throw new Refusal('backup.truncated');
  }
  if (nameIn(head) === LABEL) {
    throw new Refusal('backup.damaged', {part: LABEL});
  }
  const text = latin1toString(head.subarray(0, BLOCK));
  for (const [format, signature] of Object.entries(OTHER_ARCHIVES)) {
    if (signature.test(text)) {
      throw new Refusal('backup.compressed', {format});
    }
  }
  throw new Refusal(
    UNPACKED_PART.test(text) ? 'backup.loose' : 'backup.foreign',
  );
}
