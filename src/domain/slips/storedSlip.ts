import {monthOf, type Month} from '../calendar';
import {TAX_RATES} from '../tax';
import {FIXED_SIDE, SLIP_STATUSES, type Slip} from './slip';

function isLine(line: Slip['lines'][number] | null): boolean {
  return (
    typeof line?.debitAccountId === 'string' &&
    typeof line.creditAccountId === 'string' &&
    typeof line.description === 'string' &&
    Number.isInteger(line.amount) &&
    TAX_RATES[line.taxCategory] !== undefined
  );
}

/**
 * Whether a stored value has what the books are computed from. Written out
 * because thousands of slips are checked at once without a JIT, where a schema is too slow.
 */
export function isSlipOf(month: Month, value: unknown): value is Slip {
  const slip = value as Slip | null;
  return (
    typeof slip?.id === 'string' &&
    typeof slip.date === 'string' &&
    monthOf(slip.date) === month &&
    Number.isInteger(slip.number) &&
    FIXED_SIDE[slip.type] !== undefined &&
    SLIP_STATUSES.includes(slip.status) &&
    Array.isArray(slip.lines) &&
    slip.lines.length > 0 &&
    slip.lines.every(isLine)
  );
}
