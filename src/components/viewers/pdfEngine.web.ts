/// <reference types="vite/client" />
import {getDocument, PDFWorker, type PDFDocumentLoadingTask} from 'pdfjs-dist';
import PdfWorker from 'pdfjs-dist/build/pdf.worker.min.mjs?worker&inline';

/** Japanese PDFs often name a font without embedding it, and need these tables to show any text. */
const CMAPS = import.meta.glob<string>(
  '../../../node_modules/pdfjs-dist/cmaps/{*Japan1*,*JIS*,*RKSJ*,EUC-?,H,V}.bcmap',
  {query: '?url&inline', import: 'default', eager: true, exhaustive: true},
);

class BundledCMaps {
  async fetch({name}: {name: string}) {
    const [, url] =
      Object.entries(CMAPS).find(([path]) => path.endsWith(`/${name}.bcmap`)) ??
      [];
    if (!url) {
      throw new Error(`No character map ${name}`);
    }
    const cMapData = new Uint8Array(await (await fetch(url)).arrayBuffer());
    return {cMapData, isCompressed: true};
  }
}

let worker: PDFWorker | undefined;

export async function openPdf(uri: string): Promise<PDFDocumentLoadingTask> {
  const data = await (await fetch(uri)).arrayBuffer();
  worker ??= PDFWorker.fromPort({port: new PdfWorker()});
  return getDocument({
    data,
    worker,
    CMapReaderFactory: BundledCMaps,
    isEvalSupported: false,
  });
}
