import {accountsWithRole, findAccount, type Chart} from '../chart/account';
import {defaultAccountId} from '../chart/defaultChart';
import {
  filledLines,
  presetFor,
  type Draft,
  type DraftLine,
} from '../slips/draft';
import {holdsMoney} from '../slips/lineTax';
import {withCells} from '../slips/origins';
import {waysToPay} from '../slips/paidFrom';
import {fitsSide, type Sides} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  SIDES,
  SUB_FIELD,
  type Side,
  type SlipType,
} from '../slips/slip';
import {
  cellsOfSide,
  choose,
  guess,
  sideCells,
  withSidesSwapped,
} from './filling';

const PAID_SIDE: Record<SlipType, Side | undefined> = {
  receipt: 'debit',
  sales: 'debit',
  payment: 'credit',
  purchase: 'credit',
  transfer: undefined,
};

/** The first line on which money moves, or else the first. */
function payingSides(chart: Chart, draft: Draft): Sides {
  const lines = filledLines(draft);
  const paying = lines.find(line =>
    SIDES.some(side =>
      holdsMoney(findAccount(chart, line[ACCOUNT_FIELD[side]])),
    ),
  );
  return paying ?? lines[0] ?? draft.preset;
}

/** The side that says how the slip was paid, as against what it was for. */
export function paidSideOf(chart: Chart, draft: Draft): Side {
  const first = payingSides(chart, draft);
  const debit = findAccount(chart, first.debitAccountId);
  const credit = findAccount(chart, first.creditAccountId);
  const cameIn =
    credit?.category === 'revenue' ||
    (holdsMoney(debit) && !holdsMoney(credit));
  return (
    PAID_SIDE[draft.type] ??
    draft.passbook?.bankSide ??
    (cameIn ? 'debit' : 'credit')
  );
}

export interface Payment {
  accountId: string;
  subId: string | null;
  /** For those whose account's name would not tell the user what they are. */
  way?: 'card' | 'owner' | 'onAccount';
}

/** How the slip is paid now. */
export function paymentOf(chart: Chart, draft: Draft) {
  const first = payingSides(chart, draft);
  const side = paidSideOf(chart, draft);
  return {accountId: first[ACCOUNT_FIELD[side]], subId: first[SUB_FIELD[side]]};
}

/** Accounts receivable and payable. */
const ON_ACCOUNT: Partial<Record<SlipType, string>> = {
  sales: '151',
  purchase: '311',
};

/** The ways in which this slip might have been paid. */
export function paymentsFor(chart: Chart, draft: Draft): Payment[] {
  const payments: Payment[] = accountsWithRole(chart, 'cash').map(({id}) => ({
    accountId: id,
    subId: null,
  }));
  const paidOut = paidSideOf(chart, draft) === 'credit';
  for (const {way, account, sub} of waysToPay(chart)) {
    if (way !== 'card' && way !== 'owner') {
      payments.push({accountId: account.id, subId: null});
    } else if (paidOut) {
      payments.push({accountId: account.id, subId: sub?.id ?? null, way});
    }
  }
  const code = ON_ACCOUNT[draft.type];
  const owed = code && findAccount(chart, defaultAccountId(code));
  if (owed && !owed.hidden) {
    payments.push({accountId: owed.id, subId: null, way: 'onAccount'});
  }
  return payments;
}

const fitsType = (chart: Chart, type: SlipType, line: Sides): boolean =>
  SIDES.every(side => fitsSide(chart, type, side, line[ACCOUNT_FIELD[side]]));

/** Opens a side to the app again, whoever filled it. */
const withSideOpened = (line: DraftLine, side: Side): DraftLine =>
  withCells(line, cellsOfSide(line, side), 'app');

