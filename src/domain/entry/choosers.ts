import {CATEGORIES, type Account, type SubAccount} from '../chart/account';
import {
  AccountFinder,
  searchableSub,
  type AccountMatch,
} from '../chart/accountSearch';
import {defaultAccountId} from '../chart/defaultChart';
import {nameKey} from '../chart/editing';
import {matcher} from '../search/match';
import {Searcher} from '../search/searcher';
import {withShortCode} from '../search/shortCodes';
import {ACCOUNT_FIELD, FIXED_SIDE, freeSides, type Side} from '../slips/slip';
import {
  guessAccounts,
  likelyAccounts,
  likelySubAccounts,
  offeredOn,
  type Situation,
} from '../suggestions/accounts';
import {TAX_CATEGORIES, categoriesOn} from '../tax';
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
import {WordingLists} from './wordingChoices';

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
    (!!situation.bankId || side === freeSides(type)[0]);
  const wordings = blank ? new WordingLists(situation) : undefined;
  const finder = new AccountFinder(books.accounts, ranked);
  const listed = [
    ...offered.filter(account => !isYearEnd(account)),
    ...offered.filter(isYearEnd),
  ];
  const first = side === 'debit' ? 'expense' : 'revenue';
  return typed => {
    const text = tidy(typed);
    const found = matcher(text);
    if (!found) {
      const guessed =
        !line[ACCOUNT_FIELD[side]] && guessAccounts(situation, side).length > 0;
      return {
        chips: [
          ...(wordings?.usual() ?? []),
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
    const matches = finder.find(text, found).slice(0, LISTED);
    const itemOf = ({account, word, by}: AccountMatch): PickItem => ({
      kind: 'account',
      side,
      account,
      word,
      description: wordings && by === 'within' ? text : undefined,
      group: 'accounts',
    });
    const entries =
      wordings?.find(text, found, [
        'past',
        'firmPhrases',
        'accountPhrases',
        'generalPhrases',
        'firmRest',
        'rest',
      ]) ?? [];
    // An entry brings its description too, so it goes before a mere part of an everyday word.
    const leads = ({by}: AccountMatch) =>
      !entries.length || by === 'name' || by === 'word';
    const list: PickItem[] = [
      ...entries.filter(({group}) => group === 'shortCode'),
      ...matches.filter(leads).map(itemOf),
      ...entries.filter(({group}) => group !== 'shortCode'),
      ...matches.filter(match => !leads(match)).map(itemOf),
      ...(wordings
        ? [{kind: 'asDescription', text, group: 'add'} as const]
        : []),
      {kind: 'newAccount', side, text, group: 'add'},
    ];
    return {chips: [], list, preferred: 0};
  };
}

function subChooser(situation: Situation, side: Side): Chooser {
  const {subs, used} = likelySubAccounts(situation, side);
  let searcher: Searcher<ReturnType<typeof searchableSub>> | undefined;
  const choice = (sub: SubAccount | null, group: Group): PickItem => ({
    kind: 'sub',
    side,
    sub,
    group,
  });
  return typed => {
    const text = tidy(typed);
    const found = matcher(text);
    if (!found) {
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
    searcher ??= new Searcher(subs.map(searchableSub));
    const matches = [
      ...new Set([
        ...withShortCode(subs, text),
        ...searcher.find(found, LISTED).map(({sub}) => sub),
      ]),
    ];
    const list = matches.map(sub => choice(sub, 'subs'));
    const name = nameKey(text);
    if (!matches.length || nameKey(matches[0].name) !== name) {
      list.push({kind: 'newSub', side, text, group: 'add'});
    }
    return {chips: [], list, preferred: 0};
  };
}

/** Only a short code is preferred, so Enter keeps the typed text even when a phrase matches it. */
function descriptionChooser(situation: Situation): Chooser {
  const {line, type} = situation;
  const wordings = new WordingLists(situation);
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
    const chips = searching || guessed.length ? guessed : wordings.usual();
    const fitting = [
      'firmPhrases',
      'accountPhrases',
      'generalPhrases',
      'past',
    ] as const;
    const list = searching
      ? wordings.find(typed, matcher(typed), [...fitting, 'firmRest', 'rest'])
      : wordings.find('', null, [...fitting]);
    return {
      chips,
      list,
      preferred: list[0]?.group === 'shortCode' ? chips.length : -1,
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
      chips: (situation.date
        ? categoriesOn(situation.date)
        : TAX_CATEGORIES
      ).map(category => ({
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
