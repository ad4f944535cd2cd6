import {PDFDocument, PDFName} from '@cantoo/pdf-lib';
import {strToU8, zlibSync} from 'fflate';
import type {Report} from '@/domain/reports/report';
import {SHEET} from '../paperTable';
import {layOut, type Pause} from '../sheets';
import {FONT_KEY, operatorsOf} from './operators';
import {embedTypeface} from './typeface';

/** The share of the time that goes on breaking lines and pages. */
const LAYOUT = 0.3;

export async function writePdf(
  report: Report,
  fontBytes: Uint8Array,
  pause: Pause,
): Promise<{bytes: Uint8Array; pages: number}> {
  const pdf = await PDFDocument.create({updateMetadata: false});
  pdf.setTitle(`${report.title} ${report.period}`);
  pdf.setAuthor(report.business);
  pdf.setLanguage(report.language);
  // pdf-lib would pack the font in one long step.
  pdf.context.flateStream = pdf.context.stream as never;
  await pause(0);
  const typeface = await embedTypeface(pdf, fontBytes);
  await pause(0);
  const sheets = await layOut(report, typeface.measure, done =>
    pause(done * LAYOUT),
  );
  for (let index = 0; index < sheets.count; index++) {
    const {node} = pdf.addPage([SHEET.width, SHEET.height]);
    const done = LAYOUT + ((1 - LAYOUT) * (index + 1)) / sheets.count;
    const shapes = sheets.shapesOf(index);
    await pause(done);
    const operators = operatorsOf(shapes, typeface);
    await pause(done);
    node.setFontDictionary(PDFName.of(FONT_KEY), typeface.font.ref);
    // The usual level takes far longer, for a slightly smaller file.
    const packed = zlibSync(strToU8(operators), {level: 1});
    const stream = pdf.context.stream(packed, {Filter: 'FlateDecode'});
    node.addContentStream(pdf.context.register(stream));
    await pause(done);
  }
  await pdf.flush();
  await pause(1);
  const bytes = await pdf.save({useObjectStreams: false, objectsPerTick: 10});
  return {bytes, pages: sheets.count};
}
