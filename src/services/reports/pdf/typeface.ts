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

/** Each character is looked up once. Shaping is skipped: Japanese needs none, and it is most of the cost. */
export async function embedTypeface(
  pdf: PDFDocument,
  bytes: Uint8Array,
): Promise<Typeface> {
  const face = create(bytes) as Font;
  const layout = (text: string) => ({glyphs: face.glyphsForString(text)});
  pdf.registerFontkit({create: () => Object.assign(face, {layout})} as never);
  const font = await pdf.embedFont(bytes, {subset: true});
  const known = new Map<string, {hex: string; width: number}>();

  function learn(character: string) {
    const drawn = face.glyphsForString(character)[0]?.id ? character : MISSING;
    const glyph = {
      hex: font.encodeText(drawn).asString(),
      width: font.widthOfTextAtSize(drawn, 1),
    };
    known.set(character, glyph);
    return glyph;
  }

  return {
    font,
    measure(text) {
      let width = 0;
      for (const character of charactersOf(text)) {
        width += (known.get(character) ?? learn(character)).width;
      }
      return width;
    },
    encode(text) {
      let hex = '';
      for (const character of charactersOf(text)) {
        hex += (known.get(character) ?? learn(character)).hex;
      }
      return hex;
    },
  };
}
