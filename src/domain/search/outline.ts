import {ALIKE_GROUPS, hiragana} from './kana';
import {soundsOf} from './romaji';

/** Romaji may or may not spell these, as in "shomo" for しょうもう. */
const LEFT_OUT = 'うおー';
/** Each needle costs one pass over a list. */
const MOST_NEEDLES = 8;
/** A needle this long already lets little through. */
const LONG_ENOUGH = 3;

const KATAKANA = Array.from({length: 86}, (_, at) =>
  String.fromCharCode('ァ'.charCodeAt(0) + at),
);

function outlineOfCharacter(character: string): string {
  const kana = hiragana(character);
  const [usual] = ALIKE_GROUPS.find(group => group.includes(kana)) ?? kana;
  return LEFT_OUT.includes(usual) ? '' : usual;
}

const REPLACED = new Map(
  [...KATAKANA, ...LEFT_OUT, ...ALIKE_GROUPS.join('')].map(character => [
    character,
    outlineOfCharacter(character),
  ]),
);

/**
 * Folded text without the differences that a search overlooks. Regular
 * expressions are slow on Hermes, so `indexOf` on outlines picks the few texts
 * that are worth one.
 */
export function outline(folded: string): string {
  let text = '';
  for (const character of folded) {
    text += REPLACED.get(character) ?? character;
  }
  return text;
}

/** The outlines of the ways to start a text that has one alternative of each step in turn. */
function startsOf(steps: readonly (readonly string[])[]): string[] {
  let starts = [''];
  for (const step of steps) {
    const next = [...new Set(step.map(outline))];
    if (next.length > 1 && starts.every(start => start.length >= LONG_ENOUGH)) {
      break;
    }
    const extended = (ends: string[]) =>
      starts.flatMap(start => ends.map(end => start + end));
    if (starts.length * next.length > MOST_NEEDLES) {
      const initials = [...new Set(next.map(each => each.slice(0, 1)))];
      return starts.length * initials.length > MOST_NEEDLES
        ? starts
        : extended(initials);
    }
    starts = extended(next);
  }
  return starts;
}

/**
 * Wherever `wordPattern(word)` matches, followed by one character of `ending`
 * if that is given, the text's outline includes one of these.
 */
export function wordNeedles(word: string, ending?: string): string[] {
  const last = ending ? [[...ending]] : [];
  const sounds = soundsOf(word)?.map(sound => sound.texts);
  const needles = [
    ...new Set([
      ...startsOf([[word], ...last]),
      ...(sounds ? startsOf([...sounds, ...last]) : []),
    ]),
  ];
  return needles.filter(
    needle =>
      !needles.some(other => other !== needle && needle.includes(other)),
  );
}
