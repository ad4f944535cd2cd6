import {Refusal} from '@/domain/problem';
import {FORMAT} from './formats';
import type {KeyValueStore} from './keyValueStore';
import {ROOT_KEY, checked, rootSchema, setOfKey, type Root} from './layout';
import {corrupt, listKeys, readValues, removeKeys} from './values';

export async function readRoot(store: KeyValueStore): Promise<Root> {
  const [stored] = await readValues(store, [ROOT_KEY]);
  if (stored === undefined) {
    if ((await listKeys(store)).some(setOfKey)) {
      throw corrupt(ROOT_KEY);
    }
    return {format: FORMAT, set: null};
  }
  const {format} = checked(rootSchema.pick({format: true}), stored, ROOT_KEY);
  if (format > FORMAT) {
    throw new Refusal('storage.newer');
  }
  return checked(rootSchema, stored, ROOT_KEY);
}

export async function removeSets(
  store: KeyValueStore,
  unwanted: (set: string) => boolean,
): Promise<void> {
  const keys = (await listKeys(store)).filter(key => {
    const set = setOfKey(key);
    return set !== undefined && unwanted(set);
  });
  await removeKeys(store, keys);
}
