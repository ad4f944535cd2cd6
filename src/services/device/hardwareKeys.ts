/** Enter needs no entry here: a text input reports it as `onSubmitEditing`. */
export type KeyCommand = 'up' | 'down' | 'save' | 'saveAndNew' | 'sameAsAbove';

/** Listens to a hardware keyboard, never during Japanese composition. Returns the way to stop. */
export type OnKeyCommand = (
  listener: (command: KeyCommand) => void,
) => () => void;

export const onKeyCommand: OnKeyCommand = () => () => {};
