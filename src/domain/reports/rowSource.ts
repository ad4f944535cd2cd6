import type {JournalEntry} from './journal';
import type {RowSource, Table} from './report';

export const isEntry = (source: RowSource): source is JournalEntry =>
  'slip' in source;

/** What it is a part of, and which part. */
const idsOf = (source: RowSource) =>
  isEntry(source)
    ? [source.slip.id, source.line.id]
    : [source.accountId, source.subAccountId];

/** Its row once the books have changed; failing that, the first of its slip or account. */
export function findRow(table: Table, source: RowSource): number | undefined {
  const [whole, part] = idsOf(source);
  let first: number | undefined;
  for (let index = 0; index < table.length; index++) {
    const other = table.sourceOf?.(index);
    const ids = other && idsOf(other);
    if (ids?.[0] === whole) {
      if (ids?.[1] === part) {
        return index;
      }
      first ??= index;
    }
  }
  return first;
}
