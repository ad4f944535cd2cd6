import * as z from 'zod';
import {monthSchema} from '../calendar';
import {idSchema} from '../id';
import {slipContentSchema} from '../slips/slip';

/** Months from one period to the next. */
export const INTERVALS = [1, 2, 3, 6, 12] as const;
export type Interval = (typeof INTERVALS)[number];

/** Where a date goes when the banks are closed on it. */
export const HOLIDAY_RULES = ['stays', 'later', 'earlier'] as const;

const timingSchema = z.object({
  /** 31 is the last day of any month. */
  day: z.int().min(1).max(31),
  onHoliday: z.enum(HOLIDAY_RULES),
});
export type Timing = z.infer<typeof timingSchema>;

/** What is known of a period beyond what the slips themselves show. */
const decisionSchema = z.object({
  skipped: z.boolean().optional(),
  /** This slip settles it, whatever its wording. */
  slipId: idSchema.optional(),
  /** These do not. */
  notSlipIds: z.array(idSchema).optional(),
});
export type Decision = z.infer<typeof decisionSchema>;

export const recurringSchema = z.object({
  id: idSchema,
  /** What is proposed until a later period has been entered. */
  source: slipContentSchema,
  /** The period that the source's wording is for. */
  sourceMonth: monthSchema,
  interval: z.literal(INTERVALS),
  firstMonth: monthSchema,
  /** No period from this month on is due. */
  endedFrom: monthSchema.nullable(),
  /** The latest period that has been on the due list. No pause takes it off again. */
  offeredMonth: monthSchema.nullable(),
  timing: timingSchema,
  /** Null while the entered slips decide. */
  amountVaries: z.boolean().nullable(),
  /** Numbers that tell it from its look-alikes, such as the 2 of 第2駐車場. */
  fixedNumbers: z.array(z.string()),
  /** The places of numbers that go up by one each period, such as 第#回. */
  counters: z.array(z.string()),
  /** The user set it up or changed it, so it never pauses. */
  confirmed: z.boolean(),
  /** The user set the timing, so the entered slips no longer change it. */
  timingChosen: z.boolean(),
  decisions: z.record(monthSchema, decisionSchema),
});
export type Recurring = z.infer<typeof recurringSchema>;
