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
import type {Slip} from '@/domain/slips/slip';
import {areSlipsOf, type SlipKind} from '@/domain/slips/storedSlip';
import {isSummary, type MonthSummary} from '@/domain/summary';
import type {KeySet} from './keySet';
import type {KeyValueStore} from './keyValueStore';
import {
  MONTH_LIST,
  SETTINGS_KEY,
  checked,
  isListDocument,
  slipsName,
  summaryName,
} from './layout';
import {corrupt, readValues} from './values';

/**
 * Start-up reads back to the previous fiscal year, but no further than this
 * many slips once it has today's month. The rest follow the first screen.
 */
const SLIPS_AT_START = 1000;

export const readSlips = (
  set: KeySet,
  kind: SlipKind,
  month: Month,
): Promise<Slip[]> =>
  set.readList(slipsName(kind, month), items => {
    if (!areSlipsOf(kind, month, items)) {
      throw corrupt(slipsName(kind, month));
    }
    return items;
  });

export async function readMonth(
  set: KeySet,
  month: Month,
  summary: MonthSummary,
): Promise<Slip[]> {
  const slips = await readSlips(set, 'own', month);
  if (slips.length !== summary.slips) {
    throw corrupt(slipsName('own', month));
  }
  return slips;
}

export async function readDocuments<Name extends keyof Documents>(
  set: KeySet,
  names: readonly Name[],
): Promise<Pick<Documents, Name>> {
  const parse = (name: Name, value: unknown) =>
    checked<unknown>(documentsSchema.shape[name], value, name);
  const read = async (name: Name) =>
    isListDocument(name)
      ? set.readList(name, items => parse(name, items) as unknown[], Infinity)
      : parse(name, (await set.read([name]))[0]);
  const values = await Promise.all(names.map(read));
  return Object.fromEntries(
    names.map((name, at) => [name, values[at]]),
  ) as Pick<Documents, Name>;
}

export async function readMonthList(set: KeySet): Promise<Month[]> {
  const [list] = await set.read([MONTH_LIST]);
  return checked(z.array(monthSchema), list, MONTH_LIST);
}

export function checkedSummary(month: Month, value: unknown): MonthSummary {
  if (!isSummary(value)) {
    throw corrupt(summaryName(month));
  }
  return value;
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
export async function readBooks(set: KeySet, today: Day): Promise<Books> {
  const [documents, stored] = await Promise.all([
    readDocuments(set, DOCUMENT_NAMES),
    readMonthList(set),
  ]);
  const summaries: Books['summaries'] = {};
  (await set.read(stored.map(summaryName))).forEach((summary, at) => {
    summaries[stored[at]] = checkedSummary(stored[at], summary);
  });
  const first = monthOf(
    entryWindow(today, documents.business.fiscalStartMonth).from,
  );
  let slips = 0;
  const latest = [...stored].reverse().filter(month => {
    slips += summaries[month].slips;
    return month >= (slips > SLIPS_AT_START ? monthOf(today) : first);
  });
  const months: Months = {};
  for (const month of latest.reverse()) {
    months[month] = await readMonth(set, month, summaries[month]);
  }
  return {...documents, summaries, months};
}
