import {requireMonths, type Books, type Change} from '../books';
import {monthOf} from '../calendar';
import {byId} from '../memo';
import type {Slip} from '../slips/slip';
import {findBatch, isWithFirm} from './batchLog';
import type {Conflict} from './conflict';
import {isAmong, revisionsOf} from './descent';
import {unsentMonths} from './unsent';
import type {DamagedMonths} from './readable';

/** What stands in the books now, or the other side of the question. */
export type Answer = 'books' | 'other';

export interface Question extends Conflict {
  /** The books' copy; absent while the slip is out of them. */
  current: Slip | undefined;
  /** Which side the firm holds, and how. Only a correction can then replace it. */
  held?: {side: Answer; status: 'submitted' | 'accepted'};
}

function heldSide(
  books: Books,
  {other}: Conflict,
  current?: Slip,
): Question['held'] {
  if (current?.status === 'sent' || current?.status === 'accepted') {
    return {
      side: 'books',
      status: current.status === 'sent' ? 'submitted' : 'accepted',
    };
  }
  const batch = findBatch(books.history, other?.batchId ?? '');
  return batch && isWithFirm(batch)
    ? {side: 'other', status: batch.status}
    : undefined;
}

export function questionOf(books: Books, conflict: Conflict): Question {
  const {id, date} = conflict.slip;
  const months = [monthOf(date), ...unsentMonths(books)];
  requireMonths(books, months);
  const [current] = months.flatMap(
    month => byId(books.months[month] ?? []).get(id) ?? [],
  );
  return {...conflict, current, held: heldSide(books, conflict, current)};
}

export const questionsIn = (books: Books): Question[] =>
  books.conflicts.map(conflict => questionOf(books, conflict));

/** Whether what the user or the firm has done since leaves anything to ask. */
function isOpenQuestion(books: Books, question: Question): boolean {
  const {slip, kind, other, current, held} = question;
  if (kind === 'lookAlike') {
    return !!current && !byId(books.deletions).has(other?.id ?? '');
  }
  if (!other) {
    return !!current;
  }
  const later = current
    ? revisionsOf(current)
    : byId(books.deletions).get(slip.id)?.revisions;
  return kind !== 'firmAside' || !!held || !isAmong(other, later ?? []);
}

/**
 * The firm's copy of a slip that is out of the books and dated in a damaged month.
 * That month cannot be written, so no answer could be booked, and the firm keeps the copy.
 */
const isUnanswerable = (
  {kind, current, other}: Question,
  damaged: DamagedMonths,
): boolean =>
  kind === 'firmAside' && !current && !!other && !!damaged[monthOf(other.date)];

export function withoutSettledConflicts(
  books: Books,
  damaged: DamagedMonths,
): Change {
  const conflicts = books.conflicts.filter(conflict => {
    const question = questionOf(books, conflict);
    return (
      isOpenQuestion(books, question) && !isUnanswerable(question, damaged)
    );
  });
  return conflicts.length < books.conflicts.length ? {conflicts} : {};
}
