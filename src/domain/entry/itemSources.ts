import {matcher} from '../search/match';
import {ACCOUNT_FIELD, freeSides} from '../slips/slip';
import {guessAccounts, type Situation} from '../suggestions/accounts';
import {TAX_CATEGORIES, categoriesOn} from '../tax';
import {tidy} from '../text';
import {accountItemSource, guessedItem} from './accountItems';
import {isAccountField, sideOfField, type Cell} from './cells';
import {NO_ITEMS, type ItemSource} from './pickItems';
import {subAccountItemSource} from './subAccountItems';
import {SuggestionItems, type ListName} from './suggestionItems';

const GUESSES_SHOWN = 3;
const FITTING: ListName[] = [
  'firmPhrases',
  'accountPhrases',
  'generalPhrases',
  'past',
  'shared',
];
const ALL: ListName[] = [
  ...FITTING,
  'otherFirmPhrases',
  'otherPast',
  'otherPhrases',
];

/** Only a short code is preferred, so Enter keeps the typed text even when a phrase matches it. */
function descriptionItemSource(situation: Situation): ItemSource {
  const {line, type} = situation;
  const suggestions = new SuggestionItems(situation);
  const open = freeSides(type).find(side => !line[ACCOUNT_FIELD[side]]);
  return typed => {
    const searching = !!tidy(typed) && typed !== line.description;
    const written = {...situation, line: {...line, description: typed}};
    const guessed = open
      ? guessAccounts(written, open)
          .slice(0, GUESSES_SHOWN)
          .map(guess => guessedItem(open, guess))
      : [];
    const chips = searching || guessed.length ? guessed : suggestions.usual();
    const list = searching
      ? suggestions.find(typed, matcher(typed), ALL)
      : suggestions.find('', null, FITTING);
    return {
      chips,
      list,
      preferred: list[0]?.group === 'shortCode' ? chips.length : -1,
    };
  };
}

export function itemSourceFor(
  situation: Situation,
  field: Cell['field'],
  inBand: boolean,
): ItemSource {
  const side = sideOfField(field);
  if (side) {
    return isAccountField(field)
      ? accountItemSource(situation, side, inBand)
      : subAccountItemSource(situation, side);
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
    ? descriptionItemSource(situation)
    : () => NO_ITEMS;
}
