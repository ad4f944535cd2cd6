import {NativeEventEmitter, NativeModules} from 'react-native';
import {keyCommandsFrom, type KeyCommand} from './keyCommands';

/** Sent by KeyCommands.swift and KeyCommands.kt, which cannot wait to hear whether a key was taken. */
export const onKeyCommand = keyCommandsFrom(offer => {
  const {KeyCommands} = NativeModules;
  const subscription = new NativeEventEmitter(KeyCommands).addListener(
    'keyCommand',
    (command: KeyCommand) => {
      const isTab = command === 'nextCell' || command === 'previousCell';
      if (!offer(command) && isTab) {
        KeyCommands.moveFocus(command === 'nextCell');
      }
    },
  );
  return () => subscription.remove();
});
