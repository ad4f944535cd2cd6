import {codegenNativeCommands, type TextInput} from 'react-native';

/**
 * Writes into a text input that stays mounted. Its `value` and `defaultValue`
 * stay unset: the first breaks Japanese composition, and a change of theme applies the second again.
 */
export interface TextInputControl {
  /** Replaces the text. `selected` selects it all, so that typing replaces it. */
  write(text: string, selected: boolean): void;
  /** Call with each change's `eventCount`, which a write must quote. */
  count(eventCount: number): void;
  /** Call with each text that the input reports. Returns the text that the user means. */
  read(text: string): string;
  focus(): void;
  /** Raises or lowers the on-screen keyboard once `showSoftInputOnFocus` has changed. */
  applyKeyboard(): void;
}

export type CreateTextInputControl = (
  input: () => TextInput | null,
) => TextInputControl;

interface Commands {
  focus(input: TextInput): void;
  blur(input: TextInput): void;
  setTextAndSelection(
    input: TextInput,
    eventCount: number,
    text: string,
    start: number,
    end: number,
  ): void;
}

/** The commands of React Native's own text input, which has no method that sets its text. */
const commands = codegenNativeCommands<Commands>({
  supportedCommands: ['focus', 'blur', 'setTextAndSelection'],
});

/** A write has reached the input well within this time. */
const WRITE_MS = 500;

export const createTextInputControl: CreateTextInputControl = input => {
  let eventCount = 0;
  let expected = {text: '', selected: false};
  /** What the input held before the latest writes, and may hold still. */
  let replaced: string[] = [];
  let writtenAt = 0;

  const write = (text: string, selected: boolean) => {
    const view = input();
    const earlier = Date.now() - writtenAt < WRITE_MS ? replaced : [];
    replaced = [...earlier, expected.text];
    expected = {text, selected};
    writtenAt = Date.now();
    if (view) {
      const start = selected ? 0 : text.length;
      commands.setTextAndSelection(view, eventCount, text, start, text.length);
    }
  };

  /** The input refuses a write that a key has overtaken, and reports its old text with that key added. */
  const overtakingKey = (text: string): string | undefined => {
    const before = text.slice(0, -1);
    return text &&
      Date.now() - writtenAt < WRITE_MS &&
      before !== expected.text &&
      replaced.includes(before)
      ? text.slice(-1)
      : undefined;
  };

  return {
    write,
    count(reported) {
      eventCount = reported;
    },
    read(text) {
      const key = overtakingKey(text);
      const kept = expected.selected ? '' : expected.text;
      const meant = key === undefined ? text : kept + key;
      expected = {text, selected: false};
      replaced = [];
      if (meant !== text) {
        write(meant, false);
      }
      return meant;
    },
    focus: () => input()?.focus(),
    applyKeyboard() {
      // A frame later, since Android runs commands before the props that were sent with them.
      requestAnimationFrame(() => {
        const view = input();
        if (view?.isFocused()) {
          commands.blur(view);
          commands.focus(view);
        }
      });
    },
  };
};
