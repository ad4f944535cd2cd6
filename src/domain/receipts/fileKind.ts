import {latin1toString} from '@exodus/bytes/single-byte.js';

/** How much of a file's start `kindOf` needs. */
export const HEAD_BYTES = 1024;
/** How much of its end `isWholePdf` needs; some scanners pad after the marker. */
export const TAIL_BYTES = 64 * 1024;

/** Matched against the start of a file, read as one character to a byte. */
const SIGNATURES = {
  jpeg: /^\xff\xd8\xff/,
  png: /^\x89PNG\r\n/,
  heic: /^[^]{4}ftyp(hei[cxms]|hev[cxms]|m[is]f1)/,
  avif: /^[^]{4}ftypavi[fs]/,
  webp: /^RIFF[^]{4}WEBP/,
  gif: /^GIF8[79]a/,
  bmp: /^BM[^]{4}\0{4}/,
  tiff: /^(II\*\0|MM\0\*)/,
  // Readers allow a few stray bytes first, but an archive that holds a PDF is no PDF.
  pdf: /^(?!PK)[^]{0,128}%PDF-\d/,
};
export type FileKind = keyof typeof SIGNATURES;

/** From the bytes, since pickers and file names get it wrong. Null for anything else. */
export function kindOf(head: Uint8Array): FileKind | null {
  const text = latin1toString(head.subarray(0, HEAD_BYTES));
  const kinds = Object.keys(SIGNATURES) as FileKind[];
  return kinds.find(kind => SIGNATURES[kind].test(text)) ?? null;
}

/** False for a PDF whose download or scan was cut short. */
export const isWholePdf = (tail: Uint8Array): boolean =>
  latin1toString(tail).includes('%%EOF');
