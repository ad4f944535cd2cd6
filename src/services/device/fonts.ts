import * as fs from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {Platform} from 'react-native';
import type {Fonts} from './types';

const FILES = {regular: 'NotoSansJP-Regular.ttf', bold: 'NotoSansJP-Bold.ttf'};

/** Hermes takes over half a second for a whole font. A multiple of four, as base64 needs. */
const SLICE_LENGTH = 64 * 1024;

async function decodeInSlices(base64: string): Promise<Uint8Array> {
  const bytes = new Uint8Array((base64.length / 4) * 3);
  let length = 0;
  for (let at = 0; at < base64.length; at += SLICE_LENGTH) {
    const slice = fromBase64(base64.slice(at, at + SLICE_LENGTH));
    bytes.set(slice, length);
    length += slice.length;
    await new Promise<void>(resolve => setTimeout(resolve, 0));
  }
  return bytes.subarray(0, length);
}

export const fonts: Fonts = {
  read: async weight =>
    decodeInSlices(
      Platform.OS === 'ios'
        ? await fs.readFile(`${fs.MainBundlePath}/${FILES[weight]}`, 'base64')
        : await fs.readFileAssets(`fonts/${FILES[weight]}`, 'base64'),
    ),
};
