import type {Day} from '../calendar';
import {findAccount, type Account, type Chart} from '../chart/account';
import {filledLines, newDraft, type Draft} from '../slips/draft';
import {holdsMoney} from '../slips/lineTax';
import {isChosen} from '../slips/origins';
import type {Sides} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  SIDES,
  SUB_FIELD,
  opposite,
  type Side,
} from '../slips/slip';
import type {Suggestion} from '../suggestions/descriptions';
import {changeLine, changeSides} from './edits';
import {guess, sideCells, withSidesSwapped} from './filling';

/** A transfer for one line of a passbook. It starts as Out, which most lines are. */
export const passbookDraft = (
  chart: Chart,
  date: Day,
  bankAccountId: string,
): Draft => ({
  ...newDraft(chart, 'transfer', date, {creditAccountId: bankAccountId}),
  passbook: {bankSide: 'credit'},
});

export const bankIdOf = ({passbook, preset}: Draft): string | undefined =>
  (passbook && preset[ACCOUNT_FIELD[passbook.bankSide]]) ?? undefined;

const sideWith = (line: Sides, accountId: string | undefined) =>
  SIDES.find(side => line[ACCOUNT_FIELD[side]] === accountId);

function withBankOn(draft: Draft, bankSide: Side, sideChosen: boolean): Draft {
  const bankId = bankIdOf(draft);
  const turned = <Line extends Draft['preset']>(line: Line): Line =>
    sideWith(line, bankId) === opposite(bankSide)
      ? withSidesSwapped(line)
      : line;
  return {
    ...draft,
    passbook: {bankSide, sideChosen},
    preset: turned(draft.preset),
    lines: draft.lines.map(turned),
  };
}

/** The user's In (the bank on the debit side) or Out. */
export const withChosenDirection = (draft: Draft, bankSide: Side): Draft =>
  withBankOn(draft, bankSide, true);

/** A guess at the direction: for the whole slip, unless other lines are written already. */
function turnedTo(draft: Draft, at: number, bankSide: Side | undefined): Draft {
  const line = draft.lines[at];
  if (
    !bankSide ||
    !draft.passbook ||
    draft.passbook.sideChosen ||
    sideWith(line, bankIdOf(draft)) !== opposite(bankSide)
  ) {
    return draft;
  }
  return filledLines(draft).length > 1
    ? changeLine(draft, at, withSidesSwapped(line))
    : withBankOn(draft, bankSide, false);
}

function bankSideFacing(account: Account | undefined): Side | undefined {
  if (account?.category === 'revenue') {
    return 'debit';
  }
  return account?.category === 'expense' ? 'credit' : undefined;
}

/** Revenue comes in and an expense goes out, unless the user has said otherwise. */
export const turnedForAccount = (
  draft: Draft,
  at: number,
  account: Account,
): Draft => turnedTo(draft, at, bankSideFacing(account));

/** The account that faces the bank, and the side that the bank then takes. */
function readSuggestion(chart: Chart, bankId: string, suggestion: Suggestion) {
  const past = suggestion.line;
  if (!past) {
    const account = findAccount(chart, suggestion.phrase.accountId);
    return account && !account.hidden
      ? {accountId: account.id, bankSide: bankSideFacing(account)}
      : undefined;
  }
  const cameIn =
    holdsMoney(findAccount(chart, past.debitAccountId)) &&
    !holdsMoney(findAccount(chart, past.creditAccountId));
  const bankSide = sideWith(past, bankId) ?? (cameIn ? 'debit' : 'credit');
  return {
    accountId: past[ACCOUNT_FIELD[opposite(bankSide)]],
    subId: past[SUB_FIELD[opposite(bankSide)]],
    bankSide,
  };
}

/** A known description brings its account and its direction. The bank stays. */
export function withPassbookSuggestion(
  chart: Chart,
  before: Draft,
  at: number,
  suggestion: Suggestion,
): Draft {
  const bankId = bankIdOf(before);
  const known = bankId && readSuggestion(chart, bankId, suggestion);
  const bankSide = sideWith(before.lines[at], bankId);
  if (!known || !bankSide || known.accountId === bankId) {
    return before;
  }
  const side = opposite(bankSide);
  const field = ACCOUNT_FIELD[side];
  const line = before.lines[at];
  if (isChosen(line, field) && line[field] !== known.accountId) {
    return before;
  }
  const cells =
    known.subId === undefined
      ? {[field]: known.accountId}
      : sideCells(side, known.accountId, known.subId);
  const draft = changeSides(before, at, each => guess(chart, each, cells));
  return turnedTo(draft, at, known.bankSide);
}
