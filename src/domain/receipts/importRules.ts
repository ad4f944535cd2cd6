import {Refusal} from '../problem';
import {cut} from '../text';
import type {FileKind} from './fileKind';
import type {Size} from './imageSize';
import {MAX_RECEIPT_BYTES} from './receipt';

/** Android refuses to draw a bitmap over 100 MB, at four bytes to a pixel. */
export const MAX_STORED_PIXELS = 20_000_000;
/** Above any phone's ordinary photo. Decoding more could end the app. */
const MAX_DECODED_PIXELS = 120_000_000;

/** The forms that every device shows. Any other image is stored as a JPEG. */
export const STORED_FORMS = {
  jpeg: {mime: 'image/jpeg', extension: 'jpg'},
  png: {mime: 'image/png', extension: 'png'},
  pdf: {mime: 'application/pdf', extension: 'pdf'},
};
export type StoredKind = keyof typeof STORED_FORMS;

export const storedFormOf = (mime: string) =>
  Object.values(STORED_FORMS).find(form => form.mime === mime) ??
  STORED_FORMS.jpeg;

export const isPdf = ({mime}: {mime: string}): boolean =>
  mime === STORED_FORMS.pdf.mime;

export const shownName = (fileName: string): string => cut(fileName, 100).kept;

export function checkBytes(bytes: number): void {
  if (bytes === 0) {
    throw new Refusal('receipts.empty');
  }
  if (bytes > MAX_RECEIPT_BYTES) {
    // Rounded up, so that a refused file never reads as 20 MB.
    const megabytes = Math.ceil((bytes / 2 ** 20) * 10) / 10;
    throw new Refusal('receipts.tooLarge', {megabytes});
  }
}

export function checkKind(kind: FileKind | null): asserts kind is FileKind {
  if (!kind) {
    throw new Refusal('receipts.wrongKind');
  }
  // Only some devices decode it, and those would drop every page after the first.
  if (kind === 'tiff') {
    throw new Refusal('receipts.tiff');
  }
}

/** Whether an image of this size may be stored as it is. */
export function fitsAsItIs({width, height}: Size): boolean {
  if (width * height > MAX_DECODED_PIXELS) {
    throw new Refusal('receipts.tooManyPixels', {width, height});
  }
  return width * height <= MAX_STORED_PIXELS;
}
