import {NativeEventEmitter, NativeModules} from 'react-native';

/** Enter needs no entry here: a text input reports it as `onSubmitEditing`. */
export type KeyCommand = 'up' | 'down' | 'save' | 'saveAndNew' | 'sameAsAbove';

/** Listens to a hardware keyboard, never during Japanese composition. Returns the way to stop. */
export type OnKeyCommand = (
  listener: (command: KeyCommand) => void,
) => () => void;

/** Sent by KeyCommands.swift and KeyCommands.kt. Only iOS has a module, which counts its listeners. */
export const onKeyCommand: OnKeyCommand = listener => {
  const emitter = new NativeEventEmitter(NativeModules.KeyCommands);
  const subscription = emitter.addListener('keyCommand', listener);
  return () => subscription.remove();
};
