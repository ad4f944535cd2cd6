import type {Books, Change} from '../books';
import {
  accountsWithRole,
  findAccount,
  type Account,
  type Chart,
  type SubAccount,
} from '../chart/account';
import {defaultAccountId} from '../chart/defaultChart';
import {nameKey, newSubAccount, putSubAccount} from '../chart/editing';
import {side} from '../readyMade/accounts';
import {existingSub} from '../readyMade/drafting';
import {blankGiven, remember} from '../readyMade/remembering';

export interface PaidFrom {
  way: 'pettyCash' | 'bank' | 'card' | 'owner';
  /** The credit side of the transfer slip. */
  account: Account;
  sub?: SubAccount;
}

/** A card is owed to its issuer (未払金). */
const CARD_ACCOUNT = side('cardPayable').accountId;
/** The owner's money is owed to the owner (役員借入金, 事業主借). */
const OWNER_CODES = ['323', '391'];

type CardSources = Chart & Partial<Pick<Books, 'readyMade'>>;

const CARD_WORDS = /カード|card|visa|jcb|amex|master|diners|アメックス/i;

/** That account holds unpaid bills too. A card is one that was added or settled as a card, or is named like one. */
function cardsOf(books: CardSources): SubAccount[] {
  const known = new Set(
    books.readyMade
      ?.filter(given => given.kind === 'card')
      .map(given => nameKey(given.values.card)),
  );
  return books.subAccounts.filter(
    ({accountId, name, hidden}) =>
      accountId === CARD_ACCOUNT &&
      !hidden &&
      (CARD_WORDS.test(name.normalize('NFKC')) || known.has(nameKey(name))),
  );
}

export function rememberCard(books: Books, name: string): Change {
  const given = {...blankGiven('card'), values: {card: name}};
  return {
    subAccounts: existingSub(books, side('cardPayable', name))
      ? undefined
      : putSubAccount(books, newSubAccount(CARD_ACCOUNT, name)),
    readyMade: remember(books, given),
  };
}

/** The ways to pay other than cash, for users who should not need to know debit from credit. */
export function waysToPay(books: CardSources): PaidFrom[] {
  const offered = (way: PaidFrom['way'], id: string): PaidFrom[] => {
    const account = findAccount(books, id);
    return account && !account.hidden ? [{way, account}] : [];
  };
  const cards = cardsOf(books);
  return [
    ...(['pettyCash', 'bank'] as const).flatMap(way =>
      accountsWithRole(books, way).map(account => ({way, account})),
    ),
    ...offered('card', CARD_ACCOUNT).flatMap(unnamed =>
      cards.length ? cards.map(sub => ({...unnamed, sub})) : unnamed,
    ),
    ...OWNER_CODES.flatMap(code => offered('owner', defaultAccountId(code))),
  ];
}
