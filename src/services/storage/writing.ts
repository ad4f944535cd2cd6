import type {Books, Months, SummedChange} from '@/domain/books';
import {monthSchema} from '@/domain/calendar';
import {DOCUMENT_NAMES, documentsSchema} from '@/domain/documents';
import {areSlipsOf, type SlipKind} from '@/domain/slips/storedSlip';
import type {ListChange, Writes} from './keySet';
import {isListDocument, slipsName, summaryName} from './layout';

const monthChanges = (
  kind: SlipKind,
  before: Months | undefined,
  after: Months = {},
): ListChange[] =>
  Object.entries(after).map(([month, slips]) => ({
    name: slipsName(kind, monthSchema.parse(month)),
    before: before?.[month],
    after: slips,
    check(page) {
      if (!areSlipsOf(kind, month, page)) {
        throw new Error(`A slip does not belong in ${slipsName(kind, month)}`);
      }
    },
  }));

/** What a change writes. Throws rather than write what the next start-up would call corrupt. */
export function writesOf(books: Books | null, change: SummedChange): Writes {
  const values: Writes['values'] = {};
  const lists = [
    ...monthChanges('own', books?.months, change.months),
    ...monthChanges('old', books?.oldMonths, change.oldMonths),
  ];
  for (const [month, summary] of Object.entries(change.summaries ?? {})) {
    values[summaryName(month)] = summary;
  }
  for (const name of DOCUMENT_NAMES) {
    const [before, after] = [books?.[name], change[name]];
    const check = (value: unknown) => documentsSchema.shape[name].parse(value);
    if (isListDocument(name) && Array.isArray(after)) {
      lists.push({
        name,
        before: Array.isArray(before) ? before : undefined,
        after,
        check,
      });
    } else if (after !== undefined) {
      check(after);
      values[name] = after;
    }
  }
  return {values, lists};
}
