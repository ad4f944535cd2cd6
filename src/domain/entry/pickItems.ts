import type {Account, Category, SubAccount} from '../chart/account';
import type {Side} from '../slips/slip';
import type {Suggestion} from '../suggestions/descriptions';
import type {TaxCategory} from '../tax';
import type {AmountOffer} from './amounts';

export const CHIPS = 8;
/** Of each kind of match; more typing narrows the rest down. */
export const LISTED = 15;

export type Group =
  | Category
  | 'firmPhrases'
  | 'accountPhrases'
  | 'generalPhrases'
  | 'past'
  | 'rest'
  | 'usual'
  | 'shortCode'
  | 'likely'
  | 'guessed'
  | 'accounts'
  | 'subs'
  | 'tax'
  | 'amounts'
  | 'add';

type Offer =
  | AmountOffer
  | {
      kind: 'account';
      side: Side;
      account: Account;
      /** The everyday word that found it. */
      word?: string;
      /** What was typed, when that was a description with the word in it. */
      description?: string;
    }
  | {kind: 'sub'; side: Side; sub: SubAccount | null}
  | {kind: 'suggestion'; suggestion: Suggestion}
  | {kind: 'tax'; category: TaxCategory}
  | {kind: 'asDescription'; text: string}
  | {kind: 'newAccount'; side: Side; text: string}
  | {kind: 'newSub'; side: Side; text: string};

export type PickItem = Offer & {group: Group};

/** An account's or a sub-account's own id, and for the rest a text that no other item of a list has. */
export function itemId(item: PickItem): string {
  switch (item.kind) {
    case 'account':
      return item.account.id;
    case 'sub':
      return item.sub?.id ?? 'none';
    case 'suggestion':
      return (item.suggestion.line ?? item.suggestion.phrase).id;
    default:
      return item.kind;
  }
}

export interface PickItems {
  chips: PickItem[];
  list: PickItem[];
  /** What Enter takes, counted through the chips and then the list; -1 for nothing. */
  preferred: number;
}

export const NO_ITEMS: PickItems = {chips: [], list: [], preferred: -1};

/** The items for what has been typed. The slow part is done once, on entering the cell. */
export type ItemSource = (typed: string) => PickItems;
