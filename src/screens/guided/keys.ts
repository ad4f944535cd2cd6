import type {TextInputKeyPressEvent} from 'react-native';
import type {Exits} from './StepFrame';

/**
 * A hardware keyboard's keys, by name. Escape leaves and Page Up goes back.
 * While Japanese is being composed, every key belongs to the composition.
 */
export const onKeys =
  (
    {onBack, onCancel}: Exits,
    others: Record<string, (() => void) | undefined>,
  ) =>
  (event: TextInputKeyPressEvent): void => {
    const {key, isComposing} = event.nativeEvent as {
      key: string;
      isComposing?: boolean;
    };
    const act = {...others, Escape: onCancel, PageUp: onBack}[key];
    if (act && !isComposing) {
      event.preventDefault();
      act();
    }
  };
