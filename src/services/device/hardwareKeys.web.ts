import type {KeyCommand, OnKeyCommand} from './hardwareKeys';

const PLAIN: Record<string, KeyCommand> = {ArrowUp: 'up', ArrowDown: 'down'};
const WITH_CONTROL: Record<string, KeyCommand> = {
  s: 'save',
  enter: 'saveAndNew',
  d: 'sameAsAbove',
};

export const onKeyCommand: OnKeyCommand = listener => {
  const handle = (event: KeyboardEvent) => {
    const command =
      event.ctrlKey || event.metaKey
        ? WITH_CONTROL[event.key.toLowerCase()]
        : PLAIN[event.key];
    const inDialog = document.querySelector('[aria-modal="true"]');
    if (command && !event.isComposing && !inDialog) {
      event.preventDefault();
      listener(command);
    }
  };
  // Captured, because react-native-web's inputs stop keys from bubbling.
  window.addEventListener('keydown', handle, true);
  return () => window.removeEventListener('keydown', handle, true);
};
