import * as z from 'zod';
import type {Months} from '@/domain/books';
import type {Month} from '@/domain/calendar';
import {summarise} from '@/domain/summary';
import {corrupt} from './values';

/** Raise it, with a tested migration, whenever a stored shape changes. */
export const FORMAT = 1;

/** Names the set of keys that is the books, so that a restore switches sets in one write. */
export const ROOT_KEY = 'books';
export const rootSchema = z.object({
  format: z.int().min(1),
  set: z.string().min(1).nullable(),
});

/** The slices that redux-persist keeps. They belong to the device, not to the books. */
export const SETTINGS_KEY = 'settings';

export const MONTH_LIST = 'months';
export const slipsName = (month: Month): string => `slips/${month}`;
export const summaryName = (month: Month): string => `summary/${month}`;

export const keyIn = (set: string, name: string): string => `${set}:${name}`;
export const setOfKey = (key: string): string | undefined =>
  /^(.+):/.exec(key)?.[1];

export const inSet = (
  set: string,
  values: Record<string, unknown>,
): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [keyIn(set, name), value]),
  );

export const monthValues = (months: Months): Record<string, unknown> =>
  Object.fromEntries(
    Object.entries(months).flatMap(([month, slips]): [string, unknown][] => [
      [slipsName(month), slips],
      [summaryName(month), summarise(slips)],
    ]),
  );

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
