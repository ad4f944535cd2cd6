import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {useWords} from '@/i18n/useWords';
import {Confirm} from './Dialog';

/** Asks before edits are left behind. `leave` goes back, or as it is told, without asking. */
export function useLeaveGuard(
  edited: boolean,
  message: string,
): {
  question: ReactElement | undefined;
  leave(action?: NavigationAction): void;
} {
  const {t} = useWords();
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<NavigationAction>();
  usePreventRemove(edited, ({data: {action}}) =>
    allowed.current ? navigation.dispatch(action) : setHeld(action),
  );
  return {
    question: held && (
      <Confirm
        danger
        title={t('settings.discardTitle')}
        message={message}
        action={t('settings.discard')}
        onConfirm={() => navigation.dispatch(held)}
        onClose={() => setHeld(undefined)}
      />
    ),
    leave(action = CommonActions.goBack()) {
      allowed.current = true;
      if (navigation.isFocused()) {
        navigation.dispatch(action);
      }
    },
  };
}
