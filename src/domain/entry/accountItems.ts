import {CATEGORIES, type Account} from '../chart/account';
import {AccountFinder, type AccountMatch} from '../chart/accountSearch';
import {defaultAccountId} from '../chart/defaultChart';
import {memo} from '../memo';
import {matcher} from '../search/match';
import {ACCOUNT_FIELD, FIXED_SIDE, freeSides, type Side} from '../slips/slip';
import {
  guessAccounts,
  likelyAccounts,
  offeredOn,
  type Guess,
  type Situation,
} from '../suggestions/accounts';
import {tidy} from '../text';
import {
  CHIPS,
  LISTED,
  type ItemSource,
  type PickItem,
  type PickItems,
} from './pickItems';
import {SuggestionItems} from './suggestionItems';

/** Opening and closing inventory have the lowest codes among the expenses, and are used once a year. */
const YEAR_END = ['611', '613'].map(defaultAccountId);
const isYearEnd = (account: Account): boolean => YEAR_END.includes(account.id);

const wholeLists = memo(
  (_accounts: readonly Account[]) => new Map<string, PickItem[]>(),
);

/** Every account that may stand here, by category. It is the same for each line, so it is kept. */
function wholeList(situation: Situation, side: Side): PickItem[] {
  const {books, type} = situation;
  const known = wholeLists(books.accounts);
  const name = FIXED_SIDE[type]?.side === side ? type : side;
  if (!known.has(name)) {
    const offered = books.accounts.filter(account =>
      offeredOn(situation, side, account),
    );
    const listed = [
      ...offered.filter(account => !isYearEnd(account)),
      ...offered.filter(isYearEnd),
    ];
    const categories = new Set([
      side === 'debit' ? 'expense' : 'revenue',
      ...CATEGORIES,
    ] as const);
    known.set(name, [
      ...[...categories].flatMap(group =>
        listed
          .filter(account => account.category === group)
          .map((account): PickItem => ({
            kind: 'account',
            side,
            account,
            group,
          })),
      ),
      {kind: 'newAccount', side, text: '', group: 'add'},
    ]);
  }
  return known.get(name) as PickItem[];
}

export const guessedItem = (side: Side, guess: Guess): PickItem => ({
  kind: 'account',
  side,
  group: 'guessed',
  ...guess,
});

/** On a line with no description yet, the same box finds whole entries too. */
export function accountItemSource(
  situation: Situation,
  side: Side,
  inBand: boolean,
): ItemSource {
  const {books, line, type, bankId} = situation;
  const empty = !line[ACCOUNT_FIELD[side]];
  const blank =
    !inBand &&
    empty &&
    !line.description &&
    (!!bankId || side === freeSides(type)[0]);
  const suggestions = blank ? new SuggestionItems(situation) : undefined;
  const guesses = guessAccounts(situation, side);
  const likely = likelyAccounts(situation, side, guesses);
  const finder = new AccountFinder(books.accounts, likely, account =>
    offeredOn(situation, side, account),
  );

  function unsearched(): PickItems {
    const guessed = empty && guesses.length > 0;
    const accounts = likely
      .slice(0, CHIPS)
      .map((account): PickItem =>
        guessed
          ? guessedItem(
              side,
              guesses.find(guess => guess.account === account) ?? {account},
            )
          : {kind: 'account', side, account, group: 'likely'},
      );
    return {
      chips: [...(suggestions?.usual() ?? []), ...accounts],
      list: wholeList(situation, side),
      preferred: guessed ? 0 : -1,
    };
  }

  return typed => {
    const text = tidy(typed);
    const found = matcher(text);
    if (!found) {
      return unsearched();
    }
    const matches = finder.find(text, found, LISTED * 2);
    const itemOf = ({account, word, by}: AccountMatch): PickItem => ({
      kind: 'account',
      side,
      account,
      word,
      description: suggestions && by === 'within' ? text : undefined,
      group: 'accounts',
    });
    const entries =
      suggestions?.find(text, found, [
        'past',
        'shared',
        'firmPhrases',
        'otherFirmPhrases',
        'accountPhrases',
        'generalPhrases',
        'otherPast',
        'otherPhrases',
      ]) ?? [];
    // An entry brings its description too, so it goes before a mere part of an everyday word.
    const leads = ({by}: AccountMatch) =>
      !entries.length || by === 'name' || by === 'word';
    const list: PickItem[] = [
      ...entries.filter(({group}) => group === 'shortCode'),
      ...matches.filter(leads).map(itemOf),
      ...entries.filter(({group}) => group !== 'shortCode'),
      ...matches.filter(match => !leads(match)).map(itemOf),
      ...(suggestions
        ? [{kind: 'asDescription', text, group: 'add'} as const]
        : []),
      {kind: 'newAccount', side, text, group: 'add'},
    ];
    return {chips: [], list, preferred: 0};
  };
}
