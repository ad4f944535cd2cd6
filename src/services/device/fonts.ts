import * as fs from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import type {Fonts} from './types';

const FILES = {regular: 'NotoSansJP-Regular.ttf', bold: 'NotoSansJP-Bold.ttf'};

export const fonts: Fonts = {
  read: async weight =>
    fromBase64(
      Platform.OS === 'ios'
        ? await fs.readFile(`${fs.MainBundlePath}/${FILES[weight]}`, 'base64')
        : await fs.readFileAssets(`fonts/${FILES[weight]}`, 'base64'),
    ),
};
