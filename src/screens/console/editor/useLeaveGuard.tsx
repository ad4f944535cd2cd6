import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {Confirm} from '@/components/Dialog';
import {useWords} from '@/i18n/useWords';

/** Asks before edits are left behind. `leave` goes back without asking. */
export function useLeaveGuard(
  edited: boolean,
  message?: string,
): {
  question: ReactElement | undefined;
  leave(): void;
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
        title={t('template.discardTitle')}
        message={message ?? t('template.discardMessage')}
        action={t('template.discard')}
        onConfirm={() => navigation.dispatch(held)}
        onClose={() => setHeld(undefined)}
      />
    ),
    leave() {
      allowed.current = true;
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    },
  };
}
