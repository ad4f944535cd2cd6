/**
 * Full-width letters, digits and signs as their ASCII forms. Not NFKC, which
 * would also read "10²" as 102.
 */
export const narrow = (typed: string): string =>
  typed
    .replace(/[！-～]/g, wide =>
      String.fromCharCode(wide.charCodeAt(0) - 0xfee0),
    )
    .replace(/\s+/g, ' ')
    .trim();

/** Every dash that a Japanese keyboard offers for the minus key. */
export const DASHES = /[‐‑–—―−ーｰ]/g;
