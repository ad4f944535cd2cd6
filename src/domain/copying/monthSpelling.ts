import {ENGLISH_MONTHS} from '../calendar';

const KANJI_MONTHS = '一 二 三 四 五 六 七 八 九 十 十一 十二'.split(' ');
const SHORT_NAMES = ENGLISH_MONTHS.map(name => name.slice(0, 3).toLowerCase());

export const isEnglishMonth = (word: string): boolean => /^[a-z]/i.test(word);

/** 12, 十二, Dec and December are all 12. */
export const readMonth = (word: string): number =>
  +word ||
  KANJI_MONTHS.indexOf(word) + 1 ||
  SHORT_NAMES.indexOf(word.slice(0, 3).toLowerCase()) + 1;

/** Another month in the manner of `word`: its script, its case, and short if it was. */
export function spellMonth(month: number, word: string): string {
  if (!isEnglishMonth(word)) {
    return +word ? String(month) : KANJI_MONTHS[month - 1];
  }
  const whole = word.length === ENGLISH_MONTHS[readMonth(word) - 1].length;
  const name = ENGLISH_MONTHS[month - 1].slice(0, whole ? undefined : 3);
  if (word === word.toUpperCase()) {
    return name.toUpperCase();
  }
  return word === word.toLowerCase() ? name.toLowerCase() : name;
}

const ALSO_A_NAME = /^(jan|mar|march|april|may|jun|june|august)$/i;
const BEFORE_A_PERSON = /\b(mrs?|ms|miss|dr|with|and|by|to|from|aunt)\.? $/i;
const AFTER_A_PERSON = /^(['’]s|-san| ?(さん|様|氏))/;
const CAPITALISED_NEXT = /^ (?:& )?[A-Z]\w*/;
const WHAT_A_MONTH_HAS =
  /\b(rent|wage|salar|pay|bill|invoice|fee|sale|lease|loan|tax|electric|gas|water|phone|internet|utilit|insur|subscri|bonus|interest|expense|purchase|repay|instal|statement|charge|dues|office|shop|store|parking|clean|pension|month)/i;

/** For a month name with no day or year: "lunch with May", "June Tanaka", "it may rain". */
export function isSomethingElse(
  before: string,
  word: string,
  after: string,
  nearSlipDate: boolean,
): boolean {
  const next = /^(['’]s)? \w+/.exec(after)?.[0] ?? '';
  if (!ALSO_A_NAME.test(word) || WHAT_A_MONTH_HAS.test(next)) {
    return false;
  }
  return (
    !nearSlipDate ||
    BEFORE_A_PERSON.test(before) ||
    AFTER_A_PERSON.test(after) ||
    (word === 'may' ? next !== '' : CAPITALISED_NEXT.test(after))
  );
}
