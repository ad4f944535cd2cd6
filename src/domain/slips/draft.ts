import * as z from 'zod';
import {daySchema, type Day} from '../calendar';
import {accountsWithRole, type Chart} from '../chart/account';
import {guidedAnswersSchema} from '../guided/template';
import {idSchema, newId} from '../id';
import {grouped} from '../money';
import {taxCategorySchema} from '../tax';
import {tidy} from '../text';
import {parseAmount} from '../typing/amount';
import type {Sides} from './rules';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  SIDES,
  SLIP_TYPES,
  SUB_FIELD,
  opposite,
  type Slip,
  type SlipLine,
  type SlipType,
} from './slip';

const sidesSchema = z.object({
  debitAccountId: idSchema.nullable(),
  debitSubId: idSchema.nullable(),
  creditAccountId: idSchema.nullable(),
  creditSubId: idSchema.nullable(),
});

const draftLineSchema = sidesSchema.extend({
  id: idSchema,
  /** As typed. */
  amount: z.string(),
  description: z.string(),
  /** Null until the user chooses one: the accounts' default applies. */
  taxCategory: taxCategorySchema.nullable(),
  guided: guidedAnswersSchema.optional(),
  noInvoice: z.boolean().optional(),
});
export type DraftLine = z.infer<typeof draftLineSchema>;

/**
 * Unfinished work, allowed to be invalid. A draft with the id of a saved slip
 * is that slip's unsaved changes.
 */
export const draftSchema = z.object({
  id: idSchema,
  type: z.enum(SLIP_TYPES),
  date: daySchema,
  /** Text in the date cell that is not a date yet. It blocks Save. */
  typedDate: z.string().optional(),
  /** The accounts that an empty line starts with. */
  preset: sidesSchema,
  lines: z.array(draftLineSchema),
  receiptIds: z.array(idSchema),
  copiedFrom: z.object({id: idSchema, date: daySchema}).optional(),
  /** The stored date of the slip that this edits, which says what month holds it. */
  savedDate: daySchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const NO_SIDES: Sides = {
  debitAccountId: null,
  debitSubId: null,
  creditAccountId: null,
  creditSubId: null,
};

/** The fixed side, and cash on the other side of a sale or a purchase. */
function usualSides(chart: Chart, type: SlipType): Sides {
  const fixed = FIXED_SIDE[type];
  const sides = {...NO_SIDES};
  if (fixed) {
    sides[ACCOUNT_FIELD[fixed.side]] =
      accountsWithRole(chart, fixed.role)[0]?.id ?? null;
  }
  if (fixed && fixed.role !== 'cash') {
    sides[ACCOUNT_FIELD[opposite(fixed.side)]] =
      accountsWithRole(chart, 'cash')[0]?.id ?? null;
  }
  return sides;
}

export const emptyLine = (preset: Sides): DraftLine => ({
  ...preset,
  id: newId(),
  amount: '',
  description: '',
  taxCategory: null,
});

/** Nothing on it but what it started with. */
export const isEmptyLine = (line: DraftLine, preset: Sides): boolean =>
  !line.amount.trim() &&
  !tidy(line.description) &&
  SIDES.every(side =>
    [ACCOUNT_FIELD[side], SUB_FIELD[side]].every(
      field => line[field] === null || line[field] === preset[field],
    ),
  );

export const filledLines = (draft: Draft): DraftLine[] =>
  draft.lines.filter(line => !isEmptyLine(line, draft.preset));

/** The sum of the amounts that can be read so far. */
export const draftTotal = (draft: Draft): number =>
  draft.lines.reduce(
    (total, line) => total + (parseAmount(line.amount).value ?? 0),
    0,
  );

export function newDraft(
  chart: Chart,
  type: SlipType,
  date: Day,
  preset?: Partial<Sides>,
): Draft {
  return {
    id: newId(),
    type,
    date,
    preset: {...usualSides(chart, type), ...preset},
    lines: [],
    receiptIds: [],
  };
}

export const sidesOf = (line: Sides): Sides => ({
  debitAccountId: line.debitAccountId,
  debitSubId: line.debitSubId,
  creditAccountId: line.creditAccountId,
  creditSubId: line.creditSubId,
});

export const sameSides = (a: Sides, b: Sides): boolean =>
  JSON.stringify(sidesOf(a)) === JSON.stringify(sidesOf(b));

export const withDate = (draft: Draft, date: Day): Draft => ({
  ...draft,
  date,
  typedDate: undefined,
});

export const toDraftLine = (line: SlipLine): DraftLine => ({
  ...sidesOf(line),
  id: line.id,
  amount: grouped(line.amount),
  description: line.description,
  taxCategory: line.taxCategory,
  guided: line.guided,
  noInvoice: line.noInvoice,
});

/** A saved slip, opened in the form. */
export function draftOf(chart: Chart, slip: Slip): Draft {
  const preset = usualSides(chart, slip.type);
  const fixed = FIXED_SIDE[slip.type];
  if (fixed && slip.lines.length) {
    for (const field of [ACCOUNT_FIELD[fixed.side], SUB_FIELD[fixed.side]]) {
      preset[field] = slip.lines[0][field];
    }
  }
  return {
    id: slip.id,
    type: slip.type,
    date: slip.date,
    preset,
    lines: slip.lines.map(toDraftLine),
    receiptIds: slip.receipts?.map(receipt => receipt.id) ?? [],
    savedDate: slip.date,
  };
}

/** Lines only, with new ids: no receipts, lock or batch. */
export function copyOf(chart: Chart, slip: Slip, date: Day): Draft {
  return {
    id: newId(),
    type: slip.type,
    date,
    preset: draftOf(chart, slip).preset,
    lines: slip.lines.map(line => ({...toDraftLine(line), id: newId()})),
    receiptIds: [],
    copiedFrom: {id: slip.id, date: slip.date},
  };
}
