import type {Books, Change} from '../books';
import type {Day, Period} from '../calendar';
import {findAccount, type Chart, type SubAccount} from '../chart/account';
import {everyDefaultAccount, defaultChart} from '../chart/defaultChart';
import {nameKey, newSubAccount, putSubAccount} from '../chart/editing';
import {grouped} from '../money';
import {Refusal, refuse} from '../problem';
import {
  emptyLine,
  newDraft,
  NO_SIDES,
  type Draft,
  type DraftLine,
} from '../slips/draft';
import type {SlipType} from '../slips/slip';
import {DESCRIPTION_LIMIT, compareText, cut, type Language} from '../text';
import type {LineName, Plan, PlannedLine, PlannedSide} from './kind';
import type {Given} from './memory';
import {firstProblem, readGiven} from './reading';
import {isSameSubject, remember, subjectOf} from './remembering';

export interface LineWords {
  language: Language;
  describe(
    line: LineName,
    about: {day: Day; period: Period; given: Given},
  ): string;
}

/** The lines that a plan puts on its slip, each with an amount above zero. */
export const linesOf = (plan: Plan): PlannedLine[] =>
  plan.lines
    .filter(line => line.amount !== 0)
    .map(line =>
      line.amount > 0
        ? line
        : {
            ...line,
            debit: line.credit,
            credit: line.debit,
            amount: -line.amount,
          },
    );

/** The sub-account that a side names, if the chart has it. */
export function existingSub(
  chart: Chart,
  {accountId, sub}: PlannedSide,
): SubAccount | undefined {
  if (!sub) {
    return undefined;
  }
  const isName = typeof sub === 'string';
  const keys = (
    isName ? [sub] : [...Object.values(sub.name), ...sub.alsoCalled]
  ).map(nameKey);
  const subs = chart.subAccounts.filter(each => each.accountId === accountId);
  return (
    subs.find(each => !isName && each.id === sub.id) ??
    subs.find(each => keys.includes(nameKey(each.name)))
  );
}

/** The books with the account and sub-account of a side. A default account that was deleted comes back. */
function withSide(books: Books, side: PlannedSide, language: Language): Books {
  let {accounts, subAccounts} = books;
  const {accountId, sub} = side;
  if (!findAccount(books, accountId)) {
    const defaults = [
      ...defaultChart(books.business.entityType),
      ...everyDefaultAccount(),
    ];
    const missing = defaults.filter(each => each.id === accountId).slice(0, 1);
    accounts = [...accounts, ...missing].sort((a, b) =>
      compareText(a.code, b.code),
    );
  }
  if (sub && !existingSub(books, side)) {
    subAccounts = putSubAccount(
      {accounts, subAccounts},
      typeof sub === 'string'
        ? newSubAccount(accountId, sub)
        : {
            ...newSubAccount(accountId, sub.name[language]),
            id: sub.id,
            reading: sub.reading,
          },
    );
  }
  return {...books, accounts, subAccounts};
}

/** Cash on one side of every line makes a payment or a receipt slip. */
function draftFor(chart: Chart, lines: DraftLine[], date: Day): Draft {
  const cashOn = (field: 'debitAccountId' | 'creditAccountId') =>
    lines.every(line => findAccount(chart, line[field])?.role === 'cash') && {
      [field]: lines[0][field],
    };
  const [paid, received] = [
    cashOn('creditAccountId'),
    cashOn('debitAccountId'),
  ];
  const type: SlipType = paid ? 'payment' : received ? 'receipt' : 'transfer';
  return {...newDraft(chart, type, date, paid || received || {}), lines};
}

/**
 * An ordinary draft for each set of figures, with the sub-accounts that they
 * name added to the chart, and the figures remembered for next time.
 */
export function draftReadyMade(
  before: Books,
  sets: readonly Given[],
  period: Period,
  words: LineWords,
): {change: Change; drafts: Draft[]} {
  let books = before;
  const drafts = sets.map((given, at) => {
    if (sets.slice(0, at).some(other => isSameSubject(books, other, given))) {
      throw new Refusal('readyMade.sameName', {name: subjectOf(books, given)});
    }
    const reading = readGiven(given, {books, period});
    refuse(firstProblem(reading));
    const plan = reading.plan as Plan;
    const planned = linesOf(plan);
    if (!planned.length) {
      throw new Refusal('readyMade.nothingToMove');
    }
    for (const side of planned.flatMap(line => [line.debit, line.credit])) {
      books = withSide(books, side, words.language);
    }
    const about = {day: plan.about ?? period.to, period, given};
    const lines = planned.map(
      ({name, debit, credit, amount, taxCategory, noInvoice}): DraftLine => ({
        ...emptyLine(NO_SIDES),
        debitAccountId: debit.accountId,
        debitSubId: existingSub(books, debit)?.id ?? null,
        creditAccountId: credit.accountId,
        creditSubId: existingSub(books, credit)?.id ?? null,
        amount: grouped(amount),
        taxCategory,
        noInvoice,
        description: cut(words.describe(name, about), DESCRIPTION_LIMIT).kept,
      }),
    );
    const draft = draftFor(books, lines, period.to);
    const last = {id: draft.id, date: draft.date};
    books = {...books, readyMade: remember(books, {...given, last})};
    return draft;
  });
  const {accounts, subAccounts, readyMade} = books;
  return {
    change: {
      accounts,
      subAccounts,
      readyMade,
      drafts: [...books.drafts, ...drafts],
    },
    drafts,
  };
}
