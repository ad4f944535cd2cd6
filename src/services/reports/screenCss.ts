import type {Palette} from '@/domain/reports/drawing';
import type {Column} from '@/domain/reports/report';

export interface ScreenColors extends Palette {
  accent: string;
  accentTint: string;
}

/** A web view cannot count on the app's fonts, so the system's stand behind them. */
const FONT_FAMILY =
  'NotoSansJP-Regular,"Noto Sans JP","Noto Sans CJK JP",Roboto,Helvetica,sans-serif';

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
export const screenCss = (columns: Column[], colors: ScreenColors): string => `
html{font:-apple-system-body;-webkit-text-size-adjust:100%;background:${colors.card};color:${colors.text};scrollbar-color:${colors.muted} ${colors.card}}
body{margin:0;font:.875rem/1.45 ${FONT_FAMILY};font-variant-numeric:tabular-nums}
table{width:100%;border-spacing:0}
table,p{max-width:${columns.length > 3 ? 'none' : '720px'};margin:auto;box-sizing:border-box}
caption{padding:6px 8px;color:${colors.muted}}
caption span{display:inline-block}
th,td{box-sizing:border-box;padding:7px 8px;border-bottom:1px solid ${colors.border};text-align:left;vertical-align:middle;overflow-wrap:anywhere}
td:first-child{white-space:nowrap}
th+th,td+td{border-left:1px solid ${colors.border}}
thead{position:sticky;top:0}
thead tr,.strong{background:${colors.input};font-weight:bold}
th{color:${colors.muted}}
[data-row]{height:44px;cursor:pointer}
[data-row]:active,.found{background:${colors.accentTint}}
button{all:unset;color:${colors.accent};white-space:${columns.length > 3 ? 'nowrap' : 'normal'}}
button:focus-visible{outline:2px solid}
p{padding:12px 8px;color:${colors.muted}}
${columns.map(columnCss).join('')}
@media (max-width:900px){body{font-size:.8125rem}th,td{padding:4px}}
@media (max-width:540px){
table,caption,thead,tbody{display:block}
tr{display:grid;grid-template-columns:repeat(12,minmax(0,1fr));padding:6px 8px;border-bottom:1px solid ${colors.border}}
[data-row]{height:auto;min-height:44px;box-sizing:border-box;align-content:center}
th,td{width:auto!important;padding:0 2px;border:0!important}
td:first-child{white-space:normal}
th{font-size:.75rem}
${columns.length > 3 ? columns.map((column, index) => stackedCss(column, index, colors)).join('') : ''}
}`;
