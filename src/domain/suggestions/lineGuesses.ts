import {findAccount} from '../chart/account';
import {defaultAccountId} from '../chart/defaultChart';
import {taxInText} from '../everydayWords/wordAccounts';
import type {Sides} from '../slips/rules';
import {TAX_RATES, type TaxCategory} from '../tax';
import type {Situation} from './accounts';
import {mainAccountId} from './descriptions';
import {latestOf, type Habit} from './habits';

const ACCOUNTS_PAYABLE = defaultAccountId('311');

/** As this description was last entered on this account, or else as a word in it settles. */
export function guessTax({
  books,
  habitIndex,
  type,
  line,
}: Situation): TaxCategory | undefined {
  const accountId = mainAccountId(books, type, line);
  if (!accountId) {
    return undefined;
  }
  const earlier = habitIndex
    .withAlikeDescription(line.description)
    .filter(
      habit => mainAccountId(books, habit.type, habit.line) === accountId,
    );
  // Digits may be all that tells 食品 8% from 食品 10%.
  const same = earlier.filter(
    habit => habit.line.description === line.description.trim(),
  );
  return earlier.length
    ? latestOf(same.length ? same : earlier).line.taxCategory
    : taxInText(books.accounts, line.description, accountId);
}

/** Whether a sub-account says that both lines were bought from the same seller. */
function isSameSeller({books, line}: Situation, past: Sides): boolean {
  if (line.debitSubId && line.debitSubId === past.debitSubId) {
    return true;
  }
  // Under 未払金 a sub-account may be a card, which pays many sellers.
  return (
    !!line.creditSubId &&
    line.creditSubId === past.creditSubId &&
    (line.creditAccountId === ACCOUNTS_PAYABLE ||
      (line.debitAccountId === past.debitAccountId &&
        findAccount(books, line.creditAccountId)?.category === 'liability'))
  );
}

/** Only a taxed line could have had the mark. */
const isTaxed = ({line}: Habit): boolean => TAX_RATES[line.taxCategory] > 0;

/** Whether the last purchase with this sub-account or description had no qualified invoice. */
export function guessNoInvoice(situation: Situation): boolean {
  const {habitIndex, line} = situation;
  const alike = habitIndex
    .withAlikeDescription(line.description)
    .filter(
      habit =>
        isTaxed(habit) &&
        habit.line.debitAccountId ===
          (line.debitAccountId ?? habit.line.debitAccountId),
    );
  const sellers = [line.debitSubId, line.creditSubId]
    .flatMap(id => habitIndex.withSubAccount(id))
    .filter(habit => isTaxed(habit) && isSameSeller(situation, habit.line));
  const sellerId = (sides: Sides) =>
    sides.debitSubId ??
    (sides.creditAccountId === ACCOUNTS_PAYABLE ? sides.creditSubId : null);
  const evidence = [
    alike.filter(habit => isSameSeller(situation, habit.line)),
    sellers,
    alike.filter(habit => !sellerId(line) || !sellerId(habit.line)),
  ].find(habits => habits.length);
  return !!evidence && !!latestOf(evidence).line.noInvoice;
}
