import {ENGLISH_MONTHS} from '../calendar';

const ERA = '(?<era>令和|平成|(?<![a-z])[rh])';
const YEAR = `(?:${ERA} ?|(?<!\\d))(?<year>\\d{4}|\\d{1,2}|元)`;
const MONTH = '(?:1[0-2]|0?[1-9])';
const DAY = '(?:3[01]|[12]\\d|0?[1-9])';
export const TO = ' ?(?:[-~〜‐–—―−ー]|から|to|through) ?';
const AND = `(?:${TO}|[・･,、/&])`;
const NTH = '(?:st|nd|rd|th)?';
const NAME = `(?<![a-z])(?<month>${ENGLISH_MONTHS.join('|')}|sept|${ENGLISH_MONTHS.map(name => name.slice(0, 3)).join('|')})(?![a-z])`;
const NAMED_YEAR = "\\.?[-,]? ?['’]?(?<year>20\\d\\d|(?<=[-'’])\\d\\d)(?!\\d)";

/** Not the tail of a product, invoice or telephone number. */
const OPENS = '(?<![\\d#№]|\\d[/.]|[a-z]-?|no\\. ?|no )';
/** Nor its head, nor a quantity. */
const CLOSES =
  '(?!\\d|[/.]\\d|[a-z%回本個枚冊台名人円額袋箱杯]| ?(?:按分|負担|サイズ|インチ))';
/** 月 that starts another word: monthly fee, Monday, months long. */
const NOT_A_WORD = '(?![額極曜間次刊]|謝(?!礼))';
const DAYS = `(?: ?(?<day>${DAY})(?=日|${TO}${DAY}日)日?(?!間)(?:${TO}(?<lastDay>${DAY})日)?)?`;
const LAST_DAY = `(?:${TO}(?<lastDay>${DAY})(?![\\d/月]))?`;

export type Certainty =
  /** Can be nothing but a month. */
  | 'sure'
  /** A month only if it is close to the slip's own date. */
  | 'near'
  /** A fiscal or tax year, which moves only by whole years. */
  | 'yearly';

const form = (certainty: Certainty, source: string) => ({
  certainty,
  pattern: new RegExp(source, 'gi'),
});

/**
 * The ways that people write a period, tried in this order on text of one
 * width. Every number and month name in a match is in a named group.
 */
export const PERIOD_FORMS = [
  // 2026年3月期, 令和8年度, FY2026
  form('yearly', `${YEAR}年(?:${MONTH}月期|度|分)`),
  form('yearly', `(?<![a-z])fy ?(?<year>\\d{4}|\\d\\d)(?!\\d)`),
  form('yearly', `(?<!\\d)${MONTH}月(?:期|決算)`),
  // 11・12月分, 2026年10～12月
  form(
    'sure',
    `(?:${YEAR}年 ?|${OPENS})(?<month>${MONTH})(?:${AND}(?<month2>${MONTH}))?${AND}(?<month3>${MONTH})月${NOT_A_WORD}(?!\\d+日)`,
  ),
  // 令和8年12月分, R8.12月, 12月度, 12月1日～31日
  form(
    'sure',
    `(?:${YEAR}(?:年 ?|(?<=[rh和]\\d+|\\d{4})[./])|(?<!\\d))(?<month>${MONTH})(?:月${NOT_A_WORD}| 月(?=[分度]))${DAYS}`,
  ),
  form(
    'sure',
    '(?<![一二三四五六七八九十])(?<month>十[一二]?|[一二三四五六七八九])月(?=[分度])',
  ),
  // R8.12, R8/12/31
  form(
    'near',
    `${ERA}(?<year>\\d{1,2}|元)[./](?<month>${MONTH})(?:[./](?<day>${DAY})${LAST_DAY})?${CLOSES}`,
  ),
  // 2026-12-31, 2026/12/1～31, 2026/11・12, 2026/12, 202612分
  form(
    'near',
    `${OPENS}(?<year>20\\d\\d)([-./])(?<month>${MONTH})\\2(?<day>${DAY})(?!\\d)${LAST_DAY}`,
  ),
  form(
    'near',
    `${OPENS}(?<!(?<!20\\d\\d[./]\\d?)\\d-)(?<year>20\\d\\d)[-./](?<month>${MONTH})(?:(?<!-\\d+)${AND}(?<month2>${MONTH})(?![\\d/]))?${CLOSES}(?!-(?!20\\d\\d[-./])\\d)`,
  ),
  form('near', '(?<!\\d)(?<year>20\\d\\d)(?<month>0[1-9]|1[0-2])(?=月?分)'),
  // 12/2026, 31/12/2026, 12/1-31
  form('near', `${OPENS}(?<month>${MONTH})/(?<year>20\\d\\d)${CLOSES}`),
  form(
    'near',
    `${OPENS}(?<either>${DAY})/(?<or>${DAY})(?:/(?<year>20\\d\\d))?${CLOSES}${LAST_DAY}`,
  ),
  // 1-31 Dec 2026, Dec 1st to 31st, December
  form(
    'sure',
    `(?<![\\d#]|no\\.? ?|(?:room|unit|flat|apt|suite|shop|invoice) )(?<day>${DAY})${NTH}(?:${TO}(?<lastDay>${DAY})${NTH})?(?: of | |-)?${NAME}(?:${NAMED_YEAR})?(?! ${DAY}\\b)`,
  ),
  form(
    'sure',
    `${NAME}(?:\\.? (?<day>${DAY})${NTH}(?![\\d,.]?\\d|[a-z%])(?:${TO}(?<lastDay>${DAY})${NTH}(?!\\d))?)?(?:${NAMED_YEAR})?`,
  ),
];
