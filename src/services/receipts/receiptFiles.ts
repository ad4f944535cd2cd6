import {RECEIPTS_FOLDER} from '@/domain/backup/layout';
import {newId} from '@/domain/id';
import {Refusal} from '@/domain/problem';
import {
  HEAD_BYTES,
  isWholePdf,
  kindOf,
  TAIL_BYTES,
} from '@/domain/receipts/fileKind';
import type {Size} from '@/domain/receipts/imageSize';
import {
  checkBytes,
  checkKind,
  fitsAsItIs,
  MAX_STORED_PIXELS,
  shownName,
  STORED_FORMS,
  type StoredKind,
} from '@/domain/receipts/importRules';
import type {Receipt} from '@/domain/receipts/receipt';
import {
  TEMP_FOLDER,
  type Device,
  type Files,
  type PickedFile,
} from '../device/types';
import {needsPassword} from './pdfPassword';
import {makeThumbnail, thumbnailPath} from './thumbnails';

/** A decoder's own complaint means nothing to the user; a full disk does. */
const decoding = <T>(work: Promise<T>, code = 'receipts.damaged'): Promise<T> =>
  work.catch(error => {
    throw error instanceof Refusal ? error : new Refusal(code);
  });

async function checkedSize({files}: Device, path: string): Promise<number> {
  const bytes = (await files.size(path)) ?? 0;
  checkBytes(bytes);
  return bytes;
}

/** Checks the copy at `path`, and rewrites it when not every device could show it. */
async function prepare(
  device: Device,
  path: string,
): Promise<Size & {kind: StoredKind}> {
  const {files, images} = device;
  const bytes = await checkedSize(device, path);
  const kind = kindOf(await files.read(path, 0, HEAD_BYTES));
  checkKind(kind);

  if (kind === 'pdf') {
    const from = Math.max(0, bytes - TAIL_BYTES);
    const tail = await files.read(path, from, TAIL_BYTES);
    if (!isWholePdf(tail)) {
      throw new Refusal('receipts.damaged');
    }
    if (await needsPassword(files, {path, size: bytes}, tail)) {
      throw new Refusal('receipts.password');
    }
    return {kind, width: 0, height: 0};
  }
  if (kind === 'jpeg' || kind === 'png') {
    const size = await decoding(images.measure(path));
    if (fitsAsItIs(size)) {
      return {kind, ...size};
    }
  } else {
    // A browser cannot measure a HEIC until it has converted it.
    await images.measure(path).then(fitsAsItIs, () => {});
  }
  const converted = `${path}.jpg`;
  await decoding(
    images.toJpeg(path, converted, MAX_STORED_PIXELS),
    'receipts.cannotConvert',
  );
  await files.move(converted, path);
  return {kind: 'jpeg', ...(await decoding(images.measure(path)))};
}

/**
 * Takes a file into the app's folder and describes it. When this resolves the
 * file is whole on disk, so its record may be stored; when it rejects nothing is left.
 */
export async function takeIn(
  device: Device,
  picked: PickedFile,
  origin: Pick<Receipt, 'source' | 'capturedAt'>,
): Promise<Receipt> {
  // Some providers report 0 for a size that they do not know.
  if (picked.size) {
    checkBytes(picked.size);
  }
  const {files} = device;
  const id = newId();
  const folder = `${TEMP_FOLDER}/${id}`;
  const staged = `${folder}/file`;
  try {
    await picked.copyTo(staged);
    const {kind, width, height} = await prepare(device, staged);
    const {mime, extension} = STORED_FORMS[kind];
    const receipt = {
      id,
      localPath: `${RECEIPTS_FOLDER}/${id}.${extension}`,
      remoteKey: null,
      name: origin.source === 'scan' ? shownName(picked.name) : undefined,
      mime,
      bytes: await checkedSize(device, staged),
      sha256: await files.sha256(staged),
      widthPx: width,
      heightPx: height,
      ...origin,
    };
    if (kind !== 'pdf') {
      // This also proves that the whole image decodes.
      await decoding(makeThumbnail(device, {id, localPath: staged}));
    }
    await files.move(staged, receipt.localPath);
    return receipt;
  } catch (error) {
    await discard(device, thumbnailPath({id}));
    throw error;
  } finally {
    await discard(device, folder);
  }
}

/** A file that no record names harms nothing, so failing to remove it is no error. */
const discard = ({files}: Device, path: string) =>
  files.remove(path).catch(() => {});

/** Call it only when no stored record names the receipt. */
export async function removeFiles(
  device: Device,
  receipt: Receipt,
): Promise<void> {
  await discard(device, receipt.localPath);
  await discard(device, thumbnailPath(receipt));
}

/** Whether one of these files has the receipt's content. Only those of its size are read. */
export async function hasIdenticalFile(
  files: Files,
  sizes: ReadonlyMap<string, number>,
  receipt: Receipt,
): Promise<boolean> {
  for (const [path, size] of sizes) {
    if (
      size === receipt.bytes &&
      (await files.sha256(path)) === receipt.sha256
    ) {
      return true;
    }
  }
  return false;
}

/** The size of each file in the receipts folder, by its path. */
export async function receiptSizes(files: Files): Promise<Map<string, number>> {
  const listed = await files.list(RECEIPTS_FOLDER);
  return new Map(
    listed.map(({name, size}) => [`${RECEIPTS_FOLDER}/${name}`, size]),
  );
}
