import {hasKanji, hiragana} from './kana';
import {fold} from './match';

/** A stretch of a text, with the kana that it was converted from, if it was. */
interface Part {
  text: string;
  kana?: string;
}

/** More than the keystrokes of one slip, or of a list typed by hand. */
const MOST_CHARACTERS = 200_000;
/** A longer text has been pasted, and is not worth following. */
const LONGEST_TEXT = 3000;
const KANA = /[ぁ-ゖァ-ヶｦ-ﾟ]/;
const LATIN_WORD = /^[a-zａ-ｚ][^ぁ-ヶ]+$/i;

const unconverted = (text: string): Part[] =>
  Array.from(text, character => ({text: character}));

/** An IME shows a last ん as n until it converts. */
const kanaOf = (parts: readonly Part[]): string =>
  hiragana(fold(parts.map(part => part.kana ?? part.text).join(''))).replace(
    /([ぁ-ゖ])n$/,
    '$1ん',
  );

const readingOf = (parts: readonly Part[]): string =>
  parts.some(part => part.kana) ? kanaOf(parts).trim() : '';

/** The parts after an edit. Those that it left whole, at either end, stay as they were. */
function edited(parts: readonly Part[], text: string): Part[] {
  let [first, last, middle] = [0, parts.length, text];
  while (first < last && middle.startsWith(parts[first].text)) {
    middle = middle.slice(parts[first++].text.length);
  }
  while (first < last && middle.endsWith(parts[last - 1].text)) {
    middle = middle.slice(0, -parts[--last].text.length);
  }
  const replaced = parts.slice(first, last);
  const kana = kanaOf(replaced);
  const shortened = replaced[0]?.text.startsWith(middle);
  const converted =
    (hasKanji(middle) || LATIN_WORD.test(middle)) &&
    KANA.test(kana) &&
    !hasKanji(kana) &&
    !middle.includes('\n') &&
    !shortened;
  return [
    ...parts.slice(0, first),
    ...(converted ? [{text: middle, kana}] : unconverted(middle)),
    ...parts.slice(last),
  ];
}

/**
 * Works out readings from the changes of a text input alone: a conversion is a
 * change that puts kanji where kana stood. React Native reports no composition.
 */
export class TypedReadings {
  private readonly partsByText = new Map<string, Part[]>();

  private characters = 0;

  /** Starts from a text whose reading is known already, if there is one. */
  constructor(text = '', kana = '') {
    if (text && kana) {
      this.partsByText.set(text, [{text, kana}]);
    }
  }

  /** For each change of the input's text. */
  follow(before: string, after: string): void {
    if (Math.max(before.length, after.length) > LONGEST_TEXT) {
      return;
    }
    const parts = this.partsByText.get(before) ?? unconverted(before);
    this.characters += after.length;
    if (this.characters > MOST_CHARACTERS) {
      this.partsByText.clear();
      this.characters = 0;
    }
    this.partsByText.set(after, edited(parts, after));
  }

  /** The reading of a text that was typed, spaces round it aside. Empty when none of it was converted from kana. */
  of(text: string): string {
    const typed = this.partsByText.has(text)
      ? text
      : [...this.partsByText.keys()]
          .reverse()
          .find(each => each.trim() === text);
    return readingOf(this.partsByText.get(typed ?? '') ?? []);
  }

  /** For a list that was typed: each line's reading, by the line. */
  ofLines(text: string): Map<string, string> {
    const lines: Part[][] = [[]];
    for (const part of this.partsByText.get(text) ?? []) {
      if (part.text === '\n') {
        lines.push([]);
      } else {
        lines[lines.length - 1].push(part);
      }
    }
    return new Map(
      lines.map(parts => [
        parts
          .map(part => part.text)
          .join('')
          .trim(),
        readingOf(parts),
      ]),
    );
  }
}
