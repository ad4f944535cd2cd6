import {NativeEventEmitter, NativeModules} from 'react-native';

/** Enter needs no entry here: a text input reports it as `onSubmitEditing`. */
export type KeyCommand =
  | 'up'
  | 'down'
  | 'save'
  | 'saveAndNew'
  | 'sameAsAbove'
  | 'nextCell'
  | 'previousCell';

/**
 * Listens to a hardware keyboard, never during Japanese composition. Returns the way to stop.
 * Tab is reported from the input with the id `slipCell`; a listener's false leaves it to the browser.
 */
export type OnKeyCommand = (
  listener: (command: KeyCommand) => boolean | void,
) => () => void;

/** Sent by KeyCommands.swift and KeyCommands.kt. Only iOS has a module, which counts its listeners. */
export const onKeyCommand: OnKeyCommand = listener => {
  const emitter = new NativeEventEmitter(NativeModules.KeyCommands);
  const subscription = emitter.addListener('keyCommand', listener);
  return () => subscription.remove();
};
