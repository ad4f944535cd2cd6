import {findAccount, findSubAccount, type Chart} from '../chart/account';
import {MAX_AMOUNT} from '../money';
import {problem, type Problem} from '../problem';
import {DESCRIPTION_LIMIT, lengthOf} from '../text';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  SIDES,
  SUB_FIELD,
  freeSides,
  type Side,
  type SlipType,
} from './slip';

export interface Sides {
  debitAccountId: string | null;
  debitSubId: string | null;
  creditAccountId: string | null;
  creditSubId: string | null;
}

export type LineField = keyof Sides | 'description' | 'taxCategory' | 'amount';

export interface SlipProblem extends Problem {
  /** Index into the lines; absent for the date. */
  line?: number;
  field: LineField | 'date';
}

export function amountProblem(amount: number): Problem | undefined {
  if (amount < 1) {
    return problem('slip.amountTooSmall');
  }
  if (amount > MAX_AMOUNT) {
    return problem('slip.amountTooLarge');
  }
  return Number.isInteger(amount) ? undefined : problem('slip.amountNotWhole');
}

export function descriptionProblem(description: string): Problem | undefined {
  const length = lengthOf(description);
  return length > DESCRIPTION_LIMIT
    ? problem('slip.descriptionTooLong', {length, limit: DESCRIPTION_LIMIT})
    : undefined;
}

/** Whether this account may stand on this side of this type of slip. */
export function fitsSide(
  chart: Chart,
  type: SlipType,
  side: Side,
  accountId: string | null,
): boolean {
  const fixed = FIXED_SIDE[type];
  return (
    fixed?.side !== side || findAccount(chart, accountId)?.role === fixed.role
  );
}

type FieldProblems = Partial<Record<LineField, Problem>>;

export function sidesProblems(
  chart: Chart,
  type: SlipType,
  line: Sides,
): FieldProblems {
  const found: FieldProblems = {};
  for (const side of SIDES) {
    const accountId = line[ACCOUNT_FIELD[side]];
    const subId = line[SUB_FIELD[side]];
    if (!findAccount(chart, accountId)) {
      found[ACCOUNT_FIELD[side]] = problem('slip.accountMissing');
    } else if (!fitsSide(chart, type, side, accountId)) {
      found[ACCOUNT_FIELD[side]] = problem('slip.wrongFixedSide');
    } else if (subId && findSubAccount(chart, subId)?.accountId !== accountId) {
      found[SUB_FIELD[side]] = problem('slip.foreignSubAccount');
    }
  }
  if (
    line.debitAccountId === line.creditAccountId &&
    line.debitSubId === line.creditSubId
  ) {
    const side = freeSides(type).at(-1) as Side;
    found[ACCOUNT_FIELD[side]] ??= problem('slip.sameAccount');
  }
  return found;
}

export const atLine = (line: number, found: FieldProblems): SlipProblem[] =>
  (Object.keys(found) as LineField[]).flatMap(field => {
    const each = found[field];
    return each ? [{...each, line, field}] : [];
  });

export const NO_LINES: SlipProblem = {
  ...problem('slip.noLines'),
  line: 0,
  field: 'amount',
};

/** The rules that hold on the device and on the server alike. */
export function slipProblems(
  chart: Chart,
  slip: {
    type: SlipType;
    lines: readonly (Sides & {amount: number; description: string})[];
  },
): SlipProblem[] {
  if (slip.lines.length === 0) {
    return [NO_LINES];
  }
  return slip.lines.flatMap((line, index) =>
    atLine(index, {
      ...sidesProblems(chart, slip.type, line),
      description: descriptionProblem(line.description),
      amount: amountProblem(line.amount),
    }),
  );
}
