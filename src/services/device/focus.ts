import {BackHandler, TextInput} from 'react-native';
import type {Focus} from './types';

export const focus: Focus = {
  setAside() {
    const input = TextInput.State.currentlyFocusedInput();
    input?.blur();
    return () => {
      if (input?.isConnected && !TextInput.State.currentlyFocusedInput()) {
        input.focus();
      }
    };
  },
  onBack(action) {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        action();
        return true;
      },
    );
    return () => subscription.remove();
  },
};
