import {scaledDown} from '@/domain/receipts/imageSize';
import {blobAt} from './blobStore.web';
import {files, writeBlob} from './files.web';
import type {Images} from './types';

/** Only Safari decodes HEIC itself. */
async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const {default: decode} = await import('heic-decode');
  const buffer = new Uint8Array(await blob.arrayBuffer());
  const {data, width, height} = await decode({buffer});
  return createImageBitmap(
    new ImageData(data as ImageDataArray, width, height),
  );
}

export async function encodeJpeg(
  image: ImageBitmap,
  maxPixels = Infinity,
): Promise<Blob> {
  const {width, height} = scaledDown(image, maxPixels);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  image.close();
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.85});
}

export const images: Images = {
  async measure(path) {
    const image = new Image();
    image.src = await files.uri(path);
    // `load` needs only the header, where decode() would unpack every pixel.
    await new Promise((resolve, reject) => {
      image.onload = resolve;
      image.onerror = () => reject(new Error('The image cannot be decoded'));
    });
    return {width: image.naturalWidth, height: image.naturalHeight};
  },

  async toJpeg(from, to, maxPixels) {
    const blob = await blobAt(from);
    const image = await createImageBitmap(blob).catch(() => decodeHeic(blob));
    await writeBlob(to, await encodeJpeg(image, maxPixels));
  },
};
