import Encoding from 'encoding-japanese';

/** Small enough to decode and read between two frames. */
const PIECE_BYTES = 16 * 1024;
/** No byte below this continues a character, in CP932 or in UTF-8. */
const FIRST_TRAILING_BYTE = 0x30;
const SPACE = 0x20;
const DELETE = 0x7f;
const ENCODINGS: Encoding.Encoding[] = ['UTF8', 'SJIS', 'UTF16LE', 'UTF16BE'];

export interface Piece {
  text: string;
  /** How much of the file has been decoded with it, from 0 to 1. */
  fraction: number;
}

/** An end that splits no character; an even one, for UTF-16. */
function pieceEnd(bytes: Uint8Array, start: number): number {
  let end = start + PIECE_BYTES;
  const latest = Math.min(end + PIECE_BYTES, bytes.length);
  while (end < latest && bytes[end - 1] >= FIRST_TRAILING_BYTE) {
    end += 2;
  }
  return Math.min(end, bytes.length);
}

/** One pasted control character would rule out UTF-8. A zero stays, as the sign of UTF-16. */
const withoutControl = (byte: number): number =>
  (byte > 0 && byte < SPACE) || byte === DELETE ? SPACE : byte;

/** The file's text, a piece at a time; no piece when it is not text. */
export function* piecesOf(bytes: Uint8Array): Generator<Piece> {
  const head = bytes.subarray(0, pieceEnd(bytes, 0));
  const from = Encoding.detect(head.map(withoutControl), ENCODINGS);
  for (let start = 0; from && start < bytes.length;) {
    const end = pieceEnd(bytes, start);
    const text = Encoding.convert(bytes.subarray(start, end), {
      from,
      to: 'UNICODE',
      type: 'string',
    });
    yield {text, fraction: end / bytes.length};
    start = end;
  }
}
