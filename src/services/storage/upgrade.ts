import {Refusal, problemOf} from '@/domain/problem';
import {copyMonths} from './booksSource';
import {readFormat1} from './format1';
import {FORMAT} from './formats';
import {KeySet} from './keySet';
import type {KeyValueStore} from './keyValueStore';
import {keyIn, setOfKey, slipsName, type Root} from './layout';
import {NewBooks} from './newBooks';
import {readRoot, removeSets} from './root';
import {listKeys, removeKeys} from './values';

export const isOutdated = (root: Root): root is Root & {set: string} =>
  root.set !== null && root.format < FORMAT;

/** Copies the books into a new set in today's format. Until the last write, the old set stands. */
export async function upgrade(
  store: KeyValueStore,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const root = await readRoot(store);
  if (!isOutdated(root)) {
    return;
  }
  const source = await readFormat1(new KeySet(store, root.set));
  // An attempt that was killed has left its own set behind.
  await removeSets(store, other => other !== root.set);
  const next = new NewBooks(store, async () => {});
  try {
    const documents = await copyMonths(source, next, onProgress);
    await next.finish(documents, {set: root.set, damaged: next.lostMonths});
  } catch (error) {
    await next.abandon();
    const {code, values} = problemOf(error);
    throw code === 'storage.writeFailed'
      ? new Refusal('storage.upgradeFailed', values)
      : error;
  }
}

/**
 * Frees the set that an upgrade read, if that has not been done. The text of a
 * damaged month stays, since slips might yet be picked out of it by hand.
 */
export async function removeUpgradedSet(
  store: KeyValueStore,
  {set, damaged}: NonNullable<Root['upgradedFrom']>,
): Promise<void> {
  // It goes last, and so tells whether anything is left.
  const marker = keyIn(set, 'business');
  if (!(await store.getMany([marker]))[marker]) {
    return;
  }
  const kept = damaged.map(month => keyIn(set, slipsName('own', month)));
  const keys = (await listKeys(store)).filter(
    key =>
      setOfKey(key) === set &&
      key !== marker &&
      !kept.some(start => key.startsWith(start)),
  );
  await removeKeys(store, [...keys, marker]);
}
