import {amountItems} from '@/domain/entry/amounts';
import {BAND, type Cell} from '@/domain/entry/cells';
import {
  NO_ITEMS,
  type PickItem,
  type PickItems,
} from '@/domain/entry/pickItems';
import {itemSourceFor} from '@/domain/entry/itemSources';
import type {Draft} from '@/domain/slips/draft';
import type {Situation} from '@/domain/suggestions/accounts';
import type {Editing} from './formState';

type Listed = Pick<Editing, 'pickItems' | 'highlighted'>;

/** What a cell offers for its text. `draft` has that text in it already. */
export type CellList = (text: string, draft: Draft) => Listed;

/** A sub-account is added without a dialog, so Enter adds one only once the user has gone to that row. */
function listed(pickItems: PickItems): Listed {
  const {chips, list, preferred} = pickItems;
  const adds = list[preferred - chips.length]?.kind === 'newSub';
  return {pickItems, highlighted: adds ? -1 : preferred};
}

export function cellList(cell: Cell | null, situation: Situation): CellList {
  if (!cell || cell.field === 'date' || cell.field === 'receiptTotal') {
    return () => listed(NO_ITEMS);
  }
  if (cell.field === 'amount') {
    return (_text, draft) => listed(amountItems(situation, draft, cell.line));
  }
  const search = itemSourceFor(situation, cell.field, cell.line === BAND);
  return text => listed(search(text));
}

export const isAddition = (
  item: PickItem,
): item is NonNullable<Editing['adding']> =>
  item.kind === 'newAccount' || item.kind === 'newSub';

/** Whether a search stands for this item without being asked. An account that only an everyday word points to may not be the name that is being typed. */
export const isMatch = (item: PickItem): boolean =>
  !isAddition(item) && !(item.kind === 'account' && item.word);
