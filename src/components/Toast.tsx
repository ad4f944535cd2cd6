import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles, useLayout} from '@/theme/styles';
import {darkTheme, TOUCH} from '@/theme/theme';
import type {Action} from './Banner';
import {Icon} from './Icon';
import {useTapGuard} from './TapGuard';
import {Text} from './Text';
import {Touchable} from './Touchable';

export interface Toast {
  text: string;
  action?: Action;
  failed?: boolean;
  /** Called once when it leaves, for whatever reason. */
  onGone?(): void;
}

/** Returns the way to put that toast away, which leaves a later one alone. */
export type ShowToast = (toast: Toast) => () => void;

const ToastContext = createContext<ShowToast>(() => () => {});

export const useToast = (): ShowToast => useContext(ToastContext);

/** Over the header, where it covers no button that the user is about to press. A tap puts it away. */
export function ToastProvider({children}: {children: ReactNode}): ReactElement {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const guard = useTapGuard();
  const phone = useLayout() === 'phone';
  const [toast, setToast] = useState<Toast | null>(null);
  useEffect(() => {
    if (toast) {
      const timer = setTimeout(
        () => setToast(null),
        toast.action || toast.failed ? 10_000 : 3000,
      );
      return () => {
        clearTimeout(timer);
        toast.onGone?.();
      };
    }
  }, [toast]);
  const show = useCallback<ShowToast>(shown => {
    setToast(shown);
    return () => setToast(now => (now === shown ? null : now));
  }, []);
  const action = toast?.action;
  return (
    <ToastContext value={show}>
      {children}
      {toast && (
        <View style={[styles.place, {top: top + 4}]}>
          <View
            role={toast.failed ? 'alert' : 'status'}
            aria-live="polite"
            style={styles.toast}>
            <Icon
              name={toast.failed ? 'alert-circle' : 'check'}
              color={darkTheme.colors[toast.failed ? 'danger' : 'success']}
            />
            <Pressable
              accessible={false}
              tabIndex={-1}
              style={styles.text}
              onPress={() => guard(() => setToast(null))}>
              <Text tone="onPrimary" size={phone ? 'small' : 'body'}>
                {toast.text}
              </Text>
            </Pressable>
            {action && (
              <Touchable
                style={styles.action}
                onPress={() => {
                  setToast(null);
                  action.onPress();
                }}>
                <Text bold color={darkTheme.colors.accent}>
                  {action.label}
                </Text>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = themedStyles(() => ({
  place: {
    position: 'absolute',
    left: 52,
    right: 52,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: TOUCH,
    paddingHorizontal: 14,
    borderRadius: 8,
    backgroundColor: '#383838',
  },
  text: {flexShrink: 1, paddingVertical: 6},
  action: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    justifyContent: 'center',
    paddingLeft: 8,
  },
}));
