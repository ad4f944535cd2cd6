/// <reference types="vite/client" />
import boldUrl from '@/assets/fonts/NotoSansJP-Bold.ttf?url';
import regularUrl from '@/assets/fonts/NotoSansJP-Regular.ttf?url';
import type {Fonts} from './types';

/** Fetched at start, so that a PDF can be made after the connection has gone. */
function preloaded(url: string): () => Promise<Blob> {
  const load = async () => (await fetch(url)).blob();
  const early = load().catch(() => null);
  return async () => (await early) ?? load();
}

const FILES = {regular: preloaded(regularUrl), bold: preloaded(boldUrl)};

export const fonts: Fonts = {
  read: async weight =>
    new Uint8Array(await (await FILES[weight]()).arrayBuffer()),
};
