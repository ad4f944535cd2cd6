import * as z from 'zod';
import {daySchema, type Day} from '../calendar';
import {accountsWithRole, type Chart} from '../chart/account';
import {addedTaxSchema} from '../entry/addedTax';
import type {EveryField} from '../everyField';
import {answersToDraft, copiedAnswers} from '../guided/lineAnswers';
import {guidedDraftFields, type GuidedDraftFields} from '../guided/lineFields';
import {idSchema, newId} from '../id';
import {grouped} from '../money';
import {dueRefSchema} from '../recurring/dueRef';
import {taxCategorySchema} from '../tax';
import {tidy} from '../text';
import {parseAmount} from '../typing/amount';
import {defaultTaxOf} from './lineTax';
import {isChosen, withCells, type Fillable} from './origins';
import type {Sides} from './rules';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  SIDES,
  SLIP_TYPES,
  SUB_FIELD,
  filledBySchema,
  opposite,
  type Slip,
  type SlipContent,
  type SlipLine,
  type SlipType,
} from './slip';

export const SIDE_FIELDS = [
  'debitAccountId',
  'debitSubId',
  'creditAccountId',
  'creditSubId',
] as const;

const typedNamesSchema = z.partialRecord(z.enum(SIDE_FIELDS), z.string());
export type TypedNames = z.infer<typeof typedNamesSchema>;

const sidesSchema = z.object({
  debitAccountId: idSchema.nullable(),
  debitSubId: idSchema.nullable(),
  creditAccountId: idSchema.nullable(),
  creditSubId: idSchema.nullable(),
  filledBy: filledBySchema.optional(),
  /** Text in those cells for which nothing has been picked yet. It blocks Save. */
  typed: typedNamesSchema.optional(),
});
export type Preset = z.infer<typeof sidesSchema>;

