import type {Month} from '../calendar';
import {typeCheck} from '../typeCheck';
import {slipSchema, type Slip} from './slip';

const isSlip = typeCheck(slipSchema);

/** The books' own slips, or those from the user's old software. The two never mix. */
export type SlipKind = 'own' | 'old';

/** Whether a stored value is a list of slips that belongs in this month. */
export function areSlipsOf(
  kind: SlipKind,
  month: Month,
  value: unknown,
): value is Slip[] {
  const old = kind === 'old';
  return (
    Array.isArray(value) &&
    value.every(
      slip =>
        isSlip(slip) &&
        slip.date.startsWith(month) &&
        slip.lines.length > 0 &&
        !!slip.old === old,
    )
  );
}
