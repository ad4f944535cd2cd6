import {PixelRatio, StyleSheet, type ViewStyle} from 'react-native';
import {
  accountName,
  findAccount,
  findSubAccount,
  type Chart,
} from '@/domain/chart/account';
import {isAccountField, sideOfField, type Cell} from '@/domain/entry/cells';
import {SIDE_FIELDS} from '@/domain/slips/draft';
import type {LineField, Sides} from '@/domain/slips/rules';
import {SUB_FIELD} from '@/domain/slips/slip';
import type {Language} from '@/domain/text';
import {TOUCH} from '@/theme/theme';
import type {FormState} from '../form/formState';

/** Amounts grow with the device's text size, up to the limit that `Text` sets. */
export const TEXT_SCALE = Math.min(PixelRatio.getFontScale(), 1.6);
export const AMOUNT_WIDTH = 138 * TEXT_SCALE;
export const LINE_NUMBER_WIDTH = TOUCH;

const CELL_PADDING = 18;
/** Widths go up in steps, so that most names leave the columns as they are. */
const WIDTH_STEP = 16;
const WIDEST_NAME = 208;

export type Columns = Record<LineField, ViewStyle>;

/** An estimate, in points: Japanese characters are square, and Latin ones a little over half as wide. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (let at = 0; at < text.length; at++) {
    ems += text.charCodeAt(at) < 0x2000 ? 0.56 : 1;
  }
  return ems * fontSize * TEXT_SCALE;
}

/** The account or sub-account that a cell holds. */
export function nameIn(
  chart: Chart,
  line: Sides,
  field: keyof Sides,
  language: Language,
): string {
  const account = isAccountField(field) && findAccount(chart, line[field]);
  return account
    ? accountName(account, language)
    : (findSubAccount(chart, line[field])?.name ?? '');
}

/** A long name is set smaller. */
export const isLongName = (name: string): boolean =>
  textWidth(name, 1) > 6 * TEXT_SCALE;

/** A name may take two lines, but breaks only at a space. */
function widthNeeded(name: string): number {
  const size = isLongName(name) ? 13 : 15;
  const words = name.split(' ').map(word => textWidth(word, size));
  return Math.max(...words, textWidth(name, size) * 0.6);
}

/** What the longest name in each of `SIDE_FIELDS` needs. */
export function nameWidths(
  chart: Chart,
  {draft: {lines}, cell}: Pick<FormState, 'draft' | 'cell'>,
  language: Language,
): number[] {
  return SIDE_FIELDS.map(field => {
    let widest = 0;
    for (const line of lines) {
      const name = line[field] ? nameIn(chart, line, field, language) : '';
      widest = Math.max(widest, widthNeeded(name));
    }
    const typedIn =
      cell?.field === field || lines.some(line => line.typed?.[field]);
    const least = isAccountField(field) || typedIn ? 112 : 48;
    const steps = Math.ceil((widest + CELL_PADDING) / WIDTH_STEP);
    return Math.min(Math.max(steps * WIDTH_STEP, least), WIDEST_NAME);
  });
}

/** A width that does not depend on one line's content, so that every row has the same columns. */
const column = (flexBasis: number, flexGrow: number): ViewStyle => ({
  flexBasis,
  flexGrow,
  flexShrink: 1,
  minWidth: 0,
});

/** An account and its sub-account share a row by what their names need. */
function stackedPair(account: number, sub: number): [ViewStyle, ViewStyle] {
  const needed = Math.round((100 * account) / (account + sub));
  const share = sub > 96 ? Math.min(Math.max(needed, 36), 60) : 60;
  return [{width: `${share}%`}, {width: `${100 - share}%`}];
}

/** The name of its side, which a stacked account has before it. */
const SIDE_LABEL_WIDTH = 40;

export function columnsFor(
  [debit, debitSub, credit, creditSub]: number[],
  stacked: boolean,
  twoSided: boolean,
): Columns {
  const pair = (account: number, sub: number) =>
    stacked
      ? stackedPair(account + (twoSided ? SIDE_LABEL_WIDTH : 0), sub)
      : [column(account, 2), column(twoSided ? sub : Math.max(sub, 96), 2)];
  const [debitAccountId, debitSubId] = pair(debit, debitSub);
  const [creditAccountId, creditSubId] = pair(credit, creditSub);
  return StyleSheet.create({
    debitAccountId,
    debitSubId,
    creditAccountId,
    creditSubId,
    // Prose may wrap anywhere, so it gives way before the names do.
    description: stacked
      ? {width: '100%'}
      : {...column(200, 12), flexShrink: 40, minWidth: 104},
    taxCategory: stacked ? {width: '40%'} : column(74, 1),
    amount: {width: stacked ? '60%' : AMOUNT_WIDTH},
  });
}

/** The last cell of the row that holds this one, in a stacked line. */
export function endOfRow(field: Cell['field']): Cell['field'] {
  const side = sideOfField(field);
  if (side) {
    return SUB_FIELD[side];
  }
  return field === 'taxCategory' ? 'amount' : field;
}
