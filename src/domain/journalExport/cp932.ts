import Encoding from 'encoding-japanese';
import {problem, type Problem} from '../problem';

export const toCp932 = (text: string): Uint8Array =>
  new Uint8Array(
    Encoding.convert(text, {from: 'UNICODE', to: 'SJIS', type: 'arraybuffer'}),
  );

/** What a reader of the file would see. The library gives `?` for a character that CP932 lacks. */
const readBack = (text: string): string =>
  Encoding.convert(toCp932(text), {
    from: 'SJIS',
    to: 'UNICODE',
    type: 'string',
  });

/** The printer's mark for a missing character. */
const MISSING = '〓';
const LOOK_ALIKES: Record<string, string> = {
  '¥': '￥',
  '—': '―',
  '–': '-',
  '·': '・',
  '•': '・',
  '𠮷': '吉',
};
/** Accents, variant selectors and joiners. */
const NO_WIDTH = /[\p{M}\p{Cf}]/gu;

function findStandIn(character: string): string {
  const plain = character.normalize('NFKD').replace(NO_WIDTH, '');
  return (
    LOOK_ALIKES[character] ??
    [character, plain].map(readBack).find(text => !text.includes('?')) ??
    MISSING
  );
}

const standIns = new Map<string, string>();

function standInFor(character: string): string {
  const standIn = standIns.get(character) ?? findStandIn(character);
  standIns.set(character, standIn);
  return standIn;
}

const codePointOf = (character: string): string =>
  `U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}`;

/** Text as a file holds it, and how that differs from what was written. */
export interface Written {
  text: string;
  notices: Problem[];
}

export function inCp932(original: string): Written {
  const notices: Problem[] = [];
  let text = '';
  for (const character of original) {
    const standIn = character <= '~' ? character : standInFor(character);
    if (standIn !== character) {
      const point = codePointOf(character);
      notices.push(
        standIn
          ? problem('journalExport.replaced', {character, point, standIn})
          : problem('journalExport.dropped', {point}),
      );
    }
    text += standIn;
  }
  return {text, notices};
}

/** ASCII and half-width kana take one byte, and all else two. */
const bytesOf = (unit: number): number =>
  unit < 0x80 || (unit >= 0xff61 && unit <= 0xff9f) ? 1 : 2;

/** For text that has been through `inCp932`. */
export function byteLength(text: string): number {
  let bytes = 0;
  for (let at = 0; at < text.length; at++) {
    bytes += bytesOf(text.charCodeAt(at));
  }
  return bytes;
}

/** A half-width ﾞ or ﾟ is not parted from its kana. */
export function cutToBytes(text: string, limit: number): string {
  let end = 0;
  for (let bytes = 0; end < text.length; end++) {
    bytes += bytesOf(text.charCodeAt(end));
    if (bytes > limit) {
      return text.slice(0, 'ﾞﾟ'.includes(text[end]) ? end - 1 : end);
    }
  }
  return text;
}
