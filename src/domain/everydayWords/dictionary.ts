import rows from '../chart/defaultAccounts.json';
import {once} from '../memo';
import {GOODS} from './goods';
import {MONEY} from './money';
import {PEOPLE} from './people';
import {RUNNING_COSTS} from './runningCosts';
import type {WordGroup} from './wordGroup';

export interface Entry {
  word: string;
  /** Empty for a word that needs none. */
  reading: string;
}

export interface EverydayWord extends Entry {
  group: WordGroup;
}

export const entriesIn = (words: string): Entry[] =>
  words
    .trim()
    .split(/\s+/)
    .map(entry => {
      const [word, reading = ''] = entry.split(':');
      return {word: word.replaceAll('_', ' '), reading};
    });

/** A renamed account is still found by its default name, and by its name in the other chart. */
const DEFAULT_NAMES: WordGroup[] = rows.map(row => ({
  accounts: row.code,
  words: `${row.name}:${row.reading} ${row.soleName ? `${row.soleName}:${row.soleReading}` : ''}`,
}));

/** Each word once: a list that names a default account again says more about it. */
export const everydayWords = once((): EverydayWord[] => {
  const words = new Map<string, EverydayWord>();
  for (const group of [
    DEFAULT_NAMES,
    RUNNING_COSTS,
    GOODS,
    PEOPLE,
    MONEY,
  ].flat()) {
    for (const {word, reading} of entriesIn(group.words)) {
      words.set(word, {word, reading, group});
    }
  }
  return [...words.values()];
});
