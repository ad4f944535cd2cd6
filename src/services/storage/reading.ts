import * as z from 'zod';
import type {Books, Months} from '@/domain/books';
import {monthOf, monthSchema, type Day, type Month} from '@/domain/calendar';
import {
  DOCUMENT_NAMES,
  documentsSchema,
  type Documents,
} from '@/domain/documents';
import {entryWindow} from '@/domain/fiscalYear';
import {Refusal, problemOf} from '@/domain/problem';
import {isSlipOf} from '@/domain/slips/storedSlip';
import {isSummary} from '@/domain/summary';
import type {KeyValueStore} from './keyValueStore';
import {
  MONTH_LIST,
  SETTINGS_KEY,
  checked,
  keyIn,
  slipsName,
  summaryName,
} from './layout';
import {corrupt, readValues} from './values';

/**
 * Start-up reads back to the previous fiscal year, but no further than this
 * many slips once it has today's month. The rest follow the first screen.
 */
const SLIPS_AT_START = 1000;

const read = (store: KeyValueStore, set: string, names: readonly string[]) =>
  readValues(
    store,
    names.map(name => keyIn(set, name)),
  );

export async function readMonths(
  store: KeyValueStore,
  set: string,
  summaries: Books['summaries'],
  names: readonly Month[],
): Promise<Months> {
  const months: Months = {};
  // One at a time, so that only one month's text is in memory beside the slips.
  for (const month of names) {
    const [slips] = await read(store, set, [slipsName(month)]);
    if (
      !Array.isArray(slips) ||
      slips.length !== summaries[month].slips ||
      !slips.every(slip => isSlipOf(month, slip))
    ) {
      throw corrupt(slipsName(month));
    }
    months[month] = slips;
  }
  return months;
}

export async function readDocuments<Name extends keyof Documents>(
  store: KeyValueStore,
  set: string,
  names: readonly Name[],
): Promise<Pick<Documents, Name>> {
  const values = await read(store, set, names);
  return Object.fromEntries(
    names.map((name, at) => [
      name,
      checked<unknown>(documentsSchema.shape[name], values[at], name),
    ]),
  ) as Pick<Documents, Name>;
}

export async function readSettings<Settings>(
  store: KeyValueStore,
  schema: z.ZodType<Settings>,
): Promise<Settings | undefined> {
  try {
    const [stored] = await readValues(store, [SETTINGS_KEY]);
    return stored === undefined
      ? stored
      : checked(schema, stored, SETTINGS_KEY);
  } catch (error) {
    throw problemOf(error).code === 'storage.corrupt'
      ? new Refusal('storage.settingsCorrupt')
      : error;
  }
}

/** Every document and summary, and the latest slips. */
export async function readBooks(
  store: KeyValueStore,
  set: string,
  today: Day,
): Promise<Books> {
  const [documents, [list]] = await Promise.all([
    readDocuments(store, set, DOCUMENT_NAMES),
    read(store, set, [MONTH_LIST]),
  ]);
  const stored = checked(z.array(monthSchema), list, MONTH_LIST);
  const summaries: Books['summaries'] = {};
  (await read(store, set, stored.map(summaryName))).forEach((summary, at) => {
    if (!isSummary(summary)) {
      throw corrupt(summaryName(stored[at]));
    }
    summaries[stored[at]] = summary;
  });
  const first = monthOf(
    entryWindow(today, documents.business.fiscalStartMonth).from,
  );
  let slips = 0;
  const latest = [...stored].reverse().filter(month => {
    slips += summaries[month].slips;
    return month >= (slips > SLIPS_AT_START ? monthOf(today) : first);
  });
  return {
    ...documents,
    summaries,
    months: await readMonths(store, set, summaries, latest.reverse()),
  };
}
