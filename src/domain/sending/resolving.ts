import type {Books, Change} from '../books';
import {byId, without} from '../memo';
import {problem, refuse, type Problem} from '../problem';
import {lockOf, refOf} from '../slips/slip';
import type {Aside} from './conflict';
import {corrections, isCorrected} from './corrections';
import {withDeletion} from './descent';
import {asideOf} from './merge';
import {questionOf, type Answer, type Question} from './questions';
import {replacement} from './replacement';

/** Why this answer cannot be given now. */
export function answerProblem(
  books: Books,
  {other, current, held}: Question,
  answer: Answer,
): Problem | undefined {
  if (current && lockOf(current) === 'queued' && answer === 'other') {
    return problem('slip.queued');
  }
  if (!held || held.side === answer) {
    return undefined;
  }
  if (held.status === 'submitted') {
    return problem('firm.underReview');
  }
  const accepted = held.side === 'books' ? current : other;
  return accepted && isCorrected(books, accepted)
    ? problem('firm.alreadyCorrected')
    : undefined;
}

export interface Stamp {
  now: string;
  /** The word that starts a reversal's descriptions. */
  reversalMark: string;
}

function answered(
  books: Books,
  question: Question,
  answer: Answer,
  stamp: Stamp,
): Change {
  const {kind, current, held} = question;
  if (
    answer === 'books' &&
    (kind === 'lookAlike' || (current && lockOf(current)))
  ) {
    return {};
  }
  const inBooks = current ? asideOf(current) : null;
  // To choose a look-alike's other slip is to choose that this one goes.
  const other = kind === 'lookAlike' ? null : question.other;
  const [wanted, rejected] =
    answer === 'books' ? [inBooks, other] : [other, inBooks];
  const next = replacement(books, current, stamp.now);
  if (held) {
    const firms = (held.side === answer ? wanted : rejected) as Aside;
    const id = firms.batchId ?? current?.batchId ?? '';
    next.putHeld(firms, {id, status: held.status});
    if (held.side !== answer) {
      for (const each of corrections(firms, wanted, stamp.reversalMark)) {
        next.putSaved(each, []);
      }
    }
  } else if (wanted) {
    const number = kind === 'leftOut' ? wanted.number : undefined;
    next.putSaved(wanted, [rejected, wanted], number);
  } else if (rejected) {
    return {
      ...next.change(),
      deletions: withDeletion(books.deletions, rejected),
    };
  }
  return next.change();
}

/**
 * Makes the books show the side that the user chose. Where the firm has accepted
 * the other side, that slip stays and is followed by a reversal and a new slip.
 */
export function resolve(
  books: Books,
  id: string,
  answer: Answer,
  stamp: Stamp,
): Change {
  const conflict = byId(books.conflicts).get(id);
  if (!conflict) {
    return {};
  }
  const question = questionOf(books, conflict);
  refuse(answerProblem(books, question, answer));
  const change = answered(books, question, answer, stamp);
  const standing = Object.values(change.months ?? {}).flatMap(
    slips => byId(slips).get(conflict.slip.id) ?? [],
  )[0];
  return {
    ...change,
    conflicts: without(books.conflicts, id).map(each =>
      each.slip.id === standing?.id ? {...each, slip: refOf(standing)} : each,
    ),
  };
}
