import {newId} from '@/domain/id';
import type {Receipt} from '@/domain/receipts/receipt';
import {TEMP_FOLDER, type Device} from '../device/types';

/** A grid of full photos would hold 48 MB of memory for each tile. */
const THUMBNAIL_PIXELS = 160_000;

type Image = Pick<Receipt, 'id' | 'localPath'>;

export const THUMBNAIL_FOLDER = 'thumbnails';

export const thumbnailPath = ({id}: {id: string}): string =>
  `${THUMBNAIL_FOLDER}/${id}.jpg`;

export async function makeThumbnail(
  {images, files}: Device,
  image: Image,
): Promise<void> {
  const staged = `${TEMP_FOLDER}/${newId()}`;
  await images.toJpeg(image.localPath, staged, THUMBNAIL_PIXELS);
  await files.move(staged, thumbnailPath(image));
}

let making: Promise<unknown> = Promise.resolve();

/**
 * Thumbnails are a cache that no backup holds. Missing ones are made one at a
 * time, and skipped once their tile has scrolled away.
 */
export async function thumbnailUri(
  device: Device,
  image: Image,
  signal: AbortSignal,
): Promise<string> {
  const path = thumbnailPath(image);
  const isMissing = async () => !(await device.files.size(path));
  if (await isMissing()) {
    const turn = making.then(async () => {
      if (!signal.aborted && (await isMissing())) {
        await makeThumbnail(device, image);
      }
    });
    making = turn.catch(() => {});
    await turn;
  }
  return device.files.uri(path);
}
