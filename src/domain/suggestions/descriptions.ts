import {findAccount, findSubAccount, type Chart} from '../chart/account';
import {memo} from '../memo';
import {searchablePhrase, type Phrase} from '../phrases';
import type {Searchable} from '../search/searcher';
import {isChosen} from '../slips/origins';
import type {Sides} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  SUB_FIELD,
  freeSides,
  type SlipLine,
  type SlipType,
} from '../slips/slip';
import {isSharedExpense, type Situation} from './accounts';
import {latestOf} from './habits';

/** Of each list of earlier lines, only the likeliest: this bounds the work of a keystroke. */
const MOST_PAST = 5000;

/** A phrase, or a line entered before. Either may bring accounts with it. */
export type Wording = Searchable &
  (
    | {phrase: Phrase; line?: undefined}
    | {phrase?: undefined; line: SlipLine; type: SlipType}
  );

export const textOf = (wording: Wording): string =>
  wording.line ? wording.line.description : wording.phrase.text;

export function phraseWording(phrase: Phrase): Wording & {phrase: Phrase} {
  const {key, outline} = searchablePhrase(phrase);
  return {key, outline, phrase};
}

export const phraseWordings = memo((phrases: readonly Phrase[]) =>
  phrases.map(phraseWording),
);

/** The account that a line is about, as against how it was paid. */
export function mainAccountId(
  chart: Chart,
  type: SlipType,
  line: Sides,
): string | null {
  const fixed = FIXED_SIDE[type];
  if (fixed) {
    return line[
      ACCOUNT_FIELD[fixed.role === 'cash' ? freeSides(type)[0] : fixed.side]
    ];
  }
  const credit = findAccount(chart, line.creditAccountId);
  return credit?.category === 'revenue' ? credit.id : line.debitAccountId;
}

export const accountIdOf = (chart: Chart, wording: Wording): string | null =>
  wording.line
    ? mainAccountId(chart, wording.type, wording.line)
    : wording.phrase.accountId;

/** Lists in the order in which they are offered. */
export interface Wordings {
  firmPhrases: Wording[];
  accountPhrases: Wording[];
  generalPhrases: Wording[];
  /** Earlier lines that agree with the accounts chosen so far. */
  past: Wording[];
  /** Worth showing only to someone who searches for it. */
  rest: Wording[];
  firmRest: Wording[];
}

function isUsable(chart: Chart, type: SlipType, line: SlipLine): boolean {
  return freeSides(type).every(
    side =>
      !findAccount(chart, line[ACCOUNT_FIELD[side]])?.hidden &&
      !findSubAccount(chart, line[SUB_FIELD[side]])?.hidden,
  );
}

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

/** Earlier lines by how well they suit this one. Decided for each route, of which there are far fewer than habits. */
function pastWordings(
  situation: Situation,
  main: string | null,
  natural: ReadonlySet<string>,
): Pick<Wordings, 'past' | 'rest'> {
  const {books, history, type, line, bankId} = situation;
  const [past, shared, rest]: Wording[][] = [[], [], []];
  const lists = history.routes.map(route => {
    const {debitAccountId: debit, creditAccountId: credit} = route;
    const own = bankId
      ? debit === bankId || credit === bankId
      : route.type === type;
    const paidAlike =
      !!bankId ||
      type !== 'transfer' ||
      !line.creditAccountId ||
      credit === line.creditAccountId;
    if (main ? debit === main || credit === main : own && paidAlike) {
      return own ? past : shared;
    }
    if (
      !main &&
      natural.has(debit) &&
      isSharedExpense(books, type, route.type, debit)
    ) {
      return shared;
    }
    return own || (bankId && route.type === type) ? rest : undefined;
  });
  const habits = history.likeliest();
  for (let at = 0, count = habits.length; at < count; at++) {
    const list = lists[habits[at].route.index];
    if (list && list.length < MOST_PAST) {
      list[list.length] = habits[at];
    }
  }
  return {past: shared.length ? past.concat(shared) : past, rest};
}

export function wordingsFor(situation: Situation): Wordings {
  const {books, type, firmPhrases = []} = situation;
  const main = settledAccountId(situation);
  const spending = type !== 'receipt';
  const natural = new Set(
    books.accounts
      .filter(
        each => !each.hidden && (each.category === 'expense') === spending,
      )
      .map(each => each.id),
  );
  const suited = main ? new Set([main]) : natural;
  const found: Wordings = {
    firmPhrases: [],
    firmRest: [],
    accountPhrases: [],
    generalPhrases: [],
    ...pastWordings(situation, main, natural),
  };
  for (const wording of phraseWordings(books.phrases)) {
    const {accountId} = wording.phrase;
    if (!accountId) {
      found.generalPhrases.push(wording);
    } else {
      (suited.has(accountId) ? found.accountPhrases : found.rest).push(wording);
    }
  }
  for (const wording of phraseWordings(firmPhrases)) {
    const {accountId} = wording.phrase;
    if (!accountId || suited.has(accountId)) {
      found.firmPhrases.push(wording);
    } else if (findAccount(books, accountId)?.hidden === false) {
      found.firmRest.push(wording);
    }
  }
  return found;
}

/** Whether it still brings accounts that can be used. */
export const isCurrent = (chart: Chart, wording: Wording): boolean =>
  !wording.line || isUsable(chart, wording.type, wording.line);

/** The accounts that a wording would give to a line of this type. */
export function broughtBy(
  chart: Chart,
  type: SlipType,
  wording: Wording,
): Partial<Sides> {
  if (wording.line) {
    const past = wording.line;
    const shared = isSharedExpense(
      chart,
      type,
      wording.type,
      past.debitAccountId,
    );
    const sides =
      wording.type === type
        ? freeSides(type)
        : shared
          ? (['debit'] as const)
          : [];
    return Object.fromEntries(
      sides.flatMap(side =>
        [ACCOUNT_FIELD[side], SUB_FIELD[side]].map(field => [
          field,
          past[field],
        ]),
      ),
    );
  }
  const account = findAccount(chart, wording.phrase.accountId);
  const fixed = FIXED_SIDE[type];
  if (
    !account ||
    account.hidden ||
    (fixed && (fixed.role !== 'cash' || account.role === 'cash'))
  ) {
    return {};
  }
  const side = fixed
    ? freeSides(type)[0]
    : account.category === 'revenue'
      ? 'credit'
      : 'debit';
  return {[ACCOUNT_FIELD[side]]: account.id};
}

/** What this description cost the last time. */
export function lastAmount({history, line}: Situation): number | undefined {
  const habits = history.withDescription(line.description.trim());
  const same = habits.filter(
    habit => habit.line.debitAccountId === line.debitAccountId,
  );
  return habits.length
    ? latestOf(same.length ? same : habits).line.amount
    : undefined;
}