/** What the line was for stays, on the side where the new type has it, unless that type fixes it. */
function lineAs(
  chart: Chart,
  type: SlipType,
  paidSide: Side,
  before: DraftLine,
): DraftLine {
  const fixed = FIXED_SIDE[type];
  const newPaidSide = PAID_SIDE[type];
  if (!fixed || !newPaidSide || fitsType(chart, type, before)) {
    return before;
  }
  let line = before;
  if (newPaidSide !== paidSide) {
    line = withSidesSwapped(line);
    // What a customer owes is no way to pay a supplier, so the user is asked again.
    if (!holdsMoney(findAccount(chart, line[ACCOUNT_FIELD[newPaidSide]]))) {
      line = withCells(line, sideCells(newPaidSide, null, null), 'app');
    }
  }
  if (fitsType(chart, type, line)) {
    return line;
  }
  const usual = cellsOfSide(presetFor(chart, type), fixed.side);
  const opened = withSideOpened({...line, typed: undefined}, fixed.side);
  return guess(chart, opened, usual);
}

/** Tax withheld or a fee taken off, beside the line that was paid. No money moves on it. */
function isUnpaid(chart: Chart, draft: Draft, line: Sides): boolean {
  const accountId = line[ACCOUNT_FIELD[paidSideOf(chart, draft)]];
  return (
    !!accountId &&
    ![paymentOf(chart, draft), ...paymentsFor(chart, draft)].some(
      payment => payment.accountId === accountId,
    )
  );
}

/** The same lines and receipts on a slip of another type. A line that cash cannot stand for stays as it is, and blocks Save. */
export function withType(chart: Chart, draft: Draft, type: SlipType): Draft {
  if (type === draft.type) {
    return draft;
  }
  const paidSide = paidSideOf(chart, draft);
  const inCash = FIXED_SIDE[type]?.role === 'cash';
  const lines = filledLines(draft).map(line =>
    inCash && isUnpaid(chart, draft, line)
      ? line
      : lineAs(chart, type, paidSide, line),
  );
  const fitting = lines.find(line => fitsType(chart, type, line));
  const preset = presetFor(chart, type, fitting);
  return {...draft, type, preset, lines, passbook: undefined};
}

const accountIdsOn = (draft: Draft): string[] =>
  filledLines(draft).flatMap(line =>
    SIDES.flatMap(side => line[ACCOUNT_FIELD[side]] ?? []),
  );

/** The accounts that a change of type has taken off the slip. */
export function accountsReplaced(before: Draft, after: Draft): string[] {
  const kept = accountIdsOn(after);
  return [...new Set(accountIdsOn(before))].filter(id => !kept.includes(id));
}

/**
 * The slip paid in another way. Cash makes it a payment or a receipt and
 * anything else a transfer; a sale or a purchase keeps its type.
 */
export function withPayment(
  chart: Chart,
  draft: Draft,
  accountId: string,
  subId: string | null,
): Draft {
  const side = paidSideOf(chart, draft);
  // With no sub-account given, one that is there stays with its account, and a past entry may bring one.
  const cells = subId
    ? sideCells(side, accountId, subId)
    : {[ACCOUNT_FIELD[side]]: accountId};
  const before = payingSides(chart, draft)[ACCOUNT_FIELD[side]];
  // Other lines of a transfer, such as tax withheld, were not paid that way.
  const isPaid = (line: DraftLine) =>
    draft.type !== 'transfer' ||
    [before, null].includes(line[ACCOUNT_FIELD[side]]);
  const lines = filledLines(draft).map(line =>
    isPaid(line) ? choose(chart, line, cells) : line,
  );
  const role = findAccount(chart, accountId)?.role;
  const cashType = side === 'debit' ? 'receipt' : 'payment';
  const allCash =
    role === 'cash' && lines.every(line => fitsType(chart, cashType, line));
  let {type} = draft;
  if (type !== 'sales' && type !== 'purchase') {
    type = allCash ? cashType : 'transfer';
  }
  return {
    ...draft,
    type,
    lines,
    preset: choose(chart, presetFor(chart, type, lines[0]), cells),
    passbook: role === 'bank' ? draft.passbook : undefined,
  };
}
