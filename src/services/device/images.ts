import ImageEditor from '@react-native-community/image-editor';
import {Image} from 'react-native';
import {scaledDown} from '@/domain/receipts/imageSize';
import {fromUri, moveIn} from './disk';
import {files} from './files';
import type {Images} from './types';

export const images: Images = {
  measure: async path => Image.getSize(await files.uri(path)),

  async toJpeg(from, to, maxPixels) {
    const size = await images.measure(from);
    const {uri} = await ImageEditor.cropImage(await files.uri(from), {
      offset: {x: 0, y: 0},
      size,
      displaySize: scaledDown(size, maxPixels),
      format: 'jpeg',
      quality: 0.85,
    });
    await moveIn(fromUri(uri), to);
  },
};
