import * as fs from '@dr.pogodin/react-native-fs';
import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {Refusal} from '@/domain/problem';
import {absolute, erase, moveIn, toUri, writeTo} from './disk';
import type {Files} from './types';

async function existing(path: string): Promise<string> {
  const file = absolute(path);
  if (!(await fs.exists(file))) {
    throw new Refusal('device.missing', {path});
  }
  return file;
}

export const files: Files = {
  async size(path) {
    const file = absolute(path);
    return (await fs.exists(file)) ? (await fs.stat(file)).size : null;
  },

  async read(path, offset, length) {
    const file = await existing(path);
    // Past the end Android throws, and a length of 0 means "all" on iOS.
    const count = Math.min(length, (await fs.stat(file)).size - offset);
    return count > 0
      ? fromBase64(await fs.read(file, count, offset, 'base64'))
      : new Uint8Array();
  },

  write: (path, bytes) =>
    writeTo(path, file => fs.writeFile(file, toBase64(bytes), 'base64')),

  append: (path, bytes) =>
    writeTo(path, file => fs.appendFile(file, toBase64(bytes), 'base64')),

  async move(from, to) {
    const source = await existing(from);
    if (from !== to) {
      await moveIn(source, to);
    }
  },

  remove: path => erase(absolute(path)),

  async list(folder) {
    const path = absolute(folder);
    const entries = (await fs.exists(path)) ? await fs.readDir(path) : [];
    return entries
      .filter(entry => entry.isFile())
      .map(({name, size}) => ({name, size}));
  },

  sha256: async path => fs.hash(await existing(path), 'sha256'),

  uri: async path => toUri(await existing(path)),

  uploadBody: async path => ({uri: await files.uri(path)}),
};
