import type {Report, Table} from '@/domain/reports/report';
import {screenCss, type ScreenColors} from './screenCss';

/** A longer book is shown this many rows at a time. */
export const ROWS_ON_SCREEN = 500;

export interface Stretch {
  from?: number;
  /** The row to scroll to. It is highlighted when it is the one that was looked for. */
  current?: {row: number; found: boolean};
  /** The title and the period stand above the rows. */
  captioned?: boolean;
}

/** For the text of an element. Looking first is far quicker on Hermes than replacing nothing. */
const escaped = (text: string): string =>
  text.includes('<') || text.includes('&')
    ? text.replace(/[&<]/g, character => `&#${character.charCodeAt(0)};`)
    : text;

function rowHtml(table: Table, index: number, {current}: Stretch): string {
  const {cells, strong} = table.row(index);
  const whole = cells.join('');
  const texts = escaped(whole) === whole ? cells.slice() : cells.map(escaped);
  let attributes = '';
  if (table.sourceOf?.(index)) {
    attributes = ` data-row="${index}"`;
    // The slip's or the account's name, by which a keyboard or a screen reader opens the row.
    texts[1] = `<button>${texts[1]}</button>`;
  }
  if (index === current?.row) {
    attributes += ' id="current"';
  }
  const found = index === current?.row && current.found;
  if (strong || found) {
    attributes += ` class="${strong ? 'strong' : ''}${found ? ' found' : ''}"`;
  }
  return `<tr${attributes}><td>${texts.join('</td><td>')}</td></tr>`;
}

/** One stretch of a book's rows, as a document that may run and fetch nothing. On a phone each row stacks. */
export function screenHtml(
  report: Report,
  colors: ScreenColors,
  stretch: Stretch = {},
): string {
  const {table, notes} = report;
  const {from = 0, captioned = true} = stretch;
  const title = escaped(report.title);
  const heads = table.columns.map(
    column => `<th scope="col">${escaped(column.label)}</th>`,
  );
  const rows: string[] = [];
  const end = Math.min(from + ROWS_ON_SCREEN, table.length);
  for (let index = from; index < end; index++) {
    rows.push(rowHtml(table, index, stretch));
  }
  return [
    `<!doctype html><html lang="${report.language}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    '<meta name="viewport" content="width=device-width,initial-scale=1">',
    `<title>${title}</title><style>${screenCss(table.columns, colors)}</style></head><body><table>`,
    captioned
      ? `<caption><b>${title}</b> <span>${report.period}</span></caption>`
      : '',
    `<thead><tr>${heads.join('')}</tr></thead><tbody>`,
    rows.join(''),
    '</tbody></table>',
    ...notes.map(note => `<p>${escaped(note)}</p>`),
    '</body></html>',
  ].join('');
}
