import {CATEGORIES, type Account, type SubAccount} from '../chart/account';
import {searchAccounts} from '../chart/accountSearch';
import {defaultAccountId} from '../chart/defaultChart';
import {memo} from '../memo';
import {fold, search, searchKey} from '../search/match';
import {ACCOUNT_FIELD, FIXED_SIDE, freeSides, type Side} from '../slips/slip';
import {
  guessAccounts,
  likelyAccounts,
  likelySubAccounts,
  offeredOn,
  type Situation,
} from '../suggestions/accounts';
import {wordingsFor} from '../suggestions/descriptions';
import {TAX_CATEGORIES} from '../tax';
import {tidy} from '../text';
import {isAccountField, sideOfField, type Cell} from './cells';
import {
  CHIPS,
  LISTED,
  NO_ITEMS,
  type PickItem,
  type Chooser,
  type Group,
} from './choices';
import {searchWordings, usualWordings} from './wordingChoices';

/** Opening and closing inventory have the lowest codes among the expenses, and are used once a year. */
const YEAR_END = ['611', '613'].map(defaultAccountId);
const isYearEnd = (account: Account): boolean => YEAR_END.includes(account.id);

const accountChoices = (
  accounts: readonly Account[],
  side: Side,
  group?: Group,
): PickItem[] =>
  accounts.map(account => ({
    kind: 'account',
    side,
    account,
    group: group ?? account.category,
  }));

/** On a line with no description yet, the same box finds whole entries too. */
function accountChooser(
  situation: Situation,
  side: Side,
  inBand: boolean,
): Chooser {
  const {books, line, type} = situation;
  const likely = likelyAccounts(situation, side);
  const offered = books.accounts.filter(account =>
    offeredOn(situation, side, account),
  );
  const ranked = [...new Set([...likely, ...offered])];
  const fixed = FIXED_SIDE[type]?.side === side;
  const blank =
    !inBand &&
    !fixed &&
    !line.description &&
    !line[ACCOUNT_FIELD[side]] &&
    side === freeSides(type)[0];
  const wordings = blank ? wordingsFor(situation) : undefined;
  const listed = [
    ...offered.filter(account => !isYearEnd(account)),
    ...offered.filter(isYearEnd),
  ];
  const first = side === 'debit' ? 'expense' : 'revenue';
  return typed => {
    const text = tidy(typed);
    if (!text) {
      const guessed =
        !line[ACCOUNT_FIELD[side]] && guessAccounts(situation, side).length > 0;
      return {
        chips: [
          ...(wordings ? usualWordings(situation, wordings) : []),
          ...accountChoices(
            likely.slice(0, CHIPS),
            side,
            guessed ? 'guessed' : 'likely',
          ),
        ],
        list: [
          ...[...new Set([first, ...CATEGORIES])].flatMap(category =>
            accountChoices(
              listed.filter(account => account.category === category),
              side,
            ),
          ),
          {kind: 'newAccount', side, text, group: 'add'},
        ],
        preferred: guessed ? 0 : -1,
      };
    }
    const list: PickItem[] = [
      ...accountChoices(
        searchAccounts(ranked, text).slice(0, LISTED),
        side,
        'accounts',
      ),
      ...(wordings
        ? searchWordings(situation, wordings, text, [
            'past',
            'accountPhrases',
            'generalPhrases',
            'rest',
          ])
        : []),
      ...(wordings
        ? [{kind: 'asDescription', text, group: 'add'} as const]
        : []),
      {kind: 'newAccount', side, text, group: 'add'},
    ];
    return {chips: [], list, preferred: 0};
  };
}

const subEntry = memo((sub: SubAccount) => ({sub, key: searchKey(sub.name)}));

function subChooser(situation: Situation, side: Side): Chooser {
  const {subs, used} = likelySubAccounts(situation, side);
  const entries = subs.map(subEntry);
  const choice = (sub: SubAccount | null, group: Group): PickItem => ({
    kind: 'sub',
    side,
    sub,
    group,
  });
  return typed => {
    const text = tidy(typed);
    if (!text) {
      const chips = subs.slice(
        0,
        subs.length > CHIPS ? Math.min(used, CHIPS) : CHIPS,
      );
      return {
        chips: [...chips, null].map(sub => choice(sub, 'subs')),
        list: subs.slice(chips.length).map(sub => choice(sub, 'subs')),
        preferred: -1,
      };
    }
    const found = search(entries, text).slice(0, LISTED);
    const list = found.map(({sub}) => choice(sub, 'subs'));
    if (!found.some(({sub}) => fold(sub.name) === fold(text))) {
      list.push({kind: 'newSub', side, text, group: 'add'});
    }
    return {chips: [], list, preferred: 0};
  };
}

/** Nothing is preferred, so Enter keeps the typed text even when a phrase matches it. */
function descriptionChooser(situation: Situation): Chooser {
  const {line, type} = situation;
  const wordings = wordingsFor(situation);
  const open = freeSides(type).find(side => !line[ACCOUNT_FIELD[side]]);
  return typed => {
    const searching = !!tidy(typed) && typed !== line.description;
    const guesses =
      open && tidy(typed)
        ? guessAccounts(
            {...situation, line: {...line, description: typed}},
            open,
          )
        : [];
    const guessed = open
      ? accountChoices(guesses.slice(0, 3), open, 'guessed')
      : [];
    return {
      chips:
        searching || guessed.length
          ? guessed
          : usualWordings(situation, wordings),
      list: searching
        ? searchWordings(situation, wordings, typed, [
            'accountPhrases',
            'generalPhrases',
            'past',
            'rest',
          ])
        : searchWordings(situation, wordings, '', [
            'accountPhrases',
            'generalPhrases',
            'past',
          ]),
      preferred: -1,
    };
  };
}

export function chooserFor(
  situation: Situation,
  field: Cell['field'],
  inBand: boolean,
): Chooser {
  const side = sideOfField(field);
  if (side) {
    return isAccountField(field)
      ? accountChooser(situation, side, inBand)
      : subChooser(situation, side);
  }
  if (field === 'taxCategory') {
    return () => ({
      ...NO_ITEMS,
      chips: TAX_CATEGORIES.map(category => ({
        kind: 'tax',
        category,
        group: 'tax',
      })),
    });
  }
  return field === 'description'
    ? descriptionChooser(situation)
    : () => NO_ITEMS;
}
