import type {KeyCommand, OnKeyCommand} from './hardwareKeys';

const PLAIN: Record<string, KeyCommand> = {ArrowUp: 'up', ArrowDown: 'down'};
const WITH_CONTROL: Record<string, KeyCommand> = {
  s: 'save',
  enter: 'saveAndNew',
  d: 'sameAsAbove',
};

function commandOf(event: KeyboardEvent): KeyCommand | undefined {
  if (event.ctrlKey || event.metaKey) {
    return WITH_CONTROL[event.key.toLowerCase()];
  }
  if (event.key === 'Tab' && (event.target as Element).id === 'slipCell') {
    return event.shiftKey ? 'previousCell' : 'nextCell';
  }
  return PLAIN[event.key];
}

export const onKeyCommand: OnKeyCommand = listener => {
  const handle = (event: KeyboardEvent) => {
    const command = commandOf(event);
    // A shortcut held down would save one draft of a review after another.
    const held = event.repeat && (event.ctrlKey || event.metaKey);
    if (
      command &&
      !event.isComposing &&
      !document.querySelector('[aria-modal="true"]') &&
      (held || listener(command) !== false)
    ) {
      event.preventDefault();
    }
  };
  // Captured, because react-native-web's inputs stop keys from bubbling.
  window.addEventListener('keydown', handle, true);
  return () => window.removeEventListener('keydown', handle, true);
};
