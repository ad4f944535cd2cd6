import type {Page} from '@/domain/api/paging';

/** Both engines cap the parameters of one statement. */
export function* inChunks<Item>(items: readonly Item[]): Generator<Item[]> {
  const size = 1000;
  for (let at = 0; at < items.length; at += size) {
    yield items.slice(at, at + size);
  }
}

/** `rows` were read with a limit one higher, to learn whether more follow. */
export function toPage<Row extends {seq: number}>(
  rows: readonly Row[],
  limit: number,
): Page<Row> {
  return {
    items: rows.slice(0, limit),
    next: rows.length > limit ? String(rows[limit - 1].seq) : null,
  };
}

export interface Paging {
  cursor?: string;
  limit: number;
}
