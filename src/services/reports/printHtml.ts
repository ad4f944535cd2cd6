import {Refusal} from '@/domain/problem';
import {OUTLINE_WIDTH, rounded, type Shape} from '@/domain/reports/drawing';
import type {Report} from '@/domain/reports/report';
import {escaped, FONT_FAMILY, htmlPage} from './html';
import {SHEET} from './paperTable';
import type {Pause, Sheets} from './sheets';

/** The system's web view takes the whole job at once. A year of 10,000 slips has about 300. */
export const MAX_PRINTED_PAGES = 1000;

// The sheet's own margin is cut away, since a print dialog may set another. The
// picture is then a little narrower than the room, so that it never runs on to a second page.
const INSET = SHEET.margin - 4;
const VIEW = [INSET, INSET, SHEET.width - 2 * INSET, SHEET.height - 2 * INSET]
  .map(rounded)
  .join(' ');
const CSS = `
@page{size:A4;margin:10mm}
body{margin:0}
svg{display:block;width:94%;margin:auto;font-family:${FONT_FAMILY};font-kerning:none;text-rendering:geometricPrecision;white-space:pre;page-break-inside:avoid}
svg+svg{page-break-before:always}
polygon{stroke-width:${OUTLINE_WIDTH};stroke-linejoin:round}`;

function svgOf(shape: Shape): string {
  if (shape.kind === 'area') {
    const stroke = shape.outline ? ` stroke="${shape.outline}"` : '';
    return `<polygon points="${shape.points.map(rounded).join(' ')}" fill="${shape.fill}"${stroke}/>`;
  }
  const [x, y] = [rounded(shape.x), rounded(shape.y)];
  return (
    `<text x="${x}" y="${y}" font-size="${rounded(shape.size)}" fill="${shape.fill}" text-anchor="${shape.anchor ?? 'start'}"` +
    (shape.bold ? ' font-weight="bold"' : '') +
    (shape.upright ? ` transform="rotate(-90 ${x} ${y})"` : '') +
    `>${escaped(shape.text)}</text>`
  );
}

/** One picture to a page, because iOS neither repeats a table's heads nor numbers pages. */
export async function printHtml(
  report: Report,
  sheets: Sheets,
  pause: Pause,
): Promise<string> {
  if (sheets.count > MAX_PRINTED_PAGES) {
    throw new Refusal('books.tooLongToPrint', {
      pages: sheets.count,
      limit: MAX_PRINTED_PAGES,
    });
  }
  const pages = [];
  for (let index = 0; index < sheets.count; index++) {
    const shapes = sheets.shapesOf(index).map(svgOf).join('');
    pages.push(`<svg viewBox="${VIEW}">${shapes}</svg>`);
    await pause(index / sheets.count);
  }
  return htmlPage(report, CSS, pages.join(''));
}
