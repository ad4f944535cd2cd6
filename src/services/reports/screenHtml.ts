import type {Palette} from '@/domain/reports/drawing';
import {rowsOf, type Column, type Report} from '@/domain/reports/report';
import {escaped, FONT_FAMILY, htmlPage} from './html';

/** A longer book is shown this many rows at a time. */
export const ROWS_ON_SCREEN = 500;

/** Each column's rule at the two widths. Amounts widen their column before they would be cut. */
const columnCss = (column: Column, index: number): string =>
  `tr>:nth-child(${index + 1}){width:${column.width}%;grid-column:span ${column.phoneSpan};` +
  (column.figures
    ? 'text-align:right;justify-self:end;white-space:nowrap}'
    : '}');

/** In a stacked row, the description and the amounts stand out from the rest. */
const stackedCss = (column: Column, index: number, colors: Palette): string =>
  `tr:not(.strong)>td:nth-child(${index + 1}){${
    column.figures || column.phoneSpan === 12
      ? 'font-weight:bold'
      : `color:${colors.muted}`
  }}`;

// `-apple-system-body` follows the text size set on iOS; Android's web view does so by itself.
const css = (columns: Column[], colors: Palette): string => `
html{font:-apple-system-body;-webkit-text-size-adjust:100%;background:${colors.card};color:${colors.text};scrollbar-color:${colors.muted} ${colors.card}}
body{margin:0;font:.875rem/1.45 ${FONT_FAMILY};font-variant-numeric:tabular-nums}
table{width:100%;border-spacing:0}
table,p{max-width:${columns.length > 3 ? 'none' : '720px'};margin:auto;box-sizing:border-box}
caption{padding:6px 8px;color:${colors.muted}}
caption span{display:inline-block}
th,td{box-sizing:border-box;padding:7px 8px;border-bottom:1px solid ${colors.border};text-align:left;vertical-align:top;overflow-wrap:anywhere}
td:first-child{white-space:nowrap}
th+th,td+td{border-left:1px solid ${colors.border}}
thead{position:sticky;top:0}
thead tr,.strong{background:${colors.input};font-weight:bold}
th{color:${colors.muted}}
p{padding:12px 8px;color:${colors.muted}}
${columns.map(columnCss).join('')}
@media (max-width:900px){body{font-size:.8125rem}th,td{padding:7px 4px}}
@media (max-width:660px){
table,caption,thead,tbody{display:block}
tr{display:grid;grid-template-columns:repeat(12,minmax(0,1fr));padding:6px 8px;border-bottom:1px solid ${colors.border}}
th,td{width:auto!important;padding:0 2px;border:0!important}
td:first-child{white-space:normal}
th{font-size:.75rem}
${columns.length > 3 ? columns.map((column, index) => stackedCss(column, index, colors)).join('') : ''}
}`;

/** One stretch of a book's rows, in the screen's colours. On a phone each row stacks. */
export function screenHtml(
  report: Report,
  colors: Palette,
  from: number,
): string {
  const {table, notes} = report;
  const heads = table.columns.map(
    column => `<th scope="col">${escaped(column.label)}</th>`,
  );
  const rows = rowsOf(table, from, ROWS_ON_SCREEN).map(
    ({cells, strong}) =>
      `<tr${strong ? ' class="strong"' : ''}><td>${cells.map(escaped).join('</td><td>')}</td></tr>`,
  );
  return htmlPage(
    report,
    css(table.columns, colors),
    `<table><caption><b>${escaped(report.title)}</b> <span>${report.period}</span></caption>` +
      `<thead><tr>${heads.join('')}</tr></thead>` +
      `<tbody>${rows.join('')}</tbody></table>` +
      notes.map(note => `<p>${escaped(note)}</p>`).join(''),
  );
}
