import type {CreateTextInputControl} from './textInput';

/** In a browser a write takes effect at once, so no key can overtake it. */
export const createTextInputControl: CreateTextInputControl = input => {
  const element = () => input() as unknown as HTMLInputElement | null;
  return {
    write(text, selected) {
      const field = element();
      if (field) {
        field.value = text;
        field.setSelectionRange(selected ? 0 : text.length, text.length);
      }
    },
    count() {},
    read: text => text,
    focus: () => element()?.focus({preventScroll: true}),
    applyKeyboard() {},
  };
};
