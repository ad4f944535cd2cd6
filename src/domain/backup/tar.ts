import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';

/**
 * The part of POSIX ustar that a backup uses: plain files with short ASCII
 * names. Unlike ZIP it has no limit on the archive's size or entries, and asks
 * for no checksum over the data, which would be per-byte work without a JIT.
 */
export const BLOCK = 512;
/** Two empty blocks end an archive. */
export const END_LENGTH = 2 * BLOCK;

export interface Entry {
  name: string;
  size: number;
}

const NAME_END = 100;
const SIZE_AT = 124;
const CHECKSUM_AT = 148;
const TYPE_AT = 156;
const PLAIN_FILE = '0';

const octal = (value: number, digits: number) =>
  `${value.toString(8).padStart(digits, '0')}\0`;

/** The field itself counts as spaces. */
function checksumOf(header: Uint8Array): number {
  let sum = 0;
  for (let at = 0; at < BLOCK; at++) {
    sum += at >= CHECKSUM_AT && at < TYPE_AT ? 0x20 : header[at];
  }
  return sum;
}

export const paddingAfter = (size: number): number =>
  (BLOCK - (size % BLOCK)) % BLOCK;

export function toHeader({name, size}: Entry, modified: Date): Uint8Array {
  const header = latin1fromString(
    [
      name.padEnd(NAME_END, '\0'),
      octal(0o644, 7),
      octal(0, 7).repeat(2),
      octal(size, 11),
      octal(Math.max(0, Math.floor(modified.getTime() / 1000)), 11),
      ' '.repeat(8),
      PLAIN_FILE.padEnd(101, '\0'),
      'ustar\x0000',
    ]
      .join('')
      .padEnd(BLOCK, '\0'),
  );
  header.set(latin1fromString(octal(checksumOf(header), 6)), CHECKSUM_AT);
  return header;
}

/** Whatever stands where a header has its name, even in a few bytes of anything. */
export const nameIn = (bytes: Uint8Array): string =>
  latin1toString(bytes.subarray(0, NAME_END)).split('\0')[0];

/** Null unless the block is the sound header of a plain file. */
export function fromHeader(header: Uint8Array): Entry | null {
  const text = latin1toString(header);
  const numberAt = (at: number, length: number) =>
    parseInt(text.slice(at, at + length), 8);
  const size = numberAt(SIZE_AT, 12);
  return numberAt(CHECKSUM_AT, 8) === checksumOf(header) &&
    text[TYPE_AT] === PLAIN_FILE &&
    size >= 0
    ? {name: nameIn(header), size}
    : null;
}
