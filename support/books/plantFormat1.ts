import {summarise} from '@/domain/summary';
import {FORMAT_1_DOCUMENTS, type Json} from '@/services/storage/formats';
import type {KeyValueStore} from '@/services/storage/keyValueStore';
import {writeValues} from '@/services/storage/values';
import type {Seed} from './plant';

const SET = 'format1';

/** Stores books of any size under the keys that 0.1.0 used. The fixture holds what 0.1.0 itself wrote. */
export async function plantFormat1(
  keyValues: KeyValueStore,
  {documents, months}: Seed,
): Promise<void> {
  const values: Json = {
    books: {format: 1, set: SET},
    [`${SET}:months`]: Object.keys(months).sort(),
  };
  for (const [name, value] of Object.entries(documents)) {
    if (FORMAT_1_DOCUMENTS.includes(name)) {
      values[`${SET}:${name}`] = value;
    }
  }
  for (const [month, slips] of Object.entries(months)) {
    values[`${SET}:slips/${month}`] = slips;
    values[`${SET}:summary/${month}`] = {
      ...summarise(slips),
      subAccounts: undefined,
    };
  }
  await writeValues(keyValues, values);
}
