import {newId} from '@/domain/id';
import type {Report} from '@/domain/reports/report';
import {TEMP_FOLDER, type Device, type OutgoingFile} from '../device/types';
import type {Pause} from './sheets';

/** The longest that the screen waits for its turn, give or take one step of a few milliseconds. */
const TURN_MS = 5;

/** A device takes bytes as base64, which Hermes is slow to make. */
const WRITE_BYTES = 48 * 1024;

export interface Watcher {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?(done: number): void;
}

/** A report as a PDF file. */
export interface Paper {
  file: OutgoingFile;
  uri: string;
  pages: number;
  print(): Promise<void>;
  discard(): Promise<void>;
}

const nextTurn = () => new Promise<void>(resolve => setTimeout(resolve, 0));

/** Rejects once the signal is aborted, which ends the work. */
function pauser({signal, onProgress}: Watcher): Pause {
  let resumed = Date.now();
  let told = -1;
  return async done => {
    if (Date.now() - resumed >= TURN_MS) {
      // Each telling redraws the screen.
      if (done - told >= 0.01) {
        told = done;
        onProgress?.(done);
      }
      await nextTurn();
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
  const pause = pauser(watcher);
  // Building the report may have used up this turn.
  await nextTurn();
  font ??= await fonts.read('regular');
  // The PDF libraries are large, and most days need none.
  const {writePdf} = await import('./pdf/writePdf');
  await pause(0);
  const {bytes, pages} = await writePdf(report, font, pause);
  const title = `${report.title} ${report.period}`;
  const path = `${TEMP_FOLDER}/${newId()}.pdf`;
  for (let at = 0; at < bytes.length; at += WRITE_BYTES) {
    await files.append(path, bytes.subarray(at, at + WRITE_BYTES));
    await nextTurn();
  }
  return {
    file: {path, name: `${title}.pdf`, mime: 'application/pdf'},
    uri: await files.uri(path),
    pages,
    print: () => printer.print({path, title}),
    discard: () => files.remove(path),
  };
}
