import {readFileSync} from 'node:fs';
import ImageEditor from '@react-native-community/image-editor';
import {Image} from 'react-native';
import {files} from '@/services/device/files';
import {images} from '@/services/device/images';
import {makeThumbnail} from '@/services/receipts/thumbnails';
import {cached, onPlatforms} from './onPlatforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFs'));
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(),
}));

const SOURCE = readFileSync(
  require
    .resolve('@react-native-community/image-editor/package.json')
    .replace(
      'package.json',
      'android/src/main/java/com/reactnativecommunity/imageeditor/ImageEditorModuleImpl.kt',
    ),
  'utf8',
);
const IS_PATCHED =
  /left,\s+top,\s+cropWidth\.coerceIn\(1, bitmap\.width - left\),\s+cropHeight\.coerceIn\(1, bitmap\.height - top\),/.test(
    SOURCE,
  );

/** The sums of `cropAndResizeTask` for a whole PNG, whose sampled size Skia rounds down. */
function cropOnAndroid({size, displaySize: target}, patched) {
  const ratio = target.width / target.height;
  const wider = size.width / size.height > ratio;
  const wanted = {
    width: wider ? size.height * ratio : size.width,
    height: wider ? size.height : size.width / ratio,
  };
  const sides = ['width', 'height'];
  let sample = 1;
  const halved = side => Math.floor(Math.floor(size[side] / 2) / sample);
  while (sides.every(side => halved(side) >= target[side])) {
    sample *= 2;
  }
  for (const side of sides) {
    const decoded = Math.max(1, Math.floor(size[side] / sample));
    let start = Math.round((size[side] - wanted[side]) / 2 / sample);
    let length = Math.round(wanted[side] / sample);
    if (patched) {
      start = Math.min(start, decoded - 1);
      length = Math.max(1, Math.min(length, decoded - start));
    }
    if (start + length > decoded) {
      throw new Error(`The crop's ${side} must be <= bitmap.${side}()`);
    }
  }
}

onPlatforms(os => {
  async function thumbnailOf(width, height, patched) {
    jest.spyOn(Image, 'getSize').mockResolvedValue({width, height});
    ImageEditor.cropImage.mockImplementation(async (_uri, crop) => {
      if (os === 'android') {
        cropOnAndroid(crop, patched);
      }
      return {uri: cached('crop.jpg', 'jpeg')};
    });
    await files.write('scan.png', Uint8Array.of(1));
    await makeThumbnail({files, images}, {id: 'a', localPath: 'scan.png'});
    return files.size('thumbnails/a.jpg');
  }

  test('a PNG of any size gets its thumbnail from the installed library', async () => {
    for (let step = 0; step < 40; step++) {
      const [width, height] = [1654 + step * 37, 2339 - step * 53];
      expect(await thumbnailOf(width, height, IS_PATCHED)).toBe(4);
    }
  });

  if (os === 'android') {
    test('A4 at 200 dpi is what the patch is needed for', () =>
      expect(thumbnailOf(1654, 2339, false)).rejects.toThrow('must be <='));
  }
});
