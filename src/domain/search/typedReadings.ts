import {hiragana} from './kana';
import {fold} from './match';

/** A stretch of a text, with the kana that it was converted from, if it was. */
interface Part {
  text: string;
  kana?: string;
}

/** More than the keystrokes of one slip. */
const MOST_TEXTS = 2000;
const KANA = /[ぁ-ゖァ-ヶｦ-ﾟ]/;
const KANJI = /[々\u3400-\u9FFF\uF900-\uFAFF\uD840-\uD87F]/;
const LATIN_WORD = /^[a-zａ-ｚ][^ぁ-ヶ]+$/i;

const unconverted = (text: string): Part[] =>
  Array.from(text, character => ({text: character}));

/** An IME shows a last ん as n until it converts. */
const kanaOf = (parts: readonly Part[]): string =>
  hiragana(fold(parts.map(part => part.kana ?? part.text).join(''))).replace(
    /([ぁ-ゖ])n$/,
    '$1ん',
  );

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
    (KANJI.test(middle) || LATIN_WORD.test(middle)) &&
    KANA.test(kana) &&
    !KANJI.test(kana) &&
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

  /** For each change of the input's text. */
  follow(before: string, after: string): void {
    const parts = this.partsByText.get(before) ?? unconverted(before);
    if (this.partsByText.size >= MOST_TEXTS) {
      this.partsByText.clear();
    }
    this.partsByText.set(after, edited(parts, after));
  }

  /** The reading of a text that was typed, spaces round it aside. Empty when none of it was converted from kana. */
  of(text: string): string {
    const [, parts = []] =
      [...this.partsByText].reverse().find(([typed]) => typed.trim() === text.trim()) ?? [];
    return parts.some(part => part.kana) ? kanaOf(parts).trim() : '';
  }
}
