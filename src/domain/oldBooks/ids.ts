import type {JournalEntry, Names} from '../journalFile/entry';

/** An id's version digit. Every other id that the app makes has 7. */
const VERSION = '8';
const VERSION_AT = 14;

/** Whether this is a slip from the old software. It also holds for a copy of its content. */
export const isOld = ({id}: {id: string}): boolean =>
  id[VERSION_AT] === VERSION;

const hex = (value: number, digits: number): string =>
  value.toString(16).padStart(digits, '0');

/* eslint-disable no-bitwise */
/** Sixteen digits. It only has to tell apart the entries of one day. */
function hashOf(text: string): string {
  let first = 0x811c9dc5;
  let second = text.length;
  for (let at = 0; at < text.length; at++) {
    const unit = text.charCodeAt(at);
    first = Math.imul(first ^ unit, 0x01000193);
    second = Math.imul(second ^ (second >>> 15) ^ unit, 0x2c1b3c6d);
  }
  return hex(first >>> 0, 8) + hex(second >>> 0, 8);
}
/* eslint-enable no-bitwise */

const nameOf = ({account, sub, party}: Names) => `${account}\t${sub || party}`;

/**
 * Gives each entry of a file the start of its ids. That follows from what the
 * entry says, so it is known again in another file; entries that are alike are
 * counted, so that two equal fares on one day stay two.
 */
export class EntryIds {
  private readonly counts = new Map<string, number>();

  next({date, lines}: JournalEntry): string {
    const hash = hashOf(
      lines
        .map(
          ({debit, credit, amount, description}) =>
            `${nameOf(debit)}\t${nameOf(credit)}\t${amount}\t${description}`,
        )
        .join('\n'),
    );
    const day = date.slice(0, 4) + date.slice(5, 7) + date.slice(8);
    const stem = `${day}-${hash.slice(0, 4)}-${VERSION}${hash.slice(4, 7)}-${hash.slice(7, 11)}-${hash.slice(11, 14)}`;
    const count = this.counts.get(stem) ?? 0;
    this.counts.set(stem, count + 1);
    return stem + hex(count, 5);
  }
}

/** Of an entry's slips and lines, counted together from 0. */
export const idInEntry = (start: string, index: number): string =>
  start + hex(index, 4);
