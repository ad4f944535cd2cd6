/**
 * Remembers a result for as long as its argument lives. The books are never
 * changed in place, so work on one month or list is redone only when that
 * month or list is replaced.
 */
export function memo<Key extends object, Result>(
  compute: (key: Key) => Result,
): (key: Key) => Result {
  const results = new WeakMap<Key, Result>();
  return key => {
    if (!results.has(key)) {
      results.set(key, compute(key));
    }
    return results.get(key) as Result;
  };
}

const indexes = memo(
  (items: readonly {id: string}[]) =>
    new Map(items.map(item => [item.id, item])),
);

export const byId = <Item extends {id: string}>(items: readonly Item[]) =>
  indexes(items) as Map<string, Item>;

/** Replaces the item with the same id, or adds it at the end. */
export function upsert<Item extends {id: string}>(
  items: readonly Item[],
  item: Item,
): Item[] {
  const next = items.slice();
  const at = items.findIndex(other => other.id === item.id);
  next[at < 0 ? items.length : at] = item;
  return next;
}

export const without = <Item extends {id: string}>(
  items: readonly Item[],
  id: string,
): Item[] => items.filter(item => item.id !== id);

/** Works a result out when it is first wanted, so that it costs start-up nothing. */
export function once<Result>(compute: () => Result): () => Result {
  let result: Result | undefined;
  return () => (result ??= compute());
}
