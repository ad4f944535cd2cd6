import {latin1toString} from '@exodus/bytes/single-byte.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {detailOf} from '@/domain/problem';
import {TAIL_BYTES} from '@/domain/receipts/fileKind';
import {inChunks} from '../backup/job';
import type {Files} from '../device/types';

/** How pdf-lib says that the empty password does not open a file, or that only a certificate would. */
const LOCKED = /NEEDS PASSWORD|unknown encryption method/;

/** The trailer that names the encryption is at the end, or where `startxref` points in a linearized file. */
async function isEncrypted(files: Files, path: string, tail: Uint8Array) {
  const end = latin1toString(tail);
  const pointer = end.slice(end.lastIndexOf('startxref') + 'startxref'.length);
  const offset = Math.max(0, parseInt(pointer, 10) || 0);
  const table = latin1toString(await files.read(path, offset, TAIL_BYTES));
  return end.includes('/Encrypt') || table.includes('/Encrypt');
}

/** A PDF that only restricts editing is encrypted too, but with an empty password. */
export async function needsPassword(
  files: Files,
  file: {path: string; size: number},
  tail: Uint8Array,
): Promise<boolean> {
  // Parsing takes seconds without a JIT, so only an encrypted file is parsed.
  if (!(await isEncrypted(files, file.path, tail))) {
    return false;
  }
  const chunks: Uint8Array[] = [];
  await inChunks(files, file, bytes => chunks.push(bytes));
  const {PDFDocument} = await import('@cantoo/pdf-lib');
  const options = {password: '', updateMetadata: false};
  // Any other complaint may be pdf-lib's alone, and the viewer is more forgiving.
  return PDFDocument.load(concatBytes(...chunks), options).then(
    () => false,
    error => LOCKED.test(detailOf(error)),
  );
}
