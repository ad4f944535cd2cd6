/** A spreadsheet would run a cell that starts so, in either width. */
const FORMULA = /^'*[=+\-@＝＋－＠\t\r]/;

/** With an apostrophe before text that would be taken for a formula. */
export const asCellText = (text: string): string =>
  FORMULA.test(text) ? `'${text}` : text;

export const fromCellText = (cell: string): string =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;
