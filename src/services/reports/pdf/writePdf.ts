import {PDFDocument, PDFName} from '@cantoo/pdf-lib';
import {strToU8, zlibSync} from 'fflate';
import type {Report} from '@/domain/reports/report';
import {SHEET} from '../paperTable';
import {layOut, type Pause, type Sheets} from '../sheets';
import {FONT_KEY, operatorsOf} from './operators';
import {embedTypeface} from './typeface';

/** The share of the time that goes on breaking lines and pages. */
const LAYOUT = 0.3;

export async function writePdf(
  report: Report,
  fontBytes: Uint8Array,
  pause: Pause,
): Promise<{bytes: Uint8Array; sheets: Sheets}> {
  const pdf = await PDFDocument.create({updateMetadata: false});
  pdf.setTitle(`${report.title} ${report.period}`);
  pdf.setAuthor(report.business);
  pdf.setLanguage(report.language);
  const typeface = await embedTypeface(pdf, fontBytes);
  const sheets = await layOut(report, typeface.measure, done =>
    pause(done * LAYOUT),
  );
  for (let index = 0; index < sheets.count; index++) {
    const {node} = pdf.addPage([SHEET.width, SHEET.height]);
    const operators = operatorsOf(sheets.shapesOf(index), typeface);
    node.setFontDictionary(PDFName.of(FONT_KEY), typeface.font.ref);
    // The usual level takes twice as long as all the rest, for a slightly smaller file.
    const packed = zlibSync(strToU8(operators), {level: 1});
    const stream = pdf.context.stream(packed, {Filter: 'FlateDecode'});
    node.addContentStream(pdf.context.register(stream));
    await pause(LAYOUT + ((1 - LAYOUT) * (index + 1)) / sheets.count);
  }
  return {bytes: await pdf.save({useObjectStreams: false}), sheets};
}
