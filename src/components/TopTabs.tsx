import {Tab} from '@rneui/themed';
import {useRef, type ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {Text} from './Text';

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
        <View
          key={tab.value}
          onLayout={event =>
            lefts.current.set(tab.value, event.nativeEvent.layout.x)
          }
          style={[styles.place, tab.value === value && styles.current]}>
          <Tab.Item
            active={tab.value === value}
            aria-selected={tab.value === value}
            onPress={() => choose(tab.value)}
            containerStyle={styles.item}
            buttonStyle={styles.tab}>
            <Text bold tone={tab.value === value ? 'accent' : 'muted'}>
              {tab.label}
            </Text>
          </Tab.Item>
        </View>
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
  place: {flexGrow: 1, borderBottomWidth: 3, borderColor: 'transparent'},
  item: {flex: 0, flexBasis: 'auto'},
  tab: {minHeight: TOUCH, paddingHorizontal: 14},
  current: {borderColor: colors.accent},
}));
