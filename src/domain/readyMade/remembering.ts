import {NO_SLIPS, type Books} from '../books';
import {monthOf, type Day} from '../calendar';
import {nameKey} from '../chart/editing';
import {newId} from '../id';
import {findReversal} from '../slips/reversal';
import {KINDS} from './kinds';
import {MAX_REMEMBERED, type Given, type KindName} from './memory';
import {payeeKey, payeesOf, paySlipsIn} from './payees';
import {chosenIn} from './reading';

/** The name, or the account, that a set of figures is remembered by. */
export function subjectOf(books: Books, {kind, values}: Given): string {
  const [field] = KINDS[kind].fields;
  const value = values[field.id] ?? '';
  return field.type === 'name' ? value : chosenIn(books, field, value);
}

export const isSameSubject = (books: Books, a: Given, b: Given): boolean =>
  a.kind === b.kind &&
  nameKey(subjectOf(books, a)) === nameKey(subjectOf(books, b));

/** In the order in which they were last used, the latest last. */
export const rememberedOf = (books: Books, kind: KindName): Given[] =>
  books.readyMade.filter(given => given.kind === kind);

/** Empty but for the accounts and options of an earlier one. */
export function blankGiven(kind: KindName, like?: Given): Given {
  const kept = KINDS[kind].fields.filter(
    ({id, type}) =>
      like?.values[id] && (type === 'account' || type === 'option'),
  );
  const values = kept.map(({id}) => [id, like?.values[id]]);
  return {id: newId(), kind, values: Object.fromEntries(values)};
}

export function remember(books: Books, given: Given): Given[] {
  const lasting = KINDS[given.kind].fields.filter(field => !field.once);
  const values = Object.fromEntries(
    lasting.map(({id}) => [id, given.values[id] ?? '']),
  );
  const others = books.readyMade.filter(
    other => other.id !== given.id && !isSameSubject(books, other, given),
  );
  const ofKind = others.filter(other => other.kind === given.kind);
  const oldest = ofKind.length >= MAX_REMEMBERED ? ofKind[0] : undefined;
  return [...others.filter(other => other !== oldest), {...given, values}];
}

/** Whether this employee has pay in that day's month, saved or a draft, however it was entered. Needs the month in memory. */
export function isEntered(books: Books, given: Given, day: Day): boolean {
  const month = monthOf(day);
  const payee = payeeKey(subjectOf(books, given));
  const standing = paySlipsIn(books.months[month] ?? NO_SLIPS).filter(
    slip => !findReversal(books.months, slip),
  );
  return [...standing, ...books.drafts].some(
    slip =>
      monthOf(slip.date) === month &&
      (slip.id === given.last?.id || payeesOf(slip).includes(payee)),
  );
}
