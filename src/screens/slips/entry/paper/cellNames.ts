import type {TFunction} from 'i18next';
import {
  BAND,
  isAccountField,
  sideOfField,
  type Cell,
} from '@/domain/entry/cells';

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
