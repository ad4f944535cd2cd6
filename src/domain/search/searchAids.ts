import {Refusal} from '../problem';
import {lengthOf, tidy} from '../text';
import {narrow} from '../typing/width';
import {shortCodeKey} from './shortCodes';

/** Kana take up to four times the room of the 60 characters that they spell. */
const READING_LIMIT = 240;
const SHORT_CODE_LIMIT = 10;

/** What the user may give a name or a phrase, to find it by. */
export interface SearchAids {
  reading?: string;
  shortCode?: string;
}

/** A name or a phrase as typed, with what finds it. */
export interface TypedName extends SearchAids {
  text: string;
}

/** As they are stored: an empty one is left out. */
export function checkedAids(typed: SearchAids): SearchAids {
  const reading = tidy(typed.reading ?? '');
  const shortCode = tidy(narrow(typed.shortCode ?? ''));
  if (reading.length > READING_LIMIT) {
    throw new Refusal('chart.readingTooLong', {limit: READING_LIMIT});
  }
  if (lengthOf(shortCode) > SHORT_CODE_LIMIT || shortCode.includes(' ')) {
    throw new Refusal('chart.shortCodeLength', {limit: SHORT_CODE_LIMIT});
  }
  return {reading: reading || undefined, shortCode: shortCode || undefined};
}

/** The short codes of one list. Typing one must mean one item. */
export class TakenCodes {
  private readonly owners = new Map<string, string>();

  constructor(codes: readonly [code: string | undefined, owner: string][]) {
    for (const [code, owner] of codes) {
      if (code) {
        this.owners.set(shortCodeKey(code), owner);
      }
    }
  }

  /** Refuses a code that another item has. */
  claim(code: string | undefined, owner: string): void {
    if (!code) {
      return;
    }
    const name = this.owners.get(shortCodeKey(code));
    if (name) {
      throw new Refusal('chart.codeTaken', {name});
    }
    this.owners.set(shortCodeKey(code), owner);
  }
}
