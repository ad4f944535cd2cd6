/**
 * A sorted list with more items put in their places, after their equals.
 * Sorting it all again would do, but Hermes is no quicker on a nearly sorted list.
 */
export function merged<Item>(
  sorted: readonly Item[],
  more: readonly Item[],
  compare: (a: Item, b: Item) => number,
): Item[] {
  // Hermes copies with `concat` some ten times faster than with `slice`.
  const all = sorted.concat();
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

/** What differs between two sorted lists, by identity. Items that both hold cost one comparison each. */
export function changedItems<Item>(
  before: readonly Item[],
  after: readonly Item[],
  compare: (a: Item, b: Item) => number,
): {removed: Item[]; added: Item[]} {
  const removed: Item[] = [];
  const added: Item[] = [];
  const [oldLength, newLength] = [before.length, after.length];
  let oldAt = 0;
  let newAt = 0;
  while (oldAt < oldLength && newAt < newLength) {
    if (before[oldAt] === after[newAt]) {
      oldAt++;
      newAt++;
    } else if (compare(before[oldAt], after[newAt]) <= 0) {
      removed.push(before[oldAt++]);
    } else {
      added.push(after[newAt++]);
    }
  }
  return {
    removed: removed.concat(before.slice(oldAt)),
    added: added.concat(after.slice(newAt)),
  };
}
