const starting = (text, length = 200) =>
  Buffer.concat([Buffer.from(text, 'latin1')], Math.max(length, text.length));

/** The first bytes of each kind; the fake device decodes nothing. */
export const SAMPLES = {
  jpeg: starting('\xff\xd8\xff\xe1'),
  png: starting('\x89PNG\r\n\x1a\n'),
  heic: starting('\0\0\0\x18ftypheic'),
  avif: starting('\0\0\0\x1cftypavif'),
  webp: starting('RIFF\n\0\0\0WEBPVP8 '),
  gif: starting('GIF89a'),
  bmp: starting('BM\x36\x10\0\0\0\0\0\0'),
  tiff: starting('II*\0'),
  pdf: Buffer.from('%PDF-1.7\n1 0 obj\nendobj\n%%EOF\n'),
};

export const jpegOf = length => starting('\xff\xd8\xff\xe1', length);
