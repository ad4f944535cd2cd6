/**
 * A sorted list with more items put in their places, after their equals.
 * Sorting it all again would do, but Hermes is no quicker on a nearly sorted list.
 */
export function merged<Item>(
  sorted: readonly Item[],
  more: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  const all = sorted.slice();
  let low = 0;
  for (const item of [...more].sort(compare)) {
    for (let high = all.length; low < high;) {
      const middle = Math.floor((low + high) / 2);
      if (compare(all[middle], item) > 0) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }
    all.splice(low++, 0, item);
  }
  return all;
}
