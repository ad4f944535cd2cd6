import {requireMonths, type Books, type Change} from '@/domain/books';
import {monthSchema} from '@/domain/calendar';
import {DOCUMENT_NAMES, documentsSchema} from '@/domain/documents';
import {isSlipOf} from '@/domain/slips/storedSlip';

/** Of a list, only the items that are new: the rest were checked on their way in. */
function addedItems(value: unknown, before: unknown): unknown {
  if (!Array.isArray(value) || !Array.isArray(before)) {
    return value;
  }
  const known = new Set(before);
  return value.filter(item => !known.has(item));
}

/** Throws rather than write what the next start-up would call corrupt. */
export function checkChange(books: Books | null, change: Change): void {
  for (const name of DOCUMENT_NAMES) {
    if (change[name] !== undefined) {
      documentsSchema.shape[name].parse(
        addedItems(change[name], books?.[name]),
      );
    }
  }
  for (const [month, slips] of Object.entries(change.months ?? {})) {
    monthSchema.parse(month);
    if (books) {
      requireMonths(books, [month]);
    }
    const added = addedItems(slips, books?.months[month]) as unknown[];
    if (!added.every(slip => isSlipOf(month, slip))) {
      throw new Error(`A slip does not belong in ${month}`);
    }
  }
}
