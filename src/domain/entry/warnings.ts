import {balanceAfter, isCashRole, movementOf} from '../balances';
import {slipsOf, unloaded, type Books} from '../books';
import {monthOf} from '../calendar';
import {findAccount, type Account} from '../chart/account';
import {fiscalYearOf} from '../fiscalYear';
import {sum} from '../money';
import {draftTotal, filledLines, type Draft} from '../slips/draft';
import {numberFor} from '../slips/numbering';
import {totalOf, type Slip} from '../slips/slip';
import {parseAmount} from '../typing/amount';
import {bankIdOf} from './passbook';

const isInMemory = (books: Books, draft: Draft): boolean =>
  unloaded(books, [monthOf(draft.date)]).length === 0;

export interface BalanceAfterSlip {
  account: Account;
  balance: number;
  /** This slip takes money out and leaves less than none. */
  overdrawn: boolean;
}

/** A passbook's bank, or the cash or petty cash that the slip draws on or adds to, at the close of its day. */
export function balanceAfterSlip(
  books: Books,
  draft: Draft,
  saved: Slip | undefined,
): BalanceAfterSlip | undefined {
  const lines = filledLines(draft);
  const sides = lines.length ? lines : [draft.preset];
  const account =
    findAccount(books, bankIdOf(draft) ?? null) ??
    [
      ...sides.map(each => each.creditAccountId),
      ...sides.map(each => each.debitAccountId),
    ]
      .map(id => findAccount(books, id))
      .find(each => isCashRole(each?.role));
  if (!account || !isInMemory(books, draft)) {
    return undefined;
  }
  const counted = saved && saved.date <= draft.date ? saved.lines : [];
  const moved = sum(
    lines.map(line =>
      movementOf(
        {...line, amount: parseAmount(line.amount).value ?? 0},
        account.id,
      ),
    ),
  );
  const balance =
    balanceAfter(books, account.id, draft.date) -
    sum(counted.map(line => movementOf(line, account.id))) +
    moved;
  return {account, balance, overdrawn: balance < 0 && moved < 0};
}

/** Another slip with the same date, amount and accounts. It may well be a second fare. */
export function lookAlike(books: Books, draft: Draft): Slip | undefined {
  const total = draftTotal(draft);
  const lines = filledLines(draft);
  if (!total || !isInMemory(books, draft)) {
    return undefined;
  }
  return slipsOf(books, monthOf(draft.date)).find(
    slip =>
      slip.date === draft.date &&
      slip.id !== draft.id &&
      totalOf(slip) === total &&
      slip.lines.some(theirs =>
        lines.some(
          ours =>
            ours.debitAccountId === theirs.debitAccountId &&
            ours.creditAccountId === theirs.creditAccountId,
        ),
      ),
  );
}

/** The number that Save gives a saved slip in place of its own, in another type or fiscal year. */
export function newNumberOf(
  books: Books,
  draft: Draft,
  saved: Slip,
): number | undefined {
  const start = books.business.fiscalStartMonth;
  const stays =
    draft.type === saved.type &&
    fiscalYearOf(draft.date, start) === fiscalYearOf(saved.date, start);
  return stays ? undefined : numberFor(books, draft.type, draft.date, saved);
}
