import {findAccount} from '@/domain/chart/account';
import {emptyLine, newDraft} from '@/domain/slips/draft';
import {HabitIndex} from '@/domain/suggestions/habitIndex';
import {line, seedWith, slip, TODAY} from '~/support/books/seeds';

export const paid = (date, code, text, amount = 1000, more = {}) =>
  slip('payment', date, [line(code, 111, amount, text, more)]);

/** A line of a new slip, in a business that has entered these slips. */
export function situationAfter(slips, type, fields = {}, documents = {}) {
  const seed = seedWith(slips, {}, {phrases: [], ...documents});
  const habitIndex = new HabitIndex();
  habitIndex.follow(seed);
  const {preset} = newDraft(seed.documents, type, TODAY);
  return {
    books: seed.documents,
    habitIndex,
    type,
    line: {...emptyLine(preset), ...fields},
  };
}

export const codesOf = accounts =>
  accounts.map(each => Number((each.account ?? each).code));

export function hiding(situation, id) {
  const hidden = {...findAccount(situation.books, id), hidden: true};
  const accounts = situation.books.accounts.map(each =>
    each.id === id ? hidden : each,
  );
  return {...situation, books: {...situation.books, accounts}};
}
