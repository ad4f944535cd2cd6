// Reads a PDF on stdin and prints its pages as JSON. A process of its own, since pdf.js is an ES module.
import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {createCanvas, GlobalFonts} from '@napi-rs/canvas';
import {getDocument} from 'pdfjs-dist/legacy/build/pdf.mjs';

const SCALE = 3;
const FONT = '../../src/assets/fonts/NotoSansJP-Regular.ttf';
GlobalFonts.registerFromPath(
  fileURLToPath(new URL(FONT, import.meta.url)),
  'Noto',
);

/** The least share, for any character, of its own shape that the rasterised page has in ink. */
function inkOf(page, {str, transform: [size, , , , x, y]}) {
  const side = Math.ceil(size * SCALE * 1.4);
  const model = createCanvas(side, side).getContext('2d');
  model.font = `${size * SCALE}px Noto`;
  const baseline = page.canvas.height - y * SCALE;
  const top = Math.floor(baseline - size * SCALE);
  let left = x * SCALE;
  let least = 1;
  for (const character of str) {
    model.clearRect(0, 0, side, side);
    model.fillText(character, left % 1, baseline - top);
    const wanted = model.getImageData(0, 0, side, side).data;
    const found = page.getImageData(Math.floor(left), top, side, side).data;
    let [shape, inked] = [0, 0];
    for (let at = 0; at < wanted.length; at += 4) {
      shape += wanted[at + 3] > 150;
      inked += wanted[at + 3] > 150 && found[at] < 235;
    }
    least = Math.min(least, shape ? inked / shape : 1);
    left += model.measureText(character).width;
  }
  return least;
}

const rasterised = process.argv.slice(2).map(Number);
const pdf = await getDocument({
  data: new Uint8Array(readFileSync(0)),
  verbosity: 0,
}).promise;
const pages = [];
for (let number = 1; number <= pdf.numPages; number++) {
  const page = await pdf.getPage(number);
  const viewport = page.getViewport({scale: SCALE});
  const {width, height} = viewport;
  const canvasContext =
    rasterised.includes(number) &&
    createCanvas(Math.round(width), Math.round(height)).getContext('2d');
  if (canvasContext) {
    await page.render({canvasContext, viewport}).promise;
  }
  const {items} = await page.getTextContent({disableNormalization: true});
  pages.push({
    size: page.view.slice(2).map(Math.round),
    texts: items
      .filter(item => item.str.trim())
      .map(item => ({
        text: item.str,
        left: item.transform[4],
        right: item.transform[4] + item.width,
        ink:
          canvasContext && item.transform[0]
            ? inkOf(canvasContext, item)
            : null,
      })),
  });
}
console.log(JSON.stringify(pages));
