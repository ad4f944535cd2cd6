import * as z from 'zod';
import {daySchema, type Day} from '../calendar';
import type {Role} from '../chart/account';
import {guidedLineFields} from '../guided/lineFields';
import {idSchema} from '../id';
import {receiptSchema} from '../receipts/receipt';
import {dueRefSchema} from '../recurring/dueRef';
import {taxCategorySchema} from '../tax';
import {compareText} from '../text';

export const MAX_LINES = 7;
export const MAX_RECEIPTS = 50;

export const SLIP_TYPES = [
  'receipt',
  'payment',
  'sales',
  'purchase',
  'transfer',
] as const;
export type SlipType = (typeof SLIP_TYPES)[number];

export const SLIP_STATUSES = ['saved', 'sent', 'accepted', 'returned'] as const;
export type SlipStatus = (typeof SLIP_STATUSES)[number];

export const SIDES = ['debit', 'credit'] as const;
export type Side = (typeof SIDES)[number];
export const opposite = (side: Side): Side =>
  side === 'debit' ? 'credit' : 'debit';

export const ACCOUNT_FIELD = {
  debit: 'debitAccountId',
  credit: 'creditAccountId',
} as const;
export const SUB_FIELD = {debit: 'debitSubId', credit: 'creditSubId'} as const;

/** The side that a type settles, and the role that its account must have. */
export const FIXED_SIDE: Record<SlipType, {side: Side; role: Role} | null> = {
  receipt: {side: 'debit', role: 'cash'},
  payment: {side: 'credit', role: 'cash'},
  sales: {side: 'credit', role: 'sales'},
  purchase: {side: 'debit', role: 'purchase'},
  transfer: null,
};

export function freeSides(type: SlipType): readonly Side[] {
  const fixed = FIXED_SIDE[type];
  return fixed ? [opposite(fixed.side)] : SIDES;
}

/** The cells of a line that the app may fill in for the user. */
export const GUESSABLE_FIELDS = [
  'debitAccountId',
  'debitSubId',
  'creditAccountId',
  'creditSubId',
  'taxCategory',
  'noInvoice',
] as const;
export const filledBySchema = z.partialRecord(
  z.enum(GUESSABLE_FIELDS),
  z.enum(['user', 'app']),
);

/** The shape alone; `slipProblems` holds the rules. */
export const slipLineSchema = z.object({
  id: idSchema,
  lineNo: z.int().min(1).max(MAX_LINES),
  debitAccountId: idSchema,
  debitSubId: idSchema.nullable(),
  creditAccountId: idSchema,
  creditSubId: idSchema.nullable(),
  amount: z.int(),
  taxCategory: taxCategorySchema,
  description: z.string().max(1000),
  ...guidedLineFields,
  /** A taxed purchase that has no qualified invoice. */
  noInvoice: z.boolean().optional(),
  /** Who filled each cell; see origins.ts. */
  filledBy: filledBySchema.optional(),
});
export type SlipLine = z.infer<typeof slipLineSchema>;

/** What the firm receives of a slip. */
export const slipContentSchema = z.object({
  id: idSchema,
  type: z.enum(SLIP_TYPES),
  number: z.int().min(1),
  date: daySchema,
  copiedFromId: idSchema.optional(),
  updatedAt: z.iso.datetime(),
  /** The names of the Saves that led to this copy, its own last. A slip from 0.1.0 has none. */
  revisions: z.array(z.string().max(40)).min(1).max(100).optional(),
  lines: z.array(slipLineSchema).max(MAX_LINES),
});
export type SlipContent = z.infer<typeof slipContentSchema>;

/** A slip in the books. Unfinished work is a `Draft`. */
export const slipSchema = slipContentSchema.extend({
  status: z.enum(SLIP_STATUSES),
  receipts: z.array(receiptSchema).optional(),
  /** The batch that holds or carried it; removed when that batch fails, is cancelled or is returned. */
  batchId: idSchema.optional(),
  returnNote: z.string().optional(),
  /** What staff wrote on this very slip when they returned its batch. */
  slipNote: z.string().optional(),
  /** The period of a recurring slip for which it was entered. */
  settles: dueRefSchema.optional(),
  /** It was entered as In or Out of this bank, and opens so again. */
  passbook: z
    .object({accountId: idSchema, sideChosen: z.boolean().optional()})
    .optional(),
  /** From the user's old software: there to be copied, and no part of the books. */
  old: z.literal(true).optional(),
});
export type Slip = z.infer<typeof slipSchema>;

/** Enough to find a slip without reading every month. */
export interface SlipRef {
  id: string;
  date: Day;
}
export const refOf = ({id, date}: SlipRef): SlipRef => ({id, date});

export const isUnsent = ({status}: Slip): boolean =>
  status === 'saved' || status === 'returned';

export type Lock = 'sent' | 'accepted' | 'queued';

/** Why a slip cannot be changed or deleted, or null when it can. */
export function lockOf(slip: Slip): Lock | null {
  if (slip.status === 'sent' || slip.status === 'accepted') {
    return slip.status;
  }
  return slip.batchId ? 'queued' : null;
}

export const totalOf = (slip: Pick<SlipContent, 'lines'>): number =>
  slip.lines.reduce((total, line) => total + line.amount, 0);

const TYPE_ORDER: Record<SlipType, number> = {
  receipt: 0,
  sales: 1,
  transfer: 2,
  purchase: 3,
  payment: 4,
};

/** The books' order: date, number, then money in before money out. */
export const compareSlips = (a: SlipContent, b: SlipContent): number =>
  compareText(a.date, b.date) ||
  a.number - b.number ||
  TYPE_ORDER[a.type] - TYPE_ORDER[b.type];
