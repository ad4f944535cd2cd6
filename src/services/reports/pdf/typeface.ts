import type {PDFDocument, PDFFont} from '@cantoo/pdf-lib';
import {create, registerFormat, type Font} from 'fontkit/core';
import {TTFFont} from 'fontkit/formats/TTFFont';
import type {Measure} from '../wrapText';

registerFormat(TTFFont);

/** The printer's mark for a character that the font lacks. */
const MISSING = '〓';
const SELECTOR = /[\uFE00-\uFE0F\u{E0100}-\u{E01EF}]/u;
const WITH_SELECTOR = new RegExp(`.${SELECTOR.source}?`, 'gsu');

export interface Typeface {
  font: PDFFont;
  measure: Measure;
  /** The text's glyphs in the embedded subset, as hex. */
  encode(text: string): string;
}

/** A variant selector, as in some names, picks another glyph for the character before it. */
const charactersOf = (text: string): Iterable<string> =>
  SELECTOR.test(text) ? text.match(WITH_SELECTOR)! : text;

/** What fontkit's subsetter asks of a glyph. */
interface Outlined {
  _getMetrics(): unknown;
  _decode(): {numberOfContours: number} | null;
}

/**
 * The subsetter measures every glyph in one go, and unpacks each outline only to
 * find those made of others. Answering ahead spreads that over the whole job.
 */
function unpackAhead(glyph: Outlined): void {
  glyph._getMetrics();
  const outline = glyph._decode();
  const parts = outline && outline.numberOfContours < 0 ? outline : null;
  glyph._decode = () => parts;
}

interface Run {
  hex: string;
  width: number;
}

/** Each character and each text is looked up once. Shaping is skipped: Japanese needs none, and it is most of the cost. */
export async function embedTypeface(
  pdf: PDFDocument,
  bytes: Uint8Array,
): Promise<Typeface> {
  const face = create(bytes) as Font;
  const layout = (text: string) => ({glyphs: face.glyphsForString(text)});
  pdf.registerFontkit({create: () => Object.assign(face, {layout})} as never);
  const font = await pdf.embedFont(bytes, {subset: true});
  const known = new Map<string, Run>();

  function characterRun(character: string): Run {
    const drawn = face.glyphsForString(character)[0]?.id ? character : MISSING;
    const [{id}] = face.glyphsForString(drawn);
    unpackAhead(face.getGlyph(id) as unknown as Outlined);
    const run = {
      hex: font.encodeText(drawn).asString(),
      width: font.widthOfTextAtSize(drawn, 1),
    };
    known.set(character, run);
    return run;
  }

  function textRun(text: string): Run {
    const run = {hex: '', width: 0};
    for (const character of charactersOf(text)) {
      const {hex, width} = known.get(character) ?? characterRun(character);
      run.hex += hex;
      run.width += width;
    }
    known.set(text, run);
    return run;
  }

  return {
    font,
    measure: text => (known.get(text) ?? textRun(text)).width,
    encode: text => (known.get(text) ?? textRun(text)).hex,
  };
}
