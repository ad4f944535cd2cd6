import type {SubAccount} from '../chart/account';
import {searchableSub} from '../chart/accountSearch';
import {nameKey} from '../chart/editing';
import {addTo} from '../copying/steps';
import {memo} from '../memo';
import {blocksOf} from '../search/blocks';
import {matcher} from '../search/match';
import {Searcher} from '../search/searcher';
import {withShortCode} from '../search/shortCodes';
import {ACCOUNT_FIELD, type Side} from '../slips/slip';
import {likelySubAccounts, type Situation} from '../suggestions/accounts';
import {tidy} from '../text';
import {CHIPS, LISTED, type ItemSource, type PickItem} from './pickItems';

/** Nobody scrolls further; typing finds the rest. */
const LISTED_UNSEARCHED = 500;

/** The visible ones, by their account's id. */
export const subAccountsByAccount = memo(
  (subAccounts: readonly SubAccount[]) => {
    const byAccount = new Map<string, SubAccount[]>();
    subAccounts.forEach(
      sub => sub.hidden || addTo(byAccount, sub.accountId, sub),
    );
    return byAccount;
  },
);

export const subAccountBlocks = memo((subs: readonly SubAccount[]) =>
  blocksOf(subs, searchableSub),
);

/** The most used come first, and the others in the order in which they were added. */
export function subAccountItemSource(
  situation: Situation,
  side: Side,
): ItemSource {
  const {books, line} = situation;
  const subs =
    subAccountsByAccount(books.subAccounts).get(
      line[ACCOUNT_FIELD[side]] ?? '',
    ) ?? [];
  const used = likelySubAccounts(situation, side);
  const searcher = new Searcher([
    ...blocksOf(used, searchableSub),
    ...subAccountBlocks(subs),
  ]);
  const itemOf = (sub: SubAccount | null): PickItem => ({
    kind: 'sub',
    side,
    sub,
    group: 'subs',
  });
  return typed => {
    const text = tidy(typed);
    const found = matcher(text);
    if (!found) {
      const all = [...new Set(searcher.first(LISTED_UNSEARCHED))];
      const chips = all.splice(
        0,
        all.length > CHIPS ? Math.min(used.length, CHIPS) : CHIPS,
      );
      return {
        chips: [...chips, null].map(itemOf),
        list: all.map(itemOf),
        preferred: -1,
      };
    }
    const matches = [
      ...new Set([
        ...withShortCode(subs, text),
        ...searcher.find(found, LISTED * 2),
      ]),
    ];
    const list = matches.map(itemOf);
    const name = nameKey(text);
    // A name typed in full is the closest match, after any short code.
    if (!matches.slice(0, 3).some(sub => nameKey(sub.name) === name)) {
      list.push({kind: 'newSub', side, text, group: 'add'});
    }
    return {chips: [], list, preferred: 0};
  };
}
