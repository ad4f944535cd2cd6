import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';

/**
 * A backup is written as POSIX ustar, and read as any common tar repacks it.
 * Unlike ZIP it has no limit on the archive's size or entries, and asks for no
 * checksum over the data, which would be per-byte work without a JIT.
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
const MAGIC_AT = 257;
const FOLDER_AT = 345;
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

const textAt = (bytes: Uint8Array, at: number, length: number): string =>
  latin1toString(bytes.subarray(at, at + length)).split('\0', 1)[0];

/** Whatever stands where a header has its name, even in a few bytes of anything. */
export const nameIn = (bytes: Uint8Array): string => textAt(bytes, 0, NAME_END);

export interface Header extends Entry {
  /** `longName` and `attributes` are GNU's and POSIX's ways to name the entry that follows. */
  kind: 'file' | 'longName' | 'attributes' | 'other';
}

const KINDS: Record<string, Header['kind'] | undefined> = {
  [PLAIN_FILE]: 'file',
  '': 'file',
  L: 'longName',
  x: 'attributes',
};

/** Quick enough to try on every block of a damaged stretch. */
export const mayBeHeader = (block: Uint8Array): boolean =>
  textAt(block, MAGIC_AT, 5) === 'ustar';

/** Null unless the block is a sound header. Names are read as one character to a byte. */
export function fromHeader(block: Uint8Array): Header | null {
  const numberAt = (at: number, length: number) =>
    parseInt(textAt(block, at, length), 8);
  const size = numberAt(SIZE_AT, 12);
  if (numberAt(CHECKSUM_AT, 8) !== checksumOf(block) || !(size >= 0)) {
    return null;
  }
  // GNU's own header, whose mark ends in a space, has no such field.
  const folder =
    textAt(block, MAGIC_AT, 6) === 'ustar' ? textAt(block, FOLDER_AT, 155) : '';
  return {
    name: folder ? `${folder}/${nameIn(block)}` : nameIn(block),
    size,
    kind: KINDS[textAt(block, TYPE_AT, 1)] ?? 'other',
  };
}

/** The name that a `longName` or `attributes` entry gives to the next, if any. */
export const nextNameIn = (
  {kind}: Header,
  content: Uint8Array,
): string | undefined =>
  kind === 'longName'
    ? textAt(content, 0, content.length)
    : /^\d+ path=(.*)$/m.exec(latin1toString(content))?.[1];
