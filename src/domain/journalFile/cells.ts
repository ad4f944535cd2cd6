import {addDays, toDay, type Day} from '../calendar';
import {usualTax} from '../chart/editing';
import {
  TAX_CATEGORIES,
  TAX_RATES,
  isReducedRate,
  type TaxCategory,
} from '../tax';

const compact = (cell: string): string =>
  cell.normalize('NFKC').replace(/\s/g, '');

/** The year before each era's first. */
const ERAS: Record<string, number> = {
  R: 2018,
  令: 2018,
  H: 1988,
  平: 1988,
  S: 1925,
  昭: 1925,
};
const TIME_OR_WEEKDAY = /[ T]\d\d?:\d\d.*$|\(.\)$/;
const WRITTEN_DAY =
  /^(?:([12]\d{3})|([RHS令平昭])[和成]?\.?(\d\d?|元))[-./年](\d\d?)[-./月](\d\d?)日?$/;
const EIGHT_DIGITS = /^([12]\d{3})()()(\d\d)(\d\d)(?:\.0)?$/;
/** What a spreadsheet saves for a date that has lost its format: days since this one. */
const SERIAL_ZERO = '1899-12-30';
const SERIAL = /^[3-6]\d{4}$/;

/** Null unless the cell names its year, and names it first. */
export function readDay(cell: string): Day | null {
  const text = compact(cell.replace(TIME_OR_WEEKDAY, '')).toUpperCase();
  if (SERIAL.test(text)) {
    return addDays(SERIAL_ZERO, +text);
  }
  const found = WRITTEN_DAY.exec(text) ?? EIGHT_DIGITS.exec(text);
  if (!found) {
    return null;
  }
  const [, year, era, eraYear, month, day] = found;
  const inEra = eraYear === '元' ? 1 : +eraYear;
  return toDay(era ? ERAS[era] + inEra : +year, +month, +day);
}

const PLAIN_AMOUNT = /^\d*$/;
/** CP932 saves the yen sign as a backslash. */
const CURRENCY = /[¥\\円]/g;
const WRITTEN_AMOUNT = /^([-−△▲(])?(\d+|\d{1,3}(?:,\d{3})+)(?:\.00?)?\)?$/;

/** Whole yen; 0 for an empty cell; null for anything that would need a guess. */
export function readAmount(cell: string): number | null {
  if (PLAIN_AMOUNT.test(cell)) {
    return +cell;
  }
  const text = compact(cell).replace(CURRENCY, '');
  if (text === '-') {
    return 0;
  }
  const [, minus, digits] = WRITTEN_AMOUNT.exec(text) ?? [];
  return digits ? (minus ? -1 : 1) * +digits.replace(/,/g, '') : null;
}

export interface Tax {
  category: TaxCategory;
  noInvoice: boolean;
  /** The amount is before tax. */
  net: boolean;
}

/** The deductible share of a purchase without a qualified invoice, in each product's words. */
const NO_INVOICE =
  /(?:80|70|50|30)%|控(?:\d\d|不|除不可|除なし)|非適格|書なし|区分記載(?!\|100%)/;
const SHARES = /(?:100|80|70|50|30)%/g;

const STANDARD = usualTax('expense');

/** The old 8% has the reduced rate's arithmetic; a rate that no category has reads as the standard one. */
function categoryOf(text: string): TaxCategory {
  // JDL may have a rate beside these.
  if (/^非(?:売上|仕入)\|/.test(text)) {
    return 'exempt';
  }
  const rate = Number(/(\d+)%/.exec(text.replace(SHARES, ' '))?.[1] ?? 0);
  if (rate > 0) {
    return TAX_CATEGORIES.find(each => TAX_RATES[each] === rate) ?? STANDARD;
  }
  if (text.includes('軽')) {
    return TAX_CATEGORIES.find(isReducedRate) ?? STANDARD;
  }
  if (/非課|非売|非仕|有価/.test(text)) {
    return 'exempt';
  }
  return /^(?:課|共|非対|簡易?売|仕入|売)/.test(text) ? STANDARD : 'outOfScope';
}

/** From all of a side's tax and invoice cells, joined by `|`. */
export function readTax(cells: string): Tax {
  const text = compact(cells);
  const category = categoryOf(text);
  const taxed = TAX_RATES[category] > 0;
  return {
    category,
    noInvoice: taxed && !text.includes('売') && NO_INVOICE.test(text),
    net: taxed && text.includes('外') && !text.includes('対象外'),
  };
}

/** Where a row stands in its entry, by Yayoi's flags and JDL's. */
export type Place = 'only' | 'first' | 'middle' | 'last';
const PLACES: Record<number, Place> = {
  2000: 'only',
  2111: 'only',
  2110: 'first',
  2100: 'middle',
  2101: 'last',
  1000: 'only',
  1111: 'only',
  1110: 'first',
  1100: 'middle',
  1101: 'last',
};

/** A spreadsheet may have given the flag a thousands comma. */
export const placeOf = (flag: string): Place | undefined =>
  PLACES[+flag || (readAmount(flag) ?? 0)];
