import {PixelRatio, StyleSheet, type ViewStyle} from 'react-native';
import {isAccountField, sideOfField} from '../../../../domain/entry/cells';
import type {LineField} from '../../../../domain/slips/rules';
import {TOUCH} from '../../../../theme/theme';
import type {Sheet} from './sheet';

/** Amounts grow with the device's text size, up to the limit that `Text` sets. */
export const TEXT_SCALE = Math.min(PixelRatio.getFontScale(), 1.6);
export const AMOUNT_WIDTH = 130 * TEXT_SCALE;
export const LINE_NUMBER_WIDTH = TOUCH;

const wide = StyleSheet.create({
  account: {width: 148},
  sub: {width: 104},
  narrowAccount: {width: 112},
  narrowSub: {width: 66},
  description: {flex: 1},
  taxCategory: {width: 76},
  amount: {width: AMOUNT_WIDTH},
});

const stacked = StyleSheet.create({
  account: {width: '60%'},
  sub: {width: '40%'},
  description: {width: '100%'},
  taxCategory: {width: '40%'},
  amount: {width: '60%'},
});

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
