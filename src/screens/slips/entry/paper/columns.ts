import {PixelRatio, StyleSheet, type ViewStyle} from 'react-native';
import {isAccountField, sideOfField, type Cell} from '@/domain/entry/cells';
import type {LineField} from '@/domain/slips/rules';
import {SUB_FIELD} from '@/domain/slips/slip';
import {TOUCH} from '@/theme/theme';
import type {Sheet} from './sheet';

/** Amounts grow with the device's text size, up to the limit that `Text` sets. */
export const TEXT_SCALE = Math.min(PixelRatio.getFontScale(), 1.6);
export const AMOUNT_WIDTH = 138 * TEXT_SCALE;
export const LINE_NUMBER_WIDTH = TOUCH;

/** A width that does not depend on the content, so that every row has the same columns. */
const column = (flexBasis: number, flexGrow: number): ViewStyle => ({
  flexBasis,
  flexGrow,
  flexShrink: 1,
  minWidth: 0,
});

const wide = StyleSheet.create({
  account: column(128, 2),
  sub: column(80, 3),
  narrowAccount: column(110, 2),
  narrowSub: column(64, 3),
  description: column(180, 12),
  taxCategory: column(74, 1),
  amount: {width: AMOUNT_WIDTH},
});

const stacked = StyleSheet.create({
  account: {width: '60%'},
  sub: {width: '40%'},
  description: {width: '100%'},
  taxCategory: {width: '40%'},
  amount: {width: '60%'},
});

/** The last cell of the row that holds this one, in a stacked line. */
export function endOfRow(field: Cell['field']): Cell['field'] {
  const side = sideOfField(field);
  return side ? SUB_FIELD[side] : field === 'taxCategory' ? 'amount' : field;
}

export function columnOf(field: LineField, sheet: Sheet): ViewStyle {
  const columns = sheet.stacked ? stacked : wide;
  if (!sideOfField(field)) {
    return columns[field as 'description' | 'taxCategory' | 'amount'];
  }
  if (sheet.twoSided && !sheet.stacked) {
    return isAccountField(field) ? wide.narrowAccount : wide.narrowSub;
  }
  return isAccountField(field) ? columns.account : columns.sub;
}
