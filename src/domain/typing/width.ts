/** What web pages, calculators and word processors leave in copied text, unseen. */
export const INVISIBLE =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

/**
 * Full-width letters, digits and signs as their ASCII forms. Not NFKC, which
 * would also read "10²" as 102.
 */
export const narrow = (typed: string): string =>
  typed
    .replace(INVISIBLE, '')
    .replace(/[！-～]/g, wide =>
      String.fromCharCode(wide.charCodeAt(0) - 0xfee0),
    )
    .replace(/\s+/g, ' ')
    .trim();

/** `narrow`, with what a Japanese keyboard offers for its minus, comma and point keys as those signs. */
export const asKeyed = (typed: string): string =>
  narrow(typed)
    .replace(/[‐‑‒–—―−﹘﹣─━ーｰ]/g, '-')
    .replace(/[、､]/g, ',')
    .replace(/[。｡]/g, '.');
