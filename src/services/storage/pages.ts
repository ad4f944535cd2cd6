/** A stretch of a list that is stored as one value. A list's pages are in its order. */
export interface Page {
  id: number;
  length: number;
}

/** A list, and the pages in which it is stored. */
export interface Paged<Item> {
  items: readonly Item[];
  pages: readonly Page[];
}

interface Stretch {
  start: number;
  length: number;
  /** Of the stored page that holds just these items, if one does. */
  id?: number;
}

function sameItems<Item>(
  before: readonly Item[],
  page: Stretch,
  after: readonly Item[],
  start: number,
): boolean {
  const shift = start - page.start;
  const end = page.start + page.length;
  let at = page.start;
  while (at < end && before[at] === after[at + shift]) {
    at++;
  }
  return at === end;
}

/** Cuts a list into the stored pages that it still holds whole, and the stretches between them. */
function stretchesOf<Item>(before: Paged<Item>, after: readonly Item[]) {
  const byFirstItem = new Map<Item, Stretch>();
  let start = 0;
  for (const {id, length} of before.pages) {
    byFirstItem.set(before.items[start], {id, start, length});
    start += length;
  }
  const stretches: Stretch[] = [];
  let changed: Stretch | undefined;
  for (let at = 0; at < after.length;) {
    const page = byFirstItem.get(after[at]);
    if (page && sameItems(before.items, page, after, at)) {
      byFirstItem.delete(after[at]);
      stretches.push({id: page.id, start: at, length: page.length});
      changed = undefined;
      at += page.length;
    } else {
      if (!changed) {
        changed = {start: at, length: 0};
        stretches.push(changed);
      }
      changed.length++;
      at++;
    }
  }
  return stretches;
}

/** A changed stretch takes in the page before it if both fit on one, so that pages fill up. */
function joined(stretches: readonly Stretch[], size: number): Stretch[] {
  const result: Stretch[] = [];
  for (const stretch of stretches) {
    const last = result.at(-1);
    if (
      stretch.id === undefined &&
      last &&
      last.length + stretch.length <= size
    ) {
      result.pop();
      result.push({start: last.start, length: last.length + stretch.length});
    } else {
      result.push(stretch);
    }
  }
  return result;
}

/**
 * The pages for a list's next version, and the items of those that have to be
 * written. A transaction cannot remove a key, so a page that is no longer needed
 * is written empty, and its id is the next to be used.
 */
export function repaged<Item>(
  before: Paged<Item>,
  after: readonly Item[],
  size: number,
): {pages: Page[]; written: Map<number, readonly Item[]>} {
  const stretches = joined(stretchesOf(before, after), size);
  const kept = new Set(stretches.map(stretch => stretch.id));
  const written = new Map<number, readonly Item[]>();
  for (const {id} of before.pages) {
    if (!kept.has(id)) {
      written.set(id, []);
    }
  }
  const pages: Page[] = [];
  let freeId = 0;
  for (const {id, start, length} of stretches) {
    if (id !== undefined) {
      pages.push({id, length});
      continue;
    }
    const end = start + length;
    const step = Math.ceil(length / Math.ceil(length / size));
    for (let from = start; from < end; from += step) {
      while (kept.has(freeId)) {
        freeId++;
      }
      const items = after.slice(from, Math.min(from + step, end));
      written.set(freeId, items);
      pages.push({id: freeId++, length: items.length});
    }
  }
  return {pages, written};
}
