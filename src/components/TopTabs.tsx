import {useRef, type ReactElement} from 'react';
import {ScrollView} from 'react-native';
import {themedStyles} from '@/theme/styles';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
  tabs: readonly {value: Value; label: string}[];
  value: Value;
  onChange(value: Value): void;
}

/** Underlined tabs that share the width, and scroll when it is too small. */
export function TopTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  const bar = useRef<ScrollView>(null);
  const lefts = useRef(new Map<Value, number>());
  const choose = (chosen: Value) => {
    // Brings the tab fully into view, and with it the ones that follow.
    bar.current?.scrollTo({
      x: Math.max((lefts.current.get(chosen) ?? 0) - 80, 0),
    });
    onChange(chosen);
  };
  return (
    <ScrollView
      ref={bar}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}>
      {tabs.map(tab => (
        <Touchable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => choose(tab.value)}
          onLayout={event =>
            lefts.current.set(tab.value, event.nativeEvent.layout.x)
          }
          style={[styles.tab, tab.value === value && styles.current]}>
          <Text bold tone={tab.value === value ? 'accent' : 'muted'}>
            {tab.label}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  tabs: {flexGrow: 1},
  tab: {
    flexGrow: 1,
    minHeight: 46,
    paddingHorizontal: 14,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  current: {borderColor: colors.accent},
}));
