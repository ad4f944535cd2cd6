import type {Day} from '../calendar';
import {findAccount, type Account, type Chart} from '../chart/account';
import {defaultAccountId} from '../chart/defaultChart';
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

export function withBankOn(
  draft: Draft,
  bankSide: Side,
  sideChosen: boolean,
): Draft {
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

const idsOf = (codes: string) =>
  new Set(codes.split(' ').map(defaultAccountId));
/** What customers owe or pay ahead, and the owners' money. */
const COMES_IN = idsOf('151 152 314 316 391 411');
/** Bills and taxes owed, what is paid ahead, equipment, drawings and refunds. A loan may go either way. */
const GOES_OUT = idsOf('171 173 211 212 213 291 311 312 313 315 331 332 512');

function bankSideFacing(account: Account | undefined): Side | undefined {
  if (!account) {
    return undefined;
  }
  if (account.category === 'expense' || GOES_OUT.has(account.id)) {
    return 'credit';
  }
  return account.category === 'revenue' || COMES_IN.has(account.id)
    ? 'debit'
    : undefined;
}

/** The way that money usually moves for this account, unless the user has said otherwise. */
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
  const debit = findAccount(chart, past.debitAccountId);
  const credit = findAccount(chart, past.creditAccountId);
  const earned = credit?.category === 'revenue';
  const cameIn = earned || (holdsMoney(debit) && !holdsMoney(credit));
  const bankSide = sideWith(past, bankId) ?? (cameIn ? 'debit' : 'credit');
  // A sale or a purchase on account is in the books already, so the bank settles what was owed.
  const onAccount =
    (earned || debit?.role === 'purchase') && ![debit, credit].some(holdsMoney);
  const side = onAccount ? bankSide : opposite(bankSide);
  return {
    accountId: past[ACCOUNT_FIELD[side]],
    subId: past[SUB_FIELD[side]],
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
