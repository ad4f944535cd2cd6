import type {Account} from '../chart/account';
import {addTo} from '../copying/steps';
import {byId, memo} from '../memo';
import {searchablePhrase, type Phrase} from '../phrases';
import {blocksOf, type Block} from '../search/blocks';
import {Searcher} from '../search/searcher';
import {isChosen} from '../slips/origins';
import {isSharedExpense, type Situation} from './accounts';
import {mainAccountId} from './descriptions';
import type {Habit} from './habits';

/** Of each list of earlier lines, only the likeliest: this bounds the work of a keystroke. */
export const MOST_PAST = 5000;

/** What may be offered as a line's description. Making them reads no list. */
export interface DescriptionLists {
  firmPhrases: Searcher<Phrase>;
  accountPhrases: Searcher<Phrase>;
  generalPhrases: Searcher<Phrase>;
  /** Earlier lines that agree with the accounts chosen so far. */
  past: Searcher<Habit>;
  /** Such lines on other types of slip. */
  shared: Searcher<Habit>;
  /** These three are worth showing only to someone who searches. */
  otherFirmPhrases: Searcher<Phrase>;
  otherPast: Searcher<Habit>;
  otherPhrases: Searcher<Phrase>;
}

/** Phrases by their account's id, and by kind. Those of a hidden or unknown account are `unusable`. */
export const sortedPhrases = memo((phrases: readonly Phrase[]) =>
  memo((accounts: readonly Account[]) => {
    const known = byId(accounts);
    const lists = new Map<string, Phrase[]>();
    for (const phrase of phrases) {
      const account = known.get(phrase.accountId ?? '');
      if (account && !account.hidden) {
        addTo(lists, account.id, phrase);
        addTo(
          lists,
          account.category === 'expense' ? 'expenses' : 'others',
          phrase,
        );
      } else {
        addTo(lists, phrase.accountId ? 'unusable' : 'general', phrase);
      }
    }
    const blocks = memo((list: Phrase[]) => blocksOf(list, searchablePhrase));
    return (...names: string[]): Block<Phrase>[] =>
      names.flatMap(name => blocks(lists.get(name) ?? []));
  }),
);

/** The account that the offers must agree with, once there is one. On a passbook slip a guessed one may still change. */
function settledAccountId({
  books,
  type,
  line,
  bankId,
}: Situation): string | null {
  if (!bankId) {
    return mainAccountId(books, type, line);
  }
  const field =
    line.debitAccountId === bankId ? 'creditAccountId' : 'debitAccountId';
  return isChosen(line, field) ? line[field] : null;
}

function pastLists(
  {books, habitIndex, type, line, bankId}: Situation,
  main: string | null,
) {
  const ofType = habitIndex.likeliest(type, MOST_PAST);
  const anchor =
    main ?? bankId ?? (type === 'transfer' ? line.creditAccountId : null);
  const has = ({route}: Habit, id: string | null | undefined) =>
    route.debitAccountId === id || route.creditAccountId === id;
  const isOwn = (habit: Habit): boolean => {
    if (bankId) {
      return has(habit, bankId);
    }
    return (
      habit.type === type &&
      (!!main || !anchor || habit.route.creditAccountId === anchor)
    );
  };
  const agreeing = anchor ? habitIndex.likeliest(anchor, MOST_PAST) : ofType;
  const isExpense = (habit: Habit) =>
    isSharedExpense(books, type, habit.type, habit.route.debitAccountId);
  const otherWays = (['payment', 'transfer'] as const)
    .filter(other => other !== type || anchor)
    .flatMap(other => habitIndex.likeliest(other, MOST_PAST));
  const spends = type === 'payment' || type === 'transfer';
  return {
    past: new Searcher(agreeing, isOwn),
    shared: main
      ? new Searcher(agreeing, habit => !isOwn(habit))
      : new Searcher(
          spends ? otherWays : [],
          habit => !isOwn(habit) && isExpense(habit),
        ),
    otherPast: new Searcher(anchor ? ofType : [], habit =>
      main ? !has(habit, main) : !isOwn(habit) && !isExpense(habit),
    ),
  };
}

export function descriptionLists(situation: Situation): DescriptionLists {
  const {books, type, firmPhrases = []} = situation;
  const main = settledAccountId(situation);
  const own = sortedPhrases(books.phrases)(books.accounts);
  const firm = sortedPhrases(firmPhrases)(books.accounts);
  const [suited, unsuited] =
    type === 'receipt' ? ['others', 'expenses'] : ['expenses', 'others'];
  const elsewhere = main ? [suited, unsuited] : [unsuited];
  const isElsewhere = ({accountId}: Phrase) => accountId !== main;
  return {
    firmPhrases: new Searcher(firm(main ?? suited, 'general')),
    accountPhrases: new Searcher(own(main ?? suited)),
    generalPhrases: new Searcher(own('general')),
    otherFirmPhrases: new Searcher(firm(...elsewhere), isElsewhere),
    otherPhrases: new Searcher(own(...elsewhere, 'unusable'), isElsewhere),
    ...pastLists(situation, main),
  };
}
