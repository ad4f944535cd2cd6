import {addTo} from '../copying/steps';
import {memo} from '../memo';
import {fold} from './match';

interface Coded {
  shortCode?: string;
}

export const shortCodeKey = (typed: string): string => fold(typed).trim();

const indexOf = memo((items: readonly Coded[]) => {
  const byCode = new Map<string, Coded[]>();
  for (const item of items) {
    if (item.shortCode) {
      addTo(byCode, shortCodeKey(item.shortCode), item);
    }
  }
  return byCode;
});

/** Those whose short code is exactly what was typed, in either width or case. */
export const withShortCode = <Item extends Coded>(
  items: readonly Item[],
  typed: string,
): Item[] => (indexOf(items).get(shortCodeKey(typed)) ?? []) as Item[];
