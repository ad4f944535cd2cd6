import {keyCommandsFrom, type KeyCommand} from './keyCommands';

const PLAIN: Record<string, KeyCommand> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  PageUp: 'pageUp',
  Escape: 'escape',
};
const WITH_CONTROL: Record<string, KeyCommand> = {
  s: 'save',
  enter: 'saveAndNew',
  d: 'sameAsAbove',
};

function movesCaret(command: KeyCommand, target: EventTarget | null): boolean {
  const {selectionStart, selectionEnd, value} = target as HTMLInputElement;
  return (
    typeof selectionStart === 'number' &&
    ((command === 'left' && selectionEnd !== 0) ||
      (command === 'right' && selectionStart !== value.length))
  );
}

function commandOf(event: KeyboardEvent): KeyCommand | undefined {
  if (event.ctrlKey || event.metaKey) {
    return WITH_CONTROL[event.key.toLowerCase()];
  }
  if (event.key === 'Tab' && (event.target as Element).id === 'slipCell') {
    return event.shiftKey ? 'previousCell' : 'nextCell';
  }
  const command = PLAIN[event.key];
  return movesCaret(command, event.target) ? undefined : command;
}

export const onKeyCommand = keyCommandsFrom(offer => {
  const handle = (event: KeyboardEvent) => {
    const command = commandOf(event);
    // Held down, a shortcut would save one draft of a review after another, and Escape close every dialog.
    const held =
      event.repeat && (event.ctrlKey || event.metaKey || command === 'escape');
    // The camera's own dialog closes on Escape by itself.
    const ours = !event.isComposing && !document.querySelector('dialog[open]');
    if (command && ours && (held || offer(command))) {
      event.preventDefault();
    }
  };
  // Captured, because react-native-web's inputs stop keys from bubbling.
  window.addEventListener('keydown', handle, true);
  return () => window.removeEventListener('keydown', handle, true);
});
