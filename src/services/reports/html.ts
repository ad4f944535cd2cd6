import type {Report} from '@/domain/reports/report';

const SPECIAL = /[&<>"']/g;

export const escaped = (text: string): string =>
  text.replace(SPECIAL, character => `&#${character.charCodeAt(0)};`);

/** A web view cannot count on the app's fonts, so the system's stand behind them. */
export const FONT_FAMILY =
  'NotoSansJP-Regular,"Noto Sans JP","Noto Sans CJK JP",Roboto,Helvetica,sans-serif';

/** A whole document, which may run and fetch nothing. */
export const htmlPage = (report: Report, css: string, body: string): string =>
  `<!doctype html><html lang="${report.language}"><head><meta charset="utf-8">` +
  `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">` +
  '<meta name="viewport" content="width=device-width,initial-scale=1">' +
  `<title>${escaped(report.title)}</title><style>${css}</style></head>` +
  `<body>${body}</body></html>`;
