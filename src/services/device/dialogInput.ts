import {focus} from './focus';
import {onKeyCommand} from './hardwareKeys';

/** Escape and Android's Back call `close`, and typing no longer reaches the field behind, until the result is called. */
export function takeInputForDialog(close: () => void): () => void {
  const restoreFocus = focus.setAside();
  const stopBack = focus.onBack(close);
  const stopKeys = onKeyCommand(command => command === 'escape' && close());
  return () => {
    stopKeys();
    stopBack();
    // Once the dialog has left the screen, and what it covered can take the focus.
    setTimeout(restoreFocus);
  };
}
