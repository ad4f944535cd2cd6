import {balanceAfter, isCashRole, movementOf} from '../balances';
import {slipsOf, unloaded, type Books} from '../books';
import {monthOf} from '../calendar';
import {findAccount, type Account} from '../chart/account';
import {sum} from '../money';
import {draftTotal, filledLines, type Draft} from '../slips/draft';
import {totalOf, type Slip} from '../slips/slip';
import {parseAmount} from '../typing/amount';

const isInMemory = (books: Books, draft: Draft): boolean =>
  unloaded(books, [monthOf(draft.date)]).length === 0;

export interface CashAfter {
  account: Account;
  balance: number;
  /** This slip takes cash out and leaves less than none. */
  overdrawn: boolean;
}

/** The cash or petty cash that the slip draws on or adds to, at the close of its day. */
export function cashAfter(
  books: Books,
  draft: Draft,
  saved: Slip | undefined,
): CashAfter | undefined {
  const lines = filledLines(draft);
  const sides = lines.length ? lines : [draft.preset];
  const account = [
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
