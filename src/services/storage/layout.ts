import * as z from 'zod';
import {monthSchema, type Month} from '@/domain/calendar';
import {documentsSchema, type Documents} from '@/domain/documents';
import type {SlipKind} from '@/domain/slips/storedSlip';
import {corrupt} from './values';

/** Names the set of keys that is the books, so that an upgrade or restore switches sets in one write. */
export const ROOT_KEY = 'books';
export const rootSchema = z.object({
  format: z.int().min(1),
  set: z.string().min(1).nullable(),
  /** The set that an upgrade read, and those of its months that it found damaged. */
  upgradedFrom: z
    .object({set: z.string().min(1), damaged: z.array(monthSchema)})
    .optional(),
});
export type Root = z.infer<typeof rootSchema>;

/** The slices that redux-persist keeps. They belong to the device, not to the books. */
export const SETTINGS_KEY = 'settings';

export const MONTH_LIST = 'months';
export const summaryName = (month: Month): string => `summary/${month}`;
export const slipsName = (kind: SlipKind, month: Month): string =>
  `${kind === 'old' ? 'old' : 'slips'}/${month}`;

/** A document that is a list is stored in pages, as slips are. */
export const isListDocument = (name: keyof Documents): boolean =>
  documentsSchema.shape[name] instanceof z.ZodArray;

/** The most items on one page. A draft, which is rewritten as the user types, has its own. */
export const pageSizeOf = (name: string): number =>
  name === 'drafts' ? 1 : 32;

export const keyIn = (set: string, name: string): string => `${set}:${name}`;
export const setOfKey = (key: string): string | undefined =>
  key.includes(':') ? key.slice(0, key.indexOf(':')) : undefined;

/** The length of list from which compiling its schema saves time. */
const WORTH_COMPILING = 500;

/** A value that is gone is damage too, whatever default its schema has. */
export function checked<T>(
  schema: z.ZodType<T>,
  value: unknown,
  name: string,
): T {
  const long = Array.isArray(value) && value.length >= WORTH_COMPILING;
  const result = (long ? z.compile(schema) : schema).safeParse(value);
  if (value === undefined || !result.success) {
    throw corrupt(name);
  }
  return result.data;
}
