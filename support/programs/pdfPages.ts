import {execFileSync} from 'node:child_process';
import {join} from 'node:path';

export interface PdfPage {
  size: [number, number];
  /** `ink` is near 1 when every character of the text shows on a rasterised page. */
  texts: {text: string; left: number; right: number; ink: number | null}[];
}

export const pdfPages = (
  bytes: Uint8Array,
  rasterised: number[] = [],
): PdfPage[] =>
  JSON.parse(
    execFileSync(
      process.execPath,
      [join(__dirname, 'readPdf.mjs'), ...rasterised.map(String)],
      {input: bytes, encoding: 'utf8', maxBuffer: 2 ** 26},
    ),
  );

export const textsOf = (page: PdfPage): string[] =>
  page.texts.map(each => each.text);
