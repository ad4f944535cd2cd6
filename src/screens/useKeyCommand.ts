import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {useIsUnderDialog} from '@/components/DialogStack';
import {onKeyCommand} from '@/services/device/hardwareKeys';
import type {KeyCommand} from '@/services/device/keyCommands';

/** What each hardware key does here. One that is left out, or returns false, goes on to whatever listened before. */
export type KeyActions = Partial<Record<KeyCommand, () => boolean | void>>;

/** Hears a hardware keyboard while this component is in front: on the top screen, with no dialog over it. */
export function useKeyCommand(actions: KeyActions): void {
  const focused = useIsFocused();
  const covered = useIsUnderDialog();
  const hear = useEffectEvent((command: KeyCommand) => {
    const action = actions[command];
    return focused && !covered && !!action && action() !== false;
  });
  useEffect(() => onKeyCommand(command => hear(command)), []);
}