const cursorSchema = z.object({
  /** Counted among the lines that are written on; -1 in the band. */
  line: z.int(),
  field: z.enum([
    ...SIDE_FIELDS,
    'description',
    'taxCategory',
    'amount',
    'date',
    'receiptTotal',
  ]),
  guiding: z.boolean().optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

const draftLineSchema = sidesSchema.extend({
  id: idSchema,
  /** As typed. */
  amount: z.string(),
  addedTax: addedTaxSchema.optional(),
  description: z.string(),
  /** Null while the account's default applies. */
  taxCategory: taxCategorySchema.nullable(),
  ...guidedDraftFields,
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
  /** The period of a recurring slip that this enters. */
  settles: dueRefSchema.optional(),
  /** As typed. It is only compared with the lines, and is not saved. */
  receiptTotal: z.string().optional(),
  /** A transfer shown as In or Out of the bank that the preset has on this side. */
  passbook: z
    .object({bankSide: z.enum(SIDES), sideChosen: z.boolean().optional()})
    .optional(),
  /** Begun from a receipt, so the next slip takes the next unlinked one. */
  fromReceipt: z.boolean().optional(),
  /** Where work stopped. */
  cursor: cursorSchema.optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const NO_SIDES: Sides = {
  debitAccountId: null,
  debitSubId: null,
  creditAccountId: null,
  creditSubId: null,
};

/** Those of a line's cells that the user chose. */
export const chosenSides = (line: Fillable): Partial<Sides> =>
  Object.fromEntries(
    SIDE_FIELDS.filter(field => isChosen(line, field)).map(field => [
      field,
      line[field],
    ]),
  );

/**
 * What the lines of a type start with: the fixed side, as on the first line if
 * there is one, and cash on the other side of a sale or a purchase.
 */
export function presetFor(
  chart: Chart,
  type: SlipType,
  first?: Fillable,
): Preset {
  const fixed = FIXED_SIDE[type];
  if (!fixed) {
    return NO_SIDES;
  }
  const usual = {...NO_SIDES};
  usual[ACCOUNT_FIELD[fixed.side]] =
    accountsWithRole(chart, fixed.role)[0]?.id ?? null;
  if (fixed.role !== 'cash') {
    usual[ACCOUNT_FIELD[opposite(fixed.side)]] =
      accountsWithRole(chart, 'cash')[0]?.id ?? null;
  }
  let preset = withCells(NO_SIDES, usual, 'app');
  if (first) {
    for (const field of [ACCOUNT_FIELD[fixed.side], SUB_FIELD[fixed.side]]) {
      const origin = isChosen(first, field) ? 'user' : 'app';
      preset = withCells(preset, {[field]: first[field]}, origin);
    }
  }
  return preset;
}

export const emptyLine = (preset: Preset): DraftLine => ({
  ...sidesOf(preset),
  filledBy: preset.filledBy,
  id: newId(),
  amount: '',
  description: '',
  taxCategory: null,
});

/** Nothing on it but what it started with, or what the app put in place of that. */
export const isEmptyLine = (line: DraftLine, preset: Sides): boolean =>
  !line.amount.trim() &&
  !line.typed &&
  !line.guided &&
  !(line.description && tidy(line.description)) &&
  SIDES.every(side => {
    const account = ACCOUNT_FIELD[side];
    return [account, SUB_FIELD[side]].every(
      field =>
        line[field] === null ||
        line[field] === preset[field] ||
        (preset[account] !== null && !isChosen(line, field)),
    );
  });

export const filledLines = (draft: Draft): DraftLine[] =>
  draft.lines.filter(line => !isEmptyLine(line, draft.preset));

/** The sum of the amounts that can be read so far. */
export const draftTotal = (draft: Draft): number =>
  draft.lines.reduce(
    (total, line) => total + (parseAmount(line.amount).value ?? 0),
    0,
  );

/** The sides that are given count as the user's choice. */
export function newDraft(
  chart: Chart,
  type: SlipType,
  date: Day,
  preset: Partial<Sides> = {},
): Draft {
  return {
    id: newId(),
    type,
    date,
    preset: withCells(presetFor(chart, type), preset, 'user'),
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
  SIDE_FIELDS.every(field => a[field] === b[field]);

export const withDate = (draft: Draft, date: Day): Draft => ({
  ...draft,
  date,
  typedDate: undefined,
});

type OwnFields = EveryField<Omit<DraftLine, keyof GuidedDraftFields>>;

export const toDraftLine = (line: SlipLine): OwnFields & GuidedDraftFields => ({
  ...sidesOf(line),
  filledBy: line.filledBy,
  typed: undefined,
  id: line.id,
  amount: grouped(line.amount),
  addedTax: undefined,
  description: line.description,
  taxCategory: line.taxCategory,
  ...answersToDraft(line),
  noInvoice: line.noInvoice,
});

/** Of a saved line with no record of who filled it, a tax that is its account's default is taken for the app's. */
export function withInferredTaxOrigin(
  chart: Chart,
  line: DraftLine,
): DraftLine {
  return !line.filledBy && line.taxCategory === defaultTaxOf(chart, line)
    ? withCells(line, {taxCategory: line.taxCategory}, 'app')
    : line;
}

/** For a draft stored before origins were recorded. Only a copied or reopened line had a tax that the user did not choose. */
export function withInferredOrigins(chart: Chart, draft: Draft): Draft {
  const usual = presetFor(chart, draft.type);
  const preset = sameSides(draft.preset, usual) ? usual : draft.preset;
  const lines =
    draft.copiedFrom || draft.savedDate
      ? draft.lines.map(line => withInferredTaxOrigin(chart, line))
      : draft.lines;
  return {...draft, preset, lines};
}

const draftLinesOf = (chart: Chart, slip: SlipContent): DraftLine[] =>
  slip.lines.map(line => withInferredTaxOrigin(chart, toDraftLine(line)));

/** What a saved slip keeps of a passbook's draft. */
export function passbookToSave({passbook, preset}: Draft): Slip['passbook'] {
  const accountId = passbook && preset[ACCOUNT_FIELD[passbook.bankSide]];
  return accountId ? {accountId, sideChosen: passbook.sideChosen} : undefined;
}

function passbookOf({passbook, lines: [first]}: Slip): Partial<Draft> {
  const bankSide = SIDES.find(
    side => first[ACCOUNT_FIELD[side]] === passbook?.accountId,
  );
  if (!bankSide) {
    return {};
  }
  const [account, sub] = [ACCOUNT_FIELD[bankSide], SUB_FIELD[bankSide]];
  return {
    preset: {...NO_SIDES, [account]: first[account], [sub]: first[sub]},
    passbook: {bankSide, sideChosen: passbook?.sideChosen},
  };
}

/** A saved slip, opened in the form. */
export const draftOf = (chart: Chart, slip: Slip): Draft => ({
  id: slip.id,
  type: slip.type,
  date: slip.date,
  preset: presetFor(chart, slip.type, slip.lines[0]),
  lines: draftLinesOf(chart, slip),
  receiptIds: slip.receipts?.map(receipt => receipt.id) ?? [],
  savedDate: slip.date,
  ...passbookOf(slip),
});

/** Lines only, with new ids: no receipts, lock or batch. */
export const copyOf = (chart: Chart, slip: SlipContent, date: Day): Draft => ({
  id: newId(),
  type: slip.type,
  date,
  preset: presetFor(chart, slip.type, slip.lines[0]),
  lines: draftLinesOf(chart, slip).map(line =>
    copiedAnswers({...line, id: newId()}),
  ),
  receiptIds: [],
  copiedFrom: {id: slip.id, date: slip.date},
});
