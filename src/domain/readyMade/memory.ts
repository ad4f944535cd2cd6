import * as z from 'zod';
import {daySchema} from '../calendar';
import {idSchema} from '../id';

export const KIND_NAMES = [
  'payroll',
  'received',
  'fee',
  'loan',
  'card',
  'cashCount',
  'household',
] as const;
export type KindName = (typeof KIND_NAMES)[number];

/** Employees, customers and the like that are remembered for one kind. The least recently used go first. */
export const MAX_REMEMBERED = 300;

/** What was given for one slip: an employee's pay, say. It is kept as typed, to start the next one. */
export const givenSchema = z.object({
  id: idSchema,
  kind: z.enum(KIND_NAMES),
  /** By field id. */
  values: z.record(z.string(), z.string()),
  /** The slip that was last made from it. */
  last: z.object({id: idSchema, date: daySchema}).optional(),
});
export type Given = z.infer<typeof givenSchema>;
