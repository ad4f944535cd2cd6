import {createContext, useContext, type RefObject} from 'react';
import type {View, ViewStyle} from 'react-native';
import type {TFunction} from 'i18next';
import {
  BAND,
  isAccountField,
  sideOfField,
  type Cell,
} from '@/domain/entry/cells';
import type {LineField} from '@/domain/slips/rules';
import type {Columns} from './columns';
import type {SlipInputHandle, Slot} from './SlipInput';

/** What every cell of one slip shares. */
export interface Sheet {
  ink: string;
  /** The ink, thinned for the rules between cells. */
  rule: ViewStyle;
  /** Left to right. */
  fields: readonly LineField[];
  columns: Columns;
  /** Both sides are in the lines, so accounts are named by their side. */
  twoSided: boolean;
  /** On a phone a line is a block of rows. */
  stacked: boolean;
  input: RefObject<SlipInputHandle | null>;
  slot: RefObject<Slot | null>;
  clearLine(line: number): void;
  /** Scrolls the slip until this view can be seen. */
  reveal(view: View | null): void;
  /** For the active cell. */
  activeCell: RefObject<View | null>;
}

export const SheetContext = createContext<Sheet | null>(null);
export const useSheet = (): Sheet => useContext(SheetContext) as Sheet;

export function fieldName(
  t: TFunction,
  field: Cell['field'],
  withSide: boolean,
): string {
  const side = sideOfField(field);
  if (field === 'receiptTotal') {
    return t('entry.receiptTotal');
  }
  if (!side) {
    return t(
      `slip.${field as 'date' | 'description' | 'taxCategory' | 'amount'}`,
    );
  }
  const account = isAccountField(field);
  return withSide
    ? t(`entry.${side}${account ? 'Account' : 'Sub'}`)
    : t(account ? 'slip.account' : 'slip.subAccount');
}

export const cellName = (
  t: TFunction,
  {line, field}: Cell,
  twoSided: boolean,
): string =>
  line === BAND
    ? fieldName(t, field, true)
    : t('entry.ofLine', {name: fieldName(t, field, twoSided), line: line + 1});
