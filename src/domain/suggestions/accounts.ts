import type {Books} from '../books';
import type {Day} from '../calendar';
import {
  findAccount,
  findSubAccount,
  isProfitAndLoss,
  type Account,
  type Chart,
  type SubAccount,
} from '../chart/account';
import {defaultAccountId} from '../chart/defaultChart';
import {accountsInText} from '../everydayWords/wordAccounts';
import type {Phrase} from '../phrases';
import type {DraftLine} from '../slips/draft';
import {fitsSide} from '../slips/rules';
import {
  ACCOUNT_FIELD,
  FIXED_SIDE,
  opposite,
  type Side,
  type SlipType,
} from '../slips/slip';
import type {HabitIndex} from './habitIndex';
import {phrasesInText} from './phraseIndex';

/** What suggestions for one line are made from. */
export interface Situation {
  books: Chart & Pick<Books, 'phrases'>;
  habitIndex: HabitIndex;
  type: SlipType;
  line: DraftLine;
  /** The slip's, which decides the tax categories on offer. */
  date?: Day;
  firmPhrases?: readonly Phrase[];
  /** On a passbook slip: its bank, which may stand on either side. */
  bankId?: string;
}

/** The usual accounts, by code, until the business has habits of its own. */
const STARTERS: Record<`${SlipType} ${Side}`, string> = {
  'payment debit': '728 726 725 727 724 736 732 749',
  'payment credit': '',
  'receipt debit': '',
  'receipt credit': '151 511 121 812 314 391 323',
  'sales debit': '111 151 121',
  'sales credit': '',
  'purchase debit': '',
  'purchase credit': '111 311 121',
  'transfer debit': '728 732 737 727 735 121 311 712',
  'transfer credit': '121 111 312 151 112 315',
};

const SALES_RETURNS = defaultAccountId('512');

/** An expense is the same expense whether it was paid in cash or from a bank. */
export const isSharedExpense = (
  chart: Chart,
  type: SlipType,
  other: SlipType,
  debitAccountId: string,
): boolean =>
  (type === 'payment' || type === 'transfer') &&
  (other === 'payment' || other === 'transfer') &&
  findAccount(chart, debitAccountId)?.category === 'expense';

export const offeredOn = (
  {books, type}: Situation,
  side: Side,
  account: Account | undefined,
): account is Account =>
  !!account && !account.hidden && fitsSide(books, type, side, account.id);

const accountsOf = (
  situation: Situation,
  side: Side,
  ids: readonly (string | null)[],
): Account[] =>
  [...new Set(ids)]
    .map(id => findAccount(situation.books, id))
    .filter(account => offeredOn(situation, side, account));

export interface Guess {
  account: Account;
  /** The everyday word in the description that points to it, if one does. */
  word?: string;
}

/** Of a description's character pairs, the share that makes it like earlier ones. */
const SIMILAR = 0.35;
const MOST_GUESSES = 8;

/** What a word may suggest here: no income on the debit side, and on a sale or a purchase only how it was paid. */
function suitsWord(
  situation: Situation,
  side: Side,
  account: Account,
): boolean {
  const {type, line} = situation;
  const {id, category} = account;
  if (
    !offeredOn(situation, side, account) ||
    id === line[ACCOUNT_FIELD[opposite(side)]]
  ) {
    return false;
  }
  if (FIXED_SIDE[type] && FIXED_SIDE[type].role !== 'cash') {
    return type === 'sales' ? category === 'asset' : !isProfitAndLoss(category);
  }
  // A passbook slip turns In or Out to suit its account.
  if (situation.bankId) {
    return true;
  }
  return side === 'debit'
    ? category !== 'revenue' || id === SALES_RETURNS
    : category !== 'expense';
}

/**
 * The accounts that the line's description points to, best first. The
 * business's own habits come before the everyday words, wherever it has any.
 */
export function guessAccounts(situation: Situation, side: Side): Guess[] {
  const {books, habitIndex, type, line, firmPhrases} = situation;
  const text = line.description;
  if (!text.trim()) {
    return [];
  }
  const own = habitIndex.guess(text, side, other => other === type);
  const shared =
    own.share < SIMILAR && side === 'debit'
      ? habitIndex.guess(text, side, (other, id) =>
          isSharedExpense(books, type, other, id),
        )
      : own;
  const past = shared.share > own.share ? shared : own;
  const suits = (account: Account) => suitsWord(situation, side, account);
  const byWord = accountsInText(books.accounts, text, suits);
  const [best] = byWord;
  const sure =
    past.share === 1 || (past.share >= SIMILAR && (!best || best.weak));
  const habitual = sure
    ? past.accountIds
    : [...past.accountIds, ...shared.accountIds]
        .slice(0, MOST_GUESSES)
        .filter(id => best && habitIndex.hasSeen(best.word, id));
  const byPhrase = [books.phrases, firmPhrases ?? []]
    .flatMap(phrases => (phrases.length ? phrasesInText(phrases, text) : []))
    // 振込手数料 家賃 is a fee, though 家賃 is a phrase.
    .filter(phrase => !best?.strong || phrase.text.includes(best.word))
    .flatMap(phrase => findAccount(books, phrase.accountId) ?? [])
    .filter(suits);
  const wordIds = byWord.map(({account}) => account.id);
  const facing = line[ACCOUNT_FIELD[opposite(side)]];
  // Only between its sub-accounts can one account stand on both sides.
  const clashes = ({id}: Account) =>
    id === facing && !books.subAccounts.some(sub => sub.accountId === id);
  return accountsOf(situation, side, [
    ...habitual,
    ...byPhrase.reverse().map(({id}) => id),
    ...wordIds,
    ...own.accountIds.slice(0, MOST_GUESSES),
    ...shared.accountIds.slice(0, MOST_GUESSES),
  ])
    .sort((a, b) => Number(clashes(a)) - Number(clashes(b)))
    .map(account => ({
      account,
      word: byWord.find(match => match.account === account)?.word,
    }));
}

/** By the description, then by use and recency on this side of this type of slip. */
export function likelyAccounts(
  situation: Situation,
  side: Side,
  guesses = guessAccounts(situation, side),
): Account[] {
  const {habitIndex, type, line} = situation;
  const facingId = line[ACCOUNT_FIELD[opposite(side)]];
  const paired =
    type === 'transfer' && facingId
      ? habitIndex.likelyAccountIds(side, facingId)
      : [];
  return accountsOf(situation, side, [
    ...guesses.slice(0, 3).map(({account}) => account.id),
    ...[
      ...paired,
      ...habitIndex.likelyAccountIds(side, type),
      ...STARTERS[`${type} ${side}`].split(' ').map(defaultAccountId),
    ].filter(id => id !== facingId),
  ]);
}

/** The most used of the visible sub-accounts of the account on this side. */
export const likelySubAccounts = (
  {books, habitIndex, line}: Situation,
  side: Side,
): SubAccount[] =>
  habitIndex
    .likelySubAccountIds(side, line[ACCOUNT_FIELD[side]] ?? '')
    .flatMap(id => findSubAccount(books, id) ?? [])
    .filter(sub => !sub.hidden);
