import {useEffect} from 'react';
import type {TextInputKeyPressEvent} from 'react-native';
import {onKeyCommand} from '@/services/device/hardwareKeys';
import type {Exits} from './StepFrame';

/**
 * A hardware keyboard's keys, by name. Escape leaves and Page Up goes back.
 * While Japanese is being composed, every key belongs to the composition.
 */
export const onKeys =
  (
    {onBack, onCancel}: Exits,
    others: Record<string, (() => void) | undefined> = {},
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

/** Up and Down, which a text field on a tablet does not report. */
export function useUpAndDown(move: (by: -1 | 1) => void): void {
  useEffect(() =>
    onKeyCommand(command => {
      if (command === 'up' || command === 'down') {
        move(command === 'up' ? -1 : 1);
      }
    }),
  );
}
