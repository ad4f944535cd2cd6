import {newId} from '@/domain/id';
import type {Report} from '@/domain/reports/report';
import {TEMP_FOLDER, type Device, type OutgoingFile} from '../device/types';
import {printHtml} from './printHtml';
import type {Pause} from './sheets';

/** The longest that the screen waits for its turn, give or take one page. */
const TURN_MS = 25;

export interface Watcher {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(done: number): void;
}

/** A report as a PDF file, which the same sheets can also be printed from. */
export interface Paper {
  file: OutgoingFile;
  uri: string;
  pages: number;
  print(): Promise<void>;
  discard(): Promise<void>;
}

/** Rejects once the signal is aborted, which ends the work. */
function pauser({signal, onProgress}: Watcher): Pause {
  let resumed = Date.now();
  return async done => {
    if (Date.now() - resumed >= TURN_MS) {
      onProgress?.(done);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      resumed = Date.now();
    }
    if (signal?.aborted) {
      throw new Error('Cancelled');
    }
  };
}

/** Kept once read, since Hermes takes over half a second to decode it. */
let font: Uint8Array | undefined;

export async function makePaper(
  {files, fonts, printer}: Device,
  report: Report,
  watcher: Watcher = {},
): Promise<Paper> {
  font ??= await fonts.read('regular');
  // The PDF libraries are large, and most days need none.
  const {writePdf} = await import('./pdf/writePdf');
  const {bytes, sheets} = await writePdf(report, font, pauser(watcher));
  const title = `${report.title} ${report.period}`;
  const path = `${TEMP_FOLDER}/${newId()}.pdf`;
  await files.write(path, bytes);
  return {
    file: {path, name: `${title}.pdf`, mime: 'application/pdf'},
    uri: await files.uri(path),
    pages: sheets.count,
    print: async () =>
      printer.print({
        title,
        html: await printHtml(report, sheets, pauser({signal: watcher.signal})),
      }),
    discard: () => files.remove(path),
  };
}
