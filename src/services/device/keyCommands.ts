/** Enter needs no entry here: a text input reports it as `onSubmitEditing`. */
export type KeyCommand =
  | 'up'
  | 'down'
  | 'left'
  | 'right'
  | 'pageUp'
  | 'escape'
  | 'save'
  | 'saveAndNew'
  | 'sameAsAbove'
  | 'nextCell'
  | 'previousCell';

/** Returns false for a command that it has no use for. */
export type KeyListener = (command: KeyCommand) => boolean | void;

/**
 * Listens to a hardware keyboard, never during Japanese composition, and returns
 * the way to stop. The latest listener is asked first. In a text field the side
 * arrows are commands only at that end of the text. Tab is one only in the input
 * with the id `slipCell`, and moves the focus out when no listener takes it.
 */
export type OnKeyCommand = (listener: KeyListener) => () => void;

/** `connect` hears the platform's keys while anyone listens, and asks whether each was taken. */
export function keyCommandsFrom(
  connect: (offer: (command: KeyCommand) => boolean) => () => void,
): OnKeyCommand {
  let listeners: {hear: KeyListener}[] = [];
  let disconnect = () => {};
  return hear => {
    const listener = {hear};
    if (listeners.length === 0) {
      disconnect = connect(command =>
        listeners.some(each => each.hear(command) !== false),
      );
    }
    listeners = [listener, ...listeners];
    return () => {
      listeners = listeners.filter(each => each !== listener);
      if (listeners.length === 0) {
        disconnect();
      }
    };
  };
}
