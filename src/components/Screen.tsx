import {useNavigation} from '@react-navigation/native';
import {
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {SafeAreaView, type Edge} from 'react-native-safe-area-context';
import {themedStyles} from '@/theme/styles';

/** The blue header of a pushed screen. Keep `right` stable with `useCallback`. */
export function useHeader(title: string, right?: () => ReactNode): void {
  const navigation = useNavigation();
  useLayoutEffect(
    () => navigation.setOptions({title, headerRight: right}),
    [navigation, title, right],
  );
}

const EDGES: Record<'tab' | 'pushed' | 'bare', Edge[]> = {
  tab: ['left', 'right'],
  pushed: ['left', 'right', 'bottom'],
  bare: ['top', 'left', 'right', 'bottom'],
};

interface Props {
  /** What surrounds the screen: the tabs' two bars, a header, or nothing. */
  within?: keyof typeof EDGES;
  /** A padded, centred column that scrolls. Without it the children fill the screen. */
  scroll?: boolean;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  within = 'pushed',
  scroll,
  footer,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const frame = useRef<View>(null);
  // The keyboard is measured from the window's top, and this view from below the header.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={styles.screen}
      onLayout={() => frame.current?.measureInWindow((_x, y) => setTop(y))}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}>
        <SafeAreaView edges={EDGES[within]} style={styles.fill}>
          {scroll ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.column, styles.page]}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer ? (
            <View style={styles.bar}>
              <View style={[styles.footer, scroll && styles.column]}>
                {footer}
              </View>
            </View>
          ) : null}
        </SafeAreaView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  column: {width: '100%', maxWidth: 760, alignSelf: 'center'},
  page: {padding: 12, gap: 12},
  bar: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
}));
